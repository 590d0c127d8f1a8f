import { PassThrough, Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { readAhead } from "@tidyshift/server/modules/data-export/read-ahead";
import { expect, onTestFinished, test, vi } from "vitest";

function createSource() {
  return Readable.from(
    ["one ", "two ", "three"].map((word) => Buffer.from(word)),
  );
}

test.for([true, false])(
  "yields every byte in order when shouldReadAhead returns %s",
  async (shouldReadAhead) => {
    const chunks = readAhead(createSource, () => shouldReadAhead);

    expect(await text(chunks)).toBe("one two three");
  },
);

test("reads the whole source while the consumer is paused", async () => {
  const source = createSource();
  const chunks = readAhead(
    () => source,
    () => true,
  );
  onTestFinished(() => chunks.return());

  await chunks.next();

  await vi.waitFor(() => expect(source.readableEnded).toBe(true));
});

test("passes an error of the source to the consumer", async () => {
  const source = new Readable({
    read: () => source.destroy(new Error("Connection lost")),
  });

  await expect(
    text(
      readAhead(
        () => source,
        () => true,
      ),
    ),
  ).rejects.toThrow("Connection lost");
});

test("destroys the source when the consumer stops", async () => {
  const source = new PassThrough();
  source.write("one");
  const chunks = readAhead(
    () => source,
    () => true,
  );
  await chunks.next();

  await chunks.return();

  expect(source.destroyed).toBe(true);
});
