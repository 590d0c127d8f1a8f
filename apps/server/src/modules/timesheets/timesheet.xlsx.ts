import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  createSheet,
  type Sheet,
  type SheetColumn,
} from "../../rendering/spreadsheet";
import { renderXlsx } from "../../rendering/spreadsheet-xlsx";
import {
  buildEntryColumns,
  buildTimeColumns,
  buildTotalColumns,
} from "./timesheet-columns.xlsx";
import type {
  ExportedTimesheet,
  TimesheetExport,
  TimesheetWithoutDays,
} from "./timesheet-export";
import { describeStatus } from "./timesheet-notes";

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
      yield* getRows(timesheet).map((row) => ({ memberName, ...row }));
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
