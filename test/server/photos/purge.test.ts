import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { purgeUnattachedPhotos } from "@tidyshift/server/modules/photos/photos.jobs";
import { expect } from "vitest";
import { uploadTestPhoto } from "../../support/photos";
import { createStaffedCompany } from "../../support/scenarios";
import { test } from "../../support/server-test";

function advanceDays(server, dayCount) {
  server.clock.setTime(addSeconds(server.clock.now(), dayCount * DAY_SECONDS));
}

function purgeAfterDays(server, dayCount) {
  advanceDays(server, dayCount);
  return purgeUnattachedPhotos(server);
}

async function getPhotoStatus(user, photoId) {
  return (await user.request("GET", `/photos/${photoId}`)).status;
}

test("deletes a photo and its files that are unattached after 30 days", async ({
  server,
}) => {
  const { cleaner } = await createStaffedCompany(server);
  const photoId = await uploadTestPhoto(cleaner);

  await purgeAfterDays(server, 31);

  expect(await getPhotoStatus(cleaner, photoId)).toBe(404);
  expect(server.photoStore.files.size).toBe(0);
});

test("keeps an unattached photo for 30 days", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);
  const photoId = await uploadTestPhoto(cleaner);

  await purgeAfterDays(server, 30);

  expect(await getPhotoStatus(cleaner, photoId)).toBe(200);
});

test("keeps an attached photo", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  const photoId = await uploadTestPhoto(owner);
  await owner.patch(`/sites/${site.id}`, { photoIds: [photoId] });

  await purgeAfterDays(server, 31);

  expect(await getPhotoStatus(owner, photoId)).toBe(200);
});

test("counts the 30 days from a repeated upload", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);
  const id = await uploadTestPhoto(cleaner);
  advanceDays(server, 31);
  await uploadTestPhoto(cleaner, { id });

  await purgeUnattachedPhotos(server);

  expect(await getPhotoStatus(cleaner, id)).toBe(200);
});

test("stores a deleted photo when it is uploaded again", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);
  const id = await uploadTestPhoto(cleaner);
  await purgeAfterDays(server, 31);

  await uploadTestPhoto(cleaner, { id });

  expect(await getPhotoStatus(cleaner, id)).toBe(200);
});
