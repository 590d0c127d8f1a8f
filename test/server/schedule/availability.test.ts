import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
} from "../../support/scenarios";
import { buildTimes, insertAbsence } from "../../support/schedule";
import { test } from "../../support/server-test";

async function listAvailability(owner, overrides) {
  const query = new URLSearchParams({
    ...buildTimes("07:00", "09:00"),
    ...overrides,
  });
  const { items } = await owner.get(`/schedule/availability?${query}`);
  return items;
}

test("says who is busy and where", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  expect(await listAvailability(owner)).toMatchObject([
    {
      name: "Ana Horvat",
      overlappingShifts: [
        {
          shiftId: shift.id,
          siteName: "Lumen Offices",
          start: shift.start,
          end: shift.end,
        },
      ],
    },
    { name: "Marta Kovač", overlappingShifts: [] },
  ]);
});

test("counts an adjacent shift toward the week without making the cleaner busy", async ({
  server,
}) => {
  const { owner } = await createCurrentShift(server);

  const [member] = await listAvailability(owner, buildTimes("08:00", "09:00"));

  expect(member).toMatchObject({
    weekPlannedSeconds: 7200,
    overlappingShifts: [],
  });
});

test("finds Monday's shift for an interval that starts on Sunday night", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);

  const [member] = await listAvailability(
    owner,
    buildTimes("23:00", "07:00", "2027-01-10", "2027-01-11"),
  );

  expect(member).toMatchObject({
    weekPlannedSeconds: 0,
    overlappingShifts: [{ shiftId: shift.id }],
  });
});

test("ignores the shift that is being edited", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  const [member] = await listAvailability(owner, { excludeShiftId: shift.id });

  expect(member.overlappingShifts).toEqual([]);
});

test("says that a searched member is absent", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await insertAbsence(server, cleaner, { kind: "vacation" });

  expect(await listAvailability(owner, { search: "horvat" })).toMatchObject([
    { absences: [{ kind: "vacation" }] },
  ]);
});

test("omits a deactivated member", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  expect(await listAvailability(owner)).toMatchObject([{ id: owner.memberId }]);
});
