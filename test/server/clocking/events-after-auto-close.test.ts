import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import { createTestShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  buildQueuedEvent,
  correctEntry,
  createOpenEntry,
  runJobsAt,
  syncOfflineEntry,
} from "../../support/time-entries";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

async function createAutoClosedEntry(server) {
  const scenario = await createOpenEntry(server);
  await runJobsAt(server, "19:00");
  const timeEntry = await scenario.owner.get(
    `/time-entries/${scenario.timeEntry.id}`,
  );
  expect(timeEntry.flags).toEqual(["auto_closed"]);
  return { ...scenario, timeEntry };
}

test("replaces the automatic end with a clock-out that occurred before it was due", async ({
  server,
}) => {
  const { owner, cleaner, timeEntry } = await createAutoClosedEntry(server);

  await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, toBerlinInstant("08:40")),
  );

  expect(await owner.get(`/time-entries/${timeEntry.id}`)).toMatchObject({
    workedSeconds: 160 * 60,
    flags: [],
    needsReview: false,
  });
});

test("proposes a clock-out that occurred after the auto-close was due", async ({
  server,
}) => {
  const { cleaner, shift, timeEntry } = await createAutoClosedEntry(server);

  expect(await cleaner.clockOut(timeEntry.id)).toMatchObject({
    clockOutAt: shift.end,
    proposedClockOutAt: toBerlinInstant("19:00"),
  });
});

test("clears the proposal when a manager accepts it", async ({ server }) => {
  const { owner, cleaner, timeEntry } = await createAutoClosedEntry(server);
  const { proposedClockOutAt } = await cleaner.clockOut(timeEntry.id);

  expect(
    await correctEntry(owner, timeEntry, { clockOutAt: proposedClockOutAt }),
  ).toMatchObject({
    clockOutAt: toBerlinInstant("19:00"),
    proposedClockOutAt: null,
    needsReview: false,
  });
});

test.for(["08:40", "19:00"])(
  "keeps a manager's clock-out when the phone's from %s arrives",
  async (localTime, { server }) => {
    const { owner, cleaner, timeEntry } = await createAutoClosedEntry(server);
    const clockOutAt = toBerlinInstant("08:20");
    await correctEntry(owner, timeEntry, { clockOutAt });

    const closedEntry = await cleaner.clockOut(
      timeEntry.id,
      buildQueuedEvent(server, toBerlinInstant(localTime)),
    );

    expect(closedEntry).toMatchObject({ clockOutAt, proposedClockOutAt: null });
  },
);

test("shortens the automatic end for a queued clock-in to the next shift", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createAutoClosedEntry(server);
  const nextShift = await createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("08:00"),
    end: toBerlinInstant("10:00"),
  });

  await syncOfflineEntry(server, cleaner, nextShift, {
    clockInAt: toBerlinInstant("07:45"),
  });

  expect(
    (await owner.get(`/time-entries?from=${TEST_DATE}&to=${TEST_DATE}`)).items,
  ).toMatchObject([
    { status: "accepted", clockOutAt: toBerlinInstant("07:45") },
    { status: "accepted", clockInAt: toBerlinInstant("07:45") },
  ]);
});

test("sends no finish notice for an auto-closed entry", async ({ server }) => {
  const { client } = await createAutoClosedEntry(server);

  expect(await listFinishEmails(server, client)).toEqual([]);
});

test("sends the finish notice when a manager reviews an auto-closed entry", async ({
  server,
}) => {
  const { owner, client, timeEntry } = await createAutoClosedEntry(server);

  await owner.post(`/time-entries/${timeEntry.id}/review`);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("sends the finish notice with the real time once a clock-out replaces the auto-close", async ({
  server,
}) => {
  const { cleaner, client, timeEntry } = await createAutoClosedEntry(server);

  await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, toBerlinInstant("08:40")),
  );

  expect(await listFinishEmails(server, client)).toMatchObject([
    { text: expect.stringContaining("Finished: 08:40") },
  ]);
});

test("sends the finish notice with the corrected time when a manager corrects an auto-closed entry", async ({
  server,
}) => {
  const { owner, client, timeEntry } = await createAutoClosedEntry(server);

  await correctEntry(owner, timeEntry, {
    clockOutAt: toBerlinInstant("08:20"),
  });

  expect(await listFinishEmails(server, client)).toMatchObject([
    { text: expect.stringContaining("Finished: 08:20") },
  ]);
});

test("sends no finish notice for a clock-out that is only proposed", async ({
  server,
}) => {
  const { cleaner, client, timeEntry } = await createAutoClosedEntry(server);

  await cleaner.clockOut(timeEntry.id);

  expect(await listFinishEmails(server, client)).toEqual([]);
});
