import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createStaffedCompany,
  createTestClient,
  createTestCompany,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("reads a new client's phone and language by the company's settings", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server, {
    timezone: "Europe/Zagreb",
    defaultLanguage: "hr",
  });

  const client = await createTestClient(owner, {
    contactPhone: "091 555 0142",
  });

  expect(client).toMatchObject({
    contactPhone: "+385915550142",
    language: "hr",
  });
});

test("creates one client for concurrent repeats of a request", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const input = { id: randomUUID() };

  const [firstClient, secondClient] = await Promise.all([
    createTestClient(owner, input),
    createTestClient(owner, input),
  ]);

  expect(secondClient).toEqual(firstClient);
  expect(await listActivityEventRows(server, "client.created")).toHaveLength(1);
});

test("pages clients by name and gives the total on every page", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  for (const name of ["Dom", "Čisto", "alfa"]) {
    await createTestClient(owner, { name });
  }

  const firstPage = await owner.get("/clients?limit=2");
  const secondPage = await owner.get(`/clients?cursor=${firstPage.nextCursor}`);

  expect([firstPage, secondPage]).toMatchObject([
    { totalCount: 3, items: [{ name: "alfa" }, { name: "Čisto" }] },
    { totalCount: 3, items: [{ name: "Dom" }], nextCursor: null },
  ]);
});

test("searches clients without case and accents", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  await createTestClient(owner);
  const { id } = await createTestClient(owner, { name: "Čisto Đakovo" });

  expect(await owner.get("/clients?search=DAKOVO cisto")).toMatchObject({
    totalCount: 1,
    items: [{ id }],
  });
});

test("changes only the keys sent", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, {
    contactPhone: "+385915550142",
  });

  expect(await owner.patch(`/clients/${client.id}`, { name: "Sava" })).toEqual({
    ...client,
    name: "Sava",
  });
});

test("logs a cleared phone number", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, {
    contactPhone: "+385915550142",
  });

  await owner.patch(`/clients/${client.id}`, { contactPhone: "" });

  expect(await listActivityEventRows(server, "client.updated")).toMatchObject([
    {
      details: {
        changes: [
          { field: "contactPhone", before: "+385915550142", after: null },
        ],
      },
    },
  ]);
});

test("logs nothing for an empty edit", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);

  await owner.patch(`/clients/${client.id}`, {});

  expect(await listActivityEventRows(server, "client.updated")).toEqual([]);
});

test("refuses to delete a client that has sites, and gives their count", async ({
  server,
}) => {
  const { owner, client } = await createStaffedCompany(server);
  await createTestSite(owner, client);

  await expect(owner.delete(`/clients/${client.id}`)).rejects.toMatchObject({
    status: 409,
    code: "client_has_sites",
    details: { siteCount: 2 },
  });
});

test("deletes a client whose sites are all archived", async ({ server }) => {
  const { owner, client, site } = await createStaffedCompany(server);
  await owner.delete(`/sites/${site.id}`);

  await owner.delete(`/clients/${client.id}`);

  expect(await owner.get("/clients")).toMatchObject({
    totalCount: 0,
    items: [],
  });
});

test("accepts only one of a deletion and a concurrent new site", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);

  const results = await Promise.allSettled([
    owner.delete(`/clients/${client.id}`),
    createTestSite(owner, client),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
});
