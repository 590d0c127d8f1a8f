import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { buildBreak, syncBreak, syncBreakStart } from "../../support/breaks";
import { test } from "../../support/server-test";
import { correctEntry, createClosedEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

async function createEntryWithBreak(server) {
  const scenario = await createClosedEntry(server);
  const entryBreak = buildBreak("07:00", "07:30");
  await syncBreak(server, scenario.cleaner, scenario.timeEntry, entryBreak);
  return { ...scenario, entryBreak };
}

test("replaces the breaks, in any order, and keeps the previous ones in the history", async ({
  server,
}) => {
  const { owner, timeEntry, entryBreak } = await createEntryWithBreak(server);
  const breaks = [buildBreak("06:30", "06:40"), buildBreak("07:00", "07:05")];

  expect(
    await correctEntry(owner, timeEntry, { breaks: breaks.toReversed() }),
  ).toMatchObject({
    breaks,
    breakSeconds: 900,
    history: [{ before: { breaks: [entryBreak] }, after: { breaks } }],
  });
});

test("logs the break total before and after a removal", async ({ server }) => {
  const { owner, timeEntry } = await createEntryWithBreak(server);

  await correctEntry(owner, timeEntry, { breaks: [] });

  expect(
    await listActivityEventRows(server, "time_entry.corrected"),
  ).toMatchObject([
    {
      details: { changes: [{ field: "breakSeconds", before: 1800, after: 0 }] },
    },
  ]);
});

test("shortens a break when the clock-out moves into it", async ({
  server,
}) => {
  const { owner, timeEntry } = await createEntryWithBreak(server);

  const correctedEntry = await correctEntry(owner, timeEntry, {
    clockOutAt: toBerlinInstant("07:10"),
  });

  expect(correctedEntry.breakSeconds).toBe(600);
});

test("does not extend a break that ended with the entry when the clock-out moves later", async ({
  server,
}) => {
  const { owner, cleaner, timeEntry } = await createClosedEntry(server);
  await syncBreakStart(server, cleaner, timeEntry, buildBreak("07:50"));

  const correctedEntry = await correctEntry(owner, timeEntry, {
    clockOutAt: toBerlinInstant("09:00"),
  });

  expect(correctedEntry.breakSeconds).toBe(600);
});

test("saves exactly the breaks sent when a later clock-out would reveal another", async ({
  server,
}) => {
  const { owner, cleaner, timeEntry } = await createClosedEntry(server);
  await syncBreak(server, cleaner, timeEntry, buildBreak("08:10", "08:20"));

  const correctedEntry = await correctEntry(owner, timeEntry, {
    clockOutAt: toBerlinInstant("09:00"),
    breaks: [],
  });

  expect(correctedEntry.breaks).toEqual([]);
});

test("keeps a manager's breaks when the phone's arrive", async ({ server }) => {
  const { owner, cleaner, timeEntry } = await createClosedEntry(server);
  const breaks = [buildBreak("07:00", "07:15")];
  await correctEntry(owner, timeEntry, { breaks });

  expect(
    await syncBreak(server, cleaner, timeEntry, buildBreak("07:20", "07:35")),
  ).toMatchObject({ breaks, breakSeconds: 900 });
});

test("refuses a break outside the entry", async ({ server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);

  await expect(
    correctEntry(owner, timeEntry, { breaks: [buildBreak("07:50", "08:01")] }),
  ).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ field: "breaks", rule: "break_outside_entry" }] },
  });
});

test.for([
  [true, 7200],
  [false, 5400],
])(
  "when breaksCountAsWork is %s, workedSeconds is %i",
  async ([breaksCountAsWork, expectedSeconds], { server }) => {
    const { owner, timeEntry } = await createEntryWithBreak(server);

    await owner.patch("", { breaksCountAsWork });

    expect(
      (await owner.get(`/time-entries/${timeEntry.id}`)).workedSeconds,
    ).toBe(expectedSeconds);
  },
);
