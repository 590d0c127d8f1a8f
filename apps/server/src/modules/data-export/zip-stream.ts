import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { constants } from "node:zlib";
import { ZipFile } from "yazl";

/** The consumer reads the whole buffer at once, and each read costs it a system call. */
const OUTPUT_BUFFER_BYTES = 128 * 1024;

export interface ZipEntry {
  path: string;
  content: Readable;
  isCompressible: boolean;
}

/** Resolves once the entry has been read, and rejects if the archive's stream is destroyed. */
export type AddZipEntry = (entry: ZipEntry) => Promise<void>;

/**
 * Reads one entry at a time, as fast as the result is consumed. If `addEntries` fails, the result is destroyed
 * with its error, so that a partial archive never looks complete.
 */
export function createZipStream(
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(
    new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES }),
  );
  let currentContent: Readable | undefined;
  output.once("close", () => currentContent?.destroy());

  async function addEntry({
    path,
    content,
    isCompressible,
  }: ZipEntry): Promise<void> {
    currentContent = content;
    if (output.destroyed) {
      content.destroy();
    } else {
      zipFile.addReadStream(content, path, {
        compressionLevel: isCompressible
          ? constants.Z_BEST_SPEED
          : constants.Z_NO_COMPRESSION,
      });
    }
    await finished(content);
  }

  addEntries(addEntry).then(
    () => zipFile.end(),
    (error: unknown) => output.destroy(error as Error),
  );
  return output;
}
