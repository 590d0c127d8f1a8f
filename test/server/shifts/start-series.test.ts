import { expect } from "vitest";
import { createCurrentShift, createTestShift } from "../../support/scenarios";
import { buildTimes, getDayOfMonth, listShifts } from "../../support/schedule";
import { test } from "../../support/server-test";

function repeatShift(owner, shift, weekdays) {
  return owner.patch(`/shifts/${shift.id}?scope=future`, {
    recurrence: { weekdays, untilDate: "2027-01-20" },
  });
}

test("repeats a saved shift on the chosen weekdays", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await repeatShift(owner, shift, [1, 3]);

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    11, 13, 18, 20,
  ]);
});

test("keeps a started shift as the first occurrence", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  const firstOccurrence = await repeatShift(owner, shift, [1]);

  expect(firstOccurrence).toMatchObject({
    id: shift.id,
    status: "in_progress",
    recurrence: { weekdays: [1], untilDate: "2027-01-20" },
  });
});

test("adds no shift when the request is repeated", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await repeatShift(owner, shift, [1, 3]);

  const { changedCount } = await repeatShift(owner, shift, [1, 3]);

  expect(changedCount).toBe(0);
});

test("leaves the shift single if a new date overlaps another shift", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  const times = buildTimes("07:00", "09:00", "2027-01-18");
  await createTestShift(owner, site, [cleaner], times);

  await expect(repeatShift(owner, shift, [1])).rejects.toMatchObject({
    code: "shift_overlap",
  });

  expect((await owner.get(`/shifts/${shift.id}`)).recurrenceId).toBeNull();
});
