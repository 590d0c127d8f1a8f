import { addSeconds } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import { getFailedState } from "./delivery-state";
import { deliverEmail, type EmailDelivery } from "./email-delivery";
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

async function recordPreparationFailure(
  { database, clock, logger }: Dependencies,
  { id, attemptCount }: ClaimedNotification,
  error: unknown,
): Promise<void> {
  logger.error(
    { err: error, notificationId: id, attemptCount },
    "Preparing a notification failed",
  );
  await updateNotification(
    database,
    id,
    getFailedState({ attemptCount, isRetryable: true }, clock.now()),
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
      await recordPreparationFailure(dependencies, notification, error);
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
