import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestMember,
  createTestShift,
} from "../../support/scenarios";
import { buildTimes, listShifts } from "../../support/schedule";
import { test } from "../../support/server-test";

const THREE_MONDAYS = { weekdays: [1], untilDate: "2027-01-25" };

/** Requests 06:00–08:00 on three Mondays for a cleaner who works until 08:00 on the first and until 10:00 on the last. */
async function createConflictingSeries(server) {
  const { owner, cleaner, site } = await createCurrentShift(server);
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("07:00", "10:00", "2027-01-25"),
  );
  return createTestShift(owner, site, [cleaner], { recurrence: THREE_MONDAYS });
}

test("saves a shift that starts when another ends", async ({ server }) => {
  const { owner, cleaner, site } = await createCurrentShift(server);

  await createTestShift(owner, site, [cleaner], buildTimes("08:00", "09:00"));

  expect(await listShifts(owner)).toHaveLength(2);
});

test("names the cleaner and the other shift for an overlap of one minute", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);

  const creation = createTestShift(
    owner,
    site,
    [owner, cleaner],
    buildTimes("07:59", "09:00"),
  );

  await expect(creation).rejects.toMatchObject({
    status: 409,
    code: "shift_overlap",
    details: {
      memberId: cleaner.memberId,
      memberIds: [cleaner.memberId],
      memberName: "Ana Horvat",
      shiftId: shift.id,
      siteName: "Lumen Offices",
      start: shift.start,
      end: shift.end,
      overlapSeconds: 60,
    },
  });
});

test("detects an overlap with the previous day's overnight shift", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createCurrentShift(server, {
    shift: buildTimes("22:00", "07:00", "2027-01-10", "2027-01-11"),
  });

  await expect(createTestShift(owner, site, [cleaner])).rejects.toMatchObject({
    code: "shift_overlap",
  });
});

test("offers the next time at which all chosen cleaners are free", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createCurrentShift(server);
  await createTestShift(owner, site, [owner], buildTimes("09:30", "11:30"));

  const creation = createTestShift(
    owner,
    site,
    [cleaner, owner],
    buildTimes("07:00", "09:00"),
  );

  await expect(creation).rejects.toMatchObject({
    details: { nextFreeTime: buildTimes("11:30", "13:30") },
  });
});

test("counts the conflicting dates of a series", async ({ server }) => {
  await expect(createConflictingSeries(server)).rejects.toMatchObject({
    details: { conflictCount: 2, shiftCount: 3 },
  });
});

test("offers a time that suits every date of a series", async ({ server }) => {
  await expect(createConflictingSeries(server)).rejects.toMatchObject({
    details: { nextFreeTime: buildTimes("10:00", "12:00") },
  });
});

test("saves no shift of a series that has one conflict", async ({ server }) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server, {
    shift: buildTimes("06:00", "08:00", "2027-01-25"),
  });

  await expect(
    createTestShift(owner, site, [cleaner], { recurrence: THREE_MONDAYS }),
  ).rejects.toMatchObject({ code: "shift_overlap" });

  expect(await listShifts(owner)).toEqual([shift]);
});

test("saves exactly one of 50 concurrent conflicting shifts", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const crew = [owner, cleaner, await createTestMember(owner)];

  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, index) =>
      createTestShift(owner, site, index % 2 === 0 ? crew : crew.toReversed()),
    ),
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(49).fill("shift_overlap"),
  );
  expect(await listShifts(owner)).toHaveLength(1);
});

test("saves a shift at the time of a canceled one", async ({ server }) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  const newShift = await createTestShift(owner, site, [cleaner]);

  expect(newShift.status).toBe("scheduled");
});

test("saves a shift at a time when its cleaner works for another company", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server);
  const { owner, site } = await createStaffedCompany(server, {
    company: { ownerEmail: cleaner.email },
  });

  const shift = await createTestShift(owner, site, [owner]);

  expect(shift.status).toBe("scheduled");
});
