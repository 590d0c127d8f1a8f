import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import {
  getFinishNotificationRow,
  queueFinishPush,
  runJobsAfterDelays,
} from "../../support/notifications";
import { listPushMessages, registerTestDevice } from "../../support/push";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

const RECEIPT_DELAY_SECONDS = 15 * 60;

function listDevices(server) {
  return server.database.selectFrom("pushDevice").select("pushToken").execute();
}

test.for(["ticketFailures", "receiptFailures"])(
  "clears the token and sends email when %s reports an unregistered device",
  async (failures, { server }) => {
    const { client, pushToken } = await queueFinishPush(server);
    server.pushSender[failures].set(pushToken, "device_not_registered");

    await runJobsAfterDelays(server, [0, RECEIPT_DELAY_SECONDS]);

    expect(await listDevices(server)).toEqual([]);
    expect(await listFinishEmails(server, client)).toHaveLength(1);
  },
);

test("keeps a token that was registered again before its receipt was read", async ({
  server,
}) => {
  const { contact, pushToken } = await queueFinishPush(server);
  server.pushSender.receiptFailures.set(pushToken, "device_not_registered");
  await runJobsAfterDelays(server, [0, 60]);

  await registerTestDevice(contact, pushToken);
  await runJobsAfterDelays(server, [RECEIPT_DELAY_SECONDS]);

  expect(await listDevices(server)).toEqual([{ pushToken }]);
});

test("marks the notification failed and waits after a transient error", async ({
  server,
}) => {
  const { pushToken } = await queueFinishPush(server);
  server.pushSender.ticketFailures.set(pushToken, "transient_error");

  await runJobsAfterDelays(server, [0, 19]);

  expect(await getFinishNotificationRow(server)).toMatchObject({
    deliveryStatus: "failed",
    attemptCount: 1,
  });
});

test("delivers the push on the third retry", async ({ server }) => {
  const { pushToken } = await queueFinishPush(server);
  server.pushSender.ticketFailures.set(pushToken, "transient_error");
  await runJobsAfterDelays(server, [0, 20, 60]);

  server.pushSender.ticketFailures.clear();
  server.clock.advanceSeconds(900);

  expect(await listPushMessages(server, pushToken)).toHaveLength(1);
});

test("sends email after the third retry fails", async ({ server }) => {
  const { client, pushToken } = await queueFinishPush(server);
  server.pushSender.ticketFailures.set(pushToken, "transient_error");

  await runJobsAfterDelays(server, [0, 20, 60, 900]);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("sends email at once and keeps the token after a permanent error", async ({
  server,
}) => {
  const { client, pushToken } = await queueFinishPush(server);

  server.pushSender.ticketFailures.set(pushToken, "permanent_error");

  expect(await listFinishEmails(server, client)).toHaveLength(1);
  expect(await listDevices(server)).toEqual([{ pushToken }]);
});

test("repeats the push after a transient error in its receipt", async ({
  server,
}) => {
  const { pushToken } = await queueFinishPush(server);
  server.pushSender.receiptFailures.set(pushToken, "transient_error");

  await runJobsAfterDelays(server, [0, RECEIPT_DELAY_SECONDS, 20]);

  expect(await listPushMessages(server, pushToken)).toHaveLength(2);
});

test.for([
  { failingIndexes: [0], expectedEmailCount: 0 },
  { failingIndexes: [1], expectedEmailCount: 0 },
  { failingIndexes: [0, 1], expectedEmailCount: 1 },
])(
  "sends $expectedEmailCount emails when the receipts $failingIndexes of two devices fail",
  async ({ failingIndexes, expectedEmailCount }, { server }) => {
    const { client, pushToken } = await queueFinishPush(server);
    const pushTokens = [
      pushToken,
      await registerTestDevice(await signIn(server, client.contactEmail)),
    ];
    for (const index of failingIndexes) {
      server.pushSender.receiptFailures.set(
        pushTokens[index],
        "device_not_registered",
      );
    }

    await runJobsAfterDelays(server, [0, RECEIPT_DELAY_SECONDS]);

    expect(await listFinishEmails(server, client)).toHaveLength(
      expectedEmailCount,
    );
  },
);

test("stops asking for a receipt after 24 hours", async ({ server }) => {
  await queueFinishPush(server);
  const requestedIds = [];
  server.pushSender.getReceipts = async (ticketIds) => {
    requestedIds.push(...ticketIds);
    return new Map();
  };

  await runJobsAfterDelays(server, [
    0,
    RECEIPT_DELAY_SECONDS,
    RECEIPT_DELAY_SECONDS,
    24 * 3600,
  ]);

  expect(requestedIds).toHaveLength(2);
});
