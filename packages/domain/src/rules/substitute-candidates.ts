import type { Coordinates } from "../schemas/fields";
import type { DateRange } from "./calendar";
import { calculateDistanceMeters } from "./geofence";
import { HOUR_SECONDS } from "./instants";

/** 25 km/h, in a straight line. */
const TRAVEL_METERS_PER_SECOND = 25_000 / HOUR_SECONDS;

/** Half-open, in epoch milliseconds. Dates would be too slow for every shift of 1,000 members. */
export interface TimeSpan {
  start: number;
  end: number;
}

export interface LocatedShift extends TimeSpan {
  /** The site's pin, if it has one. */
  position: Coordinates | null;
}

/** Work that one substitute takes over: a shift, or the remaining shifts of a series. */
export interface Vacancy {
  /** The first shift's id. */
  shiftId: string;
  siteId: string;
  shifts: [LocatedShift, ...LocatedShift[]];
  /** The first shift's local start date. */
  date: string;
  /** The local days that the first shift touches. */
  day: TimeSpan;
  /** The ISO weeks in which the weekly limit is checked. */
  weeks: TimeSpan[];
}

/** An active member. */
export interface StaffMember {
  id: string;
  isCleaner: boolean;
  weeklyLimitSeconds: number | null;
  absences: DateRange[];
  workedSiteIds: string[];
  /** By start. They never overlap. */
  shifts: LocatedShift[];
}

export interface Candidate<Member = StaffMember> {
  member: Member;
  isWithinLimit: boolean;
  hasWorkedAtSite: boolean;
  /** From the nearer of the neighbouring shifts that day. Null without one, or without the pins. */
  distanceMeters: number | null;
  /** The planned time in the fullest of the vacancy's weeks, the vacancy included. */
  weekSeconds: number;
  /** The neighbouring shifts that day. */
  previousShift: LocatedShift | undefined;
  nextShift: LocatedShift | undefined;
}

/** Binary search for the first of `shifts` that starts at or after `time`. */
function findStartIndex(shifts: LocatedShift[], time: number): number {
  let lowIndex = 0;
  let highIndex = shifts.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((shifts[middleIndex]?.start ?? time) < time) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function findNeighbors(
  { shifts }: StaffMember,
  { start }: LocatedShift,
): { previous?: LocatedShift; next?: LocatedShift } {
  const index = findStartIndex(shifts, start);
  return {
    previous: index > 0 ? shifts[index - 1] : undefined,
    next: shifts[index],
  };
}

function findDistanceMeters(
  from: LocatedShift | undefined,
  to: LocatedShift | undefined,
): number | null {
  return from?.position && to?.position
    ? Math.round(calculateDistanceMeters(from.position, to.position))
    : null;
}

/** True if `canFollow` holds between each shift of `vacancy` and the member's shifts before and after it. */
function fitsBetweenNeighbors(
  member: StaffMember,
  vacancy: Vacancy,
  canFollow: (earlier: LocatedShift, later: LocatedShift) => boolean,
): boolean {
  return vacancy.shifts.every((shift) => {
    const { previous, next } = findNeighbors(member, shift);
    return (
      (previous === undefined || canFollow(previous, shift)) &&
      (next === undefined || canFollow(shift, next))
    );
  });
}

/** Present on the vacancy's date and free during its shifts. Even a manager's own choice requires this. */
export function isAvailable(member: StaffMember, vacancy: Vacancy): boolean {
  const { date } = vacancy;
  return (
    !member.absences.some(({ from, to }) => from <= date && date <= to) &&
    fitsBetweenNeighbors(
      member,
      vacancy,
      (earlier, later) => earlier.end <= later.start,
    )
  );
}

/** A site without a pin takes no travel time. */
export function hasTravelTime(member: StaffMember, vacancy: Vacancy): boolean {
  return fitsBetweenNeighbors(member, vacancy, (earlier, later) => {
    const gapSeconds = (later.start - earlier.end) / 1000;
    const distanceMeters = findDistanceMeters(earlier, later) ?? 0;
    return distanceMeters <= Math.round(gapSeconds * TRAVEL_METERS_PER_SECOND);
  });
}

export function isCandidate(member: StaffMember, vacancy: Vacancy): boolean {
  return (
    member.isCleaner &&
    isAvailable(member, vacancy) &&
    hasTravelTime(member, vacancy)
  );
}

/** A shift counts wholly in the week of its start. */
function sumSecondsInWeek(shifts: LocatedShift[], week: TimeSpan): number {
  return shifts
    .slice(findStartIndex(shifts, week.start), findStartIndex(shifts, week.end))
    .reduce((sum, { start, end }) => sum + Math.round((end - start) / 1000), 0);
}

/** `member.shifts` must not contain the shifts of `vacancy`. */
export function evaluateCandidate<Member extends StaffMember>(
  member: Member,
  { siteId, shifts, day, weeks }: Vacancy,
): Candidate<Member> {
  const [shift] = shifts;
  const { previous, next } = findNeighbors(member, shift);
  const previousShift =
    previous && previous.end > day.start ? previous : undefined;
  const nextShift = next && next.start < day.end ? next : undefined;
  const distanceMeters = Math.min(
    findDistanceMeters(previousShift, shift) ?? Infinity,
    findDistanceMeters(shift, nextShift) ?? Infinity,
  );
  const weekSeconds = Math.max(
    ...weeks.map(
      (week) =>
        sumSecondsInWeek(member.shifts, week) + sumSecondsInWeek(shifts, week),
    ),
  );
  return {
    member,
    isWithinLimit: weekSeconds <= (member.weeklyLimitSeconds ?? Infinity),
    hasWorkedAtSite: member.workedSiteIds.includes(siteId),
    distanceMeters: distanceMeters === Infinity ? null : distanceMeters,
    weekSeconds,
    previousShift,
    nextShift,
  };
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isWithinLimit) - Number(first.isWithinLimit) ||
    Number(second.hasWorkedAtSite) - Number(first.hasWorkedAtSite) ||
    (first.distanceMeters ?? Number.MAX_VALUE) -
      (second.distanceMeters ?? Number.MAX_VALUE) ||
    first.weekSeconds - second.weekSeconds
  );
}

/** Best first. Equal candidates keep the order of `members`. */
export function rankCandidates<Member extends StaffMember>(
  members: Member[],
  vacancy: Vacancy,
): Candidate<Member>[] {
  return members
    .map((member) => evaluateCandidate(member, vacancy))
    .sort(compareCandidates);
}
