import { MAX_IMPORT_ROWS } from "@tidyshift/domain/limits";
import type { ImportKind } from "@tidyshift/domain/schemas/imports";
import Papa from "papaparse";
import { createFileError } from "./file-error";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "./headers";
import { toSourceRow, type SourceRow, type SourceSheet } from "./source-sheet";

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/** Includes the empty rows. Parsing millions of them would block the process for seconds. */
const MAX_ROW_NUMBER = 10 * MAX_IMPORT_ROWS;

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw createFileError("not_utf8");
  }
}

/** Papa Parse treats a field as quoted only if the quote is its first character. */
function trimQuotedFields(text: string, delimiter: string): string {
  const quotedField = new RegExp(
    `(^|[${delimiter}\n])[ \u00a0]*("[^"]*(?:""[^"]*)*")[ \u00a0]*`,
    "g",
  );
  return text.replace(quotedField, "$1$2");
}

/** A spreadsheet also saves the formatted but empty rows below the data, up to a million of them. */
function trimTrailingEmptyRows(text: string, delimiter: string): string {
  let length = text.length;
  while (
    length > 0 &&
    (text[length - 1] === "\n" || text[length - 1] === delimiter)
  ) {
    length -= 1;
  }
  return text.slice(0, length);
}

/** Stops after `maxRowCount` non-empty rows, or at the first row with invalid quotes. */
function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: SourceRow[]; invalidRowNumber?: number } {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  let invalidRowNumber: number | undefined;

  const csv = trimQuotedFields(
    trimTrailingEmptyRows(text, delimiter),
    delimiter,
  );
  Papa.parse<string[]>(csv, {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) {
        throw createFileError("too_many_rows");
      }
      const row = toSourceRow(rowNumber, data);
      if (errors.length > 0) {
        invalidRowNumber = rowNumber;
      } else if (row) {
        rows.push(row);
      }
      if (errors.length > 0 || rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return { rows, invalidRowNumber };
}

/** The delimiter is the one that yields the best header: Papa Parse's own guess fails on a title row. */
function selectDelimiter(text: string, kind: ImportKind): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...parseRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT),
  }));
  return findHeader(candidates, kind)?.sheet.delimiter ?? ",";
}

export function readCsvSheet(content: Buffer, kind: ImportKind): SourceSheet {
  const text = decodeText(content).replace(/\r{1,2}\n|\r/g, "\n");
  const { rows, invalidRowNumber } = parseRows(
    text,
    selectDelimiter(text, kind),
    HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROWS + 1,
  );
  if (invalidRowNumber !== undefined) {
    throw createFileError("invalid_quotes", invalidRowNumber);
  }
  return { name: null, rows };
}
