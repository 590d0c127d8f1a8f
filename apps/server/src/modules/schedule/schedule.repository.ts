import {
  listDates,
  toInterval,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { ScheduleDay } from "@tidyshift/domain/schemas/schedule";
import type { ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import { sql, type SelectQueryBuilder } from "kysely";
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
      sql<string>`(shift.start_at AT TIME ZONE ${company.timezone})::date`.as(
        "date",
      ),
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

/** Counts each date's index range, because converting every shift's start to a local date is several times slower. */
export async function countShiftsByDate(
  { transaction, company }: CompanyContext,
  range: DateRange,
): Promise<ScheduleDay[]> {
  const days = listDates(range).map((date) => ({
    date,
    ...toInterval({ from: date, to: date }, company.timezone),
  }));
  const dayShifts = sql`shift WHERE start_at >= day.start AND start_at < day.end`;
  const { rows } = await sql<ScheduleDay>`
    SELECT date,
      (SELECT count(*)::int FROM ${dayShifts} AND NOT is_canceled) AS shift_count,
      (SELECT count(*)::int FROM ${dayShifts} AND ${needsCleaner()}) AS unassigned_count
    FROM json_to_recordset(${JSON.stringify(days)}) AS day (date date, start timestamptz, "end" timestamptz)
    ORDER BY date
  `.execute(transaction);
  return rows;
}
