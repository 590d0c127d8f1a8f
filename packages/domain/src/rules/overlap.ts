import {
  addSeconds,
  getEarliestInstant,
  getLatestInstant,
  getSecondsBetween,
  type Interval,
} from "./instants";

/** One member's time on one shift. */
export interface Assignment extends Interval {
  shiftId: string;
  memberId: string;
}

export interface Overlap {
  requested: Assignment;
  other: Assignment;
}

function compareByStart(first: Interval, second: Interval): number {
  return first.start.getTime() - second.start.getTime();
}

/** Lists where a requested assignment overlaps an existing or another requested one, earliest first. */
export function listOverlaps(
  requested: Assignment[],
  existing: Assignment[],
): Overlap[] {
  const requestedSet = new Set(requested);
  const unfinishedByMemberId = new Map<string, Assignment[]>();
  const overlaps: Overlap[] = [];
  for (const current of [...existing, ...requested].sort(compareByStart)) {
    const unfinished = (
      unfinishedByMemberId.get(current.memberId) ?? []
    ).filter(({ end }) => end > current.start);
    for (const earlier of unfinished) {
      if (requestedSet.has(current)) {
        overlaps.push({ requested: current, other: earlier });
      } else if (requestedSet.has(earlier)) {
        overlaps.push({ requested: earlier, other: current });
      }
    }
    unfinishedByMemberId.set(current.memberId, [...unfinished, current]);
  }
  return overlaps;
}

export function getOverlapSeconds({ requested, other }: Overlap): number {
  return getSecondsBetween(
    getLatestInstant(requested.start, other.start),
    getEarliestInstant(requested.end, other.end),
  );
}

/** Returns the smallest delay under `limitSeconds` after which no requested assignment overlaps, or null. */
export function findFreeDelaySeconds(
  requested: Assignment[],
  existing: Assignment[],
  limitSeconds: number,
): number | null {
  let delaySeconds = 0;
  while (delaySeconds < limitSeconds) {
    const delayed = requested.map((assignment) => ({
      ...assignment,
      start: addSeconds(assignment.start, delaySeconds),
      end: addSeconds(assignment.end, delaySeconds),
    }));
    const overlaps = listOverlaps(delayed, existing);
    if (overlaps.length === 0) {
      return delaySeconds;
    }
    // Requested assignments move together, so no delay separates two of them.
    const delayedSet = new Set(delayed);
    if (overlaps.some(({ other }) => delayedSet.has(other))) {
      return null;
    }
    delaySeconds += overlaps
      .map((overlap) =>
        Math.ceil(
          getSecondsBetween(overlap.requested.start, overlap.other.end),
        ),
      )
      .reduce((longest, seconds) => Math.max(longest, seconds));
  }
  return null;
}
