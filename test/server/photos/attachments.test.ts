import { randomUUID } from "node:crypto";
import { loadRequestContext } from "@tidyshift/server/http/request-context";
import { selectPhotoIds } from "@tidyshift/server/modules/photos/photos.repository";
import {
  attachPhotos,
  replaceSitePhotos,
} from "@tidyshift/server/modules/photos/photos.service";
import { expect } from "vitest";
import { uploadTestPhoto } from "../../support/photos";
import {
  createStaffedCompany,
  createTestSite,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

async function runAsUser(server, apiClient, work) {
  const user = await apiClient.get("/v1/me");
  const now = server.clock.now();
  return server.database
    .transaction()
    .execute(async (transaction) =>
      work(
        await loadRequestContext(
          { transaction, now, user },
          apiClient.companyId,
        ),
      ),
    );
}

function appendPhotos(server, user, site, photoIds) {
  return runAsUser(server, user, (context) =>
    attachPhotos(context, { siteId: site.id }, photoIds),
  );
}

function replacePhotos(server, user, site, photoIds) {
  return runAsUser(server, user, (context) =>
    replaceSitePhotos(context, site.id, photoIds),
  );
}

async function listPhotoIds(server, site) {
  const { photoIds } = await server.database
    .selectFrom("site")
    .select(selectPhotoIds("siteId", "site.id").as("photoIds"))
    .where("id", "=", site.id)
    .executeTakeFirstOrThrow();
  return photoIds;
}

async function createSiteWithPhoto(server) {
  const scenario = await createStaffedCompany(server);
  const photoId = await uploadTestPhoto(scenario.owner);
  await appendPhotos(server, scenario.owner, scenario.site, [photoId]);
  return { ...scenario, photoId };
}

test("appends new photos in order and leaves an attached one at its index", async ({
  server,
}) => {
  const { owner, site, photoId } = await createSiteWithPhoto(server);
  const thirdId = await uploadTestPhoto(owner);
  const secondId = await uploadTestPhoto(owner);

  await appendPhotos(server, owner, site, [secondId, thirdId, photoId]);

  expect(await listPhotoIds(server, site)).toEqual([
    photoId,
    secondId,
    thirdId,
  ]);
});

test("refuses a photo that was never uploaded", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  const photoIds = [randomUUID()];

  await expect(
    appendPhotos(server, owner, site, photoIds),
  ).rejects.toMatchObject({
    code: "photo_unavailable",
    details: { photoIds },
  });
});

test("refuses another member's upload", async ({ server }) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const photoId = await uploadTestPhoto(cleaner);

  await expect(
    appendPhotos(server, owner, site, [photoId]),
  ).rejects.toMatchObject({ code: "photo_unavailable" });
});

test("attaches a photo to only one of two records that claim it concurrently", async ({
  server,
}) => {
  const { owner, client, site } = await createStaffedCompany(server);
  const otherSite = await createTestSite(owner, client);
  const photoId = await uploadTestPhoto(owner);

  const results = await Promise.allSettled(
    [site, otherSite].map((target) =>
      appendPhotos(server, owner, target, [photoId]),
    ),
  );

  expect(results.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
});

test("lets a manager keep and reorder a site photo that the owner uploaded", async ({
  server,
}) => {
  const { owner, site, photoId } = await createSiteWithPhoto(server);
  const manager = await signInAsManager(server, owner);
  const newPhotoId = await uploadTestPhoto(manager);

  await replacePhotos(server, manager, site, [newPhotoId, photoId]);

  expect(await listPhotoIds(server, site)).toEqual([newPhotoId, photoId]);
});

test("neither lists nor serves a removed photo", async ({ server }) => {
  const { owner, site, photoId } = await createSiteWithPhoto(server);

  await replacePhotos(server, owner, site, []);

  expect(await listPhotoIds(server, site)).toEqual([]);
  await expect(owner.get(`/photos/${photoId}`)).rejects.toMatchObject({
    status: 404,
  });
});

test("refuses to attach a removed photo to another site", async ({
  server,
}) => {
  const { owner, client, site, photoId } = await createSiteWithPhoto(server);
  const otherSite = await createTestSite(owner, client);
  await replacePhotos(server, owner, site, []);

  await expect(
    replacePhotos(server, owner, otherSite, [photoId]),
  ).rejects.toMatchObject({ code: "photo_unavailable" });
});

test("restores a removed photo to its own site", async ({ server }) => {
  const { owner, site, photoId } = await createSiteWithPhoto(server);
  await replacePhotos(server, owner, site, []);

  await replacePhotos(server, owner, site, [photoId]);

  expect(await listPhotoIds(server, site)).toEqual([photoId]);
});
