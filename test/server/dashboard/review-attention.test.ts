import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("lists open damage with its first photo and omits resolved damage", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const openReport = await createTestDamageReport(server, cleaner, shift);
  const resolvedReport = await createTestDamageReport(server, cleaner, shift);
  await owner.patch(`/damage-reports/${resolvedReport.id}`, {
    status: "resolved",
  });

  const { attention } = await owner.get("/dashboard");

  expect(attention.openDamageReports).toMatchObject({
    count: 1,
    items: [
      {
        id: openReport.id,
        siteName: "Lumen Offices",
        photoId: openReport.photoIds[0],
      },
    ],
  });
});

test("lists a flagged entry and omits a regular one", async ({ server }) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const shift = await createTestShift(owner, site, [cleaner, owner]);
  await owner.clockIn(shift.id);
  const { id, flags } = await cleaner.clockIn(shift.id, {
    position: null,
    reason: "No signal",
  });

  const { attention } = await owner.get("/dashboard");

  expect(attention.entriesToReview).toMatchObject({
    count: 1,
    items: [{ id, flags, memberName: "Ana Horvat", siteName: "Lumen Offices" }],
  });
});

test.for([
  { stars: 2, isAcknowledged: false, expectedCount: 1 },
  { stars: 2, isAcknowledged: true, expectedCount: 0 },
  { stars: 3, isAcknowledged: false, expectedCount: 0 },
])(
  "lists $expectedCount ratings for $stars stars with isAcknowledged $isAcknowledged",
  async ({ stars, isAcknowledged, expectedCount }, { server }) => {
    const { company, owner, cleaner, shift } = await createCurrentShift(server);
    await completeShift(server, cleaner, shift);
    await server.database
      .insertInto("visitRating")
      .values({
        companyId: company.id,
        shiftId: shift.id,
        stars,
        comment: "",
        ratedAt: shift.end,
        acknowledgedAt: isAcknowledged ? shift.end : null,
      })
      .execute();

    const { attention } = await owner.get("/dashboard");

    expect(attention.lowRatings.items).toHaveLength(expectedCount);
  },
);
