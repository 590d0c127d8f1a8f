import type { TimeEntryFlag } from "../schemas/time-entries";
import {
  addSeconds,
  DAY_SECONDS,
  getSecondsBetween,
  MINUTE_SECONDS,
  truncateToSeconds,
  type Instant,
  type Interval,
} from "./instants";

const MAX_IMMEDIATE_SEND_DELAY_SECONDS = 10;
export const MAX_CLOCK_SKEW_SECONDS = 5 * MINUTE_SECONDS;
const MAX_EVENT_AGE_SECONDS = DAY_SECONDS;

/** PostgreSQL has no year 0, and the API writes a year with four digits. */
const STORABLE_INTERVAL: Interval = {
  start: new Date("1970-01-01T00:00:00Z"),
  end: new Date("9999-01-01T00:00:00Z"),
};

/** `occurredAt` and `sentAt` are both read from the phone's clock. */
export interface DeviceTimestamps {
  occurredAt: Instant;
  sentAt: Instant;
  offlineQueued: boolean;
}

export interface EventTime {
  /** In whole seconds, so that every duration is an integer. */
  at: Date;
  isQueued: boolean;
  flags: TimeEntryFlag[];
}

function isQueuedEvent({
  occurredAt,
  sentAt,
  offlineQueued,
}: DeviceTimestamps): boolean {
  return (
    offlineQueued ||
    getSecondsBetween(occurredAt, sentAt) > MAX_IMMEDIATE_SEND_DELAY_SECONDS
  );
}

/** Returns the first that lies in `interval` of: the device time, the device time corrected for clock skew, `serverTime`. */
export function findTimeWithin(
  interval: Interval,
  { occurredAt, sentAt }: DeviceTimestamps,
  serverTime: Date,
): Date {
  const candidates = [
    new Date(occurredAt),
    addSeconds(serverTime, -getSecondsBetween(occurredAt, sentAt)),
  ];
  return truncateToSeconds(
    candidates.find((time) => interval.start <= time && time < interval.end) ??
      serverTime,
  );
}

/** An event sent at once takes `serverTime`. A queued event keeps its device time and is flagged if that is implausible. */
export function resolveEventTime(
  timestamps: DeviceTimestamps,
  serverTime: Date,
): EventTime {
  if (!isQueuedEvent(timestamps)) {
    return { at: truncateToSeconds(serverTime), isQueued: false, flags: [] };
  }

  const flags: TimeEntryFlag[] = [];
  if (
    Math.abs(getSecondsBetween(timestamps.sentAt, serverTime)) >
    MAX_CLOCK_SKEW_SECONDS
  ) {
    flags.push("clock_skew");
  }
  const ageSeconds = getSecondsBetween(timestamps.occurredAt, serverTime);
  if (
    ageSeconds > MAX_EVENT_AGE_SECONDS ||
    ageSeconds < -MAX_CLOCK_SKEW_SECONDS
  ) {
    flags.push("device_time_rejected");
  }
  return {
    at: findTimeWithin(STORABLE_INTERVAL, timestamps, serverTime),
    isQueued: true,
    flags,
  };
}

export function isDeviceTimeRejected({ flags }: EventTime): boolean {
  return flags.includes("device_time_rejected");
}
