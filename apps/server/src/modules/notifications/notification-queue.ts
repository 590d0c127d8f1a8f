import { splitIntoBatches } from "../../batches";
import type { CompanyContext } from "../../http/context";
import type { NotificationMessage, Recipient } from "./notification-types";
import { insertNotifications } from "./notifications.repository";

/** The notifications commit with the caller's transaction; `deliverDueNotifications` then sends them. */
export async function queueIndividualNotifications(
  { transaction, now }: CompanyContext,
  notifications: { recipient: Recipient; message: NotificationMessage }[],
): Promise<void> {
  for (const batch of splitIntoBatches(notifications)) {
    await insertNotifications(
      transaction,
      batch.map(({ recipient, message }) => ({
        recipientType: recipient.type,
        recipientId: recipient.id,
        kind: message.kind,
        payload: JSON.stringify(message.payload),
        nextAttemptAt: now,
        createdAt: now,
      })),
    );
  }
}

/** Queues the same `message` for each of `recipients`. */
export function queueNotifications(
  context: CompanyContext,
  recipients: Recipient[],
  message: NotificationMessage,
): Promise<void> {
  return queueIndividualNotifications(
    context,
    recipients.map((recipient) => ({ recipient, message })),
  );
}
