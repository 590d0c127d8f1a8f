import {
  addSeconds,
  getEarliestInstant,
  getLatestInstant,
  HOUR_SECONDS,
  type Instant,
} from "./instants";

export const AUTO_CLOSE_AFTER_SECONDS = 12 * HOUR_SECONDS;

export interface AutoClose {
  /** A real clock-out that occurred up to this time replaces the automatic one. */
  dueAt: Date;
  clockOutAt: Date;
}

export function planAutoClose(
  clockInAt: Instant,
  shiftEnd: Instant,
): AutoClose {
  return {
    dueAt: getLatestInstant(
      addSeconds(clockInAt, AUTO_CLOSE_AFTER_SECONDS),
      shiftEnd,
    ),
    clockOutAt: getLatestInstant(shiftEnd, clockInAt),
  };
}

/** Plans the close of an entry that is still open when its member clocks in to another shift. */
export function planCloseAtNextClockIn(
  clockInAt: Instant,
  shiftEnd: Instant,
  nextClockInAt: Date,
): AutoClose {
  return {
    dueAt: nextClockInAt,
    clockOutAt: getLatestInstant(
      clockInAt,
      getEarliestInstant(shiftEnd, nextClockInAt),
    ),
  };
}
