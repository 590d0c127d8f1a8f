import { readFile } from "node:fs/promises";
import { uploadTestPhoto } from "./photos";

/** Uploads dev/fakes/assets/<name>.jpg and returns the photo's id. */
export async function uploadDrawing(user, name) {
  const bytes = await readFile(`dev/fakes/assets/${name}.jpg`);
  return uploadTestPhoto(user, { bytes, contentType: "image/jpeg" });
}
