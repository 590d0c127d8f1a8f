import { randomUUID } from "node:crypto";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  getSecondsBetween,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { createShift } from "@tidyshift/server/modules/shifts/create-shifts.service";
import { updateShift } from "@tidyshift/server/modules/shifts/update-shift.service";
import { DEMO_MEMBERS } from "./demo-people";
import { DEMO_SITES } from "./demo-sites";
import type { SeedContext, SeedStep } from "./seed-context";
import { DEMO_TIMEZONE } from "./seed-directory";
import { type DemoShift, toShiftInput } from "./seed-series";

interface CurrentShift extends Pick<DemoShift, "site" | "cleaners"> {
  /** Relative to the quarter of an hour in which the seed runs. */
  startOffsetMinutes: number;
  durationHours: number;
  isAttended: boolean;
}

const QUARTER_HOUR_MILLISECONDS = 15 * MINUTE_SECONDS * 1000;
// Longer than the 30 minutes by which Ana's shift lies ahead, so that she has clocked out of her previous one.
const MIN_GAP_SECONDS = 45 * MINUTE_SECONDS;
// The schedule is edited before any of the moved occurrences was due to start.
const EDIT_LEAD_SECONDS = 26 * HOUR_SECONDS;

const { ana, ivan, luka, petra, sunita } = DEMO_MEMBERS;

/** In order: done, running, late, and open for clocking in. */
const CURRENT_SHIFTS: CurrentShift[] = [
  {
    site: DEMO_SITES.sava,
    cleaners: [luka],
    startOffsetMinutes: -135,
    durationHours: 2,
    isAttended: true,
  },
  {
    site: DEMO_SITES.lipa,
    cleaners: [petra],
    startOffsetMinutes: -75,
    durationHours: 4,
    isAttended: true,
  },
  {
    site: DEMO_SITES.orbit,
    cleaners: [ivan],
    startOffsetMinutes: -30,
    durationHours: 4,
    isAttended: false,
  },
  {
    site: DEMO_SITES.lumen,
    cleaners: [ana, sunita],
    startOffsetMinutes: 30,
    durationHours: 3,
    isAttended: false,
  },
];

function isSameSiteAndDate(first: DemoShift, second: DemoShift): boolean {
  return (
    first.site === second.site &&
    toLocalDate(first.start, DEMO_TIMEZONE) ===
      toLocalDate(second.start, DEMO_TIMEZONE)
  );
}

function isConflicting(first: DemoShift, second: DemoShift): boolean {
  return (
    first.cleaners.some((cleaner) => second.cleaners.includes(cleaner)) &&
    getSecondsBetween(first.end, second.start) < MIN_GAP_SECONDS &&
    getSecondsBetween(second.end, first.start) < MIN_GAP_SECONDS
  );
}

/** The result takes the id of the site's occurrence on that date, if there is one. */
function toDemoShift(
  { site, cleaners, startOffsetMinutes, durationHours }: CurrentShift,
  occurrences: DemoShift[],
  now: Date,
): DemoShift {
  const quarterStart = new Date(
    now.getTime() - (now.getTime() % QUARTER_HOUR_MILLISECONDS),
  );
  const start = addSeconds(quarterStart, startOffsetMinutes * MINUTE_SECONDS);
  const end = addSeconds(start, durationHours * HOUR_SECONDS);
  const shift = { id: randomUUID(), site, cleaners, start, end };
  const replacedOccurrence = occurrences.find((occurrence) =>
    isSameSiteAndDate(occurrence, shift),
  );
  return { ...shift, id: replacedOccurrence?.id ?? shift.id };
}

function postponeShift(shift: DemoShift, precedingShift: DemoShift): DemoShift {
  const start = addSeconds(precedingShift.end, MIN_GAP_SECONDS);
  return {
    ...shift,
    start,
    end: addSeconds(start, getSecondsBetween(shift.start, shift.end)),
  };
}

function hasShift(shifts: DemoShift[], shiftId: string): boolean {
  return shifts.some(({ id }) => id === shiftId);
}

/**
 * Arranges `CURRENT_SHIFTS` around `now` and postpones the occurrences that conflict with them.
 * Returns the schedule edits, and all resulting shifts that the cleaners attend.
 */
export function planCurrentShifts(
  seed: SeedContext,
  occurrences: DemoShift[],
  now: Date,
): { steps: SeedStep[]; attendedShifts: DemoShift[] } {
  const currentShifts = CURRENT_SHIFTS.map((shift) => ({
    ...toDemoShift(shift, occurrences, now),
    isAttended: shift.isAttended,
  }));
  const postponedShifts = currentShifts.flatMap((currentShift) =>
    occurrences
      .filter(
        (occurrence) =>
          !hasShift(currentShifts, occurrence.id) &&
          isConflicting(occurrence, currentShift),
      )
      .map((occurrence) => postponeShift(occurrence, currentShift)),
  );
  // Latest first, so that each edit frees a cleaner's time before another edit takes it.
  const editedShifts = [...currentShifts, ...postponedShifts].sort(
    (first, second) => getSecondsBetween(first.start, second.start),
  );

  return {
    steps: editedShifts.map((shift) => ({
      at: addSeconds(now, -EDIT_LEAD_SECONDS),
      email: DEMO_USERS.manager.email,
      run: (context) =>
        hasShift(occurrences, shift.id)
          ? updateShift(context, shift.id, "single", toShiftInput(seed, shift))
          : createShift(context, toShiftInput(seed, shift)),
    })),
    attendedShifts: [
      ...occurrences.filter(({ id }) => !hasShift(editedShifts, id)),
      ...postponedShifts,
      ...currentShifts.filter(({ isAttended }) => isAttended),
    ],
  };
}
