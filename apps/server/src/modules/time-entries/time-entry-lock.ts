import type { Transaction } from "../../db/database";
import { createNotFoundError, requireRecord } from "../../http/api-error";
import { lockMembers } from "../members/members.repository";
import { lockShifts, type ShiftRow } from "../shifts/shifts.repository";
import { findTimeEntry, type TimeEntryRow } from "./time-entries.repository";

/** An entry whose member and shift are locked in the current transaction. */
export interface LockedEntry {
  timeEntry: TimeEntryRow;
  shift: ShiftRow;
  memberName: string;
}

/** Answers 404 unless the entry belongs to `memberId`. */
export async function lockMemberEntry(
  transaction: Transaction,
  memberId: string,
  timeEntryId: string,
): Promise<LockedEntry> {
  const [member] = await lockMembers(transaction, [memberId]);
  const timeEntry = await findTimeEntry(transaction, timeEntryId);
  if (!member || timeEntry?.memberId !== memberId) {
    throw createNotFoundError("time entry", timeEntryId);
  }
  const [shift] = await lockShifts(transaction, [timeEntry.shiftId]);
  return {
    timeEntry,
    shift: requireRecord(shift, "shift", timeEntry.shiftId),
    memberName: member.name,
  };
}

export async function lockTimeEntry(
  transaction: Transaction,
  timeEntryId: string,
): Promise<LockedEntry> {
  const { memberId } = requireRecord(
    await findTimeEntry(transaction, timeEntryId),
    "time entry",
    timeEntryId,
  );
  return lockMemberEntry(transaction, memberId, timeEntryId);
}
