import { focusManager } from "@tanstack/react-query";
import {
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { Position } from "@tidyshift/domain/schemas/fields";
import type { LocationFix } from "../../ports/location";
import type { Ports } from "../../ports/ports";

const FIX_TIMEOUT_MILLISECONDS = 10_000;
const MAX_FIX_AGE_SECONDS = 2 * MINUTE_SECONDS;

/** Returns the fix's position unless it is too old to say where the phone is now. */
export function getFreshPosition(
  fix: LocationFix | null,
  now: Date,
): Position | null {
  return fix !== null &&
    getSecondsBetween(fix.measuredAt, now) <= MAX_FIX_AGE_SECONDS
    ? fix.position
    : null;
}

/**
 * Resolves to null if there is no fresh fix within 10 seconds. It also gives up when the app
 * goes to the background, so that the caller can store its event before the system suspends it.
 */
export function getCurrentPosition({
  location,
  clock,
}: Pick<Ports, "location" | "clock">): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => finishWaiting(null),
      FIX_TIMEOUT_MILLISECONDS,
    );
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) {
        finishWaiting(null);
      }
    });

    function finishWaiting(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(getFreshPosition(fix, clock.now()));
    }
    void location.getFix().then(finishWaiting);
  });
}
