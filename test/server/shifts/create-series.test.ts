import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createStaffedCompany, createTestShift } from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  getDayOfMonth,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

test("creates one shift per date", async ({ server }) => {
  const { shifts } = await createFebruarySeries(server, { intervalWeeks: 2 });

  expect(shifts.map(getDayOfMonth)).toEqual([1, 3, 15, 17]);
});

test("returns the rule with sorted weekdays on a later occurrence", async ({
  server,
}) => {
  const { shifts } = await createFebruarySeries(server, {
    weekdays: [3, 1],
    intervalWeeks: 2,
  });

  expect(shifts[3].recurrence).toEqual({
    weekdays: [1, 3],
    intervalWeeks: 2,
    startDate: "2027-02-01",
    untilDate: "2027-02-28",
    startTime: "06:00",
    endTime: "08:00",
  });
});

test("logs a series as one event", async ({ server }) => {
  await createFebruarySeries(server);

  expect(await listActivityEventRows(server, "shift.created")).toMatchObject([
    { details: { recordCount: 8 } },
  ]);
});

test("keeps Mondays at 06:00 local time when daylight saving begins", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);

  await createTestShift(owner, site, [cleaner], {
    ...buildTimes("06:00", "08:00", "2027-03-22"),
    recurrence: { weekdays: [1], untilDate: "2027-03-29" },
  });

  expect((await listShifts(owner)).map(({ start }) => start)).toEqual([
    "2027-03-22T05:00:00.000Z",
    "2027-03-29T04:00:00.000Z",
  ]);
});

test("gives the request's id to the first overnight occurrence when the start date is not a chosen weekday", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const id = randomUUID();

  const shift = await createTestShift(owner, site, [cleaner], {
    id,
    ...buildTimes("22:00", "06:00", "2027-01-11", "2027-01-12"),
    recurrence: { weekdays: [4], untilDate: "2027-01-31" },
  });

  expect(shift).toMatchObject({
    id,
    ...buildTimes("22:00", "06:00", "2027-01-14", "2027-01-15"),
  });
});

test("creates a series once when the request is repeated concurrently", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const input = {
    id: randomUUID(),
    recurrence: { weekdays: [1], untilDate: "2027-01-31" },
  };

  await Promise.all(
    [1, 2, 3].map(() => createTestShift(owner, site, [cleaner], input)),
  );

  expect(await listShifts(owner)).toHaveLength(3);
});

test.for([
  { rule: "end_before_start", recurrence: { untilDate: "2027-01-10" } },
  { rule: "range_too_long", recurrence: { untilDate: "2029-01-12" } },
  {
    rule: "no_occurrence",
    recurrence: { weekdays: [5], untilDate: "2027-01-14" },
  },
  { rule: "duplicate_value", recurrence: { weekdays: [1, 1] } },
  { rule: "end_not_after_start", times: buildTimes("06:00:00", "06:00:30") },
])(
  "refuses a series that violates $rule",
  async ({ rule, recurrence, times }, { server }) => {
    const { owner, cleaner, site } = await createStaffedCompany(server);

    const creation = createTestShift(owner, site, [cleaner], {
      ...times,
      recurrence: { weekdays: [1], untilDate: "2027-01-31", ...recurrence },
    });

    await expect(creation).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ rule }] },
    });
  },
);

test("repeats a series every 8 weeks", async ({ server }) => {
  const { shifts } = await createFebruarySeries(server, {
    weekdays: [1],
    intervalWeeks: 8,
    untilDate: "2027-03-31",
  });

  expect(shifts).toMatchObject([
    buildTimes("06:00", "08:00", "2027-02-01"),
    buildTimes("06:00", "08:00", "2027-03-29"),
  ]);
});
