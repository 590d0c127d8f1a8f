import type { Language } from "@tidyshift/domain/languages";
import {
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import type { Database, Transaction } from "../../db/database";
import type {
  DB,
  DeliveryStatus,
  Notification,
} from "../../db/schema.generated";
import type { NotificationMessage, Recipient } from "./notification-types";

export interface ClaimedNotification {
  id: string;
  companyId: string;
  /** Includes the attempt that is about to be made. */
  attemptCount: number;
  /** `failed` if this attempt is a retry. */
  deliveryStatus: DeliveryStatus;
  isEmailFallback: boolean;
  createdAt: Date;
  recipient: Recipient;
  message: NotificationMessage;
}

export interface RecipientDetails extends Recipient {
  name: string;
  email: string;
  language: Language;
  /** Null until the recipient has joined. */
  userId: string | null;
}

export interface ClaimOptions {
  now: Date;
  /** Other processes skip the claimed rows until then, and take them over if this process dies. */
  claimedUntil: Date;
  limit: number;
}

export async function insertNotifications(
  transaction: Transaction,
  notifications: Insertable<Notification>[],
): Promise<void> {
  await transaction.insertInto("notification").values(notifications).execute();
}

export function claimDueNotifications(
  database: Database,
  { now, claimedUntil, limit }: ClaimOptions,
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
      "deliveryStatus",
      "isEmailFallback",
      "createdAt",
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

export function lockNotification(
  transaction: Transaction,
  notificationId: string,
): Promise<{ attemptCount: number; isPushConfirmed: boolean } | undefined> {
  return transaction
    .selectFrom("notification")
    .select(["attemptCount", "isPushConfirmed"])
    .where("id", "=", notificationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined if the recipient has lost access since the notification was queued. */
export async function findRecipientDetails(
  transaction: Transaction,
  companyId: string,
  recipient: Recipient,
): Promise<RecipientDetails | undefined> {
  const query =
    recipient.type === "member"
      ? transaction
          .selectFrom("member")
          .select(["name", "email", "language", "authUserId as userId"])
          .where("companyId", "=", companyId)
          .where("id", "=", recipient.id)
          .where("deactivatedAt", "is", null)
      : transaction
          .selectFrom("client")
          .select([
            "name",
            "contactEmail as email",
            "language",
            "portalUserId as userId",
          ])
          .where("companyId", "=", companyId)
          .where("id", "=", recipient.id)
          .where("portalEnabled", "=", true);
  const row = await query.executeTakeFirst();
  return row && { ...recipient, ...row };
}

export function selectManagerRecipients(
  transaction: Transaction,
): SelectQueryBuilder<DB, "member", Recipient> {
  return transaction
    .selectFrom("member")
    .select([sql.lit<Recipient["type"]>("member").as("type"), "member.id"])
    .where("member.role", "!=", "cleaner")
    .where("member.deactivatedAt", "is", null);
}

/** The active owners and managers. */
export function listManagerRecipients(
  transaction: Transaction,
): Promise<Recipient[]> {
  return selectManagerRecipients(transaction).execute();
}
