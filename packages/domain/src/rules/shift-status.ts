import type { ShiftStatus } from "../schemas/shifts";
import type { TimeEntryStatus } from "../schemas/time-entries";
import { getLatestInstant } from "./instants";

export interface ShiftState {
  status: ShiftStatus;
  completedAt: Date | null;
}

/** Only accepted time entries count, and their order does not matter. */
export function deriveShiftState(
  shift: { end: Date; isCanceled: boolean },
  timeEntries: { status: TimeEntryStatus; clockOutAt: Date | null }[],
  now: Date,
): ShiftState {
  if (shift.isCanceled) {
    return { status: "canceled", completedAt: null };
  }

  const acceptedEntries = timeEntries.filter(
    ({ status }) => status === "accepted",
  );
  if (acceptedEntries.length === 0) {
    return {
      status: now >= shift.end ? "missed" : "scheduled",
      completedAt: null,
    };
  }

  const clockOutTimes = acceptedEntries.flatMap(
    ({ clockOutAt }) => clockOutAt ?? [],
  );
  if (clockOutTimes.length < acceptedEntries.length) {
    return { status: "in_progress", completedAt: null };
  }
  return {
    status: "completed",
    completedAt: getLatestInstant(...clockOutTimes),
  };
}
