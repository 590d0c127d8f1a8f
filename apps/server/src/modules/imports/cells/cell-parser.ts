import type { ImportErrorCode } from "@tidyshift/domain/schemas/imports";
import type { SourceCell } from "../file/source-sheet";

export type CellResult<Value> =
  { value: Value } | { code: ImportErrorCode; invalidPart?: string };

/** Is never called with an empty cell. */
export type CellParser<Value> = (cell: SourceCell) => CellResult<Value>;
