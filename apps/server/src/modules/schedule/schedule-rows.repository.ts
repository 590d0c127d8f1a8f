// OFFSET 0 keeps an EXISTS a lookup per row. Without it the planner may hash a scan of every company's shifts.
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type {
  AbsencePeriod,
  ScheduleMember,
  ScheduleQuery,
} from "@tidyshift/domain/schemas/schedule";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import { isOverlapping } from "../shifts/shift-conditions";

export interface ScheduleMemberRow extends ScheduleMember {
  sortName: string;
  deactivatedAt: Date | null;
}

function selectMembers(
  transaction: Transaction,
  { from, to }: DateRange,
  search: string | undefined,
): SelectQueryBuilder<DB, "member", ScheduleMemberRow> {
  return transaction
    .selectFrom("member")
    .select([
      "id",
      "name",
      "firstName",
      "sortName",
      "weeklyLimitSeconds",
      "deactivatedAt",
      sql<AbsencePeriod[]>`(
        SELECT coalesce(
          json_agg(json_build_object('id', id, 'kind', kind, 'from', from_date, 'to', to_date) ORDER BY from_date),
          '[]'
        )
        FROM absence WHERE member_id = member.id AND to_date >= ${from} AND from_date <= ${to}
      )`.as("absences"),
    ])
    .where(matchSearchText(["member.sortName"], search));
}

export function findActiveMemberPage(
  transaction: Transaction,
  date: string,
  query: SearchQuery,
): Promise<Page<ScheduleMemberRow>> {
  const members = selectMembers(
    transaction,
    { from: date, to: date },
    query.search,
  ).where("deactivatedAt", "is", null);
  return fetchPage(members, sortByName("member"), query);
}

/** Every active cleaner, and any other member who has a shift in `interval`. */
export function findScheduleMemberPage(
  transaction: Transaction,
  interval: Interval,
  query: ScheduleQuery,
): Promise<Page<ScheduleMemberRow>> {
  const members = selectMembers(transaction, query, query.search)
    .where(sql<boolean>`(
    (member.role = 'cleaner' AND member.deactivated_at IS NULL) OR EXISTS (
      SELECT FROM shift_assignment
      WHERE member_id = member.id AND unassigned_at IS NULL AND ${isOverlapping("shiftAssignment", interval)} OFFSET 0
    )
  )`);
  return fetchPage(members, sortByName("member"), query);
}

/** An archived site is included only if it has a shift in `interval` that is not canceled. */
export function findScheduleSitePage(
  transaction: Transaction,
  interval: Interval,
  query: SearchQuery,
): Promise<Page<{ id: string; name: string; archived: boolean }>> {
  const sites = transaction
    .selectFrom("site")
    .select(["id", "name", "sortName", "archived"])
    .where(
      matchSearchText(["site.sortName", "site.searchAddress"], query.search),
    ).where(sql<boolean>`(NOT site.archived OR EXISTS (
      SELECT FROM shift WHERE site_id = site.id AND NOT is_canceled AND ${isOverlapping("shift", interval)} OFFSET 0
    ))`);
  return fetchPage(sites, sortByName("site"), query);
}
