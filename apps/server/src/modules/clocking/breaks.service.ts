import {
  resolveBreakEnd,
  resolveBreakStart,
  sumBreakSeconds,
} from "@tidyshift/domain/rules/breaks";
import {
  resolveEventTime,
  type DeviceTimestamps,
  type EventTime,
} from "@tidyshift/domain/rules/event-time";
import { updateFlags } from "@tidyshift/domain/rules/time-entry-flags";
import type { ActivityAction } from "@tidyshift/domain/schemas/activity-details";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type {
  StartBreakInput,
  TimeEntry,
} from "@tidyshift/domain/schemas/time-entries";
import { requireActiveAt, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import {
  confirmBreakEnd,
  inferBreakEnd,
  insertBreaks,
  listBreaks,
} from "../time-entries/breaks.repository";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import { updateTimeEntryRow } from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";
import {
  lockMemberEntry,
  type LockedEntry,
} from "../time-entries/time-entry-lock";

/** Call this after the entry's breaks have been written. */
async function recordBreakEvent(
  context: RequestContext,
  { timeEntry, shift, memberName }: LockedEntry,
  action: ActivityAction,
  eventTime: EventTime,
): Promise<TimeEntry> {
  const { transaction } = context;
  const breaks = await listBreaks(transaction, timeEntry.id);
  const updatedEntry = await updateTimeEntryRow(transaction, timeEntry.id, {
    breakSeconds: sumBreakSeconds({ ...timeEntry, breaks }),
    flags: updateFlags([...timeEntry.flags, ...eventTime.flags], {}),
    reviewedAt: eventTime.flags.length > 0 ? null : timeEntry.reviewedAt,
    offlineQueued: timeEntry.offlineQueued || eventTime.isQueued,
  });
  await recordActivityEvent(context, {
    action,
    entityId: timeEntry.id,
    details: describeTimeEntry(memberName, shift),
  });
  return toTimeEntry(updatedEntry);
}

/** Also accepts a closed entry, because auto-close or a manager may have closed it while the event was queued. */
export async function startBreak(
  context: RequestContext,
  timeEntryId: string,
  input: StartBreakInput,
): Promise<TimeEntry> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const lockedEntry = await lockMemberEntry(
    transaction,
    actor.memberId,
    timeEntryId,
  );
  const { timeEntry } = lockedEntry;
  if (timeEntry.breaks.some(({ id }) => id === input.id)) {
    return toTimeEntry(timeEntry);
  }

  const eventTime = resolveEventTime(input, now);
  requireActiveAt(context, eventTime);
  const newBreak = resolveBreakStart(timeEntry, eventTime);
  if (!newBreak.isEndConfirmed) {
    await inferBreakEnd(transaction, timeEntryId, newBreak.startAt);
  }
  await insertBreaks(transaction, [{ id: input.id, timeEntryId, ...newBreak }]);
  return recordBreakEvent(
    context,
    lockedEntry,
    "time_entry.break_started",
    eventTime,
  );
}

/** Acknowledges an unknown `breakId` without effect, because a manager may have removed the break. */
export async function endBreak(
  context: RequestContext,
  timeEntryId: string,
  breakId: string,
  timestamps: DeviceTimestamps,
): Promise<TimeEntry> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const lockedEntry = await lockMemberEntry(
    transaction,
    actor.memberId,
    timeEntryId,
  );
  const { timeEntry } = lockedEntry;
  const startedBreak = timeEntry.breaks.find(({ id }) => id === breakId);
  if (startedBreak === undefined || startedBreak.isEndConfirmed) {
    return toTimeEntry(timeEntry);
  }

  const eventTime = resolveEventTime(timestamps, now);
  await confirmBreakEnd(
    transaction,
    breakId,
    resolveBreakEnd(timeEntry, startedBreak, eventTime),
  );
  return recordBreakEvent(
    context,
    lockedEntry,
    "time_entry.break_ended",
    eventTime,
  );
}
