import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestMember,
  createTestShift,
} from "../../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  listQueuedNotices,
} from "../../support/schedule";
import { test } from "../../support/server-test";

test("queues one notice for a 255-shift series", async ({ server }) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);

  const shift = await createTestShift(owner, site, [cleaner], {
    recurrence: { weekdays: [1, 2, 3, 4, 5], untilDate: "2027-12-31" },
  });

  expect(await listQueuedNotices(server, "shift_assigned")).toEqual([
    {
      recipientId: cleaner.memberId,
      payload: {
        shiftId: shift.id,
        siteName: "Lumen Offices",
        start: shift.start,
        end: shift.end,
        shiftCount: 255,
      },
    },
  ]);
});

test("queues no notice for the member who made the change", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);

  await createTestShift(owner, site, [owner]);

  expect(await listQueuedNotices(server, "shift_assigned")).toEqual([]);
});

test("queues no notice for a shift in the past", async ({ server }) => {
  await createCurrentShift(server, { shift: buildTimes("03:00", "05:00") });

  expect(await listQueuedNotices(server, "shift_assigned")).toEqual([]);
});

test("notifies a replaced cleaner and not their teammate", async ({
  server,
}) => {
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const teammate = await createTestMember(owner);
  const substitute = await createTestMember(owner);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);

  await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: [teammate.id, substitute.id],
  });

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    { recipientId: cleaner.memberId, payload: { change: "unassigned" } },
  ]);
});

test("notifies a substitute of the assignment", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  const substitute = await createTestMember(owner);

  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [substitute.id] });

  expect(await listQueuedNotices(server, "shift_assigned")).toContainEqual(
    expect.objectContaining({ recipientId: substitute.id }),
  );
});

test("states the new times of a moved shift", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  const times = buildTimes("10:00", "12:00");

  await owner.patch(`/shifts/${shift.id}`, times);

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    { payload: { change: "updated", ...times } },
  ]);
});

test("queues no notice for an edit that changes nothing", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);
  const { siteId, cleanerIds, start, end } = shift;

  await owner.patch(`/shifts/${shift.id}`, { siteId, cleanerIds, start, end });

  expect(await listQueuedNotices(server, "shift_changed")).toEqual([]);
});

test("reports a change of weekdays as one update that begins with the first new shift", async ({
  server,
}) => {
  const { owner, shiftsByDay } = await createFebruarySeries(server);

  await owner.patch(`/shifts/${shiftsByDay[15].id}?scope=future`, {
    recurrence: { weekdays: [2, 4] },
  });

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    {
      payload: {
        change: "updated",
        shiftCount: 4,
        ...buildTimes("06:00", "08:00", "2027-02-16"),
      },
    },
  ]);
});

test("reports a cancellation", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);

  await owner.post(`/shifts/${shift.id}/cancel`);

  expect(await listQueuedNotices(server, "shift_changed")).toMatchObject([
    { payload: { change: "canceled" } },
  ]);
});

test("reports a restore", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await owner.post(`/shifts/${shift.id}/cancel`);

  await owner.post(`/shifts/${shift.id}/restore`);

  const notices = await listQueuedNotices(server, "shift_changed");
  expect(notices.map(({ payload }) => payload.change).sort()).toEqual([
    "canceled",
    "restored",
  ]);
});
