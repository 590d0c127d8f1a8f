import { randomUUID } from "node:crypto";

/** A PNG of 8 × 6 pixels. */
export const TEST_PHOTO_BYTES = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNgaGjAjgZSAgD5WTAB5jQfiAAAAABJRU5ErkJggg==",
  "base64",
);

/** Returns the id of the uploaded, unattached photo. */
export async function uploadTestPhoto(
  user,
  {
    id = randomUUID(),
    bytes = TEST_PHOTO_BYTES,
    contentType = "image/png",
  } = {},
) {
  const photo = await user.put(`/photos/${id}`, bytes, { contentType });
  return photo.id;
}
