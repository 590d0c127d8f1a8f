import { DAY_SECONDS, HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { expect } from "vitest";
import { createTestAbsence } from "../../support/absences";
import {
  listEmailsTo,
  listFinishEmails,
  readInviteCode,
} from "../../support/emails";
import { acceptInvite } from "../../support/invites";
import {
  getFinishNotificationRow,
  runJobsAfterDelays,
} from "../../support/notifications";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestMember,
  signInAsManager,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { runJobsAt } from "../../support/time-entries";

const MAX_DELAY_SECONDS = 15 * 60;

/** Lets every due email fail once. */
function startOutage(server, localTime = "06:00") {
  server.mailer.isAvailable = false;
  return runJobsAt(server, localTime);
}

/** Returns the subjects that `user` receives at `localTime`. */
async function endOutage(server, user, localTime, localDate) {
  server.mailer.isAvailable = true;
  server.mailer.sentEmails.length = 0;
  await runJobsAt(server, localTime, localDate);
  return listEmailsTo(server, user.email).map(({ subject }) => subject);
}

/** The cleaner's notice of a shift from 14:00 to 16:00 has failed once. */
async function createPostponedShiftNotice(server) {
  const scenario = await createCurrentShift(server, {
    shift: buildTimes("14:00", "16:00"),
  });
  await startOutage(server);
  return scenario;
}

test("delivers an invite within 15 minutes after an outage of 10 hours", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  await startOutage(server);
  await runJobsAfterDelays(server, Array(10).fill(HOUR_SECONDS));

  server.mailer.isAvailable = true;
  server.clock.advanceSeconds(MAX_DELAY_SECONDS);

  const inviteCode = await readInviteCode(server, member.email);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: member.email,
  });
});

test("delivers a finish notice after an outage of 2 days", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  await startOutage(server, "08:00");
  await runJobsAfterDelays(server, Array(4).fill(12 * HOUR_SECONDS));

  server.mailer.isAvailable = true;
  server.clock.advanceSeconds(MAX_DELAY_SECONDS);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("gives an email up after an outage of 3 days", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  await startOutage(server, "08:00");

  await runJobsAfterDelays(server, [3 * DAY_SECONDS]);

  expect(await getFinishNotificationRow(server)).toMatchObject({
    deliveryStatus: "failed",
    nextAttemptAt: null,
  });
});

test.for([
  ["15:59", ["New shift: Lumen Offices"]],
  ["16:00", []],
])(
  "at %s, sends for a shift that ends at 16:00 the notices %j",
  async ([localTime, expectedSubjects], { server }) => {
    const { cleaner } = await createPostponedShiftNotice(server);

    expect(await endOutage(server, cleaner, localTime)).toEqual(
      expectedSubjects,
    );
  },
);

test("sends only the cancellation of a shift that was assigned during the outage", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createPostponedShiftNotice(server);

  await owner.post(`/shifts/${shift.id}/cancel`);

  expect(await endOutage(server, cleaner, "07:00")).toEqual([
    "Shift cancelled: Lumen Offices",
  ]);
});

test("sends only the new times of a shift that was moved during the outage", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createPostponedShiftNotice(server);

  await owner.patch(`/shifts/${shift.id}`, buildTimes("17:00", "19:00"));

  expect(await endOutage(server, cleaner, "07:00")).toEqual([
    "Shift changed: Lumen Offices",
  ]);
});

test("sends no cancellation of a shift that was restored during the outage", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createPostponedShiftNotice(server);
  await owner.post(`/shifts/${shift.id}/cancel`);
  await server.runJobs();

  await owner.post(`/shifts/${shift.id}/restore`);

  expect(await endOutage(server, cleaner, "07:00")).not.toContain(
    "Shift cancelled: Lumen Offices",
  );
});

test.for([
  ["07:59", ["Late clock-in: Lumen Offices"]],
  ["08:00", []],
])(
  "at %s, sends for a late shift that ends at 08:00 the notices %j",
  async ([localTime, expectedSubjects], { server }) => {
    const { owner } = await createCurrentShift(server);
    await startOutage(server, "06:20");

    expect(await endOutage(server, owner, localTime)).toEqual(expectedSubjects);
  },
);

test("sends no late notice once the cleaner has clocked in", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await startOutage(server, "06:20");

  await cleaner.clockIn(shift.id);

  expect(await endOutage(server, owner, "07:00")).toEqual([]);
});

test.for([
  ["2027-01-11", 1],
  ["2027-01-12", 0],
])(
  "on %s, sends a sick report for 11 January %i times",
  async ([localDate, expectedCount], { server }) => {
    const { owner, cleaner } = await createStaffedCompany(server);
    await createTestAbsence(cleaner, cleaner);
    await startOutage(server);

    expect(await endOutage(server, owner, "12:00", localDate)).toHaveLength(
      expectedCount,
    );
  },
);

test("sends no sick report to a manager who became a cleaner during the outage", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const manager = await signInAsManager(server, owner);
  await createTestAbsence(cleaner, cleaner);
  await startOutage(server);

  await owner.patch(`/members/${manager.memberId}`, { role: "cleaner" });

  expect(await endOutage(server, manager, "07:00")).toEqual([]);
});
