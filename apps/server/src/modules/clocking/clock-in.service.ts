import { getAccuracyMeters } from "@tidyshift/domain/rules/accuracy";
import {
  isClockOutMissing,
  planCloseAtNextClockIn,
} from "@tidyshift/domain/rules/auto-close";
import {
  classifyClockIn,
  findClockInRefusal,
  type ClockInAttempt,
} from "@tidyshift/domain/rules/clock-in";
import { getClockInWindow } from "@tidyshift/domain/rules/clock-in-window";
import {
  isDeviceTimeRejected,
  resolveEventTime,
} from "@tidyshift/domain/rules/event-time";
import {
  evaluateGeofence,
  isOutsideFence,
} from "@tidyshift/domain/rules/geofence";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type {
  ClockInInput,
  TimeEntry,
} from "@tidyshift/domain/schemas/time-entries";
import { ApiError, requireRecord } from "../../http/api-error";
import { requireActiveAt, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { lockMembers } from "../members/members.repository";
import { findAssignment } from "../shifts/assignments.repository";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { lockShifts } from "../shifts/shifts.repository";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import {
  insertTimeEntry,
  listEntriesAtClockIn,
} from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";
import { closeEntryAutomatically } from "./auto-close.service";

function requireClockInAllowed(attempt: ClockInAttempt): void {
  const refusal = findClockInRefusal(attempt);
  if (refusal === "outside_clock_in_window") {
    const { opensAt, closesAt } = getClockInWindow(attempt.shift);
    const message = `The clock-in time ${attempt.eventTime.at.toISOString()} is not between ${opensAt.toISOString()} and ${closesAt.toISOString()}`;
    throw new ApiError(refusal, message, { opensAt, closesAt });
  }
  if (refusal === "reason_required") {
    throw new ApiError(
      refusal,
      "reason is required when position is null or outside the geofence",
      { distanceMeters: attempt.geofence.distanceMeters },
    );
  }
}

export async function clockIn(
  context: RequestContext,
  shiftId: string,
  input: ClockInInput,
): Promise<TimeEntry> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  await lockMembers(transaction, [actor.memberId]);
  const eventTime = resolveEventTime(input, now);
  const { ofShift: earlierEntries, acceptedEndingAfter: unfinishedEntries } =
    await listEntriesAtClockIn(
      transaction,
      actor.memberId,
      shiftId,
      eventTime.at,
    );
  const repeatedEntry = earlierEntries.find(({ id }) => id === input.id);
  if (repeatedEntry) {
    return toTimeEntry(repeatedEntry);
  }

  requireActiveAt(context, eventTime);
  const assignment = requireRecord(
    await findAssignment(transaction, shiftId, actor.memberId),
    "shift",
    shiftId,
  );

  const forgottenEntry = unfinishedEntries.find(
    (entry) =>
      isClockOutMissing(entry) &&
      entry.shiftId !== shiftId &&
      entry.clockInAt <= eventTime.at,
  );
  const lockedShifts = await lockShifts(
    transaction,
    forgottenEntry ? [shiftId, forgottenEntry.shiftId] : [shiftId],
  );
  const shift = requireRecord(
    lockedShifts.find(({ id }) => id === shiftId),
    "shift",
    shiftId,
  );
  const forgottenShift = lockedShifts.find(({ id }) => id !== shiftId);

  const { position } = input;
  const reason = input.reason === "" ? undefined : input.reason;
  const geofence = evaluateGeofence(shift.site, position);
  const attempt: ClockInAttempt = {
    shift: {
      start: shift.startAt,
      end: shift.endAt,
      isCanceled: shift.isCanceled,
      movedAt: shift.movedAt,
    },
    eventTime,
    position,
    geofence,
    hasReason: reason !== undefined,
    isStillAssigned:
      assignment.unassignedAt === null && actor.deactivatedAt === null,
    isFirstEntryOfMember: earlierEntries.every(
      ({ status }) => status === "voided",
    ),
    hasOverlappingEntry: unfinishedEntries.some(
      (entry) =>
        entry !== forgottenEntry &&
        (entry.clockOutAt === null || entry.clockInAt <= eventTime.at),
    ),
  };
  requireClockInAllowed(attempt);
  const { status, flags } = classifyClockIn(attempt);

  if (!isDeviceTimeRejected(eventTime) && forgottenEntry && forgottenShift) {
    const autoClose = planCloseAtNextClockIn(
      forgottenEntry.clockInAt,
      forgottenShift.endAt,
      eventTime.at,
    );
    await closeEntryAutomatically(
      context,
      {
        timeEntry: forgottenEntry,
        shift: forgottenShift,
        memberName: actor.name,
      },
      autoClose,
    );
  }

  const timeEntry = await insertTimeEntry(transaction, {
    id: input.id,
    shiftId,
    memberId: actor.memberId,
    status,
    flags,
    outsideFence: isOutsideFence(geofence),
    offlineQueued: eventTime.isQueued,
    clockInAt: eventTime.at,
    clockInLat: position?.lat,
    clockInLng: position?.lng,
    clockInAccuracyM: getAccuracyMeters(position),
    clockInDistanceMeters: geofence.distanceMeters,
    reason,
    createdAt: now,
  });
  await recordActivityEvent(context, {
    action: "time_entry.clocked_in",
    entityId: timeEntry.id,
    details: { ...describeTimeEntry(actor.name, shift), reason },
  });
  await recomputeShiftStatus(context, shift);
  return toTimeEntry(timeEntry);
}
