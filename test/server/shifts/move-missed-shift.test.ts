import { expect } from "vitest";
import {
  completeShift,
  createCurrentShift,
  createTestClient,
} from "../../support/scenarios";
import { buildTimes, listQueuedNotices } from "../../support/schedule";
import { test } from "../../support/server-test";

const FUTURE_TIMES = buildTimes("10:00", "12:00");

function createMissedShift(server, overrides = {}) {
  return createCurrentShift(server, {
    shift: { ...buildTimes("03:00", "05:00"), ...overrides },
  });
}

test.for(["single", "future"])(
  "takes a deactivated cleaner off a missed shift that moves to the future with scope=%s",
  async (scope, { server }) => {
    const { owner, cleaner, shift } = await createMissedShift(server, {
      recurrence: { weekdays: [1], untilDate: "2027-01-18" },
    });
    await owner.delete(`/members/${cleaner.memberId}`);

    const movedShift = await owner.patch(
      `/shifts/${shift.id}?scope=${scope}`,
      FUTURE_TIMES,
    );

    expect(movedShift).toMatchObject({ ...FUTURE_TIMES, cleanerIds: [] });
  },
);

test("keeps a deactivated cleaner on a missed shift that stays in the past", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createMissedShift(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  const movedShift = await owner.patch(
    `/shifts/${shift.id}`,
    buildTimes("02:00", "04:00"),
  );

  expect(movedShift.cleanerIds).toEqual([cleaner.memberId]);
});

test("refuses to move a missed shift at an archived site to the future", async ({
  server,
}) => {
  const { owner, site, shift } = await createMissedShift(server);
  await owner.delete(`/sites/${site.id}`);

  await expect(
    owner.patch(`/shifts/${shift.id}`, FUTURE_TIMES),
  ).rejects.toMatchObject({ code: "site_archived" });
});

test("sends the finish notice of a moved missed shift to the site's current client", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createMissedShift(server);
  const newClient = await createTestClient(owner);
  await owner.patch(`/sites/${site.id}`, { clientId: newClient.id });
  const movedShift = await owner.patch(`/shifts/${shift.id}`, FUTURE_TIMES);

  await completeShift(server, cleaner, movedShift);

  expect(await listQueuedNotices(server, "cleaning_finished")).toMatchObject([
    { recipientId: newClient.id },
  ]);
});

test("sends no notice to the cleaner of a missed shift that moves to another cleaner", async ({
  server,
}) => {
  const { owner, shift } = await createMissedShift(server);

  await owner.patch(`/shifts/${shift.id}`, {
    ...FUTURE_TIMES,
    cleanerIds: [owner.memberId],
  });

  expect(await listQueuedNotices(server, "shift_changed")).toEqual([]);
});
