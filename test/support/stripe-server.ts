import { text } from "node:stream/consumers";
import { startLoopbackServer } from "./loopback-server";

/** The part of Stripe's API that the billing adapter uses, modeled on the SDK's types. */
export async function startStripeServer() {
  const stripe = {
    isAvailable: true,
    customers: [],
    checkoutSessions: [],
    /** Newest first. */
    subscriptions: [],
    /** Awaited between computing a response and sending it. */
    beforeResponse: () => {},
  };

  function createList(items, { customer }) {
    return {
      object: "list",
      has_more: false,
      data: items.filter((item) => item.customer === customer),
    };
  }

  const handlers = {
    "POST /v1/customers"(params) {
      stripe.customers.push({
        ...params,
        id: `cus_${stripe.customers.length + 1}`,
      });
      return stripe.customers.at(-1);
    },
    "DELETE /v1/customers/cus_1": () => stripe.customers.shift(),
    "GET /v1/subscriptions": (params) =>
      createList(
        stripe.subscriptions.filter(
          ({ status }) => status !== "canceled" || params.status === "all",
        ),
        params,
      ),
    "GET /v1/checkout/sessions": (params) =>
      createList(
        stripe.checkoutSessions.filter(
          ({ status }) => status === params.status,
        ),
        params,
      ),
    "POST /v1/checkout/sessions"(params) {
      const id = `cs_${stripe.checkoutSessions.length + 1}`;
      stripe.checkoutSessions.push({
        ...params,
        id,
        status: "open",
        url: `${url}/checkout/${id}`,
      });
      return stripe.checkoutSessions.at(-1);
    },
    "POST /v1/billing_portal/sessions": ({ customer }) => ({
      url: `${url}/portal/${customer}`,
    }),
  };

  async function createResponse(request) {
    if (!stripe.isAvailable) {
      return [503, { error: { type: "api_error" } }];
    }
    const { pathname, search } = new URL(request.url, url);
    const params = Object.fromEntries(
      new URLSearchParams(search || (await text(request))),
    );
    const result = handlers[`${request.method} ${pathname}`]?.(params);
    return result
      ? [200, result]
      : [
          404,
          {
            error: { type: "invalid_request_error", code: "resource_missing" },
          },
        ];
  }

  const url = await startLoopbackServer(async (request, response) => {
    const [status, result] = await createResponse(request);
    const body = JSON.stringify(result);
    await stripe.beforeResponse();
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(body);
  });
  return Object.assign(stripe, { url });
}
