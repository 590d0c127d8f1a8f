/** The route table's entries for the plan, the data export, deletion and app links. */
export function buildAccountRoutes({ NOBODY, OWNERS, SIGNED_IN, ALL_CALLERS }) {
  const ofUnknownLink = { query: { token: "unknown" } };
  return {
    // The test server has neither app-link settings nor a payment provider.
    "GET /.well-known/apple-app-site-association": [NOBODY],
    "GET /.well-known/assetlinks.json": [NOBODY],
    "POST /billing/webhook": [NOBODY, { body: {} }],

    "GET /billing": [NOBODY, ofUnknownLink],
    "GET /billing/done": [ALL_CALLERS],
    "GET /data-export": [NOBODY, ofUnknownLink],
    "GET /v1/me/deletion-blockers": [SIGNED_IN],
    // The wrong confirmation keeps the caller signed in for the remaining routes.
    "DELETE /v1/me": [SIGNED_IN, { query: { confirmationEmail: "wrong" } }],
    "DELETE ~": [OWNERS, { query: { confirmationName: "Blistavo d.o.o." } }],
    "POST ~/data-export-link": [OWNERS],
    "GET ~/plan": [OWNERS],
    "POST ~/plan/billing-link": [OWNERS],
  };
}
