// A local date is "YYYY-MM-DD" and a local time is "HH:mm", both in the company's time zone.
import { DateTime } from "luxon";
import type { Instant, Interval } from "./instants";

const LOCAL_DATE_FORMAT = "yyyy-MM-dd";
const LOCAL_TIME_FORMAT = "HH:mm";

// A fixed locale keeps the digits Latin and the calendar Gregorian on every phone.
const MACHINE_LOCALE = "en-US";

function toZonedDateTime(instant: Instant, timezone: string): DateTime {
  return DateTime.fromMillis(new Date(instant).getTime(), {
    zone: timezone,
    locale: MACHINE_LOCALE,
  });
}

function parseLocalDate(localDate: string): DateTime {
  return DateTime.fromISO(localDate, { zone: "utc", locale: MACHINE_LOCALE });
}

export function toLocalDate(instant: Instant, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat(LOCAL_DATE_FORMAT);
}

export function toLocalTime(instant: Instant, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat(LOCAL_TIME_FORMAT);
}

/** A wall time skipped by daylight saving moves forward; a repeated one resolves to its first occurrence. */
export function toInstant(
  localDate: string,
  localTime: string,
  timezone: string,
): Date {
  const candidates = DateTime.fromISO(`${localDate}T${localTime}`, {
    zone: timezone,
  }).getPossibleOffsets();
  return new Date(
    Math.min(...candidates.map((candidate) => candidate.toMillis())),
  );
}

export function addDays(localDate: string, dayCount: number): string {
  return parseLocalDate(localDate)
    .plus({ days: dayCount })
    .toFormat(LOCAL_DATE_FORMAT);
}

export function addMonths(localDate: string, monthCount: number): string {
  return parseLocalDate(localDate)
    .plus({ months: monthCount })
    .toFormat(LOCAL_DATE_FORMAT);
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(localDate: string): number {
  return parseLocalDate(localDate).weekday;
}

/** Local dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the ISO week or the calendar month that contains `localDate`. */
export function getEnclosingRange(
  localDate: string,
  unit: "week" | "month",
): DateRange {
  const date = parseLocalDate(localDate);
  return {
    from: date.startOf(unit).toFormat(LOCAL_DATE_FORMAT),
    to: date.endOf(unit).toFormat(LOCAL_DATE_FORMAT),
  };
}

export function countDays({ from, to }: DateRange): number {
  return parseLocalDate(to).diff(parseLocalDate(from), "days").days + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addDays(range.from, index),
  );
}

export function toInterval(
  { from, to }: DateRange,
  timezone: string,
): Interval {
  return {
    start: toInstant(from, "00:00", timezone),
    end: toInstant(addDays(to, 1), "00:00", timezone),
  };
}
