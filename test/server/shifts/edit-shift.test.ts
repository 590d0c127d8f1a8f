import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("changes only the keys that are sent", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  const end = toBerlinInstant("09:00");

  const editedShift = await owner.patch(`/shifts/${shift.id}`, { end });

  expect(editedShift).toEqual({
    ...shift,
    end,
    changedCount: 1,
    skippedCount: 0,
  });
});

test("assigns a cleaner again after an unassignment", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });

  const editedShift = await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: shift.cleanerIds,
  });

  expect(editedShift.cleanerIds).toEqual(shift.cleanerIds);
});

test("moves a shift to a time at which only the replaced cleaner is busy", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  const times = buildTimes("10:00", "12:00");
  await createTestShift(owner, site, [cleaner], times);
  const changes = { ...times, cleanerIds: [owner.memberId] };

  expect(await owner.patch(`/shifts/${shift.id}`, changes)).toMatchObject(
    changes,
  );
});

test("schedules a missed shift again when it moves to the future", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server, {
    shift: buildTimes("03:00", "05:00"),
  });

  const editedShift = await owner.patch(
    `/shifts/${shift.id}`,
    buildTimes("10:00", "12:00"),
  );

  expect([shift.status, editedShift.status]).toEqual(["missed", "scheduled"]);
});

test("keeps a shift in progress when a cleaner is added and the end changes", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  const editedShift = await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: [cleaner.memberId, owner.memberId],
    end: toBerlinInstant("09:00"),
  });

  expect(editedShift).toMatchObject({ status: "in_progress", changedCount: 1 });
});

test("refuses another site for a started shift", async ({ server }) => {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const otherSite = await createTestSite(owner, client);
  await cleaner.clockIn(shift.id);

  await expect(
    owner.patch(`/shifts/${shift.id}`, { siteId: otherSite.id }),
  ).rejects.toMatchObject({ code: "shift_started" });
});

test("refuses an edit of a canceled shift", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  await expect(
    owner.patch(`/shifts/${shift.id}`, buildTimes("10:00", "12:00")),
  ).rejects.toMatchObject({ code: "shift_canceled" });
});

test.for([
  {
    name: "a start after the saved end",
    body: { start: toBerlinInstant("09:00") },
    code: "validation_failed",
  },
  {
    name: "an end over 24 hours after the saved start",
    body: { end: toBerlinInstant("06:01", "2027-01-12") },
    code: "validation_failed",
  },
  {
    name: "an unknown site",
    body: { siteId: randomUUID() },
    code: "not_found",
  },
  {
    name: "an unknown cleaner",
    body: { cleanerIds: [randomUUID()] },
    code: "not_found",
  },
  {
    name: "a rule without scope=future",
    body: { recurrence: { weekdays: [1] } },
    code: "not_a_series",
  },
])("refuses $name", async ({ body, code }, { server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await expect(owner.patch(`/shifts/${shift.id}`, body)).rejects.toMatchObject({
    code,
  });
});

test("logs a reassignment with the names before and after", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);
  const substitute = await createTestMember(owner, { name: "Ivan Babić" });

  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [substitute.id] });

  const [event] = await listActivityEventRows(server, "shift.reassigned");
  expect(event.details.changes).toEqual([
    { field: "cleaners", before: ["Ana Horvat"], after: ["Ivan Babić"] },
  ]);
});

test.for([
  { method: "patch", suffix: "", body: {} },
  { method: "post", suffix: "/cancel" },
  { method: "post", suffix: "/restore" },
  { method: "post", suffix: "/extend", body: { untilDate: "2027-03-01" } },
])(
  "answers 403 to a cleaner's $method with the path suffix $suffix",
  async ({ method, suffix, body }, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);

    await expect(
      cleaner[method](`/shifts/${shift.id}${suffix}`, body),
    ).rejects.toMatchObject({ status: 403 });
  },
);
