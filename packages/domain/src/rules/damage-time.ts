import {
  findTimeWithin,
  MAX_CLOCK_SKEW_SECONDS,
  resolveEventTime,
  type DeviceTimestamps,
  type EventTime,
} from "./event-time";
import { addSeconds, DAY_SECONDS } from "./instants";

const MAX_REPORT_AGE_SECONDS = 365 * DAY_SECONDS;

/**
 * A queued report keeps its device time, even after days offline. Unlike a time entry, it reaches the
 * client without a manager's approval, so a time in the future or over a year ago is replaced.
 */
export function resolveDamageTime(
  timestamps: DeviceTimestamps,
  serverTime: Date,
): EventTime {
  const eventTime = resolveEventTime(timestamps, serverTime);
  if (!eventTime.isQueued) {
    return eventTime;
  }
  const plausibleInterval = {
    start: addSeconds(serverTime, -MAX_REPORT_AGE_SECONDS),
    end: addSeconds(serverTime, MAX_CLOCK_SKEW_SECONDS),
  };
  return {
    ...eventTime,
    at: findTimeWithin(plausibleInterval, timestamps, serverTime),
  };
}
