import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { readXlsxSheets } from "../../support/documents";
import { readInviteCode } from "../../support/emails";
import {
  importFile,
  listImportErrors,
  SITE_HEADER,
} from "../../support/imports";
import {
  createTestClient,
  createTestCompany,
  createTestSite,
  signIn,
  signInAsManager,
  SITE_COORDINATES,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const FULL_HEADER = `${SITE_HEADER},Latitude,Longitude,Price per visit,Instructions,Access notes`;
const FILE = [
  FULL_HEADER,
  "Lumen,lumen@example.com,Depot,Ilica 128,45.5,15.5,80,Mop the hall,Code 1234",
  "LUMEN,,Lofts,Ilica 128,,,95.5,,",
  "Vita,vita@example.com,Ward,Unknown street 1,,,,,",
];

async function createCompanyWithSite(server) {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, { name: "Lumen" });
  const site = await createTestSite(owner, client, {
    name: "Offices",
    address: "Ilica 128",
    instructions: "Mop",
    accessNotes: "Code 1",
    pricePerVisit: "80",
  });
  return { owner, client, sitePath: `/sites/${site.id}` };
}

test("creates sites and one client per name", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const result = await importFile(owner, "sites", FILE);

  expect(result).toMatchObject({
    isApplied: true,
    createdCount: 3,
    errors: [],
  });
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

test("updates the filled cells and erases nothing for the empty ones", async ({
  server,
}) => {
  const { owner, sitePath } = await createCompanyWithSite(server);
  const siteBefore = await owner.get(sitePath);

  const { rows } = await importFile(owner, "sites", [
    FULL_HEADER,
    "lumen,, OFFICES ,,,,,Sweep,",
  ]);

  expect(rows).toMatchObject([
    { action: "update", changedFields: ["instructions"] },
  ]);
  expect(await owner.get(sitePath)).toEqual({
    ...siteBefore,
    instructions: "Sweep",
  });
});

test("applies a new price from today", async ({ server }) => {
  const { owner, sitePath } = await createCompanyWithSite(server);

  await importFile(owner, "sites", [FULL_HEADER, "Lumen,,Offices,,,,88"]);

  expect((await owner.get(sitePath)).priceHistory).toEqual([
    { effectiveFrom: "2027-01-11", amount: "88.00" },
    { effectiveFrom: null, amount: "80.00" },
  ]);
});

test.for([
  [
    "keeps the pin of an unchanged address",
    "Ilica 128",
    SITE_COORDINATES.lat,
    undefined,
  ],
  [
    "moves the pin to a new address",
    "Savska cesta 26",
    DEMO_ADDRESSES.orbit.lat,
    undefined,
  ],
  [
    "keeps the pin, and says so, if a new address is not found",
    "Unknown 1",
    SITE_COORDINATES.lat,
    true,
  ],
])("%s", async ([, address, lat, keepsPreviousPin], { server }) => {
  const { owner, sitePath } = await createCompanyWithSite(server);

  const { rows } = await importFile(owner, "sites", [
    SITE_HEADER,
    `Lumen,,Offices,${address}`,
  ]);

  expect(rows[0].keepsPreviousPin).toBe(keepsPreviousPin);
  expect(await owner.get(sitePath)).toMatchObject({ address, lat });
});

test("ends the old contact's portal access without emailing the new one", async ({
  server,
}) => {
  const { owner, client } = await createCompanyWithSite(server);
  const oldContact = await signIn(server, client.contactEmail);

  await importFile(owner, "sites", [
    SITE_HEADER,
    "Lumen,new@example.com,Offices,",
  ]);

  expect((await oldContact.get("/v1/me")).memberships).toEqual([]);
  expect(await readInviteCode(server, "new@example.com")).toBeUndefined();
  expect(await owner.get("/imports/status")).toMatchObject({
    deferredInviteCount: 1,
  });
});

test("reports each error with its row and column", async ({ server }) => {
  const { owner } = await createCompanyWithSite(server);
  await createTestClient(owner, { name: "Lumen" });

  const errors = await listImportErrors(owner, "sites", [
    FULL_HEADER,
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

test("refuses prices without finance access, and does not reveal whether they match", async ({
  server,
}) => {
  const { owner } = await createCompanyWithSite(server);
  const manager = await signInAsManager(server, owner);

  const result = await importFile(
    manager,
    "sites",
    [FULL_HEADER, "Lumen,,Offices,,,,80"],
    { dryRun: true },
  );

  expect(result).toMatchObject({
    rows: [],
    errors: [{ column: "Price per visit", code: "finance_access_required" }],
  });
});

test("imports without finance access once the price column is ignored", async ({
  server,
}) => {
  const { owner, sitePath } = await createCompanyWithSite(server);
  const manager = await signInAsManager(server, owner);

  await importFile(
    manager,
    "sites",
    [FULL_HEADER, "Lumen,,Offices,,,,1,Sweep"],
    { columns: "client,contactEmail,site,address,,,,instructions" },
  );

  expect(await owner.get(sitePath)).toMatchObject({
    pricePerVisit: "80.00",
    instructions: "Sweep",
  });
});

test("leaves the price out of the template without finance access", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const manager = await signInAsManager(server, owner);

  const sheets = await readXlsxSheets(
    await manager.get("/imports/sites/template"),
  );

  expect(sheets["Sites and clients"].join()).toBe(
    FULL_HEADER.replace(",Price per visit", ""),
  );
});

test("refuses a file over 5 MB", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    importFile(owner, "sites", "x".repeat(5 * 1024 * 1024 + 1)),
  ).rejects.toMatchObject({ status: 413 });
});
