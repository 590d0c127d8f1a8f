import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import { lockKey } from "../../db/locks";
import { ApiError } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import {
  insertPhoto,
  listAttachedPhotos,
  markOtherSitePhotosRemoved,
  updateLastUploadTime,
  updatePhotoAttachments,
  type PhotoTarget,
} from "./photos.repository";

/** Returns false unless the actor has already uploaded `photoId`. Throws if the actor may not upload it. */
export async function recordRepeatedUpload(
  { transaction, actor, now }: RequestContext,
  photoId: string,
): Promise<boolean> {
  requireRole(actor, MEMBER_ROLES);
  const photo = await updateLastUploadTime(transaction, photoId, now);
  if (photo !== undefined && photo.uploadedBy !== actor.memberId) {
    throw new ApiError("id_conflict", "id is already used by another photo");
  }
  return photo !== undefined;
}

/** Returns false if a concurrent request has recorded `photoId` first. */
export async function recordUpload(
  context: RequestContext,
  photoId: string,
  storageId: string,
): Promise<boolean> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  await lockKey(transaction, photoId);
  if (await recordRepeatedUpload(context, photoId)) {
    return false;
  }
  await insertPhoto(transaction, {
    id: photoId,
    storageId,
    uploadedBy: actor.memberId,
    createdAt: now,
    lastUploadedAt: now,
  });
  return true;
}

async function attachPhotosInOrder(
  { transaction, actor }: RequestContext,
  target: PhotoTarget,
  photoIds: string[],
): Promise<void> {
  requireRole(actor, MEMBER_ROLES);
  const attachedIds = await updatePhotoAttachments(
    transaction,
    target,
    photoIds,
    actor.memberId,
  );
  const unavailableIds = photoIds.filter((id) => !attachedIds.includes(id));
  if (unavailableIds.length > 0) {
    throw new ApiError(
      "photo_unavailable",
      `photoIds must be unattached photos that the caller uploaded, received ${unavailableIds.join(", ")}`,
      { photoIds: unavailableIds },
    );
  }
}

/**
 * Appends `photoIds` to the photos of `target`; one that is already there keeps its index.
 * The caller locks the record, limits the photo count and records the activity event.
 */
export async function attachPhotos(
  context: RequestContext,
  target: PhotoTarget,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) {
    return;
  }
  const existingPhotos = await listAttachedPhotos(context.transaction, target);
  await attachPhotosInOrder(context, target, [
    ...existingPhotos.map(({ id }) => id),
    ...photoIds,
  ]);
}

/**
 * Makes `photoIds` the site's photos; the caller has the same duties as for `attachPhotos`.
 * A removed photo can return to this site only, so that a form opened before the removal still saves.
 */
export async function replaceSitePhotos(
  context: RequestContext,
  siteId: string,
  photoIds: string[],
): Promise<void> {
  await markOtherSitePhotosRemoved(
    context.transaction,
    siteId,
    photoIds,
    context.now,
  );
  await attachPhotosInOrder(context, { siteId }, photoIds);
}
