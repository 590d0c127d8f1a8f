import { expect } from "vitest";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import {
  buildTimes,
  getDayOfMonth,
  listQueuedNotices,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";
import { createOpenEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

function repeatShift(owner, shift, weekdays, changes) {
  return owner.patch(`/shifts/${shift.id}?scope=future`, {
    ...changes,
    recurrence: { weekdays, untilDate: "2027-01-20" },
  });
}

test("repeats a saved shift on the chosen weekdays", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await repeatShift(owner, shift, [1, 3]);

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    11, 13, 18, 20,
  ]);
});

test("keeps a started shift as the first occurrence", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  const firstOccurrence = await repeatShift(owner, shift, [1]);

  expect(firstOccurrence).toMatchObject({
    id: shift.id,
    status: "in_progress",
    recurrence: { weekdays: [1], untilDate: "2027-01-20" },
  });
});

test("adds no shift when the request is repeated", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await repeatShift(owner, shift, [1, 3]);

  const { changedCount } = await repeatShift(owner, shift, [1, 3]);

  expect(changedCount).toBe(0);
});

test("leaves the shift single if a new date overlaps another shift", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  const times = buildTimes("07:00", "09:00", "2027-01-18");
  await createTestShift(owner, site, [cleaner], times);

  await expect(repeatShift(owner, shift, [1])).rejects.toMatchObject({
    code: "shift_overlap",
  });

  expect((await owner.get(`/shifts/${shift.id}`)).recurrenceId).toBeNull();
});

test("gives a new end to a started shift and to the new occurrences", async ({
  server,
}) => {
  const { owner, shift } = await createOpenEntry(server);

  await repeatShift(owner, shift, [1], { end: toBerlinInstant("09:00") });

  expect(await listShifts(owner)).toMatchObject([
    buildTimes("06:00", "09:00"),
    buildTimes("06:00", "09:00", "2027-01-18"),
  ]);
});

test("gives new cleaners to a started shift and to the new occurrences", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createOpenEntry(server);
  const cleanerIds = [cleaner.memberId, owner.memberId];

  await repeatShift(owner, shift, [1], { cleanerIds });

  expect(await listShifts(owner)).toMatchObject([
    { cleanerIds },
    { cleanerIds },
  ]);
});

test("edits and keeps a started shift whose weekday is not chosen", async ({
  server,
}) => {
  const { owner, shift } = await createOpenEntry(server);
  const end = toBerlinInstant("09:00");

  const result = await repeatShift(owner, shift, [3], { end });

  expect(result).toMatchObject({
    id: shift.id,
    status: "in_progress",
    end,
    skippedCount: 0,
  });
});

test("sends an added cleaner one notice for a started shift and the new occurrences", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createOpenEntry(server);
  const teammate = await createTestMember(owner);

  await repeatShift(owner, shift, [1], {
    cleanerIds: [cleaner.memberId, teammate.id],
  });

  const notices = await listQueuedNotices(server, "shift_assigned");
  expect(
    notices.filter(({ recipientId }) => recipientId === teammate.id),
  ).toMatchObject([{ payload: { shiftId: shift.id, shiftCount: 2 } }]);
});

test("refuses another start for a started shift", async ({ server }) => {
  const { owner, shift } = await createOpenEntry(server);

  await expect(
    repeatShift(owner, shift, [1], buildTimes("07:00", "09:00")),
  ).rejects.toMatchObject({ code: "shift_started" });
});

test("refuses another site for a started shift", async ({ server }) => {
  const { owner, client, shift } = await createOpenEntry(server);
  const otherSite = await createTestSite(owner, client);

  await expect(
    repeatShift(owner, shift, [1], { siteId: otherSite.id }),
  ).rejects.toMatchObject({ code: "shift_started" });
});
