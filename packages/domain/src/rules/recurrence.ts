import { MAX_SERIES_MONTHS } from "../limits";
import type { ValidationRule } from "../schemas/validation-rules";
import { addMonths, countDays, getIsoWeekday } from "./calendar";
import {
  addSeconds,
  DAY_SECONDS,
  getSecondsBetween,
  type Interval,
} from "./instants";
import { toShiftInterval, type LocalShiftTimes } from "./shift-times";

const DAYS_PER_WEEK = 7;
// No time zone changes its offset twice within this many days.
const OFFSET_SAMPLING_DAYS = 14;

export interface RecurrencePattern {
  startDate: string;
  /** Inclusive. */
  untilDate: string;
  /** ISO weekdays: Monday is 1. */
  weekdays: number[];
  /** Counted from the ISO week of `startDate`. */
  intervalWeeks: number;
}

// A series has hundreds of dates, so they are counted in days since 1970 instead of with `addDays`.
function toEpochDay(localDate: string): number {
  return getSecondsBetween(new Date(0), localDate) / DAY_SECONDS;
}

function formatEpochDay(epochDay: number): string {
  return addSeconds(new Date(0), epochDay * DAY_SECONDS)
    .toISOString()
    .slice(0, "YYYY-MM-DD".length);
}

/** Returns local dates in ascending order. `startDate` is among them only if its weekday is chosen. */
export function listOccurrenceDates({
  startDate,
  untilDate,
  weekdays,
  intervalWeeks,
}: RecurrencePattern): string[] {
  const dayCount = countDays({ from: startDate, to: untilDate });
  const startWeekdayIndex = getIsoWeekday(startDate) - 1;
  const dates: string[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const daysSinceFirstMonday = startWeekdayIndex + dayIndex;
    const weekIndex = Math.floor(daysSinceFirstMonday / DAYS_PER_WEEK);
    const weekday = (daysSinceFirstMonday % DAYS_PER_WEEK) + 1;
    if (weekIndex % intervalWeeks === 0 && weekdays.includes(weekday)) {
      dates.push(formatEpochDay(toEpochDay(startDate) + dayIndex));
    }
  }
  return dates;
}

/** Returns the rule that `untilDate` breaks, or null. */
export function findUntilDateViolation(
  startDate: string,
  untilDate: string,
): ValidationRule | null {
  if (untilDate < startDate) {
    return "end_before_start";
  }
  return untilDate > addMonths(startDate, MAX_SERIES_MONTHS)
    ? "range_too_long"
    : null;
}

/** Returns the weekdays of a series after its occurrence on `previousDate` is moved to `newDate`. */
export function replaceWeekday(
  weekdays: number[],
  previousDate: string,
  newDate: string,
): number[] {
  const newWeekdays = new Set(weekdays);
  newWeekdays.delete(getIsoWeekday(previousDate));
  newWeekdays.add(getIsoWeekday(newDate));
  return [...newWeekdays].sort();
}

function addElapsedDays({ start, end }: Interval, dayCount: number): Interval {
  return {
    start: addSeconds(start, dayCount * DAY_SECONDS),
    end: addSeconds(end, dayCount * DAY_SECONDS),
  };
}

/**
 * Returns `toShiftInterval` for the many dates of a series. Time zone lookups are slow, so it converts one
 * date per sampling period and derives the others, except in a period in which the UTC offset changes.
 */
export function createIntervalResolver(
  { startTime, endTime }: Omit<LocalShiftTimes, "date">,
  timezone: string,
): (date: string) => Interval {
  const intervalsByEpochDay = new Map<number, Interval>();

  function convertEpochDay(epochDay: number): Interval {
    const interval =
      intervalsByEpochDay.get(epochDay) ??
      toShiftInterval(
        { date: formatEpochDay(epochDay), startTime, endTime },
        timezone,
      );
    intervalsByEpochDay.set(epochDay, interval);
    return interval;
  }

  return (date) => {
    const epochDay = toEpochDay(date);
    const sampledDay = epochDay - (epochDay % OFFSET_SAMPLING_DAYS);
    const sample = convertEpochDay(sampledDay);
    const nextSample = convertEpochDay(sampledDay + OFFSET_SAMPLING_DAYS);
    const expected = addElapsedDays(sample, OFFSET_SAMPLING_DAYS);
    const isOffsetConstant =
      nextSample.start.getTime() === expected.start.getTime() &&
      nextSample.end.getTime() === expected.end.getTime();
    return isOffsetConstant
      ? addElapsedDays(sample, epochDay - sampledDay)
      : convertEpochDay(epochDay);
  };
}
