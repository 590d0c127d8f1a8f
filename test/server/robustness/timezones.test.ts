import { expect } from "vitest";
import { createTestCompany } from "../../support/scenarios";
import { test } from "../../support/server-test";

const TIMEZONE_ERROR = {
  details: { issues: [{ field: "timezone", rule: "invalid_timezone" }] },
};

test.for(["US/Pacific-New", "CET"])(
  "refuses a company in %s, which PostgreSQL does not read as JavaScript does",
  async (timezone, { server }) => {
    await expect(createTestCompany(server, { timezone })).rejects.toMatchObject(
      TIMEZONE_ERROR,
    );
  },
);

test("refuses a change to a time zone that PostgreSQL does not know", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);

  await expect(
    owner.patch(`/v1/companies/${company.id}`, { timezone: "US/Pacific-New" }),
  ).rejects.toMatchObject(TIMEZONE_ERROR);
});
