import { buildCompanyInput, generateEmail } from "../../../support/scenarios";
import { ALL_CALLERS, COMPANY, NOBODY, OWNERS, SIGNED_IN } from "./callers";

/** Routes outside any company, and those about the company as a whole. */
export function buildAccountRoutes({ member, photoId }) {
  const unknownLinkRequest = { params: { token: "0".repeat(64), photoId } };
  const unknownOwnerLinkRequest = { query: { token: "unknown" } };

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
    "GET /shared/{token}": [NOBODY, unknownLinkRequest],
    "GET /shared/{token}/pdf": [NOBODY, unknownLinkRequest],
    "GET /shared/{token}/photos/{photoId}": [NOBODY, unknownLinkRequest],

    // The test server has neither app-link settings nor a payment provider.
    "GET /.well-known/apple-app-site-association": [NOBODY],
    "GET /.well-known/assetlinks.json": [NOBODY],
    "POST /billing/webhook": [NOBODY, { body: {} }],

    "GET /billing": [NOBODY, unknownOwnerLinkRequest],
    "GET /billing/done": [ALL_CALLERS],
    "GET /data-export": [NOBODY, unknownOwnerLinkRequest],
    "GET /v1/me/deletion-blockers": [SIGNED_IN],
    // The wrong confirmation keeps the caller signed in for the remaining routes.
    "DELETE /v1/me": [SIGNED_IN, { query: { confirmationEmail: "wrong" } }],
    "DELETE ~": [OWNERS, { query: { confirmationName: "Blistavo d.o.o." } }],
    "POST ~/data-export-link": [OWNERS],
    "GET ~/plan": [OWNERS],
    "POST ~/plan/billing-link": [OWNERS],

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
  };
}
