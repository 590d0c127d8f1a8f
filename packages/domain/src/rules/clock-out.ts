import type { TimeEntryStatus } from "../schemas/time-entries";
import { planAutoClose } from "./auto-close";
import { isDeviceTimeRejected, type EventTime } from "./event-time";
import { getLatestInstant } from "./instants";

type ClockOutSource = "device" | "auto_close" | "manager";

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
  /** The device's time, when it was not applied. A manager can accept it as a correction. */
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
  if (isPlausible || entry.status !== "accepted") {
    return {
      clockOutAt: deviceClockOutAt,
      clockOutSource: "device",
      proposedClockOutAt: null,
    };
  }
  return {
    clockOutAt: entry.clockOutAt ?? autoClose.clockOutAt,
    clockOutSource: "auto_close",
    proposedClockOutAt: deviceClockOutAt,
  };
}
