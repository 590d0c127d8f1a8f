import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  completeShift,
  createCurrentShift,
  createTestShift,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  getDayOfMonth,
  listCanceledDays,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

test("cancels one occurrence by default", async ({ server }) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  await owner.post(`/shifts/${shiftsByDay[15].id}/cancel`);

  expect(await listCanceledDays(owner)).toEqual([15]);
});

test("logs a repeated cancellation once", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await owner.post(`/shifts/${shift.id}/cancel`);
  await owner.post(`/shifts/${shift.id}/cancel`);

  expect(await listActivityEventRows(server, "shift.canceled")).toHaveLength(1);
});

test("refuses to cancel a started shift", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  await expect(owner.post(`/shifts/${shift.id}/cancel`)).rejects.toMatchObject({
    code: "shift_started",
  });
});

test("cancels all future occurrences, edited ones included and started ones not", async ({
  server,
}) => {
  const { owner, cleaner, shiftsByDay } = await createFebruarySeries(server);
  await owner.patch(
    `/shifts/${shiftsByDay[22].id}`,
    buildTimes("10:00", "12:00", "2027-02-22"),
  );
  await completeShift(server, cleaner, shiftsByDay[15]);

  const result = await owner.post(
    `/shifts/${shiftsByDay[15].id}/cancel?scope=future`,
  );

  expect(result).toMatchObject({ changedCount: 3, skippedCount: 1 });
  expect(await listCanceledDays(owner)).toEqual([17, 22, 24]);
});

test("adds no shift after the cancellation date when earlier weekdays change", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);
  await owner.post(`/shifts/${shiftsByDay[15].id}/cancel?scope=future`);

  await owner.patch(`/shifts/${shiftsByDay[8].id}?scope=future`, {
    recurrence: { weekdays: [2] },
  });

  const scheduledShifts = (await listShifts(owner)).filter(
    ({ status }) => status === "scheduled",
  );
  expect(scheduledShifts.map(getDayOfMonth)).toEqual([1, 3, 9]);
});

test("restores a canceled series exactly as it was", async ({ server }) => {
  const { owner, shifts, shiftsByDay } = await createFebruarySeries(server);
  await owner.post(`/shifts/${shiftsByDay[15].id}/cancel?scope=future`);

  await owner.post(`/shifts/${shiftsByDay[15].id}/restore?scope=future`);

  expect(await listShifts(owner)).toEqual(shifts);
});

test("leaves a date that was canceled on its own when the series is restored", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);
  await owner.post(`/shifts/${shiftsByDay[22].id}/cancel`);
  await owner.post(`/shifts/${shiftsByDay[15].id}/cancel?scope=future`);

  const result = await owner.post(
    `/shifts/${shiftsByDay[15].id}/restore?scope=future`,
  );

  expect(result).toMatchObject({ changedCount: 3, skippedCount: 1 });
  expect(await listCanceledDays(owner)).toEqual([22]);
});

test("restores a shift that has ended as missed", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);
  server.clock.setTime(shift.end);

  const restoredShift = await owner.post(`/shifts/${shift.id}/restore`);

  expect(restoredShift.status).toBe("missed");
});

test("refuses a restore once the cleaner has another shift at that time", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);
  await createTestShift(owner, site, [cleaner]);

  await expect(owner.post(`/shifts/${shift.id}/restore`)).rejects.toMatchObject(
    { code: "shift_overlap" },
  );
});
