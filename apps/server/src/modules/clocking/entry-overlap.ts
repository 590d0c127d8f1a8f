import type { Transaction } from "../../db/database";
import { findOverlappingEntry } from "../time-entries/attendance.repository";
import type { TimeEntryRow } from "../time-entries/time-entries.repository";

/**
 * True if `timeEntry` is accepted and, ended at `clockOutAt`, overlaps another accepted entry of its member.
 * A queued clock-in can precede such an entry, so the conflict is known only once the end is.
 */
export async function hasOverlapUntil(
  transaction: Transaction,
  timeEntry: TimeEntryRow,
  clockOutAt: Date,
): Promise<boolean> {
  return (
    timeEntry.status === "accepted" &&
    (await findOverlappingEntry(transaction, { ...timeEntry, clockOutAt })) !==
      undefined
  );
}
