import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { expect } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { listActivityEventRows } from "../../support/activity-events";
import {
  FULL_SITE_HEADER,
  importFile,
  listImportErrors,
} from "../../support/imports";
import { createTestClient, createTestCompany } from "../../support/scenarios";
import { test } from "../../support/server-test";

const FILE = [
  FULL_SITE_HEADER,
  "Lumen,lumen@example.com,Depot,Ilica 128,45.5,15.5,80,Mop the hall,Code 1234",
  "LUMEN,,Lofts,Ilica 128,,,95.5,,",
  "Vita,vita@example.com,Ward,Unknown street 1,,,,,",
];

test("reports an applied import with its count of new sites", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  expect(await importFile(owner, "sites", FILE)).toMatchObject({
    isApplied: true,
    createdCount: 3,
    errors: [],
  });
});

test("creates each row's site with its values", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await importFile(owner, "sites", FILE);

  expect((await owner.get("/sites")).items).toMatchObject([
    {
      name: "Depot",
      lat: 45.5,
      lng: 15.5,
      pricePerVisit: "80.00",
      instructions: "Mop the hall",
      accessNotes: "Code 1234",
    },
    { name: "Lofts", lat: DEMO_ADDRESSES.lipa.lat, pricePerVisit: "95.50" },
    { name: "Ward", lat: null, pricePerVisit: null },
  ]);
});

test("creates one client per name, without portal access", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  await importFile(owner, "sites", FILE);

  expect((await owner.get("/clients")).items).toMatchObject([
    {
      name: "Lumen",
      contactEmail: "lumen@example.com",
      siteCount: 2,
      portalEnabled: false,
    },
    { name: "Vita", siteCount: 1 },
  ]);
});

test("lists a site without a sure match as needing a pin", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  const { rows } = await importFile(owner, "sites", FILE);

  expect(rows.map(({ needsPin }) => needsPin)).toEqual([false, false, true]);
  expect((await owner.get("/sites?needsPin=true")).items).toMatchObject([
    { name: "Ward" },
  ]);
});

test("saves nothing in a dry run", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const result = await importFile(owner, "sites", FILE, { dryRun: true });

  expect(result).toMatchObject({ isApplied: false, createdCount: 3 });
  expect((await owner.get("/clients")).items).toEqual([]);
});

test("saves nothing if one row has an error", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const result = await importFile(owner, "sites", [
    ...FILE,
    "Vita,,Lab,Ilica 1,,,a lot",
  ]);

  expect(result).toMatchObject({
    isApplied: false,
    createdCount: 0,
    errors: [
      {
        row: 5,
        column: "Price per visit",
        code: "invalid_amount",
        value: "a lot",
      },
    ],
  });
  expect((await owner.get("/clients")).items).toEqual([]);
});

test("creates no duplicate when a file is sent twice at once", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  const results = await Promise.all([
    importFile(owner, "sites", FILE),
    importFile(owner, "sites", FILE),
  ]);

  expect(results.map(({ unchangedCount }) => unchangedCount).sort()).toEqual([
    0, 3,
  ]);
  expect((await owner.get("/sites")).items).toHaveLength(3);
});

test("records one event per action, with the number of records", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  await importFile(owner, "sites", FILE);

  expect(await listActivityEventRows(server, "site.created")).toMatchObject([
    { isFinance: false, details: { recordCount: 3 } },
  ]);
  expect(
    await listActivityEventRows(server, "site.price_changed"),
  ).toMatchObject([{ isFinance: true, details: { recordCount: 2 } }]);
});

test("reports each error with its row and column", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  await createTestClient(owner, { name: "Lumen" });
  await createTestClient(owner, { name: "Lumen" });

  const errors = await listImportErrors(owner, "sites", [
    FULL_SITE_HEADER,
    "Vita,vita@example.com,Ward,Ilica 1",
    "Vita,other@example.com,ward,Ilica 2",
    "Orbit,,Gym,,45.8",
    `Sava,sava@,${"x".repeat(201)},Ilica 3`,
    "Lumen,,Offices",
  ]);

  expect(errors).toEqual([
    [3, "Contact email", "conflicting_email"],
    [3, "Site", "duplicate_row"],
    [4, "Contact email", "required"],
    [4, "Address", "required"],
    [4, "Longitude", "required"],
    [5, "Contact email", "invalid_email"],
    [5, "Site", "too_long"],
    [6, "Client", "ambiguous_client"],
  ]);
});

test("joins the street, postcode and city columns", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await importFile(owner, "sites", [
    "Kunde;E-Mail;Objekt;Straße;PLZ;Ort",
    "Vita;vita@example.com;Praxis;Parkweg 12;14467;Potsdam",
  ]);

  expect((await owner.get("/sites")).items).toMatchObject([
    { address: "Parkweg 12, 14467 Potsdam" },
  ]);
});

test.for([
  ["Europe/Berlin", "Parkweg", "12a", "Parkweg 12a"],
  ["Europe/Berlin", "Parkweg, Potsdam", "12", "Parkweg 12, Potsdam"],
  ["Europe/Berlin", "Parkweg 12", "12", "Parkweg 12"],
  ["Europe/Berlin", "Straße des 17. Juni", "17", "Straße des 17. Juni 17"],
  ["Europe/Berlin", "Parkweg", "", "Parkweg"],
  ["Europe/Paris", "rue de Rivoli", "12", "12 rue de Rivoli"],
])(
  "in %s, joins the street %s and the house number '%s' as %s",
  async ([timezone, street, houseNumber, address], { server }) => {
    const { owner } = await createTestCompany(server, { timezone });

    await importFile(owner, "sites", [
      "Nr.;Kunde;E-Mail;Objekt;Straße;Haus-Nr.",
      `1;Vita;vita@example.com;Depot;${street};${houseNumber}`,
    ]);

    expect((await owner.get("/sites")).items).toMatchObject([{ address }]);
  },
);

test.for([
  ["Via Roma 10", "Roma", "Via Roma 10, Roma"],
  ["12 rue de Paris", "Paris", "12 rue de Paris, Paris"],
  ["12 London Road", "London", "12 London Road, London"],
  ["Via Roma 10, Roma", "Roma", "Via Roma 10, Roma"],
  ["Parkweg 12a Potsdam", "Potsdam", "Parkweg 12a Potsdam"],
])(
  "joins the street %s and the city %s as %s",
  async ([street, city, address], { server }) => {
    const { owner } = await createTestCompany(server);

    await importFile(owner, "sites", [
      "Client;Email;Site;Street;City",
      `Vita;vita@example.com;Depot;${street};${city}`,
    ]);

    expect((await owner.get("/sites")).items).toMatchObject([{ address }]);
  },
);

test.for([
  ["Europe/Berlin", 1067, "01067"],
  ["Europe/Rome", 184, "00184"],
  ["Europe/Vienna", 1010, "1010"],
])(
  "reads the numeric postcode of a company in %s, %s, as %s",
  async ([timezone, cell, postcode], { server }) => {
    const { owner } = await createTestCompany(server, { timezone });
    const workbook = await writeExcelFile([
      ["Client", "Email", "Site", "Street", "Postcode"],
      ["Vita", "vita@example.com", "Depot", "Parkweg 12", cell],
    ]).toBuffer();

    await importFile(owner, "sites", workbook);

    expect((await owner.get("/sites")).items).toMatchObject([
      { address: `Parkweg 12, ${postcode}` },
    ]);
  },
);
