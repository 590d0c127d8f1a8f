import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  getDayOfMonth,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

function extendSeries(owner, shift, untilDate) {
  return owner.post(`/shifts/${shift.id}/extend`, { untilDate });
}

test("continues a series with intervalWeeks 2 in the same weeks", async ({
  server,
}) => {
  const { owner, shifts } = await createFebruarySeries(server, {
    weekdays: [1],
    intervalWeeks: 2,
    untilDate: "2027-02-07",
  });

  await extendSeries(owner, shifts[0], "2027-02-28");

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([1, 15]);
});

test("copies the regular cleaner and times, not those of an edited last shift", async ({
  server,
}) => {
  const { owner, cleaner, shiftsByDay } = await createFebruarySeries(server);
  await owner.patch(`/shifts/${shiftsByDay[24].id}`, {
    cleanerIds: [owner.memberId],
    ...buildTimes("10:00", "11:00", "2027-02-24"),
  });

  await extendSeries(owner, shiftsByDay[24], "2027-03-01");

  expect((await listShifts(owner)).at(-1)).toMatchObject({
    cleanerIds: [cleaner.memberId],
    ...buildTimes("06:00", "08:00", "2027-03-01"),
  });
});

test("adds no past shifts to a series that has ended", async ({ server }) => {
  const { owner, shifts } = await createFebruarySeries(server, {
    untilDate: "2027-02-01",
  });
  server.clock.setTime(toBerlinInstant("12:00", "2027-02-08"));

  await extendSeries(owner, shifts[0], "2027-02-15");

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([1, 10, 15]);
});

test("leaves the new shifts unassigned if the cleaner has been deactivated", async ({
  server,
}) => {
  const { owner, cleaner, shifts } = await createFebruarySeries(server, {
    untilDate: "2027-02-01",
  });
  server.clock.setTime(shifts[0].end);
  await owner.delete(`/members/${cleaner.memberId}`);

  await extendSeries(owner, shifts[0], "2027-02-03");

  expect((await listShifts(owner)).map(({ cleanerIds }) => cleanerIds)).toEqual(
    [[cleaner.memberId], []],
  );
});

test("never shortens a series", async ({ server }) => {
  const { owner, shifts } = await createFebruarySeries(server);

  await extendSeries(owner, shifts[0], "2027-02-10");

  expect(await listShifts(owner)).toEqual(shifts);
});

test("refuses an end more than 2 years ahead", async ({ server }) => {
  const { owner, shifts } = await createFebruarySeries(server);

  await expect(
    extendSeries(owner, shifts[0], "2029-02-02"),
  ).rejects.toMatchObject({
    details: { issues: [{ rule: "range_too_long" }] },
  });
});

test("refuses a series at an archived site", async ({ server }) => {
  const { owner, site, shifts } = await createFebruarySeries(server);
  await owner.delete(`/sites/${site.id}`);

  await expect(
    extendSeries(owner, shifts[0], "2027-03-31"),
  ).rejects.toMatchObject({ code: "site_archived" });
});

test("refuses a shift that does not repeat", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await expect(extendSeries(owner, shift, "2027-03-31")).rejects.toMatchObject({
    code: "not_a_series",
  });
});
