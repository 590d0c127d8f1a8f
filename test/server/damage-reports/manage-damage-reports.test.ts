import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createTestDamageReport } from "../../support/damage-reports";
import {
  createCurrentShift,
  createTestSite,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

/** The cleaner reports on their shift, and a minute later the owner reports at another site. */
async function createTwoReports(server) {
  const scenario = await createCurrentShift(server);
  const { owner, cleaner, client, shift } = scenario;
  const otherSite = await createTestSite(owner, client);
  const cleanerReport = await createTestDamageReport(server, cleaner, shift);
  server.clock.advanceSeconds(60);
  const ownerReport = await createTestDamageReport(server, owner, shift, {
    siteId: otherSite.id,
    shiftId: null,
  });
  return { ...scenario, cleanerReport, ownerReport };
}

function setStatus(user, report, status) {
  return user.patch(`/damage-reports/${report.id}`, { status });
}

test("pages the reports newest first", async ({ server }) => {
  const { owner, cleanerReport, ownerReport } = await createTwoReports(server);

  const firstPage = await owner.get("/damage-reports?limit=1");
  const secondPage = await owner.get(
    `/damage-reports?limit=1&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...secondPage.items]).toEqual([
    ownerReport,
    cleanerReport,
  ]);
});

test.for(["siteId", "shiftId"])("filters by %s", async (field, { server }) => {
  const { owner, cleanerReport } = await createTwoReports(server);

  const { items } = await owner.get(
    `/damage-reports?${field}=${cleanerReport[field]}`,
  );

  expect(items).toEqual([cleanerReport]);
});

test("counts both statuses while listing one", async ({ server }) => {
  const { owner, cleanerReport, ownerReport } = await createTwoReports(server);
  await setStatus(owner, cleanerReport, "resolved");

  expect(await owner.get("/damage-reports?status=open")).toMatchObject({
    items: [ownerReport],
    counts: { open: 1, resolved: 1 },
  });
});

test("lists only a cleaner's own reports", async ({ server }) => {
  const { cleaner, cleanerReport } = await createTwoReports(server);

  expect(await cleaner.get("/damage-reports")).toMatchObject({
    items: [cleanerReport],
    counts: { open: 1 },
  });
});

test("answers 404 to a cleaner for another member's report", async ({
  server,
}) => {
  const { cleaner, ownerReport } = await createTwoReports(server);

  await expect(
    cleaner.get(`/damage-reports/${ownerReport.id}`),
  ).rejects.toMatchObject({ status: 404 });
});

test("answers 403 to a portal client", async ({ server }) => {
  const { client } = await createCurrentShift(server);
  const contact = await signIn(server, client.contactEmail);

  await expect(contact.get("/damage-reports")).rejects.toMatchObject({
    status: 403,
  });
});

test("logs one event when a report is resolved twice", async ({ server }) => {
  const { owner, cleanerReport } = await createTwoReports(server);

  await Promise.all(
    [1, 2].map(() => setStatus(owner, cleanerReport, "resolved")),
  );

  expect(
    await listActivityEventRows(server, "damage_report.resolved"),
  ).toHaveLength(1);
});

test("reopens a resolved report", async ({ server }) => {
  const { owner, cleanerReport } = await createTwoReports(server);
  await setStatus(owner, cleanerReport, "resolved");

  expect(await setStatus(owner, cleanerReport, "open")).toEqual(cleanerReport);
});

test("answers 403 to a cleaner who resolves a report", async ({ server }) => {
  const { cleaner, cleanerReport } = await createTwoReports(server);

  await expect(
    setStatus(cleaner, cleanerReport, "resolved"),
  ).rejects.toMatchObject({ status: 403 });
});

test("answers 404 when an unknown report is resolved", async ({ server }) => {
  const { owner } = await createCurrentShift(server);

  await expect(
    setStatus(owner, { id: randomUUID() }, "resolved"),
  ).rejects.toMatchObject({ status: 404 });
});
