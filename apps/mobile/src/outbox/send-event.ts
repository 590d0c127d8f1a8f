import { addSeconds } from "@tidyshift/domain/rules/instants";
import { idSchema } from "@tidyshift/domain/schemas/fields";
import { proofOfServiceSchema } from "@tidyshift/domain/schemas/proof-of-service";
import { z } from "zod";
import {
  readResponse,
  type ApiClient,
  type ApiResult,
} from "../api/api-client";
import type { Session } from "../auth/session";
import { uploadPhoto } from "../features/photos/photo-transfer";
import type { Ports } from "../ports/ports";
import { listUploadedPhotoIds, type OutboxEvent } from "./outbox-events";

function requestEvent(
  api: ApiClient,
  event: OutboxEvent,
  sentAt: string,
): Promise<ApiResult<unknown>> {
  const { id, companyId, shiftId, siteId, occurredAt } = event;
  const timestamps = { occurredAt, sentAt, offlineQueued: event.wasOffline };
  const shiftPath = { companyId, id: shiftId };

  switch (event.type) {
    case "clockIn":
      return api.POST("/v1/companies/{companyId}/shifts/{id}/clock-in", {
        params: { path: shiftPath },
        body: {
          ...timestamps,
          id,
          position: event.position,
          reason: event.reason,
        },
      });
    case "clockOut":
      return api.POST("/v1/companies/{companyId}/time-entries/{id}/clock-out", {
        params: { path: { companyId, id: event.timeEntryId } },
        body: {
          ...timestamps,
          position: event.position,
          finishNote: event.finishNote,
        },
      });
    case "breakStart":
      return api.POST("/v1/companies/{companyId}/time-entries/{id}/breaks", {
        params: { path: { companyId, id: event.timeEntryId } },
        body: { ...timestamps, id },
      });
    case "breakEnd":
      return api.POST(
        "/v1/companies/{companyId}/time-entries/{id}/breaks/{breakId}/end",
        {
          params: {
            path: { companyId, id: event.timeEntryId, breakId: event.breakId },
          },
          body: timestamps,
        },
      );
    case "checklist":
      return api.POST(
        "/v1/companies/{companyId}/shifts/{id}/checklist-events",
        {
          params: { path: shiftPath },
          body: { ...timestamps, id, label: event.label, isDone: event.isDone },
        },
      );
    case "finishPhoto":
      return api.PUT(
        "/v1/companies/{companyId}/shifts/{id}/finish-photos/{photoId}",
        {
          params: { path: { ...shiftPath, photoId: event.photoId } },
          body: timestamps,
        },
      );
    case "finishPhotoRemoval":
      return api.DELETE(
        "/v1/companies/{companyId}/shifts/{id}/finish-photos/{photoId}",
        {
          params: {
            path: { ...shiftPath, photoId: event.photoId },
            query: { queuedAt: timestamps.occurredAt },
          },
        },
      );
    case "damageReport": {
      const { photoIds, description, severity, position } = event;
      return api.POST("/v1/companies/{companyId}/damage-reports", {
        params: { path: { companyId } },
        body: {
          ...timestamps,
          id,
          siteId,
          shiftId,
          photoIds,
          description,
          severity,
          position,
        },
      });
    }
  }
}

const acknowledgementSchema = z.union([
  z.object({ id: idSchema }),
  proofOfServiceSchema,
]);

/**
 * Uploads the event's photos, sends the event and returns the server's response.
 * Every attempt uploads them again, because the server deletes a photo that stays unattached.
 */
export async function sendEvent(
  { clock, queuedPhotos }: Pick<Ports, "clock" | "queuedPhotos">,
  session: Session,
  event: OutboxEvent,
): Promise<unknown> {
  // A file is missing if the app was killed between deleting it and storing the acknowledgement.
  const photoIds = listUploadedPhotoIds(event).filter(
    (photoId) => queuedPhotos.findUri(photoId) !== null,
  );
  for (const photoId of photoIds) {
    await uploadPhoto(
      session,
      { companyId: event.companyId, photoId },
      await queuedPhotos.read(photoId),
    );
  }

  const sentAt = addSeconds(clock.now(), event.clockOffsetSeconds);
  const response = await readResponse(
    requestEvent(session.api, event, sentAt.toISOString()),
  );
  // A Wi-Fi sign-in page also answers with status 200.
  acknowledgementSchema.parse(response);
  photoIds.forEach(queuedPhotos.remove);
  return response;
}
