import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createTestDamageReport } from "../../support/damage-reports";
import { uploadTestPhoto } from "../../support/photos";
import {
  createCurrentShift,
  createTestSite,
  signInAsCleaner,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function listNotifiedIds(server) {
  const notifications = await server.database
    .selectFrom("notification")
    .select("recipientId")
    .where("kind", "=", "damage_reported")
    .execute();
  return notifications.map(({ recipientId }) => recipientId).sort();
}

test("shows the date, position, site and reporter in the manager's list", async ({
  server,
}) => {
  const { owner, cleaner, shift, site } = await createCurrentShift(server);

  await createTestDamageReport(server, cleaner, shift);

  expect((await owner.get("/damage-reports")).items).toMatchObject([
    {
      status: "open",
      occurredAt: toBerlinInstant("06:00"),
      lat: site.lat,
      lng: site.lng,
      accuracyMeters: 8,
      site: { name: "Lumen Offices" },
      shiftId: shift.id,
      reporterName: "Ana Horvat",
    },
  ]);
});

test("keeps 3 photos in their order", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const photoIds = await Promise.all(
    [1, 2, 3].map(() => uploadTestPhoto(cleaner)),
  );

  const report = await createTestDamageReport(server, cleaner, shift, {
    photoIds,
  });

  expect(report.photoIds).toEqual(photoIds);
});

test("serves a photo URL to a manager", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const { photoUrls } = await createTestDamageReport(server, cleaner, shift);

  const response = await owner.request("GET", photoUrls[0]);

  expect(response.headers.get("content-type")).toBe("image/jpeg");
});

test.for([0, 4])(
  "refuses a report with %i photos",
  async (length, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);
    const photoIds = Array.from({ length }, () => randomUUID());

    await expect(
      createTestDamageReport(server, cleaner, shift, { photoIds }),
    ).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "photoIds" }] },
    });
  },
);

test("refuses another member's photo", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const photoIds = [await uploadTestPhoto(owner)];

  await expect(
    createTestDamageReport(server, cleaner, shift, { photoIds }),
  ).rejects.toMatchObject({ code: "photo_unavailable" });
});

test("stores a report without a GPS fix with a null position", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);

  const report = await createTestDamageReport(server, cleaner, shift, {
    position: null,
  });

  expect(report).toMatchObject({ lat: null, lng: null, accuracyMeters: null });
});

test("records one report for a request sent 3 times", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const input = {
    id: randomUUID(),
    photoIds: [await uploadTestPhoto(cleaner)],
  };

  await Promise.all(
    [1, 2, 3].map(() => createTestDamageReport(server, cleaner, shift, input)),
  );

  expect(
    await listActivityEventRows(server, "damage_report.created"),
  ).toHaveLength(1);
});

test("notifies the owner, the manager and the portal client", async ({
  server,
}) => {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const manager = await signInAsManager(server, owner);

  await createTestDamageReport(server, cleaner, shift);

  expect(await listNotifiedIds(server)).toEqual(
    [owner.memberId, manager.memberId, client.id].sort(),
  );
});

test("does not notify a client without portal access", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    client: { portalEnabled: false },
  });

  await createTestDamageReport(server, cleaner, shift);

  expect(await listNotifiedIds(server)).toEqual([owner.memberId]);
});

test("does not notify an owner of their own report", async ({ server }) => {
  const { owner, client, shift } = await createCurrentShift(server);

  await createTestDamageReport(server, owner, shift, { shiftId: undefined });

  expect(await listNotifiedIds(server)).toEqual([client.id]);
});

test.for([{}, { shiftId: null }])(
  "answers 404 to a cleaner who was never assigned, given %j",
  async (overrides, { server }) => {
    const { owner, shift } = await createCurrentShift(server);
    const otherCleaner = await signInAsCleaner(server, owner);

    await expect(
      createTestDamageReport(server, otherCleaner, shift, overrides),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test("answers 404 for a site that is not the shift's", async ({ server }) => {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const otherSite = await createTestSite(owner, client);

  await expect(
    createTestDamageReport(server, cleaner, shift, { siteId: otherSite.id }),
  ).rejects.toMatchObject({ status: 404 });
});
