import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { ScheduleDay } from "@tidyshift/domain/schemas/schedule";
import type { ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import { fetchPage, sortByTime } from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { CompanyContext } from "../../http/context";
import {
  selectShiftCleaners,
  type ShiftCleanerRow,
} from "../shifts/shift-cleaners";
import {
  isListed,
  isOverlapping,
  isStartingIn,
  needsCleaner,
} from "../shifts/shift-conditions";

export interface BlockRow {
  id: string;
  siteId: string;
  siteName: string;
  date: string;
  startAt: Date;
  endAt: Date;
  status: ShiftStatus;
  isCanceled: boolean;
  recurrenceId: string | null;
  cleaners: ShiftCleanerRow[];
}

function selectStartDate(timezone: string): RawBuilder<string> {
  return sql`(shift.start_at AT TIME ZONE ${timezone})::date`;
}

function selectBlocks({
  transaction,
  company,
}: CompanyContext): SelectQueryBuilder<DB, "shift" | "site", BlockRow> {
  return transaction
    .selectFrom("shift")
    .innerJoin("site", "site.id", "shift.siteId")
    .select([
      "shift.id",
      "shift.siteId",
      "site.name as siteName",
      "shift.startAt",
      "shift.endAt",
      "shift.status",
      "shift.isCanceled",
      "shift.recurrenceId",
      selectStartDate(company.timezone).as("date"),
      selectShiftCleaners().as("cleaners"),
    ])
    .where(isListed());
}

export function listMemberBlocks(
  context: CompanyContext,
  memberIds: string[],
  interval: Interval,
): Promise<BlockRow[]> {
  const shiftIds = context.transaction
    .selectFrom("shiftAssignment")
    .select("shiftId")
    .where(isAnyOf("memberId", memberIds))
    .where("unassignedAt", "is", null)
    .where(isOverlapping("shiftAssignment", interval));
  return selectBlocks(context)
    .where(sql<boolean>`shift.id = ANY(ARRAY${shiftIds})`)
    .orderBy("shift.startAt")
    .orderBy("shift.id")
    .execute();
}

export function listSiteBlocks(
  context: CompanyContext,
  siteIds: string[],
  interval: Interval,
): Promise<BlockRow[]> {
  return selectBlocks(context)
    .where(isAnyOf("shift.siteId", siteIds))
    .where(isOverlapping("shift", interval))
    .orderBy("shift.startAt")
    .orderBy("shift.id")
    .execute();
}

export function findUnassignedBlockPage(
  context: CompanyContext,
  interval: Interval,
  query: SearchQuery,
): Promise<Page<BlockRow>> {
  const blocks = selectBlocks(context)
    .where(needsCleaner())
    .where(isOverlapping("shift", interval))
    .where(
      matchSearchText(["site.sortName", "site.searchAddress"], query.search),
    );
  return fetchPage(blocks, sortByTime("shift", "startAt", "asc"), query);
}

/** Omits the dates without a shift. */
export function countShiftsByDate(
  { transaction, company }: CompanyContext,
  interval: Interval,
): Promise<ScheduleDay[]> {
  return transaction
    .selectFrom("shift")
    .select([
      selectStartDate(company.timezone).as("date"),
      sql<number>`count(*)::int`.as("shiftCount"),
      sql<number>`count(*) FILTER (WHERE is_unassigned)::int`.as(
        "unassignedCount",
      ),
    ])
    .where(isStartingIn("shift", interval))
    .where("isCanceled", "=", false)
    .groupBy("date")
    .execute();
}
