// Readers for the files that the server exports.
import Papa from "papaparse";
import readExcelFile from "read-excel-file/node";
import { extractText } from "unpdf";

/** Returns the text of each page, with every run of white space as one space. */
export async function readPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.replace(/\s+/g, " "));
}

export async function readPdfText(content) {
  return (await readPdfPages(content)).join(" ");
}

/** Returns the rows of each sheet by sheet name. A cell is a string, a number, a Date or null. */
export async function readXlsxSheets(content) {
  const sheets = await readExcelFile(content);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export function readCsvRows(content, delimiter = ",") {
  return Papa.parse(content.toString(), { delimiter, skipEmptyLines: true })
    .data;
}

/** Converts rows to objects whose keys are the cells of the first row. */
export function toRecords([titles, ...rows]) {
  return rows.map((row) =>
    Object.fromEntries(titles.map((title, index) => [title, row[index]])),
  );
}
