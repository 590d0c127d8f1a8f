import type { DateRange } from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  MINUTE_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { AbsenceKind } from "@tidyshift/domain/schemas/absences";
import { sql, type SelectQueryBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { CompanyContext } from "../../http/context";
import { selectBreaks } from "../time-entries/breaks.repository";
import type { TimeEntryRow } from "../time-entries/time-entries.repository";

export interface TimesheetMemberRow {
  id: string;
  name: string;
  sortName: string;
  deactivatedAt: Date | null;
}

export interface TimesheetEntryRow extends Pick<
  TimeEntryRow,
  | "id"
  | "shiftId"
  | "memberId"
  | "status"
  | "flags"
  | "needsReview"
  | "clockInAt"
  | "clockOutAt"
  | "breaks"
  | "editedBy"
> {
  siteId: string;
  siteName: string;
  /** False for an entry that is loaded only to measure the travel from it. */
  isInRange: boolean;
}

export interface AbsenceRow extends DateRange {
  memberId: string;
  kind: AbsenceKind;
}

/** Leaves out the members who were deactivated, and last worked, before `start`. */
function selectTeamSince(
  transaction: Transaction,
  start: Date,
): SelectQueryBuilder<DB, "member", TimesheetMemberRow> {
  return transaction
    .selectFrom("member")
    .select(["id", "name", "sortName", "deactivatedAt"])
    .where(
      sql<boolean>`(
        deactivated_at IS NULL OR deactivated_at >= ${start}
        OR (SELECT max(clock_out_at) FROM time_entry WHERE member_id = member.id) >= ${start}
      )`,
    );
}

export function findTeamPage(
  transaction: Transaction,
  start: Date,
  query: SearchQuery,
): Promise<Page<TimesheetMemberRow>> {
  const matchingMembers = selectTeamSince(transaction, start).where(
    matchSearchText(["member.sortName"], query.search),
  );
  return fetchPage(matchingMembers, sortByName("member"), query);
}

export function listTeam(
  transaction: Transaction,
  start: Date,
): Promise<TimesheetMemberRow[]> {
  return selectTeamSince(transaction, start)
    .orderBy("sortName")
    .orderBy("id")
    .execute();
}

export async function listTimesheetEntries(
  { transaction, company }: CompanyContext,
  memberIds: string[],
  { start, end }: Interval,
): Promise<TimesheetEntryRow[]> {
  const travelStart = addSeconds(
    start,
    -company.maxTravelMinutes * MINUTE_SECONDS,
  );
  const memberEntries = sql`SELECT * FROM time_entry WHERE ${isAnyOf("memberId", memberIds)}`;
  const isClosedInRange = sql`clock_out_at >= ${travelStart} AND clock_in_at < ${end}`;
  const isOpenInRange = sql`clock_out_at IS NULL AND clock_in_at < ${end} AND (clock_in_at >= ${start} OR status = 'accepted')`;
  // A pending entry's times may come from a phone with a wrong clock, so its shift's start also counts.
  const isPendingInRange = sql`
    status = 'pending' AND (SELECT start_at >= ${start} AND start_at < ${end} FROM shift WHERE shift.id = shift_id)`;

  // Unlike OR, a union reads a narrow index range for each condition.
  const { rows } = await sql<TimesheetEntryRow>`
    SELECT id, shift_id, member_id, status, flags, needs_review, clock_in_at, clock_out_at, edited_by,
      shift_site_id AS site_id, (SELECT name FROM site WHERE site.id = shift_site_id) AS site_name, ${selectBreaks()},
      clock_in_at >= ${start} OR clock_out_at IS NULL OR clock_out_at > ${start} OR (${isPendingInRange}) AS is_in_range
    FROM (
      ${memberEntries} AND ${isClosedInRange}
      UNION ALL ${memberEntries} AND ${isOpenInRange}
      UNION ALL ${memberEntries} AND ${isPendingInRange} AND (${isClosedInRange} OR ${isOpenInRange}) IS NOT TRUE
    ) AS time_entry
    ORDER BY clock_in_at, clock_out_at
  `.execute(transaction);
  return rows;
}

export function listAbsences(
  transaction: Transaction,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<AbsenceRow[]> {
  return (
    transaction
      .selectFrom("absence")
      .select(["memberId", "kind", "fromDate as from", "toDate as to"])
      .where(isAnyOf("memberId", memberIds))
      .where("toDate", ">=", from)
      .where("fromDate", "<=", to)
      // Where absences overlap, the newest one counts, such as sickness during a vacation.
      .orderBy("createdAt", "desc")
      .execute()
  );
}

export async function hasMoreEntriesThan(
  transaction: Transaction,
  { start, end }: Interval,
  entryCount: number,
): Promise<boolean> {
  const excessEntry = await transaction
    .selectFrom("timeEntry")
    .select("clockInAt")
    .where("clockInAt", ">=", start)
    .where("clockInAt", "<", end)
    .orderBy("clockInAt")
    .offset(entryCount)
    .limit(1)
    .executeTakeFirst();
  return excessEntry !== undefined;
}
