import { expect } from "vitest";
import {
  readPdfPages,
  readPdfText,
  readXlsxSheets,
  toRecords,
} from "../../support/documents";
import { createRatedCompany, recordVisit } from "../../support/reports";
import { createTestClient, createTestSite } from "../../support/scenarios";
import { test } from "../../support/server-test";

function getStatement({ owner, client }, month = "2027-01") {
  return owner.get(`/clients/${client.id}/statement?month=${month}`);
}

function exportStatement({ owner, client }, format) {
  return owner.request(
    "GET",
    `/clients/${client.id}/statement/export?month=2027-01&format=${format}`,
  );
}

test("groups the month's visits by site, ordered by name", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const site = await createTestSite(scenario.owner, scenario.client, {
    name: "Depot",
    pricePerVisit: "45.50",
  });
  await recordVisit(server, scenario);
  await recordVisit(server, { ...scenario, site }, { date: "2027-01-31" });
  await recordVisit(server, scenario, {
    date: "2027-02-01",
    startTime: "00:30",
  });

  expect(await getStatement(scenario)).toMatchObject({
    totals: { visitCount: 2, durationSeconds: 4 * 3600, amount: "125.50" },
    sites: [
      { name: "Depot", visits: [{ date: "2027-01-31", amount: "45.50" }] },
      {
        name: "Lumen Offices",
        visits: [{ date: "2027-01-11", amount: "80.00" }],
      },
    ],
  });
});

test("prices each visit at the rate of its date", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, { date: "2027-01-15" });
  await recordVisit(server, scenario, {
    date: "2027-01-16",
    startTime: "00:30",
  });

  await scenario.owner.patch(`/sites/${scenario.site.id}`, {
    pricePerVisit: "88.00",
    priceEffectiveFrom: "2027-01-16",
  });

  expect((await getStatement(scenario)).sites[0].visits).toMatchObject([
    { amount: "80.00" },
    { amount: "88.00" },
  ]);
});

test("keeps a visit with the client who had the site at the time", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const newClient = await createTestClient(scenario.owner);
  await recordVisit(server, scenario);

  await scenario.owner.patch(`/sites/${scenario.site.id}`, {
    clientId: newClient.id,
  });

  expect((await getStatement(scenario)).totals.visitCount).toBe(1);
  expect(
    (await getStatement({ ...scenario, client: newClient })).totals.visitCount,
  ).toBe(0);
});

test("refuses a month that does not exist", async ({ server }) => {
  const scenario = await createRatedCompany(server);

  await expect(getStatement(scenario, "2027-13")).rejects.toMatchObject({
    status: 400,
  });
});

test("answers 404 for another company's client", async ({ server }) => {
  const { owner } = await createRatedCompany(server);
  const { client } = await createRatedCompany(server);

  await expect(getStatement({ owner, client })).rejects.toMatchObject({
    status: 404,
  });
});

test("writes the PDF in the client's language", async ({ server }) => {
  const scenario = await createRatedCompany(server, {
    client: { name: "Čistoća Đakovo", language: "hr" },
  });
  await recordVisit(server, scenario);

  const text = await readPdfText((await exportStatement(scenario, "pdf")).body);

  expect(text).toContain(
    "Čistoća Đakovo Mjesečni pregled · siječanj 2027. Iznos 80,00 €",
  );
});

test("says in the PDF how many visits have no price", async ({ server }) => {
  const scenario = await createRatedCompany(server, {
    site: { pricePerVisit: undefined },
  });
  await recordVisit(server, scenario);

  expect(
    await readPdfText((await exportStatement(scenario, "pdf")).body),
  ).toContain("leaves out 1 visit without a price");
});

test("exports one page for a month without visits", async ({ server }) => {
  const scenario = await createRatedCompany(server);

  expect(
    await readPdfPages((await exportStatement(scenario, "pdf")).body),
  ).toEqual([expect.stringContaining("No visits were completed")]);
});

test("writes each visit to XLSX with a date cell and numeric figures", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);

  const sheets = await readXlsxSheets(
    (await exportStatement(scenario, "xlsx")).body,
  );

  expect(toRecords(sheets.Visits)).toMatchObject([
    {
      Site: "Lumen Offices",
      Date: new Date("2027-01-11"),
      "Duration (h)": 2,
      "Amount (EUR)": 80,
    },
  ]);
});

test("keeps letters but no quote, slash or line break in the file name", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server, {
    client: { name: '"Đurić"/..\r\nsin' },
  });

  const { headers } = await exportStatement(scenario, "xlsx");

  expect(headers.get("content-disposition")).toBe(
    `attachment; filename="monthly-statement-2027-01-duric-sin.xlsx"; filename*=UTF-8''Monthly-statement-2027-01-%C4%90uri%C4%87-sin.xlsx`,
  );
});
