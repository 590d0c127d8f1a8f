import { generateEmail, SITE_COORDINATES } from "../../../support/scenarios";
import { MANAGERS, MEMBERS } from "./callers";
import { addId, buildRecordRequest } from "./request-parts";

/** Clients, sites, members and their import. */
export function buildDirectoryRoutes({ client, site, member }) {
  const clientRequest = buildRecordRequest(client);
  const siteRequest = buildRecordRequest(site);
  const memberRequest = buildRecordRequest(member);

  return {
    "GET ~/geocode": [MANAGERS, { query: { address: "Ilica 128" } }],

    "GET ~/clients": [MANAGERS],
    "POST ~/clients": [
      MANAGERS,
      {
        body: addId({
          name: "New",
          contactEmail: generateEmail(),
          portalEnabled: false,
        }),
      },
    ],
    "GET ~/clients/{id}": [MANAGERS, clientRequest],
    "PATCH ~/clients/{id}": [MANAGERS, { ...clientRequest, body: {} }],
    "DELETE ~/clients/{id}": [MANAGERS, clientRequest],
    "POST ~/clients/{id}/invite": [MANAGERS, clientRequest],

    "GET ~/sites": [
      MEMBERS,
      { query: [{}, { cleanerId: member.id }, { clientId: client.id }] },
    ],
    "POST ~/sites": [
      MANAGERS,
      {
        body: addId({
          clientId: client.id,
          name: "New",
          address: "New",
          ...SITE_COORDINATES,
        }),
      },
    ],
    "GET ~/sites/{id}": [MEMBERS, siteRequest],
    "PATCH ~/sites/{id}": [MANAGERS, { ...siteRequest, body: {} }],
    "DELETE ~/sites/{id}": [MANAGERS, siteRequest],
    "POST ~/sites/{id}/restore": [MANAGERS, siteRequest],

    "GET ~/profile": [MEMBERS],
    "PATCH ~/profile": [MEMBERS, { body: {} }],
    "GET ~/members": [MANAGERS],
    "POST ~/members": [
      MANAGERS,
      {
        body: addId({ name: "New", email: generateEmail(), role: "cleaner" }),
      },
    ],
    "GET ~/members/{id}": [MANAGERS, memberRequest],
    "PATCH ~/members/{id}": [MANAGERS, { ...memberRequest, body: {} }],
    "DELETE ~/members/{id}": [MANAGERS, memberRequest],
    "POST ~/members/{id}/reactivate": [MANAGERS, memberRequest],
    "POST ~/members/{id}/invite": [MANAGERS, memberRequest],

    "POST ~/imports/{kind}": [
      MANAGERS,
      {
        params: { kind: "members" },
        body: "Name,Email\nIvan,ivan@example.com",
        contentType: "text/csv",
      },
    ],
    "GET ~/imports/{kind}/template": [MANAGERS, { params: { kind: "sites" } }],
    "GET ~/imports/status": [MANAGERS],
    "POST ~/imports/invites/send": [MANAGERS],
  };
}
