import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { MAX_PHOTO_PIXELS } from "@tidyshift/domain/limits";
import type { PhotoSize } from "@tidyshift/domain/schemas/photos";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "../../http/api-error";

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = {
  full: 2048,
  thumbnail: 480,
};
const JPEG_QUALITY = 82;

// The leading bytes of JPEG, PNG and WebP in hexadecimal. sharp would also parse SVG, TIFF and other formats.
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_LENGTH_BYTES = 12;

// Decoding a large image can take hundreds of megabytes, and the app's photos must not wait for it.
// Together the queues leave one of Node's four worker threads free for token checks and file access.
const MAX_SMALL_IMAGE_PIXELS = MAX_EDGE_PIXELS.full ** 2;
const queueSmallImage = pLimit(2);
const queueLargeImage = pLimit(1);

/** The image's bytes, or the path of its file. */
type PhotoSource = Buffer | string;

export type PhotoImages = Record<PhotoSize, Buffer>;

function throwInvalidPhotoError(): never {
  throw new ApiError(
    "invalid_photo",
    "The request body must be a complete JPEG, PNG or WebP image",
  );
}

/** sharp omits EXIF and all other metadata from its output. */
function encodeJpeg(source: PhotoSource, size: PhotoSize): Promise<Buffer> {
  // Some phone cameras write JPEG files that decode correctly but with warnings.
  return (
    sharp(source, { autoOrient: true, failOn: "error" })
      .resize(MAX_EDGE_PIXELS[size], MAX_EDGE_PIXELS[size], {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      // Optimal Huffman tables would nearly double the conversion time.
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toBuffer()
  );
}

async function hasSupportedSignature(source: PhotoSource): Promise<boolean> {
  const bytes = Buffer.isBuffer(source)
    ? source
    : await buffer(createReadStream(source, { end: SIGNATURE_LENGTH_BYTES }));
  return SUPPORTED_SIGNATURE.test(
    bytes.toString("hex", 0, SIGNATURE_LENGTH_BYTES),
  );
}

async function readPixelCount(source: PhotoSource): Promise<number> {
  const { width, height } = await sharp(source, {
    limitInputPixels: false,
    failOn: "error",
  })
    .metadata()
    .catch(throwInvalidPhotoError);
  return width * height;
}

/** Validates an upload and converts it to upright JPEG images without metadata. */
export async function processPhoto(source: PhotoSource): Promise<PhotoImages> {
  // No image is converted twice, so sharp's cache would only keep memory and deleted files in use.
  sharp.cache(false);

  if (!(await hasSupportedSignature(source))) {
    throwInvalidPhotoError();
  }
  const pixelCount = await readPixelCount(source);
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      "photo_too_large",
      `A photo must have at most ${MAX_PHOTO_PIXELS} pixels, received ${pixelCount}`,
    );
  }

  const queueImage =
    pixelCount > MAX_SMALL_IMAGE_PIXELS ? queueLargeImage : queueSmallImage;
  const [full, thumbnail] = await Promise.all([
    queueImage(() => encodeJpeg(source, "full")),
    queueImage(() => encodeJpeg(source, "thumbnail")),
  ]).catch(throwInvalidPhotoError);
  return { full, thumbnail };
}
