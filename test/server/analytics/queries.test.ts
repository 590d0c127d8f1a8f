import { expect } from "vitest";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import { createTestCompany, createTestSite } from "../../support/scenarios";
import { test } from "../../support/server-test";

async function createVisitedSites(server) {
  const scenario = await createRatedCompany(server);
  const prices = {
    Zrinjevac: "90.00",
    Čakovec: "90.00",
    Depot: undefined,
    Arena: "10.00",
  };
  for (const [index, [name, pricePerVisit]] of Object.entries(
    prices,
  ).entries()) {
    const site = await createTestSite(scenario.owner, scenario.client, {
      name,
      pricePerVisit,
    });
    await recordVisit(
      server,
      { ...scenario, site },
      { date: `2027-01-2${index}` },
    );
  }
  return scenario;
}

async function listNamesOfAllPages(owner, query) {
  const names = [];
  let cursorParameter = "";
  do {
    const page = await owner.get(
      `/analytics/sites?${JANUARY}&limit=1&${query}${cursorParameter}`,
    );
    names.push(...page.items.map(({ name }) => name));
    cursorParameter = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursorParameter);
  return names;
}

test.for([
  ["sort=margin", ["Čakovec", "Zrinjevac", "Arena", "Depot"]],
  ["sort=margin&direction=asc", ["Arena", "Čakovec", "Zrinjevac", "Depot"]],
  ["sort=workedSeconds", ["Arena", "Čakovec", "Depot", "Zrinjevac"]],
  ["sort=name&direction=desc", ["Zrinjevac", "Depot", "Čakovec", "Arena"]],
  ["search=cak", ["Čakovec"]],
])(
  "pages through the sites with %s",
  async ([query, expectedNames], { server }) => {
    const { owner } = await createVisitedSites(server);

    expect(await listNamesOfAllPages(owner, query)).toEqual(expectedNames);
  },
);

test("includes the days without work in the series", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, {
    date: "2027-01-12",
    startTime: "00:00",
  });

  const { series } = await scenario.owner.get(
    "/analytics?from=2027-01-11&to=2027-01-12",
  );

  expect(series).toEqual([
    {
      from: "2027-01-11",
      to: "2027-01-11",
      workedSeconds: 0,
      visitCount: 0,
      revenue: "0.00",
    },
    {
      from: "2027-01-12",
      to: "2027-01-12",
      workedSeconds: 8 * 3600,
      visitCount: 1,
      revenue: "80.00",
    },
  ]);
});

test("groups the series of a year by month", async ({ server }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, { date: "2027-02-10" });

  const { bucketUnit, series } = await scenario.owner.get(
    "/analytics?from=2027-01-01&to=2027-12-31",
  );

  expect(bucketUnit).toBe("month");
  expect(series.map(({ visitCount }) => visitCount)).toEqual([
    0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test.for([
  ["/analytics?from=2027-01-02&to=2027-01-01", "end_before_start"],
  ["/analytics?from=2025-01-01&to=2027-01-02", "range_too_long"],
  ["/analytics/members?from=2025-01-01&to=2027-01-02", "range_too_long"],
  [`/analytics/sites?${JANUARY}&cursor=abc`, "invalid_cursor"],
])("refuses %s with %s", async ([path, rule], { server }) => {
  const { owner } = await createTestCompany(server);

  await expect(owner.get(path)).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ rule }] },
  });
});

test("refuses a date that does not exist", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    owner.get("/analytics?from=2027-02-30&to=2027-03-31"),
  ).rejects.toMatchObject({ status: 400 });
});
