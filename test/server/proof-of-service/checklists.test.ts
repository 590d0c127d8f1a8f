import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { tickItem } from "../../support/portal";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const UNTICKED_CHECKLIST = [
  { label: "Kitchen", isDone: false },
  { label: "Washrooms", isDone: false },
];
const CHECKLIST_WITH_KITCHEN_DONE = [
  { label: "Kitchen", isDone: true },
  { label: "Washrooms", isDone: false },
];

async function createCrewShift(server) {
  const scenario = await createStaffedCompany(server, {
    site: { checklist: ["Kitchen", "Washrooms"] },
  });
  const { owner, site, cleaner } = scenario;
  const teammate = await signInAsCleaner(server, owner, { name: "Sunita Rai" });
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  return { ...scenario, teammate, shift };
}

async function getChecklist(user, shift) {
  return (await user.get(`/shifts/${shift.id}`)).checklist;
}

test("shows a tick in a teammate's shift list", async ({ server }) => {
  const { cleaner, teammate, shift } = await createCrewShift(server);

  await tickItem(server, cleaner, shift, "Kitchen");

  const { items } = await teammate.get("/shifts?from=2027-01-11&to=2027-01-25");
  expect(items[0].checklist).toEqual(CHECKLIST_WITH_KITCHEN_DONE);
});

test("unticks an item", async ({ server }) => {
  const { cleaner, shift } = await createCrewShift(server);
  await tickItem(server, cleaner, shift, "Kitchen");

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen", {
    isDone: false,
  });

  expect(checklist).toEqual(UNTICKED_CHECKLIST);
});

test("ignores a repeated tick after a teammate has unticked the item", async ({
  server,
}) => {
  const { cleaner, teammate, shift } = await createCrewShift(server);
  const id = randomUUID();
  await tickItem(server, cleaner, shift, "Kitchen", { id });
  await tickItem(server, teammate, shift, "Kitchen", { isDone: false });

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen", {
    id,
  });

  expect(checklist).toEqual(UNTICKED_CHECKLIST);
  expect(
    await listActivityEventRows(server, "shift.checklist_updated"),
  ).toHaveLength(2);
});

test("keeps a teammate's later tick when an earlier untick syncs", async ({
  server,
}) => {
  const { cleaner, teammate, shift } = await createCrewShift(server);
  server.clock.setTime(toBerlinInstant("07:30"));
  await tickItem(server, teammate, shift, "Kitchen");

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen", {
    isDone: false,
    occurredAt: toBerlinInstant("07:00"),
  });

  expect(checklist).toEqual(CHECKLIST_WITH_KITCHEN_DONE);
});

test("applies one member's events in order although the phone's clock is slow", async ({
  server,
}) => {
  const { cleaner, shift } = await createCrewShift(server);
  await tickItem(server, cleaner, shift, "Kitchen");

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen", {
    isDone: false,
    occurredAt: toBerlinInstant("05:33"),
  });

  expect(checklist).toEqual(UNTICKED_CHECKLIST);
});

test("lets a teammate untick an item whose tick is dated in the future", async ({
  server,
}) => {
  const { cleaner, teammate, shift } = await createCrewShift(server);
  await tickItem(server, cleaner, shift, "Kitchen", {
    occurredAt: "2031-01-01T00:00:00Z",
  });

  const { checklist } = await tickItem(server, teammate, shift, "Kitchen", {
    isDone: false,
  });

  expect(checklist).toEqual(UNTICKED_CHECKLIST);
});

test("keeps an unticked checklist on a completed visit when the site's is edited twice", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCrewShift(server);
  await completeShift(server, cleaner, shift);

  await owner.patch(`/sites/${site.id}`, { checklist: ["Windows"] });
  await owner.patch(`/sites/${site.id}`, { checklist: [] });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "completed",
    checklist: UNTICKED_CHECKLIST,
  });
});

test("applies an edited checklist to future shifts", async ({ server }) => {
  const { owner, cleaner, site } = await createCrewShift(server);
  const futureShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("06:00", "08:00", "2027-01-12"),
  );

  await owner.patch(`/sites/${site.id}`, { checklist: ["Windows"] });

  expect(await getChecklist(cleaner, futureShift)).toEqual([
    { label: "Windows", isDone: false },
  ]);
});

test("records a tick on that day's checklist when it syncs days after an edit", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCrewShift(server);
  server.clock.setTime(toBerlinInstant("09:00", "2027-01-14"));
  await owner.patch(`/sites/${site.id}`, { checklist: ["Windows"] });
  await cleaner.clockIn(shift.id, {
    occurredAt: shift.start,
    offlineQueued: true,
  });

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen", {
    occurredAt: toBerlinInstant("07:00"),
  });

  expect(checklist).toEqual(CHECKLIST_WITH_KITCHEN_DONE);
});

test("appends an item that was ticked on an outdated copy of the checklist", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCrewShift(server);
  await owner.patch(`/sites/${site.id}`, { checklist: ["Windows"] });

  const { checklist } = await tickItem(server, cleaner, shift, "Kitchen");

  expect(checklist).toEqual([
    { label: "Windows", isDone: false },
    { label: "Kitchen", isDone: true },
  ]);
});

test("refuses a label that was never on the site's checklist", async ({
  server,
}) => {
  const { cleaner, shift } = await createCrewShift(server);

  await expect(tickItem(server, cleaner, shift, "Roof")).rejects.toMatchObject({
    status: 404,
  });
});

test("refuses a tick from a cleaner who was never assigned", async ({
  server,
}) => {
  const { owner, shift } = await createCrewShift(server);
  const otherCleaner = await signInAsCleaner(server, owner);

  await expect(
    tickItem(server, otherCleaner, shift, "Kitchen"),
  ).rejects.toMatchObject({ status: 404 });
});

test("accepts a tick that was queued before the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCrewShift(server);
  server.clock.setTime(toBerlinInstant("09:00"));
  await owner.delete(`/members/${cleaner.memberId}`);

  await tickItem(server, cleaner, shift, "Kitchen", {
    occurredAt: toBerlinInstant("07:00"),
  });

  expect(await getChecklist(owner, shift)).toEqual(CHECKLIST_WITH_KITCHEN_DONE);
});

test("refuses a tick made after the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCrewShift(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  await expect(
    tickItem(server, cleaner, shift, "Kitchen"),
  ).rejects.toMatchObject({ status: 404 });
});
