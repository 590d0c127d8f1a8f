import { expect } from "vitest";
import { sendRequest } from "../../support/api-client";
import { readInviteCode } from "../../support/emails";
import { acceptInvite, INVITE_REJECTION } from "../../support/invites";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

async function inviteCleaner(server, companyOverrides) {
  const { company, owner } = await createTestCompany(server, companyOverrides);
  const member = await createTestMember(owner);
  return {
    company,
    member,
    inviteCode: await readInviteCode(server, member.email),
  };
}

test("signs the invitee in as the invited member", async ({ server }) => {
  const { company, member, inviteCode } = await inviteCleaner(server);

  const account = await acceptInvite(server, inviteCode);

  expect(account).toMatchObject({
    email: member.email,
    memberships: [
      { companyId: company.id, role: "cleaner", memberId: member.id },
    ],
  });
});

test.for([
  ["in lower case", (code) => code.toLowerCase()],
  ["without dashes", (code) => code.replaceAll("-", "")],
  ["with spaces", (code) => ` ${code.replaceAll("-", " ")} `],
  [
    "with letters for 0 and 1",
    (code) => code.replaceAll("0", "O").replaceAll("1", "l"),
  ],
  ["as the whole link", (code) => `https://app.example.com/invite/${code}`],
])("accepts a code entered %s", async ([, transformCode], { server }) => {
  const { member, inviteCode } = await inviteCleaner(server);

  expect(await acceptInvite(server, transformCode(inviteCode))).toMatchObject({
    email: member.email,
  });
});

test("redeems a code once among concurrent requests", async ({ server }) => {
  const { inviteCode } = await inviteCleaner(server);

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => acceptInvite(server, inviteCode)),
  );

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(
    1,
  );
});

test("refuses a code after 14 days", async ({ server }) => {
  const { inviteCode } = await inviteCleaner(server);
  server.clock.advanceSeconds(14 * 24 * 3600);

  await expect(acceptInvite(server, inviteCode)).rejects.toMatchObject(
    INVITE_REJECTION,
  );
});

test("joins an invited address that signs in by one-time code", async ({
  server,
}) => {
  const { member } = await inviteCleaner(server);

  expect((await signIn(server, member.email)).memberId).toBe(member.id);
});

test("voids the code once the invitee has joined by one-time code", async ({
  server,
}) => {
  const { member, inviteCode } = await inviteCleaner(server);
  await signIn(server, member.email);

  await expect(acceptInvite(server, inviteCode)).rejects.toMatchObject(
    INVITE_REJECTION,
  );
});

test("stores no plaintext code", async ({ server }) => {
  const { inviteCode } = await inviteCleaner(server);

  const invites = await server.database
    .selectFrom("invite")
    .selectAll()
    .execute();
  const notifications = await server.database
    .selectFrom("notification")
    .selectAll()
    .execute();

  expect(
    JSON.stringify([invites, notifications]).replaceAll("-", ""),
  ).not.toContain(inviteCode.replaceAll("-", ""));
});

test("gives the contact of two clients one membership with the client role", async ({
  server,
}) => {
  const { company, owner } = await createTestCompany(server);
  const { contactEmail } = await createTestClient(owner);
  await createTestClient(owner, { name: "Sava d.o.o.", contactEmail });

  const account = await acceptInvite(
    server,
    await readInviteCode(server, contactEmail),
  );

  expect(account.memberships).toMatchObject([
    { companyId: company.id, role: "client" },
  ]);
});

test("gives a client the language of the contact who joins", async ({
  server,
}) => {
  const contact = await signIn(server);
  await contact.patch("/v1/me", { language: "de" });
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, { contactEmail: contact.email });

  await signIn(server, contact.email);

  expect((await owner.get(`/clients/${client.id}`)).language).toBe("de");
});

test("shows the code and a link into the app on the invite page", async ({
  server,
}) => {
  const { inviteCode } = await inviteCleaner(server);

  const { body } = await sendRequest(server, "GET", `/invite/${inviteCode}`);

  expect(body).toContain(`href="tidyshift://invite/${inviteCode}"`);
  expect(body).toContain(`>${inviteCode}<`);
});

test("does not redeem the code when the invite page is opened", async ({
  server,
}) => {
  const { member, inviteCode } = await inviteCleaner(server);
  await sendRequest(server, "GET", `/invite/${inviteCode}`);

  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: member.email,
  });
});

test("escapes the company name on the invite page", async ({ server }) => {
  const { inviteCode } = await inviteCleaner(server, { name: "<script>" });

  const { body } = await sendRequest(server, "GET", `/invite/${inviteCode}`);

  expect(body).toContain("&lt;script&gt; has invited you");
});

test("explains an unknown invite in the browser's language", async ({
  server,
}) => {
  const response = await sendRequest(server, "GET", "/invite/UNKNOWN", {
    headers: { "accept-language": "nl,de-AT;q=0.9" },
  });

  expect(response.status).toBe(404);
  expect(response.body).toContain("Diese Einladung ist nicht mehr gültig");
});
