// Small cases for `proposeSubstitutions`, and an independent statement of its rules to check results against.
import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import { offsetPosition } from "@tidyshift/fakes/positions";
import fc from "fast-check";
import { SITE_COORDINATES } from "./scenarios";

const HOUR_MILLISECONDS = 3_600_000;
const DATES = ["2027-01-11", "2027-01-12"];

function buildSpan(startHour, endHour) {
  return {
    start: startHour * HOUR_MILLISECONDS,
    end: endHour * HOUR_MILLISECONDS,
  };
}

/** Hours count from Monday 00:00. The site lies `northKilometers` from the test site, or has no pin if that is null. */
export function buildLocatedShift(startHour, endHour, northKilometers = 0) {
  const position =
    northKilometers === null
      ? null
      : offsetPosition(SITE_COORDINATES, {
          northMeters: northKilometers * 1000,
        });
  return { ...buildSpan(startHour, endHour), position };
}

export function buildVacancy(shiftId, ...shifts) {
  const dayIndex = Math.floor(shifts[0].start / HOUR_MILLISECONDS / 24);
  return {
    shiftId,
    siteId: `site of ${shiftId}`,
    shifts,
    date: DATES[dayIndex],
    day: buildSpan(dayIndex * 24, (dayIndex + 1) * 24),
    weeks: [buildSpan(0, 7 * 24)],
  };
}

export function buildStaffMember(id, overrides) {
  return {
    id,
    isCleaner: true,
    weeklyLimitSeconds: null,
    absences: [],
    workedSiteIds: [],
    shifts: [],
    ...overrides,
  };
}

export function areOverlapping(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** True if there is time to get from one shift to the other at 25 km/h. */
export function areCompatible(first, second) {
  const gapHours =
    Math.max(first.start - second.end, second.start - first.end) /
    HOUR_MILLISECONDS;
  return (
    Math.round(calculateDistanceMeters(first.position, second.position)) <=
    gapHours * 25_000
  );
}

export function isAbsentOn(member, date) {
  return member.absences.some(({ from, to }) => from <= date && date <= to);
}

/** On one of two days, starting from 06:00 to 18:00, for 1 to 4 hours, at sites up to 15 km apart. */
const shiftArbitrary = fc
  .tuple(
    fc.nat(1),
    fc.integer({ min: 12, max: 36 }),
    fc.integer({ min: 2, max: 8 }),
    fc.nat(15),
  )
  .map(([dayIndex, startHalfHours, durationHalfHours, northKilometers]) => {
    const startHour = dayIndex * 24 + startHalfHours / 2;
    return buildLocatedShift(
      startHour,
      startHour + durationHalfHours / 2,
      northKilometers,
    );
  });

function toSchedule(shifts) {
  return shifts
    .filter(
      (shift, index) =>
        !shifts.slice(0, index).some((other) => areOverlapping(shift, other)),
    )
    .sort((first, second) => first.start - second.start);
}

const memberFieldsArbitrary = fc.record({
  weeklyLimitSeconds: fc.constantFrom(null, 8 * 3600, 16 * 3600),
  absences: fc.constantFrom(
    [],
    [],
    [],
    [],
    ...DATES.map((date) => [{ from: date, to: date }]),
  ),
  workedSiteIds: fc.subarray(["site of 0", "site of 1", "site of 2"]),
  shifts: fc.array(shiftArbitrary, { maxLength: 6 }).map(toSchedule),
});

/** 3 to 8 vacancies, which may overlap each other, and 2 to 5 cleaners. */
export const substitutionCaseArbitrary = fc.record({
  vacancies: fc
    .array(shiftArbitrary, { minLength: 3, maxLength: 8 })
    .map((shifts) =>
      shifts.map((shift, index) => buildVacancy(String(index), shift)),
    ),
  staff: fc
    .array(memberFieldsArbitrary, { minLength: 2, maxLength: 5 })
    .map((members) =>
      members.map((fields, index) => buildStaffMember(String(index), fields)),
    ),
});
