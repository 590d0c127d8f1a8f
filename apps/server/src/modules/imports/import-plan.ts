import type { Language } from "@tidyshift/domain/languages";
import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type {
  DateOrder,
  ImportField,
  ImportRow,
} from "@tidyshift/domain/schemas/imports";
import { isDeepStrictEqual } from "node:util";
import type { RequestContext } from "../../http/context";
import type { Geocoder } from "../../ports/geocoder";
import type { RowReader } from "./file/row-reader";

interface ImportPlan {
  rows: ImportRow[];
  /** Writes the plan, in the transaction that built it. Is called only if no row has an error. */
  save: () => Promise<void>;
}

/** Compares the parsed rows with the company's records, and reports conflicts to the rows' readers. */
export type ImportPlanner = (context: RequestContext) => Promise<ImportPlan>;

/** What parsing needs. It runs outside any transaction. */
export interface ParseOptions {
  language: Language;
  locale: string;
  country: string | null;
  dateOrder: DateOrder | undefined;
  geocoder: Geocoder;
}

/** Returns the first input of each key, and reports the later ones in `field`. */
export function rejectDuplicates<Input extends { row: RowReader }>(
  inputs: Input[],
  field: ImportField,
  getKey: (input: Input) => string,
): Input[] {
  return Array.from(
    groupBy(inputs, getKey).values(),
    ([first, ...duplicates]) => {
      for (const { row } of duplicates) {
        row.reportError(field, "duplicate_row", {
          otherRow: first.row.rowNumber,
        });
      }
      return first;
    },
  );
}

/** An undefined `after` is an empty cell, which changes nothing. */
export function listChangedFields(
  comparisons: [field: ImportField, before: unknown, after: unknown][],
): ImportField[] {
  return comparisons
    .filter(
      ([, before, after]) =>
        after !== undefined && !isDeepStrictEqual(before, after),
    )
    .map(([field]) => field);
}

export function describeAction(
  isNew: boolean,
  changedFields: ImportField[],
): Pick<ImportRow, "action" | "changedFields"> {
  if (isNew) {
    return { action: "create", changedFields: [] };
  }
  return {
    action: changedFields.length > 0 ? "update" : "unchanged",
    changedFields,
  };
}
