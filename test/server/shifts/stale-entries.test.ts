import { closeStaleEntries } from "@tidyshift/server/modules/shifts/shifts.jobs";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createCurrentShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function getShiftAt(server, cleaner, shift, time) {
  server.clock.setTime(toBerlinInstant(time));
  await server.runJobs();
  return cleaner.get(`/shifts/${shift.id}`);
}

test.for([
  { clockIn: "06:00", shiftEnd: "08:00", time: "17:59:59", expectedEnd: null },
  { clockIn: "06:00", shiftEnd: "08:00", time: "18:00", expectedEnd: "08:00" },
  { clockIn: "08:20", shiftEnd: "08:00", time: "20:20", expectedEnd: "08:20" },
  { clockIn: "06:00", shiftEnd: "20:00", time: "19:59", expectedEnd: null },
  { clockIn: "06:00", shiftEnd: "20:00", time: "20:00", expectedEnd: "20:00" },
])(
  "an entry from $clockIn on a shift until $shiftEnd has the end $expectedEnd at $time",
  async ({ clockIn, shiftEnd, time, expectedEnd }, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server, {
      shift: buildTimes("06:00", shiftEnd),
    });
    server.clock.setTime(toBerlinInstant(clockIn));
    await cleaner.clockIn(shift.id);

    const { ownTimeEntries } = await getShiftAt(server, cleaner, shift, time);

    expect(ownTimeEntries[0].clockOutAt).toBe(
      expectedEnd && toBerlinInstant(expectedEnd),
    );
  },
);

test("flags the entry and completes the shift without a finish notice", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  expect(await getShiftAt(server, cleaner, shift, "18:00")).toMatchObject({
    status: "completed",
    finishNotice: null,
    ownTimeEntries: [{ flags: ["auto_closed"] }],
  });
});

test("closes a pending entry and leaves it pending", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);
  await cleaner.clockIn(shift.id);

  const { ownTimeEntries } = await getShiftAt(server, cleaner, shift, "18:00");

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
