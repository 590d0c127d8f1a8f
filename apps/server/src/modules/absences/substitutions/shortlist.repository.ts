import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Vacancy } from "@tidyshift/domain/rules/substitute-candidates";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { sql, type NotNull } from "kysely";
import type { Transaction } from "../../../db/database";
import { selectActiveAssignments } from "../../shifts/assignments.repository";
import { isOverlapping } from "../../shifts/shift-conditions";

export interface PinnedSite extends Coordinates {
  id: string;
}

interface NearbySearch {
  vacancy: Vacancy;
  /** Nearest first. */
  siteIds: string[];
}

interface NearbyMember {
  /** The vacancy's. */
  shiftId: string;
  memberId: string;
  siteId: string;
}

export async function countActiveMembers(
  transaction: Transaction,
): Promise<number> {
  const { memberCount } = await transaction
    .selectFrom("member")
    .select(sql<number>`count(*)::int`.as("memberCount"))
    .where("deactivatedAt", "is", null)
    .executeTakeFirstOrThrow();
  return memberCount;
}

export function listPinnedSites(
  transaction: Transaction,
): Promise<PinnedSite[]> {
  return transaction
    .selectFrom("site")
    .select(["id", "lat", "lng"])
    .where("lat", "is not", null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}

/** Lists the active members who are free for the vacancy's first shift. */
export async function listFreeMemberIds(
  transaction: Transaction,
  { shifts: [{ start, end }] }: Vacancy,
): Promise<string[]> {
  const interval = { start: new Date(start), end: new Date(end) };
  const busyMemberIds = selectActiveAssignments(transaction)
    .select("memberId")
    .where(isOverlapping("shiftAssignment", interval));
  const members = await transaction
    .selectFrom("member")
    .select("id")
    .where("deactivatedAt", "is", null)
    .where("id", "not in", busyMemberIds)
    .execute();
  return members.map(({ id }) => id);
}

/**
 * For each search, finds the members who are free for the vacancy's first shift and whose previous or next shift
 * that day is at one of its sites. It stops after the site at which it has found `limit` of them.
 */
export async function listFreeNearbyMembers(
  transaction: Transaction,
  searches: NearbySearch[],
  limit: number,
): Promise<NearbyMember[]> {
  const searchRows = searches.map(
    ({ vacancy: { shiftId, shifts, day }, siteIds }) => ({
      shift_id: shiftId,
      site_ids: siteIds,
      start_at: new Date(shifts[0].start),
      end_at: new Date(shifts[0].end),
      day_start: new Date(day.start),
      day_end: new Date(day.end),
      // Bounds the index scans.
      earliest_start: addSeconds(new Date(day.start), -DAY_SECONDS),
    }),
  );
  // The array subquery runs for one site after another, so the limit ends the search early.
  const { rows } = await sql<NearbyMember>`
    SELECT vacancy.shift_id, nearest.member_id, nearest.site_id
    FROM json_to_recordset(${JSON.stringify(searchRows)}) AS vacancy (
      shift_id uuid, site_ids uuid[], start_at timestamptz, end_at timestamptz,
      day_start timestamptz, day_end timestamptz, earliest_start timestamptz
    ), LATERAL (
      SELECT free.member_id, nearby.site_id
      FROM unnest(vacancy.site_ids) WITH ORDINALITY AS nearby (site_id, site_rank), unnest(ARRAY(
        SELECT assignment.member_id
        FROM shift JOIN shift_assignment AS assignment ON assignment.shift_id = shift.id
        WHERE shift.site_id = nearby.site_id AND assignment.unassigned_at IS NULL AND NOT shift.is_canceled
          AND shift.start_at > vacancy.earliest_start AND shift.start_at < vacancy.day_end
          AND shift.end_at > vacancy.day_start
          AND (shift.end_at <= vacancy.start_at OR shift.start_at >= vacancy.end_at)
          AND NOT EXISTS (
            SELECT FROM shift_assignment AS other
            WHERE other.member_id = assignment.member_id AND other.unassigned_at IS NULL AND NOT other.is_canceled
              AND other.start_at > vacancy.earliest_start AND other.start_at < vacancy.day_end
              AND other.start_at < greatest(vacancy.end_at, shift.start_at)
              AND other.end_at > least(vacancy.start_at, shift.end_at)
          )
      )) AS free (member_id)
      ORDER BY nearby.site_rank
      FETCH FIRST (${limit}::int) ROWS WITH TIES
    ) AS nearest
  `.execute(transaction);
  return rows;
}
