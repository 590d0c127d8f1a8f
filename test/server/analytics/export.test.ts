import { expect } from "vitest";
import {
  readCsvRows,
  readXlsxSheets,
  toRecords,
} from "../../support/documents";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import { test } from "../../support/server-test";

/** The site has one visit of 2.5 hours and a margin of -12.50. */
async function exportSite(server, name, query, company) {
  const scenario = await createRatedCompany(server, {
    company,
    site: { name, pricePerVisit: "25.00" },
  });
  await recordVisit(server, scenario, { endTime: "08:30" });
  return scenario.owner.get(
    `/analytics/export?${JANUARY}&table=sites&${query}`,
  );
}

test("starts a CSV file with a byte order mark", async ({ server }) => {
  const content = await exportSite(server, "Depot", "format=csv");

  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("escapes a formula but not a negative margin in CSV", async ({
  server,
}) => {
  const content = await exportSite(server, "=2+3", "format=csv");

  expect(toRecords(readCsvRows(content))).toMatchObject([
    { Site: "'=2+3", "Margin (EUR)": "-12.50" },
  ]);
});

test("uses semicolons and decimal commas in a German company's CSV", async ({
  server,
}) => {
  const content = await exportSite(server, 'Büro "1.OG"; Süd', "format=csv", {
    defaultLanguage: "de",
  });

  expect(toRecords(readCsvRows(content, ";"))).toMatchObject([
    {
      Objekt: 'Büro "1.OG"; Süd',
      "Arbeitszeit (h)": "2,5",
      "Marge (EUR)": "-12,50",
    },
  ]);
});

test("exports in the requested language", async ({ server }) => {
  const content = await exportSite(server, "Čakovec", "format=csv&language=hr");

  expect(toRecords(readCsvRows(content, ";"))).toMatchObject([
    { Objekt: "Čakovec", "Marža (EUR)": "-12,50" },
  ]);
});

test("writes figures as numeric XLSX cells", async ({ server }) => {
  const sheets = await readXlsxSheets(
    await exportSite(server, "Depot", "format=xlsx"),
  );

  expect(sheets.Sites[1]).toEqual([
    "Depot",
    "Lumen d.o.o.",
    1,
    2.5,
    2.5,
    2.5,
    25,
    37.5,
    -12.5,
    0,
    0,
  ]);
});

test.for(["=2+3", "007", `<Đuro> & "sin" 🧹`])(
  "keeps the name %s as text in XLSX",
  async (name, { server }) => {
    const sheets = await readXlsxSheets(
      await exportSite(server, name, "format=xlsx"),
    );

    expect(toRecords(sheets.Sites)).toMatchObject([{ Site: name }]);
  },
);

test("removes a control character that would corrupt the XLSX file", async ({
  server,
}) => {
  const sheets = await readXlsxSheets(
    await exportSite(server, "De\u0008pot", "format=xlsx"),
  );

  expect(toRecords(sheets.Sites)).toMatchObject([{ Site: "Depot" }]);
});

test("writes a member's 67:30 hours as 67.5", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  for (const date of ["2027-01-12", "2027-01-13", "2027-01-14"]) {
    await recordVisit(server, scenario, {
      date,
      startTime: "00:00",
      endTime: "22:30",
    });
  }

  const content = await scenario.owner.get(
    `/analytics/export?${JANUARY}&table=members&format=xlsx`,
  );

  expect(toRecords((await readXlsxSheets(content)).Employees)).toMatchObject([
    { Employee: "Ana Horvat", "Worked (h)": 67.5 },
  ]);
});
