import type {
  ImportColumn,
  ImportError,
  ImportErrorCode,
  ImportField,
} from "@tidyshift/domain/schemas/imports";
import type { CellParser } from "../cells/cell-parser";
import { collapseSpaces } from "../cells/text-cells";
import type { SourceCell, SourceRow } from "./source-sheet";

const MAX_EXCERPT_LENGTH = 80;

type ErrorDetails = Partial<Pick<ImportError, "value" | "otherRow" | "date">>;

export interface RowReader {
  rowNumber: number;
  errors: ImportError[];
  /** Returns "" if the cell is empty or the file has no column for `field`. */
  getCell: (field: ImportField) => SourceCell;
  /** Returns undefined for an empty cell, and for an invalid one, which it reports. */
  readOptional: <Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
  ) => Value | undefined;
  /** Like `readOptional`, but also reports an empty cell. */
  readRequired: RowReader["readOptional"];
  reportError: (
    field: ImportField,
    code: ImportErrorCode,
    details?: ErrorDetails,
  ) => void;
}

export function toExcerpt(cell: SourceCell = ""): string {
  return collapseSpaces(String(cell).slice(0, MAX_EXCERPT_LENGTH));
}

export function createRowReader(
  { rowNumber, cells }: SourceRow,
  columns: ImportColumn[],
): RowReader {
  function findColumnIndex(field: ImportField): number {
    return columns.findLastIndex((column) => column.field === field);
  }

  const reader: RowReader = {
    rowNumber,
    errors: [],
    getCell: (field) => cells[findColumnIndex(field)] ?? "",

    readOptional(field, parseCell) {
      const cell = reader.getCell(field);
      if (cell === "") {
        return undefined;
      }
      const result = parseCell(cell);
      if ("code" in result) {
        reader.reportError(field, result.code, { value: result.invalidPart });
        return undefined;
      }
      return result.value;
    },

    readRequired(field, parseCell) {
      if (reader.getCell(field) === "") {
        reader.reportError(field, "required");
      }
      return reader.readOptional(field, parseCell);
    },

    reportError(field, code, details) {
      const columnIndex = findColumnIndex(field);
      reader.errors.push({
        ...details,
        row: rowNumber,
        column: columns[columnIndex]?.header ?? null,
        columnIndex: columnIndex === -1 ? null : columnIndex,
        field,
        code,
        value: toExcerpt(details?.value ?? reader.getCell(field)),
      });
    },
  };
  return reader;
}
