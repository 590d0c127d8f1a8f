import type { Language } from "@tidyshift/domain/languages";
import { sql, type Insertable, type Updateable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Notification } from "../../db/schema.generated";
import type { NotificationMessage, Recipient } from "./notification-types";

export interface ClaimedNotification {
  id: string;
  companyId: string;
  /** Includes the attempt that is about to be made. */
  attemptCount: number;
  recipient: Recipient;
  message: NotificationMessage;
}

export async function insertNotifications(
  transaction: Transaction,
  notifications: Insertable<Notification>[],
): Promise<void> {
  await transaction.insertInto("notification").values(notifications).execute();
}

/** Other processes skip the claimed rows until `claimedUntil`, and take them over if this process dies. */
export function claimDueNotifications(
  database: Database,
  {
    now,
    claimedUntil,
    limit,
  }: { now: Date; claimedUntil: Date; limit: number },
): Promise<ClaimedNotification[]> {
  return database
    .with("due", (query) =>
      query
        .selectFrom("notification")
        .select("id")
        .where("nextAttemptAt", "<=", now)
        .orderBy("nextAttemptAt")
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable("notification")
    .from("due")
    .set({ attemptCount: sql`attempt_count + 1`, nextAttemptAt: claimedUntil })
    .whereRef("notification.id", "=", "due.id")
    .returning([
      "notification.id",
      "companyId",
      "attemptCount",
      sql<Recipient>`jsonb_build_object('type', recipient_type, 'id', recipient_id)`.as(
        "recipient",
      ),
      sql<NotificationMessage>`jsonb_build_object('kind', kind, 'payload', payload)`.as(
        "message",
      ),
    ])
    .execute();
}

export async function updateNotification(
  database: Database,
  notificationId: string,
  changes: Updateable<Notification>,
): Promise<void> {
  await database
    .updateTable("notification")
    .set(changes)
    .where("id", "=", notificationId)
    .execute();
}

export async function deleteNotification(
  database: Database,
  notificationId: string,
): Promise<void> {
  await database
    .deleteFrom("notification")
    .where("id", "=", notificationId)
    .execute();
}

/** Returns undefined if the recipient has lost access since the notification was queued. */
export function findRecipientAddress(
  transaction: Transaction,
  recipient: Recipient,
): Promise<{ email: string; language: Language } | undefined> {
  if (recipient.type === "member") {
    return transaction
      .selectFrom("member")
      .select(["email", "language"])
      .where("id", "=", recipient.id)
      .where("deactivatedAt", "is", null)
      .executeTakeFirst();
  }
  return transaction
    .selectFrom("client")
    .select(["contactEmail as email", "language"])
    .where("id", "=", recipient.id)
    .where("portalEnabled", "=", true)
    .executeTakeFirst();
}

/** The active owners and managers. */
export async function listManagerRecipients(
  transaction: Transaction,
): Promise<Recipient[]> {
  const members = await transaction
    .selectFrom("member")
    .select("id")
    .where("role", "!=", "cleaner")
    .where("deactivatedAt", "is", null)
    .execute();
  return members.map(({ id }) => ({ type: "member", id }));
}
