import type { Updateable } from "kysely";
import type { Notification } from "../../db/schema.generated";
import type { Dependencies } from "../../dependencies";
import { EmailRefusedError, type Email } from "../../ports/mailer";
import {
  getFailedState,
  getPostponedState,
  getSentState,
} from "./delivery-state";
import {
  updateNotification,
  type ClaimedNotification,
} from "./notifications.repository";

export interface EmailDelivery {
  notification: ClaimedNotification;
  email: Email;
}

/** Returns the notification's next state. */
async function sendEmail(
  { clock, mailer, logger }: Dependencies,
  { notification, email }: EmailDelivery,
): Promise<Updateable<Notification>> {
  const { id: notificationId, attemptCount } = notification;
  try {
    await mailer.send(email);
    return getSentState(clock.now());
  } catch (error) {
    logger.error(
      { err: error, notificationId, attemptCount },
      "Email delivery failed",
    );
    const isRetryable = !(error instanceof EmailRefusedError);
    const isOutage = isRetryable && !(await mailer.checkConnection());
    return isOutage
      ? getPostponedState(notification, clock.now())
      : getFailedState({ attemptCount, isRetryable }, clock.now());
  }
}

export async function deliverEmail(
  dependencies: Dependencies,
  delivery: EmailDelivery,
): Promise<void> {
  const state = await sendEmail(dependencies, delivery);
  await updateNotification(
    dependencies.database,
    delivery.notification.id,
    state,
  );
}
