import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createCurrentShift,
  createTestMember,
  createTestSite,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { TEST_DATE } from "../../support/times";

const FINANCE_KEY = /price|cost/i;
const REJECTION = { status: 403, code: "finance_access_required" };

async function createCompanyWithRates(server, { financeAccess }) {
  const scenario = await createCurrentShift(server, {
    site: { pricePerVisit: "80" },
    cleaner: { hourlyCost: "15" },
  });
  return {
    ...scenario,
    manager: await signInAsManager(server, scenario.owner, { financeAccess }),
    paths: {
      site: `/sites/${scenario.site.id}`,
      member: `/members/${scenario.cleaner.memberId}`,
    },
  };
}

async function listPathsWithFinanceKeys(user, paths) {
  const bodies = await Promise.all(paths.map((path) => user.get(path)));
  return paths.filter((_, index) =>
    FINANCE_KEY.test(JSON.stringify(bodies[index])),
  );
}

test("removes the finance keys from a manager's next requests once access is off", async ({
  server,
}) => {
  const { owner, manager, paths } = await createCompanyWithRates(server, {
    financeAccess: true,
  });
  const financePaths = [
    "/sites",
    paths.site,
    "/members",
    paths.member,
    "/activity-events",
  ];
  expect(await listPathsWithFinanceKeys(manager, financePaths)).toEqual(
    financePaths,
  );

  await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

  expect(await listPathsWithFinanceKeys(manager, financePaths)).toEqual([]);
});

test("gives a cleaner no finance key", async ({ server }) => {
  const { cleaner, paths } = await createCompanyWithRates(server, {
    financeAccess: false,
  });

  expect(
    await listPathsWithFinanceKeys(cleaner, ["/sites", paths.site, "/profile"]),
  ).toEqual([]);
});

test("logs a change of finance access", async ({ server }) => {
  const { owner, manager } = await createCompanyWithRates(server, {
    financeAccess: false,
  });

  await owner.patch(`/members/${manager.memberId}`, { financeAccess: true });

  expect(
    await listActivityEventRows(server, "member.finance_access_changed"),
  ).toMatchObject([
    {
      details: {
        name: "Davor Jurić",
        changes: [{ field: "financeAccess", before: false, after: true }],
      },
    },
  ]);
});

test.for([
  ["site", { pricePerVisit: "80.00" }],
  ["member", { hourlyCost: "15.00" }],
])(
  "keeps the rate of a %s that a manager without access edits",
  async ([entityType, expectedRate], { server }) => {
    const { owner, manager, paths } = await createCompanyWithRates(server, {
      financeAccess: false,
    });

    await manager.patch(paths[entityType], { name: "Renamed" });

    expect(await owner.get(paths[entityType])).toMatchObject({
      name: "Renamed",
      ...expectedRate,
    });
  },
);

test.for([
  ["site", { pricePerVisit: "80.00" }],
  ["site", { pricePerVisit: null }],
  ["site", { priceEffectiveFrom: TEST_DATE }],
  ["member", { hourlyCost: "1" }],
])(
  "refuses the %s edit %j without access",
  async ([entityType, changes], { server }) => {
    const { manager, paths } = await createCompanyWithRates(server, {
      financeAccess: false,
    });

    await expect(
      manager.patch(paths[entityType], changes),
    ).rejects.toMatchObject(REJECTION);
  },
);

test("refuses a new site's price without access", async ({ server }) => {
  const { manager, client } = await createCompanyWithRates(server, {
    financeAccess: false,
  });

  await expect(
    createTestSite(manager, client, { pricePerVisit: "80" }),
  ).rejects.toMatchObject(REJECTION);
});

test("refuses a new member's cost without access", async ({ server }) => {
  const { manager } = await createCompanyWithRates(server, {
    financeAccess: false,
  });

  await expect(
    createTestMember(manager, { hourlyCost: "15" }),
  ).rejects.toMatchObject(REJECTION);
});
