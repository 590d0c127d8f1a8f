import { addSeconds } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import { EmailRefusedError, type Email } from "../../ports/mailer";
import { getFailedState, getSentState } from "./delivery-state";
import {
  claimDueNotifications,
  deleteNotification,
  updateNotification,
  type ClaimedNotification,
} from "./notifications.repository";
import { prepareDelivery } from "./prepare-delivery";
import { deliverPushBatch, type PushDelivery } from "./push-delivery";

const BATCH_SIZE = 20;
const CLAIM_SECONDS = 45;

interface EmailDelivery {
  notification: ClaimedNotification;
  email: Email;
}

async function recordFailure(
  { database, clock, logger }: Dependencies,
  { id, attemptCount }: ClaimedNotification,
  error: unknown,
): Promise<void> {
  logger.error(
    { err: error, notificationId: id, attemptCount },
    "Notification delivery failed",
  );
  const isRetryable = !(error instanceof EmailRefusedError);
  await updateNotification(
    database,
    id,
    getFailedState({ attemptCount, isRetryable }, clock.now()),
  );
}

async function deliverEmail(
  dependencies: Dependencies,
  { notification, email }: EmailDelivery,
): Promise<void> {
  const { database, clock, mailer } = dependencies;
  try {
    await mailer.send(email);
  } catch (error) {
    await recordFailure(dependencies, notification, error);
    return;
  }
  await updateNotification(
    database,
    notification.id,
    getSentState(clock.now()),
  );
}

async function deliverBatch(
  dependencies: Dependencies,
  notifications: ClaimedNotification[],
): Promise<void> {
  const pushDeliveries: PushDelivery[] = [];
  const emailDeliveries: EmailDelivery[] = [];

  // Preparing one at a time leaves the other database connections to requests.
  for (const notification of notifications) {
    try {
      const delivery = await prepareDelivery(dependencies, notification);
      if (delivery === undefined) {
        await deleteNotification(dependencies.database, notification.id);
      } else if (delivery.channel === "push") {
        pushDeliveries.push({ notification, messages: delivery.messages });
      } else {
        emailDeliveries.push({ notification, email: delivery.email });
      }
    } catch (error) {
      await recordFailure(dependencies, notification, error);
    }
  }

  await Promise.all([
    deliverPushBatch(dependencies, pushDeliveries),
    ...emailDeliveries.map((delivery) => deliverEmail(dependencies, delivery)),
  ]);
}

function claimBatch({
  database,
  clock,
}: Dependencies): Promise<ClaimedNotification[]> {
  const now = clock.now();
  return claimDueNotifications(database, {
    now,
    claimedUntil: addSeconds(now, CLAIM_SECONDS),
    limit: BATCH_SIZE,
  });
}

/** Delivery is at least once: a process that dies between sending and recording it causes a repeat. */
export async function deliverDueNotifications(
  dependencies: Dependencies,
): Promise<void> {
  let notifications = await claimBatch(dependencies);
  while (notifications.length > 0) {
    await deliverBatch(dependencies, notifications);
    notifications = await claimBatch(dependencies);
  }
}
