import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  getClockInWindow,
  isInClockInWindow,
} from "@tidyshift/domain/rules/clock-in-window";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import { deriveShiftState } from "@tidyshift/domain/rules/shift-status";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { Shift, ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import type { Site } from "@tidyshift/domain/schemas/sites";
import type {
  TimeEntry,
  TimeEntryBreak,
} from "@tidyshift/domain/schemas/time-entries";

/** Everything that the user needs to work their shifts without a connection. */
export interface OwnSchedule {
  /** By start. */
  shifts: Shift[];
  sites: Site[];
  /** By first day. */
  absences: Absence[];
  damageReports: Pick<DamageReport, "id" | "shiftId" | "occurredAt">[];
  /** The server's time minus the phone's, when the schedule was fetched. */
  clockOffsetSeconds: number;
}

export const SCHEDULE_DAY_COUNT = 14;

export function listCountedEntries(shift: Shift): TimeEntry[] {
  return shift.ownTimeEntries.filter(({ status }) => status !== "voided");
}

export function findOpenEntry(shift: Shift): TimeEntry | undefined {
  return listCountedEntries(shift).find(
    ({ clockOutAt }) => clockOutAt === null,
  );
}

export function findRunningBreak(
  timeEntry: TimeEntry,
): TimeEntryBreak | undefined {
  return timeEntry.breaks.find(({ endAt }) => endAt === null);
}

export interface RunningShift {
  shift: Shift;
  timeEntry: TimeEntry;
}

/** The shift of the latest open entry. */
export function findRunningShift({
  shifts,
}: OwnSchedule): RunningShift | undefined {
  return shifts
    .flatMap((shift) => {
      const timeEntry = findOpenEntry(shift);
      return timeEntry ? { shift, timeEntry } : [];
    })
    .sort((first, second) =>
      getSecondsBetween(first.timeEntry.clockInAt, second.timeEntry.clockInAt),
    )[0];
}

/** The absence that excuses the user from `shift`. It no longer applies once the shift is canceled or they clock in. */
export function findAbsence(
  { absences }: OwnSchedule,
  shift: Shift,
  timezone: string,
): Absence | undefined {
  if (shift.status === "canceled" || listCountedEntries(shift).length > 0) {
    return undefined;
  }
  const date = toLocalDate(shift.start, timezone);
  return absences.find(({ from, to }) => from <= date && date <= to);
}

export function findNextShift(
  schedule: OwnSchedule,
  now: Date,
  timezone: string,
): Shift | undefined {
  return schedule.shifts.find(
    (shift) =>
      shift.status !== "canceled" &&
      listCountedEntries(shift).length === 0 &&
      now < new Date(shift.end) &&
      findAbsence(schedule, shift, timezone) === undefined,
  );
}

export function canClockIn(shift: Shift, now: Date): boolean {
  return shift.status !== "canceled" && isInClockInWindow(shift, now);
}

/** True if the user can clock in to `shift` now or later today. */
export function canClockInToday(
  shift: Shift,
  now: Date,
  timezone: string,
): boolean {
  const { opensAt, closesAt } = getClockInWindow(shift);
  return (
    shift.status !== "canceled" &&
    now <= closesAt &&
    toLocalDate(opensAt, timezone) <= toLocalDate(now, timezone)
  );
}

/** The status of the user's own part in the shift, whatever their teammates did. */
export function getOwnStatus(shift: Shift, now: Date): ShiftStatus {
  const entries = listCountedEntries(shift).map(({ clockOutAt }) => ({
    status: "accepted" as const,
    clockOutAt: clockOutAt === null ? null : new Date(clockOutAt),
  }));
  return deriveShiftState(
    {
      end: new Date(shift.end),
      isCanceled: shift.status === "canceled" && entries.length === 0,
    },
    entries,
    now,
  ).status;
}

export function listTeammateNames(
  shift: Shift,
  memberId: string | undefined,
): string[] {
  return shift.cleaners
    .filter(({ id }) => id !== memberId)
    .map(({ firstName }) => firstName);
}
