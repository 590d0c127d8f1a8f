import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

export interface ZipEntry {
  path: string;
  content: Readable;
  isCompressible: boolean;
}

/**
 * Reads one entry at a time, as fast as the result is consumed. If an entry fails, the result is destroyed
 * with its error, so that a partial archive never looks complete. Destroying the result stops the reading.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  let currentContent: Readable | undefined;
  output.once("close", () => currentContent?.destroy());

  async function addEntries(): Promise<void> {
    for await (const { path, content, isCompressible } of entries) {
      if (output.destroyed) {
        content.destroy();
        return;
      }
      currentContent = content;
      zipFile.addReadStream(content, path, { compress: isCompressible });
      await finished(content);
    }
    zipFile.end();
  }

  addEntries().catch((error: unknown) => output.destroy(error as Error));
  return output;
}
