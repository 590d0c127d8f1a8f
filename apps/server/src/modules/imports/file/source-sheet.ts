import { normalizeUnicode } from "@tidyshift/domain/rules/names";
import { removeUnstorableCharacters } from "@tidyshift/domain/schemas/fields";

/** Columns beyond this count are not read. */
const MAX_COLUMN_COUNT = 256;

/** Zero-width characters, direction marks and soft hyphens, which come with pasted text. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const EMPTY_PLACEHOLDER = /^([-–—]+|#?n\/a)$/i;

/** Only XLSX has numbers. They stay numbers, because the text "1.250" depends on a locale. An empty cell is "". */
export type SourceCell = string | number;

export interface SourceRow {
  rowNumber: number;
  cells: SourceCell[];
}

export interface SourceSheet {
  name: string | null;
  /** Without the empty rows. */
  rows: SourceRow[];
}

function normalizeCell(cell: SourceCell): SourceCell {
  if (typeof cell === "number") {
    return cell;
  }
  const text = normalizeUnicode(
    removeUnstorableCharacters(cell).replace(INVISIBLE_CHARACTERS, "").trim(),
    "NFC",
  );
  return EMPTY_PLACEHOLDER.test(text) ? "" : text;
}

/** Returns undefined for an empty row. */
export function toSourceRow(
  rowNumber: number,
  rawCells: SourceCell[],
): SourceRow | undefined {
  const cells = rawCells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => cell && normalizeCell(cell));
  return cells.some((cell) => cell !== "") ? { rowNumber, cells } : undefined;
}
