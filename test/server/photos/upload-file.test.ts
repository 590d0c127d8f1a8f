import { existsSync } from "node:fs";
import { Readable } from "node:stream";
import { withUploadFile } from "@tidyshift/server/modules/photos/upload-file";
import { expect, test, vi } from "vitest";

test.for([
  ["succeeded", () => Promise.resolve()],
  ["failed", () => Promise.reject(new Error("Invalid photo"))],
])("deletes the temporary file once the work has %s", async ([, runWork]) => {
  const work = vi.fn(runWork);

  await Promise.allSettled([withUploadFile(Readable.from(["bytes"]), work)]);

  const [filePath] = work.mock.lastCall;
  expect(existsSync(filePath)).toBe(false);
});

test("reports an interrupted body as the client's error", async () => {
  const body = new Readable({
    read: () => body.destroy(new Error("aborted")),
  });

  await expect(withUploadFile(body, vi.fn())).rejects.toMatchObject({
    code: "validation_failed",
  });
});
