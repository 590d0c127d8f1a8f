import { syncDuePlans } from "@tidyshift/server/modules/billing/billing.jobs";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  addFakeBilling,
  fetchPublicLink,
  getStoredPlanStatus,
  requestBillingLink,
  setPlanStatus,
} from "../../support/billing";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestShift,
} from "../../support/scenarios";
import { test as testWithoutBilling } from "../../support/server-test";
import { startTestServer } from "../../support/test-server";
import { runJobsAt } from "../../support/time-entries";

const TRIAL_END = "2027-02-10T05:00:00.000Z";

const test = testWithoutBilling.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl, addFakeBilling);
    await use(server);
    await server.close();
  },
});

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

test("lets a cleaner clock in and out while the plan is canceled", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await setPlanStatus(server, owner, "canceled");

  await completeShift(server, cleaner, shift);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
  });
});

test("exports the data while the plan is canceled", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  await setPlanStatus(server, owner, "canceled");

  const response = await fetchPublicLink(
    server,
    (await owner.post("/data-export-link")).url,
  );

  expect((await response.blob()).type).toBe("application/zip");
});

test("refuses a new shift while the plan is canceled", async ({ server }) => {
  const { owner, site, cleaner } = await createStaffedCompany(server);
  await setPlanStatus(server, owner, "canceled");

  await expect(createTestShift(owner, site, [cleaner])).rejects.toMatchObject({
    status: 422,
    code: "plan_canceled",
  });
});

test("accepts a new shift while the payment is past due", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createStaffedCompany(server);
  await setPlanStatus(server, owner, "past_due");

  expect(await createTestShift(owner, site, [cleaner])).toMatchObject({
    status: "scheduled",
  });
});

test("cancels an existing shift while the plan is canceled", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);
  await setPlanStatus(server, owner, "canceled");

  await owner.post(`/shifts/${shift.id}/cancel`);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "canceled",
  });
});
