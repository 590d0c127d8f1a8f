import type { TimeEntryDetail } from "@tidyshift/domain/schemas/attendance";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { getTimeEntry } from "./attendance.service";
import { updateTimeEntryRow } from "./time-entries.repository";
import { describeTimeEntry } from "./time-entry-activity";
import { lockTimeEntry, type LockedEntry } from "./time-entry-lock";

/** Has no effect unless the entry is accepted and needs review. */
export async function markEntryReviewed(
  context: RequestContext,
  { timeEntry, shift, memberName }: LockedEntry,
  reason?: string,
): Promise<void> {
  if (timeEntry.status !== "accepted" || !timeEntry.needsReview) {
    return;
  }
  await updateTimeEntryRow(context.transaction, timeEntry.id, {
    reviewedAt: context.now,
  });
  await recordActivityEvent(context, {
    action: "time_entry.reviewed",
    entityId: timeEntry.id,
    details: { ...describeTimeEntry(memberName, shift), reason },
  });
  // The review of an auto-closed entry releases the shift's finish notice.
  await recomputeShiftStatus(context, shift);
}

export async function reviewTimeEntry(
  context: RequestContext,
  timeEntryId: string,
): Promise<TimeEntryDetail> {
  requireRole(context.actor, MANAGING_ROLES);

  const lockedEntry = await lockTimeEntry(context.transaction, timeEntryId);
  if (lockedEntry.timeEntry.status === "pending") {
    throw new ApiError(
      "reason_required",
      `Time entry ${timeEntryId} is pending: set its status to accepted or voided, with an editReason`,
    );
  }
  await markEntryReviewed(context, lockedEntry);
  return getTimeEntry(context, timeEntryId);
}
