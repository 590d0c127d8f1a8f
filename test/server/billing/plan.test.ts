import { syncDuePlans } from "@tidyshift/server/modules/billing/billing.jobs";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  fetchPublicLink,
  getStoredPlanStatus,
  requestBillingLink,
  setPlanStatus,
} from "../../support/billing";
import { createTestCompany } from "../../support/scenarios";
import { test as testWithoutBilling } from "../../support/server-test";
import { runJobsAt } from "../../support/time-entries";
import { test } from "./billing-test";

const TRIAL_END = "2027-02-10T05:00:00.000Z";

testWithoutBilling(
  "keeps a company active on a server without a payment provider",
  async ({ server }) => {
    const { owner, company } = await createTestCompany(server);

    await runJobsAt(server, "06:00", "2027-03-01");

    expect(company.planStatus).toBe("active");
    expect(await owner.get("/plan")).toEqual({
      status: "active",
      renewsAt: null,
      endsAt: null,
      billingState: "not_configured",
    });
  },
);

test("activates a canceled company once the payment provider is removed", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  await setPlanStatus(server, owner, "canceled");

  await syncDuePlans({ ...server, billing: null });

  expect(await getStoredPlanStatus(owner)).toBe("active");
});

test("starts a new company on a 30-day trial", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  expect(await owner.get("/plan")).toEqual({
    status: "trial",
    renewsAt: null,
    endsAt: TRIAL_END,
    billingState: "available",
  });
});

test.for([
  ["05:59", "trial"],
  ["06:00", "canceled"],
])(
  "at %s on the trial's last day the status is %s",
  async ([localTime, expectedStatus], { server }) => {
    const { owner } = await createTestCompany(server);

    await runJobsAt(server, localTime, "2027-02-10");

    expect(await getStoredPlanStatus(owner)).toBe(expectedStatus);
  },
);

test("activates a company at the trial's end if its payment was not reported", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);
  server.billing.setStatus(company.id, "active");

  await runJobsAt(server, "06:00", "2027-02-10");

  expect(await getStoredPlanStatus(owner)).toBe("active");
});

test("does not end a trial while the provider is unavailable", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  server.billing.isAvailable = false;

  await runJobsAt(server, "06:00", "2027-02-10");

  expect(await getStoredPlanStatus(owner)).toBe("trial");
});

test("logs each change of status", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  for (const status of ["active", "active", "past_due"]) {
    await setPlanStatus(server, owner, status);
  }

  const events = await listActivityEventRows(server, "company.plan_changed");
  expect(events.flatMap(({ details }) => details.changes)).toEqual([
    { field: "planStatus", before: "trial", after: "active" },
    { field: "planStatus", before: "active", after: "past_due" },
  ]);
});

test("returns the last known plan while the provider is unavailable", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const plan = await setPlanStatus(server, owner, "active");
  server.billing.isAvailable = false;

  expect(await owner.get("/plan")).toEqual({
    ...plan,
    billingState: "unavailable",
  });
});

test.for(["billing", "mailer"])(
  "refuses to send a billing link while the %s port is unavailable",
  async (portName, { server }) => {
    const { owner } = await createTestCompany(server);
    server[portName].isAvailable = false;

    await expect(owner.post("/plan/billing-link")).rejects.toMatchObject({
      status: 503,
      code: "billing_unavailable",
    });
  },
);

test("tells the reader of a billing link to try later while the provider is unavailable", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const url = await requestBillingLink(server, owner);
  server.billing.isAvailable = false;

  const response = await fetchPublicLink(server, url);

  expect(await response.text()).toContain("try this link again later");
});

test("refuses a billing link after 24 hours", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const url = await requestBillingLink(server, owner);

  await runJobsAt(server, "06:00", "2027-01-12");

  expect((await fetchPublicLink(server, url)).status).toBe(404);
});

test("does not accept a billing link's token for the data export", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const url = await requestBillingLink(server, owner);

  const response = await fetchPublicLink(
    server,
    url.replace("/billing", "/data-export"),
  );

  expect(response.status).toBe(404);
});

test("returns no payment link to the app", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const response = await owner.post("/plan/billing-link");

  expect(JSON.stringify(response)).not.toContain("://");
});

testWithoutBilling(
  "refuses a billing link on a server without a payment provider",
  async ({ server }) => {
    const { owner } = await createTestCompany(server);

    await expect(owner.post("/plan/billing-link")).rejects.toMatchObject({
      code: "billing_unavailable",
    });
  },
);
