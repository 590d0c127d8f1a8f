import { markMissedShifts } from "@tidyshift/server/modules/shifts/shifts.jobs";
import { sql } from "kysely";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { runJobsAt } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

async function getShiftStatus({ owner, shift }) {
  return (await owner.get(`/shifts/${shift.id}`)).status;
}

test.for([
  ["07:59:59", "scheduled"],
  ["08:00:00", "missed"],
])(
  "at %s a shift without a clock-in is %s",
  async ([localTime, expectedStatus], { server }) => {
    const scenario = await createCurrentShift(server);

    await runJobsAt(server, localTime);

    expect(await getShiftStatus(scenario)).toBe(expectedStatus);
  },
);

test("does not mark a canceled shift", async ({ server }) => {
  const scenario = await createCurrentShift(server);
  await scenario.owner.post(`/shifts/${scenario.shift.id}/cancel`);

  await runJobsAt(server, "09:00");

  expect(await getShiftStatus(scenario)).toBe("canceled");
});

test("does not mark a shift in progress", async ({ server }) => {
  const scenario = await createCurrentShift(server);
  await scenario.cleaner.clockIn(scenario.shift.id);

  await runJobsAt(server, "09:00");

  expect(await getShiftStatus(scenario)).toBe("in_progress");
});

test("marks each of 255 overdue shifts once when two processes catch up", async ({
  server,
}) => {
  await createCurrentShift(server, {
    shift: {
      recurrence: { weekdays: [1, 2, 3, 4, 5], untilDate: "2027-12-31" },
    },
  });
  server.clock.setTime(toBerlinInstant("06:00", "2028-01-01"));

  await Promise.all([markMissedShifts(server), markMissedShifts(server)]);

  const shiftIds = (await listActivityEventRows(server, "shift.missed")).map(
    ({ entityId }) => entityId,
  );
  expect([shiftIds.length, new Set(shiftIds).size]).toEqual([255, 255]);
});

test("continues with other companies when one fails", async ({ server }) => {
  const failingCompanyId = "00000000-0000-4000-8000-000000000001";
  const failingScenario = await createCurrentShift(server, {
    company: { id: failingCompanyId },
  });
  const otherScenario = await createCurrentShift(server);
  await sql`ALTER TABLE shift ADD CHECK (company_id <> ${sql.lit(failingCompanyId)} OR status <> 'missed')`.execute(
    server.database,
  );

  await runJobsAt(server, "09:00");

  expect(await getShiftStatus(failingScenario)).toBe("scheduled");
  expect(await getShiftStatus(otherScenario)).toBe("missed");
});
