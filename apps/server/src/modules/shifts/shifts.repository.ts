import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Page, PageQuery } from "@tidyshift/domain/schemas/pagination";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByTime } from "../../db/pagination";
import type { DB, Shift } from "../../db/schema.generated";
import type { RequestContext } from "../../http/context";
import {
  selectProofOfService,
  type ProofOfServiceRow,
} from "../proof-of-service/proof-of-service-columns";
import { selectSiteSummary } from "../sites/site-summary";
import { selectRecurrenceRule } from "./recurrences.repository";
import { selectShiftCleaners, type ShiftCleanerRow } from "./shift-cleaners";
import {
  hasAssigneeEntry,
  isListed,
  isOverlapping,
  isStartingIn,
} from "./shift-conditions";

export interface ShiftRow extends Selectable<Shift> {
  site: SiteSummary;
}

export interface ShiftDetailRow extends ShiftRow {
  cleaners: ShiftCleanerRow[];
  recurrence: RecurrenceRule | null;
  proofOfService: ProofOfServiceRow;
  finishNotice: { sentAt: string | null } | null;
}

interface ShiftFilter extends PageQuery {
  startingIn: Interval;
  siteId?: string;
  memberId?: string;
  /** With `memberId`, adds the member's shifts that run at this time or that they have not clocked out of. */
  runningAt?: Date;
}

function selectShifts(
  transaction: Transaction,
  viewer?: RequestContext,
): SelectQueryBuilder<DB, "shift", ShiftRow> {
  return transaction
    .selectFrom("shift")
    .selectAll("shift")
    .select(selectSiteSummary("shift.siteId", viewer).as("site"));
}

function selectShiftDetails(
  context: RequestContext,
): SelectQueryBuilder<DB, "shift", ShiftDetailRow> {
  return selectShifts(context.transaction, context).select([
    selectProofOfService().as("proofOfService"),
    selectShiftCleaners().as("cleaners"),
    selectRecurrenceRule().as("recurrence"),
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
    .where(
      sql<boolean>`(shift_assignment.unassigned_at IS NULL OR ${hasAssigneeEntry()})`,
    );
}

function selectRunningShiftIds(
  transaction: Transaction,
  memberId: string,
  now: Date,
): SelectQueryBuilder<DB, "shiftAssignment", { shiftId: string }> {
  const openEntryShiftIds = transaction
    .selectFrom("timeEntry")
    .select("timeEntry.shiftId")
    .where("timeEntry.memberId", "=", memberId)
    .where("timeEntry.clockOutAt", "is", null)
    .where("timeEntry.status", "!=", "voided");
  return selectOwnShiftIds(transaction, memberId)
    .where("shiftAssignment.isCanceled", "=", false)
    .where(isOverlapping("shiftAssignment", { start: now, end: now }))
    .union(openEntryShiftIds);
}

function matchShift(
  transaction: Transaction,
  shiftId: string,
  memberId: string | undefined,
): RawBuilder<boolean> {
  return memberId === undefined
    ? sql`shift.id = ${shiftId}`
    : sql`(shift.id = ${shiftId} AND shift.id IN ${selectOwnShiftIds(transaction, memberId)})`;
}

/** With `memberId`, finds the shift only if it is that member's. */
export function findShift(
  transaction: Transaction,
  shiftId: string,
  memberId?: string,
): Promise<ShiftRow | undefined> {
  return selectShifts(transaction)
    .where(matchShift(transaction, shiftId, memberId))
    .executeTakeFirst();
}

/** A cleaner finds only their own shifts. */
export function findVisibleShift(
  context: RequestContext,
  shiftId: string,
): Promise<ShiftDetailRow | undefined> {
  const { transaction, actor } = context;
  const memberId = actor.role === "cleaner" ? actor.memberId : undefined;
  return selectShiftDetails(context)
    .where(matchShift(transaction, shiftId, memberId))
    .executeTakeFirst();
}

export function findShiftPage(
  context: RequestContext,
  filter: ShiftFilter,
): Promise<Page<ShiftDetailRow>> {
  const { startingIn, siteId, memberId, runningAt } = filter;
  const { transaction } = context;
  let query = selectShiftDetails(context).where(isListed());
  if (siteId !== undefined) {
    query = query.where("shift.siteId", "=", siteId);
  }
  if (memberId === undefined) {
    query = query.where(isStartingIn("shift", startingIn));
  } else {
    const startingIds = selectOwnShiftIds(transaction, memberId).where(
      isStartingIn("shiftAssignment", startingIn),
    );
    const shiftIds = runningAt
      ? selectRunningShiftIds(transaction, memberId, runningAt).union(
          startingIds,
        )
      : startingIds;
    // ARRAY makes the planner start from the member's shifts instead of the company's.
    query = query.where(sql<boolean>`shift.id = ANY(ARRAY${shiftIds})`);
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
