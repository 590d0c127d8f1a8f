import {
  MAX_IMPORT_CELLS,
  MAX_IMPORT_ROWS,
  MAX_IMPORT_SHIFTS,
  MAX_IMPORT_UNPACKED_BYTES,
} from "@tidyshift/domain/limits";
import type { ImportFileError } from "@tidyshift/domain/schemas/imports";
import { ApiError } from "../../../http/api-error";

const MESSAGES: Record<ImportFileError["reason"], string> = {
  not_utf8: "The file is not UTF-8 text; save it as XLSX or CSV UTF-8",
  unreadable: "The file is not a valid XLSX workbook",
  invalid_quotes: "A quoted CSV field is not terminated correctly",
  no_rows: "The file has no rows below its header",
  too_many_rows: `The file has more than ${MAX_IMPORT_ROWS} rows`,
  too_large_unpacked: `The unpacked workbook exceeds ${MAX_IMPORT_UNPACKED_BYTES} bytes or ${MAX_IMPORT_CELLS} cells`,
  too_many_shifts: `The file would write more than ${MAX_IMPORT_SHIFTS} shifts, counted once per cleaner`,
};

export function createFileError(
  reason: ImportFileError["reason"],
  row?: number,
): ApiError {
  return new ApiError("invalid_import_file", MESSAGES[reason], { reason, row });
}
