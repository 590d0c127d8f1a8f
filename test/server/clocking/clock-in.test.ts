import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("moves the shift to in_progress on the first clock-in", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);

  await cleaner.clockIn(shift.id);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "in_progress",
  });
});

test.for(["05:29:59", "20:00:01"])(
  "refuses a clock-in at %s",
  async (localTime, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);
    server.clock.setTime(toBerlinInstant(localTime));

    await expect(cleaner.clockIn(shift.id)).rejects.toMatchObject({
      status: 422,
      code: "outside_clock_in_window",
    });
  },
);

test.for([
  ["05:30:00", []],
  ["06:15:00", []],
  ["06:15:01", ["late"]],
  ["20:00:00", ["late"]],
])(
  "accepts a clock-in at %s with flags %j",
  async ([localTime, expectedFlags], { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);
    server.clock.setTime(toBerlinInstant(localTime));

    expect(await cleaner.clockIn(shift.id)).toMatchObject({
      status: "accepted",
      flags: expectedFlags,
    });
  },
);

test("does not flag a member's second entry as late", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });

  expect((await cleaner.clockIn(shift.id)).flags).toEqual([]);
});

test("records one entry and one activity event for a clock-in sent 3 times", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => cleaner.clockIn(shift.id, { id })));

  expect(
    (await cleaner.get(`/shifts/${shift.id}`)).ownTimeEntries,
  ).toHaveLength(1);
  expect(
    await listActivityEventRows(server, "time_entry.clocked_in"),
  ).toHaveLength(1);
});

test("stores a second clock-in to a running shift as pending", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  expect(await cleaner.clockIn(shift.id)).toMatchObject({
    status: "pending",
    flags: ["schedule_conflict"],
  });
});

test("answers 404 to a member who was never assigned", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  const otherCleaner = await signInAsCleaner(server, owner);

  await expect(otherCleaner.clockIn(shift.id)).rejects.toMatchObject({
    status: 404,
  });
});

test("flags a teammate's first entry as late although the shift started on time", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  await cleaner.clockIn(shift.id);
  server.clock.setTime(toBerlinInstant("06:16"));

  expect((await teammate.clockIn(shift.id)).flags).toEqual(["late"]);
});

test("returns the same entry for a clock-in that is repeated later", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);
  server.clock.setTime(toBerlinInstant("06:20"));

  expect(await cleaner.clockIn(shift.id, { id: timeEntry.id })).toEqual(
    timeEntry,
  );
});
