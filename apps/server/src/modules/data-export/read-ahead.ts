import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { open, rm, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Readable } from "node:stream";

const READ_CHUNK_BYTES = 64 * 1024;

/** The file has no name, so the system frees it when it is closed or the process ends. */
async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = join(tmpdir(), `tidyshift-export-${randomUUID()}`);
  const file = await open(filePath, "ax+", 0o600);
  await rm(filePath);
  return file;
}

/**
 * Yields the bytes of the stream that `createSource` returns. While `shouldReadAhead` returns true, the stream is
 * read into a temporary file at its own speed, however slow the consumer is.
 */
export async function* readAhead(
  createSource: () => Readable,
  shouldReadAhead: () => boolean,
): AsyncGenerator<Buffer> {
  const file = await openTemporaryFile();
  const source = createSource();
  const events = new EventEmitter();
  const progress = { writtenBytes: 0, isWriting: true };

  async function writeFile(): Promise<void> {
    const chunks: AsyncIterable<Buffer> = source.iterator({
      destroyOnReturn: false,
    });
    try {
      for await (const chunk of chunks) {
        await file.appendFile(chunk);
        progress.writtenBytes += chunk.length;
        events.emit("progress");
        if (!shouldReadAhead()) {
          break;
        }
      }
    } catch (error) {
      source.destroy(error as Error);
    }
    progress.isWriting = false;
    events.emit("progress");
  }

  // An error stays on `source`, and is thrown when the consumer reaches it.
  source.on("error", () => undefined);
  const writing = writeFile();
  try {
    let position = 0;
    while (progress.isWriting || position < progress.writtenBytes) {
      const length = Math.min(
        progress.writtenBytes - position,
        READ_CHUNK_BYTES,
      );
      if (length === 0) {
        await once(events, "progress");
        continue;
      }
      const { buffer, bytesRead } = await file.read(Buffer.alloc(length), {
        position,
      });
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
    yield* source as AsyncIterable<Buffer>;
  } finally {
    source.destroy();
    await writing;
    await file.close();
  }
}
