import { EventEmitter, once } from "node:events";
import { DAY_SECONDS, HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { deliverDueNotifications } from "@tidyshift/server/modules/notifications/notifications.jobs";
import { EmailRefusedError } from "@tidyshift/server/ports/mailer";
import { expect } from "vitest";
import { listEmailsTo, listFinishEmails } from "../../support/emails";
import {
  getFinishNotificationRow,
  runJobsAfterDelays,
} from "../../support/notifications";
import { registerTestDevice } from "../../support/push";
import {
  completeShift,
  createCurrentShift,
  createTestMember,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

async function queueFinishEmail(server) {
  const scenario = await createCurrentShift(server);
  await completeShift(server, scenario.cleaner, scenario.shift);
  return scenario;
}

function refuseTemporarily() {
  return Promise.reject(new Error("451 Try again later"));
}

/** Runs `work` while a delivery run is stalled on its email to `address`. */
async function withStalledDelivery(server, address, work) {
  const events = new EventEmitter();
  const stalled = once(events, "stalled");
  const released = once(events, "released");
  async function sendEmail(email) {
    if (email.to === address) {
      events.emit("stalled");
      await released;
    }
    await server.mailer.send(email);
  }

  const deliveryRun = deliverDueNotifications({
    ...server,
    mailer: { ...server.mailer, send: sendEmail },
  });
  await stalled;
  try {
    await work();
  } finally {
    events.emit("released");
    await deliveryRun;
  }
}

test("delivers an email on its third retry, 6 hours after the second", async ({
  server,
}) => {
  const { client } = await queueFinishEmail(server);
  const { send } = server.mailer;
  server.mailer.send = refuseTemporarily;
  await runJobsAfterDelays(server, [0, 20, 900, 6 * HOUR_SECONDS - 1]);

  server.mailer.send = send;
  server.clock.advanceSeconds(1);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("stops after three retries that the mail server refuses", async ({
  server,
}) => {
  await queueFinishEmail(server);
  server.mailer.send = refuseTemporarily;

  await runJobsAfterDelays(server, [0, 20, 900, 6 * HOUR_SECONDS, DAY_SECONDS]);

  expect(await getFinishNotificationRow(server)).toMatchObject({
    deliveryStatus: "failed",
    attemptCount: 4,
    nextAttemptAt: null,
  });
});

test("does not retry a permanent refusal", async ({ server }) => {
  await queueFinishEmail(server);
  server.mailer.send = () =>
    Promise.reject(new EmailRefusedError("550 Unknown mailbox"));

  await runJobsAfterDelays(server, [0, 3600]);

  expect(await getFinishNotificationRow(server)).toMatchObject({
    deliveryStatus: "failed",
    attemptCount: 1,
  });
});

test("delivers other emails and pushes while one recipient stalls", async ({
  server,
}) => {
  const { owner, cleaner, client } = await queueFinishEmail(server);
  const invitee = await createTestMember(owner);
  await registerTestDevice(cleaner);

  await withStalledDelivery(server, client.contactEmail, async () => {
    await expect
      .poll(() => listEmailsTo(server, invitee.email))
      .toHaveLength(1);
    await expect.poll(() => server.pushSender.sentMessages).toHaveLength(1);
  });
});

test("delivers a notice that an unresponsive process had claimed", async ({
  server,
}) => {
  const { client } = await queueFinishEmail(server);

  await withStalledDelivery(server, client.contactEmail, async () => {
    server.clock.advanceSeconds(45);

    expect(await listFinishEmails(server, client)).toHaveLength(1);
  });
});
