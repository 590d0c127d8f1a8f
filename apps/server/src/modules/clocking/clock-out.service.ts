import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import { resolveClockOut } from "@tidyshift/domain/rules/clock-out";
import { resolveEventTime } from "@tidyshift/domain/rules/event-time";
import { evaluateGeofence } from "@tidyshift/domain/rules/geofence";
import {
  selectFlags,
  updateFlags,
} from "@tidyshift/domain/rules/time-entry-flags";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type {
  ClockOutInput,
  TimeEntry,
} from "@tidyshift/domain/schemas/time-entries";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import { updateTimeEntryRow } from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";
import { lockMemberEntry } from "../time-entries/time-entry-lock";
import { hasOverlapUntil } from "./entry-overlap";

/** Never refuses for place or time: whatever is implausible is flagged for a manager. */
export async function clockOut(
  context: RequestContext,
  timeEntryId: string,
  input: ClockOutInput,
): Promise<TimeEntry> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const { timeEntry, shift } = await lockMemberEntry(
    transaction,
    actor.memberId,
    timeEntryId,
  );
  if (timeEntry.clockOutReceivedAt !== null) {
    return toTimeEntry(timeEntry);
  }

  const eventTime = resolveEventTime(input, now);
  const geofence = evaluateGeofence(shift.site, input.position);
  const { clockOutAt, clockOutSource, proposedClockOutAt } = resolveClockOut(
    timeEntry,
    shift.endAt,
    eventTime,
  );
  const isOverlapping = await hasOverlapUntil(
    transaction,
    timeEntry,
    clockOutAt,
  );
  const newFlags = [
    ...eventTime.flags,
    ...selectFlags({
      clock_out_outside_fence: geofence.outcome === "outside",
      mock_location: input.position?.mocked,
      schedule_conflict: isOverlapping,
      auto_closed: clockOutSource === "auto_close",
    }),
  ];

  const closedEntry = await updateTimeEntryRow(transaction, timeEntryId, {
    status: isOverlapping ? "pending" : timeEntry.status,
    flags: updateFlags(
      [...timeEntry.flags, ...newFlags],
      clockOutSource === "device" ? { auto_closed: false } : {},
    ),
    // A new flag needs a new review.
    reviewedAt: newFlags.length > 0 ? null : timeEntry.reviewedAt,
    offlineQueued: timeEntry.offlineQueued || eventTime.isQueued,
    clockOutAt,
    clockOutSource,
    proposedClockOutAt,
    breakSeconds: sumBreakSeconds({ ...timeEntry, clockOutAt }),
    clockOutReceivedAt: now,
    clockOutLat: input.position?.lat,
    clockOutLng: input.position?.lng,
    clockOutDistanceMeters: geofence.distanceMeters,
    finishNote: input.finishNote === "" ? null : input.finishNote,
  });
  await recordActivityEvent(context, {
    action: "time_entry.clocked_out",
    entityId: timeEntryId,
    details: describeTimeEntry(actor.name, shift),
  });
  await recomputeShiftStatus(context, shift);
  return toTimeEntry(closedEntry);
}
