import {
  calculateWorkedSeconds,
  clipBreaks,
  sumBreakSeconds,
} from "@tidyshift/domain/rules/breaks";
import type {
  AttendanceEntry,
  TimeEntryChange,
  TimeEntrySnapshot,
} from "@tidyshift/domain/schemas/attendance";
import type {
  TimeEntryBreak,
  TimeEntryStatus,
} from "@tidyshift/domain/schemas/time-entries";
import type { MemberActor } from "../../http/context";
import type { CompanyRow } from "../companies/companies.repository";
import type { AttendanceRow } from "./attendance.repository";
import { toTimeEntry } from "./time-entries.mapper";
import type { TimeEntryChangeRow } from "./time-entry-changes.repository";

/** The fields of an entry that a manager can change. */
export interface CorrectableFields {
  status: TimeEntryStatus;
  clockInAt: Date;
  clockOutAt: Date | null;
  breaks: TimeEntryBreak[];
}

export function toAttendanceEntry(
  row: AttendanceRow,
  company: CompanyRow,
): AttendanceEntry {
  return {
    ...toTimeEntry(row),
    memberName: row.memberName,
    site: row.shift.site,
    shiftStart: new Date(row.shift.start).toISOString(),
    shiftEnd: new Date(row.shift.end).toISOString(),
    workedSeconds: calculateWorkedSeconds(row, company.breaksCountAsWork),
  };
}

export function toTimeEntrySnapshot(
  entry: CorrectableFields,
): TimeEntrySnapshot {
  return {
    status: entry.status,
    clockInAt: entry.clockInAt.toISOString(),
    clockOutAt: entry.clockOutAt?.toISOString() ?? null,
    breaks: clipBreaks(entry),
    breakSeconds: sumBreakSeconds(entry),
  };
}

export function toTimeEntryChange(
  row: TimeEntryChangeRow,
  actor: MemberActor,
): TimeEntryChange {
  return {
    id: row.id,
    changedBy: row.changedBy,
    changedByName:
      actor.role === "cleaner" ? row.editorFirstName : row.editorName,
    changedAt: row.changedAt.toISOString(),
    reason: row.reason,
    before:
      row.previousStatus &&
      row.previousClockInAt &&
      toTimeEntrySnapshot({
        status: row.previousStatus,
        clockInAt: row.previousClockInAt,
        clockOutAt: row.previousClockOutAt,
        breaks: row.previousBreaks,
      }),
    after: toTimeEntrySnapshot(row),
  };
}
