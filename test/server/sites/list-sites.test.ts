import { expect } from "vitest";
import { createShiftOn } from "../../support/dated-shifts";
import { uploadTestPhoto } from "../../support/photos";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestClient,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function createSecondSite(owner) {
  const client = await createTestClient(owner, { name: "Müller GmbH" });
  return createTestSite(owner, client, {
    name: "Škola Iskra",
    address: "Ozaljska 34",
  });
}

test.for(["skola", "OZALJSKA", "muller", "iskra müller"])(
  "finds a site by the search %j",
  async (search, { server }) => {
    const { owner } = await createStaffedCompany(server);
    const { id } = await createSecondSite(owner);

    expect(await owner.get(`/sites?search=${search}`)).toMatchObject({
      totalCount: 1,
      items: [{ id, clientName: "Müller GmbH" }],
    });
  },
);

test("filters by client", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);
  const { id, clientId } = await createSecondSite(owner);

  expect((await owner.get(`/sites?clientId=${clientId}`)).items).toMatchObject([
    { id },
  ]);
});

test("lists archived sites only on request", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  const { id } = await createSecondSite(owner);

  await owner.delete(`/sites/${id}`);

  expect((await owner.get("/sites")).items).toMatchObject([{ id: site.id }]);
  expect((await owner.get("/sites?archived=true")).items).toMatchObject([
    { id },
  ]);
});

test("lists the sites where an owner cleans", async ({ server }) => {
  const { owner } = await createCurrentShift(server);
  const site = await createSecondSite(owner);
  await createTestShift(owner, site, [owner]);

  const { items } = await owner.get(`/sites?cleanerId=${owner.memberId}`);

  expect(items).toMatchObject([{ id: site.id }]);
});

test("gives a cleaner their own sites with everything needed offline", async ({
  server,
}) => {
  const details = {
    instructions: "Mop",
    accessNotes: "4719",
    checklist: ["Bins"],
  };
  const { owner, cleaner, site } = await createCurrentShift(server, {
    site: details,
  });
  const photoIds = [await uploadTestPhoto(owner)];
  await owner.patch(`/sites/${site.id}`, { photoIds });
  await createSecondSite(owner);

  expect(await cleaner.get("/sites")).toMatchObject({
    totalCount: 1,
    items: [{ id: site.id, photoIds, ...details }],
  });
});

test("ignores another member's id in a cleaner's filter", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createCurrentShift(server);
  await createTestShift(owner, await createSecondSite(owner), [owner]);

  const { items } = await cleaner.get(`/sites?cleanerId=${owner.memberId}`);

  expect(items).toMatchObject([{ id: site.id }]);
});

test.for([
  ["07:59:59", 200],
  ["08:00:00", 404],
])(
  "answers a cleaner at %s on the day after the shift with %i",
  async ([localTime, expectedStatus], { server }) => {
    const { cleaner, site } = await createCurrentShift(server);
    server.clock.setTime(toBerlinInstant(localTime, "2027-01-12"));

    const { status } = await cleaner.request("GET", `/sites/${site.id}`);

    expect(status).toBe(expectedStatus);
  },
);

test("hides a site from a cleaner whose only shift there is canceled", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  await createShiftOn("2027-01-12", { owner, site, cleaner });

  await owner.delete(`/sites/${site.id}`);

  expect((await cleaner.get("/sites")).items).toEqual([]);
});

test("keeps a site that is archived during a shift in the cleaner's list", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);

  await owner.delete(`/sites/${site.id}`);

  expect((await cleaner.get("/sites")).items).toMatchObject([{ id: site.id }]);
});

test.for([
  ["07:59:59", true],
  ["08:00:00", false],
])(
  "at %s on the next day, a cleaner's shift has a thumbnail: %s",
  async ([localTime, hasThumbnail], { server }) => {
    const { owner, cleaner, site, shift } = await createCurrentShift(server);
    const photoId = await uploadTestPhoto(owner);
    await owner.patch(`/sites/${site.id}`, { photoIds: [photoId] });
    server.clock.setTime(toBerlinInstant(localTime, "2027-01-12"));

    const { site: siteSummary } = await cleaner.get(`/shifts/${shift.id}`);

    expect(siteSummary.thumbnailPhotoId).toBe(hasThumbnail ? photoId : null);
  },
);
