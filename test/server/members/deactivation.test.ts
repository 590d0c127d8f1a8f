import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createShiftOn } from "../../support/dated-shifts";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

/** One completed and one future shift. */
async function createCleanerWithShifts(server) {
  const scenario = await createCurrentShift(server);
  await completeShift(server, scenario.cleaner, scenario.shift);
  await createShiftOn("2027-01-12", scenario);
  return scenario;
}

test("counts a member's future shifts", async ({ server }) => {
  const { owner, cleaner } = await createCleanerWithShifts(server);

  const member = await owner.get(`/members/${cleaner.memberId}`);

  expect(member.futureShiftCount).toBe(1);
});

test("leaves a deactivated member's future shift unassigned and keeps their past one", async ({
  server,
}) => {
  const { owner, cleaner } = await createCleanerWithShifts(server);

  await owner.delete(`/members/${cleaner.memberId}`);

  const { items } = await owner.get("/shifts?from=2027-01-11&to=2027-01-12");
  expect(items).toMatchObject([
    { status: "completed", cleanerIds: [cleaner.memberId] },
    { status: "scheduled", cleanerIds: [] },
  ]);
});

test("ends a deactivated member's access at the next request", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await owner.delete(`/members/${cleaner.memberId}`);

  await expect(cleaner.get("/sites")).rejects.toMatchObject({ status: 404 });
});

test("logs a repeated deactivation once", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await owner.delete(`/members/${cleaner.memberId}`);
  await owner.delete(`/members/${cleaner.memberId}`);

  expect(
    await listActivityEventRows(server, "member.deactivated"),
  ).toHaveLength(1);
});

test("restores a reactivated member's access without a new sign-in", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  await owner.post(`/members/${cleaner.memberId}/reactivate`);

  expect((await cleaner.get("/profile")).id).toBe(cleaner.memberId);
});
