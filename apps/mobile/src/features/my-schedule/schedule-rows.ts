import {
  addDays,
  getEnclosingRange,
  toInterval,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import {
  canClockIn,
  findAbsence,
  getOwnStatus,
  type OwnSchedule,
} from "./own-schedule";

export type OwnScheduleRow =
  | {
      kind: "shift";
      id: string;
      shift: Shift;
      absence: Absence | undefined;
      date: string;
      isFirstOfDay: boolean;
    }
  | { kind: "freeDays"; id: string; range: DateRange };

/** A shift of an earlier day stays listed while the user can still clock in to it. */
function isListed(shift: Shift, now: Date, timezone: string): boolean {
  return (
    toLocalDate(shift.end, timezone) >= toLocalDate(now, timezone) ||
    (getOwnStatus(shift, now) !== "completed" && canClockIn(shift, now))
  );
}

/** Lists the shifts other than `featuredShift`, with one row for each run of free days between them. */
export function listScheduleRows(
  schedule: OwnSchedule,
  featuredShift: Shift | undefined,
  now: Date,
  timezone: string,
): OwnScheduleRow[] {
  const rows: OwnScheduleRow[] = [];
  let lastBusyDate = toLocalDate(now, timezone);
  let lastListedDate: string | undefined;

  for (const shift of schedule.shifts.filter((candidate) =>
    isListed(candidate, now, timezone),
  )) {
    const date = toLocalDate(shift.start, timezone);
    const freeDays = { from: addDays(lastBusyDate, 1), to: addDays(date, -1) };
    if (shift.id !== featuredShift?.id) {
      if (freeDays.from <= freeDays.to) {
        rows.push({ kind: "freeDays", id: freeDays.from, range: freeDays });
      }
      rows.push({
        kind: "shift",
        id: shift.id,
        shift,
        absence: findAbsence(schedule, shift, timezone),
        date,
        isFirstOfDay: date !== lastListedDate,
      });
      lastListedDate = date;
    }
    lastBusyDate = date > lastBusyDate ? date : lastBusyDate;
  }
  return rows;
}

export function sumPlannedSecondsOfWeek(
  schedule: OwnSchedule,
  now: Date,
  timezone: string,
): number {
  const week = toInterval(
    getEnclosingRange(toLocalDate(now, timezone), "week"),
    timezone,
  );
  return schedule.shifts
    .filter(
      (shift) =>
        shift.status !== "canceled" &&
        week.start <= new Date(shift.start) &&
        new Date(shift.start) < week.end &&
        findAbsence(schedule, shift, timezone) === undefined,
    )
    .reduce(
      (totalSeconds, { start, end }) =>
        totalSeconds + getSecondsBetween(start, end),
      0,
    );
}
