// SQL conditions on the row named `shift`, and on `shift_assignment` where a name says "assignee".
import { MAX_SHIFT_HOURS } from "@tidyshift/domain/limits";
import {
  addSeconds,
  HOUR_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import { sql, type RawBuilder } from "kysely";

type TimedTable = "shift" | "shiftAssignment";

// An occurrence is an hour longer than its wall times when daylight saving ends.
const MAX_SHIFT_SECONDS = (MAX_SHIFT_HOURS + 1) * HOUR_SECONDS;

const IS_ASSIGNEE_ENTRY = sql`time_entry.member_id = shift_assignment.member_id`;

export function isStartingIn(
  table: TimedTable,
  { start, end }: Interval,
): RawBuilder<boolean> {
  const startAt = sql.ref(`${table}.startAt`);
  return sql`(${startAt} >= ${start} AND ${startAt} < ${end})`;
}

/** The condition on start_at is implied by the one on end_at; it bounds the index scan. */
export function isEndingAfter(
  table: TimedTable,
  instant: Date,
): RawBuilder<boolean> {
  return sql`(
    ${sql.ref(`${table}.endAt`)} > ${instant}
    AND ${sql.ref(`${table}.startAt`)} > ${addSeconds(instant, -MAX_SHIFT_SECONDS)}
  )`;
}

export function isOverlapping(
  table: TimedTable,
  { start, end }: Interval,
): RawBuilder<boolean> {
  return sql`(${isEndingAfter(table, start)} AND ${sql.ref(`${table}.startAt`)} < ${end})`;
}

/**
 * An aggregate over a shift's entries. Unlike EXISTS, it always goes through the index on shift_id. Under row-level
 * security the planner cannot use the statistics of an enum, estimates one row and joins the whole table.
 */
function hasEntryWhere(condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`count(*) FILTER (WHERE time_entry.status <> 'voided' AND ${condition}) > 0`;
}

export function isStarted(): RawBuilder<boolean> {
  return sql`(SELECT ${hasEntryWhere(sql`true`)} FROM time_entry WHERE time_entry.shift_id = shift.id)`;
}

/** Lists omit an occurrence that was removed from its series, unless someone worked it. */
export function isListed(): RawBuilder<boolean> {
  return sql`(shift.cancel_cause IS DISTINCT FROM 'rule_change' OR ${isStarted()})`;
}

export function needsCleaner(): RawBuilder<boolean> {
  return sql`(shift.is_unassigned AND NOT shift.is_canceled)`;
}

export function hasAssigneeEntry(): RawBuilder<boolean> {
  return sql`(
    SELECT ${hasEntryWhere(IS_ASSIGNEE_ENTRY)} FROM time_entry WHERE time_entry.shift_id = shift_assignment.shift_id
  )`;
}

/** Builds one row of has_entry and has_open_entry. */
export function selectAssigneeAttendance(): RawBuilder<unknown> {
  return sql`(
    SELECT ${hasEntryWhere(IS_ASSIGNEE_ENTRY)} AS has_entry,
      ${hasEntryWhere(sql`${IS_ASSIGNEE_ENTRY} AND time_entry.clock_out_at IS NULL`)} AS has_open_entry
    FROM time_entry WHERE time_entry.shift_id = shift_assignment.shift_id
  )`;
}

/** True if the row named `absence` covers the row named `shift_assignment`. */
export function isCoveredByAbsence(): RawBuilder<boolean> {
  // As a subquery, the date is a parameter, which row-level security allows in an index condition.
  return sql`(
    absence.member_id = shift_assignment.member_id
    AND (SELECT (shift_assignment.start_at AT TIME ZONE (SELECT timezone FROM company))::date)
      BETWEEN absence.from_date AND absence.to_date
  )`;
}

export function isAssigneeAbsent(): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM absence WHERE ${isCoveredByAbsence()})`;
}
