// Lock order: the schedule, then members, then shifts.
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { ShiftScope } from "@tidyshift/domain/schemas/shifts";
import { lockKey } from "../../db/locks";
import { requireRecord } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { lockMembers } from "../members/members.repository";
import type { PlannedShift } from "./planned-shift";
import {
  listAssignedMemberIds,
  listPlannedShifts,
  lockMatchingShifts,
  type PlannedShiftFilter,
} from "./planned-shifts.repository";
import { findShiftRecurrence } from "./recurrences.repository";

export interface Occurrence extends PlannedShift {
  occurrenceDate: string;
}

export interface Series {
  id: string;
  rule: RecurrenceRule;
  /** True if this request started the series from a shift that did not repeat. */
  isNew: boolean;
  /** The occurrence that the request names. */
  chosen: Occurrence;
  /** By start. Omits those that an edit removed from the series, other than `chosen`. */
  occurrences: Occurrence[];
}

/**
 * Serializes the schedule writes of one company; clock events do not take this lock. A write learns which
 * members to lock only by reading assignments, and this keeps them from changing in between.
 */
export async function lockSchedule({
  transaction,
  company,
}: CompanyContext): Promise<void> {
  await lockKey(transaction, `schedule:${company.id}`);
}

/** `addedMemberIds` are the members whom the caller is about to assign. */
export async function lockPlannedShifts(
  context: CompanyContext,
  filter: PlannedShiftFilter,
  addedMemberIds: string[] = [],
): Promise<PlannedShift[]> {
  const { transaction } = context;
  await lockSchedule(context);
  const assignedMemberIds = await listAssignedMemberIds(transaction, filter);
  await lockMembers(transaction, [...assignedMemberIds, ...addedMemberIds]);
  await lockMatchingShifts(transaction, filter);
  return listPlannedShifts(transaction, filter);
}

function isOccurrence(shift: PlannedShift): shift is Occurrence {
  return shift.occurrenceDate !== null;
}

/** `series` is null if `scope` is "single" or the shift does not repeat. */
export async function lockShiftScope(
  context: CompanyContext,
  shiftId: string,
  scope: ShiftScope,
  addedMemberIds?: string[],
): Promise<{ shift: PlannedShift; series: Series | null }> {
  await lockSchedule(context);
  const recurrence =
    scope === "future"
      ? await findShiftRecurrence(context.transaction, shiftId)
      : undefined;
  const shifts = await lockPlannedShifts(
    context,
    recurrence ? { recurrenceId: recurrence.id } : { shiftIds: [shiftId] },
    addedMemberIds,
  );
  const shift = requireRecord(
    shifts.find(({ id }) => id === shiftId),
    "shift",
    shiftId,
  );
  if (!recurrence || !isOccurrence(shift)) {
    return { shift, series: null };
  }
  const occurrences = shifts
    .filter(isOccurrence)
    .filter(
      ({ id, cancelCause }) => id === shiftId || cancelCause !== "rule_change",
    );
  return {
    shift,
    series: { ...recurrence, isNew: false, chosen: shift, occurrences },
  };
}

/** The chosen occurrence and those that follow it in the series. */
export function listFutureOccurrences({
  chosen,
  occurrences,
}: Series): Occurrence[] {
  return occurrences.filter(
    ({ occurrenceDate }) => occurrenceDate >= chosen.occurrenceDate,
  );
}
