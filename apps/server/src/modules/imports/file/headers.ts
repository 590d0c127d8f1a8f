import { LANGUAGES } from "@tidyshift/domain/languages";
import { MAX_NAME_LENGTH } from "@tidyshift/domain/limits";
import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import {
  listImportFields,
  type ImportColumn,
  type ImportField,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { parseTimeCell } from "../cells/time-cells";
import { HEADER_ALIASES } from "./header-aliases";
import type { SourceCell, SourceRow } from "./source-sheet";

/** The header is among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Matches normalized text that names a period or an area, as in "Price (monthly)" or "Prix (€/h)". */
const OTHER_PRICE_UNIT =
  /\b(month|monat|mtl|mois|mens|mese|mjes|hour|stund|std|heure|hora|orari|week|woch|sema|settim|tjed|teden|year|jahr|ann?[ou]|godi|letn)|\b(mes|an|hr?|ora|sat|ur[ao]|m2|qm|mq)\b|m²/;

/** Ignores letter case, diacritics, punctuation, a currency and a remark in brackets. */
function toHeaderKey(header: SourceCell): string {
  return normalizeSearchText(String(header).slice(0, MAX_NAME_LENGTH))
    .replace(
      /\(.*\)|\[.*\]|\b((in|en|em) )?(eur|chf|gbp|usd)\b|\b(in|en|em) [€$£]/g,
      "",
    )
    .replace(/[^\p{L}\p{N}]/gu, "");
}

function listHeaderKeys(field: ImportField): string[] {
  return [
    ...LANGUAGES.map((language) => appMessages[language].import.fields[field]),
    ...HEADER_ALIASES[field].split(", "),
    ...(field === "contactEmail" ? listHeaderKeys("email") : []),
  ].map(toHeaderKey);
}

/** Finds the first row with the most recognized headers. With fewer than two, it is the first with the most cells. */
export function findHeader<Candidate extends { rows: SourceRow[] }>(
  sheets: Candidate[],
  kind: ImportKind,
): { sheet: Candidate; header: SourceRow } | undefined {
  const knownKeys = new Set(listImportFields(kind).flatMap(listHeaderKeys));
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((header) => {
      const keys = header.cells.filter((cell) => cell !== "").map(toHeaderKey);
      const knownCount = new Set(keys.filter((key) => knownKeys.has(key))).size;
      // A title or a value can equal one header by coincidence.
      return {
        sheet,
        header,
        score: knownCount > 1 ? knownCount : 0,
        cellCount: keys.length,
      };
    }),
  );
  return candidates.sort(
    (first, second) =>
      second.score - first.score || second.cellCount - first.cellCount,
  )[0];
}

/** "From" and "To" head the times of day or the dates, and a file may have both pairs. */
function findTimeField({
  header,
  sample,
}: Omit<ImportColumn, "field">): ImportField | undefined {
  if ("code" in parseTimeCell(sample)) {
    return undefined;
  }
  const key = toHeaderKey(header);
  if (listHeaderKeys("from").includes(key)) {
    return "start";
  }
  return listHeaderKeys("until").includes(key) ? "end" : undefined;
}

/** Returns the field of each column, or null. Columns with the same header get the same field. */
export function recognizeColumns(
  columns: Omit<ImportColumn, "field">[],
  kind: ImportKind,
): (ImportField | null)[] {
  const timeFields = kind === "shifts" ? columns.map(findTimeField) : [];
  const columnKeys = new Set(
    columns
      .filter((_, index) => timeFields[index] === undefined)
      .map(({ header }) => toHeaderKey(header)),
  );
  const fieldsByKey = new Map<string, ImportField>();
  for (const field of listImportFields(kind)) {
    const key = listHeaderKeys(field).find(
      (candidate) => columnKeys.has(candidate) && !fieldsByKey.has(candidate),
    );
    if (key !== undefined) {
      fieldsByKey.set(key, field);
    }
  }
  return columns.map(({ header }, index) => {
    const field = timeFields[index] ?? fieldsByKey.get(toHeaderKey(header));
    const isOtherPrice =
      field === "pricePerVisit" &&
      OTHER_PRICE_UNIT.test(normalizeSearchText(header));
    return field === undefined || isOtherPrice ? null : field;
  });
}
