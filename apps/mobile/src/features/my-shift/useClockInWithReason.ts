import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useStackNavigation, type StackRoutes } from "../../navigation/routes";
import { useOutbox } from "../../outbox/OutboxProvider";
import { usePorts } from "../../ports/ports";
import { useQueueClockIn } from "./useQueueClockIn";

/** Returns a function that clocks in with `reason`. A clock-in that the server refused keeps its id and its time. */
export function useClockInWithReason(
  shift: Shift,
  { position, rejectedEventId }: StackRoutes["ClockInReason"],
): (reason: string) => Promise<void> {
  const navigation = useStackNavigation();
  const { haptics } = usePorts();
  const outbox = useOutbox();
  const queueClockIn = useQueueClockIn(shift);

  return async (reason) => {
    const rejectedEvent = outbox
      .getState()
      .rejectedEvents.find(({ event }) => event.id === rejectedEventId)?.event;
    const original = rejectedEvent && {
      id: rejectedEvent.id,
      occurredAt: rejectedEvent.occurredAt,
    };
    if (await queueClockIn({ position, reason, ...original })) {
      if (original) {
        outbox.removeRejectedEvent(original.id);
      }
      haptics.play("success");
      navigation.popTo("MyShift", { shiftId: shift.id });
    }
  };
}
