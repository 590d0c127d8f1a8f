import { toLocalDate, toLocalTime } from "@tidyshift/domain/rules/calendar";
import readExcelFile from "read-excel-file/node";
import { mapInBatches } from "../../../batches";
import { ApiError } from "../../../http/api-error";
import { createFileError } from "./file-error";
import { toSourceRow, type SourceCell, type SourceSheet } from "./source-sheet";
import { repackWithinLimits } from "./xlsx-limits";

const MINUTE_MILLISECONDS = 60_000;

/** A time without a date is stored as an offset from the workbook's epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** Returns "HH:mm", "YYYY-MM-DD" or both. A fraction of a day is inexact, so it is rounded to the minute. */
function formatDateCell(date: Date): string {
  const rounded = new Date(
    Math.round(date.getTime() / MINUTE_MILLISECONDS) * MINUTE_MILLISECONDS,
  );
  const time = toLocalTime(rounded, "utc");
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    return time;
  }
  const localDate = toLocalDate(rounded, "utc");
  return time === "00:00" ? localDate : `${localDate} ${time}`;
}

function toSourceCell(
  value: string | number | boolean | Date | null,
): SourceCell {
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  return typeof value === "number" ? value : String(value ?? "");
}

export function isZipArchive(content: Buffer): boolean {
  return content.toString("latin1", 0, 4) === "PK\x03\x04";
}

export async function readXlsxSheets(content: Buffer): Promise<SourceSheet[]> {
  const worksheets = await repackWithinLimits(content)
    .then((archive) => readExcelFile(archive))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : createFileError("unreadable");
    });

  const sheets: SourceSheet[] = [];
  for (const { sheet, data } of worksheets) {
    const rows = await mapInBatches([...data.entries()], ([index, values]) =>
      toSourceRow(index + 1, values.map(toSourceCell)),
    );
    sheets.push({ name: sheet, rows });
  }
  return sheets;
}
