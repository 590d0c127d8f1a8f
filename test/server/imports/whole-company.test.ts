import { expect } from "vitest";
import { buildCompanyFiles, importFile } from "../../support/imports";
import { createTestCompany } from "../../support/scenarios";
import { test } from "../../support/server-test";

const WEEK = "from=2027-01-18&to=2027-01-24";

async function importWholeCompany(owner) {
  for (const [kind, lines] of Object.entries(buildCompanyFiles())) {
    await importFile(owner, kind, lines);
  }
}

test.for([
  ["sites", 120],
  ["cleaners", 45],
])(
  "spreads a week's 450 imported shifts over the %s, which are %i",
  async ([rowKind, expectedRowCount], { server }) => {
    const { owner } = await createTestCompany(server);

    await importWholeCompany(owner);

    const { items } = await owner.get(`/schedule/${rowKind}?${WEEK}&limit=200`);
    expect(items.filter(({ blocks }) => blocks.length > 0)).toHaveLength(
      expectedRowCount,
    );
    expect(items.flatMap(({ blocks }) => blocks)).toHaveLength(450);
  },
);

test("emails nobody while a company imports its sites, members and shifts", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  server.mailer.sentEmails.length = 0;

  await importWholeCompany(owner);
  await server.runJobs();

  expect(server.mailer.sentEmails).toEqual([]);
});
