import { clipBreaks } from "@tidyshift/domain/rules/breaks";
import type { Instant } from "@tidyshift/domain/rules/instants";
import {
  sumTimesheetTotals,
  type CalculatedDay,
  type CalculatedTimesheet,
  type WorkedEntry,
} from "@tidyshift/domain/rules/timesheet";
import type { TimeEntryChange } from "@tidyshift/domain/schemas/attendance";
import type {
  Timesheet,
  TimesheetDay,
  TimesheetEntry,
  TimesheetSummary,
} from "@tidyshift/domain/schemas/timesheets";
import type { BreakRow } from "../time-entries/breaks.repository";
import type { TimesheetEntryRow } from "./timesheet-entries.repository";
import type { TimesheetMemberRow } from "./timesheets.repository";

interface WorkedRow extends WorkedEntry {
  row: TimesheetEntryRow;
}

export interface MemberTimesheet extends CalculatedTimesheet<WorkedRow> {
  member: TimesheetMemberRow;
  /** Every entry of the range, whatever its status. */
  entryRows: TimesheetEntryRow[];
}

export type GetHistory = (timeEntryId: string) => TimeEntryChange[];

export function toWorkedEntry(
  siteId: string,
  clockInAt: Instant,
  clockOutAt: Instant,
  breaks: BreakRow[],
): WorkedEntry {
  return {
    siteId,
    start: new Date(clockInAt),
    end: new Date(clockOutAt),
    breaks: breaks.map(({ startAt, endAt }) => ({
      start: new Date(startAt),
      end: new Date(endAt ?? clockOutAt),
    })),
  };
}

export function toWorkedRows(rows: TimesheetEntryRow[]): WorkedRow[] {
  return rows.flatMap((row) => {
    const { status, siteId, clockInAt, clockOutAt, breaks } = row;
    return status === "accepted" && clockOutAt !== null
      ? { row, ...toWorkedEntry(siteId, clockInAt, clockOutAt, breaks) }
      : [];
  });
}

function toTimesheetEntry(
  row: TimesheetEntryRow,
  getHistory: GetHistory,
): TimesheetEntry {
  const history = getHistory(row.id);
  return {
    id: row.id,
    shiftId: row.shiftId,
    siteId: row.siteId,
    siteName: row.siteName,
    status: row.status,
    flags: row.flags,
    needsReview: row.needsReview,
    clockInAt: row.clockInAt.toISOString(),
    clockOutAt: row.clockOutAt?.toISOString() ?? null,
    breaks: clipBreaks(row),
    isManual: row.flags.includes("manual"),
    isCorrected: history.some(({ before }) => before !== null),
    history,
  };
}

function toTimesheetDay(
  { date, absenceKind, segments }: CalculatedDay<WorkedRow>,
  getHistory: GetHistory,
): TimesheetDay {
  return {
    date,
    start: segments[0]?.start.toISOString() ?? null,
    end: segments.at(-1)?.end.toISOString() ?? null,
    absenceKind,
    segments: segments.map((segment) => ({
      start: segment.start.toISOString(),
      end: segment.end.toISOString(),
      entry: toTimesheetEntry(segment.entry.row, getHistory),
      ...sumTimesheetTotals([segment]),
    })),
    ...sumTimesheetTotals(segments),
  };
}

export function toTimesheetSummary(
  member: TimesheetMemberRow,
  { days, totals }: CalculatedTimesheet<unknown>,
  awaitingReviewCount: number,
): TimesheetSummary {
  return {
    memberId: member.id,
    memberName: member.name,
    active: member.deactivatedAt === null,
    totals,
    workedDayCount: days.filter((day) => day.workedSeconds > 0).length,
    absenceDayCount: days.filter((day) => day.absenceKind !== null).length,
    awaitingReviewCount,
  };
}

export function toTimesheet(
  timesheet: MemberTimesheet,
  getHistory: GetHistory,
): Timesheet {
  function listEntries(
    isListed: (row: TimesheetEntryRow) => boolean,
  ): TimesheetEntry[] {
    return timesheet.entryRows
      .filter(isListed)
      .map((row) => toTimesheetEntry(row, getHistory));
  }

  const [openEntry = null] = listEntries(
    (row) => row.status === "accepted" && row.clockOutAt === null,
  );
  const entriesAwaitingReview = listEntries((row) => row.needsReview);
  return {
    ...toTimesheetSummary(
      timesheet.member,
      timesheet,
      entriesAwaitingReview.length,
    ),
    entriesAwaitingReview,
    openEntry,
    days: timesheet.days.map((day) => toTimesheetDay(day, getHistory)),
    weeks: timesheet.weeks,
    months: timesheet.months,
    voidedEntries: listEntries((row) => row.status === "voided"),
  };
}
