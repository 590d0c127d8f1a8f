import type { Interval } from "@tidyshift/domain/rules/instants";
import { deriveShiftState } from "@tidyshift/domain/rules/shift-status";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema.generated";
import {
  isMove,
  type PlannedShift,
  type PlannedSite,
  type ShiftChange,
} from "./planned-shift";
import { isEndingAfter, isStarted, isStartingIn } from "./shift-conditions";

/** A shift must match every key that is present. */
export interface PlannedShiftFilter {
  shiftIds?: string[];
  siteIds?: string[];
  recurrenceId?: string;
  endingAfter?: Date;
  startingIn?: Interval;
}

function selectMatchingShifts(
  transaction: Transaction,
  filter: PlannedShiftFilter,
): SelectQueryBuilder<DB, "shift", object> {
  let query = transaction.selectFrom("shift");
  if (filter.shiftIds !== undefined) {
    query = query.where(isAnyOf("shift.id", filter.shiftIds));
  }
  if (filter.siteIds !== undefined) {
    query = query.where(isAnyOf("shift.siteId", filter.siteIds));
  }
  if (filter.recurrenceId !== undefined) {
    query = query.where("shift.recurrenceId", "=", filter.recurrenceId);
  }
  if (filter.endingAfter !== undefined) {
    query = query.where(isEndingAfter("shift", filter.endingAfter));
  }
  if (filter.startingIn !== undefined) {
    query = query.where(isStartingIn("shift", filter.startingIn));
  }
  return query;
}

function selectCleanerIds(): RawBuilder<string[]> {
  return sql`ARRAY(SELECT member_id FROM shift_assignment WHERE shift_id = shift.id AND unassigned_at IS NULL)`;
}

export async function listAssignedMemberIds(
  transaction: Transaction,
  filter: PlannedShiftFilter,
): Promise<string[]> {
  const rows = await selectMatchingShifts(transaction, filter)
    .select(sql<string>`unnest(${selectCleanerIds()})`.as("memberId"))
    .distinct()
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** Like `lockShifts`, without reading the rows. */
export async function lockMatchingShifts(
  transaction: Transaction,
  filter: PlannedShiftFilter,
): Promise<void> {
  await selectMatchingShifts(transaction, filter)
    .select("shift.id")
    .orderBy("shift.id")
    .forNoKeyUpdate()
    .execute();
}

export function listPlannedShifts(
  transaction: Transaction,
  filter: PlannedShiftFilter,
): Promise<PlannedShift[]> {
  return selectMatchingShifts(transaction, filter)
    .innerJoin("site", "site.id", "shift.siteId")
    .select([
      "shift.id",
      "shift.startAt as start",
      "shift.endAt as end",
      "shift.recurrenceId",
      "shift.occurrenceDate",
      "shift.isIndividuallyEdited",
      "shift.isCanceled",
      "shift.cancelCause",
      isStarted().as("isStarted"),
      sql<PlannedSite>`json_build_object('id', site.id, 'name', site.name, 'clientId', shift.client_id)`.as(
        "site",
      ),
      selectCleanerIds().as("cleanerIds"),
    ])
    .orderBy("shift.startAt")
    .execute();
}

export function listPlannedSites(
  transaction: Transaction,
  siteIds: string[],
): Promise<(PlannedSite & { archived: boolean })[]> {
  return transaction
    .selectFrom("site")
    .select(["id", "name", "clientId", "archived"])
    .where(isAnyOf("id", siteIds))
    .execute();
}

/**
 * Passes the rows as one JSON parameter, because a statement takes at most 65,535 parameters.
 * The status is that of a shift without time entries.
 */
function toShiftRecordset(
  changes: ShiftChange[],
  now: Date,
): RawBuilder<unknown> {
  const rows = changes.map((change) => {
    const shift = change.after;
    return {
      id: shift.id,
      site_id: shift.site.id,
      client_id: shift.site.clientId,
      recurrence_id: shift.recurrenceId,
      occurrence_date: shift.occurrenceDate,
      is_individually_edited: shift.isIndividuallyEdited,
      start_at: shift.start,
      end_at: shift.end,
      is_unassigned: shift.cleanerIds.length === 0,
      is_canceled: shift.isCanceled,
      cancel_cause: shift.cancelCause,
      status: deriveShiftState(shift, [], now).status,
      moved_at: isMove(change) ? now : null,
    };
  });
  return sql`json_populate_recordset(NULL::shift, ${JSON.stringify(rows)})`;
}

export async function insertPlannedShifts(
  transaction: Transaction,
  changes: ShiftChange[],
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO shift (id, site_id, client_id, recurrence_id, occurrence_date, start_at, end_at, is_unassigned, status, created_at)
    SELECT id, site_id, client_id, recurrence_id, occurrence_date, start_at, end_at, is_unassigned, status, ${now}
    FROM ${toShiftRecordset(changes, now)}
  `.execute(transaction);
}

/** A shift whose start changes is checked for lateness again. */
export async function updatePlannedShifts(
  transaction: Transaction,
  changes: ShiftChange[],
  now: Date,
): Promise<void> {
  await sql`
    UPDATE shift SET
      site_id = planned.site_id,
      previous_site_ids = array_remove(shift.previous_site_ids || shift.site_id, planned.site_id),
      client_id = planned.client_id,
      is_individually_edited = planned.is_individually_edited,
      start_at = planned.start_at,
      end_at = planned.end_at,
      is_unassigned = planned.is_unassigned,
      is_canceled = planned.is_canceled,
      cancel_cause = planned.cancel_cause,
      status = planned.status,
      moved_at = coalesce(planned.moved_at, shift.moved_at),
      late_checked_at = CASE WHEN planned.start_at = shift.start_at THEN shift.late_checked_at END
    FROM ${toShiftRecordset(changes, now)} AS planned
    WHERE shift.id = planned.id
  `.execute(transaction);
}
