import { expect } from "vitest";
import { createTestAbsence } from "../../support/absences";
import {
  createCurrentShift,
  createStaffedCompany,
} from "../../support/scenarios";
import { buildTimes, listQueuedNotices } from "../../support/schedule";
import { test } from "../../support/server-test";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

const WEEK_QUERY = "from=2027-01-11&to=2027-01-17";

async function listAbsenceEvents(owner) {
  return (await owner.get("/activity-events?kind=absence")).items;
}

test("refuses an absence for a deactivated member", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  await expect(createTestAbsence(owner, cleaner)).rejects.toMatchObject({
    code: "member_inactive",
  });
});

test("refuses an absence that shares a day with another", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await createTestAbsence(owner, cleaner, { to: "2027-01-13" });

  await expect(
    createTestAbsence(owner, cleaner, { from: "2027-01-13", to: "2027-01-14" }),
  ).rejects.toMatchObject({
    code: "absence_overlap",
  });
});

test.for([
  [{ from: "2027-01-12" }, "end_before_start"],
  [{ to: "2029-01-11" }, "range_too_long"],
])("refuses the change %j as %s", async ([changes, rule], { server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const absence = await createTestAbsence(owner, cleaner);

  await expect(
    owner.patch(`/absences/${absence.id}`, changes),
  ).rejects.toMatchObject({
    details: { issues: [{ field: "to", rule }] },
  });
});

test("pages the absences from a date by their first day", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  for (const date of ["2027-01-12", "2027-01-10", "2027-01-11"]) {
    await createTestAbsence(owner, cleaner, { from: date, to: date });
  }

  const firstPage = await cleaner.get(`/absences?from=${TEST_DATE}&limit=1`);
  const secondPage = await cleaner.get(
    `/absences?from=${TEST_DATE}&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { from: "2027-01-11" },
    { from: "2027-01-12" },
  ]);
});

test("logs a new absence with the member's name", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await createTestAbsence(owner, cleaner);

  expect(await listAbsenceEvents(owner)).toMatchObject([
    {
      action: "absence.created",
      details: { name: "Ana Horvat" },
    },
  ]);
});

test("logs a change of an absence's kind", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const absence = await createTestAbsence(owner, cleaner);

  await owner.patch(`/absences/${absence.id}`, { kind: "other" });

  expect(await listAbsenceEvents(owner)).toMatchObject([
    {
      action: "absence.updated",
      details: {
        changes: [{ field: "absenceKind", before: "sick", after: "other" }],
      },
    },
    { action: "absence.created" },
  ]);
});

test("logs the deletion of an absence", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const absence = await createTestAbsence(owner, cleaner);

  await owner.delete(`/absences/${absence.id}`);

  expect(await listAbsenceEvents(owner)).toMatchObject([
    { action: "absence.deleted" },
    { action: "absence.created" },
  ]);
});

test("shows an absence in the schedule", async ({ server }) => {
  const { owner, cleaner } = await createCurrentShift(server);

  await createTestAbsence(owner, cleaner, { kind: "vacation" });

  expect(
    (await owner.get(`/schedule/cleaners?${WEEK_QUERY}`)).items,
  ).toMatchObject([
    {
      absences: [{ kind: "vacation" }],
      blocks: [{ cleaners: [{ state: "absent" }] }],
    },
  ]);
});

test("shows an absence in the cleaner picker", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const query = new URLSearchParams({
    ...buildTimes("09:00", "10:00"),
    search: "Ana",
  });

  await createTestAbsence(owner, cleaner);

  expect(
    (await owner.get(`/schedule/availability?${query}`)).items,
  ).toMatchObject([{ absences: [{ kind: "sick" }] }]);
});

test("shows an absence in the member's own timesheet", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);

  await createTestAbsence(cleaner, cleaner);

  expect(
    (await cleaner.get(`/timesheets/${cleaner.memberId}?${WEEK_QUERY}`)).days,
  ).toMatchObject([{ date: TEST_DATE, absenceKind: "sick" }]);
});

test("raises no late notice for a cleaner who reported sick", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server);
  await createTestAbsence(cleaner, cleaner);

  server.clock.setTime(toBerlinInstant("06:20"));
  await server.runJobs();

  expect(await listQueuedNotices(server, "late_clock_in")).toEqual([]);
});

test("lists the cleaner as late again once the absence is removed", async ({
  server,
}) => {
  const { owner, cleaner } = await createCurrentShift(server);
  const absence = await createTestAbsence(owner, cleaner);
  server.clock.setTime(toBerlinInstant("06:20"));

  await owner.delete(`/absences/${absence.id}`);

  expect((await owner.get("/dashboard")).attention).toMatchObject({
    lateCleaners: { count: 1 },
    absentCleanerShifts: { count: 0 },
  });
});
