import { MAX_PHOTO_PIXELS } from "@tidyshift/domain/limits";
import type { PhotoSize } from "@tidyshift/domain/schemas/photos";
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

export type PhotoImages = Record<PhotoSize, Buffer>;

function throwInvalidPhotoError(): never {
  throw new ApiError(
    "invalid_photo",
    "The request body must be a complete JPEG, PNG or WebP image",
  );
}

/** sharp omits EXIF and all other metadata from its output. */
function encodeJpeg(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  // Some phone cameras write JPEG files that decode correctly but with warnings.
  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(MAX_EDGE_PIXELS[size], MAX_EDGE_PIXELS[size], {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Validates an upload and converts it to upright JPEG images without metadata. */
export async function processPhoto(bytes: Buffer): Promise<PhotoImages> {
  if (
    !SUPPORTED_SIGNATURE.test(bytes.toString("hex", 0, SIGNATURE_LENGTH_BYTES))
  ) {
    throwInvalidPhotoError();
  }
  const { width, height } = await sharp(bytes, {
    limitInputPixels: false,
    failOn: "error",
  })
    .metadata()
    .catch(throwInvalidPhotoError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      "photo_too_large",
      `A photo must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width} × ${height}`,
    );
  }

  const full = await encodeJpeg(bytes, "full").catch(throwInvalidPhotoError);
  return { full, thumbnail: await encodeJpeg(full, "thumbnail") };
}
