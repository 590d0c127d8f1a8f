import { onlineManager } from "@tanstack/react-query";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useMembership } from "../auth/membership-context";
import { useClockOffsetSeconds } from "../features/my-schedule/server-time";
import { usePorts } from "../ports/ports";
import {
  listUploadedPhotoIds,
  type EventDetails,
  type OutboxEvent,
} from "./outbox-events";
import { useOutbox } from "./OutboxProvider";

/** Resolves to false, after telling the user, if the phone could not store the event. */
type QueueEvent = (
  details: EventDetails & Partial<Pick<OutboxEvent, "id" | "occurredAt">>,
  tappedAt?: Date,
) => Promise<boolean>;

/** Returns a function that queues an event of `shift`. The event's photos must be in `cachedPhotos`. */
export function useQueueEvent(shift: Shift): QueueEvent {
  const { t } = useTranslation();
  const { clock, generateId, haptics, cachedPhotos, queuedPhotos } = usePorts();
  const { companyId } = useMembership();
  const outbox = useOutbox();
  const clockOffsetSeconds = useClockOffsetSeconds();

  return async (details, tappedAt = clock.now()) => {
    const event = {
      id: generateId(),
      companyId,
      shiftId: shift.id,
      siteId: shift.siteId,
      siteName: shift.site.name,
      occurredAt: addSeconds(tappedAt, clockOffsetSeconds).toISOString(),
      clockOffsetSeconds,
      wasOffline: !onlineManager.isOnline(),
      ...details,
    };
    try {
      for (const photoId of listUploadedPhotoIds(event)) {
        queuedPhotos.write(photoId, await cachedPhotos.read(photoId));
      }
      await outbox.enqueue(event);
      return true;
    } catch {
      haptics.play("error");
      toast.error(t("sync.storageFailed"));
      listUploadedPhotoIds(event).forEach(queuedPhotos.remove);
      return false;
    }
  };
}
