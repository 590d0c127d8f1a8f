import { once } from "node:events";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { createZipStream } from "@tidyshift/server/modules/data-export/zip-stream";
import { expect, test, vi } from "vitest";

const ENTRY_BYTES = 100_000;

test("reads only a few entries ahead of a slow consumer", async () => {
  let openedEntryCount = 0;
  async function addEntries(addEntry) {
    while (openedEntryCount++ < 200) {
      await addEntry({
        path: `${openedEntryCount}.jpg`,
        content: Readable.from(Buffer.alloc(ENTRY_BYTES)),
        isCompressible: false,
      });
    }
  }
  let consumedBytes = 0;
  let maxBufferedEntryCount = 0;

  for await (const chunk of createZipStream(addEntries)) {
    consumedBytes += chunk.length;
    await setImmediate();
    maxBufferedEntryCount = Math.max(
      maxBufferedEntryCount,
      openedEntryCount - consumedBytes / ENTRY_BYTES,
    );
  }

  expect(maxBufferedEntryCount).toBeLessThan(10);
});

test("closes the current entry when the download is canceled", async () => {
  const content = new Readable({
    read: () => content.push(Buffer.alloc(ENTRY_BYTES)),
  });
  const zipStream = createZipStream((addEntry) =>
    addEntry({ path: "endless.jpg", content, isCompressible: false }),
  );
  await once(zipStream, "readable");

  zipStream.destroy();

  await vi.waitFor(() => expect(content.destroyed).toBe(true));
});
