import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import { calculateTimesheet } from "@tidyshift/domain/rules/timesheet";
import {
  buildTimesheetCalendar,
  type TimesheetCalendar,
} from "@tidyshift/domain/rules/timesheet-calendar";
import type { TimesheetSummary } from "@tidyshift/domain/schemas/timesheets";
import { splitIntoBatches } from "../../batches";
import type { Transaction } from "../../db/database";
import type { CompanyContext, MemberActor } from "../../http/context";
import { toTimeEntryChange } from "../time-entries/attendance.mapper";
import { listTimeEntryChanges } from "../time-entries/time-entry-changes.repository";
import {
  listMemberWork,
  listTimesheetEntries,
  type MemberWorkRow,
  type TimesheetEntryRow,
} from "./timesheet-entries.repository";
import {
  toWorkedRows,
  toTimesheetSummary,
  toWorkedEntry,
  type GetHistory,
  type MemberTimesheet,
} from "./timesheets.mapper";
import {
  listAbsences,
  type AbsenceRow,
  type TimesheetMemberRow,
} from "./timesheets.repository";

/** A larger batch survives two young-generation collections, which grows the heap by over 100 MB during an export. */
const MEMBER_DAYS_PER_TIMESHEET_BATCH = 5 * 31;
const MEMBER_DAYS_PER_SUMMARY_BATCH = 50 * 31;

interface MemberRecords<Row> {
  rowsByMemberId: Map<string, Row[]>;
  absencesByMemberId: Map<string, AbsenceRow[]>;
}

/** Batches keep each uninterrupted calculation short, so that other requests are served in between. */
function splitMembers(
  members: TimesheetMemberRow[],
  { days }: TimesheetCalendar,
  memberDaysPerBatch: number,
): TimesheetMemberRow[][] {
  return splitIntoBatches(members, Math.ceil(memberDaysPerBatch / days.length));
}

async function loadRecords<Row extends { memberId: string }>(
  context: CompanyContext,
  members: TimesheetMemberRow[],
  { range, interval }: TimesheetCalendar,
  listRows: (
    context: CompanyContext,
    memberIds: string[],
    interval: Interval,
  ) => Promise<Row[]>,
): Promise<MemberRecords<Row>> {
  const memberIds = members.map(({ id }) => id);
  const rows = await listRows(context, memberIds, interval);
  const absences = await listAbsences(context.transaction, memberIds, range);
  return {
    rowsByMemberId: groupBy(rows, (row) => row.memberId),
    absencesByMemberId: groupBy(absences, (row) => row.memberId),
  };
}

function calculateMemberTimesheet(
  member: TimesheetMemberRow,
  calendar: TimesheetCalendar,
  records: MemberRecords<TimesheetEntryRow>,
): MemberTimesheet {
  const entries = records.rowsByMemberId.get(member.id) ?? [];
  const absences = records.absencesByMemberId.get(member.id) ?? [];
  return {
    member,
    entryRows: entries.filter((row) => row.isInRange),
    ...calculateTimesheet(calendar, toWorkedRows(entries), absences),
  };
}

function calculateSummary(
  member: TimesheetMemberRow,
  calendar: TimesheetCalendar,
  records: MemberRecords<MemberWorkRow>,
): TimesheetSummary {
  const [work] = records.rowsByMemberId.get(member.id) ?? [];
  const entries =
    work?.workedEntries.map((values) => toWorkedEntry(...values)) ?? [];
  const absences = records.absencesByMemberId.get(member.id) ?? [];
  return toTimesheetSummary(
    member,
    calculateTimesheet(calendar, entries, absences),
    work?.awaitingReviewCount ?? 0,
  );
}

export async function loadMemberTimesheet(
  context: CompanyContext,
  member: TimesheetMemberRow,
  range: DateRange,
): Promise<MemberTimesheet> {
  const calendar = buildTimesheetCalendar(range, context.company);
  const records = await loadRecords(
    context,
    [member],
    calendar,
    listTimesheetEntries,
  );
  return calculateMemberTimesheet(member, calendar, records);
}

export async function* loadTimesheetBatches(
  context: CompanyContext,
  members: TimesheetMemberRow[],
  range: DateRange,
): AsyncGenerator<MemberTimesheet[]> {
  const calendar = buildTimesheetCalendar(range, context.company);
  for (const batch of splitMembers(
    members,
    calendar,
    MEMBER_DAYS_PER_TIMESHEET_BATCH,
  )) {
    const records = await loadRecords(
      context,
      batch,
      calendar,
      listTimesheetEntries,
    );
    yield batch.map((member) =>
      calculateMemberTimesheet(member, calendar, records),
    );
  }
}

export async function loadTimesheetSummaries(
  context: CompanyContext,
  members: TimesheetMemberRow[],
  range: DateRange,
): Promise<TimesheetSummary[]> {
  const calendar = buildTimesheetCalendar(range, context.company);
  const summaries: TimesheetSummary[] = [];
  for (const batch of splitMembers(
    members,
    calendar,
    MEMBER_DAYS_PER_SUMMARY_BATCH,
  )) {
    const records = await loadRecords(context, batch, calendar, listMemberWork);
    summaries.push(
      ...batch.map((member) => calculateSummary(member, calendar, records)),
    );
  }
  return summaries;
}

export async function loadHistories(
  transaction: Transaction,
  actor: MemberActor,
  timesheets: MemberTimesheet[],
): Promise<GetHistory> {
  const editedEntryIds = timesheets
    .flatMap(({ entryRows }) => entryRows)
    .filter((row) => row.editedBy !== null)
    .map((row) => row.id);
  const changes = await listTimeEntryChanges(transaction, editedEntryIds);
  const changesByEntryId = groupBy(changes, (row) => row.timeEntryId);
  return (timeEntryId) =>
    (changesByEntryId.get(timeEntryId) ?? []).map((row) =>
      toTimeEntryChange(row, actor),
    );
}
