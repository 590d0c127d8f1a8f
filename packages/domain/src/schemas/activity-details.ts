import { z } from "zod";
import { timestampSchema } from "./fields";

/** Each action is `<entityType>.<past-tense verb>`. */
export const ACTIVITY_ACTIONS = [
  "company.created",
  "company.updated",
  "company.plan_changed",
  "company.exported",
  "member.created",
  "member.updated",
  "member.joined",
  "member.invited",
  "member.deactivated",
  "member.reactivated",
  "member.account_deleted",
  "member.finance_access_changed",
  "member.cost_changed",
  "client.created",
  "client.updated",
  "client.joined",
  "client.invited",
  "client.deleted",
  "site.created",
  "site.updated",
  "site.archived",
  "site.restored",
  "site.price_changed",
  "shift.created",
  "shift.updated",
  "shift.reassigned",
  "shift.canceled",
  "shift.restored",
  "shift.series_extended",
  "shift.missed",
  "shift.checklist_updated",
  "shift.photos_added",
  "shift.photo_removed",
  "shift.rated",
  "shift.rating_acknowledged",
  "time_entry.clocked_in",
  "time_entry.clocked_out",
  "time_entry.break_started",
  "time_entry.break_ended",
  "time_entry.auto_closed",
  "time_entry.created",
  "time_entry.corrected",
  "time_entry.approved",
  "time_entry.voided",
  "time_entry.reviewed",
  "damage_report.created",
  "damage_report.resolved",
  "damage_report.reopened",
  "absence.created",
  "absence.updated",
  "absence.deleted",
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

const changedValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.array(z.string()),
  z.null(),
]);
export type ChangedValue = z.infer<typeof changedValueSchema>;

/** `before` and `after` are absent for a field whose content stays out of the log, such as access notes. */
const fieldChangeSchema = z.object({
  field: z.string(),
  before: changedValueSchema.optional(),
  after: changedValueSchema.optional(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Names are copied at the time of the event, so that the log still reads correctly after a rename. */
export const activityDetailsSchema = z.object({
  /** The company, member, client or site that the event is about. */
  name: z.string().optional(),
  /** The site of the shift, time entry or damage report. */
  siteName: z.string().optional(),
  shiftStart: timestampSchema.optional(),
  /** How many records one operation affected, when more than one. */
  recordCount: z.int().optional(),
  effectiveFrom: z.iso.date().optional(),
  changes: z.array(fieldChangeSchema).optional(),
  reason: z.string().optional(),
});
export type ActivityDetails = z.infer<typeof activityDetailsSchema>;
