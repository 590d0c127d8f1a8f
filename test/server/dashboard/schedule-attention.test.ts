import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestMember,
  createTestShift,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  insertAbsence,
} from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function getAttentionAt(server, owner, time, date) {
  server.clock.setTime(toBerlinInstant(time, date));
  return (await owner.get("/dashboard")).attention;
}

test("lists a late cleaner with their phone although a teammate has clocked in", async ({
  server,
}) => {
  const phone = "+385912345678";
  const { owner, cleaner, site } = await createStaffedCompany(server, {
    cleaner: { phone },
  });
  const shift = await createTestShift(owner, site, [cleaner, owner]);
  await owner.clockIn(shift.id);

  const { lateCleaners } = await getAttentionAt(server, owner, "06:20");

  expect(lateCleaners).toMatchObject({
    count: 1,
    items: [
      {
        shiftId: shift.id,
        siteName: "Lumen Offices",
        cleaner: { firstName: "Ana", phone, state: "late" },
      },
    ],
  });
});

test("lists nobody in the first 15 minutes", async ({ server }) => {
  const { owner } = await createCurrentShift(server);

  const { lateCleaners } = await getAttentionAt(server, owner, "06:15");

  expect(lateCleaners).toEqual({ count: 0, items: [] });
});

test("lists a late cleaner before one who missed last night's shift", async ({
  server,
}) => {
  const { owner, site } = await createCurrentShift(server);
  await createTestShift(
    owner,
    site,
    [owner],
    buildTimes("22:00", "02:00", "2027-01-10", "2027-01-11"),
  );

  const { lateCleaners } = await getAttentionAt(server, owner, "06:20");

  expect(lateCleaners.items.map(({ cleaner }) => cleaner.state)).toEqual([
    "late",
    "missed",
  ]);
});

test("counts a late crew and lists its first members by name", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const teammate = await createTestMember(owner, { name: "Ivan Babić" });
  await createTestShift(owner, site, [owner, teammate, cleaner]);
  server.clock.setTime(toBerlinInstant("06:20"));

  const { attention } = await owner.get("/dashboard?attentionLimit=2");

  expect(attention.lateCleaners).toMatchObject({
    count: 3,
    items: [
      { cleaner: { firstName: "Ana" } },
      { cleaner: { firstName: "Ivan" } },
    ],
  });
});

test("omits an absent cleaner's shift once they have clocked in to it", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await insertAbsence(server, cleaner);
  await cleaner.clockIn(shift.id);

  const { absentCleanerShifts } = await getAttentionAt(server, owner, "06:20");

  expect(absentCleanerShifts).toEqual({ count: 0, items: [] });
});

test("lists the shifts within an absence instead of a late cleaner", async ({
  server,
}) => {
  const recurrence = { weekdays: [1, 2, 3], untilDate: "2027-01-13" };
  const { owner, cleaner } = await createCurrentShift(server, {
    shift: { recurrence },
  });
  await insertAbsence(server, cleaner, { toDate: "2027-01-12" });

  expect(await getAttentionAt(server, owner, "06:20")).toMatchObject({
    lateCleaners: { count: 0 },
    absentCleanerShifts: { count: 2 },
  });
});

test("counts a deactivated cleaner's shifts of the next 14 days and lists the first few", async ({
  server,
}) => {
  const recurrence = { weekdays: [1], untilDate: "2027-03-01" };
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    shift: { recurrence },
  });
  await owner.delete(`/members/${cleaner.memberId}`);

  const { attention } = await owner.get("/dashboard?attentionLimit=1");

  expect(attention.unassignedShifts).toMatchObject({
    count: 3,
    items: [{ shiftId: shift.id }],
  });
});

test("lists a series that ends in 14 days by its last shift", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  const { endingSeries } = await getAttentionAt(
    server,
    owner,
    "12:00",
    "2027-02-14",
  );

  expect(endingSeries.items).toMatchObject([
    { shiftId: shiftsByDay[24].id, untilDate: "2027-02-28" },
  ]);
});

test("omits a series that ends in 15 days", async ({ server }) => {
  const { owner } = await createFebruarySeries(server);

  const { endingSeries } = await getAttentionAt(
    server,
    owner,
    "12:00",
    "2027-02-13",
  );

  expect(endingSeries.count).toBe(0);
});

test("omits a series whose future shifts were canceled", async ({ server }) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);
  await owner.post(`/shifts/${shiftsByDay[22].id}/cancel?scope=future`);

  const { endingSeries } = await getAttentionAt(
    server,
    owner,
    "12:00",
    "2027-02-14",
  );

  expect(endingSeries.count).toBe(0);
});
