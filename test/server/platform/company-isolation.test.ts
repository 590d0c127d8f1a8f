import { withSystemContext } from "@tidyshift/server/http/context";
import { sql } from "kysely";
import { expect } from "vitest";
import {
  createStaffedCompany,
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("enables row-level security on every table with a company_id", async ({
  server,
}) => {
  const { rows } = await sql`
    SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relkind = 'r' AND attname = 'company_id' AND NOT relrowsecurity`.execute(
    server.database,
  );

  expect(rows).toEqual([]);
});

test("returns only the current company's rows from an unfiltered query", async ({
  server,
}) => {
  const { company, site } = await createStaffedCompany(server);
  await createStaffedCompany(server);

  const rows = await withSystemContext(server, company.id, ({ transaction }) =>
    transaction.selectFrom("site").select("id").execute(),
  );

  expect(rows).toEqual([{ id: site.id }]);
});

test("denies a company transaction access to sessions", async ({ server }) => {
  const { company } = await createTestCompany(server);

  const query = withSystemContext(server, company.id, ({ transaction }) =>
    transaction.selectFrom("authSession").selectAll().execute(),
  );

  await expect(query).rejects.toThrow("permission denied");
});

test("answers 404 for another company", async ({ server }) => {
  const { company } = await createTestCompany(server);
  const { owner: otherOwner } = await createTestCompany(server);

  await expect(
    otherOwner.get(`/v1/companies/${company.id}/sites`),
  ).rejects.toMatchObject({ status: 404 });
});

test("refuses a site for another company's client", async ({ server }) => {
  const { client } = await createStaffedCompany(server);
  const { owner: otherOwner } = await createTestCompany(server);

  await expect(createTestSite(otherOwner, client)).rejects.toMatchObject({
    status: 404,
  });
});

test("refuses a shift for another company's cleaner", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server);
  const { cleaner: otherCleaner } = await createStaffedCompany(server);

  await expect(
    createTestShift(owner, site, [otherCleaner]),
  ).rejects.toMatchObject({ status: 404 });
});

test("refuses a create that reuses the id of another company's record", async ({
  server,
}) => {
  const { client } = await createStaffedCompany(server);
  const { owner: otherOwner } = await createTestCompany(server);

  await expect(
    createTestClient(otherOwner, { id: client.id }),
  ).rejects.toMatchObject({ status: 409, code: "id_conflict" });
});
