import { expect } from "vitest";
import {
  applyProposal,
  createCompanyWithSubstitute,
  createFourDailySeries,
  createTestAbsence,
  listShiftCleanerIds,
} from "../../support/absences";
import { listActivityEventRows } from "../../support/activity-events";
import { createTestShift } from "../../support/scenarios";
import {
  buildTimes,
  listQueuedNotices,
  listShifts,
} from "../../support/schedule";
import { test } from "../../support/server-test";

/** Ana is sick for 12 of her 20 shifts, and Petra is proposed for all 12. */
async function createProposal(server) {
  const scenario = await createCompanyWithSubstitute(server);
  await createFourDailySeries(scenario);
  const absence = await createTestAbsence(scenario.owner, scenario.cleaner, {
    to: "2027-01-13",
  });
  const path = `/absences/${absence.id}/substitutions`;
  const { items, revision } = await scenario.owner.get(path);
  return {
    ...scenario,
    absence,
    path,
    revision,
    items: items.map(({ shiftId, substituteId }) => ({
      shiftId,
      substituteId,
    })),
  };
}

test("gives the absence's shifts to the substitute and leaves the later ones", async ({
  server,
}) => {
  const { owner, cleaner, substitute, path, items, revision } =
    await createProposal(server);

  await owner.post(path, { items, revision });

  expect(await listShiftCleanerIds(owner)).toEqual([
    ...Array(12).fill([substitute.memberId]),
    ...Array(8).fill([cleaner.memberId]),
  ]);
});

test("lists the shifts without a decision on the dashboard", async ({
  server,
}) => {
  const { owner, path, items } = await createProposal(server);

  await owner.post(path, { items: items.slice(2) });

  expect(
    (await owner.get("/dashboard")).attention.absentCleanerShifts.count,
  ).toBe(2);
});

test("sends each person one notice for reassigned, unassigned and canceled shifts", async ({
  server,
}) => {
  const { owner, cleaner, substitute, path, items } =
    await createProposal(server);
  const [first, second, ...others] = items;

  await owner.post(path, {
    items: [
      { ...first, substituteId: null },
      { ...second, substituteId: null, cancel: true },
      ...others,
    ],
  });

  const assignedNotices = await listQueuedNotices(server, "shift_assigned");
  expect(
    assignedNotices.filter(
      ({ recipientId }) => recipientId === substitute.memberId,
    ),
  ).toMatchObject([{ payload: { shiftCount: 10 } }]);
  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    { recipientId: cleaner.memberId },
  ]);
});

test.for([
  [{ substituteId: null }, { status: "scheduled", cleanerIds: [] }],
  [{ substituteId: null, cancel: true }, { status: "canceled" }],
])("applies the choice %j", async ([choice, expectedShift], { server }) => {
  const { owner, path, items } = await createProposal(server);

  await owner.post(path, { items: [{ ...items[0], ...choice }] });

  expect(await owner.get(`/shifts/${items[0].shiftId}`)).toMatchObject(
    expectedShift,
  );
});

test("logs one event per substitute", async ({ server }) => {
  const { owner, path, items } = await createProposal(server);

  await owner.post(path, {
    items: [{ ...items[0], substituteId: owner.memberId }, ...items.slice(1)],
  });

  expect(await listActivityEventRows(server, "shift.reassigned")).toMatchObject(
    [
      { details: { changes: [{ after: ["Marta Kovač"] }] } },
      { details: { changes: [{ after: ["Petra Novak"] }], recordCount: 11 } },
    ],
  );
});

test("extends a series with its regular cleaner after its last shifts were covered", async ({
  server,
}) => {
  const { owner, cleaner, absence, items } = await createProposal(server);
  await owner.patch(`/absences/${absence.id}`, {
    from: "2027-01-14",
    to: "2027-01-15",
  });
  await applyProposal(owner, { absenceId: absence.id });

  await owner.post(`/shifts/${items[0].shiftId}/extend`, {
    untilDate: "2027-01-18",
  });

  expect((await listShiftCleanerIds(owner)).at(-1)).toEqual([cleaner.memberId]);
});

test.for([
  [
    "the substitute got an overlapping shift",
    ({ owner, site, substitute }) =>
      createTestShift(
        owner,
        site,
        [substitute],
        buildTimes("16:00", "18:00", "2027-01-13"),
      ),
  ],
  [
    "the substitute reported sick",
    ({ substitute }) => createTestAbsence(substitute, substitute),
  ],
  [
    "the substitute was deactivated",
    ({ owner, substitute }) => owner.delete(`/members/${substitute.memberId}`),
  ],
  [
    "a shift was canceled",
    ({ owner, items }) => owner.post(`/shifts/${items[11].shiftId}/cancel`),
  ],
  [
    "a shift was reassigned",
    ({ owner, items }) =>
      owner.patch(`/shifts/${items[11].shiftId}`, {
        cleanerIds: [owner.memberId],
      }),
  ],
  [
    "the absent cleaner clocked in",
    ({ cleaner, items }) => cleaner.clockIn(items[0].shiftId),
  ],
  [
    "the absence was shortened",
    ({ owner, absence }) =>
      owner.patch(`/absences/${absence.id}`, { to: "2027-01-12" }),
  ],
])(
  "applies nothing if %s meanwhile",
  async ([, changeSchedule], { server }) => {
    const scenario = await createProposal(server);
    const { owner, path, items } = scenario;
    await changeSchedule(scenario);
    const expectedShifts = await listShifts(owner);

    await expect(owner.post(path, { items })).rejects.toMatchObject({
      status: 409,
      code: "schedule_changed",
    });
    expect(await listShifts(owner)).toEqual(expectedShifts);
  },
);

test.for([
  [
    "a shift was moved",
    ({ owner, items }) =>
      owner.patch(`/shifts/${items[0].shiftId}`, buildTimes("06:30", "08:30")),
  ],
  [
    "the absent cleaner got another shift",
    ({ owner, site, cleaner }) =>
      createTestShift(owner, site, [cleaner], buildTimes("18:00", "19:00")),
  ],
  [
    "the substitute would now exceed their limit",
    ({ owner, substitute }) =>
      owner.patch(`/members/${substitute.memberId}`, {
        weeklyLimitSeconds: 3600,
      }),
  ],
])(
  "refuses the proposal's revision if %s",
  async ([, changeSchedule], { server }) => {
    const scenario = await createProposal(server);
    const { owner, path, items, revision } = scenario;
    await changeSchedule(scenario);

    await expect(owner.post(path, { items, revision })).rejects.toMatchObject({
      code: "schedule_changed",
    });
  },
);

test("applies only one of two concurrent requests", async ({ server }) => {
  const { owner, path, items } = await createProposal(server);
  const otherItems = items.map((item) => ({
    ...item,
    substituteId: owner.memberId,
  }));

  const responses = await Promise.all([
    owner.request("POST", path, { body: { items } }),
    owner.request("POST", path, { body: { items: otherItems } }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.for([
  ["names a shift twice", ([item]) => [item, item]],
  [
    "cancels a shift that it gives to a substitute",
    ([item]) => [{ ...item, cancel: true }],
  ],
])("refuses a request that %s", async ([, buildItems], { server }) => {
  const { owner, path, items } = await createProposal(server);

  await expect(
    owner.post(path, { items: buildItems(items) }),
  ).rejects.toMatchObject({ status: 400 });
});

test("refuses a cleaner's substitutions", async ({ server }) => {
  const { cleaner, path, items } = await createProposal(server);

  await expect(cleaner.post(path, { items })).rejects.toMatchObject({
    status: 403,
  });
});
