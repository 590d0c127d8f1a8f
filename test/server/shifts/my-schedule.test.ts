import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

const NEXT_DATE = "2027-01-12";

async function listOwnShiftIdsAfterMidnight(server, user) {
  server.clock.setTime(toBerlinInstant("00:10", NEXT_DATE));
  const { items } = await user.get(
    `/shifts?from=${NEXT_DATE}&to=2027-01-26&cleanerId=${user.memberId}`,
  );
  return items.map(({ id }) => id);
}

test.for(["cleaner", "owner"])(
  "lists the %s's running 22:00 shift first at 00:10",
  async (role, { server }) => {
    const scenario = await createStaffedCompany(server);
    const { owner, site, [role]: user } = scenario;
    await createTestShift(owner, site, [user]);
    const nextShift = await createTestShift(
      owner,
      site,
      [user],
      buildTimes("10:00", "12:00", NEXT_DATE),
    );
    const nightShift = await createTestShift(
      owner,
      site,
      [user],
      buildTimes("22:00", "02:00", TEST_DATE, NEXT_DATE),
    );

    expect(await listOwnShiftIdsAfterMidnight(server, user)).toEqual([
      nightShift.id,
      nextShift.id,
    ]);
  },
);

test("lists yesterday's ended shift until the cleaner clocks out", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server, {
    shift: buildTimes("21:00", "23:00"),
  });
  server.clock.setTime(shift.start);
  await cleaner.clockIn(shift.id);

  expect(await listOwnShiftIdsAfterMidnight(server, cleaner)).toEqual([
    shift.id,
  ]);
});

test("shows a cleaner only the first names of the crew", async ({ server }) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const shift = await createTestShift(owner, site, [cleaner, owner]);

  const { cleaners } = await cleaner.get(`/shifts/${shift.id}`);

  expect(cleaners).toEqual([
    { id: cleaner.memberId, firstName: "Ana" },
    { id: owner.memberId, firstName: "Marta" },
  ]);
});

test("ignores a cleaner's filter for another member's shifts", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  await createTestShift(owner, site, [owner]);

  const { items } = await cleaner.get(
    `/shifts?from=${TEST_DATE}&to=${TEST_DATE}&cleanerId=${owner.memberId}`,
  );

  expect(items).toEqual([]);
});

test("lists a shift for a cleaner who was unassigned after clocking in", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await cleaner.clockIn(shift.id);

  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });

  const { items } = await cleaner.get(
    `/shifts?from=${TEST_DATE}&to=${TEST_DATE}&cleanerId=${cleaner.memberId}`,
  );
  expect(items).toMatchObject([{ ownTimeEntries: [{ id: timeEntry.id }] }]);
});
