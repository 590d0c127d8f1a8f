// What a change of a site or a member does to the shifts that have not ended. The caller takes `lockSchedule`
// before it locks or updates that site or member. Each function returns the number of shifts that it changed.
import type { CompanyContext } from "../../http/context";
import { listUnworkedShiftIds } from "./assignments.repository";
import { cancelShifts } from "./cancel-shifts.service";
import { planShiftUpdate } from "./planned-shift";
import { lockPlannedShifts, lockSchedule } from "./schedule-lock";
import { recordShiftActivity } from "./shift-activity";
import { applyShiftChanges } from "./shift-changes.service";

export async function cancelFutureSiteShifts(
  context: CompanyContext,
  siteId: string,
): Promise<number> {
  const shifts = await lockPlannedShifts(context, {
    siteIds: [siteId],
    endingAfter: context.now,
  });
  const canceledShifts = await cancelShifts(context, shifts, "series");
  return canceledShifts.length;
}

/** Includes canceled shifts, so that restoring one does not bring the member back. */
export async function unassignFromFutureShifts(
  context: CompanyContext,
  memberId: string,
): Promise<number> {
  await lockSchedule(context);
  const shiftIds = await listUnworkedShiftIds(
    context.transaction,
    memberId,
    context.now,
  );
  const shifts = await lockPlannedShifts(context, { shiftIds });
  const changes = await applyShiftChanges(
    context,
    shifts.map((shift) =>
      planShiftUpdate(shift, {
        cleanerIds: shift.cleanerIds.filter((id) => id !== memberId),
      }),
    ),
  );
  await recordShiftActivity(context, "shift.reassigned", changes);
  return changes.length;
}

/** The caller's event about the site stands for this change in the activity log. */
export async function moveUnstartedShiftsToClient(
  context: CompanyContext,
  siteId: string,
  clientId: string,
): Promise<number> {
  const shifts = await lockPlannedShifts(context, {
    siteIds: [siteId],
    endingAfter: context.now,
  });
  const changes = await applyShiftChanges(
    context,
    shifts
      .filter(({ isStarted }) => !isStarted)
      .map((shift) =>
        planShiftUpdate(shift, { site: { ...shift.site, clientId } }),
      ),
  );
  return changes.length;
}
