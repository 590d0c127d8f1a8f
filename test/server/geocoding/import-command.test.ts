import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect } from "vitest";
import { geocodeAddress, writeAddressFile } from "../../support/address-files";
import { test } from "../../support/server-test";

const HEADER = "LON,LAT,NUMBER,STREET,CITY";

function runImportCommand(databaseUrl, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [
      "--import",
      "tsx",
      "apps/server/src/import-addresses.ts",
      ...commandArguments,
    ],
    { env: { DATABASE_URL: databaseUrl } },
  );
}

test("prints progress, then the totals and the skipped lines", async ({
  server,
}) => {
  const rows = Array.from(
    { length: 6000 },
    (_value, index) => `16,45,${index + 1},Ilica,Zagreb`,
  );
  const path = await writeAddressFile(
    [HEADER, ...rows, "16,45,1,,Zagreb"].join("\n"),
  );

  const { stdout } = await runImportCommand(server.databaseUrl, [path]);

  expect(stdout.trim().split("\n")).toEqual([
    expect.stringMatching(/5000 imported, 0 skipped \(\d+%\)/),
    `${path}: 6000 imported, 1 skipped`,
    "  1 skipped: STREET is empty (line 6002)",
  ]);
});

test("assigns --city to rows that have no city", async ({ server }) => {
  const path = await writeAddressFile(`${HEADER}\n16,45,1,Ilica,`);

  await runImportCommand(server.databaseUrl, ["--city", "Zagreb", path]);

  expect((await geocodeAddress(server, "Ilica 1, Zagreb")).match).toEqual({
    lat: 45,
    lng: 16,
  });
});

test("imports the other files and exits with status 1 if one is missing", async ({
  server,
}) => {
  const path = await writeAddressFile(`${HEADER}\n16,45,1,Ilica,Zagreb`);

  await expect(
    runImportCommand(server.databaseUrl, [`${path}.missing`, path]),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`${path}: 1 imported`),
    stderr: expect.stringContaining(`Cannot import ${path}.missing`),
  });
});

test("names DATABASE_URL if it is not set", async () => {
  await expect(runImportCommand("", ["addresses.csv"])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("DATABASE_URL is required"),
  });
});
