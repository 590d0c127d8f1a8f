import type {
  ChangedShift,
  ShiftScope,
  UpdateShiftInput,
} from "@tidyshift/domain/schemas/shifts";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import {
  hasEffect,
  isMove,
  planShiftUpdate,
  type PlannedShift,
} from "./planned-shift";
import { lockShiftScope } from "./schedule-lock";
import { updateSeries } from "./series.service";
import { recordShiftActivity } from "./shift-activity";
import { applyShiftChanges } from "./shift-changes.service";
import { applyShiftEdit, type ShiftEdit } from "./shift-edit";
import {
  requireSchedulableSites,
  resolveEditedInterval,
} from "./shift-validation";
import { getShift } from "./shifts.service";
import { startSeries } from "./start-series.service";

function requireStartedShiftUnmoved(
  shift: PlannedShift,
  edit: ShiftEdit,
): void {
  const editedShift = applyShiftEdit(shift, edit);
  const keepsSiteAndStart =
    editedShift.site.id === shift.site.id &&
    editedShift.start.getTime() === shift.start.getTime();
  if (shift.isStarted && !keepsSiteAndStart) {
    throw new ApiError(
      "shift_started",
      `Shift ${shift.id} has a time entry, so siteId and start cannot change`,
    );
  }
}

async function updateSingleShift(
  context: RequestContext,
  shift: PlannedShift,
  edit: ShiftEdit,
): Promise<ChangedShift> {
  const editedShift = applyShiftEdit(shift, edit);
  const isIndividuallyEdited =
    shift.isIndividuallyEdited ||
    hasEffect({ before: shift, after: editedShift });
  const changes = await applyShiftChanges(context, [
    planShiftUpdate(shift, { ...editedShift, isIndividuallyEdited }),
  ]);
  await recordShiftActivity(
    context,
    changes.some(isMove) ? "shift.updated" : "shift.reassigned",
    changes,
  );
  return {
    ...(await getShift(context, shift.id)),
    changedCount: changes.length,
    skippedCount: 0,
  };
}

export async function updateShift(
  context: RequestContext,
  shiftId: string,
  scope: ShiftScope,
  input: UpdateShiftInput,
): Promise<ChangedShift> {
  requireRole(context.actor, MANAGING_ROLES);

  const { siteId, cleanerIds, recurrence } = input;
  const { shift, series } = await lockShiftScope(
    context,
    shiftId,
    scope,
    cleanerIds,
  );
  if (shift.isCanceled) {
    throw new ApiError(
      "shift_canceled",
      `Shift ${shiftId} is canceled and must be restored before an edit`,
    );
  }
  if (recurrence !== undefined && scope !== "future") {
    throw new ApiError("not_a_series", "recurrence requires scope=future");
  }

  const edit: ShiftEdit = {
    cleanerIds,
    interval: resolveEditedInterval(shift, input),
  };
  if (siteId !== undefined) {
    const getSite = await requireSchedulableSites(context.transaction, [
      siteId,
    ]);
    edit.site = getSite(siteId);
  }
  const seriesEdit = { ...edit, ...recurrence };
  if (series !== null) {
    return updateSeries(context, series, seriesEdit, "shift.updated");
  }

  requireStartedShiftUnmoved(shift, edit);
  if (recurrence === undefined) {
    return updateSingleShift(context, shift, edit);
  }
  const newSeries = await startSeries(context, shift);
  return updateSeries(context, newSeries, seriesEdit, "shift.updated");
}
