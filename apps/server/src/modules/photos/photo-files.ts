// These functions call the photo store, so they run outside database transactions.
import { randomUUID } from "node:crypto";
import type { Readable } from "node:stream";
import { PHOTO_SIZES, type PhotoSize } from "@tidyshift/domain/schemas/photos";
import type { FastifyReply } from "fastify";
import { ApiError } from "../../http/api-error";
import {
  PhotoFileNotFoundError,
  type PhotoKey,
  type PhotoStore,
} from "../../ports/photo-store";
import type { PhotoImages } from "./photo-processing";
import type { PhotoRow } from "./photos.repository";

type PhotoLocation = Pick<PhotoRow, "companyId" | "storageId">;

function toPhotoKey(
  { companyId, storageId }: PhotoLocation,
  size: PhotoSize,
): PhotoKey {
  return { companyId, fileName: `${storageId}-${size}.jpg` };
}

function rethrowStoreError(error: unknown): never {
  const { code, name } = error as NodeJS.ErrnoException;
  throw error instanceof PhotoFileNotFoundError
    ? error
    : new ApiError(
        "service_unavailable",
        `The photo store is unavailable (${code ?? name})`,
      );
}

export async function writePhotoFiles(
  photoStore: PhotoStore,
  companyId: string,
  images: PhotoImages,
): Promise<PhotoLocation> {
  const location = { companyId, storageId: randomUUID() };
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      photoStore.writeFile(toPhotoKey(location, size), images[size]),
    ),
  ).catch(rethrowStoreError);
  return location;
}

export async function deletePhotoFiles(
  photoStore: PhotoStore,
  location: PhotoLocation,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      photoStore.deleteFile(toPhotoKey(location, size)),
    ),
  );
}

/** Resolves to a stream of JPEG bytes. */
export function openPhoto(
  photoStore: PhotoStore,
  location: PhotoLocation,
  size: PhotoSize,
): Promise<Readable> {
  return photoStore
    .openFile(toPhotoKey(location, size))
    .catch(rethrowStoreError);
}

/** The caller must have authorized the read. */
export async function sendPhoto(
  reply: FastifyReply,
  photoStore: PhotoStore,
  location: PhotoLocation,
  size: PhotoSize,
): Promise<void> {
  const stream = await openPhoto(photoStore, location, size);
  await reply.type("image/jpeg").send(stream);
}
