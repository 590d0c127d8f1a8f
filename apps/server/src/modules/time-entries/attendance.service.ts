import { toInterval } from "@tidyshift/domain/rules/calendar";
import type {
  AttendancePage,
  AttendanceQuery,
  TimeEntryDetail,
} from "@tidyshift/domain/schemas/attendance";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import { mapPage } from "../../db/pagination";
import { createNotFoundError } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { listNameMatches } from "./attendance-search.repository";
import { toAttendanceEntry, toTimeEntryChange } from "./attendance.mapper";
import {
  countAttendance,
  findAttendancePage,
  findAttendanceRow,
} from "./attendance.repository";
import { listTimeEntryChanges } from "./time-entry-changes.repository";

export async function listTimeEntries(
  { transaction, company, actor }: RequestContext,
  query: AttendanceQuery,
): Promise<AttendancePage> {
  requireRole(actor, MEMBER_ROLES);

  const { from, to } = query;
  const criteria = {
    ...query,
    memberId: actor.role === "cleaner" ? actor.memberId : query.memberId,
    nameMatches: await listNameMatches(transaction, query.search),
    clockInInterval:
      from && to ? toInterval({ from, to }, company.timezone) : undefined,
  };
  const page = await findAttendancePage(transaction, criteria);
  return {
    ...mapPage(page, (row) => toAttendanceEntry(row, company)),
    counts: await countAttendance(transaction, criteria),
  };
}

export async function getTimeEntry(
  { transaction, company, actor }: RequestContext,
  timeEntryId: string,
): Promise<TimeEntryDetail> {
  requireRole(actor, MEMBER_ROLES);

  const row = await findAttendanceRow(transaction, timeEntryId);
  if (!row || (actor.role === "cleaner" && row.memberId !== actor.memberId)) {
    throw createNotFoundError("time entry", timeEntryId);
  }
  const changes = await listTimeEntryChanges(transaction, [timeEntryId]);
  return {
    ...toAttendanceEntry(row, company),
    history: changes.map((change) => toTimeEntryChange(change, actor)),
  };
}
