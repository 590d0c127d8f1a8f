import { randomUUID } from "node:crypto";
import { addDays } from "@tidyshift/domain/rules/calendar";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import fc from "fast-check";
import { expect } from "vitest";
import {
  readCsvRows,
  readPdfText,
  readXlsxSheets,
  toRecords,
} from "../../support/documents";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { correctEntry, createManualEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const SEED = 20270328;

// March 2027, which has a daylight saving change, is divided into slots of two days. Each shift
// starts on the first day of its slot and ends within the slot, so a range of slots has only whole shifts.
const SLOT_COUNT = 15;

const entryArbitrary = fc.record({
  delaySeconds: fc.nat(3600),
  durationSeconds: fc.integer({ min: 3600, max: 10 * 3600 }),
  breakSeconds: fc.integer({ min: 1, max: 1800 }),
  status: fc.constantFrom("accepted", "accepted", "accepted", "voided"),
});
const shiftArbitrary = fc.record({
  siteIndex: fc.nat(2),
  startTime: fc.constantFrom("00:00", "06:00", "17:30", "22:00", "23:45"),
  entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 3 }),
});
const slotIndexArbitrary = fc.nat(SLOT_COUNT - 1);

function getSlotDate(slotIndex, dayOffset = 0) {
  return addDays("2027-03-01", 2 * slotIndex + dayOffset);
}

async function recordEntry(
  owner,
  shift,
  member,
  { delaySeconds, durationSeconds, breakSeconds, status },
) {
  const clockInAt = addSeconds(shift.start, delaySeconds);
  const clockOutAt = addSeconds(clockInAt, durationSeconds);
  const timeEntry = await createManualEntry(owner, shift, {
    memberId: member.id,
    clockInAt,
    clockOutAt,
  });
  const startAt = addSeconds(clockInAt, 600);
  await correctEntry(owner, timeEntry, {
    status,
    breaks: [
      { id: randomUUID(), startAt, endAt: addSeconds(startAt, breakSeconds) },
    ],
  });
}

async function createHistory(server, shiftInputs) {
  server.clock.setTime(toBerlinInstant("12:00", "2027-04-02"));
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);
  const sites = await Promise.all(
    ["80.00", "33.33", "121.07"].map((pricePerVisit) =>
      createTestSite(owner, client, { pricePerVisit }),
    ),
  );
  const members = await Promise.all(
    ["14.25", "15.01", "17.99"].map((hourlyCost) =>
      createTestMember(owner, { hourlyCost }),
    ),
  );
  await owner.patch(`/sites/${sites[0].id}`, {
    pricePerVisit: "88.00",
    priceEffectiveFrom: "2027-03-15",
  });
  await owner.patch(`/members/${members[0].id}`, {
    hourlyCost: "16.10",
    costEffectiveFrom: "2027-03-20",
  });

  for (const [
    slotIndex,
    { siteIndex, startTime, entries },
  ] of shiftInputs.entries()) {
    const start = toBerlinInstant(startTime, getSlotDate(slotIndex));
    const shift = await createTestShift(owner, sites[siteIndex], members, {
      start,
      end: addSeconds(start, 6 * 3600),
    });
    for (const [memberIndex, entry] of entries.entries()) {
      await recordEntry(owner, shift, members[memberIndex], entry);
    }
  }
  return { owner, client };
}

/** `scale` converts each value to an integer: 3600 for hours and 100 for amounts. */
function sumColumn(rows, column, scale = 1) {
  return rows.reduce(
    (sum, row) => sum + Math.round(Number(row[column]) * scale),
    0,
  );
}

async function readReports(owner, firstSlotIndex, lastSlotIndex) {
  const range = `from=${getSlotDate(firstSlotIndex)}&to=${getSlotDate(lastSlotIndex, 1)}`;
  const exportPath = `/analytics/export?${range}&table=sites`;
  return {
    ...(await owner.get(`/analytics?${range}`)),
    sites: (await owner.get(`/analytics/sites?${range}`)).items,
    members: (await owner.get(`/analytics/members?${range}`)).items,
    csvRows: toRecords(
      readCsvRows(await owner.get(`${exportPath}&format=csv`)),
    ),
    xlsxRows: toRecords(
      (await readXlsxSheets(await owner.get(`${exportPath}&format=xlsx`)))
        .Sites,
    ),
    timesheetTotals: (await owner.get(`/timesheets?${range}`)).items.map(
      ({ totals }) => totals,
    ),
    timesheetSheets: await readXlsxSheets(
      await owner.get(`/timesheets/export?${range}&format=xlsx`),
    ),
    timesheetText: await readPdfText(
      await owner.get(`/timesheets/export?${range}&format=pdf`),
    ),
  };
}

function expectWorkedSeconds(reports, expectedSeconds) {
  const {
    totals,
    series,
    sites,
    members,
    timesheetTotals,
    csvRows,
    xlsxRows,
    timesheetSheets,
  } = reports;
  const timesheetTables = [
    "Overview",
    "Months",
    "Weeks",
    "Days",
    "Entries",
  ].map((name) => toRecords(timesheetSheets[name]));
  const [, hours, minutes] = /Worked (\d+):(\d\d) h/.exec(
    reports.timesheetText,
  );

  for (const rows of [[totals], series, sites, members, timesheetTotals]) {
    expect(sumColumn(rows, "workedSeconds")).toBe(expectedSeconds);
  }
  for (const rows of [csvRows, xlsxRows, ...timesheetTables]) {
    expect(sumColumn(rows, "Worked (h)", 3600)).toBe(expectedSeconds);
  }
  expect(Number(hours) * 60 + Number(minutes)).toBe(
    Math.round(expectedSeconds / 60),
  );
}

function expectEqualAmounts({ totals, series, sites, csvRows, xlsxRows }) {
  expect(sumColumn(series, "revenue", 100)).toBe(
    sumColumn([totals], "revenue", 100),
  );
  for (const title of ["Revenue", "Cost", "Margin"]) {
    const expectedCents = sumColumn([totals], title.toLowerCase(), 100);
    expect(sumColumn(sites, title.toLowerCase(), 100)).toBe(expectedCents);
    expect(sumColumn(csvRows, `${title} (EUR)`, 100)).toBe(expectedCents);
    expect(sumColumn(xlsxRows, `${title} (EUR)`, 100)).toBe(expectedCents);
  }
}

test.for([true, false])(
  "analytics, timesheets and exports agree over any range of whole shifts when breaksCountAsWork is %s",
  async (breaksCountAsWork, { server }) => {
    const seed = SEED + Number(breaksCountAsWork);
    const shiftInputs = fc.sample(shiftArbitrary, {
      seed,
      numRuns: SLOT_COUNT,
    });
    const { owner } = await createHistory(server, shiftInputs);
    await owner.patch("", { breaksCountAsWork });

    await fc.assert(
      fc.asyncProperty(
        fc.tuple(slotIndexArbitrary, slotIndexArbitrary),
        async (slotIndexes) => {
          const [firstIndex, lastIndex] = [
            Math.min(...slotIndexes),
            Math.max(...slotIndexes),
          ];
          const acceptedEntries = shiftInputs
            .slice(firstIndex, lastIndex + 1)
            .flatMap(({ entries }) => entries)
            .filter(({ status }) => status === "accepted");
          const unpaidSeconds = breaksCountAsWork
            ? 0
            : sumColumn(acceptedEntries, "breakSeconds");

          const reports = await readReports(owner, firstIndex, lastIndex);

          expectWorkedSeconds(
            reports,
            sumColumn(acceptedEntries, "durationSeconds") - unpaidSeconds,
          );
          expectEqualAmounts(reports);
        },
      ),
      { seed, numRuns: 8, examples: [[[0, SLOT_COUNT - 1]]] },
    );
  },
);

test("a sole client's statement agrees with the month's analytics", async ({
  server,
}) => {
  const { owner, client } = await createHistory(
    server,
    fc.sample(shiftArbitrary, { seed: SEED, numRuns: SLOT_COUNT }),
  );

  const { totals } = await owner.get(
    "/analytics?from=2027-03-01&to=2027-03-31",
  );

  expect(
    (await owner.get(`/clients/${client.id}/statement?month=2027-03`)).totals,
  ).toMatchObject({
    visitCount: totals.visitCount,
    amount: totals.revenue,
  });
});
