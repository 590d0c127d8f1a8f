import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createAddressGeocoder } from "@tidyshift/server/adapters/address-geocoder";
import { importAddressFiles } from "@tidyshift/server/modules/geocoding/import/address-import.service";
import { onTestFinished } from "vitest";

/** Writes a temporary file and returns its path. */
export async function writeAddressFile(content, fileName = "addresses.csv") {
  const directory = await mkdtemp(join(tmpdir(), "tidyshift-addresses-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}

/** Returns the file's report. */
export async function importAddressContent(
  server,
  content,
  { fileName, ...options } = {},
) {
  const path = await writeAddressFile(content, fileName);
  const [report] = await importAddressFiles(server.database, [path], options);
  return report;
}

/** Imports rows of "STREET,NUMBER,POSTCODE,CITY" at positions 1 km apart, and returns the positions. */
export async function importAddresses(server, rows) {
  const positions = rows.map((_row, index) => ({
    lat: 45 + index / 100,
    lng: 16,
  }));
  const lines = positions.map(
    ({ lat, lng }, index) => `${lng},${lat},${rows[index]}`,
  );
  await importAddressContent(
    server,
    ["LON,LAT,STREET,NUMBER,POSTCODE,CITY", ...lines].join("\n"),
  );
  return positions;
}

/** Uses the production geocoder on the server's database. */
export function geocodeAddress(server, address) {
  return createAddressGeocoder(server.database).geocode(address);
}
