import { createStripeBilling } from "@tidyshift/server/adapters/stripe/stripe-billing";
import { Stripe } from "stripe";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { sendRequest } from "../../support/api-client";
import {
  fetchPublicLink,
  getStoredPlanStatus,
  requestBillingLink,
} from "../../support/billing";
import { countRowsByTable } from "../../support/populated-company";
import { createTestCompany } from "../../support/scenarios";
import { test as baseTest } from "../../support/server-test";
import { startStripeServer } from "../../support/stripe-server";
import { startTestServer } from "../../support/test-server";
import { runJobsAt } from "../../support/time-entries";

const WEBHOOK_SECRET = "whsec_test";
const PERIOD_END = "2027-03-10T05:00:00.000Z";

const test = baseTest.extend({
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

function toUnixSeconds(instant) {
  return Date.parse(instant) / 1000;
}

/** Returns the URL that the emailed link redirects to. */
async function openBillingLink(server, owner) {
  const response = await fetchPublicLink(
    server,
    await requestBillingLink(server, owner),
  );
  return response.headers.get("location");
}

/** Returns the owner of a company that is the Stripe customer cus_1. */
async function completeCheckout(server, stripe) {
  const { owner } = await createTestCompany(server);
  await openBillingLink(server, owner);
  stripe.checkoutSessions[0].status = "complete";
  stripe.subscriptions = [buildSubscription("active")];
  return owner;
}

function buildSubscription(status, overrides) {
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

function sendWebhookEvent(server, subscription, signatureOptions) {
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

test("redirects to a Checkout session that first charges at the trial's end", async ({
  server,
  stripe,
}) => {
  const { owner, company } = await createTestCompany(server);

  const url = await openBillingLink(server, owner);

  expect(stripe.checkoutSessions).toMatchObject([
    {
      url,
      mode: "subscription",
      customer: "cus_1",
      client_reference_id: company.id,
      "line_items[0][price]": "price_plan",
      "subscription_data[trial_end]": String(
        toUnixSeconds("2027-02-10T05:00:00Z"),
      ),
      success_url: `${server.publicUrl}/billing/done`,
    },
  ]);
});

test.for([
  [
    "in 49 hours on the trial's last day",
    "2027-02-09T12:00:00Z",
    String(toUnixSeconds("2027-02-11T13:00:00Z")),
  ],
  ["at once after the trial", "2027-02-11T12:00:00Z", undefined],
])(
  "first charges %s",
  async ([, now, expectedTrialEnd], { server, stripe }) => {
    const { owner } = await createTestCompany(server);
    server.clock.setTime(now);

    await openBillingLink(server, owner);

    expect(stripe.checkoutSessions[0]["subscription_data[trial_end]"]).toBe(
      expectedTrialEnd,
    );
  },
);

test("reuses the customer and the open Checkout session for a second link", async ({
  server,
  stripe,
}) => {
  const { owner } = await createTestCompany(server);
  const firstUrl = await openBillingLink(server, owner);

  expect(await openBillingLink(server, owner)).toBe(firstUrl);
  expect(stripe.customers).toMatchObject([
    { name: "Blistavo d.o.o.", email: owner.email },
  ]);
});

test.for([
  ["active", "/portal/cus_1"],
  ["past_due", "/portal/cus_1"],
  ["canceled", "/checkout/cs_2"],
  ["incomplete_expired", "/checkout/cs_2"],
])(
  "redirects the owner of a subscription that is %s to %s",
  async ([status, expectedPath], { server, stripe }) => {
    const owner = await completeCheckout(server, stripe);
    stripe.subscriptions = [buildSubscription(status)];

    expect(await openBillingLink(server, owner)).toBe(
      `${stripe.url}${expectedPath}`,
    );
  },
);

test.for([
  ["trialing", "trial"],
  ["active", "active"],
  ["past_due", "past_due"],
  ["unpaid", "past_due"],
  ["paused", "past_due"],
  ["canceled", "canceled"],
  ["incomplete", "trial"],
  ["unknown_status", "trial"],
])(
  "an event for a subscription that is %s leaves a new company in %s",
  async ([status, expectedStatus], { server, stripe }) => {
    const owner = await completeCheckout(server, stripe);
    stripe.subscriptions = [buildSubscription(status)];

    await sendWebhookEvent(server, buildSubscription(status));

    expect(await getStoredPlanStatus(owner)).toBe(expectedStatus);
  },
);

test.for([
  [{}, { renewsAt: PERIOD_END, endsAt: null }],
  [{ cancel_at_period_end: true }, { renewsAt: null, endsAt: PERIOD_END }],
  [
    { cancel_at: toUnixSeconds(PERIOD_END) },
    { renewsAt: null, endsAt: PERIOD_END },
  ],
])(
  "reports an active subscription with %j as %j",
  async ([overrides, expectedDates], { server, stripe }) => {
    const owner = await completeCheckout(server, stripe);
    stripe.subscriptions = [buildSubscription("active", overrides)];

    expect(await owner.get("/plan")).toMatchObject({
      status: "active",
      ...expectedDates,
    });
  },
);

test("logs one change for an event that is delivered three times", async ({
  server,
  stripe,
}) => {
  await completeCheckout(server, stripe);

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendWebhookEvent(server, buildSubscription("active"))),
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(
    await listActivityEventRows(server, "company.plan_changed"),
  ).toHaveLength(1);
});

test("keeps the current status when an older event arrives last", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);

  await sendWebhookEvent(server, buildSubscription("active"));
  await sendWebhookEvent(server, buildSubscription("past_due"));

  expect(await getStoredPlanStatus(owner)).toBe("active");
});

test("keeps the current status when an older response from Stripe arrives last", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.beforeResponse = () => {
    stripe.beforeResponse = () => {};
    stripe.subscriptions = [buildSubscription("canceled")];
    return sendWebhookEvent(server, buildSubscription("canceled"));
  };

  await sendWebhookEvent(server, buildSubscription("active"));

  expect(await getStoredPlanStatus(owner)).toBe("canceled");
});

test("ignores the end of one subscription while another is running", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.subscriptions.unshift(buildSubscription("canceled", { id: "sub_2" }));

  await sendWebhookEvent(server, stripe.subscriptions[0]);

  expect(await getStoredPlanStatus(owner)).toBe("active");
});

test.for([
  ["another secret", { secret: "whsec_other" }],
  ["an old timestamp", { timestamp: toUnixSeconds("2020-01-01T00:00:00Z") }],
])(
  "refuses an event that is signed with %s",
  async ([, signatureOptions], { server }) => {
    expect(
      await sendWebhookEvent(
        server,
        buildSubscription("active"),
        signatureOptions,
      ),
    ).toMatchObject({ status: 401 });
  },
);

test("acknowledges an event of an unknown customer", async ({ server }) => {
  expect(
    await sendWebhookEvent(server, buildSubscription("active")),
  ).toMatchObject({ status: 204 });
});

test("answers an event with 503 while Stripe is unavailable, so that it is sent again", async ({
  server,
  stripe,
}) => {
  await completeCheckout(server, stripe);
  stripe.isAvailable = false;

  expect(
    await sendWebhookEvent(server, buildSubscription("active")),
  ).toMatchObject({ status: 503 });
});

test("deletes the customer of a deleted company once Stripe is available again", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.isAvailable = false;
  await owner.delete("?confirmationName=Blistavo d.o.o.");
  await expect(server.runJobs()).rejects.toThrow();

  stripe.isAvailable = true;
  await runJobsAt(server, "06:05");

  expect(stripe.customers).toEqual([]);
});

test("removes a deleted company whose customer no longer exists", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.customers = [];

  await owner.delete("?confirmationName=Blistavo d.o.o.");
  await server.runJobs();

  expect(await countRowsByTable(server)).toMatchObject({ company: 0 });
});
