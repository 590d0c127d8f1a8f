import { expect } from "vitest";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import {
  completeShift,
  createTestShift,
  createTestSite,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function getTotals({ owner }, range = JANUARY) {
  return (await owner.get(`/analytics?${range}`)).totals;
}

async function listSites({ owner }) {
  return (await owner.get(`/analytics/sites?${JANUARY}`)).items;
}

test("shows 4 hours and a revenue of 160 for two 2-hour visits priced at 80", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);
  await recordVisit(server, scenario, { date: "2027-01-12" });

  expect(await getTotals(scenario)).toEqual({
    workedSeconds: 4 * 3600,
    visitCount: 2,
    siteCount: 1,
    revenue: "160.00",
    cost: "60.00",
    margin: "100.00",
    unpricedVisitCount: 0,
    uncostedSeconds: 0,
  });
});

test("shows zero amounts for a range without work", async ({ server }) => {
  const scenario = await createRatedCompany(server);

  expect(await getTotals(scenario)).toMatchObject({
    workedSeconds: 0,
    revenue: "0.00",
    cost: "0.00",
    margin: "0.00",
  });
});

test("applies a new price only from its date", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  for (const day of ["04", "11", "18", "25"]) {
    await recordVisit(server, scenario, { date: `2027-01-${day}` });
  }

  await scenario.owner.patch(`/sites/${scenario.site.id}`, {
    pricePerVisit: "88.00",
    priceEffectiveFrom: "2027-01-16",
  });

  expect(await getTotals(scenario)).toMatchObject({ revenue: "336.00" });
});

test("matches an hourly cost to the shift's local start date", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    date: "2027-01-15",
    startTime: "23:15",
    endDate: "2027-01-16",
    endTime: "00:15",
  });
  await recordVisit(server, scenario, {
    date: "2027-01-16",
    startTime: "00:30",
    endTime: "01:30",
  });

  await scenario.owner.patch(`/members/${scenario.cleaner.memberId}`, {
    hourlyCost: "20.00",
    costEffectiveFrom: "2027-01-16",
  });

  expect(await getTotals(scenario)).toMatchObject({ cost: "35.00" });
});

test("applies the first price to all earlier visits", async ({ server }) => {
  const scenario = await createRatedCompany(server, {
    site: { pricePerVisit: undefined },
  });
  await recordVisit(server, scenario, { date: "2027-01-04" });

  await scenario.owner.patch(`/sites/${scenario.site.id}`, {
    pricePerVisit: "80.00",
    priceEffectiveFrom: "2027-01-16",
  });

  expect(await getTotals(scenario)).toMatchObject({ revenue: "80.00" });
});

test("keeps the amounts when the currency changes", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);

  await scenario.owner.patch("", { currency: "CHF" });

  expect(await getTotals(scenario)).toMatchObject({ revenue: "80.00" });
});

test("dates a shift by its instant when the time zone changes", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    date: "2027-02-01",
    startTime: "00:30",
  });

  await scenario.owner.patch("", { timezone: "Europe/Lisbon" });

  expect(await getTotals(scenario)).toMatchObject({ visitCount: 1 });
});

test("counts the visits and hours that lack a rate", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const { owner, client } = scenario;
  const site = await createTestSite(owner, client);
  const cleaner = await signInAsCleaner(server, owner);
  await recordVisit(server, scenario);
  await recordVisit(server, { owner, site, cleaner });

  expect(await getTotals(scenario)).toMatchObject({
    revenue: "80.00",
    unpricedVisitCount: 1,
    cost: "30.00",
    uncostedSeconds: 2 * 3600,
  });
});

test("shows an unknown margin, not a loss, for a site without a price", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server, {
    site: { pricePerVisit: undefined },
  });
  await recordVisit(server, scenario);

  expect(await listSites(scenario)).toMatchObject([
    { revenue: null, cost: "30.00", margin: null, isLossMaking: false },
  ]);
});

test("marks a site whose cost exceeds its revenue", async ({ server }) => {
  const scenario = await createRatedCompany(server, {
    site: { pricePerVisit: "17.50" },
  });
  await recordVisit(server, scenario);

  expect(await listSites(scenario)).toMatchObject([
    { margin: "-12.50", isLossMaking: true },
  ]);
});

test("calculates a cost of 12.50 for 50 minutes", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, { endTime: "06:50" });

  expect(await getTotals(scenario)).toMatchObject({ cost: "12.50" });
});

test("totals two sites of 30 minutes at 14.25 as 7.13 + 7.13", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server, {
    cleaner: { hourlyCost: "14.25" },
  });
  const site = await createTestSite(scenario.owner, scenario.client);
  await recordVisit(server, scenario, { endTime: "06:30" });
  await recordVisit(server, { ...scenario, site }, { startTime: "07:30" });

  expect(await listSites(scenario)).toMatchObject([
    { cost: "7.13" },
    { cost: "7.13" },
  ]);
  expect(await getTotals(scenario)).toMatchObject({ cost: "14.26" });
});

test("rounds two visits of 30 minutes at one site only once", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server, {
    cleaner: { hourlyCost: "14.25" },
  });
  await recordVisit(server, scenario, { endTime: "06:30" });
  await recordVisit(server, scenario, { startTime: "07:30" });

  expect(await getTotals(scenario)).toMatchObject({ cost: "14.25" });
});

test("adds a crew's hours but counts its duration and price once", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const teammate = await signInAsCleaner(server, scenario.owner, {
    hourlyCost: "15.00",
  });
  await recordVisit(server, {
    ...scenario,
    cleaners: [scenario.cleaner, teammate],
  });

  expect(await listSites(scenario)).toMatchObject([
    {
      visitCount: 1,
      workedSeconds: 4 * 3600,
      averageDurationSeconds: 2 * 3600,
      margin: "20.00",
    },
  ]);
});

test("excludes the gap in a staggered crew from the duration", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createRatedCompany(server);
  const teammate = await signInAsCleaner(server, owner);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });
  await completeShift(server, teammate, shift, {
    clockInAt: toBerlinInstant("07:10"),
  });

  expect(await listSites({ owner })).toMatchObject([
    {
      averageDurationSeconds: 110 * 60,
      averagePlannedSeconds: 120 * 60,
      revenue: "80.00",
    },
  ]);
});

test("counts hours but no visit while a reopened shift runs", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createRatedCompany(server);
  const shift = await createTestShift(owner, site, [cleaner]);
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });

  await cleaner.clockIn(shift.id);

  expect(await getTotals({ owner })).toMatchObject({
    workedSeconds: 3600,
    visitCount: 0,
    revenue: "0.00",
  });
});

test("puts a shift from 22:00 on 31 January wholly in January", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    date: "2027-01-31",
    startTime: "22:00",
    endDate: "2027-02-01",
    endTime: "02:00",
  });

  expect(await getTotals(scenario)).toMatchObject({ workedSeconds: 4 * 3600 });
});

test("puts a shift from 00:30 on 1 February in February", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    date: "2027-02-01",
    startTime: "00:30",
  });

  expect(await getTotals(scenario)).toMatchObject({ visitCount: 0 });
  expect(
    await getTotals(scenario, "from=2027-02-01&to=2027-02-01"),
  ).toMatchObject({ visitCount: 1 });
});
