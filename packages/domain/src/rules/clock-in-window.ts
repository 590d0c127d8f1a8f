import {
  addSeconds,
  getSecondsBetween,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  type Instant,
} from "./instants";

const WINDOW_BEFORE_START_SECONDS = 30 * MINUTE_SECONDS;
const WINDOW_AFTER_END_SECONDS = 12 * HOUR_SECONDS;
export const LATE_AFTER_SECONDS = 15 * MINUTE_SECONDS;

interface ShiftTimes {
  start: Instant;
  end: Instant;
}

/** Both bounds are inclusive. */
export function getClockInWindow(shift: ShiftTimes): {
  opensAt: Date;
  closesAt: Date;
} {
  return {
    opensAt: addSeconds(shift.start, -WINDOW_BEFORE_START_SECONDS),
    closesAt: addSeconds(shift.end, WINDOW_AFTER_END_SECONDS),
  };
}

export function isInClockInWindow(shift: ShiftTimes, instant: Date): boolean {
  const { opensAt, closesAt } = getClockInWindow(shift);
  return opensAt <= instant && instant <= closesAt;
}

export function isLateForShift(
  shift: Pick<ShiftTimes, "start">,
  instant: Instant,
): boolean {
  return getSecondsBetween(shift.start, instant) > LATE_AFTER_SECONDS;
}
