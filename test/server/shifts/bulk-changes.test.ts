import { randomUUID } from "node:crypto";
import { withSystemContext } from "@tidyshift/server/http/context";
import { createShifts } from "@tidyshift/server/modules/shifts/create-shifts.service";
import {
  cancelFutureSiteShifts,
  moveUnstartedShiftsToClient,
  unassignFromFutureShifts,
} from "@tidyshift/server/modules/shifts/future-shifts.service";
import { planShiftUpdate } from "@tidyshift/server/modules/shifts/planned-shift";
import { lockPlannedShifts } from "@tidyshift/server/modules/shifts/schedule-lock";
import { applyShiftChanges } from "@tidyshift/server/modules/shifts/shift-changes.service";
import { expect } from "vitest";
import {
  createStaffedCompany,
  createTestClient,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  listQueuedNotices,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

/** Four Mondays: one past, one in progress, one scheduled and one canceled. */
async function createRunningSeries(server) {
  const scenario = await createFebruarySeries(server, { weekdays: [1] });
  const { owner, cleaner, shiftsByDay } = scenario;
  await owner.post(`/shifts/${shiftsByDay[22].id}/cancel`);
  server.clock.setTime(shiftsByDay[8].start);
  await cleaner.clockIn(shiftsByDay[8].id);
  return scenario;
}

function buildSeriesInput({ site, cleaner }, weekdays) {
  return {
    id: randomUUID(),
    siteId: site.id,
    cleanerIds: [cleaner.memberId],
    ...buildTimes("10:00", "12:00"),
    recurrence: { weekdays, untilDate: "2027-01-24" },
  };
}

test("cancels only a site's shifts that are neither over nor started", async ({
  server,
}) => {
  const { company, owner, site } = await createRunningSeries(server);

  await withSystemContext(server, company.id, (context) =>
    cancelFutureSiteShifts(context, site.id),
  );

  const shifts = await listShifts(owner);
  expect(shifts.map(({ status }) => status === "canceled")).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test("takes a member off future shifts and keeps past and running ones", async ({
  server,
}) => {
  const { company, owner, cleaner } = await createRunningSeries(server);

  await withSystemContext(server, company.id, (context) =>
    unassignFromFutureShifts(context, cleaner.memberId),
  );

  const shifts = await listShifts(owner);
  expect(shifts.map(({ cleanerIds }) => cleanerIds.length)).toEqual([
    1, 1, 0, 0,
  ]);
});

test("gives only future shifts to a site's new client", async ({ server }) => {
  const { company, owner, client, site } = await createRunningSeries(server);
  const newClient = await createTestClient(owner);

  await withSystemContext(server, company.id, (context) =>
    moveUnstartedShiftsToClient(context, site.id, newClient.id),
  );

  const rows = await server.database
    .selectFrom("shift")
    .select("clientId")
    .orderBy("startAt")
    .execute();
  expect(rows.map(({ clientId }) => clientId)).toEqual([
    client.id,
    client.id,
    newClient.id,
    newClient.id,
  ]);
});

test("swaps the times of two shifts of one cleaner", async ({ server }) => {
  const { company, owner, shifts } = await createFebruarySeries(server, {
    untilDate: "2027-02-03",
  });
  const shiftIds = shifts.map(({ id }) => id);

  await withSystemContext(server, company.id, async (context) => {
    const [first, second] = await lockPlannedShifts(context, { shiftIds });
    await applyShiftChanges(context, [
      planShiftUpdate(first, { start: second.start, end: second.end }),
      planShiftUpdate(second, { start: first.start, end: first.end }),
    ]);
  });

  expect((await listShifts(owner)).map(({ id }) => id)).toEqual(
    shiftIds.toReversed(),
  );
});

test("creates several series with one notice", async ({ server }) => {
  const scenario = await createStaffedCompany(server);
  const inputs = [
    buildSeriesInput(scenario, [1]),
    buildSeriesInput(scenario, [2, 3]),
  ];

  await withSystemContext(server, scenario.company.id, (context) =>
    createShifts(context, inputs),
  );

  expect(await listQueuedNotices(server, "shift_assigned")).toMatchObject([
    { payload: { shiftCount: 6 } },
  ]);
});

test("refuses new series that overlap each other", async ({ server }) => {
  const scenario = await createStaffedCompany(server);
  const inputs = [
    buildSeriesInput(scenario, [1, 2]),
    buildSeriesInput(scenario, [2, 3]),
  ];

  const creation = withSystemContext(server, scenario.company.id, (context) =>
    createShifts(context, inputs),
  );

  await expect(creation).rejects.toMatchObject({
    code: "shift_overlap",
    details: { conflictCount: 2, nextFreeTime: null },
  });
});
