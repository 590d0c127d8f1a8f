import { expect } from "vitest";
import { readPdfText, readXlsxSheets } from "../../support/documents";
import {
  createRatedCompany,
  JANUARY,
  recordVisit,
} from "../../support/reports";
import { signIn, signInAsManager } from "../../support/scenarios";
import { test } from "../../support/server-test";

const FINANCE_PATHS = [
  `/analytics?${JANUARY}`,
  `/analytics/sites?${JANUARY}`,
  `/analytics/members?${JANUARY}`,
  `/analytics/export?${JANUARY}&table=sites&format=csv`,
  `/analytics/export?${JANUARY}&table=sites&format=xlsx`,
  `/analytics/export?${JANUARY}&table=members&format=csv`,
  `/analytics/export?${JANUARY}&table=members&format=xlsx`,
  "/clients/:clientId/statement?month=2027-01",
  "/clients/:clientId/statement/export?month=2027-01&format=pdf",
  "/clients/:clientId/statement/export?month=2027-01&format=xlsx",
];
const TEAM_TIMESHEET_PATHS = [
  `/timesheets?${JANUARY}`,
  `/timesheets/export?${JANUARY}&format=pdf`,
  `/timesheets/export?${JANUARY}&format=xlsx`,
];

/** The names of the finance fields, and the amounts of a visit of 2 hours at the rates below. */
const FINANCE_PATTERN =
  /revenue|cost|margin|amount|price|loss|EUR|€|87\.65|13\.57|27\.14|60\.51/i;

async function createVisitedCompany(server) {
  const scenario = await createRatedCompany(server, {
    site: { pricePerVisit: "87.65" },
    cleaner: { hourlyCost: "13.57" },
  });
  await recordVisit(server, scenario);
  return scenario;
}

async function readReportText(user, client, path) {
  const body = await user.get(path.replace(":clientId", client.id));
  if (path.endsWith("pdf")) {
    return readPdfText(body);
  }
  if (path.endsWith("csv")) {
    return body.toString();
  }
  return JSON.stringify(
    path.endsWith("xlsx") ? await readXlsxSheets(body) : body,
  );
}

test.for(FINANCE_PATHS)(
  "drops every amount from %s when finance access ends",
  async (path, { server }) => {
    const { owner, client } = await createVisitedCompany(server);
    const manager = await signInAsManager(server, owner, {
      financeAccess: true,
    });
    expect(await readReportText(manager, client, path)).toMatch(
      /87\.65|27\.14/,
    );

    await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

    expect(await readReportText(manager, client, path)).not.toMatch(
      FINANCE_PATTERN,
    );
  },
);

test.for(TEAM_TIMESHEET_PATHS)(
  "has no amount in %s, even for the owner",
  async (path, { server }) => {
    const { owner, client } = await createVisitedCompany(server);

    expect(await readReportText(owner, client, path)).not.toMatch(
      FINANCE_PATTERN,
    );
  },
);

test.for([
  "sites?sort=revenue",
  "sites?sort=cost",
  "sites?sort=margin",
  "members?sort=cost",
])("refuses %s without finance access", async (path, { server }) => {
  const { owner } = await createRatedCompany(server);
  const manager = await signInAsManager(server, owner);

  await expect(
    manager.get(`/analytics/${path}&${JANUARY}`),
  ).rejects.toMatchObject({ code: "finance_access_required" });
});

test("refuses every company report to cleaners and clients", async ({
  server,
}) => {
  const { cleaner, client } = await createRatedCompany(server);
  const contact = await signIn(server, client.contactEmail);

  for (const path of [...FINANCE_PATHS, ...TEAM_TIMESHEET_PATHS]) {
    await expect(readReportText(cleaner, client, path)).rejects.toMatchObject({
      status: 403,
    });
    await expect(readReportText(contact, client, path)).rejects.toMatchObject({
      status: 403,
    });
  }
});

test.for([`?${JANUARY}`, `/export?${JANUARY}&format=pdf`])(
  "answers a cleaner 404 for another member's timesheet%s",
  async (suffix, { server }) => {
    const { owner, cleaner } = await createRatedCompany(server);

    await expect(
      cleaner.get(`/timesheets/${owner.memberId}${suffix}`),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test("counts no work of another company", async ({ server }) => {
  await createVisitedCompany(server);
  const { owner } = await createRatedCompany(server);

  expect((await owner.get(`/analytics?${JANUARY}`)).totals).toMatchObject({
    workedSeconds: 0,
    visitCount: 0,
  });
});
