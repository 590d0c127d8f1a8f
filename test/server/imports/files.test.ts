import { LANGUAGES } from "@tidyshift/domain/languages";
import {
  IMPORT_KINDS,
  listTemplateFields,
} from "@tidyshift/domain/schemas/imports";
import { readImportTable } from "@tidyshift/server/modules/imports/file/import-table";
import { buildImportTemplate } from "@tidyshift/server/modules/imports/import-template";
import { buffer } from "node:stream/consumers";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { ZipFile } from "yazl";
import { readXlsxSheets } from "../../support/documents";

const HEADER = "Name,Email,Hourly cost";
const ROW = 'Ana Marić,ana@example.com,"15,50"';
const ANA = {
  name: "Ana Marić",
  email: "ana@example.com",
  hourlyCost: "15,50",
};

function readTable(content, options) {
  return readImportTable(Buffer.from(content), {
    kind: "members",
    financeAccess: true,
    ...options,
  });
}

async function readRecords(content, options) {
  const { columns, rows, errors } = await readTable(content, options);
  expect(errors).toEqual([]);
  const fields = columns.flatMap(({ field }) => field ?? []);
  return rows.map((row) =>
    Object.fromEntries(fields.map((field) => [field, row.getCell(field)])),
  );
}

function writeWorkbook(rowsBySheetName) {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

function zipWorksheet(xml) {
  const archive = new ZipFile();
  archive.addBuffer(Buffer.from(xml), "xl/worksheets/sheet1.xml");
  archive.end();
  return buffer(archive.outputStream);
}

test.for([
  ["semicolons", "Name;Email;Hourly cost\nAna Marić;ana@example.com;15,50"],
  ["tabs", "Name\tEmail\tHourly cost\nAna Marić\tana@example.com\t15,50"],
  ["a byte order mark", `\ufeff${HEADER}\n${ROW}`],
  ["mixed line ends", `${HEADER}\r${ROW}\r\n\n`],
  [
    "a title",
    "Staff, by name, 2027\n\nName;Email;Hourly cost\nAna Marić;ana@example.com;15,50",
  ],
  ["empty rows", `\n,,\n${HEADER}\n , ,\n${ROW}\n,,\n`],
  [
    "a million trailing empty rows",
    `${HEADER}\n${ROW}${"\n,,".repeat(1_000_000)}`,
  ],
  ["a totals row", `${HEADER}\n${ROW}\nTotal:,,"15,50 €"`],
  ["a repeated header", `${HEADER}\n${ROW}\n${HEADER}`],
  [
    "stray spaces and capitals",
    ' NAME , e-mail ,HOURLY_COST (€)\n Ana Marić\u00a0, ana@example.com , "15,50" ',
  ],
  [
    "extra and reordered columns",
    'No.,Hourly cost,Email,Name\n7,"15,50",ana@example.com,Ana Marić',
  ],
  [
    "headers in several languages",
    `Ime i prezime,Correo electrónico,Stundenlohn in EUR\n${ROW}`,
  ],
])("reads a CSV file with %s like a clean one", async ([, content]) => {
  expect(await readRecords(content)).toEqual([ANA]);
});

test("numbers rows as a spreadsheet does", async () => {
  const { rows } = await readTable(
    `Staff\n\n${HEADER}\n"Ana\nMarić",ana@example.com\n\n${ROW}`,
  );

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test("offers unrecognized columns with a sample", async () => {
  const table = await readTable("Staff\nWho;Reach at\nAna;ana@example.com");

  expect(table).toMatchObject({
    columns: [
      { header: "Who", sample: "Ana", field: null },
      { header: "Reach at", sample: "ana@example.com", field: null },
    ],
    errors: [
      { row: 2, field: "name", code: "missing_column" },
      { row: 2, field: "email", code: "missing_column" },
    ],
  });
});

test("reports two columns with the same header", async () => {
  const { errors } = await readTable(
    "Name,Email,Email\nAna,a@example.com,b@example.com",
  );

  expect(errors).toMatchObject([{ code: "duplicate_column", columnIndex: 2 }]);
});

test("reports a row that an unquoted decimal comma has split", async () => {
  const { errors } = await readTable(`${HEADER}\nAna,ana@example.com,15,50`);

  expect(errors).toMatchObject([{ row: 2, code: "extra_cells", value: "50" }]);
});

test("takes Von and Bis for the start and end when they hold times", async () => {
  const records = await readRecords(
    "Objekt;Personal;Tage;Von;Bis\nLumen;Ana;Mo;6:00;8:00",
    { kind: "shifts" },
  );

  expect(records).toMatchObject([{ start: "6:00", end: "8:00" }]);
});

test.for([
  "Objekt;Personal;Tage;Von;Bis;Gültig ab;Gültig bis",
  "Site;Cleaners;Days;From;To;Start date;End date",
  "Site;Agents;Jours;De;À;Du;Au",
  "Objekt;Čistači;Dani;Od;Do;Od;Do",
])("reads both the times and the dates of %s", async (header) => {
  const records = await readRecords(
    `${header}\nLumen;Ana;1;6:00;8:00;1.3.2027;30.6.2027`,
    { kind: "shifts" },
  );

  expect(records).toMatchObject([
    { start: "6:00", end: "8:00", from: "1.3.2027", until: "30.6.2027" },
  ]);
});

test.for([
  ["Preis (netto)", "pricePerVisit"],
  ["Price (€ per visit)", "pricePerVisit"],
  ["Preis (mtl.)", null],
  ["Preis (pro Stunde)", null],
  ["Price (monthly)", null],
  ["Prix (€/h)", null],
  ["Precio (€/mes)", null],
  ["Cijena [m²]", null],
])("gives the column %s the field %s", async ([header, field]) => {
  const { columns } = await readTable(`Client;Site;${header}\nVita;Depot;900`, {
    kind: "sites",
  });

  expect(columns.at(-1).field).toBe(field);
});

test("reads the matching worksheet, with its time and date cells", async () => {
  const workbook = await writeWorkbook({
    Team: [
      ["Name", "Email"],
      ["Ana", "ana@example.com"],
    ],
    Plan: [
      ["Plan 2027"],
      [],
      ["Site", "Cleaners", "Weekdays", "Start", "End", "From"],
      [
        "Lumen",
        "Ana",
        "Mon",
        { value: 1 / 3 - 1e-12, format: "hh:mm" },
        10,
        { value: new Date("2027-02-01"), format: "mm/dd/yyyy" },
      ],
    ],
  });

  expect(await readRecords(workbook, { kind: "shifts" })).toMatchObject([
    { site: "Lumen", start: "08:00", end: 10, from: "2027-02-01" },
  ]);
});

test.for(LANGUAGES)(
  "recognizes every column of the templates in %s",
  async (language) => {
    for (const kind of IMPORT_KINDS) {
      const template = await buildImportTemplate(
        { user: { language }, actor: { financeAccess: true } },
        kind,
      );
      const [[header], [, example]] = Object.values(
        await readXlsxSheets(template.content),
      );

      const { columns } = await readTable(
        await writeWorkbook({ Sheet: [header, example] }),
        { kind },
      );

      expect(columns.map(({ field }) => field)).toEqual(
        listTemplateFields(kind, true),
      );
    }
  },
);

test("does not import the example of an unfilled template", async () => {
  const { content } = await buildImportTemplate(
    { user: { language: "en" }, actor: { financeAccess: true } },
    "members",
  );

  await expect(readTable(content)).rejects.toMatchObject({
    details: { reason: "no_rows" },
  });
});

test("does not prefer the example to a sheet whose optional columns were deleted", async () => {
  const workbook = await writeWorkbook({
    Team: [
      ["Name", "Email"],
      ["Ivan", "ivan@example.com"],
    ],
    Example: [
      ["Name", "Email", "Role"],
      ["Ana", "ana@example.com", "Cleaner"],
    ],
  });

  expect(await readRecords(workbook)).toMatchObject([{ name: "Ivan" }]);
});

test("reads 10,000 rows", async () => {
  const { rows } = await readTable(HEADER + `\n${ROW}`.repeat(10_000));

  expect(rows).toHaveLength(10_000);
});

test.for([
  [
    "Windows-1252 text",
    () => Buffer.from(`${HEADER}\nJürgen`, "latin1"),
    { reason: "not_utf8" },
  ],
  [
    "an unclosed quote",
    () => `${HEADER}\n"Ana,ana@example.com`,
    { reason: "invalid_quotes", row: 2 },
  ],
  [
    "a million empty rows before a value",
    () => `${HEADER}${"\n".repeat(1_000_000)}${ROW}`,
    { reason: "too_many_rows" },
  ],
  ["an empty file", () => "", { reason: "no_rows" }],
  [
    "10,001 rows",
    () => HEADER + `\n${ROW}`.repeat(10_001),
    { reason: "too_many_rows" },
  ],
  [
    "an archive that is no workbook",
    () => zipWorksheet("<worksheet/>"),
    { reason: "unreadable" },
  ],
  ["a truncated archive", () => "PK\x03\x04", { reason: "unreadable" }],
  [
    "more than 50 MB unpacked",
    () => zipWorksheet(" ".repeat(50 * 1024 * 1024 + 1)),
    { reason: "too_large_unpacked" },
  ],
  [
    "a value in a worksheet's last cell",
    () => zipWorksheet('<c r="XFD1048576"><v>1</v></c>'),
    { reason: "too_large_unpacked" },
  ],
])("refuses %s", async ([, createContent, details]) => {
  await expect(readTable(await createContent())).rejects.toMatchObject({
    code: "invalid_import_file",
    details,
  });
});
