import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, PageQuery } from "@tidyshift/domain/schemas/pagination";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByTime } from "../../db/pagination";
import type { DB, Shift } from "../../db/schema.generated";
import { selectSiteSummary } from "../sites/site-summary";

export interface ShiftRow extends Selectable<Shift> {
  site: SiteSummary;
}

export interface ShiftDetailRow extends ShiftRow {
  cleaners: { id: string; name: string; firstName: string }[];
  finishNotice: { sentAt: string | null } | null;
}

interface ShiftFilter extends PageQuery {
  startingIn: Interval;
  siteId?: string;
  memberId?: string;
}

function selectShifts(
  transaction: Transaction,
): SelectQueryBuilder<DB, "shift", ShiftRow> {
  return transaction
    .selectFrom("shift")
    .selectAll("shift")
    .select(selectSiteSummary("shift.siteId").as("site"));
}

export function selectShiftDetails(
  transaction: Transaction,
): SelectQueryBuilder<DB, "shift", ShiftDetailRow> {
  return selectShifts(transaction).select([
    sql<ShiftDetailRow["cleaners"]>`(
      SELECT coalesce(
        json_agg(json_build_object('id', member.id, 'name', member.name, 'firstName', member.first_name) ORDER BY member.sort_name),
        '[]'
      )
      FROM shift_assignment JOIN member ON member.id = shift_assignment.member_id
      WHERE shift_assignment.shift_id = shift.id AND shift_assignment.unassigned_at IS NULL
    )`.as("cleaners"),
    sql<ShiftDetailRow["finishNotice"]>`(
      SELECT json_build_object('sentAt', sent_at) FROM notification
      WHERE notification.shift_id = shift.id AND kind = 'cleaning_finished' AND recipient_type = 'client'
    )`.as("finishNotice"),
  ]);
}

/** A member's shifts include those they worked before being unassigned, so that they can still clock out. */
function selectOwnShiftIds(
  transaction: Transaction,
  memberId: string,
): SelectQueryBuilder<DB, "shiftAssignment", { shiftId: string }> {
  return transaction
    .selectFrom("shiftAssignment")
    .select("shiftAssignment.shiftId")
    .where("shiftAssignment.memberId", "=", memberId)
    .where(sql<boolean>`(shift_assignment.unassigned_at IS NULL OR EXISTS (
      SELECT FROM time_entry
      WHERE time_entry.shift_id = shift_assignment.shift_id AND time_entry.member_id = ${memberId} AND time_entry.status <> 'voided'
    ))`);
}

/** With `memberId`, finds the shift only if it is that member's. */
export function findShift(
  transaction: Transaction,
  shiftId: string,
  memberId?: string,
): Promise<ShiftDetailRow | undefined> {
  let query = selectShiftDetails(transaction).where("shift.id", "=", shiftId);
  if (memberId !== undefined) {
    query = query.where(
      "shift.id",
      "in",
      selectOwnShiftIds(transaction, memberId),
    );
  }
  return query.executeTakeFirst();
}

export function findShiftPage(
  transaction: Transaction,
  filter: ShiftFilter,
): Promise<Page<ShiftDetailRow>> {
  const { start, end } = filter.startingIn;
  let query = selectShiftDetails(transaction)
    .where("shift.startAt", ">=", start)
    .where("shift.startAt", "<", end);
  if (filter.siteId !== undefined) {
    query = query.where("shift.siteId", "=", filter.siteId);
  }
  if (filter.memberId !== undefined) {
    const ownShiftIds = selectOwnShiftIds(transaction, filter.memberId)
      .where("shiftAssignment.startAt", ">=", start)
      .where("shiftAssignment.startAt", "<", end);
    query = query.where("shift.id", "in", ownShiftIds);
  }
  return fetchPage(query, sortByTime("shift", "startAt", "asc"), filter);
}

/**
 * Call this after `lockMembers` and before reading the shifts' time entries. The lock must be its own
 * statement: only a later statement sees the entries of the transaction that held the lock before.
 */
export function lockShifts(
  transaction: Transaction,
  shiftIds: string[],
): Promise<ShiftRow[]> {
  return selectShifts(transaction)
    .where(isAnyOf("shift.id", shiftIds))
    .orderBy("shift.id")
    .forNoKeyUpdate()
    .execute();
}

export async function insertShifts(
  transaction: Transaction,
  shifts: Insertable<Shift>[],
): Promise<void> {
  await transaction.insertInto("shift").values(shifts).execute();
}

export async function updateShiftRow(
  transaction: Transaction,
  shiftId: string,
  changes: Updateable<Shift>,
): Promise<void> {
  await transaction
    .updateTable("shift")
    .set(changes)
    .where("id", "=", shiftId)
    .execute();
}
