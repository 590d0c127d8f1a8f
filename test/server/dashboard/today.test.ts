import { expect } from "vitest";
import {
  completeShift,
  createCurrentShift,
  createTestCompany,
  createTestMember,
  createTestShift,
  createTestSite,
  signInAsManager,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("has zero totals for a new company", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  expect(await owner.get("/dashboard")).toMatchObject({
    progress: { totalCount: 0 },
    revenue: { completed: "0.00", planned: "0.00", missingPriceCount: 0 },
    shifts: { items: [], nextCursor: null },
  });
});

test("counts today's shifts by progress", async ({ server }) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  const runningShift = await createTestShift(
    owner,
    site,
    [owner],
    buildTimes("08:00", "10:00"),
  );
  await owner.clockIn(runningShift.id);
  const member = await createTestMember(owner);
  await createTestShift(owner, site, [member], buildTimes("03:00", "04:00"));
  await createTestShift(owner, site, [member], buildTimes("07:30", "09:00"));
  await createTestShift(owner, site, [member], buildTimes("12:00", "13:00"));

  const { progress } = await owner.get("/dashboard");

  expect(progress).toEqual({
    totalCount: 5,
    completedCount: 1,
    inProgressCount: 1,
    missedCount: 1,
    lateCount: 1,
    scheduledCount: 1,
  });
});

test("sums today's prices, omits a canceled shift and counts a missing price", async ({
  server,
}) => {
  const { owner, cleaner, client, site, shift } = await createCurrentShift(
    server,
    { site: { pricePerVisit: "80.00" } },
  );
  await owner.patch(`/sites/${site.id}`, {
    pricePerVisit: "88.00",
    priceEffectiveFrom: "2027-01-12",
  });
  await completeShift(server, cleaner, shift);
  await createTestShift(owner, site, [cleaner], buildTimes("10:00", "11:00"));
  await createTestShift(
    owner,
    await createTestSite(owner, client),
    [cleaner],
    buildTimes("12:00", "13:00"),
  );
  const canceledShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("14:00", "15:00"),
  );
  await owner.post(`/shifts/${canceledShift.id}/cancel`);

  const { revenue } = await owner.get("/dashboard");

  expect(revenue).toEqual({
    completed: "80.00",
    planned: "160.00",
    missingPriceCount: 1,
  });
});

test("omits revenue without finance access", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const manager = await signInAsManager(server, owner);

  expect(await manager.get("/dashboard")).not.toHaveProperty("revenue");
});

test("takes today from the company's time zone", async ({ server }) => {
  const { owner, cleaner, site } = await createCurrentShift(server);
  const shift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("00:30", "02:00", "2027-01-12"),
  );
  server.clock.setTime(toBerlinInstant("00:10", "2027-01-12"));

  expect(await owner.get("/dashboard")).toMatchObject({
    date: "2027-01-12",
    shifts: { items: [{ id: shift.id }] },
  });
});

test("is forbidden to a cleaner", async ({ server }) => {
  const { cleaner } = await createCurrentShift(server);

  await expect(cleaner.get("/dashboard")).rejects.toMatchObject({
    status: 403,
  });
});

test("counts a shift that is still running from yesterday", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    shift: buildTimes("22:00", "07:00", "2027-01-10", "2027-01-11"),
  });
  await cleaner.clockIn(shift.id);

  expect(await owner.get("/dashboard")).toMatchObject({
    overnightShiftCount: 1,
    progress: { totalCount: 0 },
  });
});
