import type { NotificationKind } from "@tidyshift/domain/schemas/notifications";
import type { Insertable, Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { NotificationPreference } from "../../db/schema.generated";
import type { Recipient } from "./notification-types";
import { selectManagerRecipients } from "./notifications.repository";

export function listPreferenceRows(
  database: Database,
  userId: string,
): Promise<Selectable<NotificationPreference>[]> {
  return database
    .selectFrom("notificationPreference")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
}

export async function upsertPreferenceRows(
  transaction: Transaction,
  rows: Insertable<NotificationPreference>[],
): Promise<void> {
  await transaction
    .insertInto("notificationPreference")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "recipientType", "kind"])
        .doUpdateSet((builder) => ({
          isEnabled: builder.ref("excluded.isEnabled"),
        })),
    )
    .execute();
}

/** The active owners and managers who have turned on a `kind` that is off by default. */
export function listOptedInManagers(
  transaction: Transaction,
  kind: NotificationKind,
): Promise<Recipient[]> {
  return selectManagerRecipients(transaction)
    .innerJoin(
      "notificationPreference as preference",
      "preference.userId",
      "member.authUserId",
    )
    .where("preference.recipientType", "=", "member")
    .where("preference.kind", "=", kind)
    .where("preference.isEnabled", "=", true)
    .execute();
}
