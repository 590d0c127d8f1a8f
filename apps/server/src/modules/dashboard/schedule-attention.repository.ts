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
import { sql, type SelectQueryBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema.generated";
import type { CompanyContext } from "../../http/context";
import {
  toShiftReference,
  type ShiftReferenceRow,
} from "../schedule/schedule.mapper";
import {
  hasAssigneeEntry,
  isAssigneeAbsent,
  isCoveredByAbsence,
  isOverlapping,
  needsCleaner,
} from "../shifts/shift-conditions";
import {
  fetchAttentionList,
  selectShiftReferences,
  toAttentionList,
} from "./attention-list";

const LOOKAHEAD_DAYS = 14;

interface AssigneeRow extends ShiftReferenceRow {
  memberId: string;
  name: string;
  firstName: string;
  phone: string | null;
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

function selectAssignees(
  transaction: Transaction,
): SelectQueryBuilder<
  DB,
  "shift" | "site" | "shiftAssignment" | "member",
  AssigneeRow
> {
  return selectShiftReferences(transaction)
    .innerJoin("shiftAssignment", "shiftAssignment.shiftId", "shift.id")
    .innerJoin("member", "member.id", "shiftAssignment.memberId")
    .select([
      "member.id as memberId",
      "member.name",
      "member.firstName",
      "member.phone",
    ])
    .where("shiftAssignment.unassignedAt", "is", null)
    .where("shiftAssignment.isCanceled", "=", false);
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
  { transaction, now }: CompanyContext,
  day: Interval,
  limit: number,
): Promise<Attention["lateCleaners"]> {
  const hasEnded = sql<boolean>`shift_assignment.end_at <= ${now}`;
  const query = selectAssignees(transaction)
    .where(isOverlapping("shiftAssignment", { start: day.start, end: now }))
    .where(
      sql<boolean>`(${hasEnded} OR shift_assignment.start_at < ${addSeconds(now, -LATE_AFTER_SECONDS)})`,
    )
    .where(
      sql<boolean>`NOT ${hasAssigneeEntry()} AND NOT ${isAssigneeAbsent()}`,
    )
    .orderBy(hasEnded)
    .orderBy("shiftAssignment.startAt")
    .orderBy("member.sortName");
  const rows = await query.execute();
  return toAttentionList(
    rows.map((row) => toAssigneeItem(row, row.endAt > now ? "late" : "missed")),
    limit,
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
  const { from, to } = getLookaheadRange(context);
  const query = selectAssignees(context.transaction)
    .select(
      sql<string>`(SELECT id FROM absence WHERE ${isCoveredByAbsence()} ORDER BY from_date LIMIT 1)`.as(
        "absenceId",
      ),
    )
    // Implied by isAssigneeAbsent; it limits the scan to absent members. A running shift may have begun yesterday.
    .where(
      sql<boolean>`shift_assignment.member_id = ANY(ARRAY(
      SELECT member_id FROM absence WHERE to_date >= ${addDays(from, -1)} AND from_date <= ${to}
    ))`,
    )
    .where(isOverlapping("shiftAssignment", getLookaheadInterval(context)))
    .where(sql<boolean>`${isAssigneeAbsent()} AND NOT ${hasAssigneeEntry()}`)
    .orderBy("shiftAssignment.startAt")
    .orderBy("member.sortName");
  const rows = await query.execute();
  return toAttentionList(
    rows.map((row) => ({
      ...toAssigneeItem(row, "absent"),
      absenceId: row.absenceId,
    })),
    limit,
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
