import { queueLateNotifications } from "@tidyshift/server/modules/shifts/shifts.jobs";
import { expect } from "vitest";
import { createCurrentShift, createTestMember } from "../../support/scenarios";
import {
  buildTimes,
  insertAbsence,
  listQueuedNotices,
} from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

/** Returns every late notice that has been queued. */
async function runLateJobAt(server, localTime) {
  server.clock.setTime(toBerlinInstant(localTime));
  await queueLateNotifications(server);
  return listQueuedNotices(server, "late_clock_in");
}

test("notifies each owner and manager once when the job runs 10 times at once", async ({
  server,
}) => {
  const { owner } = await createCurrentShift(server);
  const manager = await createTestMember(owner, { role: "manager" });
  server.clock.setTime(toBerlinInstant("06:16"));

  await Promise.all(
    Array.from({ length: 10 }, () => queueLateNotifications(server)),
  );

  const notices = await runLateJobAt(server, "06:17");
  expect(notices.map(({ recipientId }) => recipientId).sort()).toEqual(
    [owner.memberId, manager.id].sort(),
  );
});

test("names the site and the cleaner 15 minutes after the start", async ({
  server,
}) => {
  const { shift } = await createCurrentShift(server);

  const [notice] = await runLateJobAt(server, "06:15");

  expect(notice.payload).toEqual({
    shiftId: shift.id,
    siteName: "Lumen Offices",
    start: shift.start,
    cleanerNames: ["Ana Horvat"],
  });
});

test.for(["06:14:59", "08:00"])(
  "queues none if the job first runs at %s",
  async (localTime, { server }) => {
    await createCurrentShift(server);

    expect(await runLateJobAt(server, localTime)).toEqual([]);
  },
);

test("queues none after a clock-in", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  expect(await runLateJobAt(server, "06:20")).toEqual([]);
});

test("queues none for a canceled shift", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  expect(await runLateJobAt(server, "06:20")).toEqual([]);
});

test("queues none for a cleaner who is absent on the local start date", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server, {
    shift: buildTimes("00:30", "08:00"),
  });
  await insertAbsence(server, cleaner);

  expect(await runLateJobAt(server, "06:20")).toEqual([]);
});

test("queues another once the shift has been moved and is late again", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);
  await runLateJobAt(server, "06:20");
  await owner.patch(`/shifts/${shift.id}`, buildTimes("14:00", "16:00"));

  expect(await runLateJobAt(server, "14:20")).toHaveLength(2);
});
