import {
  addSeconds,
  MINUTE_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import { sql, type RawBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { CompanyContext } from "../../http/context";
import { isStartingIn } from "../shifts/shift-conditions";
import { selectBreaks, type BreakRow } from "../time-entries/breaks.repository";
import type { TimeEntryRow } from "../time-entries/time-entries.repository";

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

export interface MemberWorkRow {
  memberId: string;
  awaitingReviewCount: number;
  /** The closed, accepted entries, ordered by start. */
  workedEntries: [
    siteId: string,
    clockInAt: string,
    clockOutAt: string,
    breaks: BreakRow[],
  ][];
}

/** Builds a table of time_entry's columns, is_in_range and breaks. */
function selectEntries(
  { company }: CompanyContext,
  memberIds: string[],
  interval: Interval,
): RawBuilder<unknown> {
  const { start, end } = interval;
  const travelStart = addSeconds(
    start,
    -company.maxTravelMinutes * MINUTE_SECONDS,
  );
  const overlapsRange = sql`clock_in_at < ${end} AND (clock_in_at >= ${start} OR clock_out_at > ${start})`;
  const isClosedNearRange = sql`clock_out_at >= ${travelStart} AND clock_in_at < ${end}`;
  const isOpenInRange = sql`clock_out_at IS NULL AND clock_in_at < ${end} AND (clock_in_at >= ${start} OR status = 'accepted')`;
  // A pending entry's times may come from a phone with a wrong clock, so its shift's start also counts.
  const isShiftInRange = sql`(SELECT ${isStartingIn("shift", interval)} FROM shift WHERE shift.id = shift_id)`;
  const memberEntries = sql`time_entry WHERE ${isAnyOf("memberId", memberIds)}`;

  // Unlike OR, a union reads a narrow index range for each condition.
  return sql`(
    SELECT *, CASE WHEN break_seconds > 0 OR clock_out_at IS NULL THEN ${selectBreaks().expression} ELSE '[]' END AS breaks
    FROM (
      SELECT *, ${overlapsRange} AS is_in_range FROM ${memberEntries} AND status <> 'pending' AND ${isClosedNearRange}
      UNION ALL SELECT *, true FROM ${memberEntries} AND status <> 'pending' AND ${isOpenInRange}
      UNION ALL SELECT *, true FROM ${memberEntries} AND status = 'pending' AND (${overlapsRange} OR ${isShiftInRange})
    ) AS time_entry
  )`;
}

export async function listTimesheetEntries(
  context: CompanyContext,
  memberIds: string[],
  interval: Interval,
): Promise<TimesheetEntryRow[]> {
  const { rows } = await sql<TimesheetEntryRow>`
    SELECT id, shift_id, member_id, status, flags, needs_review, clock_in_at, clock_out_at, edited_by, breaks,
      is_in_range, shift_site_id AS site_id, (SELECT name FROM site WHERE site.id = shift_site_id) AS site_name
    FROM ${selectEntries(context, memberIds, interval)} AS entry
    ORDER BY clock_in_at, clock_out_at
  `.execute(context.transaction);
  return rows;
}

/**
 * Reads only what totals need, which the index time_entry_by_member holds. Node parses one JSON array per member
 * five times faster than one row per entry. A member without an entry has no row.
 */
export async function listMemberWork(
  context: CompanyContext,
  memberIds: string[],
  interval: Interval,
): Promise<MemberWorkRow[]> {
  const { rows } = await sql<MemberWorkRow>`
    SELECT member_id, count(*) FILTER (WHERE needs_review AND is_in_range)::int AS awaiting_review_count,
      coalesce(
        json_agg(json_build_array(shift_site_id, clock_in_at, clock_out_at, breaks) ORDER BY clock_in_at, clock_out_at)
          FILTER (WHERE status = 'accepted' AND clock_out_at IS NOT NULL),
        '[]'
      ) AS worked_entries
    FROM ${selectEntries(context, memberIds, interval)} AS entry
    GROUP BY member_id
  `.execute(context.transaction);
  return rows;
}
