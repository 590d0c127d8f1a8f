import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { uploadTestPhoto } from "../../support/photos";
import { addFinishPhoto } from "../../support/portal";
import {
  completeShift,
  createStaffedCompany,
  createTestClient,
  createTestCompany,
  createTestShift,
  signIn,
  signInAsCleaner,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

/** A shift of `cleaner` and `teammate`, and one signed-in user for each relation to it. */
async function createShiftWithUsers(server) {
  const { owner, cleaner, client, site } = await createStaffedCompany(server);
  const otherClient = await createTestClient(owner);
  const otherCompany = await createTestCompany(server);
  const users = {
    manager: await signInAsManager(server, owner),
    cleaner,
    teammate: await signInAsCleaner(server, owner),
    otherCleaner: await signInAsCleaner(server, owner),
    contact: await signIn(server, client.contactEmail),
    otherContact: await signIn(server, otherClient.contactEmail),
    otherOwner: otherCompany.owner,
  };
  const shift = await createTestShift(owner, site, [cleaner, users.teammate]);
  return { users, site, shift };
}

/** Everyone who is not listed must get 404. */
async function listReaderNames(users, photoId) {
  const readerNames = [];
  for (const [name, user] of Object.entries(users)) {
    const { status } = await user.request(
      "GET",
      `/photos/${photoId}?size=thumbnail`,
    );
    expect([200, 404]).toContain(status);
    if (status === 200) {
      readerNames.push(name);
    }
  }
  return readerNames;
}

async function addSitePhoto(manager, site) {
  const photoId = await uploadTestPhoto(manager);
  await manager.patch(`/sites/${site.id}`, { photoIds: [photoId] });
  return photoId;
}

test("serves an unattached photo only to its uploader", async ({ server }) => {
  const { users } = await createShiftWithUsers(server);

  const photoId = await uploadTestPhoto(users.cleaner);

  expect(await listReaderNames(users, photoId)).toEqual(["cleaner"]);
});

test("serves a site photo to managers and the cleaners who have a shift there", async ({
  server,
}) => {
  const { users, site } = await createShiftWithUsers(server);

  const photoId = await addSitePhoto(users.manager, site);

  expect(await listReaderNames(users, photoId)).toEqual([
    "manager",
    "cleaner",
    "teammate",
  ]);
});

test("stops serving a site photo to cleaners 24 hours after their shift", async ({
  server,
}) => {
  const { users, site } = await createShiftWithUsers(server);
  const photoId = await addSitePhoto(users.manager, site);

  server.clock.setTime(toBerlinInstant("08:00", "2027-01-12"));

  expect(await listReaderNames(users, photoId)).toEqual(["manager"]);
});

test("serves a finish photo of an unfinished shift to managers and its cleaners", async ({
  server,
}) => {
  const { users, shift } = await createShiftWithUsers(server);

  const photoId = await addFinishPhoto(server, users.cleaner, shift);

  expect(await listReaderNames(users, photoId)).toEqual([
    "manager",
    "cleaner",
    "teammate",
  ]);
});

test("serves a finish photo to the shift's client once it is completed", async ({
  server,
}) => {
  const { users, shift } = await createShiftWithUsers(server);
  const photoId = await addFinishPhoto(server, users.cleaner, shift);

  await completeShift(server, users.cleaner, shift);

  expect(await listReaderNames(users, photoId)).toEqual([
    "manager",
    "cleaner",
    "teammate",
    "contact",
  ]);
});

test("serves a damage photo to managers, the reporter and the report's client", async ({
  server,
}) => {
  const { users, shift } = await createShiftWithUsers(server);

  const { photoIds } = await createTestDamageReport(
    server,
    users.cleaner,
    shift,
  );

  expect(await listReaderNames(users, photoIds[0])).toEqual([
    "manager",
    "cleaner",
    "contact",
  ]);
});

test("stops serving a site photo to cleaners whose shift is canceled", async ({
  server,
}) => {
  const { users, site, shift } = await createShiftWithUsers(server);
  const photoId = await addSitePhoto(users.manager, site);

  await users.manager.post(`/shifts/${shift.id}/cancel`);

  expect(await listReaderNames(users, photoId)).toEqual(["manager"]);
});
