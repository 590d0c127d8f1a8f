import { photoSchema, type PhotoSize } from "@tidyshift/domain/schemas/photos";
import {
  readFileResponse,
  rejectAsRequestError,
  TRANSFER_TIMEOUT_MILLISECONDS,
} from "../../api/api-client";
import { ApiError, NetworkError } from "../../api/api-error";
import type { Session } from "../../auth/session";
import type { Bytes } from "../../ports/photos";
import type { Ports } from "../../ports/ports";

interface PhotoAddress {
  companyId: string;
  photoId: string;
}

function getPhotoUrl(
  { apiUrl }: Session,
  { companyId, photoId }: PhotoAddress,
): string {
  return `${apiUrl}/v1/companies/${companyId}/photos/${photoId}`;
}

function hasJpegEndMarker(bytes: Bytes): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

/** Repeating an upload changes nothing. */
export async function uploadPhoto(
  session: Session,
  address: PhotoAddress,
  bytes: Bytes,
): Promise<void> {
  const response = await session
    .fetch(getPhotoUrl(session, address), {
      method: "PUT",
      headers: { "content-type": "image/jpeg" },
      body: bytes,
      signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MILLISECONDS),
    })
    .catch(rejectAsRequestError);
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok || !photoSchema.safeParse(body).success) {
    throw new ApiError(response.status, body);
  }
}

/** Returns the URI of the photo's file on the phone, and downloads it first if there is none. A photo never changes. */
export async function loadPhoto(
  { queuedPhotos, cachedPhotos }: Ports,
  session: Session,
  { companyId, photoId }: PhotoAddress,
  size: PhotoSize,
): Promise<string> {
  const name = size === "full" ? photoId : `${photoId}-${size}`;
  const existingUri =
    cachedPhotos.findUri(name) ??
    cachedPhotos.findUri(photoId) ??
    queuedPhotos.findUri(photoId);
  if (existingUri !== null) {
    return existingUri;
  }
  const bytes = await readFileResponse(
    session.transferApi.GET("/v1/companies/{companyId}/photos/{id}", {
      params: { path: { companyId, id: photoId }, query: { size } },
      parseAs: "arrayBuffer",
    }),
  );
  // Photos have no Content-Length, and a partial one would stay in the cache.
  if (!hasJpegEndMarker(bytes)) {
    throw new NetworkError(
      `The response for photo ${photoId} is not a complete JPEG`,
    );
  }
  return cachedPhotos.write(name, bytes);
}
