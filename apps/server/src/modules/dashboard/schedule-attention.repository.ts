import {
  addDays,
  toInterval,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { LATE_AFTER_SECONDS } from "@tidyshift/domain/rules/clock-in-window";
import { addSeconds, type Interval } from "@tidyshift/domain/rules/instants";
import type {
  AssigneeItem,
  Attention,
} from "@tidyshift/domain/schemas/dashboard";
import type { CleanerState } from "@tidyshift/domain/schemas/shifts";
import { sql, type Expression } from "kysely";
import type { CompanyContext } from "../../http/context";
import {
  toShiftReference,
  type ShiftReferenceRow,
} from "../schedule/schedule.mapper";
import { selectActiveAssignments } from "../shifts/assignments.repository";
import {
  hasAssigneeEntry,
  isAssigneeAbsent,
  isOverlapping,
  needsCleaner,
} from "../shifts/shift-conditions";
import {
  fetchAttentionList,
  selectShiftReferences,
  toAttentionList,
  type CountedRow,
} from "./attention-list";

const LOOKAHEAD_DAYS = 14;

interface AssigneeRow extends ShiftReferenceRow {
  memberId: string;
  name: string;
  firstName: string;
  phone: string | null;
}

interface AbsentAssigneeRow extends AssigneeRow {
  absenceId: string;
}

function getLookaheadRange({ company, now }: CompanyContext): DateRange {
  const today = toLocalDate(now, company.timezone);
  return { from: today, to: addDays(today, LOOKAHEAD_DAYS) };
}

function getLookaheadInterval(context: CompanyContext): Interval {
  const { end } = toInterval(
    getLookaheadRange(context),
    context.company.timezone,
  );
  return { start: context.now, end };
}

/**
 * Counts `assignments` and returns the first `limit`, those that have not ended first. They are costly to find,
 * so one pass does both. Members are looked up only for the rows that their times alone can put within `limit`.
 * OFFSET 0 fixes the order of the lookups, because the planner cannot estimate the row count.
 */
async function listAssignees<Row extends AssigneeRow>(
  { transaction, now }: CompanyContext,
  assignments: Expression<unknown>,
  limit: number,
): Promise<(Row & CountedRow)[]> {
  const { rows } = await sql<Row & CountedRow>`
    SELECT assignment.*, shift_id AS id, name, first_name, phone,
      (SELECT site.name FROM shift JOIN site ON site.id = site_id WHERE shift.id = shift_id) AS site_name
    FROM (
      SELECT *, end_at <= ${now} AS has_ended, count(*) OVER ()::int AS total_count FROM ${assignments} AS assignment
      ORDER BY has_ended, start_at FETCH FIRST (${limit}) ROWS WITH TIES
    ) AS assignment
    CROSS JOIN LATERAL (SELECT * FROM member WHERE member.id = member_id OFFSET 0) AS member
    ORDER BY has_ended, start_at, sort_name, member_id
    LIMIT ${limit}
  `.execute(transaction);
  return rows;
}

function toAssigneeItem(row: AssigneeRow, state: CleanerState): AssigneeItem {
  const { memberId, name, firstName, phone } = row;
  return {
    ...toShiftReference(row),
    cleaner: { id: memberId, name, firstName, phone, state },
  };
}

/** Cleaners whose shift is still running come first, since a call can still help. */
export async function listLateCleaners(
  context: CompanyContext,
  day: Interval,
  limit: number,
): Promise<Attention["lateCleaners"]> {
  const { transaction, now } = context;
  const assignments = selectActiveAssignments(transaction)
    .select(["shiftId", "memberId", "startAt", "endAt"])
    .where(isOverlapping("shiftAssignment", { start: day.start, end: now }))
    .where(
      sql<boolean>`(end_at <= ${now} OR start_at < ${addSeconds(now, -LATE_AFTER_SECONDS)})`,
    )
    // Within OR, absences are looked up only for the few cleaners without an entry.
    .where(
      sql<boolean>`(${hasAssigneeEntry()} OR ${isAssigneeAbsent()}) IS FALSE`,
    );
  return toAttentionList(
    await listAssignees(context, assignments, limit),
    (row: AssigneeRow) =>
      toAssigneeItem(row, row.endAt > now ? "late" : "missed"),
  );
}

export function listShiftsNeedingCleaner(
  context: CompanyContext,
  limit: number,
): Promise<Attention["unassignedShifts"]> {
  const query = selectShiftReferences(context.transaction)
    .where(needsCleaner())
    .where(isOverlapping("shift", getLookaheadInterval(context)))
    .orderBy("shift.startAt")
    .orderBy("shift.id");
  return fetchAttentionList(query, limit, toShiftReference);
}

export async function listAbsentCleanerShifts(
  context: CompanyContext,
  limit: number,
): Promise<Attention["absentCleanerShifts"]> {
  const { timezone } = context.company;
  const { from, to } = getLookaheadRange(context);
  const coveredAssignments = selectActiveAssignments(context.transaction)
    .select(["shiftId", "memberId", "startAt", "endAt"])
    .where(
      sql<boolean>`member_id = absence.member_id AND start_at >= absent_from AND start_at < absent_until`,
    )
    .where(isOverlapping("shiftAssignment", getLookaheadInterval(context)))
    .where(sql<boolean>`NOT ${hasAssigneeEntry()}`)
    .offset(sql.lit(0));
  // Reads one index range per absence. A running shift may have begun yesterday.
  const assignments = sql`(
    SELECT covered.*, absence.id AS absence_id
    FROM (
      SELECT id, member_id, from_date::timestamp AT TIME ZONE ${timezone} AS absent_from,
        (to_date + 1)::timestamp AT TIME ZONE ${timezone} AS absent_until
      FROM absence WHERE to_date >= ${addDays(from, -1)} AND from_date <= ${to} OFFSET 0
    ) AS absence
    CROSS JOIN LATERAL ${coveredAssignments} AS covered
  )`;
  return toAttentionList(
    await listAssignees<AbsentAssigneeRow>(context, assignments, limit),
    (row: AbsentAssigneeRow) => ({
      ...toAssigneeItem(row, "absent"),
      absenceId: row.absenceId,
    }),
  );
}

/** Omits a series that was ended on purpose, by a cancellation or by archiving its site. */
export function listEndingSeries(
  context: CompanyContext,
  limit: number,
): Promise<Attention["endingSeries"]> {
  const { from, to } = getLookaheadRange(context);
  const query = context.transaction
    .selectFrom("recurrence")
    .crossJoinLateral((builder) =>
      builder
        .selectFrom("shift")
        .select(["shift.id", "siteId", "startAt", "endAt"])
        .whereRef("recurrenceId", "=", "recurrence.id")
        .where("isCanceled", "=", false)
        .orderBy("startAt", "desc")
        .limit(1)
        .as("lastShift"),
    )
    .innerJoin("site", "site.id", "lastShift.siteId")
    .select([
      "lastShift.id",
      "site.name as siteName",
      "startAt",
      "endAt",
      "untilDate",
    ])
    .where("recurrence.untilDate", ">=", from)
    .where("recurrence.untilDate", "<=", to)
    .where("recurrence.canceledFrom", "is", null)
    .where("site.archived", "=", false)
    .orderBy("recurrence.untilDate")
    .orderBy("site.sortName")
    .orderBy("lastShift.id");
  return fetchAttentionList(query, limit, (row) => ({
    ...toShiftReference(row),
    untilDate: row.untilDate,
  }));
}
