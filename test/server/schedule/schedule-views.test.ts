import { expect } from "vitest";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { buildTimes, insertAbsence } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const WEEK = "from=2027-01-11&to=2027-01-17";

function listNames({ items }) {
  return items.map(({ name }) => name);
}

test("sums the shifts that start in the range and are not canceled", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createCurrentShift(server);
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("22:00", "02:00", "2027-01-10", "2027-01-11"),
  );
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("23:00", "02:00", "2027-01-17", "2027-01-18"),
  );
  const canceledShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("00:30", "08:00", "2027-01-12"),
  );
  await owner.post(`/shifts/${canceledShift.id}/cancel`);

  const { items } = await owner.get(`/schedule/cleaners?${WEEK}`);

  expect(items).toMatchObject([
    {
      plannedSeconds: 5 * 3600,
      blocks: [
        { date: "2027-01-10" },
        { date: "2027-01-11" },
        { date: "2027-01-12", status: "canceled" },
        { date: "2027-01-17" },
      ],
    },
  ]);
});

test("gives a cleaner's weekly limit and the absences that touch the range", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server, {
    cleaner: { weeklyLimitSeconds: 108_000 },
  });
  await insertAbsence(server, cleaner, {
    fromDate: "2027-01-17",
    toDate: "2027-01-20",
  });
  await insertAbsence(server, cleaner, {
    fromDate: "2027-01-08",
    toDate: "2027-01-10",
  });

  const { items } = await owner.get(`/schedule/cleaners?${WEEK}`);

  expect(items).toMatchObject([
    {
      weeklyLimitSeconds: 108_000,
      absences: [{ kind: "sick", from: "2027-01-17", to: "2027-01-20" }],
    },
  ]);
});

test("gives each cleaner of a crew their own state", async ({ server }) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const lateMember = await createTestMember(owner, { name: "Ivan Babić" });
  const shift = await createTestShift(owner, site, [
    cleaner,
    lateMember,
    owner,
  ]);
  await owner.clockIn(shift.id);
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });

  const { items } = await owner.get(`/schedule/sites?${WEEK}`);

  expect(items[0].blocks[0].cleaners).toMatchObject([
    { firstName: "Ana", state: "done" },
    { firstName: "Ivan", state: "late" },
    { firstName: "Marta", state: "on_site" },
  ]);
});

test("has a row for an owner or manager only if they have a shift", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  await createTestMember(owner, { name: "Davor Jurić", role: "manager" });
  await createTestShift(owner, site, [owner]);

  expect(listNames(await owner.get(`/schedule/cleaners?${WEEK}`))).toEqual([
    "Ana Horvat",
    "Marta Kovač",
  ]);
});

test("pages the cleaners who match a search without accents", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server);
  await createTestMember(owner, { name: "Luka Babić" });
  await createTestMember(owner, { name: "Ivan Babić" });
  const path = `/schedule/cleaners?${WEEK}&search=babic&limit=1`;

  const firstPage = await owner.get(path);
  const secondPage = await owner.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect([
    listNames(firstPage),
    listNames(secondPage),
    secondPage.nextCursor,
  ]).toEqual([["Ivan Babić"], ["Luka Babić"], null]);
});

test("gives a searched site only its own shifts", async ({ server }) => {
  const { owner, client } = await createCurrentShift(server);
  const gym = await createTestSite(owner, client, { name: "Orbit Gym" });
  const shift = await createTestShift(owner, gym, [owner]);

  const { items } = await owner.get(`/schedule/sites?${WEEK}&search=orbit`);

  expect(items).toMatchObject([
    { id: gym.id, plannedSeconds: 7200, blocks: [{ shiftId: shift.id }] },
  ]);
});

test("has a row for an archived site only in a week with work", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server, {
    shift: { recurrence: { weekdays: [1], untilDate: "2027-01-18" } },
  });
  await completeShift(server, cleaner, shift);
  await owner.delete(`/sites/${site.id}`);

  const thisWeek = await owner.get(`/schedule/sites?${WEEK}`);
  const nextWeek = await owner.get(
    "/schedule/sites?from=2027-01-18&to=2027-01-24",
  );

  expect([listNames(thisWeek), listNames(nextWeek)]).toEqual([
    ["Lumen Offices"],
    [],
  ]);
});

test("lists the shift of a deactivated cleaner as unassigned", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await createTestShift(
    owner,
    site,
    [cleaner, owner],
    buildTimes("10:00", "12:00"),
  );
  await owner.delete(`/members/${cleaner.memberId}`);

  const { items } = await owner.get(`/schedule/unassigned?${WEEK}`);

  expect(items).toMatchObject([{ shiftId: shift.id, cleaners: [] }]);
});

test("counts the shifts of each local date", async ({ server }) => {
  const { owner, site, shift } = await createCurrentShift(server);
  await createTestShift(owner, site, [owner], buildTimes("00:00", "01:00"));
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });

  const { days } = await owner.get(
    "/schedule/summary?from=2027-01-10&to=2027-01-11",
  );

  expect(days).toEqual([
    { date: "2027-01-10", shiftCount: 0, unassignedCount: 0 },
    { date: "2027-01-11", shiftCount: 2, unassignedCount: 1 },
  ]);
});

test("counts a shift after midnight on the day that follows a daylight saving change", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  await createTestShift(
    owner,
    site,
    [owner],
    buildTimes("00:30", "02:00", "2027-03-29"),
  );

  const { days } = await owner.get(
    "/schedule/summary?from=2027-03-28&to=2027-03-29",
  );

  expect(days.map(({ shiftCount }) => shiftCount)).toEqual([0, 1]);
});

test.for(["2027-01-18", "2027-01-10", "soon"])(
  "refuses a range from 2027-01-11 to %s",
  async (to, { server }) => {
    const { owner } = await createStaffedCompany(server);

    await expect(
      owner.get(`/schedule/cleaners?from=2027-01-11&to=${to}`),
    ).rejects.toMatchObject({ status: 400 });
  },
);

test.for(["cleaners", "sites", "unassigned", "summary", "availability"])(
  "forbids a cleaner to read /schedule/%s",
  async (view, { server }) => {
    const { cleaner } = await createStaffedCompany(server);
    const times = new URLSearchParams(buildTimes("06:00", "08:00"));

    await expect(
      cleaner.get(`/schedule/${view}?${WEEK}&${times}`),
    ).rejects.toMatchObject({ status: 403 });
  },
);
