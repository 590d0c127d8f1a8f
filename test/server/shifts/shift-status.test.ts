import { addDays } from "@tidyshift/domain/rules/calendar";
import { markMissedShifts } from "@tidyshift/server/modules/shifts/shifts.jobs";
import fc from "fast-check";
import { expect } from "vitest";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../../support/scenarios";
import {
  buildTimes,
  listQueuedNotices,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

const SEED = 20270111;

/** Returns the queued clock-in and clock-out of one phone, as functions that send them. */
function buildQueuedEvents(cleaner, shift, { start, end }) {
  let timeEntry;
  return [
    async () => {
      timeEntry = await cleaner.clockIn(shift.id, {
        occurredAt: start,
        offlineQueued: true,
      });
    },
    () =>
      cleaner.clockOut(timeEntry.id, { occurredAt: end, offlineQueued: true }),
  ];
}

test("completes a shift at the last clock-out with one notice, in any order of syncs, jobs and edits", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner);
  const sources = ["cleaner", "teammate", "job", "manager"];
  const orderArbitrary = fc.shuffledSubarray([...sources, ...sources], {
    minLength: 8,
  });
  let date = TEST_DATE;

  const property = fc.asyncProperty(orderArbitrary, async (order) => {
    date = addDays(date, 1);
    const shift = await createTestShift(
      owner,
      site,
      [cleaner, teammate],
      buildTimes("06:00", "08:00", date),
    );
    const path = `/shifts/${shift.id}`;
    const eventsBySource = {
      cleaner: buildQueuedEvents(
        cleaner,
        shift,
        buildTimes("06:00", "07:00", date),
      ),
      teammate: buildQueuedEvents(
        teammate,
        shift,
        buildTimes("07:10", "07:58", date),
      ),
      job: [() => markMissedShifts(server), () => markMissedShifts(server)],
      manager: [
        () =>
          owner.patch(path, {
            cleanerIds: [...shift.cleanerIds, owner.memberId],
          }),
        () => owner.patch(path, { cleanerIds: shift.cleanerIds }),
      ],
    };
    server.clock.setTime(toBerlinInstant("09:00", date));

    for (const source of order) {
      await eventsBySource[source].shift()();
    }

    const notices = await listQueuedNotices(server, "cleaning_finished");
    expect(
      notices.filter(({ payload }) => payload.shiftId === shift.id),
    ).toHaveLength(1);
    expect(await owner.get(path)).toMatchObject({
      status: "completed",
      completedAt: toBerlinInstant("07:58", date),
    });
  });

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});

test("refuses the cancellation or stores the clock-in as pending when both are concurrent", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const shift = await createTestShift(owner, site, [cleaner]);

  const [cancellation, clockIn] = await Promise.allSettled([
    owner.post(`/shifts/${shift.id}/cancel`),
    cleaner.clockIn(shift.id),
  ]);

  const { status } = await owner.get(`/shifts/${shift.id}`);
  expect([status, clockIn.value.status, cancellation.reason?.code]).toBeOneOf([
    ["canceled", "pending", undefined],
    ["in_progress", "accepted", "shift_started"],
  ]);
});

test("completes a shift that an owner assigned to themselves and worked", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  const shift = await createTestShift(owner, site, [owner]);

  await completeShift(server, owner, shift);

  expect(await listShifts(owner)).toMatchObject([{ status: "completed" }]);
});
