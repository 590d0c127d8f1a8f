import { expect } from "vitest";
import {
  applyProposal,
  createCompanyWithSubstitute,
  createTestAbsence,
  listShiftCleanerIds,
} from "../../support/absences";
import { createTestMember, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";

/** Ana works every Monday and Wednesday until the end of June: 50 shifts. */
async function createLeavingMember(server) {
  const scenario = await createCompanyWithSubstitute(server);
  const shift = await createTestShift(
    scenario.owner,
    scenario.site,
    [scenario.cleaner],
    {
      recurrence: { weekdays: [1, 3], untilDate: "2027-06-30" },
    },
  );
  return {
    ...scenario,
    shift,
    source: { leavingMemberId: scenario.cleaner.memberId },
  };
}

function previewHandover({ owner, source }) {
  return owner.post("/substitutions/preview", { source });
}

test("proposes one successor for a series and one for each other shift", async ({
  server,
}) => {
  const scenario = await createLeavingMember(server);
  await createTestShift(
    scenario.owner,
    scenario.site,
    [scenario.cleaner],
    buildTimes("09:00", "10:00"),
  );

  expect((await previewHandover(scenario)).items).toMatchObject([
    {
      shiftCount: 50,
      plannedSeconds: 100 * 3600,
      series: { weekdays: [1, 3], lastDate: "2027-06-30" },
    },
    { shiftCount: 1, series: null },
  ]);
});

test("hands over the series itself, so that an extension goes to the successor", async ({
  server,
}) => {
  const scenario = await createLeavingMember(server);
  const { owner, shift, substitute, source } = scenario;
  await applyProposal(owner, source);

  await owner.post(`/shifts/${shift.id}/extend`, { untilDate: "2027-07-05" });

  expect(await listShiftCleanerIds(owner)).toEqual(
    Array(51).fill([substitute.memberId]),
  );
});

test("hands over the shifts that a deactivation left unassigned", async ({
  server,
}) => {
  const scenario = await createLeavingMember(server);
  await scenario.owner.delete(`/members/${scenario.cleaner.memberId}`);

  await applyProposal(scenario.owner, scenario.source);

  expect(await listShiftCleanerIds(scenario.owner)).toEqual(
    Array(50).fill([scenario.substitute.memberId]),
  );
});

test("leaves out a cleaner who is busy on the last date of the series", async ({
  server,
}) => {
  const scenario = await createLeavingMember(server);
  const { owner, site, substitute } = scenario;
  await createTestMember(owner, { name: "Sunita Rai" });
  await createTestShift(
    owner,
    site,
    [substitute],
    buildTimes("07:00", "09:00", "2027-06-30"),
  );

  expect((await previewHandover(scenario)).items[0].candidates).toMatchObject([
    { name: "Sunita Rai" },
  ]);
});

test("leaves the dates in the successor's later vacation to be covered", async ({
  server,
}) => {
  const scenario = await createLeavingMember(server);
  const { owner, substitute } = scenario;
  const vacation = await createTestAbsence(owner, substitute, {
    kind: "vacation",
    from: "2027-03-01",
    to: "2027-03-07",
  });

  await applyProposal(scenario.owner, scenario.source);

  expect(await owner.get(`/absences/${vacation.id}`)).toMatchObject({
    uncoveredShiftCount: 2,
  });
});
