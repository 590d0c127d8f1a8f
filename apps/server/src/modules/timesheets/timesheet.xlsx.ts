import { toLocalDate, toLocalTime } from "@tidyshift/domain/rules/calendar";
import type { TimesheetTotals } from "@tidyshift/domain/schemas/timesheets";
import { formatEndTime } from "../../rendering/report-format";
import {
  createSheet,
  type Sheet,
  type SheetColumn,
} from "../../rendering/spreadsheet";
import { renderXlsx } from "../../rendering/spreadsheet-xlsx";
import {
  TOTAL_FIELDS,
  type ExportedEntry,
  type ExportedTimesheet,
  type TimesheetExport,
  type TimesheetWithoutDays,
} from "./timesheet-export";
import { describeHistory, describeStatus } from "./timesheet-notes";

/** Lists the rows of every timesheet, with the member's name as the first column. */
function createTeamSheet<Source extends { memberName: string }, Row>(
  { localization: { t } }: TimesheetExport,
  name: string,
  timesheets: Iterable<Source>,
  getRows: (timesheet: Source) => Row[],
  columns: SheetColumn<NoInfer<Row>>[],
): Sheet {
  function* generateRows(): Generator<Row & { memberName: string }> {
    for (const timesheet of timesheets) {
      const { memberName } = timesheet;
      yield* getRows(timesheet).map((row) => ({ ...row, memberName }));
    }
  }

  return createSheet(name, generateRows(), [
    {
      title: t("report.member"),
      type: "text",
      getValue: (row) => row.memberName,
    },
    ...columns,
  ]);
}

function buildTotalColumns({
  localization: { t },
}: TimesheetExport): SheetColumn<TimesheetTotals>[] {
  return TOTAL_FIELDS.map(({ field, titleKey }) => ({
    title: `${t(titleKey)} (h)`,
    type: "hours",
    getValue: (row) => row[field],
  }));
}

function buildTimeColumns({
  company,
  localization: { t },
}: TimesheetExport): SheetColumn<{
  date: string;
  start: string | null;
  end: string | null;
}>[] {
  // A time zone lookup is slow, and a team's entries share most of their minutes.
  const localTimesByMinute = new Map<string, string>();

  function formatTime(instant: string): string {
    const minute = instant.slice(0, "YYYY-MM-DDTHH:mm".length);
    const localTime =
      localTimesByMinute.get(minute) ?? toLocalTime(instant, company.timezone);
    localTimesByMinute.set(minute, localTime);
    return localTime;
  }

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

function buildOverviewSheet(timesheetExport: TimesheetExport): Sheet {
  const { t } = timesheetExport.localization;
  return createSheet(
    t("report.overview"),
    timesheetExport.summaries.map((row) => ({ ...row, ...row.totals })),
    [
      {
        title: t("report.member"),
        type: "text",
        getValue: (row) => row.memberName,
      },
      ...buildTotalColumns(timesheetExport),
      {
        title: t("timesheet.workedDays"),
        type: "integer",
        getValue: (row) => row.workedDayCount,
      },
      {
        title: t("timesheet.absenceDays"),
        type: "integer",
        getValue: (row) => row.absenceDayCount,
      },
      {
        title: t("timesheet.awaitingReview"),
        type: "integer",
        getValue: (row) => row.awaitingReviewCount,
      },
    ],
  );
}

function buildPeriodSheet(
  timesheetExport: TimesheetExport,
  field: "weeks" | "months",
): Sheet {
  const { t } = timesheetExport.localization;
  return createTeamSheet(
    timesheetExport,
    t(`timesheet.${field}`),
    timesheetExport.summaries,
    (timesheet: TimesheetWithoutDays) => timesheet[field],
    [
      { title: t("timesheet.from"), type: "date", getValue: (row) => row.from },
      { title: t("timesheet.to"), type: "date", getValue: (row) => row.to },
      ...buildTotalColumns(timesheetExport),
    ],
  );
}

function buildDaySheet(timesheetExport: TimesheetExport): Sheet {
  const { t } = timesheetExport.localization;
  return createTeamSheet(
    timesheetExport,
    t("timesheet.days"),
    timesheetExport.readTimesheets(),
    (timesheet: ExportedTimesheet) => timesheet.days,
    [
      ...buildTimeColumns(timesheetExport),
      ...buildTotalColumns(timesheetExport),
      {
        title: t("timesheet.absence"),
        type: "text",
        getValue: (row) =>
          row.absenceKind && t(`timesheet.absenceKind.${row.absenceKind}`),
      },
    ],
  );
}

function buildEntryColumns({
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

function buildSegmentSheet(timesheetExport: TimesheetExport): Sheet {
  return createTeamSheet(
    timesheetExport,
    timesheetExport.localization.t("timesheet.entries"),
    timesheetExport.readTimesheets(),
    ({ days }: ExportedTimesheet) =>
      days.flatMap(({ date, segments }) =>
        segments.map((segment) => ({ date, ...segment })),
      ),
    [
      ...buildTimeColumns(timesheetExport),
      ...buildTotalColumns(timesheetExport),
      ...buildEntryColumns(timesheetExport),
    ],
  );
}

function buildEntrySheet(
  timesheetExport: TimesheetExport,
  field: "entriesAwaitingReview" | "voidedEntries",
  name: string,
): Sheet {
  const { company, localization } = timesheetExport;
  return createTeamSheet(
    timesheetExport,
    name,
    timesheetExport.summaries,
    (timesheet: TimesheetWithoutDays) =>
      timesheet[field].map((entry) => ({
        date: toLocalDate(entry.clockInAt, company.timezone),
        start: entry.clockInAt,
        end: entry.clockOutAt,
        entry,
      })),
    [
      ...buildTimeColumns(timesheetExport),
      {
        title: localization.t("timesheet.status"),
        type: "text",
        getValue: (row) => describeStatus(localization, row.entry),
      },
      ...buildEntryColumns(timesheetExport),
    ],
  );
}

export function renderTimesheetXlsx(
  timesheetExport: TimesheetExport,
): Promise<Buffer> {
  const { t } = timesheetExport.localization;
  const sheets = [
    buildOverviewSheet(timesheetExport),
    buildPeriodSheet(timesheetExport, "months"),
    buildPeriodSheet(timesheetExport, "weeks"),
    buildDaySheet(timesheetExport),
    buildSegmentSheet(timesheetExport),
  ];
  if (timesheetExport.summaries.some((row) => row.awaitingReviewCount > 0)) {
    const name = t("timesheet.awaitingReview");
    sheets.unshift(
      buildEntrySheet(timesheetExport, "entriesAwaitingReview", name),
    );
  }
  if (timesheetExport.summaries.some((row) => row.voidedEntries.length > 0)) {
    const name = t("timesheet.voidedEntries");
    sheets.push(buildEntrySheet(timesheetExport, "voidedEntries", name));
  }
  return renderXlsx(sheets);
}
