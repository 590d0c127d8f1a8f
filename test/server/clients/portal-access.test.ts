import { expect } from "vitest";
import { listEmailsTo, readInviteCode } from "../../support/emails";
import { acceptInvite, INVITE_REJECTION } from "../../support/invites";
import {
  createTestClient,
  createTestCompany,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const NEW_EMAIL = "new.contact@example.com";

const REVOCATIONS = [
  {
    cause: "a new contact",
    method: "patch",
    body: { contactEmail: NEW_EMAIL },
  },
  {
    cause: "disabling the portal",
    method: "patch",
    body: { portalEnabled: false },
  },
  { cause: "deleting the client", method: "delete" },
];

async function createCompanyWithClient(server, overrides) {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, overrides);
  return { owner, client, clientPath: `/clients/${client.id}` };
}

test("shows a new portal client as invited, with the time", async ({
  server,
}) => {
  const { client } = await createCompanyWithClient(server);

  expect(client).toMatchObject({
    inviteStatus: "invited",
    invitedAt: toBerlinInstant("06:00"),
    portalUserId: null,
  });
});

test("invites nobody while the portal is disabled", async ({ server }) => {
  const { client } = await createCompanyWithClient(server, {
    portalEnabled: false,
  });

  expect(client.inviteStatus).toBe("none");
  expect(await readInviteCode(server, client.contactEmail)).toBeUndefined();
});

test("invites the contact when the portal is enabled", async ({ server }) => {
  const { owner, client, clientPath } = await createCompanyWithClient(server, {
    portalEnabled: false,
  });

  await owner.patch(clientPath, { portalEnabled: true });

  const inviteCode = await readInviteCode(server, client.contactEmail);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    memberships: [{ role: "client" }],
  });
});

test("invites a new contact", async ({ server }) => {
  const { owner, client, clientPath } = await createCompanyWithClient(server);
  await signIn(server, client.contactEmail);

  await owner.patch(clientPath, { contactEmail: NEW_EMAIL });

  const inviteCode = await readInviteCode(server, NEW_EMAIL);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: NEW_EMAIL,
    memberships: [{ role: "client" }],
  });
});

test.for(REVOCATIONS)(
  "ends the contact's access on $cause",
  async ({ method, body }, { server }) => {
    const { owner, client, clientPath } = await createCompanyWithClient(server);
    const contact = await signIn(server, client.contactEmail);

    await owner[method](clientPath, body);

    await expect(
      contact.get(`/v1/companies/${owner.companyId}`),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test.for(REVOCATIONS)(
  "voids the invite on $cause",
  async ({ method, body }, { server }) => {
    const { owner, client, clientPath } = await createCompanyWithClient(server);
    const inviteCode = await readInviteCode(server, client.contactEmail);

    await owner[method](clientPath, body);

    await expect(acceptInvite(server, inviteCode)).rejects.toMatchObject(
      INVITE_REJECTION,
    );
  },
);

test("keeps the access when the same address is saved in upper case", async ({
  server,
}) => {
  const { owner, client, clientPath } = await createCompanyWithClient(server);
  await signIn(server, client.contactEmail);

  const updatedClient = await owner.patch(clientPath, {
    contactEmail: client.contactEmail.toUpperCase(),
    portalEnabled: true,
  });

  expect(updatedClient.inviteStatus).toBe("joined");
});

test("gives a contact who has joined a further client at once", async ({
  server,
}) => {
  const { owner, client } = await createCompanyWithClient(server);
  const contact = await signIn(server, client.contactEmail);
  const account = await contact.get("/v1/me");

  const secondClient = await createTestClient(owner, {
    contactEmail: contact.email,
  });

  expect(secondClient).toMatchObject({
    inviteStatus: "joined",
    portalUserId: account.id,
  });
});

test("gives a further client the language of its joined contact", async ({
  server,
}) => {
  const { owner, client } = await createCompanyWithClient(server);
  const contact = await signIn(server, client.contactEmail);
  await contact.patch("/v1/me", { language: "hr" });

  const secondClient = await createTestClient(owner, {
    contactEmail: contact.email,
  });

  expect(secondClient.language).toBe("hr");
});

test("gives a client the language of its new contact who has already joined", async ({
  server,
}) => {
  const { owner, client } = await createCompanyWithClient(server);
  const contact = await signIn(server, client.contactEmail);
  await contact.patch("/v1/me", { language: "hr" });
  const secondClient = await createTestClient(owner, {
    contactEmail: NEW_EMAIL,
  });

  const updatedClient = await owner.patch(`/clients/${secondClient.id}`, {
    contactEmail: contact.email,
  });

  expect(updatedClient.language).toBe("hr");
});

test("names the client in each invite to a contact of two clients", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  await createTestClient(owner, { name: "Nordbank", contactEmail: NEW_EMAIL });
  await createTestClient(owner, {
    name: "Praxis Weber",
    contactEmail: NEW_EMAIL,
  });

  await server.runJobs();

  const emails = listEmailsTo(server, NEW_EMAIL);
  expect(emails).toEqual(
    expect.arrayContaining(
      ["Nordbank", "Praxis Weber"].map((clientName) =>
        expect.objectContaining({
          subject: expect.stringContaining(clientName),
          text: expect.stringContaining(clientName),
        }),
      ),
    ),
  );
});

test("invites a contact who has joined only another company", async ({
  server,
}) => {
  const { client } = await createCompanyWithClient(server);
  const contact = await signIn(server, client.contactEmail);

  const otherCompany = await createCompanyWithClient(server, {
    contactEmail: contact.email,
  });

  expect(otherCompany.client.inviteStatus).toBe("invited");
});

test("refuses to enable the portal for a member's address", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, {
    contactEmail: owner.email,
    portalEnabled: false,
  });

  await expect(
    owner.patch(`/clients/${client.id}`, { portalEnabled: true }),
  ).rejects.toMatchObject({ status: 409, code: "email_in_use" });
});

test("resends an expired invite with a working code", async ({ server }) => {
  const { owner, client, clientPath } = await createCompanyWithClient(server);
  server.clock.setTime(toBerlinInstant("06:00", "2027-02-01"));

  await owner.post(`${clientPath}/invite`);

  const inviteCode = await readInviteCode(server, client.contactEmail);
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: client.contactEmail,
  });
});

test("refuses to invite a contact who has joined", async ({ server }) => {
  const { owner, client, clientPath } = await createCompanyWithClient(server);
  await signIn(server, client.contactEmail);

  await expect(owner.post(`${clientPath}/invite`)).rejects.toMatchObject({
    code: "already_joined",
  });
});

test("refuses to invite while the portal is disabled", async ({ server }) => {
  const { owner, clientPath } = await createCompanyWithClient(server, {
    portalEnabled: false,
  });

  await expect(owner.post(`${clientPath}/invite`)).rejects.toMatchObject({
    code: "portal_disabled",
  });
});
