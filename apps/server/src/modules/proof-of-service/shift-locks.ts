import type { Transaction } from "../../db/database";
import { requireRecord } from "../../http/api-error";
import { findAssignment } from "../shifts/assignments.repository";
import { lockShifts, type ShiftRow } from "../shifts/shifts.repository";

export async function lockShift(
  transaction: Transaction,
  shiftId: string,
): Promise<ShiftRow> {
  const [shift] = await lockShifts(transaction, [shiftId]);
  return requireRecord(shift, "shift", shiftId);
}

/** A member who has since been unassigned passes too, because their phone may hold queued events. */
export async function lockAssignedShift(
  transaction: Transaction,
  shiftId: string,
  memberId: string,
): Promise<ShiftRow> {
  requireRecord(
    await findAssignment(transaction, shiftId, memberId),
    "shift",
    shiftId,
  );
  return lockShift(transaction, shiftId);
}
