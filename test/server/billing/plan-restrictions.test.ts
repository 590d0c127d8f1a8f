import { expect } from "vitest";
import { fetchPublicLink, setPlanStatus } from "../../support/billing";
import { createTestDamageReport } from "../../support/damage-reports";
import { createShiftOn } from "../../support/dated-shifts";
import { JANUARY } from "../../support/reports";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestShift,
} from "../../support/scenarios";
import { createFebruarySeries } from "../../support/schedule";
import {
  buildQueuedEvent,
  createClosedEntry,
  runJobsAt,
  syncOfflineEntry,
} from "../../support/time-entries";
import { test } from "./billing-test";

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

test("accepts a queued entry while the plan is canceled", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await setPlanStatus(server, owner, "canceled");
  server.clock.setTime(shift.end);

  expect(await syncOfflineEntry(server, cleaner, shift)).toMatchObject({
    status: "accepted",
    clockOutAt: shift.end,
  });
});

test("accepts a queued damage report with its photo while the plan is canceled", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await setPlanStatus(server, owner, "canceled");
  server.clock.setTime(shift.end);

  const report = await createTestDamageReport(
    server,
    cleaner,
    shift,
    buildQueuedEvent(server, shift.start),
  );

  expect(report.photoIds).toHaveLength(1);
});

test.for([
  "/dashboard",
  `/analytics?${JANUARY}`,
  `/timesheets/export?${JANUARY}&format=xlsx`,
])("serves %s while the plan is canceled", async (path, { server }) => {
  const { owner } = await createClosedEntry(server);
  await setPlanStatus(server, owner, "canceled");

  expect((await owner.request("GET", path)).status).toBe(200);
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

test("refuses a new shift once the trial has expired", async ({ server }) => {
  const scenario = await createStaffedCompany(server);
  await runJobsAt(server, "06:00", "2027-02-10");

  await expect(createShiftOn("2027-02-11", scenario)).rejects.toMatchObject({
    code: "plan_canceled",
  });
});

test("refuses to extend a series while the plan is canceled", async ({
  server,
}) => {
  const { owner, shifts } = await createFebruarySeries(server);
  await setPlanStatus(server, owner, "canceled");

  await expect(
    owner.post(`/shifts/${shifts[0].id}/extend`, { untilDate: "2027-03-31" }),
  ).rejects.toMatchObject({ code: "plan_canceled" });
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
