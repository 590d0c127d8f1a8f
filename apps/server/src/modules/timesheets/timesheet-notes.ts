import type {
  TimeEntryChange,
  TimeEntrySnapshot,
} from "@tidyshift/domain/schemas/attendance";
import type { TimesheetEntry } from "@tidyshift/domain/schemas/timesheets";
import type { Localization } from "../../rendering/localization";
import { formatHours } from "../../rendering/report-format";

function classifyChange({
  before,
  after,
}: TimeEntryChange): "added" | "corrected" | "approved" | "voided" {
  if (before === null) {
    return "added";
  }
  if (before.status === after.status) {
    return "corrected";
  }
  return after.status === "voided" ? "voided" : "approved";
}

function listReplacedValues(
  { t, formatDate, formatTime }: Localization,
  before: TimeEntrySnapshot,
  after: TimeEntrySnapshot,
): string[] {
  function formatValues({
    clockInAt,
    clockOutAt,
    breakSeconds,
  }: TimeEntrySnapshot): string[] {
    return [
      formatDate(clockInAt, "dayMonthYear"),
      `${formatTime(clockInAt)}–${clockOutAt ? formatTime(clockOutAt) : "…"}`,
      `${t("timesheet.breaks")} ${formatHours(breakSeconds)}`,
    ];
  }

  const newValues = formatValues(after);
  return formatValues(before).filter((value) => !newValues.includes(value));
}

/** One line per change: "Corrected · was 06:00–08:00 · “Stayed longer” · Marta Kovač, 12 Jan 2027". */
export function describeHistory(
  localization: Localization,
  { history }: Pick<TimesheetEntry, "history">,
): string {
  const { t, formatDate } = localization;
  const lines = history.map((change) => {
    const { before, after, reason, changedByName, changedAt } = change;
    const times =
      before && listReplacedValues(localization, before, after).join(", ");
    return [
      t(`timesheet.change.${classifyChange(change)}`),
      ...(times ? [t("timesheet.previousTimes", { times })] : []),
      t("timesheet.reason", { reason: reason.replace(/\s+/g, " ") }),
      `${changedByName}, ${formatDate(changedAt, "dayMonthYear")}`,
    ].join(" · ");
  });
  return lines.join("\n");
}

export function describeStatus(
  { t }: Localization,
  { status, clockOutAt }: TimesheetEntry,
): string {
  return status === "accepted" && clockOutAt !== null
    ? t("timesheet.counted")
    : t("timesheet.notCounted");
}
