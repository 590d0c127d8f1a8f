import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import { useNow } from "../../ui/useNow";
import { useOwnSchedule } from "./useOwnSchedule";

export function useClockOffsetSeconds(): number {
  return useOwnSchedule().data?.clockOffsetSeconds ?? 0;
}

/** Like `useNow`, but by the server's clock, which decides when a shift can be started. */
export function useServerNow(intervalSeconds: number): Date {
  return useNow(intervalSeconds, useClockOffsetSeconds());
}

/** Re-renders the caller every second. */
export function useElapsedSeconds({ clockInAt }: TimeEntry): number {
  return Math.max(0, Math.floor(getSecondsBetween(clockInAt, useServerNow(1))));
}
