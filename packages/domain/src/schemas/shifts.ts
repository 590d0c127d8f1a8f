import { z } from "zod";
import { MAX_CLEANERS_PER_SHIFT, MAX_SHIFT_HOURS } from "../limits";
import { hasNoDuplicates } from "../rules/aggregates";
import {
  getSecondsBetween,
  HOUR_SECONDS,
  type Instant,
} from "../rules/instants";
import {
  dateRangeSchema,
  idSchema,
  instantSchema,
  timestampSchema,
} from "./fields";
import { pageQuerySchema } from "./pagination";
import { proofOfServiceSchema, shiftRatingSchema } from "./proof-of-service";
import { recurrenceInputSchema, recurrenceRuleSchema } from "./recurrence";
import { siteSummarySchema } from "./sites";
import { timeEntrySchema } from "./time-entries";
import { reportRule } from "./validation-rules";

export const shiftStatusSchema = z.enum([
  "scheduled",
  "in_progress",
  "completed",
  "missed",
  "canceled",
]);
export type ShiftStatus = z.infer<typeof shiftStatusSchema>;

const optionalCleanerIdsSchema = z
  .array(idSchema)
  .max(MAX_CLEANERS_PER_SHIFT)
  .refine(hasNoDuplicates, reportRule("duplicate_value"));
const cleanerIdsSchema = optionalCleanerIdsSchema.min(1);

interface ShiftTimes {
  start: Instant;
  end: Instant;
}

export function isEndAfterStart({ start, end }: ShiftTimes): boolean {
  return getSecondsBetween(start, end) >= 1;
}

export function isWithinMaxDuration({ start, end }: ShiftTimes): boolean {
  return getSecondsBetween(start, end) <= MAX_SHIFT_HOURS * HOUR_SECONDS;
}

export const shiftTimesSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(isEndAfterStart, reportRule("end_not_after_start", "end"))
  .refine(isWithinMaxDuration, reportRule("shift_too_long", "end"));

export const createShiftSchema = shiftTimesSchema.safeExtend({
  id: idSchema,
  siteId: idSchema,
  cleanerIds: cleanerIdsSchema,
  recurrence: recurrenceInputSchema.optional(),
});
export type CreateShiftInput = z.infer<typeof createShiftSchema>;

export const updateShiftSchema = z
  .object({
    siteId: idSchema,
    /** An empty list leaves the shift unassigned. */
    cleanerIds: optionalCleanerIdsSchema,
    start: instantSchema,
    end: instantSchema,
    recurrence: recurrenceInputSchema.partial(),
  })
  .partial();
export type UpdateShiftInput = z.infer<typeof updateShiftSchema>;

export const shiftScopeQuerySchema = z.object({
  scope: z.enum(["single", "future"]).default("single"),
});
export type ShiftScope = z.infer<typeof shiftScopeQuerySchema>["scope"];

export const shiftQuerySchema = dateRangeSchema.safeExtend({
  ...pageQuerySchema.shape,
  siteId: idSchema.optional(),
  cleanerId: idSchema.optional(),
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const shiftCleanerSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  name: z.string(),
  state: z.enum([
    "scheduled",
    "late",
    "on_site",
    "done",
    "missed",
    "absent",
    "canceled",
  ]),
});
export type ShiftCleaner = z.infer<typeof shiftCleanerSchema>;
export type CleanerState = ShiftCleaner["state"];

export const shiftSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    site: siteSummarySchema,
    cleanerIds: z.array(idSchema),
    /** `name` and `state` are absent for a cleaner, who sees first names only. */
    cleaners: z.array(shiftCleanerSchema.partial({ name: true, state: true })),
    start: timestampSchema,
    end: timestampSchema,
    recurrenceId: idSchema.nullable(),
    recurrence: recurrenceRuleSchema.nullable(),
    status: shiftStatusSchema,
    completedAt: timestampSchema.nullable(),
    finishNote: z.string().nullable(),
    ...proofOfServiceSchema.shape,
    /** The client's rating. Absent for a cleaner. */
    rating: shiftRatingSchema.nullish(),
    /** Null unless a finish notice was queued. `sentAt` is null until it is delivered. */
    finishNotice: z.object({ sentAt: timestampSchema.nullable() }).nullable(),
    /** The caller's own time entries, oldest first. */
    ownTimeEntries: z.array(timeEntrySchema),
  })
  .meta({ id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;

export const changedShiftSchema = shiftSchema
  .extend({
    /** The shifts that the operation added, changed or removed. */
    changedCount: z.int(),
    /** The occurrences that the operation left as they were, such as started ones. */
    skippedCount: z.int(),
  })
  .meta({ id: "ChangedShift" });
export type ChangedShift = z.infer<typeof changedShiftSchema>;

/** The `details` of a `shift_overlap` error: the cleaner and their other shift. */
export const shiftOverlapDetailsSchema = z.object({
  memberId: idSchema,
  memberName: z.string(),
  shiftId: idSchema,
  siteName: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  /** The length of the overlap with that shift. */
  overlapSeconds: z.int(),
  /** Every cleaner who has an overlap on any date. */
  memberIds: z.array(idSchema),
  /** How many of the `shiftCount` requested shifts overlap another. */
  conflictCount: z.int(),
  shiftCount: z.int(),
  /** The earliest later times of the first requested shift at which all cleaners are free on all dates. */
  nextFreeTime: z
    .object({ start: timestampSchema, end: timestampSchema })
    .nullable(),
});
export type ShiftOverlapDetails = z.infer<typeof shiftOverlapDetailsSchema>;
