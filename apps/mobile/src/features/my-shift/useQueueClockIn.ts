import { useQueryClient } from "@tanstack/react-query";
import type { Position } from "@tidyshift/domain/schemas/fields";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useMembership } from "../../auth/membership-context";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import type { OwnSchedule } from "../my-schedule/own-schedule";
import {
  addMissingShifts,
  getOwnScheduleKey,
} from "../my-schedule/own-schedule-cache";

interface ClockInDetails {
  position: Position | null;
  reason?: string;
  id?: string;
  occurredAt?: string;
}

/** Like `useQueueEvent`, for a clock-in. */
export function useQueueClockIn(
  shift: Shift,
): (details: ClockInDetails, tappedAt?: Date) => Promise<boolean> {
  const queryClient = useQueryClient();
  const queryKey = getOwnScheduleKey(useMembership());
  const queueEvent = useQueueEvent(shift);

  return (details, tappedAt) => {
    // Queued events apply only to the saved schedule, which may lack a shift that a notification opened.
    queryClient.setQueryData<OwnSchedule>(
      queryKey,
      (schedule) => schedule && addMissingShifts(schedule, [shift]),
    );
    return queueEvent({ type: "clockIn", ...details }, tappedAt);
  };
}
