import {
  addDays,
  addMonths,
  countDays,
  getEnclosingRange,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";

export const PERIOD_KINDS = ["week", "month", "twelveWeeks", "custom"] as const;
type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface AnalyticsPeriod {
  kind: PeriodKind;
  range: DateRange;
}

/** The 12 weeks end last Sunday, because an unfinished week would look like a decline. */
export function getPresetPeriod(
  kind: Exclude<PeriodKind, "custom">,
  today: string,
): AnalyticsPeriod {
  if (kind !== "twelveWeeks") {
    return { kind, range: getEnclosingRange(today, kind) };
  }
  const monday = getEnclosingRange(today, "week").from;
  return {
    kind,
    range: { from: addDays(monday, -12 * 7), to: addDays(monday, -1) },
  };
}

/** Returns the adjacent month, or the adjacent range of the same length. */
export function getAdjacentPeriod(
  { kind, range }: AnalyticsPeriod,
  step: -1 | 1,
): AnalyticsPeriod {
  if (kind === "month") {
    return getPresetPeriod(kind, addMonths(range.from, step));
  }
  const dayCount = step * countDays(range);
  return {
    kind,
    range: {
      from: addDays(range.from, dayCount),
      to: addDays(range.to, dayCount),
    },
  };
}
