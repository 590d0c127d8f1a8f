import { expect } from "vitest";
import { readInviteCode } from "../../support/emails";
import { acceptInvite, INVITE_REJECTION } from "../../support/invites";
import {
  createTestCompany,
  createTestMember,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const NEW_EMAIL = "new.address@example.com";

async function createInvitedMember(server) {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  return { owner, member, memberPath: `/members/${member.id}` };
}

test.for([
  ["05:59:59", "invited"],
  ["06:00:00", "expired"],
])(
  "shows an invite at %s on its 14th day as %s",
  async ([localTime, inviteStatus], { server }) => {
    const { owner, memberPath } = await createInvitedMember(server);
    server.clock.setTime(toBerlinInstant(localTime, "2027-01-25"));

    expect(await owner.get(memberPath)).toMatchObject({
      inviteStatus,
      invitedAt: toBerlinInstant("06:00"),
    });
  },
);

test("shows a member who has signed in as joined", async ({ server }) => {
  const { owner, member, memberPath } = await createInvitedMember(server);

  await signIn(server, member.email);

  expect(await owner.get(memberPath)).toMatchObject({
    inviteStatus: "joined",
    joinedAt: toBerlinInstant("06:00"),
  });
});

test.for([
  ["a resend", "post", "/invite"],
  ["an email change", "patch", "", { email: NEW_EMAIL }],
  ["deactivation", "delete", ""],
])(
  "voids the invite on %s",
  async ([, method, pathSuffix, body], { server }) => {
    const { owner, member, memberPath } = await createInvitedMember(server);
    const inviteCode = await readInviteCode(server, member.email);

    await owner[method](`${memberPath}${pathSuffix}`, body);

    await expect(acceptInvite(server, inviteCode)).rejects.toMatchObject(
      INVITE_REJECTION,
    );
  },
);

test("invites a member who has no invite yet", async ({ server }) => {
  const { owner, member, memberPath } = await createInvitedMember(server);
  await server.database.deleteFrom("invite").execute();

  await owner.post(`${memberPath}/invite`);

  const inviteCode = await readInviteCode(server, member.email);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    memberships: [{ memberId: member.id }],
  });
});

test("refuses to invite a member who has joined", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    owner.post(`/members/${owner.memberId}/invite`),
  ).rejects.toMatchObject({ code: "already_joined" });
});

test("refuses to invite a deactivated member", async ({ server }) => {
  const { owner, memberPath } = await createInvitedMember(server);
  await owner.delete(memberPath);

  await expect(owner.post(`${memberPath}/invite`)).rejects.toMatchObject({
    code: "member_inactive",
  });
});

test("ends the old address's access when the email changes", async ({
  server,
}) => {
  const { owner, member, memberPath } = await createInvitedMember(server);
  const cleaner = await signIn(server, member.email);

  await owner.patch(memberPath, { email: NEW_EMAIL });

  await expect(cleaner.get("/profile")).rejects.toMatchObject({ status: 404 });
});

test("invites the new address as the same member", async ({ server }) => {
  const { owner, member, memberPath } = await createInvitedMember(server);
  await signIn(server, member.email);

  await owner.patch(memberPath, { email: NEW_EMAIL });

  const inviteCode = await readInviteCode(server, NEW_EMAIL);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: NEW_EMAIL,
    memberships: [{ memberId: member.id }],
  });
});

test("does not invite the new address of a deactivated member", async ({
  server,
}) => {
  const { owner, memberPath } = await createInvitedMember(server);
  await owner.delete(memberPath);

  const member = await owner.patch(memberPath, { email: NEW_EMAIL });

  expect(member.inviteStatus).toBe("none");
});

test("invites a reactivated member who never joined", async ({ server }) => {
  const { owner, memberPath } = await createInvitedMember(server);
  await owner.delete(memberPath);

  const member = await owner.post(`${memberPath}/reactivate`);

  expect(member).toMatchObject({ active: true, inviteStatus: "invited" });
});
