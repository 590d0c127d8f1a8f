import { expect } from "vitest";
import { createCurrentShift, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import {
  buildQueuedEvent,
  createManualEntry,
  getDayTotals,
  runJobsAt,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const PENDING_CONFLICT = {
  status: "pending",
  flags: expect.arrayContaining(["schedule_conflict"]),
  needsReview: true,
};

/** A manager enters 06:30–08:00. At 09:00 the clock-in from 06:00 arrives without its clock-out. */
async function syncClockInBeforeManualEntry(server) {
  const scenario = await createCurrentShift(server);
  const { owner, cleaner, shift } = scenario;
  server.clock.setTime(toBerlinInstant("09:00"));
  await createManualEntry(owner, shift, {
    clockInAt: toBerlinInstant("06:30"),
  });
  const timeEntry = await cleaner.clockIn(
    shift.id,
    buildQueuedEvent(server, shift.start),
  );
  return { ...scenario, timeEntry };
}

test("makes an entry pending when the auto-close ends it inside another", async ({
  server,
}) => {
  const { owner, timeEntry } = await syncClockInBeforeManualEntry(server);

  await runJobsAt(server, "18:00");

  expect(await owner.get(`/time-entries/${timeEntry.id}`)).toMatchObject(
    PENDING_CONFLICT,
  );
});

test("counts no minute twice after the auto-close", async ({ server }) => {
  const { owner } = await syncClockInBeforeManualEntry(server);

  await runJobsAt(server, "18:00");

  expect((await getDayTotals(owner)).workedSeconds).toBe(90 * 60);
});

test("makes an entry pending when the next clock-in ends it inside another", async ({
  server,
}) => {
  const { owner, cleaner, site, timeEntry } =
    await syncClockInBeforeManualEntry(server);
  const nextShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("09:00", "10:00"),
  );

  await cleaner.clockIn(nextShift.id);

  expect(await owner.get(`/time-entries/${timeEntry.id}`)).toMatchObject(
    PENDING_CONFLICT,
  );
});

test("accepts an entry whose clock-out precedes the other entry", async ({
  server,
}) => {
  const { cleaner, timeEntry } = await syncClockInBeforeManualEntry(server);

  const closedEntry = await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, toBerlinInstant("06:30")),
  );

  expect(closedEntry).toMatchObject({ status: "accepted", flags: [] });
});
