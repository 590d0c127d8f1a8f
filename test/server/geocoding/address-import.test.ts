import { gzipSync } from "node:zlib";
import { expect } from "vitest";
import {
  geocodeAddress,
  importAddressContent,
} from "../../support/address-files";
import { test } from "../../support/server-test";

const HEADER =
  "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH";
const ROW = "15.5,45.5,7,Radnička cesta,,Zagreb,,,10000,,";
const CSV = `${HEADER}\n${ROW}\n`;
const FEATURE = JSON.stringify({
  type: "Feature",
  properties: {
    number: 7,
    street: "Radnička cesta",
    city: "Zagreb",
    region: null,
    postcode: "10000",
  },
  geometry: { type: "Point", coordinates: [15.5, 45.5] },
});
const ADDRESS = "Radnička cesta 7, 10000 Zagreb";
const POSITION = { lat: 45.5, lng: 15.5 };

function listHouses(server) {
  return server.database
    .selectFrom("addressHouse")
    .select(["lat", "lng"])
    .execute();
}

test.for([
  ["CSV", CSV],
  ["CSV with a byte-order mark and CRLF", `\ufeff${HEADER}\r\n${ROW}\r\n`],
  [
    "CSV with semicolons and decimal commas",
    CSV.replaceAll(",", ";").replaceAll(".", ","),
  ],
  [
    "CSV with a title and a lower-case header",
    `Addresses\n\n${HEADER.toLowerCase()}\n${ROW}`,
  ],
  [
    "CSV with numbers written as floats",
    CSV.replace(",7,", ",7.0,").replace("10000", "10000.0"),
  ],
  ["CSV without its empty last values", CSV.replace(/,,\n$/, "")],
  ["line-delimited GeoJSON", `${FEATURE}\n`],
  [
    "a FeatureCollection with one feature per line",
    `{"features": [\n${FEATURE},\n${FEATURE}\n]}`,
  ],
  ["gzipped GeoJSON", gzipSync(FEATURE), "addresses.geojson.gz"],
])("imports %s", async ([, content, fileName], { server }) => {
  await importAddressContent(server, content, { fileName });

  expect((await geocodeAddress(server, ADDRESS)).match).toEqual(POSITION);
});

test.for([
  ["no position", ROW.replace("15.5,45.5", ","), "decimal degrees"],
  ["the position 0,0", ROW.replace("15.5,45.5", "0,0"), "decimal degrees"],
  [
    "projected coordinates",
    ROW.replace("15.5,45.5", "459000,5074000"),
    "decimal degrees",
  ],
  ["no street", ROW.replace("Radnička cesta", ""), "STREET"],
  ["no number", ROW.replace(",7,", ",,"), "NUMBER"],
  ["no city or postcode", ROW.replace("Zagreb,,,10000", ",,,"), "--city"],
  ["an unclosed quote", ROW.replace("Rad", '"Rad'), "quotes"],
  ["an unquoted comma", ROW.replace(" cesta", ", cesta"), "value count"],
  ["a truncated end", ROW.replace(/reb.*/, ""), "value count"],
  ["an overlong value", ROW.replace("cesta", "a".repeat(3000)), "longer"],
])(
  "skips and reports only the row with %s",
  async ([, invalidRow, expectedReason], { server }) => {
    const report = await importAddressContent(
      server,
      [HEADER, invalidRow, ROW].join("\n"),
    );

    expect(report).toMatchObject({
      importedRowCount: 1,
      skips: [
        {
          reason: expect.stringContaining(expectedReason),
          firstLineNumbers: [2],
        },
      ],
    });
  },
);

test("skips a Latin-1 row instead of storing a corrupt name", async ({
  server,
}) => {
  const content = Buffer.from(
    CSV.replace("Radnička cesta", "Mühlweg"),
    "latin1",
  );

  const { skips } = await importAddressContent(server, content);

  expect(skips).toMatchObject([{ reason: "text is not valid UTF-8" }]);
});

test.for([
  ["an empty file", "", "expected UTF-8 CSV"],
  [
    "other columns",
    "name,email\nAna,ana@example.com",
    "LON, LAT, NUMBER and STREET",
  ],
  ["UTF-16", Buffer.from(CSV, "utf16le"), "expected UTF-8"],
  [
    "a FeatureCollection on one line",
    `{"features":[${Array(10_000).fill(FEATURE)}]}`,
    "one feature per line",
  ],
  ["a header without rows", HEADER, "no usable address"],
  [
    "a truncated gzip file",
    gzipSync(CSV).subarray(0, 40),
    "unexpected end",
    "addresses.csv.gz",
  ],
])(
  "reports an error for %s",
  async ([, content, expectedError, fileName], { server }) => {
    const { error } = await importAddressContent(server, content, { fileName });

    expect(error).toContain(expectedError);
  },
);

test("stores no duplicate when a file is imported twice", async ({
  server,
}) => {
  await importAddressContent(server, CSV);

  await importAddressContent(server, CSV);

  expect(await listHouses(server)).toEqual([POSITION]);
});

test("replaces a position that a later import corrects", async ({ server }) => {
  await importAddressContent(server, CSV.replace("45.5", "44.5"));

  await importAddressContent(server, CSV);

  expect(await listHouses(server)).toEqual([POSITION]);
});
