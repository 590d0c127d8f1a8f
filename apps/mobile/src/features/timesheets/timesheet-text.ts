import type {
  TimesheetSummary,
  TimesheetTotals,
} from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { TFunction } from "i18next";

/** The totals that are shown beside the worked time. */
export const SECONDARY_TOTALS = [
  "breakSeconds",
  "travelSeconds",
  "nightSeconds",
  "sundaySeconds",
] as const;

/** "06:00–14:00 · Breaks 30 min · Travel 20 min". Totals of 0 are omitted, and a line breaks only between parts. */
export function describeWorkedTime(
  t: TFunction,
  times: string,
  totals: TimesheetTotals,
): string {
  const parts = SECONDARY_TOTALS.filter((field) => totals[field] > 0).map(
    (field) =>
      `${t(`timesheets.totals.${field}`)} ${formatDuration(totals[field])}`.replaceAll(
        " ",
        "\u00A0",
      ),
  );
  return [times, ...parts].join(" · ");
}

/** "18 days worked · 2 days absent" */
export function describeDayCounts(
  t: TFunction,
  { workedDayCount, absenceDayCount }: TimesheetSummary,
): string {
  const workedDays = t("timesheets.workedDays", { count: workedDayCount });
  return absenceDayCount === 0
    ? workedDays
    : `${workedDays} · ${t("timesheets.absenceDays", { count: absenceDayCount })}`;
}
