import { sql } from "kysely";
import { expect } from "vitest";
import {
  createNeighboringShifts,
  createSiteToTheNorth,
  proposeForAbsence,
} from "../../support/absences";
import { createTestMember, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";

/** Makes the company large enough for a shortlist, with 100 more cleaners. */
function insertCleanersWithoutShifts(server, { companyId }) {
  return sql`
    INSERT INTO member (id, company_id, name, first_name, email, role, finance_access, language, created_at)
    SELECT gen_random_uuid(), ${companyId}, 'Sunita Rai', 'Sunita', n || '@example.com', 'cleaner', false, 'en', now()
    FROM generate_series(1, 100) AS n
  `.execute(server.database);
}

test.for([
  {
    nearbyCount: 1,
    nearbyLimitSeconds: null,
    distantLimitSeconds: null,
    expectedName: "Luka Marić",
  },
  {
    nearbyCount: 5,
    nearbyLimitSeconds: 3600,
    distantLimitSeconds: null,
    expectedName: "Petra Novak",
  },
  {
    nearbyCount: 1,
    nearbyLimitSeconds: 3600,
    distantLimitSeconds: 3600,
    expectedName: "Sunita Rai",
  },
])(
  "widens the search in a large company until it finds $expectedName within the weekly limit",
  async (
    { nearbyCount, nearbyLimitSeconds, distantLimitSeconds, expectedName },
    { server },
  ) => {
    const scenario = await createNeighboringShifts(server, 9000);
    const { owner, site, substitute } = scenario;
    await insertCleanersWithoutShifts(server, owner);
    await owner.patch(`/members/${substitute.memberId}`, {
      weeklyLimitSeconds: distantLimitSeconds,
    });
    const nearbyCleaners = await Promise.all(
      Array.from({ length: nearbyCount }, () =>
        createTestMember(owner, {
          name: "Luka Marić",
          weeklyLimitSeconds: nearbyLimitSeconds,
        }),
      ),
    );
    await createTestShift(owner, site, nearbyCleaners);

    const { items } = await proposeForAbsence(scenario);

    expect(items[0].candidates[0].name).toBe(expectedName);
  },
);

test("finds the nearest cleaner beyond 50 nearer sites without a shift", async ({
  server,
}) => {
  const scenario = await createNeighboringShifts(server, 1200);
  await insertCleanersWithoutShifts(server, scenario.owner);
  for (let northMeters = 10; northMeters <= 500; northMeters += 10) {
    await createSiteToTheNorth(scenario, northMeters);
  }

  const { items } = await proposeForAbsence(scenario);

  expect(items[0].substituteId).toBe(scenario.substitute.memberId);
});

test("finds the nearest cleaner although a crew was nearer earlier that day", async ({
  server,
}) => {
  const scenario = await createNeighboringShifts(server, 1200);
  const { owner, site } = scenario;
  await insertCleanersWithoutShifts(server, owner);
  const crew = await Promise.all(
    Array.from({ length: 5 }, () => createTestMember(owner)),
  );
  const distantSite = await createSiteToTheNorth(scenario, 3000);
  await createTestShift(owner, site, crew, buildTimes("06:00", "07:00"));
  await createTestShift(owner, distantSite, crew, buildTimes("07:30", "08:30"));

  const { items } = await proposeForAbsence(scenario);

  expect(items[0].substituteId).toBe(scenario.substitute.memberId);
});

test("proposes nobody in a large company whose other members are all absent", async ({
  server,
}) => {
  const scenario = await createNeighboringShifts(server, 1200);
  await insertCleanersWithoutShifts(server, scenario.owner);
  await sql`
    INSERT INTO absence (id, company_id, member_id, kind, from_date, to_date, created_at)
    SELECT id, company_id, id, 'vacation', '2027-01-01', '2027-01-31', now()
    FROM member WHERE id <> ${scenario.cleaner.memberId}
  `.execute(server.database);

  const { items } = await proposeForAbsence(scenario);

  expect(items).toMatchObject([{ substituteId: null, candidates: [] }]);
});
