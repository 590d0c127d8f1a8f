import { z } from "zod";
import { countDays } from "../rules/calendar";
import { absenceKindSchema } from "./absences";
import { dateRangeSchema, idSchema, timestampSchema } from "./fields";
import { searchQuerySchema } from "./pagination";
import {
  shiftCleanerSchema,
  shiftStatusSchema,
  shiftTimesSchema,
} from "./shifts";

const MAX_SCHEDULE_DAYS = 7;

export const scheduleRangeSchema = dateRangeSchema.refine(
  (range) => countDays(range) <= MAX_SCHEDULE_DAYS,
  {
    path: ["to"],
    error: `must give a range of at most ${MAX_SCHEDULE_DAYS} days`,
  },
);

export const scheduleQuerySchema = scheduleRangeSchema.safeExtend(
  searchQuerySchema.shape,
);
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

/** Paged by shift, so the range may have any length. */
export const unassignedShiftQuerySchema = dateRangeSchema.safeExtend(
  searchQuerySchema.shape,
);

export const availabilityQuerySchema = shiftTimesSchema.safeExtend({
  ...searchQuerySchema.shape,
  /** The shift being edited, which makes nobody busy. */
  excludeShiftId: idSchema.optional(),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const shiftReferenceSchema = z.object({
  shiftId: idSchema,
  siteName: z.string(),
  start: timestampSchema,
  end: timestampSchema,
});
export type ShiftReference = z.infer<typeof shiftReferenceSchema>;

export const scheduleBlockSchema = shiftReferenceSchema
  .extend({
    siteId: idSchema,
    /** The local start date. It is before the range for a shift that runs into it overnight. */
    date: z.iso.date(),
    status: shiftStatusSchema,
    recurrenceId: idSchema.nullable(),
    cleaners: z.array(shiftCleanerSchema),
  })
  .meta({ id: "ScheduleBlock" });
export type ScheduleBlock = z.infer<typeof scheduleBlockSchema>;

const absencePeriodSchema = z.object({
  id: idSchema,
  kind: absenceKindSchema,
  from: z.iso.date(),
  to: z.iso.date(),
});
export type AbsencePeriod = z.infer<typeof absencePeriodSchema>;

const scheduleMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  firstName: z.string(),
  weeklyLimitSeconds: z.int().nullable(),
  absences: z.array(absencePeriodSchema),
});
export type ScheduleMember = z.infer<typeof scheduleMemberSchema>;

const scheduleRowShape = {
  /** The length of the shifts that start in the range and are not canceled. */
  plannedSeconds: z.int(),
  blocks: z.array(scheduleBlockSchema),
};

export const cleanerScheduleSchema = scheduleMemberSchema
  .extend({ active: z.boolean(), ...scheduleRowShape })
  .meta({ id: "CleanerSchedule" });
export type CleanerSchedule = z.infer<typeof cleanerScheduleSchema>;

export const siteScheduleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    archived: z.boolean(),
    ...scheduleRowShape,
  })
  .meta({ id: "SiteSchedule" });
export type SiteSchedule = z.infer<typeof siteScheduleSchema>;

/** The counts omit canceled shifts. */
const scheduleDaySchema = z.object({
  date: z.iso.date(),
  shiftCount: z.int(),
  unassignedCount: z.int(),
});
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;

export const scheduleSummarySchema = z
  .object({ days: z.array(scheduleDaySchema) })
  .meta({ id: "ScheduleSummary" });
export type ScheduleSummary = z.infer<typeof scheduleSummarySchema>;

export const memberAvailabilitySchema = scheduleMemberSchema
  .extend({
    /** The length of the member's other shifts in the ISO week of the interval's start. */
    weekPlannedSeconds: z.int(),
    overlappingShifts: z.array(shiftReferenceSchema),
  })
  .meta({ id: "MemberAvailability" });
export type MemberAvailability = z.infer<typeof memberAvailabilitySchema>;
