import { addSeconds, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import { withSystemContext } from "../../http/context";
import { prepareNotificationEmail } from "./notification-email";
import {
  claimDueNotifications,
  deleteNotification,
  updateNotification,
  type ClaimedNotification,
} from "./notifications.repository";

const BATCH_SIZE = 20;
const CLAIM_SECONDS = 45;
const RETRY_DELAYS_SECONDS = [20, MINUTE_SECONDS, 15 * MINUTE_SECONDS];

async function deliverNotification(
  dependencies: Dependencies,
  notification: ClaimedNotification,
): Promise<void> {
  const { database, clock, mailer } = dependencies;
  const email = await withSystemContext(
    dependencies,
    notification.companyId,
    (context) => prepareNotificationEmail(context, dependencies, notification),
  );
  if (email === undefined) {
    await deleteNotification(database, notification.id);
    return;
  }

  await mailer.send(email);
  await updateNotification(database, notification.id, {
    deliveryStatus: "sent",
    sentAt: clock.now(),
    nextAttemptAt: null,
  });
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
  const retryDelaySeconds = RETRY_DELAYS_SECONDS[attemptCount - 1];
  await updateNotification(database, id, {
    deliveryStatus: "failed",
    nextAttemptAt:
      retryDelaySeconds === undefined
        ? null
        : addSeconds(clock.now(), retryDelaySeconds),
  });
}

/** Delivery is at least once: a process that dies between sending and recording it causes a repeat. */
export async function deliverDueNotifications(
  dependencies: Dependencies,
): Promise<void> {
  let notifications: ClaimedNotification[];
  do {
    const now = dependencies.clock.now();
    notifications = await claimDueNotifications(dependencies.database, {
      now,
      claimedUntil: addSeconds(now, CLAIM_SECONDS),
      limit: BATCH_SIZE,
    });
    await Promise.all(
      notifications.map((notification) =>
        deliverNotification(dependencies, notification).catch(
          (error: unknown) => recordFailure(dependencies, notification, error),
        ),
      ),
    );
  } while (notifications.length === BATCH_SIZE);
}
