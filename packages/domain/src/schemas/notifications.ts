import { z } from "zod";
import { idSchema } from "./fields";

const memberPreferencesSchema = z.object({
  shift_assigned: z.boolean(),
  shift_changed: z.boolean(),
  cleaning_finished: z.boolean(),
  damage_reported: z.boolean(),
  late_clock_in: z.boolean(),
  sick_reported: z.boolean(),
});
const clientPreferencesSchema = memberPreferencesSchema.pick({
  cleaning_finished: true,
  damage_reported: true,
});

const notificationKindSchema = memberPreferencesSchema.keyof();
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** One user can be a member of one company and a client of another, so each recipient type has its own switches. */
export const notificationPreferencesSchema = z
  .object({
    member: memberPreferencesSchema,
    client: clientPreferencesSchema,
  })
  .meta({ id: "NotificationPreferences" });
export type NotificationPreferences = z.infer<
  typeof notificationPreferencesSchema
>;

export const updateNotificationPreferencesSchema = z.strictObject({
  member: memberPreferencesSchema.partial().strict().optional(),
  client: clientPreferencesSchema.partial().strict().optional(),
});
export type UpdateNotificationPreferencesInput = z.infer<
  typeof updateNotificationPreferencesSchema
>;

/** The Android notification channel that the app creates and each push message names. */
export const PUSH_CHANNEL_ID = "default";

export const pushDeviceSchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
});

/** The `data` of a push message, from which the app opens the right screen. */
export const pushDataSchema = z.object({
  kind: notificationKindSchema,
  companyId: idSchema,
  shiftId: idSchema.optional(),
  damageReportId: idSchema.optional(),
  absenceId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
