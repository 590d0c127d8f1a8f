import type {
  NotificationKind,
  NotificationPreferences,
  UpdateNotificationPreferencesInput,
} from "@tidyshift/domain/schemas/notifications";
import type { Database } from "../../db/database";
import type { UserContext } from "../../http/context";
import { RECIPIENT_TYPES, type Recipient } from "./notification-types";
import {
  listPreferenceRows,
  upsertPreferenceRows,
} from "./preferences.repository";

const DEFAULT_PREFERENCES: NotificationPreferences = {
  member: {
    shift_assigned: true,
    shift_changed: true,
    cleaning_finished: false,
    damage_reported: true,
    late_clock_in: true,
    sick_reported: true,
  },
  client: { cleaning_finished: true, damage_reported: true },
};

export async function getNotificationPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreferences> {
  const preferences = structuredClone(DEFAULT_PREFERENCES);
  for (const row of await listPreferenceRows(database, userId)) {
    Object.assign(preferences[row.recipientType], {
      [row.kind]: row.isEnabled,
    });
  }
  return preferences;
}

export async function updateNotificationPreferences(
  { transaction, user }: UserContext,
  input: UpdateNotificationPreferencesInput,
): Promise<NotificationPreferences> {
  const rows = RECIPIENT_TYPES.flatMap((recipientType) =>
    Object.entries(input[recipientType] ?? {}).map(([kind, isEnabled]) => ({
      userId: user.id,
      recipientType,
      kind: kind as NotificationKind,
      isEnabled,
    })),
  );
  if (rows.length > 0) {
    await upsertPreferenceRows(transaction, rows);
  }
  return getNotificationPreferences(transaction, user.id);
}

/** `userId` is null until the recipient joins. A client is notified without joining; a member is not. */
export async function isNoticeEnabled(
  database: Database,
  recipient: { type: Recipient["type"]; userId: string | null },
  kind: NotificationKind,
): Promise<boolean> {
  if (recipient.userId === null) {
    return recipient.type === "client";
  }
  const preferences = await getNotificationPreferences(
    database,
    recipient.userId,
  );
  const isEnabledByKind: Partial<Record<NotificationKind, boolean>> =
    preferences[recipient.type];
  return isEnabledByKind[kind] === true;
}
