import { LANGUAGES } from "@tidyshift/domain/languages";
import { MAX_IMPORT_ROWS } from "@tidyshift/domain/limits";
import {
  IMPORT_FIELDS,
  isFinanceField,
  listImportFields,
  type ImportColumn,
  type ImportError,
  type ImportField,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { isDeepStrictEqual } from "node:util";
import { mapInBatches } from "../../../batches";
import { readCsvSheet } from "./csv-file";
import { createFileError } from "./file-error";
import { findHeader, recognizeColumns } from "./headers";
import { createRowReader, toExcerpt, type RowReader } from "./row-reader";
import type { SourceCell, SourceRow, SourceSheet } from "./source-sheet";
import { isZipArchive, readXlsxSheets } from "./xlsx-file";

const TOTAL_ROW =
  /^((grand |sub)?total[es]?|sum|(gesamt|zwischen)?summe|gesamt|ukupno|skupaj)([\s\d:.,'’€$£-]|eur|chf){0,500}$/i;

export interface ImportTable {
  sheetName: string | null;
  columns: ImportColumn[];
  /** Empty if the columns have an error. */
  rows: RowReader[];
  /** Errors in the file's structure. Those of a row's values are in its reader. */
  errors: ImportError[];
}

interface TableOptions {
  kind: ImportKind;
  /** The user's mapping, by column index. */
  fields: (ImportField | null)[] | undefined;
  financeAccess: boolean;
}

function buildColumns(
  header: SourceRow,
  rows: SourceRow[],
  { kind, fields }: TableOptions,
): ImportColumn[] {
  const columns = header.cells.map((cell, index) => ({
    header: toExcerpt(cell),
    sample: toExcerpt(
      rows.find(({ cells }) => (cells[index] ?? "") !== "")?.cells[index],
    ),
  }));
  const mappedFields = fields ?? recognizeColumns(columns, kind);
  return columns.map((column, index) => ({
    ...column,
    field: mappedFields[index] ?? null,
  }));
}

function listColumnErrors(
  header: SourceRow,
  columns: ImportColumn[],
  { kind, financeAccess }: TableOptions,
): ImportError[] {
  const reader = createRowReader({ ...header, cells: [] }, columns);
  for (const field of listImportFields(kind)) {
    const [column, duplicateColumn] = columns.filter(
      (candidate) => candidate.field === field,
    );
    if (duplicateColumn) {
      reader.reportError(field, "duplicate_column");
    } else if (!column && IMPORT_FIELDS[kind].required.includes(field)) {
      reader.reportError(field, "missing_column");
    } else if (column?.sample && isFinanceField(field) && !financeAccess) {
      reader.reportError(field, "finance_access_required");
    }
  }
  return reader.errors;
}

/** An unquoted delimiter in a CSV value moves the rest of the row to the right, past the last header. */
function listExtraCellErrors(
  rows: SourceRow[],
  columnCount: number,
): ImportError[] {
  return rows.flatMap(({ rowNumber, cells }): ImportError[] => {
    const extraCell = cells.slice(columnCount).find((cell) => cell !== "");
    return extraCell === undefined
      ? []
      : [
          {
            row: rowNumber,
            column: null,
            columnIndex: null,
            field: null,
            code: "extra_cells",
            value: toExcerpt(extraCell),
          },
        ];
  });
}

/** True for a row that holds only a label such as "Total" and amounts. */
function isTotalRow(cells: SourceCell[]): boolean {
  return TOTAL_ROW.test(cells.join(" ").trim());
}

/** True for a template's second sheet, unless rows were added to its header and example. */
function isTemplateExample({ name, rows }: SourceSheet): boolean {
  return (
    rows.length === 2 &&
    LANGUAGES.some((language) => appMessages[language].import.example === name)
  );
}

/** The bytes decide the format, because pickers label files inconsistently. */
export async function readImportTable(
  content: Buffer,
  options: TableOptions,
): Promise<ImportTable> {
  const sheets = isZipArchive(content)
    ? await readXlsxSheets(content)
    : [readCsvSheet(content, options.kind)];
  const match = findHeader(
    sheets.filter((sheet) => !isTemplateExample(sheet)),
    options.kind,
  );
  if (match === undefined) {
    throw createFileError("no_rows");
  }

  const { sheet, header } = match;
  const rowsBelowHeader = sheet.rows.slice(sheet.rows.indexOf(header) + 1);
  if (rowsBelowHeader.length > MAX_IMPORT_ROWS) {
    throw createFileError("too_many_rows");
  }
  // A list that was laid out for printing repeats its header on each page.
  const rows = rowsBelowHeader.filter(
    ({ cells }) =>
      !isDeepStrictEqual(cells, header.cells) && !isTotalRow(cells),
  );
  if (rows.length === 0) {
    throw createFileError("no_rows");
  }

  const columns = buildColumns(header, rows, options);
  const columnErrors = listColumnErrors(header, columns, options);
  if (columnErrors.length > 0) {
    return { sheetName: sheet.name, columns, rows: [], errors: columnErrors };
  }
  return {
    sheetName: sheet.name,
    columns,
    rows: await mapInBatches(rows, (row) => createRowReader(row, columns)),
    errors: listExtraCellErrors(rows, columns.length),
  };
}
