import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Assignment } from "@tidyshift/domain/rules/overlap";
import {
  sql,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { DB, ShiftAssignment } from "../../db/schema.generated";
import {
  listAddedCleanerIds,
  listRemovedCleanerIds,
  type ShiftChange,
} from "./planned-shift";
import {
  hasAssigneeEntry,
  isEndingAfter,
  isOverlapping,
} from "./shift-conditions";

/** Current assignments to shifts that are not canceled. */
export function selectActiveAssignments(
  transaction: Transaction,
): SelectQueryBuilder<DB, "shiftAssignment", object> {
  return transaction
    .selectFrom("shiftAssignment")
    .where("shiftAssignment.unassignedAt", "is", null)
    .where("shiftAssignment.isCanceled", "=", false);
}

export function selectAssignedSiteIds(
  transaction: Transaction,
  memberId: string,
  endingAfter: Date,
): Expression<string> {
  return selectActiveAssignments(transaction)
    .innerJoin("shift", "shift.id", "shiftAssignment.shiftId")
    .where("shiftAssignment.memberId", "=", memberId)
    .where(isEndingAfter("shiftAssignment", endingAfter))
    .select("shift.siteId")
    .distinct()
    .$asScalar();
}

export function listActiveAssignments(
  transaction: Transaction,
  memberIds: string[],
  interval: Interval,
): Promise<Assignment[]> {
  return selectActiveAssignments(transaction)
    .select(["shiftId", "memberId", "startAt as start", "endAt as end"])
    .where(isAnyOf("memberId", memberIds))
    .where(isOverlapping("shiftAssignment", interval))
    .execute();
}

/** The member's shifts, canceled ones included, that they have not clocked in to. */
export async function listUnworkedShiftIds(
  transaction: Transaction,
  memberId: string,
  endingAfter: Date,
): Promise<string[]> {
  const assignments = await transaction
    .selectFrom("shiftAssignment")
    .select("shiftId")
    .where("memberId", "=", memberId)
    .where("unassignedAt", "is", null)
    .where(isEndingAfter("shiftAssignment", endingAfter))
    .where((builder) => builder.not(hasAssigneeEntry()))
    .execute();
  return assignments.map(({ shiftId }) => shiftId);
}

/** Also finds an assignment that has since ended. */
export function findAssignment(
  transaction: Transaction,
  shiftId: string,
  memberId: string,
): Promise<Selectable<ShiftAssignment> | undefined> {
  return transaction
    .selectFrom("shiftAssignment")
    .selectAll()
    .where("shiftId", "=", shiftId)
    .where("memberId", "=", memberId)
    .executeTakeFirst();
}

export async function assignAddedCleaners(
  transaction: Transaction,
  changes: ShiftChange[],
  now: Date,
): Promise<void> {
  const rows = changes.flatMap((change) =>
    listAddedCleanerIds(change).map((memberId) => ({
      shift_id: change.after.id,
      member_id: memberId,
      start_at: change.after.start,
      end_at: change.after.end,
      is_canceled: change.after.isCanceled,
    })),
  );
  if (rows.length === 0) {
    return;
  }
  await sql`
    INSERT INTO shift_assignment (shift_id, member_id, start_at, end_at, is_canceled, assigned_at)
    SELECT shift_id, member_id, start_at, end_at, is_canceled, ${now}
    FROM json_populate_recordset(NULL::shift_assignment, ${JSON.stringify(rows)})
    ON CONFLICT (shift_id, member_id) DO UPDATE SET assigned_at = excluded.assigned_at, unassigned_at = NULL
  `.execute(transaction);
}

export async function unassignRemovedCleaners(
  transaction: Transaction,
  changes: ShiftChange[],
  now: Date,
): Promise<void> {
  const rows = changes.flatMap((change) =>
    listRemovedCleanerIds(change).map((memberId) => ({
      shift_id: change.after.id,
      member_id: memberId,
    })),
  );
  if (rows.length === 0) {
    return;
  }
  await sql`
    UPDATE shift_assignment SET unassigned_at = ${now}
    FROM json_populate_recordset(NULL::shift_assignment, ${JSON.stringify(rows)}) AS removed
    WHERE shift_assignment.shift_id = removed.shift_id AND shift_assignment.member_id = removed.member_id
  `.execute(transaction);
}
