import { splitIntoBatches } from "../../batches";
import { ApiError, requireRecord } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { requireUncanceledPlan } from "../billing/plan-restrictions";
import { lockMembers } from "../members/members.repository";
import {
  assignAddedCleaners,
  unassignRemovedCleaners,
} from "./assignments.repository";
import {
  hasEffect,
  listAddedCleanerIds,
  type ShiftChange,
} from "./planned-shift";
import {
  insertPlannedShifts,
  updatePlannedShifts,
} from "./planned-shifts.repository";
import { refreshRescheduledShifts } from "./rescheduled-shifts";
import { queueShiftNotices } from "./shift-notices.service";
import { requireNoOverlap } from "./shift-overlap.service";
import { recomputeShiftStatus } from "./shift-status.service";
import { lockShifts } from "./shifts.repository";

async function requireAddedCleanersActive(
  { transaction }: CompanyContext,
  changes: ShiftChange[],
): Promise<void> {
  const memberIds = [...new Set(changes.flatMap(listAddedCleanerIds))];
  const members = await lockMembers(transaction, memberIds);
  for (const memberId of memberIds) {
    const member = requireRecord(
      members.find(({ id }) => id === memberId),
      "member",
      memberId,
    );
    if (member.deactivatedAt !== null) {
      throw new ApiError(
        "member_inactive",
        `cleanerIds contains the deactivated member ${memberId}`,
      );
    }
  }
}

/** Every new shift is saved here, whether it comes from a create, a series edit or an extension. */
async function saveNewShifts(
  { transaction, company, now }: CompanyContext,
  changes: ShiftChange[],
): Promise<void> {
  const creations = changes.filter(({ before }) => before === null);
  if (creations.length > 0) {
    requireUncanceledPlan(company);
    await insertPlannedShifts(transaction, creations, now);
  }
}

async function saveExistingShifts(
  context: CompanyContext,
  changes: ShiftChange[],
): Promise<void> {
  const { transaction, now } = context;
  const updates = changes.filter(({ before }) => before !== null);
  if (updates.length === 0) {
    return;
  }
  await updatePlannedShifts(transaction, updates, now);

  const startedShiftIds = updates
    .filter(({ after }) => after.isStarted)
    .map(({ after }) => after.id);
  for (const shift of await lockShifts(transaction, startedShiftIds)) {
    await recomputeShiftStatus(context, shift);
  }
}

/**
 * The one write path of the schedule: validates and saves any number of changes as a whole, and queues one
 * notice per affected cleaner. The caller holds `lockSchedule`, has read each `before` with
 * `lockPlannedShifts`, and records the activity event. Returns the changes that had an effect, by start.
 */
export async function applyShiftChanges(
  context: CompanyContext,
  plannedChanges: ShiftChange[],
): Promise<ShiftChange[]> {
  const { transaction, now } = context;
  const effectiveChanges = plannedChanges
    .filter(hasEffect)
    .sort(
      (first, second) =>
        first.after.start.getTime() - second.after.start.getTime(),
    );

  await requireAddedCleanersActive(context, effectiveChanges);
  const changes = await refreshRescheduledShifts(context, effectiveChanges);
  await requireNoOverlap(
    context,
    changes.map(({ after }) => after).filter(({ isCanceled }) => !isCanceled),
  );

  // In this order, no intermediate state violates the exclusion constraint.
  await unassignRemovedCleaners(transaction, changes, now);
  await saveExistingShifts(context, changes);
  for (const batch of splitIntoBatches(changes)) {
    await saveNewShifts(context, batch);
    await assignAddedCleaners(transaction, batch, now);
  }
  await queueShiftNotices(context, changes);
  return changes;
}
