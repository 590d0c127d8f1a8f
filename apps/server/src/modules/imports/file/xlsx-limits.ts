import {
  MAX_IMPORT_CELLS,
  MAX_IMPORT_UNPACKED_BYTES,
} from "@tidyshift/domain/limits";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";
import { createFileError } from "./file-error";

const MAX_ENTRY_COUNT = 2000;
const TAGS_PER_BATCH = 10_000;
const ROW_OR_CELL_TAG =
  /<(?:[^\s<>:]+:)?(?:row|c)\s(?:"[^"<]*"|'[^'<]*'|[^<>"'])*>/g;
const REFERENCE_ATTRIBUTE = /[\s:]r\s*=\s*["']([A-Z]*)([^"']*)/g;

/** "A" is 1 and "AA" is 27. */
function toColumnNumber(columnName: string): number {
  return Array.from(columnName).reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** The reader allocates every row, and every cell up to the last value, so one distant cell can exhaust the memory. */
async function countAllocatedCells(xml: string): Promise<number> {
  let rowCount = 0;
  let valueRowCount = 0;
  let valueColumnCount = 0;
  let tagCount = 0;

  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    for (const [, columnName, rowText] of tag.matchAll(REFERENCE_ATTRIBUTE)) {
      rowCount = Math.max(rowCount, Number(rowText));
      if (columnName && !tag.endsWith("/>")) {
        valueRowCount = rowCount;
        valueColumnCount = Math.max(
          valueColumnCount,
          toColumnNumber(columnName),
        );
      }
    }
    tagCount += 1;
    if (tagCount % TAGS_PER_BATCH === 0) {
      await setImmediate();
    }
  }
  if (Number.isNaN(rowCount)) {
    throw createFileError("unreadable");
  }
  return rowCount + valueRowCount * valueColumnCount;
}

/**
 * Checks the workbook's limits and returns an archive of the XML entries that were checked. The original is not
 * passed on, because the reader trusts its local headers, which can disagree with the central directory.
 */
export async function repackWithinLimits(content: Buffer): Promise<Buffer> {
  const source = await fromBufferPromise(content);
  const archive = new ZipFile();
  let unpackedBytes = 0;
  let cellCount = 0;

  for await (const entry of source.eachEntry()) {
    // yauzl fails a stream that is longer than its declared size.
    unpackedBytes += entry.uncompressedSize;
    if (
      unpackedBytes > MAX_IMPORT_UNPACKED_BYTES ||
      source.entryCount > MAX_ENTRY_COUNT
    ) {
      throw createFileError("too_large_unpacked");
    }
    if (!/\.(xml|rels)$/.test(entry.fileName)) {
      continue;
    }

    const xml = await buffer(await source.openReadStreamPromise(entry));
    cellCount += await countAllocatedCells(xml.toString());
    if (cellCount > MAX_IMPORT_CELLS) {
      throw createFileError("too_large_unpacked");
    }
    archive.addBuffer(xml, entry.fileName, { compress: false });
  }
  archive.end();
  return buffer(archive.outputStream);
}
