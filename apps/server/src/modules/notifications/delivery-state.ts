import {
  addSeconds,
  DAY_SECONDS,
  getSecondsBetween,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { Updateable } from "kysely";
import type { Notification } from "../../db/schema.generated";
import type { ClaimedNotification } from "./notifications.repository";

// A push has email as its fallback, so its retries end sooner.
const PUSH_RETRY_DELAYS_SECONDS = [20, MINUTE_SECONDS, 15 * MINUTE_SECONDS];
const RETRY_DELAYS_SECONDS = [20, 15 * MINUTE_SECONDS, 6 * HOUR_SECONDS];

const MIN_OUTAGE_DELAY_SECONDS = 20;
const MAX_OUTAGE_DELAY_SECONDS = 15 * MINUTE_SECONDS;
const MAX_OUTAGE_SECONDS = 3 * DAY_SECONDS;

interface FailedAttempt {
  /** Includes the failed attempt. */
  attemptCount: number;
  isRetryable: boolean;
}

export function getSentState(now: Date): Updateable<Notification> {
  return { deliveryStatus: "sent", sentAt: now, nextAttemptAt: null };
}

export function getFailedState(
  { attemptCount, isRetryable }: FailedAttempt,
  now: Date,
  retryDelaysSeconds = RETRY_DELAYS_SECONDS,
): Updateable<Notification> {
  const delaySeconds = retryDelaysSeconds[attemptCount - 1];
  return {
    deliveryStatus: "failed",
    sentAt: null,
    nextAttemptAt:
      isRetryable && delaySeconds !== undefined
        ? addSeconds(now, delaySeconds)
        : null,
  };
}

/** A push that will not be retried becomes an email, which is due at once and has its own retries. */
export function getFailedPushState(
  attempt: FailedAttempt,
  now: Date,
): Updateable<Notification> {
  const state = getFailedState(attempt, now, PUSH_RETRY_DELAYS_SECONDS);
  return state.nextAttemptAt === null
    ? { ...state, isEmailFallback: true, attemptCount: 0, nextAttemptAt: now }
    : state;
}

/** An attempt during an outage of the mail server uses up no retry. The delay grows with the notification's age. */
export function getPostponedState(
  { attemptCount, createdAt }: ClaimedNotification,
  now: Date,
): Updateable<Notification> {
  const ageSeconds = getSecondsBetween(createdAt, now);
  const delaySeconds = Math.min(
    Math.max(ageSeconds, MIN_OUTAGE_DELAY_SECONDS),
    MAX_OUTAGE_DELAY_SECONDS,
  );
  return {
    deliveryStatus: "failed",
    attemptCount: attemptCount - 1,
    nextAttemptAt:
      ageSeconds < MAX_OUTAGE_SECONDS ? addSeconds(now, delaySeconds) : null,
  };
}
