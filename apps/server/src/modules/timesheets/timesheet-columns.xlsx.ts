import type { TimesheetTotals } from "@tidyshift/domain/schemas/timesheets";
import {
  createLocalTimeFormatter,
  formatEndTime,
} from "../../rendering/report-format";
import type { SheetColumn } from "../../rendering/spreadsheet";
import {
  TOTAL_FIELDS,
  type ExportedEntry,
  type TimesheetExport,
} from "./timesheet-export";
import { describeHistory } from "./timesheet-notes";

export function buildTotalColumns({
  localization: { t },
}: TimesheetExport): SheetColumn<TimesheetTotals>[] {
  return TOTAL_FIELDS.map(({ field, titleKey }) => ({
    title: `${t(titleKey)} (h)`,
    type: "hours",
    getValue: (row) => row[field],
  }));
}

export function buildTimeColumns({
  company,
  localization: { t },
}: TimesheetExport): SheetColumn<{
  date: string;
  start: string | null;
  end: string | null;
}>[] {
  const formatTime = createLocalTimeFormatter(company.timezone);
  return [
    { title: t("report.date"), type: "date", getValue: (row) => row.date },
    {
      title: t("report.start"),
      type: "time",
      getValue: ({ start }) => start && formatTime(start),
    },
    {
      title: t("report.end"),
      type: "time",
      getValue: ({ start, end }) =>
        start && end && formatEndTime({ start, end }, formatTime),
    },
  ];
}

export function buildEntryColumns({
  localization,
}: TimesheetExport): SheetColumn<{ entry: ExportedEntry }>[] {
  const { t } = localization;
  return [
    {
      title: t("report.site"),
      type: "text",
      getValue: (row) => row.entry.siteName,
    },
    {
      title: t("timesheet.notes"),
      type: "text",
      getValue: (row) => describeHistory(localization, row.entry),
    },
  ];
}
