import { MAX_FINISH_PHOTOS } from "@tidyshift/domain/limits";
import {
  resolveEventTime,
  type DeviceTimestamps,
} from "@tidyshift/domain/rules/event-time";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { ProofOfService } from "@tidyshift/domain/schemas/proof-of-service";
import { ApiError, createNotFoundError } from "../../http/api-error";
import { requireActiveAt, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import {
  findPhoto,
  listAttachedPhotos,
  markPhotoRemoved,
} from "../photos/photos.repository";
import { attachPhotos } from "../photos/photos.service";
import { lockAssignedShift, lockShift } from "./shift-locks";
import { recordProofOfServiceActivity } from "./proof-of-service-activity";
import { toProofOfService } from "./proof-of-service-columns";
import { getProofOfServiceRow } from "./proof-of-service.repository";

/** Takes one photo, so that teammates who together exceed the limit are refused only the surplus. */
export async function addFinishPhoto(
  context: RequestContext,
  shiftId: string,
  photoId: string,
  timestamps: DeviceTimestamps,
): Promise<ProofOfService> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);
  requireActiveAt(context, resolveEventTime(timestamps, now));

  const shift = await lockAssignedShift(transaction, shiftId, actor.memberId);
  // A removed photo keeps its shift, so a repeated request does not restore it.
  const photo = await findPhoto(transaction, photoId);
  if (photo?.shiftId !== shiftId) {
    const attachedPhotos = await listAttachedPhotos(transaction, { shiftId });
    if (attachedPhotos.length >= MAX_FINISH_PHOTOS) {
      throw new ApiError(
        "too_many_photos",
        `Shift ${shiftId} already has the maximum of ${MAX_FINISH_PHOTOS} finish photos`,
      );
    }
    await attachPhotos(context, { shiftId }, [photoId]);
    await recordProofOfServiceActivity(context, "shift.photos_added", shift);
  }
  return toProofOfService(await getProofOfServiceRow(transaction, shiftId));
}

/** A cleaner removes only their own photos. */
export async function removeFinishPhoto(
  context: RequestContext,
  shiftId: string,
  photoId: string,
  queuedAt: string | undefined,
): Promise<ProofOfService> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);
  const timestamps = {
    occurredAt: queuedAt ?? now,
    sentAt: now,
    offlineQueued: queuedAt !== undefined,
  };
  requireActiveAt(context, resolveEventTime(timestamps, now));

  const shift = await lockShift(transaction, shiftId);
  const photo = await findPhoto(transaction, photoId);
  if (
    photo?.shiftId !== shiftId ||
    (actor.role === "cleaner" && photo.uploadedBy !== actor.memberId)
  ) {
    throw createNotFoundError("photo", photoId);
  }
  if (photo.removedAt === null) {
    await markPhotoRemoved(transaction, photoId, now);
    await recordProofOfServiceActivity(context, "shift.photo_removed", shift);
  }
  return toProofOfService(await getProofOfServiceRow(transaction, shiftId));
}
