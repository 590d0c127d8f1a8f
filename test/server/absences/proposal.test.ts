import { expect } from "vitest";
import {
  createCompanyWithSubstitute,
  createFourDailySeries,
  createNeighboringShifts,
  createTestAbsence,
  proposeForAbsence,
} from "../../support/absences";
import {
  completeShift,
  createTestCompany,
  createTestMember,
  createTestShift,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("proposes a substitute for exactly the shifts within the absence", async ({
  server,
}) => {
  const scenario = await createCompanyWithSubstitute(server);
  await createFourDailySeries(scenario);

  const { items } = await proposeForAbsence(scenario, { to: "2027-01-13" });

  expect(items.map(({ substituteId }) => substituteId)).toEqual(
    Array(12).fill(scenario.substitute.memberId),
  );
});

test("gives the reasons for a candidate", async ({ server }) => {
  const scenario = await createNeighboringShifts(server, 1200);
  await scenario.owner.patch(`/members/${scenario.substitute.memberId}`, {
    weeklyLimitSeconds: 7200,
  });

  const { items } = await proposeForAbsence(scenario);

  expect(items[0].candidates).toEqual([
    {
      memberId: scenario.substitute.memberId,
      name: "Petra Novak",
      firstName: "Petra",
      hasJoined: true,
      isWithinLimit: false,
      hasWorkedAtSite: false,
      distanceMeters: 1200,
      weekSeconds: 3 * 3600,
      weeklyLimitSeconds: 7200,
      freeFrom: toBerlinInstant("08:30"),
      freeUntil: null,
    },
  ]);
});

test("prefers a cleaner who has worked at the site to one who was only assigned there", async ({
  server,
}) => {
  const scenario = await createCompanyWithSubstitute(server);
  const { owner, site, cleaner, substitute } = scenario;
  const otherCleaner = await createTestMember(owner, { name: "Luka Marić" });
  await completeShift(
    server,
    substitute,
    await createTestShift(owner, site, [substitute, otherCleaner]),
  );
  await createTestShift(owner, site, [cleaner], buildTimes("09:00", "11:00"));

  const { items } = await proposeForAbsence(scenario);

  expect(items[0].candidates).toMatchObject([
    { name: "Petra Novak", hasWorkedAtSite: true },
    { name: "Luka Marić", hasWorkedAtSite: false },
  ]);
});

test.for([
  [
    "busy",
    ({ owner, site, substitute }) => createTestShift(owner, site, [substitute]),
  ],
  ["absent", ({ owner, substitute }) => createTestAbsence(owner, substitute)],
  [
    "deactivated",
    ({ owner, substitute }) => owner.delete(`/members/${substitute.memberId}`),
  ],
  [
    "a manager",
    ({ owner, substitute }) =>
      owner.patch(`/members/${substitute.memberId}`, { role: "manager" }),
  ],
])(
  "has no candidate if the only other cleaner becomes %s",
  async ([, changeSubstitute], { server }) => {
    const scenario = await createCompanyWithSubstitute(server);
    await createTestShift(scenario.owner, scenario.site, [scenario.cleaner]);
    await changeSubstitute(scenario);

    const { items } = await proposeForAbsence(scenario);

    expect(items).toMatchObject([{ substituteId: null, candidates: [] }]);
  },
);

test("leaves out a cleaner who has 30 minutes for 13 km", async ({
  server,
}) => {
  const scenario = await createNeighboringShifts(server, 13_000);

  expect((await proposeForAbsence(scenario)).items).toMatchObject([
    { substituteId: null },
  ]);
});

test("keeps a manager's choice who lacks travel time, with a warning", async ({
  server,
}) => {
  const { owner, cleaner, substitute, shift } = await createNeighboringShifts(
    server,
    13_000,
  );

  const { items } = await owner.post("/substitutions/preview", {
    source: { shiftId: shift.id, memberId: cleaner.memberId },
    items: [{ shiftId: shift.id, substituteId: substitute.memberId }],
  });

  expect(items).toMatchObject([
    { substituteId: substitute.memberId, lacksTravelTime: true },
  ]);
});

test.for([
  [
    "is canceled",
    ({ owner }, shift) => owner.post(`/shifts/${shift.id}/cancel`),
  ],
  [
    "the member has clocked in to",
    ({ cleaner }, shift) => cleaner.clockIn(shift.id),
  ],
  ["is over", ({ server }, shift) => server.clock.setTime(shift.end)],
])("omits a shift that %s", async ([, changeShift], { server }) => {
  const scenario = await createCompanyWithSubstitute(server);
  const shift = await createTestShift(scenario.owner, scenario.site, [
    scenario.cleaner,
  ]);
  await changeShift({ ...scenario, server }, shift);

  expect(await proposeForAbsence(scenario)).toMatchObject({
    items: [],
    absence: { uncoveredShiftCount: 0 },
  });
});

test("covers 13 weeks of a long absence and counts the rest", async ({
  server,
}) => {
  const scenario = await createCompanyWithSubstitute(server);
  await createTestShift(scenario.owner, scenario.site, [scenario.cleaner], {
    ...buildTimes("06:00", "08:00", "2027-04-05"),
    recurrence: { weekdays: [1], untilDate: "2027-08-16" },
  });

  const { items, remainingCount } = await proposeForAbsence(scenario, {
    to: "2027-12-31",
  });

  expect([items.length, remainingCount]).toEqual([13, 7]);
});

test("refuses a proposal to the absent cleaner", async ({ server }) => {
  const { cleaner } = await createCompanyWithSubstitute(server);
  const absence = await createTestAbsence(cleaner, cleaner);

  await expect(
    cleaner.get(`/absences/${absence.id}/substitutions`),
  ).rejects.toMatchObject({ status: 403 });
});

test("hides a proposal from another company", async ({ server }) => {
  const { cleaner } = await createCompanyWithSubstitute(server);
  const absence = await createTestAbsence(cleaner, cleaner);
  const { owner: otherOwner } = await createTestCompany(server);

  await expect(
    otherOwner.get(`/absences/${absence.id}/substitutions`),
  ).rejects.toMatchObject({ status: 404 });
});
