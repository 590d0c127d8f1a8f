import type { CleanerState } from "../schemas/shifts";
import { isLateForShift } from "./clock-in-window";

/** The entries are the member's accepted and pending ones on the shift. */
export interface CleanerAttendance {
  hasEntry: boolean;
  hasOpenEntry: boolean;
  isAbsent: boolean;
}

/** Recorded work takes precedence over a cancellation and an absence. */
export function deriveCleanerState(
  shift: { start: Date; end: Date; isCanceled: boolean },
  attendance: CleanerAttendance,
  now: Date,
): CleanerState {
  if (attendance.hasEntry) {
    return attendance.hasOpenEntry ? "on_site" : "done";
  }
  if (shift.isCanceled) {
    return "canceled";
  }
  if (attendance.isAbsent) {
    return "absent";
  }
  if (now >= shift.end) {
    return "missed";
  }
  return isLateForShift(shift, now) ? "late" : "scheduled";
}
