import { offsetPosition } from "@tidyshift/fakes/positions";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { test } from "../../support/server-test";
import { createOpenEntry } from "../../support/time-entries";

function createFlaggedEntry(server) {
  return createOpenEntry(server, { position: null, reason: "Basement" });
}

function reviewEntry(user, timeEntry) {
  return user.post(`/time-entries/${timeEntry.id}/review`);
}

test("marks an entry reviewed and keeps its flags", async ({ server }) => {
  const { owner, timeEntry } = await createFlaggedEntry(server);

  expect(await reviewEntry(owner, timeEntry)).toMatchObject({
    needsReview: false,
    flags: timeEntry.flags,
    editedBy: null,
  });
});

test("logs one event for a repeated review", async ({ server }) => {
  const { owner, timeEntry } = await createFlaggedEntry(server);

  await Promise.all([1, 2].map(() => reviewEntry(owner, timeEntry)));

  expect(
    await listActivityEventRows(server, "time_entry.reviewed"),
  ).toHaveLength(1);
});

test("asks for a new review when the clock-out adds a flag", async ({
  server,
}) => {
  const { owner, cleaner, site, timeEntry } = await createFlaggedEntry(server);
  await reviewEntry(owner, timeEntry);

  const closedEntry = await cleaner.clockOut(timeEntry.id, {
    position: offsetPosition(site, { northMeters: 2000 }),
  });

  expect(closedEntry.needsReview).toBe(true);
});

test("requires a decision with a reason for a pending entry", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createOpenEntry(server);
  const pendingEntry = await cleaner.clockIn(shift.id);

  await expect(reviewEntry(owner, pendingEntry)).rejects.toMatchObject({
    code: "reason_required",
  });
});

test("answers 403 to a cleaner", async ({ server }) => {
  const { cleaner, timeEntry } = await createFlaggedEntry(server);

  await expect(reviewEntry(cleaner, timeEntry)).rejects.toMatchObject({
    status: 403,
  });
});
