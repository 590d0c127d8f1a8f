import type { TimeEntryFlag } from "../schemas/time-entries";
import {
  DAY_SECONDS,
  getSecondsBetween,
  MINUTE_SECONDS,
  truncateToSeconds,
  type Instant,
} from "./instants";

const MAX_IMMEDIATE_SEND_DELAY_SECONDS = 10;
export const MAX_CLOCK_SKEW_SECONDS = 5 * MINUTE_SECONDS;
const MAX_EVENT_AGE_SECONDS = DAY_SECONDS;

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

export function isQueuedEvent({
  occurredAt,
  sentAt,
  offlineQueued,
}: DeviceTimestamps): boolean {
  return (
    offlineQueued ||
    getSecondsBetween(occurredAt, sentAt) > MAX_IMMEDIATE_SEND_DELAY_SECONDS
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
    at: truncateToSeconds(timestamps.occurredAt),
    isQueued: true,
    flags,
  };
}

export function isDeviceTimeRejected({ flags }: EventTime): boolean {
  return flags.includes("device_time_rejected");
}
