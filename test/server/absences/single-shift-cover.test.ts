import { expect } from "vitest";
import {
  applyProposal,
  createCompanyWithSubstitute,
  listShiftCleanerIds,
} from "../../support/absences";
import { createTestShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("replaces a late cleaner and keeps the teammate who has clocked in", async ({
  server,
}) => {
  const { owner, site, cleaner, substitute } =
    await createCompanyWithSubstitute(server);
  const shift = await createTestShift(owner, site, [cleaner, owner]);
  server.clock.setTime(toBerlinInstant("06:20"));
  await owner.clockIn(shift.id);

  await applyProposal(owner, { shiftId: shift.id, memberId: cleaner.memberId });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "in_progress",
    cleanerIds: [owner.memberId, substitute.memberId],
  });
});

test("fills an unassigned shift", async ({ server }) => {
  const { owner, site, cleaner, substitute } =
    await createCompanyWithSubstitute(server);
  const shift = await createTestShift(owner, site, [cleaner]);
  await owner.delete(`/members/${cleaner.memberId}`);

  await applyProposal(owner, { shiftId: shift.id });

  expect(await listShiftCleanerIds(owner)).toEqual([[substitute.memberId]]);
});

test("adds nobody to a shift that has a cleaner again", async ({ server }) => {
  const { owner, site, cleaner, substitute } =
    await createCompanyWithSubstitute(server);
  const { id: shiftId } = await createTestShift(owner, site, [cleaner]);

  await expect(
    owner.post("/substitutions", {
      source: { shiftId },
      items: [{ shiftId, substituteId: substitute.memberId }],
    }),
  ).rejects.toMatchObject({ code: "schedule_changed" });
});
