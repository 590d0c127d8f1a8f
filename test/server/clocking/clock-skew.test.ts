import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { buildQueuedEvent } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

test("keeps and flags the device time of a queued clock-in from a phone that is 27 minutes slow", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("07:00"));

  const timeEntry = await cleaner.clockIn(shift.id, {
    occurredAt: toBerlinInstant("05:33"),
    sentAt: toBerlinInstant("06:33"),
    offlineQueued: true,
  });

  expect(timeEntry).toMatchObject({
    status: "accepted",
    clockInAt: toBerlinInstant("05:33"),
    flags: ["clock_skew"],
  });
});

test("stores a queued clock-in from 6 minutes in the future as pending", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);

  const timeEntry = await cleaner.clockIn(
    shift.id,
    buildQueuedEvent(server, toBerlinInstant("06:06")),
  );

  expect(timeEntry).toMatchObject({
    status: "pending",
    clockInAt: toBerlinInstant("06:06"),
    flags: ["device_time_rejected"],
  });
});
