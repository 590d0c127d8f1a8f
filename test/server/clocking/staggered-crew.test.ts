import { expect } from "vitest";
import { completeShift, signInAsCleaner } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { createPricedShift, getDayTotals } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

/** The first cleaner works from 06:00 to 07:00, and the teammate clocks in at 07:10. */
async function createReopenedShift(server) {
  const { owner, cleaner, shift } = await createPricedShift(server);
  const teammate = await signInAsCleaner(server, owner);
  await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: [cleaner.memberId, teammate.memberId],
  });
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });
  server.clock.setTime(toBerlinInstant("07:10"));
  return {
    owner,
    teammate,
    shift,
    timeEntry: await teammate.clockIn(shift.id),
  };
}

test("reopens a completed shift at a later clock-in", async ({ server }) => {
  const { owner, shift } = await createReopenedShift(server);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "in_progress",
    completedAt: null,
  });
});

test("completes a reopened shift at the last clock-out", async ({ server }) => {
  const { owner, teammate, shift, timeEntry } =
    await createReopenedShift(server);
  server.clock.setTime(shift.end);

  await teammate.clockOut(timeEntry.id);

  expect((await owner.get(`/shifts/${shift.id}`)).completedAt).toBe(shift.end);
});

test("counts the price of a reopened shift once", async ({ server }) => {
  const { owner, teammate, shift, timeEntry } =
    await createReopenedShift(server);
  server.clock.setTime(shift.end);

  await teammate.clockOut(timeEntry.id);

  expect((await getDayTotals(owner)).revenue).toBe("80.00");
});
