import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
  createOpenEntry,
  syncOfflineEntry,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

test("stores a corrected clock-out with its editor and reason", async ({
  server,
}) => {
  const { owner, timeEntry } = await createClosedEntry(server);
  const changes = {
    clockOutAt: toBerlinInstant("08:20"),
    editReason: "Stayed longer",
  };

  expect(await correctEntry(owner, timeEntry, changes)).toMatchObject({
    ...changes,
    clockInAt: timeEntry.clockInAt,
    editedBy: owner.memberId,
  });
});

test("logs the actor, the change and the reason", async ({ server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);
  const clockOutAt = toBerlinInstant("08:20");

  await correctEntry(owner, timeEntry, {
    clockOutAt,
    editReason: "Stayed longer",
  });

  expect(
    await listActivityEventRows(server, "time_entry.corrected"),
  ).toMatchObject([
    {
      actorId: owner.memberId,
      details: {
        name: "Ana Horvat",
        changes: [
          {
            field: "clockOutAt",
            before: timeEntry.clockOutAt,
            after: clockOutAt,
          },
        ],
        reason: "Stayed longer",
      },
    },
  ]);
});

test("shows the cleaner every change with the editor's first name", async ({
  server,
}) => {
  const { owner, cleaner, timeEntry } = await createClosedEntry(server);
  const clockInAt = toBerlinInstant("06:10");
  await correctEntry(owner, timeEntry, { clockInAt });
  await correctEntry(owner, timeEntry, {
    status: "voided",
    editReason: "Wrong site",
  });

  const { history } = await cleaner.get(`/time-entries/${timeEntry.id}`);

  expect(history).toMatchObject([
    {
      changedByName: "Marta",
      before: { clockInAt: timeEntry.clockInAt },
      after: { clockInAt },
    },
    {
      reason: "Wrong site",
      before: { status: "accepted" },
      after: { status: "voided" },
    },
  ]);
});

test("records one change for a repeated correction", async ({ server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);
  const changes = { clockOutAt: toBerlinInstant("08:20") };
  await correctEntry(owner, timeEntry, changes);

  const { history } = await correctEntry(owner, timeEntry, changes);

  expect(history).toHaveLength(1);
});

test("drops the milliseconds of a corrected time", async ({ server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);

  const { clockOutAt } = await correctEntry(owner, timeEntry, {
    clockOutAt: "2027-01-11T08:20:00.750+01:00",
  });

  expect(clockOutAt).toBe(toBerlinInstant("08:20"));
});

test("completes the shift when a manager closes its open entry", async ({
  server,
}) => {
  const { owner, shift, timeEntry } = await createOpenEntry(server);
  server.clock.setTime(toBerlinInstant("09:00"));

  await correctEntry(owner, timeEntry, {
    clockOutAt: toBerlinInstant("07:45"),
  });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
    completedAt: toBerlinInstant("07:45"),
  });
});

test("resumes an open entry that was voided by mistake", async ({ server }) => {
  const { owner, shift, timeEntry } = await createOpenEntry(server);
  await correctEntry(owner, timeEntry, { status: "voided" });

  await correctEntry(owner, timeEntry, { status: "accepted" });

  expect((await owner.get(`/shifts/${shift.id}`)).status).toBe("in_progress");
});

test.for([
  { clockOutAt: toBerlinInstant("05:59") },
  { clockInAt: toBerlinInstant("08:01") },
  { clockInAt: toBerlinInstant("08:01"), status: "voided" },
])("refuses an end before the start from %j", async (changes, { server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);

  await expect(correctEntry(owner, timeEntry, changes)).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ rule: "end_before_start" }] },
  });
});

test("refuses a correction that overlaps the member's next entry", async ({
  server,
}) => {
  const { owner, shift, timeEntry } = await createClosedEntry(server);
  await createManualEntry(owner, shift, {
    clockInAt: toBerlinInstant("09:00"),
    clockOutAt: toBerlinInstant("10:00"),
  });

  await expect(
    correctEntry(owner, timeEntry, { clockOutAt: toBerlinInstant("09:01") }),
  ).rejects.toMatchObject({ code: "entry_overlap" });
});

test("refuses to approve a pending entry that overlaps an accepted one", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createClosedEntry(server);
  const pendingEntry = await syncOfflineEntry(server, cleaner, shift);

  await expect(
    correctEntry(owner, pendingEntry, { status: "accepted" }),
  ).rejects.toMatchObject({ code: "entry_overlap" });
});

test("approves a pending entry once the overlapping one is voided", async ({
  server,
}) => {
  const { owner, cleaner, shift, timeEntry } = await createClosedEntry(server);
  const pendingEntry = await syncOfflineEntry(server, cleaner, shift);
  await correctEntry(owner, timeEntry, { status: "voided" });

  await correctEntry(owner, pendingEntry, { status: "accepted" });

  expect(
    await listActivityEventRows(server, "time_entry.approved"),
  ).toMatchObject([
    {
      details: {
        changes: [{ field: "status", before: "pending", after: "accepted" }],
      },
    },
  ]);
});

test("answers 403 to a cleaner who corrects their own entry", async ({
  server,
}) => {
  const { cleaner, timeEntry } = await createClosedEntry(server);

  await expect(
    correctEntry(cleaner, timeEntry, { clockOutAt: toBerlinInstant("09:00") }),
  ).rejects.toMatchObject({ status: 403 });
});
