import {
  addSeconds,
  getEarliestInstant,
  getLatestInstant,
  HOUR_SECONDS,
  type Instant,
} from "./instants";

export const AUTO_CLOSE_AFTER_SECONDS = 12 * HOUR_SECONDS;

export type ClockOutSource = "device" | "auto_close" | "manager";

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

/** True if the entry is open, or ends at an automatic time that no manager has reviewed. */
export function isClockOutMissing({
  clockOutSource,
  reviewedAt,
}: {
  clockOutSource: ClockOutSource | null;
  reviewedAt: Date | null;
}): boolean {
  return (
    clockOutSource === null ||
    (clockOutSource === "auto_close" && reviewedAt === null)
  );
}

/** Plans the close of an entry whose clock-out is missing when its member clocks in to another shift. */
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
