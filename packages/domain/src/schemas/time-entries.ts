import { z } from "zod";
import {
  idSchema,
  longTextSchema,
  positionSchema,
  timestampSchema,
} from "./fields";

export const TIME_ENTRY_FLAGS = [
  "outside_fence",
  "no_location",
  "no_site_pin",
  "mock_location",
  "late",
  "schedule_conflict",
  "clock_out_outside_fence",
  "clock_skew",
  "device_time_rejected",
  "auto_closed",
  "manual",
] as const;
export type TimeEntryFlag = (typeof TIME_ENTRY_FLAGS)[number];

export const timeEntryStatusSchema = z.enum(["accepted", "pending", "voided"]);
export type TimeEntryStatus = z.infer<typeof timeEntryStatusSchema>;

export const deviceTimestampsSchema = z.object({
  occurredAt: timestampSchema,
  sentAt: timestampSchema,
  offlineQueued: z.boolean(),
});

export const clockInSchema = deviceTimestampsSchema.extend({
  id: idSchema,
  position: positionSchema.nullable(),
  reason: longTextSchema.optional(),
});
export type ClockInInput = z.infer<typeof clockInSchema>;

export const clockOutSchema = deviceTimestampsSchema.extend({
  position: positionSchema.nullable(),
  finishNote: longTextSchema.optional(),
});
export type ClockOutInput = z.infer<typeof clockOutSchema>;

export const startBreakSchema = deviceTimestampsSchema.extend({ id: idSchema });
export type StartBreakInput = z.infer<typeof startBreakSchema>;

const timeEntryBreakSchema = z.object({
  id: idSchema,
  startAt: timestampSchema,
  /** Null while the break runs. */
  endAt: timestampSchema.nullable(),
});
export type TimeEntryBreak = z.infer<typeof timeEntryBreakSchema>;

export const timeEntrySchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    memberId: idSchema,
    status: timeEntryStatusSchema,
    flags: z.array(z.enum(TIME_ENTRY_FLAGS)),
    clockInAt: timestampSchema,
    clockInLat: z.number().nullable(),
    clockInLng: z.number().nullable(),
    clockInAccuracyM: z.number().nullable(),
    clockInDistanceMeters: z.int().nullable(),
    reason: z.string().nullable(),
    clockOutAt: timestampSchema.nullable(),
    clockOutLat: z.number().nullable(),
    clockOutLng: z.number().nullable(),
    clockOutDistanceMeters: z.int().nullable(),
    proposedClockOutAt: timestampSchema.nullable(),
    finishNote: z.string().nullable(),
    outsideFence: z.boolean(),
    offlineQueued: z.boolean(),
    editedBy: idSchema.nullable(),
    editReason: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    /** True if the entry is pending, or is accepted with a flag that no manager has reviewed. */
    needsReview: z.boolean(),
    /** Oldest first. */
    breaks: z.array(timeEntryBreakSchema),
    /** The total of the finished breaks. */
    breakSeconds: z.int(),
  })
  .meta({ id: "TimeEntry" });
export type TimeEntry = z.infer<typeof timeEntrySchema>;
