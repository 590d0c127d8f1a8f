import { LANGUAGES } from "@tidyshift/domain/languages";
import { MAX_EXPORT_ROWS } from "@tidyshift/domain/limits";
import { sql } from "kysely";
import { expect } from "vitest";
import {
  readPdfPages,
  readPdfText,
  readXlsxSheets,
  toRecords,
} from "../../support/documents";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import { insertAbsence } from "../../support/schedule";
import {
  completeShift,
  createCurrentShift,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { correctEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const LONGEST_REASON = "WORD ".repeat(2000);

function exportMemberTimesheet({ owner, cleaner }, format) {
  return owner.get(
    `/timesheets/${cleaner.memberId}/export?${JANUARY}&format=${format}`,
  );
}

function exportTeamTimesheet({ owner }, format) {
  return owner.get(`/timesheets/export?${JANUARY}&format=${format}`);
}

async function createCorrectedVisit(server, editReason) {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);
  await correctEntry(scenario.owner, timeEntry, {
    clockInAt: toBerlinInstant("05:45"),
    editReason,
  });
  return scenario;
}

async function createLateVisit(server) {
  const scenario = await createCurrentShift(server);
  await completeShift(server, scenario.cleaner, scenario.shift, {
    clockInAt: toBerlinInstant("07:00"),
  });
  return scenario;
}

test("writes the PDF in the company's language", async ({ server }) => {
  const scenario = await createRatedCompany(server, {
    company: { defaultLanguage: "sl" },
  });
  await recordVisit(server, scenario);

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toMatch(/Evidenca delovnih ur .* Začetek/);
});

test("prints Croatian and Slovenian letters", async ({ server }) => {
  const name = "Đurđa Šćepanović-Žagar";
  const scenario = await createRatedCompany(server, { cleaner: { name } });

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toContain(name);
});

test("prints an overnight entry on both dates", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    startTime: "21:00",
    endDate: "2027-01-12",
    endTime: "01:30",
  });

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toMatch(
    /11 Jan Lumen Offices 21:00 24:00 3:00 .* 12 Jan Lumen Offices 00:00 01:30 1:30/,
  );
});

test("prints a correction with the previous times, the reason and the editor", async ({
  server,
}) => {
  const scenario = await createCorrectedVisit(server, "Started early");

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toContain(
    "Corrected · was 06:00–08:00 · “Started early” · Marta Kovač, 11 Jan 2027",
  );
});

test("prints all of a reason of 10,000 characters", async ({ server }) => {
  const scenario = await createCorrectedVisit(server, LONGEST_REASON);

  const text = await readPdfText(await exportMemberTimesheet(scenario, "pdf"));

  expect(text.match(/WORD/g)).toHaveLength(2000);
});

test("repeats the table header on the second page", async ({ server }) => {
  const scenario = await createCorrectedVisit(server, LONGEST_REASON);

  const pages = await readPdfPages(
    await exportMemberTimesheet(scenario, "pdf"),
  );

  expect(pages[1]).toMatch(/Date Site Start End .* Total .* 2 \/ 2/);
});

test("prints the entries awaiting review before the days", async ({
  server,
}) => {
  const scenario = await createLateVisit(server);

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toMatch(/Awaiting review .* 07:00 08:00 Counted Days/);
});

test("orders the team PDF as an overview followed by one page per member with records", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const absentCleaner = await signInAsCleaner(server, scenario.owner, {
    name: "Ivan Babić",
  });
  await insertAbsence(server, absentCleaner, {
    fromDate: "2027-01-12",
    toDate: "2027-01-12",
  });
  await recordVisit(server, scenario);

  expect(
    await readPdfPages(await exportTeamTimesheet(scenario, "pdf")),
  ).toEqual([
    expect.stringContaining("Ana Horvat 2:00 Ivan Babić 0:00 Total 2:00"),
    expect.stringContaining("Ana Horvat Timesheet"),
    expect.stringContaining("12 Jan Sick leave"),
  ]);
});

test("prints a message for a member without hours", async ({ server }) => {
  const scenario = await createRatedCompany(server);

  expect(
    await readPdfText(await exportMemberTimesheet(scenario, "pdf")),
  ).toContain("No hours were recorded");
});

test("writes an entry to XLSX with a typed cell for each value", async ({
  server,
}) => {
  const scenario = await createCorrectedVisit(server, "Started early");

  const sheets = await readXlsxSheets(
    await exportTeamTimesheet(scenario, "xlsx"),
  );

  expect(toRecords(sheets.Entries)).toMatchObject([
    {
      Employee: "Ana Horvat",
      Date: new Date("2027-01-11"),
      Start: new Date("1899-12-30T05:45Z"),
      "Worked (h)": 2.25,
      "Night (h)": 0.25,
      Notes: expect.stringContaining("Started early"),
    },
  ]);
});

test("gives each sheet a valid XLSX name in every language", async ({
  server,
}) => {
  const scenario = await createLateVisit(server);

  for (const defaultLanguage of LANGUAGES) {
    await scenario.owner.patch("", { defaultLanguage });
    const sheets = await readXlsxSheets(
      await exportTeamTimesheet(scenario, "xlsx"),
    );

    expect(Object.keys(sheets)).toEqual(
      Array(6).fill(expect.stringMatching(/^[^[\]:*?/\\]{1,31}$/)),
    );
  }
});

test("refuses a team export with more entries than the limit", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const insertStatement = sql`
    INSERT INTO time_entry (id, company_id, shift_id, member_id, status, flags, clock_in_at, created_at)
    SELECT gen_random_uuid(), ${owner.companyId}, ${shift.id}, ${cleaner.memberId}, 'voided', '{}', ${shift.start}, now()
    FROM generate_series(0, ${MAX_EXPORT_ROWS})`;
  await server.database.transaction().execute(async (transaction) => {
    // On a busy machine, this insert exceeds the default statement_timeout.
    await sql`SET LOCAL statement_timeout = 0`.execute(transaction);
    await insertStatement.execute(transaction);
  });

  await expect(exportTeamTimesheet({ owner }, "xlsx")).rejects.toMatchObject({
    status: 422,
    code: "export_too_large",
  });
});
