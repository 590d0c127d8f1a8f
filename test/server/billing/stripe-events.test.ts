import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { getStoredPlanStatus } from "../../support/billing";
import {
  buildSubscription,
  completeCheckout,
  PERIOD_END,
  sendWebhookEvent,
  test,
  toUnixSeconds,
} from "./stripe-test";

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

test.for(["trialing", "incomplete"])(
  "acknowledges an event for a subscription that is %s",
  async (status, { server, stripe }) => {
    await completeCheckout(server, stripe);
    stripe.subscriptions = [buildSubscription(status)];

    expect(
      await sendWebhookEvent(server, buildSubscription(status)),
    ).toMatchObject({ status: 204 });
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
