import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import type {
  AppliedSubstitutions,
  ApplySubstitutionsInput,
  SubstitutionChoice,
} from "@tidyshift/domain/schemas/substitutions";
import { ApiError } from "../../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../../http/authorization";
import type { RequestContext } from "../../../http/context";
import {
  listAddedCleanerIds,
  planCancellation,
  planShiftUpdate,
  type PlannedShift,
  type ShiftChange,
} from "../../shifts/planned-shift";
import { lockPlannedShifts, lockSchedule } from "../../shifts/schedule-lock";
import { recordShiftActivity } from "../../shifts/shift-activity";
import { applyShiftChanges } from "../../shifts/shift-changes.service";
import { calculateRevision, type PlannedSubstitution } from "./proposal.mapper";
import { listStaff } from "./staff.repository";
import { getVacancyBatch } from "./vacancies.service";
import { getVacantShifts } from "./vacant-shifts.service";

/** Returns the shifts that `choice` decides, provided that it is still possible. */
function requireChosenShifts(
  substitutions: PlannedSubstitution[],
  { shiftId, substituteId, cancel }: SubstitutionChoice,
): PlannedShift[] {
  const substitution = substitutions.find(
    ({ vacancy }) => vacancy.shiftId === shiftId,
  );
  if (substitution === undefined) {
    throw new ApiError(
      "schedule_changed",
      `Shift ${shiftId} is not among the shifts that need a substitute`,
    );
  }
  if (substituteId !== (substitution.substitute?.member.id ?? null)) {
    throw new ApiError(
      "schedule_changed",
      `The substitute for shift ${shiftId} is not an active, present and free member`,
    );
  }
  const shifts = substitution.vacancy.plannedShifts;
  if (cancel && shifts.some(({ isStarted }) => isStarted)) {
    throw new ApiError(
      "schedule_changed",
      `Shift ${shiftId} has a time entry and cannot be canceled`,
    );
  }
  return shifts;
}

/** An event describes only its first shift, so each substitute gets their own. */
async function recordSubstitutionActivity(
  context: RequestContext,
  changes: ShiftChange[],
): Promise<void> {
  const reassignments = changes.filter(({ after }) => !after.isCanceled);
  const substituteIds = reassignments.map(
    (change) => listAddedCleanerIds(change)[0],
  );
  for (const substituteId of new Set(substituteIds)) {
    await recordShiftActivity(
      context,
      "shift.reassigned",
      reassignments.filter((_, index) => substituteIds[index] === substituteId),
    );
  }
  await recordShiftActivity(
    context,
    "shift.canceled",
    changes.filter(({ after }) => after.isCanceled),
  );
}

export async function applySubstitutions(
  context: RequestContext,
  { source, items, revision }: ApplySubstitutionsInput,
): Promise<AppliedSubstitutions> {
  requireRole(context.actor, MANAGING_ROLES);

  const substituteIds = items.flatMap(({ substituteId }) => substituteId ?? []);
  await lockSchedule(context);
  const { shifts: unlockedShifts } = await getVacantShifts(context, source);
  await lockPlannedShifts(
    context,
    { shiftIds: unlockedShifts.map(({ id }) => id) },
    substituteIds,
  );

  // The replaced member may have clocked in while this transaction waited for the row locks.
  const { replacedMember, shifts } = await getVacantShifts(context, source);
  const { vacancies } = await getVacancyBatch(context, source, shifts);
  const substitutes = await listStaff(context, vacancies, substituteIds);
  const substitutions = proposeSubstitutions(vacancies, substitutes, items);
  if (revision !== undefined && revision !== calculateRevision(substitutions)) {
    throw new ApiError(
      "schedule_changed",
      "revision does not match the current schedule and items",
    );
  }

  // Temporary cover is an exception to its series. A handover changes the series itself.
  const isException = !("leavingMemberId" in source);
  function planChange(
    shift: PlannedShift,
    { substituteId, cancel }: SubstitutionChoice,
  ): ShiftChange {
    if (cancel) {
      return planCancellation(shift, "single");
    }
    return planShiftUpdate(shift, {
      cleanerIds: shift.cleanerIds
        .filter((id) => id !== replacedMember?.id)
        .concat(substituteId ?? []),
      isIndividuallyEdited: shift.isIndividuallyEdited || isException,
    });
  }

  const changes = await applyShiftChanges(
    context,
    items.flatMap((choice) =>
      requireChosenShifts(substitutions, choice).map((shift) =>
        planChange(shift, choice),
      ),
    ),
  );
  await recordSubstitutionActivity(context, changes);
  return { changedCount: changes.length };
}
