import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { readInviteCode } from "../../support/emails";
import { registerTestDevice } from "../../support/push";
import {
  completeShift,
  createStaffedCompany,
  createTestCompany,
  createTestMember,
  createTestShift,
  signIn,
} from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { runJobsAt } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const CONFIDENTIAL_CONTENT = /Door code|987[.,]65|43[.,]21/;

/** Causes a notice of each kind about a shift: assigned, changed, late, damage and finished. */
async function deliverShiftNotices(server, { hasDevices }) {
  const { owner, cleaner, client, site } = await createStaffedCompany(server, {
    site: { accessNotes: "Door code 4719", pricePerVisit: "987.65" },
    cleaner: { hourlyCost: "43.21" },
  });
  const contact = await signIn(server, client.contactEmail);
  if (hasDevices) {
    await Promise.all(
      [owner, cleaner, contact].map((user) => registerTestDevice(user)),
    );
  }
  const shift = await createTestShift(owner, site, [cleaner]);
  await owner.patch(`/shifts/${shift.id}`, buildTimes("06:00", "09:00"));
  await runJobsAt(server, "06:20");
  await createTestDamageReport(server, cleaner, shift);
  await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("06:20"),
  });
  await server.runJobs();
}

test("no push contains an access note or an amount", async ({ server }) => {
  await deliverShiftNotices(server, { hasDevices: true });

  const { sentMessages } = server.pushSender;
  expect(sentMessages).toHaveLength(6);
  expect(JSON.stringify(sentMessages)).not.toMatch(CONFIDENTIAL_CONTENT);
});

test("no email contains an access note or an amount", async ({ server }) => {
  await deliverShiftNotices(server, { hasDevices: false });

  const notices = server.mailer.sentEmails.filter(({ subject }) =>
    subject.includes("Lumen Offices"),
  );
  expect(notices).toHaveLength(6);
  expect(JSON.stringify(notices)).not.toMatch(CONFIDENTIAL_CONTENT);
});

test("no response shows the inviter an invite's code", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  const resendResponse = await owner.post(`/members/${member.id}/invite`);
  const inviteCode = await readInviteCode(server, member.email);

  const responses = [
    resendResponse,
    await owner.get(`/members/${member.id}`),
    await owner.get("/members"),
    await owner.get("/activity-events"),
  ];

  expect(JSON.stringify(responses).replaceAll("-", "")).not.toContain(
    inviteCode.replaceAll("-", ""),
  );
});
