import type { TimeEntry, TimeEntryBreak } from "../schemas/time-entries";
import { addDays, toInstant, toLocalDate, toLocalTime } from "./calendar";
import { addSeconds, getSecondsBetween, HOUR_SECONDS } from "./instants";

const MAX_MOVE_ACROSS_MIDNIGHT_SECONDS = 6 * HOUR_SECONDS;

export type EntryTimestamps = Pick<
  TimeEntry,
  "clockInAt" | "clockOutAt" | "breaks"
>;

export interface LocalBreak {
  id: string;
  startTime: string;
  /** Null while the break runs. */
  endTime: string | null;
}

/** The times of an entry as a manager edits them: wall times to the minute, in the company's time zone. */
export interface LocalEntryTimes {
  clockInDate: string;
  clockInTime: string;
  /** Null if it follows from the two times, as it does for an entry shorter than a day. */
  clockOutDate: string | null;
  /** Null while the entry is open. */
  clockOutTime: string | null;
  breaks: LocalBreak[];
}

/** A `localTime` before the clock-in's is on the next day. */
function inferDate(
  { clockInDate, clockInTime }: LocalEntryTimes,
  localTime: string,
): string {
  return localTime < clockInTime ? addDays(clockInDate, 1) : clockInDate;
}

export function getClockOutDate(times: LocalEntryTimes): string {
  return (
    times.clockOutDate ??
    inferDate(times, times.clockOutTime ?? times.clockInTime)
  );
}

export function toLocalEntryTimes(
  { clockInAt, clockOutAt, breaks }: EntryTimestamps,
  timezone: string,
): LocalEntryTimes {
  const times = {
    clockInDate: toLocalDate(clockInAt, timezone),
    clockInTime: toLocalTime(clockInAt, timezone),
    clockOutDate: null,
    clockOutTime: clockOutAt && toLocalTime(clockOutAt, timezone),
    breaks: breaks.map(({ id, startAt, endAt }) => ({
      id,
      startTime: toLocalTime(startAt, timezone),
      endTime: endAt && toLocalTime(endAt, timezone),
    })),
  };
  const clockOutDate = toLocalDate(clockOutAt ?? clockInAt, timezone);
  return clockOutDate === getClockOutDate(times)
    ? times
    : { ...times, clockOutDate };
}

/** A short move across midnight, such as from 00:05 to 23:55, changes the date too. */
export function setClockInTime(
  times: LocalEntryTimes,
  clockInTime: string,
): LocalEntryTimes {
  const previousClockIn = toInstant(
    times.clockInDate,
    times.clockInTime,
    "utc",
  );
  const adjacentDate = [
    addDays(times.clockInDate, -1),
    addDays(times.clockInDate, 1),
  ].find(
    (date) =>
      Math.abs(
        getSecondsBetween(previousClockIn, toInstant(date, clockInTime, "utc")),
      ) <= MAX_MOVE_ACROSS_MIDNIGHT_SECONDS,
  );
  return {
    ...times,
    clockInTime,
    clockInDate: adjacentDate ?? times.clockInDate,
  };
}

/** A wall time that is the same as in `stored` keeps its seconds and, in an hour that daylight saving repeats, its offset. */
export function toEntryTimestamps(
  times: LocalEntryTimes,
  timezone: string,
  stored?: EntryTimestamps,
): EntryTimestamps {
  function toTimestamp(
    date: string,
    time: string,
    storedAt: string | null | undefined,
  ): string {
    const instant = toInstant(date, time, timezone);
    if (!storedAt || toLocalTime(storedAt, timezone) !== time) {
      return instant.toISOString();
    }
    return toLocalDate(storedAt, timezone) === date
      ? storedAt
      : addSeconds(instant, new Date(storedAt).getUTCSeconds()).toISOString();
  }

  const clockInAt = toTimestamp(
    times.clockInDate,
    times.clockInTime,
    stored?.clockInAt,
  );
  const clockOutAt =
    times.clockOutTime &&
    toTimestamp(getClockOutDate(times), times.clockOutTime, stored?.clockOutAt);

  // In an entry longer than a day a wall time occurs twice, so a stored time that still fits is kept.
  function toBreakTimestamp(
    time: string,
    storedAt: string | null | undefined,
  ): string {
    const isRetained =
      storedAt &&
      clockOutAt &&
      storedAt >= clockInAt &&
      storedAt <= clockOutAt &&
      toLocalTime(storedAt, timezone) === time;
    return isRetained
      ? storedAt
      : toTimestamp(inferDate(times, time), time, storedAt);
  }

  function toBreak({ id, startTime, endTime }: LocalBreak): TimeEntryBreak {
    const storedBreak = stored?.breaks.find((candidate) => candidate.id === id);
    return {
      id,
      startAt: toBreakTimestamp(startTime, storedBreak?.startAt),
      endAt:
        endTime === null
          ? clockOutAt
          : toBreakTimestamp(endTime, storedBreak?.endAt),
    };
  }

  const breaks = times.breaks
    .map(toBreak)
    .sort((first, second) => getSecondsBetween(second.startAt, first.startAt));
  return { clockInAt, clockOutAt, breaks };
}
