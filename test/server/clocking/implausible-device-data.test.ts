import { randomUUID } from "node:crypto";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  buildQueuedEvent,
  correctEntry,
  createOpenEntry,
  syncOfflineEntry,
} from "../../support/time-entries";

const YEAR_1970 = "1970-01-01T00:00:00.000Z";
const IMPLAUSIBLE_TIMES = [
  "0000-01-01T00:00:00+14:00",
  YEAR_1970,
  "9998-12-31T23:59:59Z",
  "9999-12-31T23:59:59-12:00",
];

async function syncEntryFrom1970(server) {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(shift.end);
  const timeEntry = await syncOfflineEntry(server, cleaner, shift, {
    clockInAt: YEAR_1970,
  });
  return { owner, shift, timeEntry };
}

test.for(IMPLAUSIBLE_TIMES)(
  "lists an entry made at %s for review",
  async (deviceTime, { server }) => {
    const { owner, cleaner, shift } = await createCurrentShift(server);

    await syncOfflineEntry(server, cleaner, shift, {
      clockInAt: deviceTime,
      clockOutAt: deviceTime,
    });

    expect(
      (await owner.get("/time-entries?filter=needs_review")).items,
    ).toMatchObject([{ status: "pending", flags: ["device_time_rejected"] }]);
  },
);

test.for(IMPLAUSIBLE_TIMES)(
  "ends an accepted entry with its shift after a clock-out at %s",
  async (deviceTime, { server }) => {
    const { cleaner, shift, timeEntry } = await createOpenEntry(server);

    const closedEntry = await cleaner.clockOut(
      timeEntry.id,
      buildQueuedEvent(server, deviceTime),
    );

    expect(closedEntry).toMatchObject({
      clockOutAt: shift.end,
      needsReview: true,
    });
  },
);

test("proposes no clock-out that would erase the entry", async ({ server }) => {
  const { cleaner, timeEntry } = await createOpenEntry(server);

  const closedEntry = await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, YEAR_1970),
  );

  expect(closedEntry.proposedClockOutAt).toBeNull();
});

test("ends a pending entry with its shift after a clock-out in 1970", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  const timeEntry = await syncOfflineEntry(server, cleaner, shift, {
    clockOutAt: YEAR_1970,
  });

  expect(timeEntry).toMatchObject({ status: "pending", clockOutAt: shift.end });
});

test("acknowledges a clock-out that ends a break after 7,000 years", async ({
  server,
}) => {
  const event = buildQueuedEvent(server, YEAR_1970);
  const { cleaner, timeEntry } = await createOpenEntry(server, event);
  await cleaner.post(`/time-entries/${timeEntry.id}/breaks`, {
    id: randomUUID(),
    ...event,
  });

  const closedEntry = await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, "8970-01-01T00:00:00Z"),
  );

  expect(closedEntry).toMatchObject({
    status: "pending",
    breakSeconds: 36 * 3600,
  });
});

test("refuses to approve an entry from 1970 as it is", async ({ server }) => {
  const { owner, timeEntry } = await syncEntryFrom1970(server);

  await expect(
    correctEntry(owner, timeEntry, { status: "accepted" }),
  ).rejects.toMatchObject({
    details: { issues: [{ field: "clockInAt", rule: "year_out_of_range" }] },
  });
});

test("approves an entry from 1970 with a corrected clock-in", async ({
  server,
}) => {
  const { owner, shift, timeEntry } = await syncEntryFrom1970(server);

  expect(
    await correctEntry(owner, timeEntry, {
      status: "accepted",
      clockInAt: shift.start,
    }),
  ).toMatchObject({
    status: "accepted",
    workedSeconds: 7200,
    needsReview: false,
  });
});

test("voids an entry from 1970", async ({ server }) => {
  const { owner, timeEntry } = await syncEntryFrom1970(server);

  expect(
    await correctEntry(owner, timeEntry, { status: "voided" }),
  ).toMatchObject({ status: "voided", needsReview: false });
});

test.for([
  [-1, null],
  [Number.MAX_VALUE, null],
  [Number.MIN_VALUE, Number.MIN_VALUE],
])(
  "stores the accuracy %d as %s",
  async ([accuracyMeters, expectedAccuracy], { server }) => {
    const { cleaner, shift, site } = await createCurrentShift(server);

    const timeEntry = await cleaner.clockIn(shift.id, {
      position: offsetPosition(site, { accuracyMeters }),
    });

    expect(timeEntry.clockInAccuracyM).toBe(expectedAccuracy);
  },
);
