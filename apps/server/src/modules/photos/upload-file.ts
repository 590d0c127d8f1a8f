import { randomUUID } from "node:crypto";
import { lstat, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { MAX_PHOTO_BYTES } from "@tidyshift/domain/limits";
import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { ApiError } from "../../http/api-error";

const FILE_NAME_PREFIX = "tidyshift-upload-";
/** Far longer than any request, because other server processes share the directory. */
const MAX_FILE_AGE_SECONDS = DAY_SECONDS;

async function* readLimitedBody(body: Readable): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // Destroying the body would close the connection before the client has received the error.
  const chunks: AsyncIterable<Buffer> = body.iterator({
    destroyOnReturn: false,
  });
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_PHOTO_BYTES) {
      throw new ApiError(
        "payload_too_large",
        `The request body exceeds ${MAX_PHOTO_BYTES} bytes`,
      );
    }
    yield chunk;
  }
}

/** Stores `body` in a temporary file while `work` runs, so that slow and waiting uploads take no memory. */
export async function withUploadFile(
  body: Readable,
  work: (filePath: string) => Promise<void>,
): Promise<void> {
  const filePath = join(tmpdir(), `${FILE_NAME_PREFIX}${randomUUID()}`);
  try {
    await writeFile(filePath, readLimitedBody(body), { mode: 0o600 });
    await work(filePath);
  } catch (error) {
    // A phone that loses its connection is no server error.
    throw error === body.errored
      ? new ApiError("validation_failed", "The request body is incomplete")
      : error;
  } finally {
    // Discards the rest of a refused body.
    body.resume();
    await rm(filePath, { force: true });
  }
}

/** Deletes the temporary files that a killed process has left. */
export async function deleteStaleUploadFiles(): Promise<void> {
  // Modification times come from the system clock, not from the Clock port.
  const modifiedBefore = addSeconds(new Date(), -MAX_FILE_AGE_SECONDS);
  const filePaths = (await readdir(tmpdir()))
    .filter((fileName) => fileName.startsWith(FILE_NAME_PREFIX))
    .map((fileName) => join(tmpdir(), fileName));
  // A failure is expected: another process may delete a file first, or another system user may own it.
  await Promise.allSettled(
    filePaths.map(async (filePath) => {
      const { mtime } = await lstat(filePath);
      if (mtime < modifiedBefore) {
        await rm(filePath);
      }
    }),
  );
}
