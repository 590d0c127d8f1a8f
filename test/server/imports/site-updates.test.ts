import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { readXlsxSheets } from "../../support/documents";
import { readInviteCode } from "../../support/emails";
import {
  FULL_SITE_HEADER,
  importFile,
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

test("updates the filled cells and erases nothing for the empty ones", async ({
  server,
}) => {
  const { owner, sitePath } = await createCompanyWithSite(server);
  const siteBefore = await owner.get(sitePath);

  const { rows } = await importFile(owner, "sites", [
    FULL_SITE_HEADER,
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

  await importFile(owner, "sites", [FULL_SITE_HEADER, "Lumen,,Offices,,,,88"]);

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

test("refuses prices without finance access, and does not reveal whether they match", async ({
  server,
}) => {
  const { owner } = await createCompanyWithSite(server);
  const manager = await signInAsManager(server, owner);

  const result = await importFile(
    manager,
    "sites",
    [FULL_SITE_HEADER, "Lumen,,Offices,,,,80"],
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
    [FULL_SITE_HEADER, "Lumen,,Offices,,,,1,Sweep"],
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
    FULL_SITE_HEADER.replace(",Price per visit", ""),
  );
});

test("logs no change of the site for a row that changes only the contact", async ({
  server,
}) => {
  const { owner } = await createCompanyWithSite(server);

  await importFile(owner, "sites", [
    SITE_HEADER,
    "Lumen,new@example.com,Offices,",
  ]);

  expect(await listActivityEventRows(server, "site.updated")).toEqual([]);
});
