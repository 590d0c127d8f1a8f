import { existsSync } from "node:fs";
import { utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { addSeconds, HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { afterEach, expect, vi } from "vitest";
import { test } from "../../support/server-test";
import { createTemporaryDirectory } from "../../support/temporary-directory";

afterEach(() => vi.unstubAllEnvs());

/** Writes the file to a new directory, which becomes the process's temporary directory. */
async function createTemporaryFile(fileName, ageHours) {
  const directory = await createTemporaryDirectory();
  vi.stubEnv("TMPDIR", directory);
  const filePath = join(directory, fileName);
  const modifiedAt = addSeconds(new Date(), -ageHours * HOUR_SECONDS);
  await writeFile(filePath, "bytes");
  await utimes(filePath, modifiedAt, modifiedAt);
  return filePath;
}

test("deletes an upload file that is 25 hours old", async ({ server }) => {
  const filePath = await createTemporaryFile("tidyshift-upload-1", 25);

  await server.runJobs();

  expect(existsSync(filePath)).toBe(false);
});

test("keeps an upload file that is 23 hours old", async ({ server }) => {
  const filePath = await createTemporaryFile("tidyshift-upload-1", 23);

  await server.runJobs();

  expect(existsSync(filePath)).toBe(true);
});

test("keeps another program's file that is 25 hours old", async ({
  server,
}) => {
  const filePath = await createTemporaryFile("other-upload-1", 25);

  await server.runJobs();

  expect(existsSync(filePath)).toBe(true);
});
