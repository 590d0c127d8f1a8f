import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { createCompletedVisit } from "../../support/portal";
import { createTestSite } from "../../support/scenarios";
import { test } from "../../support/server-test";

test("shows a damage report with its date, position and photos in the list, the detail and the visit", async ({
  server,
}) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);
  const position = { lat: 52.5201, lng: 13.4052, accuracyMeters: 8 };

  const { id, photoIds } = await createTestDamageReport(
    server,
    cleaner,
    shift,
    { position },
  );

  const report = await contact.get(`/portal/damage-reports/${id}`);
  expect(report).toMatchObject({
    ...position,
    photoIds,
    occurredAt: shift.end,
    reporterFirstName: "Ana",
    site: { name: "Lumen Offices" },
  });
  expect((await contact.get("/portal/damage-reports")).items).toEqual([report]);
  expect(
    (await contact.get(`/portal/visits/${shift.id}`)).damageReports,
  ).toEqual([report]);
});

test("filters damage reports by site", async ({ server }) => {
  const { owner, client, cleaner, contact, shift } =
    await createCompletedVisit(server);
  const depot = await createTestSite(owner, client, { name: "Sava Depot" });
  await createTestDamageReport(server, cleaner, shift);

  expect(
    (await contact.get(`/portal/damage-reports?siteId=${depot.id}`)).items,
  ).toEqual([]);
});
