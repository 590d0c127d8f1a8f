import {
  addSeconds,
  getSecondsBetween,
} from "@tidyshift/domain/rules/instants";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import { useMemo } from "react";
import { useNow } from "../../ui/useNow";
import { useOwnSchedule } from "./useOwnSchedule";

function useClockOffsetSeconds(): number {
  return useOwnSchedule().data?.clockOffsetSeconds ?? 0;
}

/** Like `useNow`, but by the server's clock, which decides when a shift can be started. */
export function useServerNow(intervalSeconds: number): Date {
  const now = useNow(intervalSeconds);
  const offsetSeconds = useClockOffsetSeconds();
  return useMemo(() => addSeconds(now, offsetSeconds), [now, offsetSeconds]);
}

/** Re-renders the caller every second. A queued clock-in has the phone's time, and any other the server's. */
export function useElapsedSeconds({
  clockInAt,
  offlineQueued,
}: TimeEntry): number {
  const phoneSeconds = getSecondsBetween(clockInAt, useNow(1));
  const offsetSeconds = useClockOffsetSeconds();
  return Math.max(
    0,
    Math.floor(offlineQueued ? phoneSeconds : phoneSeconds + offsetSeconds),
  );
}
