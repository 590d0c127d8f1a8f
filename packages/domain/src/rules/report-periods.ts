import {
  addDays,
  countDays,
  getEnclosingRange,
  type DateRange,
} from "./calendar";

const MAX_DAY_COUNT_FOR_DAY_BUCKETS = 31;
const MAX_DAY_COUNT_FOR_WEEK_BUCKETS = 26 * 7;

export const PERIOD_UNITS = ["day", "week", "month"] as const;
type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Gives a chart at most 31 points. */
export function selectBucketUnit(range: DateRange): PeriodUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_COUNT_FOR_DAY_BUCKETS) {
    return "day";
  }
  return dayCount <= MAX_DAY_COUNT_FOR_WEEK_BUCKETS ? "week" : "month";
}

/** Splits `range` into days, ISO weeks or calendar months. The first and the last may be partial. */
export function splitRange(range: DateRange, unit: PeriodUnit): DateRange[] {
  const periods: DateRange[] = [];
  let from = range.from;
  while (from <= range.to) {
    const lastDate = unit === "day" ? from : getEnclosingRange(from, unit).to;
    periods.push({ from, to: lastDate < range.to ? lastDate : range.to });
    from = addDays(lastDate, 1);
  }
  return periods;
}

export function isDateInRange(
  localDate: string,
  { from, to }: DateRange,
): boolean {
  return from <= localDate && localDate <= to;
}
