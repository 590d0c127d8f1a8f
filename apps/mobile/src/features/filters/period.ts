import {
  addDays,
  addMonths,
  getEnclosingRange,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";

export const PERIOD_PRESETS = [
  "today",
  "last7Days",
  "thisWeek",
  "lastWeek",
  "thisMonth",
  "lastMonth",
] as const;

/** A preset follows the current date. */
export type Period = (typeof PERIOD_PRESETS)[number] | DateRange;

export function resolvePeriod(period: Period, today: string): DateRange {
  switch (period) {
    case "today":
      return { from: today, to: today };
    case "last7Days":
      return { from: addDays(today, -6), to: today };
    case "thisWeek":
      return getEnclosingRange(today, "week");
    case "lastWeek":
      return getEnclosingRange(addDays(today, -7), "week");
    case "thisMonth":
      return getEnclosingRange(today, "month");
    case "lastMonth":
      return getEnclosingRange(addMonths(today, -1), "month");
    default:
      return period;
  }
}
