import {
  toInstant,
  toLocalDate,
  toLocalTime,
} from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  getSecondsBetween,
} from "@tidyshift/domain/rules/instants";
import {
  toShiftInterval,
  type LocalShiftTimes,
} from "@tidyshift/domain/rules/shift-times";
import type { Shift } from "@tidyshift/domain/schemas/shifts";

// Wall-time arithmetic must not depend on a date's daylight saving, so it uses one fixed day in UTC.
const REFERENCE_DATE = "2000-01-01";

function toReferenceInstant(localTime: string): Date {
  return toInstant(REFERENCE_DATE, localTime, "utc");
}

/** Wraps around midnight. */
export function addToLocalTime(localTime: string, seconds: number): string {
  return toLocalTime(addSeconds(toReferenceInstant(localTime), seconds), "utc");
}

/** Moves the end by as much as the start. */
export function moveStartTime(
  times: LocalShiftTimes,
  startTime: string,
): LocalShiftTimes {
  const offsetSeconds = getSecondsBetween(
    toReferenceInstant(times.startTime),
    toReferenceInstant(startTime),
  );
  return {
    date: times.date,
    startTime,
    endTime: addToLocalTime(times.endTime, offsetSeconds),
  };
}

export function toLocalShiftTimes(
  { start, end }: Pick<Shift, "start" | "end">,
  timezone: string,
): LocalShiftTimes {
  return {
    date: toLocalDate(start, timezone),
    startTime: toLocalTime(start, timezone),
    endTime: toLocalTime(end, timezone),
  };
}

export function toShiftTimestamps(
  times: LocalShiftTimes,
  timezone: string,
): Pick<Shift, "start" | "end"> {
  const { start, end } = toShiftInterval(times, timezone);
  return { start: start.toISOString(), end: end.toISOString() };
}
