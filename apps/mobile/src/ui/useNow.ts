import { focusManager } from "@tanstack/react-query";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { addSeconds, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useMembership } from "../auth/membership-context";
import { usePorts } from "../ports/ports";

/** Often enough for anything that shows minutes. */
export const CLOCK_UPDATE_SECONDS = 10;

/**
 * Returns the phone's time plus `offsetSeconds`, checked every `intervalSeconds` and on return to the foreground.
 * It is rounded down to the minute, or to the second for an interval of 1, and the caller renders only when it changes.
 */
export function useNow(intervalSeconds: number, offsetSeconds = 0): Date {
  const { clock } = usePorts();
  const unitMilliseconds = (intervalSeconds === 1 ? 1 : MINUTE_SECONDS) * 1000;

  const subscribe = useCallback(
    (checkTime: () => void) => {
      const timer = setInterval(checkTime, intervalSeconds * 1000);
      const unsubscribe = focusManager.subscribe(checkTime);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [intervalSeconds],
  );
  const timestamp = useSyncExternalStore(subscribe, () => {
    const exactTimestamp = addSeconds(clock.now(), offsetSeconds).getTime();
    return exactTimestamp - (exactTimestamp % unitMilliseconds);
  });

  return useMemo(() => new Date(timestamp), [timestamp]);
}

/** Today's date in the company's time zone. */
export function useToday(): string {
  const { company } = useMembership();
  return toLocalDate(useNow(MINUTE_SECONDS), company.timezone);
}
