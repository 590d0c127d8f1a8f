import { addSeconds, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Updateable } from "kysely";
import type { Notification } from "../../db/schema.generated";

const RETRY_DELAYS_SECONDS = [20, MINUTE_SECONDS, 15 * MINUTE_SECONDS];

interface FailedAttempt {
  /** Includes the failed attempt. */
  attemptCount: number;
  isRetryable: boolean;
}

function getRetryTime(
  { attemptCount, isRetryable }: FailedAttempt,
  now: Date,
): Date | null {
  const delaySeconds = RETRY_DELAYS_SECONDS[attemptCount - 1];
  return isRetryable && delaySeconds !== undefined
    ? addSeconds(now, delaySeconds)
    : null;
}

export function getSentState(now: Date): Updateable<Notification> {
  return { deliveryStatus: "sent", sentAt: now, nextAttemptAt: null };
}

export function getFailedState(
  attempt: FailedAttempt,
  now: Date,
): Updateable<Notification> {
  return {
    deliveryStatus: "failed",
    sentAt: null,
    nextAttemptAt: getRetryTime(attempt, now),
  };
}

/** A push that will not be retried becomes an email, which is due at once and has its own retries. */
export function getFailedPushState(
  attempt: FailedAttempt,
  now: Date,
): Updateable<Notification> {
  const state = getFailedState(attempt, now);
  return state.nextAttemptAt === null
    ? { ...state, isEmailFallback: true, attemptCount: 0, nextAttemptAt: now }
    : state;
}
