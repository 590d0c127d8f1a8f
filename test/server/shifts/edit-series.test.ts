import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  completeShift,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  getDayOfMonth,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

function editFutureShifts(owner, shift, changes) {
  return owner.patch(`/shifts/${shift.id}?scope=future`, changes);
}

test.for([
  {
    name: "Tuesdays and Thursdays",
    changes: { recurrence: { weekdays: [2, 4] } },
    expectedDays: [1, 3, 8, 10, 16, 18, 23, 25],
  },
  {
    name: "every second week",
    changes: { recurrence: { intervalWeeks: 2 } },
    expectedDays: [1, 3, 8, 10, 15, 17],
  },
  {
    name: "an earlier end",
    changes: { recurrence: { untilDate: "2027-02-22" } },
    expectedDays: [1, 3, 8, 10, 15, 17, 22],
  },
  {
    name: "Tuesdays in place of Mondays",
    changes: buildTimes("06:00", "08:00", "2027-02-16"),
    expectedDays: [1, 3, 8, 10, 16, 17, 23, 24],
  },
])(
  "changes a series from the 15th to $name",
  async ({ changes, expectedDays }, { server }) => {
    const { owner, shiftsByDay } = await createFebruarySeries(server);

    await editFutureShifts(owner, shiftsByDay[15], changes);

    expect((await listShifts(owner)).map(getDayOfMonth)).toEqual(expectedDays);
  },
);

test("changes times, site and cleaners from the chosen occurrence and keeps every id", async ({
  server,
}) => {
  const { owner, client, shifts } = await createFebruarySeries(server, {
    untilDate: "2027-02-08",
  });
  const otherSite = await createTestSite(owner, client);
  const changes = { siteId: otherSite.id, cleanerIds: [owner.memberId] };

  await editFutureShifts(owner, shifts[1], {
    ...changes,
    ...buildTimes("09:00", "10:30", "2027-02-03"),
  });

  const { id, siteId, cleanerIds, start } = shifts[0];
  expect(await listShifts(owner)).toMatchObject([
    { id, siteId, cleanerIds, start },
    {
      id: shifts[1].id,
      ...changes,
      ...buildTimes("09:00", "10:30", "2027-02-03"),
    },
    {
      id: shifts[2].id,
      ...changes,
      ...buildTimes("09:00", "10:30", "2027-02-08"),
    },
  ]);
});

test("keeps the ids of the dates that a new pattern still has", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  await editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [3, 5] },
  });

  expect((await listShifts(owner)).map(({ id }) => id)).toEqual(
    expect.arrayContaining([shiftsByDay[17].id, shiftsByDay[24].id]),
  );
});

test("returns the first new shift when the chosen date is removed", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  const result = await editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [2, 4] },
  });

  expect(getDayOfMonth(result)).toBe(16);
});

test("leaves started, canceled and individually edited occurrences alone and counts them", async ({
  server,
}) => {
  const { owner, cleaner, shiftsByDay } = await createFebruarySeries(server);
  await completeShift(server, cleaner, shiftsByDay[10]);
  await owner.post(`/shifts/${shiftsByDay[17].id}/cancel`);
  await owner.patch(
    `/shifts/${shiftsByDay[22].id}`,
    buildTimes("10:00", "12:00", "2027-02-22"),
  );

  const result = await editFutureShifts(owner, shiftsByDay[10], {
    cleanerIds: [owner.memberId],
  });

  expect(result).toMatchObject({ changedCount: 2, skippedCount: 3 });
  expect((await listShifts(cleaner)).map(getDayOfMonth)).toEqual([
    1, 3, 8, 10, 17, 22,
  ]);
});

test("keeps the weekdays that a moved weekday passes in its first week", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  await editFutureShifts(
    owner,
    shiftsByDay[15],
    buildTimes("06:00", "08:00", "2027-02-18"),
  );

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    1, 3, 8, 10, 17, 18, 24, 25,
  ]);
});

test("does not recreate the date of an occurrence that was moved to another day", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server, {
    weekdays: [1],
  });
  await owner.patch(
    `/shifts/${shiftsByDay[22].id}`,
    buildTimes("06:00", "08:00", "2027-02-23"),
  );

  await editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [1, 5] },
  });

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    1, 8, 15, 19, 23, 26,
  ]);
});

test("reaches the occurrences of a later pattern from an earlier occurrence", async ({
  server,
}) => {
  const { owner, cleaner, shiftsByDay } = await createFebruarySeries(server);
  await editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [2, 4] },
  });

  await editFutureShifts(owner, shiftsByDay[8], {
    cleanerIds: [owner.memberId],
  });

  expect((await listShifts(cleaner)).map(getDayOfMonth)).toEqual([1, 3]);
});

test("lists a removed occurrence again once a clock-in arrives for it", async ({
  server,
}) => {
  const { owner, cleaner, shiftsByDay } = await createFebruarySeries(server);
  await editFutureShifts(owner, shiftsByDay[1], {
    recurrence: { weekdays: [2] },
  });
  server.clock.setTime(shiftsByDay[1].start);

  await cleaner.clockIn(shiftsByDay[1].id, { offlineQueued: true });

  const [shift] = await listShifts(cleaner);
  expect(shift).toMatchObject({
    id: shiftsByDay[1].id,
    ownTimeEntries: [{ status: "pending" }],
  });
});

test("changes nothing if one date would overlap", async ({ server }) => {
  const { owner, cleaner, site, shiftsByDay } =
    await createFebruarySeries(server);
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("07:00", "09:00", "2027-02-25"),
  );
  const expectedShifts = await listShifts(owner);

  const edit = editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [2, 4] },
  });

  await expect(edit).rejects.toMatchObject({ code: "shift_overlap" });
  expect(await listShifts(owner)).toEqual(expectedShifts);
});

test("logs the change of weekdays", async ({ server }) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  await editFutureShifts(owner, shiftsByDay[15], {
    recurrence: { weekdays: [2, 4] },
  });

  expect(await listActivityEventRows(server, "shift.updated")).toMatchObject([
    {
      details: {
        changes: [{ field: "weekdays", before: ["1", "3"], after: ["2", "4"] }],
      },
    },
  ]);
});
