import { MAX_SHIFT_HOURS } from "@tidyshift/domain/limits";
import {
  addSeconds,
  HOUR_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import type {
  Expression,
  Insertable,
  Selectable,
  SelectQueryBuilder,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { DB, ShiftAssignment } from "../../db/schema.generated";

export interface OverlappingAssignment {
  shiftId: string;
  memberId: string;
  memberName: string;
  siteName: string;
  startAt: Date;
  endAt: Date;
}

/** Current assignments to shifts that are not canceled and end after `endingAfter`. */
function selectAssignmentsEndingAfter(
  transaction: Transaction,
  endingAfter: Date,
): SelectQueryBuilder<DB, "shiftAssignment" | "shift", object> {
  return (
    transaction
      .selectFrom("shiftAssignment")
      .innerJoin("shift", "shift.id", "shiftAssignment.shiftId")
      .where("shiftAssignment.unassignedAt", "is", null)
      .where("shiftAssignment.isCanceled", "=", false)
      .where("shiftAssignment.endAt", ">", endingAfter)
      // Implied by the previous condition; it bounds the scan of the (member_id, start_at) index.
      .where(
        "shiftAssignment.startAt",
        ">",
        addSeconds(endingAfter, -(MAX_SHIFT_HOURS + 1) * HOUR_SECONDS),
      )
  );
}

export function selectAssignedSiteIds(
  transaction: Transaction,
  memberId: string,
  endingAfter: Date,
): Expression<string> {
  return selectAssignmentsEndingAfter(transaction, endingAfter)
    .where("shiftAssignment.memberId", "=", memberId)
    .select("shift.siteId")
    .$asScalar();
}

export function findOverlappingAssignment(
  transaction: Transaction,
  memberIds: string[],
  interval: Interval,
): Promise<OverlappingAssignment | undefined> {
  return selectAssignmentsEndingAfter(transaction, interval.start)
    .innerJoin("site", "site.id", "shift.siteId")
    .innerJoin("member", "member.id", "shiftAssignment.memberId")
    .select([
      "shift.id as shiftId",
      "member.id as memberId",
      "member.name as memberName",
      "site.name as siteName",
      "shift.startAt",
      "shift.endAt",
    ])
    .where(isAnyOf("shiftAssignment.memberId", memberIds))
    .where("shiftAssignment.startAt", "<", interval.end)
    .orderBy("shiftAssignment.startAt")
    .limit(1)
    .executeTakeFirst();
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

export async function insertAssignments(
  transaction: Transaction,
  assignments: Insertable<ShiftAssignment>[],
): Promise<void> {
  await transaction.insertInto("shiftAssignment").values(assignments).execute();
}
