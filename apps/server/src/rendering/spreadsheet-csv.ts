import type { Language } from "@tidyshift/domain/languages";
import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import Papa from "papaparse";
import type { Cell, Sheet } from "./spreadsheet";

/** Enough to tell any two whole seconds apart. */
const HOURS_FRACTION_DIGITS = 4;

/** What a spreadsheet would evaluate. A negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

function formatCell({ type, value }: Cell, decimalMark: string): string {
  if (value === null || value === undefined) {
    return "";
  }
  if (type === "hours") {
    const hours = (Number(value) / HOUR_SECONDS).toFixed(HOURS_FRACTION_DIGITS);
    return String(Number(hours)).replace(".", decimalMark);
  }
  return type === "money"
    ? String(value).replace(".", decimalMark)
    : String(value);
}

/** Every row ends with a line break, so the result can be appended to a file. */
export function renderCsvRows(
  rows: Iterable<Cell[]>,
  language: Language,
): string {
  // All other languages have a decimal comma, and their spreadsheets expect semicolons.
  const [delimiter, decimalMark] = language === "en" ? [",", "."] : [";", ","];
  const csv = Papa.unparse(
    Array.from(rows, (cells) =>
      cells.map((cell) => formatCell(cell, decimalMark)),
    ),
    { delimiter, escapeFormulae: FORMULA_PATTERN },
  );
  return csv && `${csv}\r\n`;
}

export function renderCsv(sheet: Sheet, language: Language): Buffer {
  const titleCells = sheet.columns.map(({ title }): Cell => ({
    type: "text",
    value: title,
  }));
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Buffer.from(
    Papa.BYTE_ORDER_MARK +
      renderCsvRows([titleCells], language) +
      renderCsvRows(sheet.rows, language),
  );
}
