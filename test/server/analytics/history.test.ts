import { expect } from "vitest";
import { createShiftOn } from "../../support/dated-shifts";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import { createTestShift, signInAsCleaner } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  createManualEntry,
  syncOfflineEntry,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

async function listSites(owner) {
  return (await owner.get(`/analytics/sites?${JANUARY}`)).items;
}

async function syncCanceledShift(server) {
  const { owner, site, cleaner } = await createRatedCompany(server);
  server.clock.setTime(toBerlinInstant("05:50"));
  const shift = await createTestShift(owner, site, [cleaner]);
  await owner.post(`/shifts/${shift.id}/cancel`);
  server.clock.setTime(toBerlinInstant("09:00"));
  const timeEntry = await syncOfflineEntry(server, cleaner, shift);
  return { owner, timeEntry };
}

test("does not count a pending entry", async ({ server }) => {
  const { owner } = await syncCanceledShift(server);

  expect(await listSites(owner)).toEqual([]);
});

test("counts the cost but no revenue of approved work on a canceled shift", async ({
  server,
}) => {
  const { owner, timeEntry } = await syncCanceledShift(server);

  await owner.patch(`/time-entries/${timeEntry.id}`, {
    status: "accepted",
    editReason: "She was not told",
  });

  expect(await listSites(owner)).toMatchObject([
    {
      visitCount: 0,
      averageDurationSeconds: null,
      revenue: "0.00",
      cost: "30.00",
      margin: "-30.00",
    },
  ]);
});

test("counts a manual entry", async ({ server }) => {
  const { owner, site, cleaner } = await createRatedCompany(server);
  const shift = await createTestShift(owner, site, [cleaner]);
  server.clock.setTime(toBerlinInstant("09:00"));

  await createManualEntry(owner, shift);

  expect(await listSites(owner)).toMatchObject([
    { workedSeconds: 2 * 3600, revenue: "80.00" },
  ]);
});

test("follows a correction", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);

  await scenario.owner.patch(`/time-entries/${timeEntry.id}`, {
    clockInAt: toBerlinInstant("07:00"),
    editReason: "Started later",
  });

  expect(await listSites(scenario.owner)).toMatchObject([
    { workedSeconds: 3600, averageDurationSeconds: 3600 },
  ]);
});

test("drops the visit of a voided entry", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  const { timeEntry } = await recordVisit(server, scenario);

  await scenario.owner.patch(`/time-entries/${timeEntry.id}`, {
    status: "voided",
    editReason: "Wrong site",
  });

  expect(await listSites(scenario.owner)).toEqual([]);
});

test("counts every entry of a crew that clocks out simultaneously", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createRatedCompany(server);
  const crew = [
    cleaner,
    await signInAsCleaner(server, owner),
    await signInAsCleaner(server, owner),
  ];
  const shift = await createTestShift(owner, site, crew);
  const timeEntries = await Promise.all(
    crew.map((member) => member.clockIn(shift.id)),
  );
  server.clock.setTime(shift.end);

  await Promise.all(
    crew.map((member, index) => member.clockOut(timeEntries[index].id)),
  );

  expect(await listSites(owner)).toMatchObject([
    { workedSeconds: 6 * 3600, visitCount: 1 },
  ]);
});

test("keeps the visits of an archived site and a deleted client", async ({
  server,
}) => {
  const scenario = await createRatedCompany(server);
  const { owner, site, client } = scenario;
  await recordVisit(server, scenario, { date: "2027-01-04" });
  await recordVisit(server, scenario);
  await createShiftOn("2027-01-18", scenario);
  await createShiftOn("2027-01-25", scenario);

  await owner.delete(`/sites/${site.id}`);
  await owner.delete(`/clients/${client.id}`);

  expect(await listSites(owner)).toMatchObject([
    { archived: true, clientName: client.name, revenue: "160.00" },
  ]);
});

test("keeps the hours of a deactivated member", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);

  await scenario.owner.delete(`/members/${scenario.cleaner.memberId}`);

  expect(
    await scenario.owner.get(`/analytics/members?${JANUARY}`),
  ).toMatchObject({
    items: [
      {
        name: "Ana Horvat",
        active: false,
        shiftCount: 1,
        workedSeconds: 2 * 3600,
        cost: "30.00",
      },
    ],
  });
});
