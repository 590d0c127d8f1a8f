import { MAX_SERIES_MONTHS } from "../limits";
import type { ValidationRule } from "../schemas/validation-rules";
import { addDays, addMonths, countDays, getIsoWeekday } from "./calendar";

const DAYS_PER_WEEK = 7;

export interface RecurrencePattern {
  startDate: string;
  /** Inclusive. */
  untilDate: string;
  /** ISO weekdays: Monday is 1. */
  weekdays: number[];
  /** Counted from the ISO week of `startDate`. */
  intervalWeeks: number;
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
      dates.push(addDays(startDate, dayIndex));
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
