import { expect } from "vitest";
import { buildBreak } from "../../support/breaks";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import {
  completeShift,
  createCurrentShift,
  createTestMember,
  createTestSite,
} from "../../support/scenarios";
import { insertAbsence } from "../../support/schedule";
import { test } from "../../support/server-test";
import { correctEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const FEBRUARY = "from=2027-02-01&to=2027-02-28";

async function getCleanerSummary({ owner }, range = JANUARY) {
  const { items } = await owner.get(`/timesheets?${range}&search=horvat`);
  return items[0];
}

test("totals the breaks, night time and travel", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const { owner, client } = scenario;
  const site = await createTestSite(owner, client);
  const { timeEntry } = await recordVisit(server, scenario);
  await recordVisit(
    server,
    { ...scenario, site },
    { startTime: "08:20", endTime: "09:20" },
  );
  await correctEntry(owner, timeEntry, {
    breaks: [buildBreak("06:50", "07:20")],
  });
  await owner.patch("", { breaksCountAsWork: false, nightEndTime: "07:00" });

  expect((await getCleanerSummary(scenario)).totals).toEqual({
    workedSeconds: 150 * 60,
    breakSeconds: 30 * 60,
    nightSeconds: 50 * 60,
    sundaySeconds: 0,
    travelSeconds: 20 * 60,
  });
});

test("counts a pending entry from a reset clock as awaiting review, not as work", async ({
  server,
}) => {
  const scenario = await createCurrentShift(server);
  await scenario.cleaner.clockIn(scenario.shift.id, {
    occurredAt: "2001-01-01T00:00:00Z",
    offlineQueued: true,
  });

  expect(await getCleanerSummary(scenario)).toMatchObject({
    awaitingReviewCount: 1,
    totals: { workedSeconds: 0 },
  });
});

test("omits a flagged entry that ended just before the range", async ({
  server,
}) => {
  const scenario = await createCurrentShift(server);
  await completeShift(server, scenario.cleaner, scenario.shift, {
    clockInAt: toBerlinInstant("15:00"),
    clockOutAt: toBerlinInstant("23:40"),
  });

  expect(
    await getCleanerSummary(scenario, "from=2027-01-12&to=2027-01-12"),
  ).toMatchObject({
    awaitingReviewCount: 0,
    totals: { workedSeconds: 0 },
  });
});

test("lists the team by name with each member's totals", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);
  await insertAbsence(server, scenario.cleaner, {
    fromDate: "2027-01-30",
    toDate: "2027-02-03",
  });

  expect(
    await scenario.owner.get(`/timesheets?${JANUARY}&limit=1`),
  ).toMatchObject({
    items: [
      {
        memberName: "Ana Horvat",
        totals: { workedSeconds: 2 * 3600 },
        workedDayCount: 1,
        absenceDayCount: 2,
      },
    ],
    nextCursor: expect.any(String),
  });
});

test("lists every member when a long range is loaded in several batches", async ({
  server,
}) => {
  const { owner } = await createRatedCompany(server);
  await createTestMember(owner, { name: "Ivan Babić" });
  await createTestMember(owner, { name: "Petra Novak" });

  const { items } = await owner.get(
    "/timesheets?from=2026-01-01&to=2027-12-31",
  );

  expect(items.map(({ memberName }) => memberName)).toEqual([
    "Ana Horvat",
    "Ivan Babić",
    "Marta Kovač",
    "Petra Novak",
  ]);
});

test("lists a deactivated member only up to the month in which they left", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const { owner, cleaner } = scenario;
  await recordVisit(server, scenario);

  await owner.delete(`/members/${cleaner.memberId}`);

  expect(
    (await owner.get(`/timesheets?${JANUARY}&search=ana`)).items,
  ).toMatchObject([{ active: false }]);
  expect((await owner.get(`/timesheets?${FEBRUARY}&search=ana`)).items).toEqual(
    [],
  );
});
