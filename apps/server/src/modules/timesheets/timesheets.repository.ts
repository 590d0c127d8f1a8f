import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { AbsenceKind } from "@tidyshift/domain/schemas/absences";
import { sql, type SelectQueryBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";

export interface TimesheetMemberRow {
  id: string;
  name: string;
  sortName: string;
  deactivatedAt: Date | null;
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

export function listAbsences(
  transaction: Transaction,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<AbsenceRow[]> {
  return transaction
    .selectFrom("absence")
    .select(["memberId", "kind", "fromDate as from", "toDate as to"])
    .where(isAnyOf("memberId", memberIds))
    .where("toDate", ">=", from)
    .where("fromDate", "<=", to)
    .execute();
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
