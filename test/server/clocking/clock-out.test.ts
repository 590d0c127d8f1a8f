import { offsetPosition } from "@tidyshift/fakes/positions";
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

test("completes the shift at the clock-out", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);

  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:58"),
  });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
    completedAt: toBerlinInstant("07:58"),
  });
});

test("keeps the shift in progress while a teammate is clocked in", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  await teammate.clockIn(shift.id);

  await completeShift(server, cleaner, shift);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "in_progress",
    completedAt: null,
  });
});

test("stores the finish note on the shift", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  await cleaner.clockOut(timeEntry.id, { finishNote: "Out of soap" });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    finishNote: "Out of soap",
  });
});

test("flags a clock-out outside the geofence", async ({ server }) => {
  const { cleaner, shift, site } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  const closedEntry = await cleaner.clockOut(timeEntry.id, {
    position: offsetPosition(site, { northMeters: 2000 }),
  });

  expect(closedEntry).toMatchObject({
    outsideFence: false,
    flags: ["clock_out_outside_fence"],
  });
});

test("accepts a clock-out without a GPS fix", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  const closedEntry = await cleaner.clockOut(timeEntry.id, { position: null });

  expect(closedEntry).toMatchObject({
    clockOutAt: toBerlinInstant("06:00"),
    clockOutLat: null,
    flags: [],
  });
});

test("never stores a clock-out before its clock-in", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  const closedEntry = await cleaner.clockOut(timeEntry.id, {
    occurredAt: toBerlinInstant("05:50"),
    offlineQueued: true,
  });

  expect(closedEntry.clockOutAt).toBe(timeEntry.clockInAt);
});

test("returns the same entry for a repeated clock-out", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const closedEntry = await completeShift(server, cleaner, shift);
  server.clock.advanceSeconds(300);

  expect(await cleaner.clockOut(closedEntry.id)).toEqual(closedEntry);
});

test("answers 404 for another member's entry", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  await expect(owner.clockOut(timeEntry.id)).rejects.toMatchObject({
    status: 404,
  });
});

test("records one activity event for a clock-out sent 3 times", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  await Promise.all([1, 2, 3].map(() => cleaner.clockOut(timeEntry.id)));

  expect(
    await listActivityEventRows(server, "time_entry.clocked_out"),
  ).toHaveLength(1);
});

test("flags a mock location at the clock-out", async ({ server }) => {
  const { cleaner, shift, site } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  const closedEntry = await cleaner.clockOut(timeEntry.id, {
    position: { ...offsetPosition(site, {}), mocked: true },
  });

  expect(closedEntry.flags).toEqual(["mock_location"]);
});
