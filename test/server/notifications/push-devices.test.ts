import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import { queueFinishPush } from "../../support/notifications";
import { listPushMessages, registerTestDevice } from "../../support/push";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

test("sends the finish notice by push instead of email to a client with a device", async ({
  server,
}) => {
  const { owner, client, shift, pushToken } = await queueFinishPush(server);

  expect(await listPushMessages(server, pushToken)).toMatchObject([
    {
      title: "Cleaning finished: Lumen Offices",
      data: {
        kind: "cleaning_finished",
        companyId: owner.companyId,
        shiftId: shift.id,
      },
    },
  ]);
  expect(await listFinishEmails(server, client)).toEqual([]);
});

test("sends a notice to each device of the user", async ({ server }) => {
  const { client, pushToken } = await queueFinishPush(server);

  const secondToken = await registerTestDevice(
    await signIn(server, client.contactEmail),
  );

  expect(await listPushMessages(server, pushToken)).toHaveLength(1);
  expect(await listPushMessages(server, secondToken)).toHaveLength(1);
});

test("sends one message after concurrent registrations of a token", async ({
  server,
}) => {
  const { contact, pushToken } = await queueFinishPush(server);
  // Refreshes the expired access token once, before the concurrent requests.
  await contact.get("/v1/me");

  await Promise.all(
    [1, 2, 3].map(() => registerTestDevice(contact, pushToken)),
  );

  expect(await listPushMessages(server, pushToken)).toHaveLength(1);
});

test("replaces a session's earlier token", async ({ server }) => {
  const { contact, pushToken } = await queueFinishPush(server);

  const newToken = await registerTestDevice(contact);

  expect(await listPushMessages(server, pushToken)).toEqual([]);
  expect(await listPushMessages(server, newToken)).toHaveLength(1);
});

test("sends nothing to a phone that another user has since registered", async ({
  server,
}) => {
  const { pushToken } = await queueFinishPush(server);

  await registerTestDevice(await signIn(server), pushToken);

  expect(await listPushMessages(server, pushToken)).toEqual([]);
});

test("sends email once the device is detached", async ({ server }) => {
  const { client, contact } = await queueFinishPush(server);

  await contact.delete("/v1/me/push-device");

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("sends nothing to a device after sign-out", async ({ server }) => {
  const { contact, pushToken } = await queueFinishPush(server);

  await contact.post("/v1/auth/sign-out", contact.tokens);

  expect(await listPushMessages(server, pushToken)).toEqual([]);
});

test("refuses a token that is not an Expo push token", async ({ server }) => {
  await expect(
    registerTestDevice(await signIn(server), "abc123"),
  ).rejects.toMatchObject({
    code: "validation_failed",
  });
});

test("sends nothing to a client who lost portal access after it was queued", async ({
  server,
}) => {
  const { owner, client, pushToken } = await queueFinishPush(server);

  await owner.patch(`/clients/${client.id}`, { portalEnabled: false });

  expect(await listPushMessages(server, pushToken)).toEqual([]);
  expect(await listFinishEmails(server, client)).toEqual([]);
});
