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
import type { Transaction } from "../../db/database";
import { createNotFoundError, requireRecord } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { lockMembers } from "../members/members.repository";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { lockShifts } from "../shifts/shifts.repository";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import {
  findTimeEntry,
  listAcceptedEntriesEndingAfter,
  updateTimeEntryRow,
  type TimeEntryRow,
} from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";

async function hasOverlappingEntry(
  transaction: Transaction,
  timeEntry: TimeEntryRow,
  clockOutAt: Date,
): Promise<boolean> {
  const laterEntries = await listAcceptedEntriesEndingAfter(
    transaction,
    timeEntry.memberId,
    timeEntry.clockInAt,
  );
  return laterEntries.some(
    ({ id, clockInAt }) => id !== timeEntry.id && clockInAt < clockOutAt,
  );
}

/** Never refuses for place or time: whatever is implausible is flagged for a manager. */
export async function clockOut(
  context: RequestContext,
  timeEntryId: string,
  input: ClockOutInput,
): Promise<TimeEntry> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  await lockMembers(transaction, [actor.memberId]);
  const timeEntry = await findTimeEntry(transaction, timeEntryId);
  if (timeEntry?.memberId !== actor.memberId) {
    throw createNotFoundError("time entry", timeEntryId);
  }
  if (timeEntry.clockOutReceivedAt !== null) {
    return toTimeEntry(timeEntry);
  }
  const [lockedShift] = await lockShifts(transaction, [timeEntry.shiftId]);
  const shift = requireRecord(lockedShift, "shift", timeEntry.shiftId);

  const eventTime = resolveEventTime(input, now);
  const geofence = evaluateGeofence(shift.site, input.position);
  const { clockOutAt, clockOutSource, proposedClockOutAt } = resolveClockOut(
    timeEntry,
    shift.endAt,
    eventTime,
  );
  const isOverlapping =
    timeEntry.status === "accepted" &&
    (await hasOverlappingEntry(transaction, timeEntry, clockOutAt));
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
