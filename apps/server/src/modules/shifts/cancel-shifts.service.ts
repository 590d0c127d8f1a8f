import type {
  ChangedShift,
  ShiftScope,
} from "@tidyshift/domain/schemas/shifts";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { CompanyContext, RequestContext } from "../../http/context";
import {
  planCancellation,
  planShiftUpdate,
  type PlannedShift,
} from "./planned-shift";
import {
  cancelRecurrenceFrom,
  restoreRecurrenceUntil,
} from "./recurrences.repository";
import { listFutureOccurrences, lockShiftScope } from "./schedule-lock";
import { recordShiftActivity } from "./shift-activity";
import { applyShiftChanges } from "./shift-changes.service";
import { requireSchedulableSites } from "./shift-validation";
import { getShift } from "./shifts.service";

/**
 * Cancels those of `shifts` that are not started, as one operation, and returns them. `shifts` must come from
 * `lockPlannedShifts`. Restoring "all future" brings back the cause "series", but not "single".
 */
export async function cancelShifts(
  context: CompanyContext,
  shifts: PlannedShift[],
  cause: "single" | "series",
): Promise<PlannedShift[]> {
  const changes = await applyShiftChanges(
    context,
    shifts
      .filter(({ isStarted, isCanceled }) => !isStarted && !isCanceled)
      .map((shift) => planCancellation(shift, cause)),
  );
  await recordShiftActivity(context, "shift.canceled", changes);
  return changes.map(({ after }) => after);
}

export async function cancelShift(
  context: RequestContext,
  shiftId: string,
  scope: ShiftScope,
): Promise<ChangedShift> {
  requireRole(context.actor, MANAGING_ROLES);

  const { shift, series } = await lockShiftScope(context, shiftId, scope);
  const shifts = series ? listFutureOccurrences(series) : [shift];
  const startedShifts = shifts.filter(
    ({ isStarted, isCanceled }) => isStarted && !isCanceled,
  );
  if (series === null && startedShifts.length > 0) {
    throw new ApiError(
      "shift_started",
      `Shift ${shiftId} has a time entry and cannot be canceled`,
    );
  }

  const canceledShifts = await cancelShifts(
    context,
    shifts,
    series ? "series" : "single",
  );
  const firstCanceledDate = canceledShifts[0]?.occurrenceDate;
  if (series && firstCanceledDate) {
    await cancelRecurrenceFrom(
      context.transaction,
      series.id,
      firstCanceledDate,
    );
  }
  return {
    ...(await getShift(context, shiftId)),
    changedCount: canceledShifts.length,
    skippedCount: startedShifts.length,
  };
}

export async function restoreShift(
  context: RequestContext,
  shiftId: string,
  scope: ShiftScope,
): Promise<ChangedShift> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const { shift, series } = await lockShiftScope(context, shiftId, scope);
  const shifts = series ? listFutureOccurrences(series) : [shift];
  const canceledShifts = shifts.filter(({ isCanceled }) => isCanceled);
  // Undoing "cancel all future" must not bring back a date that was canceled on its own, such as a holiday.
  const restoredShifts = canceledShifts.filter(
    ({ cancelCause }) =>
      cancelCause === "series" || cancelCause === shift.cancelCause,
  );
  await requireSchedulableSites(
    transaction,
    restoredShifts.map(({ site }) => site.id),
  );

  const changes = await applyShiftChanges(
    context,
    restoredShifts.map((restoredShift) =>
      planShiftUpdate(restoredShift, { isCanceled: false, cancelCause: null }),
    ),
  );
  const lastRestoredDate = restoredShifts.at(-1)?.occurrenceDate;
  if (series && lastRestoredDate) {
    await restoreRecurrenceUntil(transaction, series.id, lastRestoredDate);
  }
  await recordShiftActivity(context, "shift.restored", changes);
  return {
    ...(await getShift(context, shiftId)),
    changedCount: changes.length,
    skippedCount: canceledShifts.length - changes.length,
  };
}
