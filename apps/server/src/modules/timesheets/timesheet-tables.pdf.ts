import { isDateInRange } from "@tidyshift/domain/rules/report-periods";
import type {
  TimesheetEntry,
  TimesheetPeriod,
  TimesheetTotals,
} from "@tidyshift/domain/schemas/timesheets";
import { DateTime } from "luxon";
import type { Localization } from "../../rendering/localization";
import type { PdfDocument } from "../../rendering/pdf-document";
import type { TableColumn } from "../../rendering/pdf-cells";
import { drawTable, type TableRow } from "../../rendering/pdf-table";
import { formatEndTime, formatHours } from "../../rendering/report-format";
import {
  TOTAL_FIELDS,
  type ExportedDay,
  type ExportedTimesheet,
} from "./timesheet-export";
import { describeHistory, describeStatus } from "./timesheet-notes";

const DATE_WIDTH = 78;
const TIME_WIDTH = 42;
/** Each fits its title in every language. */
const HOURS_WIDTHS = {
  workedSeconds: 53,
  breakSeconds: 44,
  nightSeconds: 49,
  sundaySeconds: 49,
  travelSeconds: 44,
};
const SUMMARY_HOURS_WIDTH = 62;
const STATUS_WIDTH = 100;

function buildEntryColumns({ t }: Localization): TableColumn[] {
  return [
    { title: t("report.date"), width: DATE_WIDTH },
    { title: t("report.site") },
    { title: t("report.start"), width: TIME_WIDTH, align: "right" },
    { title: t("report.end"), width: TIME_WIDTH, align: "right" },
  ];
}

/** Zeros stay empty, except for the worked time. */
function buildTotalCells(totals: TimesheetTotals): string[] {
  return TOTAL_FIELDS.map(({ field }) =>
    totals[field] > 0 || field === "workedSeconds"
      ? formatHours(totals[field])
      : "",
  );
}

function buildDayRows(
  localization: Localization,
  day: ExportedDay,
): TableRow[] {
  const { t, formatLocalDate, formatTime } = localization;
  const rows = day.segments.map((segment): TableRow => ({
    cells: [
      segment.entry.siteName,
      formatTime(segment.start),
      formatEndTime(segment, formatTime),
      ...buildTotalCells(segment),
    ],
    note: describeHistory(localization, segment.entry),
  }));
  if (day.segments.length > 1) {
    rows.push({
      cells: [t("timesheet.dayTotal"), "", "", ...buildTotalCells(day)],
      variant: "strong",
    });
  }
  if (day.absenceKind) {
    rows.push({
      cells: [t(`timesheet.absenceKind.${day.absenceKind}`)],
      variant: "muted",
    });
  }
  return rows.map((row, index) => ({
    ...row,
    cells: [
      index === 0 ? formatLocalDate(day.date, "short") : "",
      ...row.cells,
    ],
  }));
}

function buildWeekRows(
  localization: Localization,
  { days }: ExportedTimesheet,
  week: TimesheetPeriod,
): (TableRow | TableRow[])[] {
  const { weekNumber } = DateTime.fromJSDate(new Date(week.from), {
    zone: "utc",
  });
  return [
    ...days
      .filter(({ date }) => isDateInRange(date, week))
      .map((day) => buildDayRows(localization, day)),
    {
      cells: [
        localization.t("timesheet.week", { weekNumber }),
        "",
        "",
        "",
        ...buildTotalCells(week),
      ],
      variant: "subtotal",
    },
  ];
}

export function drawDayTable(
  document: PdfDocument,
  localization: Localization,
  timesheet: ExportedTimesheet,
): Promise<void> {
  const { t } = localization;
  const totalColumns = TOTAL_FIELDS.map(({ field, titleKey }): TableColumn => ({
    title: t(titleKey),
    width: HOURS_WIDTHS[field],
    align: "right",
  }));
  return drawTable(
    document,
    [...buildEntryColumns(localization), ...totalColumns],
    [
      ...timesheet.weeks.flatMap((week) =>
        buildWeekRows(localization, timesheet, week),
      ),
      {
        cells: [
          t("report.total"),
          "",
          "",
          "",
          ...buildTotalCells(timesheet.totals),
        ],
        variant: "total",
      },
    ],
  );
}

export function drawEntryTable(
  document: PdfDocument,
  localization: Localization,
  entries: TimesheetEntry[],
): Promise<void> {
  const { t, formatDate, formatTime } = localization;
  return drawTable(
    document,
    [
      ...buildEntryColumns(localization),
      { title: t("timesheet.status"), width: STATUS_WIDTH, align: "right" },
    ],
    entries.map((entry) => ({
      cells: [
        formatDate(entry.clockInAt, "short"),
        entry.siteName,
        formatTime(entry.clockInAt),
        entry.clockOutAt ? formatTime(entry.clockOutAt) : "",
        describeStatus(localization, entry),
      ],
      note: describeHistory(localization, entry),
    })),
  );
}

/** One row of totals per member or month. */
export function drawSummaryTable(
  document: PdfDocument,
  { t }: Localization,
  labelTitle: string,
  rows: (Pick<TableRow, "variant"> & {
    label: string;
    totals: TimesheetTotals;
  })[],
): Promise<void> {
  const totalColumns = TOTAL_FIELDS.map(({ titleKey }): TableColumn => ({
    title: t(titleKey),
    width: SUMMARY_HOURS_WIDTH,
    align: "right",
  }));
  return drawTable(
    document,
    [{ title: labelTitle }, ...totalColumns],
    rows.map(({ label, totals, variant }) => ({
      cells: [label, ...buildTotalCells(totals)],
      variant,
    })),
  );
}
