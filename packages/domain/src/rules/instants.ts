export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** A Date, or the ISO 8601 string that the API uses for one. */
export type Instant = Date | string;

/** A half-open interval: `start` is included and `end` is not. */
export interface Interval {
  start: Date;
  end: Date;
}

function toMilliseconds(instant: Instant): number {
  return typeof instant === "string" ? Date.parse(instant) : instant.getTime();
}

export function addSeconds(instant: Instant, seconds: number): Date {
  return new Date(toMilliseconds(instant) + seconds * 1000);
}

/** Negative if `end` is before `start`. Not rounded. */
export function getSecondsBetween(start: Instant, end: Instant): number {
  return (toMilliseconds(end) - toMilliseconds(start)) / 1000;
}

export function getEarliestInstant(...instants: Instant[]): Date {
  return new Date(Math.min(...instants.map(toMilliseconds)));
}

export function getLatestInstant(...instants: Instant[]): Date {
  return new Date(Math.max(...instants.map(toMilliseconds)));
}

export function truncateToSeconds(instant: Instant): Date {
  return new Date(Math.floor(toMilliseconds(instant) / 1000) * 1000);
}

/** Returns the length of the union of `intervals`, so overlapping time counts once. */
export function sumCoveredSeconds(intervals: Interval[]): number {
  const sortedIntervals = [...intervals].sort((first, second) =>
    getSecondsBetween(second.start, first.start),
  );
  let coveredSeconds = 0;
  let coveredUntil = new Date(0);
  for (const { start, end } of sortedIntervals) {
    coveredSeconds += Math.max(
      0,
      getSecondsBetween(getLatestInstant(start, coveredUntil), end),
    );
    coveredUntil = getLatestInstant(coveredUntil, end);
  }
  return coveredSeconds;
}
