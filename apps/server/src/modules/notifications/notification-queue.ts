import type { CompanyContext } from "../../http/context";
import type { NotificationMessage, Recipient } from "./notification-types";
import { insertNotifications } from "./notifications.repository";

/** The notifications commit with the caller's transaction; `deliverDueNotifications` then sends them. */
export async function queueNotifications(
  { transaction, now }: CompanyContext,
  recipients: Recipient[],
  { kind, payload }: NotificationMessage,
): Promise<void> {
  if (recipients.length === 0) {
    return;
  }
  await insertNotifications(
    transaction,
    recipients.map((recipient) => ({
      recipientType: recipient.type,
      recipientId: recipient.id,
      kind,
      payload: JSON.stringify(payload),
      nextAttemptAt: now,
      createdAt: now,
    })),
  );
}
