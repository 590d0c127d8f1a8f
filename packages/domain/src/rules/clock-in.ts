import type { Position } from "../schemas/fields";
import type { TimeEntryFlag } from "../schemas/time-entries";
import {
  getClockInWindow,
  isInClockInWindow,
  isLateForShift,
} from "./clock-in-window";
import { isDeviceTimeRejected, type EventTime } from "./event-time";
import { isOutsideFence, type GeofenceResult } from "./geofence";
import { selectFlags } from "./time-entry-flags";

export interface ClockInAttempt {
  shift: { start: Date; end: Date; isCanceled: boolean; movedAt: Date | null };
  eventTime: EventTime;
  position: Position | null;
  geofence: GeofenceResult;
  hasReason: boolean;
  /** False if the member has since been unassigned or deactivated. */
  isStillAssigned: boolean;
  isFirstEntryOfMember: boolean;
  hasOverlappingEntry: boolean;
}

export type ClockInRefusal = "outside_clock_in_window" | "reason_required";

/** A queued clock-in was made against the old schedule if it precedes the move or does not fit the new times. */
function isBasedOnOutdatedTimes({ shift, eventTime }: ClockInAttempt): boolean {
  if (!eventTime.isQueued || shift.movedAt === null) {
    return false;
  }
  const fitsNewTimes =
    getClockInWindow(shift).opensAt <= eventTime.at && eventTime.at < shift.end;
  return eventTime.at < shift.movedAt || !fitsNewTimes;
}

function hasScheduleConflict(attempt: ClockInAttempt): boolean {
  return (
    attempt.shift.isCanceled ||
    !attempt.isStillAssigned ||
    attempt.hasOverlappingEntry ||
    isBasedOnOutdatedTimes(attempt)
  );
}

function isApprovalRequired(attempt: ClockInAttempt): boolean {
  return (
    hasScheduleConflict(attempt) || isDeviceTimeRejected(attempt.eventTime)
  );
}

export function findClockInRefusal(
  attempt: ClockInAttempt,
): ClockInRefusal | null {
  const { shift, eventTime, geofence, hasReason } = attempt;
  // Queued work has already been done, so a manager decides on it instead of the window.
  const isLeftToManager = eventTime.isQueued && isApprovalRequired(attempt);
  if (!isLeftToManager && !isInClockInWindow(shift, eventTime.at)) {
    return "outside_clock_in_window";
  }
  if (!eventTime.isQueued && isOutsideFence(geofence) && !hasReason) {
    return "reason_required";
  }
  return null;
}

export function classifyClockIn(attempt: ClockInAttempt): {
  status: "accepted" | "pending";
  flags: TimeEntryFlag[];
} {
  const { shift, eventTime, position, geofence } = attempt;
  const flags = selectFlags({
    outside_fence: isOutsideFence(geofence),
    no_location: position === null,
    no_site_pin: geofence.outcome === "no_site_pin",
    mock_location: position?.mocked === true,
    late:
      attempt.isFirstEntryOfMember &&
      isInClockInWindow(shift, eventTime.at) &&
      isLateForShift(shift, eventTime.at),
    schedule_conflict: hasScheduleConflict(attempt),
  });
  return {
    status: isApprovalRequired(attempt) ? "pending" : "accepted",
    flags: [...flags, ...eventTime.flags],
  };
}
