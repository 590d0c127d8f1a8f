import { expect } from "vitest";
import { createTestCompany } from "../../support/scenarios";
import {
  buildSubscription,
  completeCheckout,
  openBillingLink,
  test,
  toUnixSeconds,
} from "./stripe-test";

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
