import {
  getEarliestInstant,
  sumCoveredSeconds,
  type Instant,
} from "./instants";

interface VisitEntry {
  memberId: string;
  firstName: string;
  clockInAt: Instant;
  clockOutAt: Instant | null;
}

interface VisitSummary {
  arrivedAt: string;
  finishedAt: string;
  /** The time that anyone was on site. */
  durationSeconds: number;
  /** One per member, in the order of `acceptedEntries`. */
  cleanerFirstNames: string[];
}

/** Reduces the entries of a completed shift to what its client may know of them. */
export function summarizeVisit(
  acceptedEntries: VisitEntry[],
  completedAt: Date,
): VisitSummary {
  const intervals = acceptedEntries.map(({ clockInAt, clockOutAt }) => ({
    start: new Date(clockInAt),
    end: new Date(clockOutAt ?? completedAt),
  }));
  const firstNamesByMemberId = new Map(
    acceptedEntries.map(({ memberId, firstName }) => [memberId, firstName]),
  );
  return {
    arrivedAt: getEarliestInstant(
      ...intervals.map(({ start }) => start),
    ).toISOString(),
    finishedAt: completedAt.toISOString(),
    durationSeconds: Math.round(sumCoveredSeconds(intervals)),
    cleanerFirstNames: [...firstNamesByMemberId.values()],
  };
}
