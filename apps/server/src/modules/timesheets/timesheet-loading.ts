import { groupBy } from "@tidyshift/domain/rules/aggregates";
import { toInterval, type DateRange } from "@tidyshift/domain/rules/calendar";
import { calculateTimesheet } from "@tidyshift/domain/rules/timesheet";
import {
  buildTimesheetCalendar,
  type TimesheetCalendar,
} from "@tidyshift/domain/rules/timesheet-calendar";
import type { Transaction } from "../../db/database";
import type { CompanyContext, MemberActor } from "../../http/context";
import { toTimeEntryChange } from "../time-entries/attendance.mapper";
import { listTimeEntryChanges } from "../time-entries/time-entry-changes.repository";
import {
  selectWorkedRows,
  type GetHistory,
  type MemberTimesheet,
} from "./timesheets.mapper";
import {
  listAbsences,
  listTimesheetEntries,
  type AbsenceRow,
  type TimesheetEntryRow,
  type TimesheetMemberRow,
} from "./timesheets.repository";

/** 25 members for a month, or 3 for a year. */
const MEMBER_DAYS_PER_BATCH = 25 * 31;

interface TimesheetRecords {
  entriesByMemberId: Map<string, TimesheetEntryRow[]>;
  absencesByMemberId: Map<string, AbsenceRow[]>;
}

async function loadRecords(
  context: CompanyContext,
  members: TimesheetMemberRow[],
  range: DateRange,
): Promise<TimesheetRecords> {
  const memberIds = members.map(({ id }) => id);
  const interval = toInterval(range, context.company.timezone);
  const entries = await listTimesheetEntries(context, memberIds, interval);
  const absences = await listAbsences(context.transaction, memberIds, range);
  return {
    entriesByMemberId: groupBy(entries, (row) => row.memberId),
    absencesByMemberId: groupBy(absences, (row) => row.memberId),
  };
}

function calculateMemberTimesheet(
  member: TimesheetMemberRow,
  calendar: TimesheetCalendar,
  records: TimesheetRecords,
): MemberTimesheet {
  const entries = records.entriesByMemberId.get(member.id) ?? [];
  const absences = records.absencesByMemberId.get(member.id) ?? [];
  return {
    member,
    entryRows: entries.filter((row) => row.isInRange),
    ...calculateTimesheet(calendar, selectWorkedRows(entries), absences),
  };
}

export async function loadMemberTimesheet(
  context: CompanyContext,
  member: TimesheetMemberRow,
  range: DateRange,
): Promise<MemberTimesheet> {
  const calendar = buildTimesheetCalendar(range, context.company);
  const records = await loadRecords(context, [member], range);
  return calculateMemberTimesheet(member, calendar, records);
}

/** Batches keep each uninterrupted calculation short, so that other requests are served in between. */
export async function* loadTimesheetBatches(
  context: CompanyContext,
  members: TimesheetMemberRow[],
  range: DateRange,
): AsyncGenerator<MemberTimesheet[]> {
  const calendar = buildTimesheetCalendar(range, context.company);
  const batchSize = Math.ceil(MEMBER_DAYS_PER_BATCH / calendar.days.length);
  for (let offset = 0; offset < members.length; offset += batchSize) {
    const batch = members.slice(offset, offset + batchSize);
    const records = await loadRecords(context, batch, range);
    yield batch.map((member) =>
      calculateMemberTimesheet(member, calendar, records),
    );
  }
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
