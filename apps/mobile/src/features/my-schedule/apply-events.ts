// Applying an event twice changes nothing, because the server's data may already contain a queued event.
import { planCloseAtNextClockIn } from "@tidyshift/domain/rules/auto-close";
import {
  evaluateGeofence,
  isOutsideFence,
} from "@tidyshift/domain/rules/geofence";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import type { OutboxEvent } from "../../outbox/outbox-events";
import { findRunningShift, type OwnSchedule } from "./own-schedule";

type EventOfType<Type> = Extract<OutboxEvent, { type: Type }>;

function updateShift(
  schedule: OwnSchedule,
  shiftId: string,
  getChanges: (shift: Shift) => Partial<Shift>,
): OwnSchedule {
  return {
    ...schedule,
    shifts: schedule.shifts.map((shift) =>
      shift.id === shiftId ? { ...shift, ...getChanges(shift) } : shift,
    ),
  };
}

function updateEntry(
  schedule: OwnSchedule,
  { shiftId, timeEntryId }: { shiftId: string; timeEntryId: string },
  getChanges: (timeEntry: TimeEntry) => Partial<TimeEntry>,
): OwnSchedule {
  return updateShift(schedule, shiftId, ({ ownTimeEntries }) => ({
    ownTimeEntries: ownTimeEntries.map((timeEntry) =>
      timeEntry.id === timeEntryId
        ? { ...timeEntry, ...getChanges(timeEntry) }
        : timeEntry,
    ),
  }));
}

function appendIfMissing<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id) ? items : [...items, item];
}

function buildQueuedEntry(
  {
    id,
    shiftId,
    occurredAt,
    position,
    reason,
    wasOffline,
  }: EventOfType<"clockIn">,
  shift: Shift,
  memberId: string,
): TimeEntry {
  const geofence = evaluateGeofence(shift.site, position);
  return {
    id,
    shiftId,
    memberId,
    status: "accepted",
    flags: [],
    needsReview: false,
    clockInAt: occurredAt,
    clockInLat: position?.lat ?? null,
    clockInLng: position?.lng ?? null,
    clockInAccuracyM: position?.accuracyMeters ?? null,
    clockInDistanceMeters: geofence.distanceMeters,
    reason: reason ?? null,
    outsideFence: isOutsideFence(geofence),
    offlineQueued: wasOffline,
    clockOutAt: null,
    clockOutLat: null,
    clockOutLng: null,
    clockOutDistanceMeters: null,
    proposedClockOutAt: null,
    finishNote: null,
    breaks: [],
    breakSeconds: 0,
    editedBy: null,
    editReason: null,
    reviewedAt: null,
  };
}

function closeForgottenEntry(
  schedule: OwnSchedule,
  event: EventOfType<"clockIn">,
): OwnSchedule {
  const running = findRunningShift(schedule);
  if (
    !running ||
    running.shift.id === event.shiftId ||
    getSecondsBetween(running.timeEntry.clockInAt, event.occurredAt) < 0
  ) {
    return schedule;
  }
  const { clockOutAt } = planCloseAtNextClockIn(
    running.timeEntry.clockInAt,
    running.shift.end,
    new Date(event.occurredAt),
  );
  return updateEntry(
    schedule,
    { shiftId: running.shift.id, timeEntryId: running.timeEntry.id },
    () => ({ clockOutAt: clockOutAt.toISOString() }),
  );
}

/** Returns the schedule as it will be once the server has accepted `event` from the member `memberId`. */
export function applyEvent(
  schedule: OwnSchedule,
  event: OutboxEvent,
  memberId: string,
): OwnSchedule {
  const { id, shiftId, occurredAt } = event;
  switch (event.type) {
    case "clockIn":
      return updateShift(
        closeForgottenEntry(schedule, event),
        shiftId,
        (shift) => ({
          ownTimeEntries: appendIfMissing(
            shift.ownTimeEntries,
            buildQueuedEntry(event, shift, memberId),
          ),
        }),
      );
    case "clockOut":
      return updateEntry(schedule, event, () => ({ clockOutAt: occurredAt }));
    case "breakStart":
      return updateEntry(schedule, event, ({ breaks }) => ({
        breaks: appendIfMissing(breaks, {
          id,
          startAt: occurredAt,
          endAt: null,
        }),
      }));
    case "breakEnd":
      return updateEntry(schedule, event, ({ breaks }) => ({
        breaks: breaks.map((entryBreak) =>
          entryBreak.id === event.breakId
            ? { ...entryBreak, endAt: occurredAt }
            : entryBreak,
        ),
      }));
    case "checklist":
      return updateShift(schedule, shiftId, ({ checklist }) => ({
        checklist: checklist.map((item) =>
          item.label === event.label ? { ...item, isDone: event.isDone } : item,
        ),
      }));
    case "finishPhoto":
      return updateShift(schedule, shiftId, ({ finishPhotoIds }) => ({
        finishPhotoIds: [...new Set([...finishPhotoIds, event.photoId])],
      }));
    case "finishPhotoRemoval":
      return updateShift(schedule, shiftId, ({ finishPhotoIds }) => ({
        finishPhotoIds: finishPhotoIds.filter(
          (photoId) => photoId !== event.photoId,
        ),
      }));
    case "damageReport":
      return {
        ...schedule,
        damageReports: appendIfMissing(schedule.damageReports, {
          id,
          shiftId,
          occurredAt,
        }),
      };
  }
}

/** Replaces the phone's version of a time entry with the server's. */
export function applyServerEntry(
  schedule: OwnSchedule,
  timeEntry: TimeEntry,
): OwnSchedule {
  return updateShift(schedule, timeEntry.shiftId, ({ ownTimeEntries }) => ({
    ownTimeEntries: appendIfMissing(ownTimeEntries, timeEntry).map((entry) =>
      entry.id === timeEntry.id ? timeEntry : entry,
    ),
  }));
}
