import { expect } from "vitest";
import {
  importFile,
  listImportErrors,
  SHIFT_HEADER,
} from "../../support/imports";
import {
  createStaffedCompany,
  createTestClient,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { listQueuedNotices, listShifts } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const FILE = [
  SHIFT_HEADER,
  "Lumen Offices,Ana Horvat,Mon,06:00,08:00,2027-02-01,2027-02-15",
];

test.for(["2027-01-11", "2027-02-09", "2027-03-01"])(
  "changes nothing when the file is imported again on %s",
  async (date, { server }) => {
    const { owner } = await createStaffedCompany(server);
    await importFile(owner, "shifts", FILE);
    server.clock.setTime(toBerlinInstant("12:00", date));

    const result = await importFile(owner, "shifts", FILE);

    expect(result).toMatchObject({ unchangedCount: 1, errors: [] });
    expect(await listShifts(owner)).toHaveLength(3);
  },
);

test("does not bring back a canceled last shift", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);
  await importFile(owner, "shifts", FILE);
  const lastShift = (await listShifts(owner)).at(-1);
  await owner.post(`/shifts/${lastShift.id}/cancel`);
  server.clock.setTime(toBerlinInstant("12:00", "2027-02-09"));

  expect(await importFile(owner, "shifts", FILE)).toMatchObject({
    unchangedCount: 1,
  });
});

test("creates no shifts in the past", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);

  await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,Ana,Mon,5:00,8:00,1.3.2019,18.1.2027",
  ]);

  expect(await listShifts(owner)).toMatchObject([
    { start: toBerlinInstant("05:00", "2027-01-18") },
  ]);
});

test("plans a year from today for a row without dates", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);

  const { rows } = await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,,Tue,6,8",
  ]);

  expect(rows).toMatchObject([
    { recurrence: { startDate: "2027-01-11", untilDate: "2028-01-11" } },
  ]);
});

test("ends an overnight shift on the next day", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);

  await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,Ana,Sat,10 pm,6 am,2027-03-27,2027-03-27",
  ]);

  expect(await listShifts(owner)).toMatchObject([
    {
      start: toBerlinInstant("22:00", "2027-03-27"),
      end: toBerlinInstant("06:00", "2027-03-28"),
    },
  ]);
});

test("updates only the future shifts of a matching series", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await importFile(owner, "shifts", FILE);
  server.clock.setTime(toBerlinInstant("12:00", "2027-02-09"));

  const { rows } = await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,,Mon,06:00,09:00,,2027-02-22",
  ]);

  expect(rows).toMatchObject([
    { action: "update", changedFields: ["end", "until"] },
  ]);
  expect((await listShifts(owner)).slice(1)).toMatchObject([
    { end: toBerlinInstant("08:00", "2027-02-08") },
    {
      end: toBerlinInstant("09:00", "2027-02-15"),
      cleanerIds: [cleaner.memberId],
    },
    {
      end: toBerlinInstant("09:00", "2027-02-22"),
      cleanerIds: [cleaner.memberId],
    },
  ]);
});

test("queues one notice for a cleaner of two series", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await importFile(owner, "shifts", [
    ...FILE,
    "Lumen Offices,Ana,Tue,6,8,2027-02-01,2027-02-15",
  ]);

  expect(await listQueuedNotices(server, "shift_assigned")).toMatchObject([
    { recipientId: cleaner.memberId, payload: { shiftCount: 5 } },
  ]);
});

test("queues a notice for the cleaner who is replaced", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await importFile(owner, "shifts", FILE);

  await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,Marta,Mon,6",
  ]);

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    {
      recipientId: cleaner.memberId,
      payload: { change: "unassigned", shiftCount: 3 },
    },
  ]);
});

test("lets two simultaneous series swap their cleaners", async ({ server }) => {
  const { owner, client, site } = await createStaffedCompany(server);
  const ivan = await createTestMember(owner, { name: "Ivan Babić" });
  await createTestSite(owner, client, { name: "Depot" });
  await importFile(owner, "shifts", [
    ...FILE,
    "Depot,Ivan,Mon,6,8,2027-02-01,2027-02-15",
  ]);

  await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,Ivan,Mon,6",
    "Depot,Ana,Mon,6",
  ]);

  const shifts = await listShifts(owner);
  expect(
    shifts
      .filter(({ siteId }) => siteId === site.id)
      .flatMap(({ cleanerIds }) => cleanerIds),
  ).toEqual([ivan.id, ivan.id, ivan.id]);
});

test.for([
  "Ana Horvat, Ivan Babić",
  "Horvat, Ana; BABIC, IVAN",
  "Ana und Ivan",
  "Ana/ivan+work@example.com",
])("finds both cleaners in %s", async (cell, { server }) => {
  const { owner } = await createStaffedCompany(server);
  await createTestMember(owner, {
    name: "Ivan Babić",
    email: "ivan+work@example.com",
  });

  const { rows } = await importFile(
    owner,
    "shifts",
    [SHIFT_HEADER, `Lumen Offices,"${cell}",Tue,6,8`],
    { dryRun: true },
  );

  expect(rows).toMatchObject([{ details: ["Ana Horvat", "Ivan Babić"] }]);
});

test("tells sites of the same name apart by a Client column", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server);
  await createTestSite(owner, await createTestClient(owner, { name: "Vita" }));

  const errors = await listImportErrors(owner, "shifts", [
    `Client,${SHIFT_HEADER}`,
    "Vita,Lumen Offices,Ana,Tue,6,8",
    ",Lumen Offices,Ana,Wed,6,8",
  ]);

  expect(errors).toEqual([[3, "Site", "ambiguous_site"]]);
});

test("reports overlaps with another row and with the saved schedule", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createStaffedCompany(server);
  await createTestShift(owner, site, [cleaner]);

  const { errors } = await importFile(owner, "shifts", [
    SHIFT_HEADER,
    "Lumen Offices,Ana,Mon,7,9",
    "Lumen Offices,Ana,Tue,6,8",
    "Lumen Offices,Ana,Tue,7:59,9",
    "Lumen Offices,Ana,Tue,9,10",
  ]);

  expect(errors).toMatchObject([
    { row: 2, code: "shift_overlap", value: "Ana Horvat", date: "2027-01-11" },
    { row: 4, code: "shift_overlap", otherRow: 3, date: "2027-01-12" },
  ]);
});

test("reports each error with its row and column", async ({ server }) => {
  const { owner } = await createStaffedCompany(server);
  await createTestMember(owner, { name: "Ana Novak" });

  const errors = await listImportErrors(owner, "shifts", [
    SHIFT_HEADER,
    "Depot,Zoe,Someday,early,8",
    "Lumen Offices,Ana,Mon,6,8,01/02/2027",
    "Lumen Offices,,Tue,6,8,2027-02-01,2027-01-31",
    "Lumen Offices,,Wed,6,8,,2029-02-01",
    "Lumen Offices,,Thu,6,8,,2026-12-31",
    "Lumen Offices,,Fri,6",
  ]);

  expect(errors).toEqual([
    [2, "Site", "unknown_site"],
    [2, "Cleaners", "unknown_member"],
    [2, "Weekdays", "invalid_weekdays"],
    [2, "Start", "invalid_time"],
    [3, "Cleaners", "ambiguous_member"],
    [3, "From", "ambiguous_date"],
    [4, "Until", "end_before_start"],
    [5, "Until", "range_too_long"],
    [6, "Until", "no_occurrence"],
    [7, "End", "required"],
  ]);
});
