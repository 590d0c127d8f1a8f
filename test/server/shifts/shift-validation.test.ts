import { expect } from "vitest";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

test.for(["06:00", "05:59"])(
  "refuses a shift from 06:00 that ends at %s",
  async (endTime, { server }) => {
    await expect(
      createCurrentShift(server, { shift: buildTimes("06:00", endTime) }),
    ).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "end", rule: "end_not_after_start" }] },
    });
  },
);

test.for([0, 9])(
  "refuses a series that repeats every %i weeks",
  async (intervalWeeks, { server }) => {
    await expect(
      createFebruarySeries(server, { intervalWeeks }),
    ).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "recurrence.intervalWeeks" }] },
    });
  },
);

test("repeats a series every 8 weeks", async ({ server }) => {
  const { shifts } = await createFebruarySeries(server, {
    weekdays: [1],
    intervalWeeks: 8,
    untilDate: "2027-03-31",
  });

  expect(shifts).toMatchObject([
    buildTimes("06:00", "08:00", "2027-02-01"),
    buildTimes("06:00", "08:00", "2027-03-29"),
  ]);
});

test("saves a shift at the time of a canceled one", async ({ server }) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  const newShift = await createTestShift(owner, site, [cleaner]);

  expect(newShift.status).toBe("scheduled");
});

test("saves a shift at a time when its cleaner works for another company", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server);
  const { owner, site } = await createStaffedCompany(server, {
    company: { ownerEmail: cleaner.email },
  });

  const shift = await createTestShift(owner, site, [owner]);

  expect(shift.status).toBe("scheduled");
});

test("completes a shift that an owner assigned to themselves and worked", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  const shift = await createTestShift(owner, site, [owner]);

  await completeShift(server, owner, shift);

  expect(await listShifts(owner)).toMatchObject([{ status: "completed" }]);
});
