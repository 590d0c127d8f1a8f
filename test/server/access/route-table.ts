// Who may call each route, and a valid request for it. "~" stands for /v1/companies/{companyId}.
import { randomUUID } from "node:crypto";
import { TEST_PHOTO_BYTES } from "../../support/photos";
import {
  buildCompanyInput,
  generateEmail,
  SITE_COORDINATES,
} from "../../support/scenarios";
import { TEST_DATE, toBerlinInstant } from "../../support/times";
import { buildAccountRoutes } from "./account-routes";

// For a route whose request carries a wrong code or token.
const NOBODY = [];
// No caller of the test is an owner of the company.
const OWNERS = NOBODY;
const MANAGERS = ["manager"];
const MEMBERS = [...MANAGERS, "cleaner"];
const CLIENTS = ["client"];
const COMPANY = [...MEMBERS, ...CLIENTS];
const SIGNED_IN = [...COMPANY, "deactivated", "otherOwner"];
export const ALL_CALLERS = [...SIGNED_IN, "anonymous"];

const RANGE = { from: TEST_DATE, to: TEST_DATE };
const MONTH = { month: "2027-01" };
const EVENING = {
  start: toBerlinInstant("20:00"),
  end: toBerlinInstant("21:00"),
};
const TIMESTAMPS = {
  occurredAt: toBerlinInstant("07:00"),
  sentAt: toBerlinInstant("09:00"),
  offlineQueued: true,
};
const CLOCK_EVENT = { ...TIMESTAMPS, position: SITE_COORDINATES };

function withId(body) {
  return { id: randomUUID(), ...body };
}

function listFormatQueries(query, formats) {
  return formats.map((format) => ({ ...query, format }));
}

/**
 * Each entry is `[callers, request]`. `params` fills the path with the ids of `records`,
 * and `query` may be a list, for a route that is called once with each.
 */
export function buildRouteTable(records) {
  const {
    client,
    site,
    member,
    shift,
    timeEntry,
    damageReport,
    photoId,
    breakId,
    absence,
  } = records;
  const [ofClient, ofSite, ofMember, ofShift, ofEntry, ofDamage] = [
    client,
    site,
    member,
    shift,
    timeEntry,
    damageReport,
  ].map(({ id }) => ({ params: { id } }));
  const ofAbsence = { params: { id: absence.id } };
  const handover = { source: { leavingMemberId: member.id }, items: [] };
  const closure = { ...RANGE, siteIds: [site.id] };
  const ofTimesheet = { params: { memberId: member.id } };
  const ofFinishPhoto = { params: { id: shift.id, photoId } };
  const ofUnknownLink = { params: { token: "0".repeat(64), photoId } };

  return {
    "GET /openapi.json": [ALL_CALLERS, { isSchema: true }],
    "GET /health": [ALL_CALLERS],
    "POST /v1/auth/codes": [ALL_CALLERS, { body: { email: member.email } }],
    "POST /v1/auth/sessions": [
      NOBODY,
      { body: { email: generateEmail(), code: "000000" } },
    ],
    "POST /v1/auth/invites/accept": [
      NOBODY,
      { body: { inviteCode: "UNKNOWN" } },
    ],
    "POST /v1/auth/refresh": [NOBODY, { body: { refreshToken: "unknown" } }],
    "POST /v1/auth/sign-out": [
      ALL_CALLERS,
      { body: { refreshToken: "unknown" } },
    ],
    "GET /invite/{inviteCode}": [NOBODY, { params: { inviteCode: "UNKNOWN" } }],
    "GET /shared/{token}": [NOBODY, ofUnknownLink],
    "GET /shared/{token}/pdf": [NOBODY, ofUnknownLink],
    "GET /shared/{token}/photos/{photoId}": [NOBODY, ofUnknownLink],

    ...buildAccountRoutes({ NOBODY, OWNERS, SIGNED_IN, ALL_CALLERS }),
    "GET /v1/me": [SIGNED_IN],
    "PATCH /v1/me": [SIGNED_IN, { body: {} }],
    "PUT /v1/me/push-device": [
      SIGNED_IN,
      { body: { pushToken: "ExponentPushToken[test]" } },
    ],
    "DELETE /v1/me/push-device": [SIGNED_IN],
    "GET /v1/me/notification-preferences": [SIGNED_IN],
    "PATCH /v1/me/notification-preferences": [SIGNED_IN, { body: {} }],
    "POST /v1/companies": [
      SIGNED_IN,
      { body: buildCompanyInput({ name: "New", ownerName: "New" }) },
    ],

    "GET ~": [COMPANY],
    "PATCH ~": [OWNERS, { body: {} }],
    "GET ~/dashboard": [MANAGERS],
    "GET ~/activity-events": [MANAGERS, { query: { limit: 200 } }],
    "GET ~/geocode": [MANAGERS, { query: { address: "Ilica 128" } }],
    "GET ~/photos/{id}": [COMPANY, { params: { id: photoId } }],
    "PUT ~/photos/{id}": [
      [...MEMBERS, "deactivated"],
      { params: withId(), body: TEST_PHOTO_BYTES, contentType: "image/png" },
    ],

    "GET ~/clients": [MANAGERS],
    "POST ~/clients": [
      MANAGERS,
      {
        body: withId({
          name: "New",
          contactEmail: generateEmail(),
          portalEnabled: false,
        }),
      },
    ],
    "GET ~/clients/{id}": [MANAGERS, ofClient],
    "PATCH ~/clients/{id}": [MANAGERS, { ...ofClient, body: {} }],
    "DELETE ~/clients/{id}": [MANAGERS, ofClient],
    "POST ~/clients/{id}/invite": [MANAGERS, ofClient],
    "GET ~/clients/{id}/statement": [MANAGERS, { ...ofClient, query: MONTH }],
    "GET ~/clients/{id}/statement/export": [
      MANAGERS,
      { ...ofClient, query: listFormatQueries(MONTH, ["pdf", "xlsx"]) },
    ],

    "GET ~/sites": [
      MEMBERS,
      { query: [{}, { cleanerId: member.id }, { clientId: client.id }] },
    ],
    "POST ~/sites": [
      MANAGERS,
      {
        body: withId({
          clientId: client.id,
          name: "New",
          address: "New",
          ...SITE_COORDINATES,
        }),
      },
    ],
    "GET ~/sites/{id}": [MEMBERS, ofSite],
    "PATCH ~/sites/{id}": [MANAGERS, { ...ofSite, body: {} }],
    "DELETE ~/sites/{id}": [MANAGERS, ofSite],
    "POST ~/sites/{id}/restore": [MANAGERS, ofSite],

    "GET ~/profile": [MEMBERS],
    "PATCH ~/profile": [MEMBERS, { body: {} }],
    "GET ~/members": [MANAGERS],
    "POST ~/members": [
      MANAGERS,
      {
        body: withId({ name: "New", email: generateEmail(), role: "cleaner" }),
      },
    ],
    "GET ~/members/{id}": [MANAGERS, ofMember],
    "PATCH ~/members/{id}": [MANAGERS, { ...ofMember, body: {} }],
    "DELETE ~/members/{id}": [MANAGERS, ofMember],
    "POST ~/members/{id}/reactivate": [MANAGERS, ofMember],
    "POST ~/members/{id}/invite": [MANAGERS, ofMember],

    "GET ~/shifts": [
      MEMBERS,
      {
        query: [
          RANGE,
          { ...RANGE, cleanerId: member.id },
          { ...RANGE, siteId: site.id },
        ],
      },
    ],
    "POST ~/shifts": [
      MANAGERS,
      {
        body: withId({ siteId: site.id, cleanerIds: [member.id], ...EVENING }),
      },
    ],
    "GET ~/shifts/{id}": [MEMBERS, ofShift],
    "PATCH ~/shifts/{id}": [MANAGERS, { ...ofShift, body: {} }],
    "POST ~/shifts/{id}/cancel": [MANAGERS, ofShift],
    "POST ~/shifts/{id}/restore": [MANAGERS, ofShift],
    "POST ~/shifts/{id}/extend": [
      MANAGERS,
      { ...ofShift, body: { untilDate: "2027-03-01" } },
    ],
    "POST ~/shifts/{id}/rating/acknowledge": [MANAGERS, ofShift],
    "GET ~/schedule/cleaners": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/sites": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/unassigned": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/summary": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/availability": [MANAGERS, { query: EVENING }],

    "GET ~/absences": [MEMBERS, { query: [{}, { memberId: member.id }] }],
    "POST ~/absences": [
      MEMBERS,
      { body: withId({ ...RANGE, memberId: member.id, kind: "sick" }) },
    ],
    "GET ~/absences/{id}": [MEMBERS, ofAbsence],
    "PATCH ~/absences/{id}": [MANAGERS, { ...ofAbsence, body: {} }],
    "DELETE ~/absences/{id}": [MANAGERS, ofAbsence],
    "GET ~/absences/{id}/substitutions": [MANAGERS, ofAbsence],
    "POST ~/absences/{id}/substitutions": [
      MANAGERS,
      { ...ofAbsence, body: { items: [] } },
    ],
    "POST ~/substitutions/preview": [MANAGERS, { body: handover }],
    "POST ~/substitutions": [MANAGERS, { body: handover }],
    "POST ~/closures/preview": [MANAGERS, { body: closure }],
    "POST ~/closures": [MANAGERS, { body: closure }],

    "POST ~/shifts/{id}/clock-in": [
      ["cleaner"],
      { ...ofShift, body: withId(CLOCK_EVENT) },
    ],
    "POST ~/shifts/{id}/checklist-events": [
      ["cleaner"],
      {
        ...ofShift,
        body: withId({ ...TIMESTAMPS, label: "Kitchen", isDone: true }),
      },
    ],
    "PUT ~/shifts/{id}/finish-photos/{photoId}": [
      ["cleaner"],
      { ...ofFinishPhoto, body: TIMESTAMPS },
    ],
    "DELETE ~/shifts/{id}/finish-photos/{photoId}": [MEMBERS, ofFinishPhoto],
    "POST ~/time-entries/{id}/clock-out": [
      ["cleaner"],
      { ...ofEntry, body: CLOCK_EVENT },
    ],
    "POST ~/time-entries/{id}/breaks": [
      ["cleaner"],
      { ...ofEntry, body: withId(TIMESTAMPS) },
    ],
    "POST ~/time-entries/{id}/breaks/{breakId}/end": [
      ["cleaner"],
      { params: { id: timeEntry.id, breakId }, body: TIMESTAMPS },
    ],

    "GET ~/time-entries": [
      MEMBERS,
      {
        query: [
          RANGE,
          { ...RANGE, memberId: member.id },
          { shiftId: shift.id },
        ],
      },
    ],
    "POST ~/time-entries": [
      MANAGERS,
      {
        body: withId({
          shiftId: shift.id,
          memberId: member.id,
          clockInAt: shift.start,
          clockOutAt: shift.end,
          editReason: "New",
        }),
      },
    ],
    "GET ~/time-entries/{id}": [MEMBERS, ofEntry],
    "PATCH ~/time-entries/{id}": [
      MANAGERS,
      { ...ofEntry, body: { status: "accepted", editReason: "New" } },
    ],
    "POST ~/time-entries/{id}/review": [MANAGERS, ofEntry],

    "GET ~/damage-reports": [MEMBERS, { query: [{}, { siteId: site.id }] }],
    "POST ~/damage-reports": [
      MEMBERS,
      {
        body: withId({
          occurredAt: TIMESTAMPS.sentAt,
          position: null,
          siteId: site.id,
          photoIds: [photoId],
          description: "New",
          severity: "low",
        }),
      },
    ],
    "GET ~/damage-reports/{id}": [MEMBERS, ofDamage],
    "PATCH ~/damage-reports/{id}": [
      MANAGERS,
      { ...ofDamage, body: { status: "resolved" } },
    ],

    "GET ~/analytics": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/members": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/sites": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/export": [
      MANAGERS,
      {
        query: ["sites", "members"].flatMap((table) =>
          listFormatQueries({ ...RANGE, table }, ["csv", "xlsx"]),
        ),
      },
    ],
    "GET ~/timesheets": [MANAGERS, { query: RANGE }],
    "GET ~/timesheets/export": [
      MANAGERS,
      { query: listFormatQueries(RANGE, ["pdf", "xlsx"]) },
    ],
    "GET ~/timesheets/{memberId}": [MEMBERS, { ...ofTimesheet, query: RANGE }],
    "GET ~/timesheets/{memberId}/export": [
      MEMBERS,
      { ...ofTimesheet, query: listFormatQueries(RANGE, ["pdf", "xlsx"]) },
    ],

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

    "GET ~/portal/sites": [CLIENTS],
    "GET ~/portal/visits": [CLIENTS, { query: [{}, { siteId: site.id }] }],
    "GET ~/portal/visits/{id}": [[...CLIENTS, ...MANAGERS], ofShift],
    "GET ~/portal/visits/{id}/pdf": [[...CLIENTS, ...MANAGERS], ofShift],
    "PUT ~/portal/visits/{id}/rating": [
      CLIENTS,
      { ...ofShift, body: { stars: 5 } },
    ],
    "GET ~/portal/damage-reports": [
      CLIENTS,
      { query: [{}, { siteId: site.id }] },
    ],
    "GET ~/portal/damage-reports/{id}": [[...CLIENTS, ...MANAGERS], ofDamage],
    "GET ~/portal/damage-reports/{id}/pdf": [
      [...CLIENTS, ...MANAGERS],
      ofDamage,
    ],
  };
}
