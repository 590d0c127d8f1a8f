import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createCurrentShift, createTestMember } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
  createOpenEntry,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

function createMissedShift(server) {
  server.clock.setTime(toBerlinInstant("12:00"));
  return createCurrentShift(server);
}

test("flags a manual entry without asking for a review", async ({ server }) => {
  const { owner, shift } = await createMissedShift(server);

  expect(await createManualEntry(owner, shift)).toMatchObject({
    status: "accepted",
    flags: ["manual"],
    needsReview: false,
    workedSeconds: 7200,
    editedBy: owner.memberId,
    history: [{ before: null, reason: "No phone" }],
  });
});

test("completes a missed shift with a manual entry", async ({ server }) => {
  const { owner, shift } = await createMissedShift(server);

  await createManualEntry(owner, shift);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
    completedAt: shift.end,
  });
});

test("returns the shift to missed when its only entry is voided", async ({
  server,
}) => {
  const { owner, shift } = await createMissedShift(server);
  const timeEntry = await createManualEntry(owner, shift);

  await correctEntry(owner, timeEntry, { status: "voided" });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "missed",
    completedAt: null,
  });
});

test("records one entry for a request sent 3 times", async ({ server }) => {
  const { owner, shift } = await createMissedShift(server);
  const id = randomUUID();

  await Promise.all(
    [1, 2, 3].map(() => createManualEntry(owner, shift, { id })),
  );

  expect(
    await listActivityEventRows(server, "time_entry.created"),
  ).toHaveLength(1);
});

test("saves one of 5 concurrent entries with the same times", async ({
  server,
}) => {
  const { owner, shift } = await createMissedShift(server);

  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() => createManualEntry(owner, shift)),
  );

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(
    1,
  );
});

test("records the work of a substitute who was not assigned", async ({
  server,
}) => {
  const { owner, shift } = await createMissedShift(server);
  const substitute = await createTestMember(owner, { name: "Petra Novak" });

  const timeEntry = await createManualEntry(owner, shift, {
    memberId: substitute.id,
  });

  expect(timeEntry.memberName).toBe("Petra Novak");
});

test("names the other entry when the times overlap", async ({ server }) => {
  const { owner, shift, timeEntry } = await createClosedEntry(server);
  const times = {
    clockInAt: toBerlinInstant("07:59"),
    clockOutAt: toBerlinInstant("09:00"),
  };

  await expect(createManualEntry(owner, shift, times)).rejects.toMatchObject({
    status: 409,
    code: "entry_overlap",
    details: { timeEntryId: timeEntry.id, siteName: "Lumen Offices" },
  });
});

test("accepts an entry that starts as another ends", async ({ server }) => {
  const { owner, shift } = await createClosedEntry(server);
  const times = {
    clockInAt: toBerlinInstant("08:00"),
    clockOutAt: toBerlinInstant("09:00"),
  };

  expect(await createManualEntry(owner, shift, times)).toMatchObject(times);
});

test("refuses an entry that overlaps an open one", async ({ server }) => {
  const { owner, shift } = await createOpenEntry(server);
  server.clock.setTime(toBerlinInstant("12:00"));

  await expect(createManualEntry(owner, shift)).rejects.toMatchObject({
    code: "entry_overlap",
  });
});

test("refuses an entry that ends in the future", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await expect(createManualEntry(owner, shift)).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ field: "clockOutAt", rule: "in_future" }] },
  });
});

test.for(["shiftId", "memberId"])(
  "answers 404 for an unknown %s",
  async (field, { server }) => {
    const { owner, shift } = await createMissedShift(server);

    await expect(
      createManualEntry(owner, shift, { [field]: randomUUID() }),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test("answers 403 to a cleaner", async ({ server }) => {
  const { cleaner, shift } = await createMissedShift(server);

  await expect(createManualEntry(cleaner, shift)).rejects.toMatchObject({
    status: 403,
  });
});

test("refuses an end before the start", async ({ server }) => {
  const { owner, shift } = await createMissedShift(server);

  await expect(
    createManualEntry(owner, shift, { clockOutAt: toBerlinInstant("05:59") }),
  ).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ rule: "end_before_start" }] },
  });
});
