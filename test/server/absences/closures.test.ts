import { randomUUID } from "node:crypto";
import { MAX_CLOSURE_SHIFTS } from "@tidyshift/domain/schemas/closures";
import { sql } from "kysely";
import { expect } from "vitest";
import {
  createStaffedCompany,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import {
  buildTimes,
  listCanceledDays,
  listQueuedNotices,
} from "../../support/schedule";
import { test } from "../../support/server-test";

/** Two sites with a shift on each day from 11 to 15 January. `closure` is the first site's, from the 11th to the 13th. */
async function createClosureScenario(server) {
  const scenario = await createStaffedCompany(server);
  const { owner, client, site, cleaner } = scenario;
  const recurrence = { weekdays: [1, 2, 3, 4, 5], untilDate: "2027-01-15" };
  const otherSite = await createTestSite(owner, client, {
    name: "Vita Clinic",
  });
  const shift = await createTestShift(owner, site, [cleaner], { recurrence });
  await createTestShift(owner, otherSite, [cleaner], {
    ...buildTimes("09:00", "11:00"),
    recurrence,
  });
  return {
    ...scenario,
    shift,
    closure: { siteIds: [site.id], from: "2027-01-11", to: "2027-01-13" },
  };
}

test("counts a closure's shifts in the preview", async ({ server }) => {
  const { owner, closure } = await createClosureScenario(server);

  expect(await owner.post("/closures/preview", closure)).toEqual({
    shiftCount: 3,
    startedCount: 0,
  });
});

test("cancels no shift in the preview", async ({ server }) => {
  const { owner, closure } = await createClosureScenario(server);

  await owner.post("/closures/preview", closure);

  expect(await listCanceledDays(owner)).toEqual([]);
});

test("cancels the chosen site's shifts in the range", async ({ server }) => {
  const { owner, closure } = await createClosureScenario(server);

  await owner.post("/closures", { ...closure, expectedShiftCount: 3 });

  expect(await listCanceledDays(owner)).toEqual([11, 12, 13]);
});

test("queues one notice for all of a cleaner's canceled shifts", async ({
  server,
}) => {
  const { owner, closure } = await createClosureScenario(server);

  await owner.post("/closures", closure);

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    { payload: { change: "canceled", shiftCount: 3 } },
  ]);
});

test("cancels at all sites if siteIds is null", async ({ server }) => {
  const { owner, closure } = await createClosureScenario(server);

  await owner.post("/closures", { ...closure, siteIds: null });

  expect(await listCanceledDays(owner)).toEqual([11, 11, 12, 12, 13, 13]);
});

test("skips a started shift and counts it in startedCount", async ({
  server,
}) => {
  const { owner, cleaner, shift, closure } =
    await createClosureScenario(server);
  await cleaner.clockIn(shift.id);

  expect(await owner.post("/closures", closure)).toEqual({
    shiftCount: 2,
    startedCount: 1,
  });
  expect(await listCanceledDays(owner)).toEqual([12, 13]);
});

test.for([
  [{ expectedShiftCount: 2 }, "schedule_changed"],
  [{ siteIds: [randomUUID()] }, "not_found"],
  [{ siteIds: [] }, "validation_failed"],
  [{ siteIds: undefined }, "validation_failed"],
  [{ to: "2027-01-10" }, "validation_failed"],
])("refuses a closure with %o as %s", async ([overrides, code], { server }) => {
  const { owner, closure } = await createClosureScenario(server);

  await expect(
    owner.post("/closures", { ...closure, ...overrides }),
  ).rejects.toMatchObject({ code });
  expect(await listCanceledDays(owner)).toEqual([]);
});

test("names the limit of a closure that is too large", async ({ server }) => {
  const { owner, shift, closure } = await createClosureScenario(server);
  await sql`
    INSERT INTO shift (id, company_id, site_id, client_id, start_at, end_at, status, is_unassigned, created_at)
    SELECT gen_random_uuid(), company_id, site_id, client_id, start_at, end_at, status, true, created_at
    FROM shift, generate_series(1, ${MAX_CLOSURE_SHIFTS}::int) WHERE id = ${shift.id}
  `.execute(server.database);

  await expect(owner.post("/closures", closure)).rejects.toThrow(
    /400.*at most 10000 shifts/,
  );
});

test.for(["/closures", "/closures/preview"])(
  "refuses %s to a cleaner",
  async (path, { server }) => {
    const { cleaner, closure } = await createClosureScenario(server);

    await expect(cleaner.post(path, closure)).rejects.toMatchObject({
      status: 403,
    });
  },
);
