import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { FakeClock } from "@tidyshift/fakes/fake-clock";
import type { Transaction } from "@tidyshift/server/db/database";
import type { RequestContext } from "@tidyshift/server/http/context";
import { writePhotoFiles } from "@tidyshift/server/modules/photos/photo-files";
import {
  type PhotoImages,
  processPhoto,
} from "@tidyshift/server/modules/photos/photo-processing";
import { recordUpload } from "@tidyshift/server/modules/photos/photos.service";
import type { PhotoStore } from "@tidyshift/server/ports/photo-store";

export const DEMO_COMPANY_ID = "b1157a70-0000-4000-8000-000000000001";

export interface SeedContext {
  transaction: Transaction;
  photoStore: PhotoStore;
  clock: FakeClock;
  contextsByEmail: Map<string, RequestContext>;
  idsByRecord: Map<object, string>;
  imagesByPhotoName: Map<string, PhotoImages>;
}

/** One user's action in the company's history. */
export interface SeedStep {
  at: Date;
  email: string;
  run: (context: RequestContext) => Promise<unknown>;
}

/** Returns the id of a demo member, client or site, and generates it on first use. */
export function getRecordId(
  { idsByRecord }: SeedContext,
  record: object,
): string {
  const id = idsByRecord.get(record) ?? randomUUID();
  idsByRecord.set(record, id);
  return id;
}

/** Returns the context that a request by `email` would have at the fake clock's time. */
export function getRequestContext(
  { contextsByEmail, clock }: SeedContext,
  email: string,
): RequestContext {
  const context = contextsByEmail.get(email);
  if (context === undefined) {
    throw new Error(
      `email must belong to a user who has joined the demo company, received ${email}`,
    );
  }
  return { ...context, now: clock.now() };
}

/** Runs the steps up to `endTime` in chronological order. */
export async function runSteps(
  seed: SeedContext,
  steps: SeedStep[],
  endTime: Date,
): Promise<void> {
  const dueSteps = steps
    .filter(({ at }) => at <= endTime)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
  for (const { at, email, run } of dueSteps) {
    seed.clock.setTime(at);
    await run(getRequestContext(seed, email));
  }
}

async function loadImages(
  { imagesByPhotoName }: SeedContext,
  photoName: string,
): Promise<PhotoImages> {
  const fileUrl = new URL(
    `../../../fakes/assets/${photoName}.jpg`,
    import.meta.url,
  );
  const images =
    imagesByPhotoName.get(photoName) ??
    (await processPhoto(await readFile(fileUrl)));
  imagesByPhotoName.set(photoName, images);
  return images;
}

/** Returns the ids of the new photos. */
export async function uploadPhotos(
  seed: SeedContext,
  context: RequestContext,
  photoNames: string[],
): Promise<string[]> {
  const photoIds: string[] = [];
  for (const photoName of photoNames) {
    const photoId = randomUUID();
    const { storageId } = await writePhotoFiles(
      seed.photoStore,
      DEMO_COMPANY_ID,
      await loadImages(seed, photoName),
    );
    await recordUpload(context, photoId, storageId);
    photoIds.push(photoId);
  }
  return photoIds;
}
