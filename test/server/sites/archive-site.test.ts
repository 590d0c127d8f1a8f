import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createShiftOn } from "../../support/dated-shifts";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestClient,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const JANUARY = "from=2027-01-01&to=2027-01-31";

/** Two completed and two future shifts, at a price of 80. */
async function createSiteWithShifts(server) {
  const scenario = await createCurrentShift(server, {
    site: { pricePerVisit: "80" },
  });
  await completeShift(server, scenario.cleaner, scenario.shift);
  await completeShift(
    server,
    scenario.cleaner,
    await createShiftOn("2027-01-12", scenario),
  );
  await createShiftOn("2027-01-13", scenario);
  await createShiftOn("2027-01-14", scenario);
  return scenario;
}

async function createSiteOfDeletedClient(server) {
  const { owner, client, site } = await createStaffedCompany(server);
  await owner.delete(`/sites/${site.id}`);
  await owner.delete(`/clients/${client.id}`);
  return { owner, site };
}

test("counts a site's future shifts", async ({ server }) => {
  const { owner, site } = await createSiteWithShifts(server);

  expect((await owner.get(`/sites/${site.id}`)).futureShiftCount).toBe(2);
});

test("cancels the future shifts of an archived site and keeps its visits", async ({
  server,
}) => {
  const { owner, site } = await createSiteWithShifts(server);

  await owner.delete(`/sites/${site.id}`);

  const { items } = await owner.get(`/shifts?${JANUARY}`);
  expect(items.map(({ status }) => status)).toEqual([
    "completed",
    "completed",
    "canceled",
    "canceled",
  ]);
});

test("logs a repeated archiving once", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);

  await owner.delete(`/sites/${site.id}`);
  await owner.delete(`/sites/${site.id}`);

  expect(await listActivityEventRows(server, "site.archived")).toHaveLength(1);
});

test("restores an archived site unchanged", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  await owner.delete(`/sites/${site.id}`);

  expect(await owner.post(`/sites/${site.id}/restore`)).toEqual(site);
});

test("refuses to restore the site of a deleted client", async ({ server }) => {
  const { owner, site } = await createSiteOfDeletedClient(server);

  await expect(owner.post(`/sites/${site.id}/restore`)).rejects.toMatchObject({
    status: 409,
    code: "client_deleted",
  });
});

test("restores the site of a deleted client once it has another client", async ({
  server,
}) => {
  const { owner, site } = await createSiteOfDeletedClient(server);
  const newClient = await createTestClient(owner);
  await owner.patch(`/sites/${site.id}`, { clientId: newClient.id });

  expect((await owner.post(`/sites/${site.id}/restore`)).archived).toBe(false);
});
