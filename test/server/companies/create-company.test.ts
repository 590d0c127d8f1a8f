import { expect } from "vitest";
import {
  buildCompanyInput,
  createCurrentShift,
  createTestCompany,
  completeShift,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("makes the creator the owner, with finance access", async ({ server }) => {
  const { company, owner } = await createTestCompany(server);

  const { memberships } = await owner.get("/v1/me");

  expect(memberships).toMatchObject([
    {
      companyId: company.id,
      role: "owner",
      name: "Marta Kovač",
      firstName: "Marta",
      financeAccess: true,
    },
  ]);
});

test("creates one company for concurrent repeats of a request", async ({
  server,
}) => {
  const user = await signIn(server);
  const input = buildCompanyInput();

  const [firstCompany, secondCompany] = await Promise.all([
    user.post("/v1/companies", input),
    user.post("/v1/companies", input),
  ]);

  expect(secondCompany).toEqual(firstCompany);
  expect((await user.get("/v1/me")).memberships).toHaveLength(1);
});

test("refuses the id of another user's company", async ({ server }) => {
  const { company } = await createTestCompany(server);

  await expect(
    createTestCompany(server, { id: company.id }),
  ).rejects.toMatchObject({ status: 409, code: "id_conflict" });
});

test.for([
  { timezone: "Europe/Zagreb", expectedCountry: "HR" },
  { timezone: "Europe/Ljubljana", expectedCountry: "SI" },
  { timezone: "Europe/Berlin", expectedCountry: "DE" },
  { timezone: "UTC", expectedCountry: "AT" },
])(
  "takes the country $expectedCountry for $timezone on an Austrian phone",
  async ({ timezone, expectedCountry }, { server }) => {
    const { company } = await createTestCompany(server, {
      timezone,
      deviceCountry: "AT",
    });

    expect(company.country).toBe(expectedCountry);
  },
);

test("refuses an unknown time zone", async ({ server }) => {
  await expect(
    createTestCompany(server, { timezone: "Europe/Atlantis" }),
  ).rejects.toMatchObject({ details: { issues: [{ field: "timezone" }] } });
});

test("records an activity event for each write of the first shift", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);

  const rows = await server.database
    .selectFrom("activityEvent")
    .select("action")
    .orderBy("id")
    .execute();

  expect(rows.map(({ action }) => action)).toEqual([
    "company.created",
    "client.created",
    "site.created",
    "member.created",
    "member.joined",
    "shift.created",
    "time_entry.clocked_in",
    "time_entry.clocked_out",
  ]);
});
