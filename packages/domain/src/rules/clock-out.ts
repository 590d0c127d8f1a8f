import type { TimeEntryStatus } from "../schemas/time-entries";
import { planAutoClose, type ClockOutSource } from "./auto-close";
import { fitsMaxEntryDuration } from "./entry-times";
import { isDeviceTimeRejected, type EventTime } from "./event-time";
import { getLatestInstant } from "./instants";

interface EntryBeforeClockOut {
  status: TimeEntryStatus;
  clockInAt: Date;
  clockOutAt: Date | null;
  clockOutSource: ClockOutSource | null;
  autoCloseDueAt: Date | null;
}

export interface ClockOutResult {
  clockOutAt: Date;
  clockOutSource: ClockOutSource;
  /** The device's time, when it was not applied but a manager could accept it as a correction. */
  proposedClockOutAt: Date | null;
}

/** Decides which end time an entry has once the phone's clock-out arrives. */
export function resolveClockOut(
  entry: EntryBeforeClockOut,
  shiftEnd: Date,
  eventTime: EventTime,
): ClockOutResult {
  if (entry.clockOutSource === "manager" && entry.clockOutAt !== null) {
    return {
      clockOutAt: entry.clockOutAt,
      clockOutSource: "manager",
      proposedClockOutAt: null,
    };
  }

  const deviceClockOutAt = getLatestInstant(eventTime.at, entry.clockInAt);
  const autoClose = planAutoClose(entry.clockInAt, shiftEnd);
  const isPlausible =
    !isDeviceTimeRejected(eventTime) &&
    deviceClockOutAt <= (entry.autoCloseDueAt ?? autoClose.dueAt);
  // An entry that is not accepted counts only after a manager has seen its times.
  const isLeftToManager =
    entry.status !== "accepted" && eventTime.at >= entry.clockInAt;
  if (isPlausible || isLeftToManager) {
    return {
      clockOutAt: deviceClockOutAt,
      clockOutSource: "device",
      proposedClockOutAt: null,
    };
  }
  return {
    clockOutAt: entry.clockOutAt ?? autoClose.clockOutAt,
    clockOutSource: "auto_close",
    proposedClockOutAt: fitsMaxEntryDuration(entry.clockInAt, eventTime.at)
      ? eventTime.at
      : null,
  };
}
