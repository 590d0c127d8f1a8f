import {
  getEnclosingRange,
  toLocalTime,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import {
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import { splitDuration } from "@tidyshift/locales/formatters";
import type { Localization } from "./localization";

/** "67:30", which lines up in a column. */
export function formatHours(durationSeconds: number): string {
  const { hours, minutes } = splitDuration(durationSeconds);
  return `${hours}:${String(minutes).padStart(2, "0")}`;
}

/** Names a whole calendar month, and gives the dates of any other range. */
export function formatPeriod(
  { formatLocalDate }: Localization,
  { from, to }: DateRange,
): string {
  const month = getEnclosingRange(from, "month");
  if (from === month.from && to === month.to) {
    return formatLocalDate(from, "monthYear");
  }
  return [...new Set([from, to])]
    .map((date) => formatLocalDate(date, "dayMonthYear"))
    .join(" – ");
}

/** Formats ISO instants as "HH:mm". A time zone lookup is slow, and a report's rows share most of their minutes. */
export function createLocalTimeFormatter(
  timezone: string,
): (instant: string) => string {
  const localTimesByMinute = new Map<string, string>();
  return (instant) => {
    const minute = instant.slice(0, "YYYY-MM-DDTHH:mm".length);
    const localTime =
      localTimesByMinute.get(minute) ?? toLocalTime(instant, timezone);
    localTimesByMinute.set(minute, localTime);
    return localTime;
  };
}

/** Work that lasts until midnight ends at 24:00, so that the end minus the start is its duration. */
export function formatEndTime(
  { start, end }: { start: string; end: string },
  formatTime: (instant: string) => string,
): string {
  const endTime = formatTime(end);
  return endTime === "00:00" && getSecondsBetween(start, end) >= MINUTE_SECONDS
    ? "24:00"
    : endTime;
}
