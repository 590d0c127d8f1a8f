import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import {
  completeShift,
  createCurrentShift,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { correctEntry, createManualEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const FEBRUARY = "from=2027-02-01&to=2027-02-28";

function getOwnTimesheet({ cleaner }, range = JANUARY) {
  return cleaner.get(`/timesheets/${cleaner.memberId}?${range}`);
}

test("gives a day's start, end, travel and entries", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const site = await createTestSite(scenario.owner, scenario.client, {
    name: "Depot",
  });
  await recordVisit(server, scenario);
  await recordVisit(
    server,
    { ...scenario, site },
    { startTime: "08:20", endTime: "09:20" },
  );

  expect((await getOwnTimesheet(scenario)).days).toMatchObject([
    {
      date: "2027-01-11",
      start: toBerlinInstant("06:00"),
      end: toBerlinInstant("09:20"),
      workedSeconds: 3 * 3600,
      travelSeconds: 20 * 60,
      segments: [
        { entry: { siteName: "Lumen Offices" } },
        { entry: { siteName: "Depot" } },
      ],
    },
  ]);
});

test("measures travel from an entry that ended before the range", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const site = await createTestSite(scenario.owner, scenario.client);
  await recordVisit(server, scenario, {
    date: "2027-01-31",
    startTime: "22:00",
    endTime: "23:40",
  });
  await recordVisit(
    server,
    { ...scenario, site },
    { date: "2027-02-01", startTime: "00:10", endTime: "01:10" },
  );

  expect((await getOwnTimesheet(scenario, FEBRUARY)).totals).toMatchObject({
    workedSeconds: 3600,
    travelSeconds: 30 * 60,
  });
});

test("follows the company's night and break settings", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);
  await correctEntry(scenario.owner, timeEntry, {
    breaks: [
      {
        id: randomUUID(),
        startAt: toBerlinInstant("06:50"),
        endAt: toBerlinInstant("07:20"),
      },
    ],
  });

  await scenario.owner.patch("", {
    breaksCountAsWork: false,
    nightEndTime: "07:00",
  });

  expect((await getOwnTimesheet(scenario)).totals).toEqual({
    workedSeconds: 90 * 60,
    breakSeconds: 30 * 60,
    nightSeconds: 50 * 60,
    sundaySeconds: 0,
    travelSeconds: 0,
  });
});

test("marks a manual entry with its reason", async ({ server }) => {
  const scenario = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("09:00"));
  await createManualEntry(scenario.owner, scenario.shift, {
    editReason: "No phone",
  });

  const { days } = await getOwnTimesheet(scenario);

  expect(days[0].segments[0].entry).toMatchObject({
    isManual: true,
    isCorrected: false,
    history: [{ reason: "No phone" }],
  });
});

test("shows a cleaner a correction with its reason and the editor's first name", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);
  await correctEntry(scenario.owner, timeEntry, {
    clockInAt: toBerlinInstant("05:45"),
    editReason: "Started early",
  });

  const { days } = await getOwnTimesheet(scenario);

  expect(days[0].segments[0].entry).toMatchObject({
    isCorrected: true,
    history: [
      {
        reason: "Started early",
        changedByName: "Marta",
        before: { clockInAt: toBerlinInstant("06:00") },
      },
    ],
  });
});

test("lists a voided entry with its reason, without counting it", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);
  await correctEntry(scenario.owner, timeEntry, {
    status: "voided",
    editReason: "Duplicate",
  });

  expect(await getOwnTimesheet(scenario)).toMatchObject({
    days: [],
    voidedEntries: [{ history: [{ reason: "Duplicate" }] }],
  });
});

test("lists a pending entry from a reset clock in its shift's month, without counting it", async ({
  server,
}) => {
  const scenario = await createCurrentShift(server);
  await scenario.cleaner.clockIn(scenario.shift.id, {
    occurredAt: "2001-01-01T00:00:00Z",
    offlineQueued: true,
  });

  expect(await getOwnTimesheet(scenario)).toMatchObject({
    days: [],
    entriesAwaitingReview: [{ status: "pending" }],
  });
});

test("counts a flagged entry while it awaits review", async ({ server }) => {
  const scenario = await createCurrentShift(server);
  await completeShift(server, scenario.cleaner, scenario.shift, {
    clockInAt: toBerlinInstant("07:00"),
  });

  expect(await getOwnTimesheet(scenario)).toMatchObject({
    totals: { workedSeconds: 3600 },
    entriesAwaitingReview: [{ flags: ["late"] }],
  });
});

test("shows the running entry without counting it", async ({ server }) => {
  const scenario = await createCurrentShift(server);
  const { id } = await scenario.cleaner.clockIn(scenario.shift.id);

  expect(await getOwnTimesheet(scenario)).toMatchObject({
    openEntry: { id },
    days: [],
  });
});
