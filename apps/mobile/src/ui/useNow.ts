import { focusManager } from "@tanstack/react-query";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { useEffect, useState } from "react";
import { useMembership } from "../auth/membership-context";
import { usePorts } from "../ports/ports";

/** Often enough for anything that shows minutes. */
export const CLOCK_UPDATE_SECONDS = 10;

/** Returns the current time and re-renders the caller every `intervalSeconds` and on return to the foreground. */
export function useNow(intervalSeconds: number): Date {
  const { clock } = usePorts();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    function updateTime(): void {
      const time = clock.now();
      setNow((previousTime) =>
        previousTime.getTime() === time.getTime() ? previousTime : time,
      );
    }
    const timer = setInterval(updateTime, intervalSeconds * 1000);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalSeconds]);

  return now;
}

/** Today's date in the company's time zone. */
export function useToday(): string {
  const { company } = useMembership();
  return toLocalDate(useNow(MINUTE_SECONDS), company.timezone);
}
