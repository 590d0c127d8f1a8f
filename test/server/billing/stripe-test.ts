import { createStripeBilling } from "@tidyshift/server/adapters/stripe/stripe-billing";
import { Stripe } from "stripe";
import { sendRequest } from "../../support/api-client";
import { fetchPublicLink, requestBillingLink } from "../../support/billing";
import { createTestCompany } from "../../support/scenarios";
import { test as baseTest } from "../../support/server-test";
import { startStripeServer } from "../../support/stripe-server";
import { startTestServer } from "../../support/test-server";

const WEBHOOK_SECRET = "whsec_test";
export const PERIOD_END = "2027-03-10T05:00:00.000Z";

export const test = baseTest.extend({
  stripe: async ({}, use) => use(await startStripeServer()),
  server: async ({ databaseUrl, stripe }, use) => {
    const server = await startTestServer(
      databaseUrl,
      ({ database, clock }) => ({
        billing: createStripeBilling({
          database,
          clock,
          secretKey: "sk_test_key",
          webhookSecret: WEBHOOK_SECRET,
          priceId: "price_plan",
          apiUrl: stripe.url,
        }),
      }),
    );
    await use(server);
    await server.close();
  },
});

export function toUnixSeconds(instant) {
  return Date.parse(instant) / 1000;
}

/** Returns the URL that the emailed link redirects to. */
export async function openBillingLink(server, owner) {
  const response = await fetchPublicLink(
    server,
    await requestBillingLink(server, owner),
  );
  return response.headers.get("location");
}

/** Returns the owner of a company that is the Stripe customer cus_1. */
export async function completeCheckout(server, stripe) {
  const { owner } = await createTestCompany(server);
  await openBillingLink(server, owner);
  stripe.checkoutSessions[0].status = "complete";
  stripe.subscriptions = [buildSubscription("active")];
  return owner;
}

export function buildSubscription(status, overrides) {
  return {
    id: "sub_1",
    customer: "cus_1",
    status,
    cancel_at: null,
    cancel_at_period_end: false,
    ended_at: null,
    items: { data: [{ current_period_end: toUnixSeconds(PERIOD_END) }] },
    ...overrides,
  };
}

export function sendWebhookEvent(server, subscription, signatureOptions) {
  // Indented, so that the signature matches only the raw body.
  const payload = JSON.stringify(
    {
      id: "evt_1",
      object: "event",
      type: "customer.subscription.updated",
      data: { object: subscription },
    },
    null,
    2,
  );
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: WEBHOOK_SECRET,
    ...signatureOptions,
  });
  return sendRequest(server, "POST", "/billing/webhook", {
    body: payload,
    contentType: "application/json; charset=utf-8",
    headers: { "stripe-signature": signature },
  });
}
