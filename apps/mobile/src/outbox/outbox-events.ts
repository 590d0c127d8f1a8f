// These shapes are stored on phones. A later release must still read and send every one of them.
import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { Position } from "@tidyshift/domain/schemas/fields";

export type EventDetails =
  | { type: "clockIn"; position: Position | null; reason?: string }
  | {
      type: "clockOut";
      timeEntryId: string;
      position: Position | null;
      finishNote: string;
    }
  | { type: "breakStart"; timeEntryId: string }
  | { type: "breakEnd"; timeEntryId: string; breakId: string }
  | { type: "checklist"; label: string; isDone: boolean }
  | { type: "finishPhoto"; photoId: string }
  | { type: "finishPhotoRemoval"; photoId: string }
  | {
      type: "damageReport";
      photoIds: string[];
      description: string;
      severity: DamageReport["severity"];
      position: Position | null;
    };

export type OutboxEvent = EventDetails & {
  /** Also the id of the time entry, break or damage report that the event creates. */
  id: string;
  companyId: string;
  shiftId: string;
  siteId: string;
  siteName: string;
  /** By the phone's clock plus `clockOffsetSeconds`, so that queued and live events of one entry agree. */
  occurredAt: string;
  /** The server's time minus the phone's, as last measured before the event. */
  clockOffsetSeconds: number;
  wasOffline: boolean;
};

/** The photos that must be uploaded before the event is sent. */
export function listUploadedPhotoIds(event: EventDetails): string[] {
  if (event.type === "damageReport") {
    return event.photoIds;
  }
  return event.type === "finishPhoto" ? [event.photoId] : [];
}

/** Events of one scope are sent in order. Photos have their own, so that a stalled upload delays no clock event. */
export function getEventScope(event: EventDetails): "clock" | "photos" {
  return event.type === "finishPhotoRemoval" ||
    listUploadedPhotoIds(event).length > 0
    ? "photos"
    : "clock";
}
