import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { DB, TimeEntry } from "../../db/schema.generated";
import { selectBreaks, type BreakRow } from "./breaks.repository";

export interface TimeEntryRow extends Selectable<TimeEntry> {
  breaks: BreakRow[];
}

export interface ShiftEntryRow extends Pick<
  TimeEntryRow,
  | "memberId"
  | "status"
  | "clockInAt"
  | "clockOutAt"
  | "clockOutSource"
  | "reviewedAt"
  | "finishNote"
> {
  firstName: string;
}

export function selectTimeEntries(
  transaction: Transaction,
): SelectQueryBuilder<DB, "timeEntry", TimeEntryRow> {
  return transaction
    .selectFrom("timeEntry")
    .selectAll("timeEntry")
    .select(selectBreaks());
}

export function findTimeEntry(
  transaction: Transaction,
  timeEntryId: string,
): Promise<TimeEntryRow | undefined> {
  return selectTimeEntries(transaction)
    .where("id", "=", timeEntryId)
    .executeTakeFirst();
}

function selectMemberEntries(
  transaction: Transaction,
  memberId: string,
): SelectQueryBuilder<DB, "timeEntry", TimeEntryRow> {
  return selectTimeEntries(transaction)
    .where("memberId", "=", memberId)
    .orderBy("clockInAt");
}

export function listMemberEntriesOfShifts(
  transaction: Transaction,
  memberId: string,
  shiftIds: string[],
): Promise<TimeEntryRow[]> {
  return selectMemberEntries(transaction, memberId)
    .where(isAnyOf("shiftId", shiftIds))
    .execute();
}

/** Reads two overlapping lists of the member's entries with one statement. An open entry ends after any `instant`. */
export async function listEntriesAtClockIn(
  transaction: Transaction,
  memberId: string,
  shiftId: string,
  instant: Date,
): Promise<{ ofShift: TimeEntryRow[]; acceptedEndingAfter: TimeEntryRow[] }> {
  const isEndingAfter = sql<boolean>`(clock_out_at IS NULL OR clock_out_at > ${instant})`;
  const entries = await selectMemberEntries(transaction, memberId)
    .select(isEndingAfter.as("isEndingAfter"))
    .where(sql<boolean>`(shift_id = ${shiftId} OR ${isEndingAfter})`)
    .execute();
  return {
    ofShift: entries.filter((entry) => entry.shiftId === shiftId),
    acceptedEndingAfter: entries.filter(
      (entry) => entry.isEndingAfter && entry.status === "accepted",
    ),
  };
}

export function listAcceptedShiftEntries(
  transaction: Transaction,
  shiftId: string,
): Promise<ShiftEntryRow[]> {
  return transaction
    .selectFrom("timeEntry")
    .innerJoin("member", "member.id", "timeEntry.memberId")
    .select([
      "memberId",
      "status",
      "clockInAt",
      "clockOutAt",
      "clockOutSource",
      "reviewedAt",
      "finishNote",
      "firstName",
    ])
    .where("timeEntry.shiftId", "=", shiftId)
    .where("timeEntry.status", "=", "accepted")
    .orderBy("timeEntry.clockInAt")
    .orderBy("member.sortName")
    .execute();
}

export function insertTimeEntry(
  transaction: Transaction,
  timeEntry: Insertable<TimeEntry>,
): Promise<TimeEntryRow> {
  return transaction
    .insertInto("timeEntry")
    .values(timeEntry)
    .returningAll()
    .returning(selectBreaks())
    .executeTakeFirstOrThrow();
}

export function updateTimeEntryRow(
  transaction: Transaction,
  timeEntryId: string,
  changes: Updateable<TimeEntry>,
): Promise<TimeEntryRow> {
  return transaction
    .updateTable("timeEntry")
    .set(changes)
    .where("id", "=", timeEntryId)
    .returningAll()
    .returning(selectBreaks())
    .executeTakeFirstOrThrow();
}
