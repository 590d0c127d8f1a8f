import { addDays, toInstant, toLocalTime } from "./calendar";
import { addSeconds, getSecondsBetween, type Interval } from "./instants";

export interface LocalShiftTimes {
  date: string;
  startTime: string;
  endTime: string;
}

export function isOvernight({
  startTime,
  endTime,
}: Omit<LocalShiftTimes, "date">): boolean {
  return endTime <= startTime;
}

/**
 * Converts wall times to instants. An `endTime` at or before `startTime` is on the next day.
 * A start skipped by daylight saving moves forward and the shift keeps its duration.
 */
export function toShiftInterval(
  times: LocalShiftTimes,
  timezone: string,
): Interval {
  const { date, startTime, endTime } = times;
  const endDate = isOvernight(times) ? addDays(date, 1) : date;
  const start = toInstant(date, startTime, timezone);
  if (toLocalTime(start, timezone) === startTime) {
    return { start, end: toInstant(endDate, endTime, timezone) };
  }
  const durationSeconds = getSecondsBetween(
    toInstant(date, startTime, "utc"),
    toInstant(endDate, endTime, "utc"),
  );
  return { start, end: addSeconds(start, durationSeconds) };
}
