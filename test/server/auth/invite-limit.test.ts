import { DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { expect } from "vitest";
import { readInviteCode } from "../../support/emails";
import { acceptInvite } from "../../support/invites";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const REJECTION = { status: 429, code: "too_many_invites" };

/** The first invite comes with the record, and four more follow. */
async function resendUpToLimit(server, owner, recordPath) {
  for (let index = 0; index < 4; index++) {
    await server.runJobs();
    await owner.post(`${recordPath}/invite`);
  }
}

async function createMemberAtLimit(server) {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  const memberPath = `/members/${member.id}`;
  await resendUpToLimit(server, owner, memberPath);
  return { owner, member, memberPath };
}

test("refuses a member's sixth invite within 24 hours", async ({ server }) => {
  const { owner, memberPath } = await createMemberAtLimit(server);
  server.clock.advanceSeconds(DAY_SECONDS - 1);

  await expect(owner.post(`${memberPath}/invite`)).rejects.toMatchObject(
    REJECTION,
  );
});

test("keeps the last code valid when a resend is refused", async ({
  server,
}) => {
  const { owner, member, memberPath } = await createMemberAtLimit(server);
  const inviteCode = await readInviteCode(server, member.email);

  await owner.request("POST", `${memberPath}/invite`);

  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: member.email,
  });
});

test("sends a sixth invite after 24 hours", async ({ server }) => {
  const { owner, memberPath } = await createMemberAtLimit(server);
  server.clock.advanceSeconds(DAY_SECONDS);

  const member = await owner.post(`${memberPath}/invite`);

  expect(member.invitedAt).toBe(server.clock.now().toISOString());
});

test("invites a corrected address although the old one is at the limit", async ({
  server,
}) => {
  const { owner, memberPath } = await createMemberAtLimit(server);

  await owner.patch(memberPath, { email: "ana@example.com" });

  expect(await readInviteCode(server, "ana@example.com")).toBeDefined();
});

test("counts turning the portal on again towards a contact's limit", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const clientPath = `/clients/${(await createTestClient(owner)).id}`;
  await resendUpToLimit(server, owner, clientPath);
  await server.runJobs();
  await owner.patch(clientPath, { portalEnabled: false });

  await expect(
    owner.patch(clientPath, { portalEnabled: true }),
  ).rejects.toMatchObject(REJECTION);
});
