import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import { deletePhotoFiles } from "./photo-files";
import { deleteUnattachedPhoto } from "./photos.repository";

const UNATTACHED_RETENTION_SECONDS = 30 * DAY_SECONDS;
const MAX_PHOTOS_PER_RUN = 100;

/**
 * Deletes photos that were never attached to a record. This loses none of a queued event, because the outbox keeps
 * its files until the event is acknowledged, and uploads them again before each attempt.
 */
export async function purgeUnattachedPhotos({
  database,
  clock,
  photoStore,
}: Dependencies): Promise<void> {
  const uploadedBefore = addSeconds(clock.now(), -UNATTACHED_RETENTION_SECONDS);
  for (let photoCount = 0; photoCount < MAX_PHOTOS_PER_RUN; photoCount += 1) {
    // The row is deleted first, so that a recorded photo always has its files.
    const photo = await deleteUnattachedPhoto(database, uploadedBefore);
    if (photo === undefined) {
      return;
    }
    await deletePhotoFiles(photoStore, photo);
  }
}
