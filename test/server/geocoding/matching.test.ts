import { expect } from "vitest";
import {
  geocodeAddress,
  importAddressContent,
  importAddresses,
} from "../../support/address-files";
import { test } from "../../support/server-test";

const ROWS = [
  "Poststraße,5,14467,Potsdam",
  "Poststraße,11,14467,Potsdam",
  "Dorfweg,1,14469,Potsdam",
  "Dorfweg,1,14476,Potsdam",
  "Calle San Roque,5,06008,Badajoz",
  "Ulica grada Vukovara,20,10000,Zagreb",
  "Savska cesta,26,10000,Zagreb",
  "Savska ulica,2,10360,Zagreb",
  "Rue Mercière,8,69002,Lyon",
];
const POSTSTRASSE_5 = "Poststraße 5, 14467 Potsdam";
const SAN_ROQUE_5 = "Calle San Roque 5, 06008 Badajoz";

test.for([
  ["the street is misspelt", "Posstraße 5, Potsdam", [POSTSTRASSE_5]],
  ["the city is misspelt", "Poststraße 5, Potsdm", [POSTSTRASSE_5]],
  ["the city is missing", "Poststraße 5", [POSTSTRASSE_5]],
  ["the city disagrees", "Poststraße 5, 14467 Berlin", [POSTSTRASSE_5]],
  ["the postcode disagrees", "Poststraße 5, 14469 Potsdam", [POSTSTRASSE_5]],
  [
    "a word precedes the name",
    "Alte Poststraße 5, 14467 Potsdam",
    [POSTSTRASSE_5],
  ],
  [
    "a word follows the name",
    "5 Calle San Roque Alto 06008 Badajoz",
    [SAN_ROQUE_5],
  ],
  ["the street type differs", "Avenida San Roque 5, Badajoz", [SAN_ROQUE_5]],
  [
    "the name is typed as a neighbourhood",
    "Calle Nueva, 5, San Roque, Badajoz",
    [SAN_ROQUE_5],
  ],
  [
    "the number's letter is unknown",
    "Poststraße 5 b, Potsdam",
    [POSTSTRASSE_5],
  ],
  [
    "the number is unknown",
    "Poststraße 13, Potsdam",
    ["Poststraße 11, 14467 Potsdam"],
  ],
  [
    "the address has no number",
    "Ul. grada Vukovara bb, 10000 Zagreb",
    ["Ulica grada Vukovara, 10000 Zagreb"],
  ],
  [
    "the name is colloquial",
    "Vukovarska 20, Zagreb",
    ["Ulica grada Vukovara 20, 10000 Zagreb"],
  ],
  [
    "the address is in two postcodes",
    "Dorfweg 1, Potsdam",
    ["Dorfweg 1, 14469 Potsdam", "Dorfweg 1, 14476 Potsdam"],
  ],
  [
    "the omitted street type is ambiguous",
    "Savska 26, Zagreb",
    ["Savska cesta 26, 10000 Zagreb", "Savska ulica 2, 10360 Zagreb"],
  ],
  [
    "a French street is misspelt",
    "8 rue Mercier, Lyon",
    ["8 Rue Mercière, 69002 Lyon"],
  ],
])(
  "suggests instead of pinning if %s",
  async ([, address, expectedLabels], { server }) => {
    await importAddresses(server, ROWS);

    const { match, suggestions } = await geocodeAddress(server, address);

    expect(match).toBeNull();
    expect(suggestions.map(({ label }) => label)).toEqual(expectedLabels);
  },
);

test.for([
  "Kastanienallee 5, Potsdam",
  "Potsdam",
  "5",
  "?!",
  "%' \\ {\"}",
  "東京 1",
  "a 1 ".repeat(50),
])("finds nothing for %j", async (address, { server }) => {
  await importAddresses(server, ROWS);

  expect(await geocodeAddress(server, address)).toEqual({
    match: null,
    suggestions: [],
  });
});

test.for([
  [
    "the typed postcode",
    "Dorfweg 1, 14476 Potsdam",
    ["Dorfweg,1,14476,Potsdam", "Dorfweg,1,14469,Potsdam"],
  ],
  [
    "12/1 and not 12 or 121",
    "Ilica 12/1, Zagreb",
    ["Ilica,12/1,,Zagreb", "Ilica,12,,Zagreb", "Ilica,121,,Zagreb"],
  ],
  [
    "the exact name",
    "Calle La Paz 1, Zafra",
    ["Calle La Paz,1,,Zafra", "Calle Paz,1,,Zafra"],
  ],
  ["no postcode in the data", "Ilica 1, 10000 Zagreb", ["Ilica,1,,Zagreb"]],
  ["no city in the data", "Ilica 1, 10000 Zagreb", ["Ilica,1,10000,"]],
])("pins the row with %s", async ([, address, rows], { server }) => {
  const [position] = await importAddresses(server, rows);

  expect((await geocodeAddress(server, address)).match).toEqual(position);
});

test("distinguishes cities of the same name by their region", async ({
  server,
}) => {
  await importAddressContent(
    server,
    `LON,LAT,NUMBER,STREET,CITY,REGION
    -89,39,1,Elm Street,Springfield,IL
    -93,37,1,Elm Street,Springfield,MO`,
  );

  const { match } = await geocodeAddress(server, "1 Elm St, Springfield, MO");

  expect(match).toEqual({ lat: 37, lng: -93 });
});

test("pins the centre of a building's entrances", async ({ server }) => {
  await importAddressContent(
    server,
    "LON,LAT,NUMBER,STREET,CITY\n16,45.0002,1,Ilica,Zagreb\n16,45.0006,1,Ilica,Zagreb",
  );

  const { match } = await geocodeAddress(server, "Ilica 1, Zagreb");

  expect(match.lat).toBeCloseTo(45.0004, 6);
});

test("suggests each position of a number that the data has 1 km apart", async ({
  server,
}) => {
  const positions = await importAddresses(server, [
    "Ilica,1,,Zagreb",
    "Ilica,1,,Zagreb",
  ]);

  expect(await geocodeAddress(server, "Ilica 1, Zagreb")).toMatchObject({
    match: null,
    suggestions: positions,
  });
});
