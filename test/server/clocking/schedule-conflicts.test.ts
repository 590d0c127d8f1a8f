import { expect } from "vitest";
import { createCurrentShift, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createManualEntry,
  createOpenEntry,
  createPricedShift,
  getDayTotals,
  syncOfflineEntry,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const PENDING_CONFLICT = {
  status: "pending",
  flags: ["schedule_conflict"],
  clockInAt: toBerlinInstant("06:00"),
  clockOutAt: toBerlinInstant("08:00"),
};

/** Applies `changeSchedule` at 05:50, then syncs the whole shift at 09:00. */
async function syncAfterScheduleChange(server, changeSchedule) {
  server.clock.setTime(toBerlinInstant("05:50"));
  const { owner, cleaner, shift } = await createPricedShift(server);
  await changeSchedule(owner, shift);
  server.clock.setTime(toBerlinInstant("09:00"));
  return { owner, timeEntry: await syncOfflineEntry(server, cleaner, shift) };
}

function cancelShift(owner, shift) {
  return owner.post(`/shifts/${shift.id}/cancel`);
}

function moveShift(owner, shift) {
  return owner.patch(`/shifts/${shift.id}`, {
    start: toBerlinInstant("14:00"),
    end: toBerlinInstant("16:00"),
  });
}

function unassignShift(owner, shift) {
  return owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });
}

test.for([
  ["canceled", cancelShift],
  ["moved", moveShift],
  ["unassigned", unassignShift],
])(
  "stores offline work on a shift since %s as pending",
  async ([, changeSchedule], { server }) => {
    const { timeEntry } = await syncAfterScheduleChange(server, changeSchedule);

    expect(timeEntry).toMatchObject(PENDING_CONFLICT);
  },
);

test("counts the cost but no revenue for approved work on a canceled shift", async ({
  server,
}) => {
  const { owner, timeEntry } = await syncAfterScheduleChange(
    server,
    cancelShift,
  );

  await correctEntry(owner, timeEntry, { status: "accepted" });

  expect(await getDayTotals(owner)).toMatchObject({
    cost: "30.00",
    revenue: "0.00",
  });
});

test("stores a clock-in queued before the member's deactivation as pending", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("07:00"));
  await owner.delete(`/members/${cleaner.memberId}`);
  server.clock.setTime(toBerlinInstant("09:00"));

  expect(await syncOfflineEntry(server, cleaner, shift)).toMatchObject(
    PENDING_CONFLICT,
  );
});

test.for([false, true])(
  "answers 404 to a clock-in after deactivation when offlineQueued is %s",
  async (offlineQueued, { server }) => {
    const { owner, cleaner, shift } = await createCurrentShift(server);
    await owner.delete(`/members/${cleaner.memberId}`);
    server.clock.advanceSeconds(60);

    await expect(
      cleaner.clockIn(shift.id, { offlineQueued }),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test.for(["06:00", "06:30"])(
  "stores offline work that overlaps a manual entry from %s as pending",
  async (localTime, { server }) => {
    const { owner, cleaner, shift } = await createCurrentShift(server);
    server.clock.setTime(toBerlinInstant("09:00"));
    await createManualEntry(owner, shift, {
      clockInAt: toBerlinInstant(localTime),
    });

    expect(await syncOfflineEntry(server, cleaner, shift)).toMatchObject(
      PENDING_CONFLICT,
    );
  },
);

test("closes a forgotten entry at a clock-in to a canceled shift", async ({
  server,
}) => {
  const { owner, cleaner, site, timeEntry } = await createOpenEntry(server);
  const nextShift = await createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("08:00"),
    end: toBerlinInstant("10:00"),
  });
  await cancelShift(owner, nextShift);
  server.clock.setTime(toBerlinInstant("07:45"));

  await cleaner.clockIn(nextShift.id);

  expect((await owner.get(`/time-entries/${timeEntry.id}`)).clockOutAt).toBe(
    toBerlinInstant("07:45"),
  );
});

test("accepts a clock-in sent at once to a shift that has moved", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.patch(`/shifts/${shift.id}`, { start: toBerlinInstant("06:15") });

  expect(await cleaner.clockIn(shift.id)).toMatchObject({
    status: "accepted",
    flags: [],
  });
});

test("stores a clock-in queued before a move as pending although it fits the new times", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("06:10"));
  await owner.patch(`/shifts/${shift.id}`, buildTimes("06:15", "08:15"));

  const timeEntry = await cleaner.clockIn(shift.id, {
    occurredAt: shift.start,
    offlineQueued: true,
  });

  expect(timeEntry).toMatchObject({
    status: "pending",
    flags: ["schedule_conflict"],
  });
});

test("stores a clock-in sent at once by a replaced cleaner as pending", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [owner.memberId] });

  const timeEntry = await cleaner.clockIn(shift.id);

  expect(timeEntry.status).toBe("pending");
});
