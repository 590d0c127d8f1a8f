import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createShiftOn } from "../../support/dated-shifts";
import { uploadTestPhoto } from "../../support/photos";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestClient,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("gives a new site a 150 m geofence and no price", async ({ server }) => {
  const { site } = await createStaffedCompany(server);

  expect(site).toMatchObject({
    geofenceMeters: 150,
    pricePerVisit: null,
    priceHistory: [],
  });
});

test("returns the existing site for a repeated create", async ({ server }) => {
  const { owner, client, site } = await createStaffedCompany(server);

  expect(
    await createTestSite(owner, client, { id: site.id, name: "Other" }),
  ).toEqual(site);
});

test("changes only the keys sent", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server, {
    site: { accessNotes: "Side door" },
  });
  const changes = {
    lat: 45.8,
    lng: 16,
    geofenceMeters: 50,
    checklist: ["Kitchen", 'Room "A", {2}'],
  };

  expect(await owner.patch(`/sites/${site.id}`, changes)).toEqual({
    ...site,
    ...changes,
  });
});

test.for([
  ["a 49 m geofence", { geofenceMeters: 49 }, "geofenceMeters"],
  ["a 501 m geofence", { geofenceMeters: 501 }, "geofenceMeters"],
  ["a latitude alone", { lat: 45 }, "lng"],
  ["a repeated checklist item", { checklist: ["Bins", " Bins"] }, "checklist"],
  [
    "6 photos",
    { photoIds: Array.from({ length: 6 }, () => randomUUID()) },
    "photoIds",
  ],
])("refuses %s", async ([, changes, field], { server }) => {
  const { owner, site } = await createStaffedCompany(server);

  await expect(owner.patch(`/sites/${site.id}`, changes)).rejects.toMatchObject(
    { status: 400, details: { issues: [{ field }] } },
  );
});

test("makes the first photo of a new site its thumbnail", async ({
  server,
}) => {
  const { owner, client } = await createStaffedCompany(server);
  const photoIds = [await uploadTestPhoto(owner), await uploadTestPhoto(owner)];

  const site = await createTestSite(owner, client, { photoIds });

  expect(site).toMatchObject({ photoIds, thumbnailPhotoId: photoIds[0] });
});

test("replaces the photos with the list sent, in its order", async ({
  server,
}) => {
  const { owner, client } = await createStaffedCompany(server);
  const keptPhotoId = await uploadTestPhoto(owner);
  const site = await createTestSite(owner, client, {
    photoIds: [keptPhotoId, await uploadTestPhoto(owner)],
  });
  const photoIds = [await uploadTestPhoto(owner), keptPhotoId];

  expect(await owner.patch(`/sites/${site.id}`, { photoIds })).toMatchObject({
    photoIds,
  });
});

test("moves a future shift to the new client and leaves a visit with the old one", async ({
  server,
}) => {
  const { owner, client, site, cleaner, shift } =
    await createCurrentShift(server);
  await createShiftOn("2027-01-12", { owner, site, cleaner });
  await completeShift(server, cleaner, shift);
  const newClient = await createTestClient(owner);

  await owner.patch(`/sites/${site.id}`, { clientId: newClient.id });

  const shifts = await server.database
    .selectFrom("shift")
    .select("clientId")
    .orderBy("startAt")
    .execute();
  expect(shifts).toEqual([{ clientId: client.id }, { clientId: newClient.id }]);
});

test("logs a change of client by name", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  const newClient = await createTestClient(owner, { name: "Sava" });

  await owner.patch(`/sites/${site.id}`, { clientId: newClient.id });

  expect(await listActivityEventRows(server, "site.updated")).toMatchObject([
    {
      details: {
        changes: [{ field: "client", before: "Lumen d.o.o.", after: "Sava" }],
      },
    },
  ]);
});

test("logs a move to another client of the same name", async ({ server }) => {
  const { owner, client, site } = await createStaffedCompany(server);
  const newClient = await createTestClient(owner, { name: client.name });

  await owner.patch(`/sites/${site.id}`, { clientId: newClient.id });

  expect(await listActivityEventRows(server, "site.updated")).toHaveLength(1);
});
