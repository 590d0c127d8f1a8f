import { MAX_ENTRY_HOURS } from "../limits";
import type { TimeEntryBreak } from "../schemas/time-entries";
import { fitsMaxEntryDuration, type EntryTimes } from "./entry-times";
import { isDeviceTimeRejected, type EventTime } from "./event-time";
import {
  addSeconds,
  getEarliestInstant,
  getLatestInstant,
  getSecondsBetween,
  HOUR_SECONDS,
} from "./instants";

/** Returns the parts of the breaks that lie within the entry. A running break ends with its entry. */
export function clipBreaks({
  clockInAt,
  clockOutAt,
  breaks,
}: EntryTimes): TimeEntryBreak[] {
  // Bounds the total when a wrong phone clock has given a pending entry a length of decades.
  const latestEnd = addSeconds(clockInAt, MAX_ENTRY_HOURS * HOUR_SECONDS);
  return breaks.flatMap(({ id, startAt, endAt }) => {
    const start = getLatestInstant(startAt, clockInAt);
    const knownEnds = [endAt, clockOutAt].filter((instant) => instant !== null);
    const end =
      knownEnds.length > 0 ? getEarliestInstant(...knownEnds, latestEnd) : null;
    if (end !== null && end <= start) {
      return [];
    }
    return {
      id,
      startAt: start.toISOString(),
      endAt: end?.toISOString() ?? null,
    };
  });
}

/** The running break of an open entry is not included. */
export function sumBreakSeconds(entry: EntryTimes): number {
  return clipBreaks(entry).reduce(
    (totalSeconds, { startAt, endAt }) =>
      totalSeconds + getSecondsBetween(startAt, endAt ?? startAt),
    0,
  );
}

/** Returns null while the entry is open. */
export function calculateWorkedSeconds(
  entry: EntryTimes,
  breaksCountAsWork: boolean,
): number | null {
  if (entry.clockOutAt === null) {
    return null;
  }
  const durationSeconds = getSecondsBetween(entry.clockInAt, entry.clockOutAt);
  return breaksCountAsWork
    ? durationSeconds
    : durationSeconds - sumBreakSeconds(entry);
}

/** False if the phone's clock was reset during the entry, which would turn worked time into a break. */
function isUsableBreakTime(entry: EntryTimes, eventTime: EventTime): boolean {
  return (
    !isDeviceTimeRejected(eventTime) ||
    fitsMaxEntryDuration(entry.clockInAt, eventTime.at)
  );
}

function findNextBreakStart(
  breaks: TimeEntryBreak[],
  instant: Date,
): Date | undefined {
  return breaks
    .map(({ startAt }) => new Date(startAt))
    .find((startAt) => startAt > instant);
}

/**
 * Returns times that overlap no finished break; `endAt` is inferred if the entry already has a later one.
 * A break that must not count gets zero length, so that its id is stored and a repeat has no effect.
 */
export function resolveBreakStart(
  entry: EntryTimes & { breaksCorrectedAt: Date | null },
  eventTime: EventTime,
): { startAt: Date; endAt: Date | null; isEndConfirmed: boolean } {
  const isOverriddenByManager =
    eventTime.isQueued &&
    entry.breaksCorrectedAt !== null &&
    eventTime.at < entry.breaksCorrectedAt;
  if (isOverriddenByManager || !isUsableBreakTime(entry, eventTime)) {
    const clockInAt = new Date(entry.clockInAt);
    return { startAt: clockInAt, endAt: clockInAt, isEndConfirmed: true };
  }

  let startAt = getLatestInstant(eventTime.at, entry.clockInAt);
  for (const otherBreak of entry.breaks) {
    if (otherBreak.endAt !== null && new Date(otherBreak.startAt) <= startAt) {
      startAt = getLatestInstant(startAt, otherBreak.endAt);
    }
  }
  return {
    startAt,
    endAt: findNextBreakStart(entry.breaks, startAt) ?? null,
    isEndConfirmed: false,
  };
}

/** The result is never before the break's start, nor after an end that was inferred for it. */
export function resolveBreakEnd(
  entry: EntryTimes,
  { startAt, endAt }: TimeEntryBreak,
  eventTime: EventTime,
): Date {
  if (!isUsableBreakTime(entry, eventTime)) {
    return new Date(startAt);
  }
  return getLatestInstant(
    startAt,
    getEarliestInstant(eventTime.at, endAt ?? eventTime.at),
  );
}
