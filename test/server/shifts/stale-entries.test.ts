import { closeStaleEntries } from "@tidyshift/server/modules/shifts/shifts.jobs";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createCurrentShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { createOpenEntry, runJobsAt } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

test.for([
  { clockIn: "06:00", shiftEnd: "08:00", runAt: "17:59:59", expectedEnd: null },
  { clockIn: "06:00", shiftEnd: "08:00", runAt: "18:00", expectedEnd: "08:00" },
  { clockIn: "08:20", shiftEnd: "08:00", runAt: "20:20", expectedEnd: "08:20" },
  { clockIn: "06:00", shiftEnd: "20:00", runAt: "19:59", expectedEnd: null },
  { clockIn: "06:00", shiftEnd: "20:00", runAt: "20:00", expectedEnd: "20:00" },
])(
  "an entry from $clockIn on a shift until $shiftEnd has the end $expectedEnd at $runAt",
  async ({ clockIn, shiftEnd, runAt, expectedEnd }, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server, {
      shift: buildTimes("06:00", shiftEnd),
    });
    server.clock.setTime(toBerlinInstant(clockIn));
    await cleaner.clockIn(shift.id);

    await runJobsAt(server, runAt);

    const { ownTimeEntries } = await cleaner.get(`/shifts/${shift.id}`);
    expect(ownTimeEntries[0].clockOutAt).toBe(
      expectedEnd && toBerlinInstant(expectedEnd),
    );
  },
);

test("flags the closed entry", async ({ server }) => {
  const { owner, timeEntry } = await createOpenEntry(server);

  await runJobsAt(server, "18:00");

  expect((await owner.get(`/time-entries/${timeEntry.id}`)).flags).toEqual([
    "auto_closed",
  ]);
});

test("completes the shift at its planned end", async ({ server }) => {
  const { owner, shift } = await createOpenEntry(server);

  await runJobsAt(server, "18:00");

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
    completedAt: shift.end,
  });
});

test("shows no finish notice on the shift", async ({ server }) => {
  const { cleaner, shift } = await createOpenEntry(server);

  await runJobsAt(server, "18:00");

  expect((await cleaner.get(`/shifts/${shift.id}`)).finishNotice).toBeNull();
});

test("closes a pending entry and leaves it pending", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);
  await cleaner.clockIn(shift.id);

  await runJobsAt(server, "18:00");

  const { ownTimeEntries } = await cleaner.get(`/shifts/${shift.id}`);
  expect(ownTimeEntries).toMatchObject([
    { status: "pending", clockOutAt: shift.end },
  ]);
});

test("closes an entry once when two processes run the job", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);
  server.clock.setTime(toBerlinInstant("18:00"));

  await Promise.all([closeStaleEntries(server), closeStaleEntries(server)]);

  expect(
    await listActivityEventRows(server, "time_entry.auto_closed"),
  ).toHaveLength(1);
});
