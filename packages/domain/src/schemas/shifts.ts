import { z } from "zod";
import { MAX_CLEANERS_PER_SHIFT, MAX_SHIFT_HOURS } from "../limits";
import { getSecondsBetween, HOUR_SECONDS } from "../rules/instants";
import {
  dateRangeSchema,
  idSchema,
  instantSchema,
  timestampSchema,
} from "./fields";
import { pageQuerySchema } from "./pagination";
import { siteSummarySchema } from "./sites";
import { timeEntrySchema } from "./time-entries";
import { reportRule } from "./validation-rules";

const shiftStatusSchema = z.enum([
  "scheduled",
  "in_progress",
  "completed",
  "missed",
  "canceled",
]);
export type ShiftStatus = z.infer<typeof shiftStatusSchema>;

export const cleanerIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_CLEANERS_PER_SHIFT)
  .refine(
    (ids) => new Set(ids).size === ids.length,
    reportRule("duplicate_value"),
  );

export const createShiftSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    cleanerIds: cleanerIdsSchema,
    start: instantSchema,
    end: instantSchema,
  })
  .refine(
    ({ start, end }) => getSecondsBetween(start, end) >= 1,
    reportRule("end_not_after_start", "end"),
  )
  .refine(
    ({ start, end }) =>
      getSecondsBetween(start, end) <= MAX_SHIFT_HOURS * HOUR_SECONDS,
    reportRule("shift_too_long", "end"),
  );
export type CreateShiftInput = z.infer<typeof createShiftSchema>;

export const shiftQuerySchema = dateRangeSchema.safeExtend({
  ...pageQuerySchema.shape,
  siteId: idSchema.optional(),
  cleanerId: idSchema.optional(),
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const shiftSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    site: siteSummarySchema,
    cleanerIds: z.array(idSchema),
    /** `name` is absent for a cleaner, who sees first names only. */
    cleaners: z.array(
      z.object({
        id: idSchema,
        firstName: z.string(),
        name: z.string().optional(),
      }),
    ),
    start: timestampSchema,
    end: timestampSchema,
    recurrenceId: idSchema.nullable(),
    status: shiftStatusSchema,
    completedAt: timestampSchema.nullable(),
    finishNote: z.string().nullable(),
    /** Null unless a finish notice was queued. `sentAt` is null until it is delivered. */
    finishNotice: z.object({ sentAt: timestampSchema.nullable() }).nullable(),
    /** The caller's own time entries, oldest first. */
    ownTimeEntries: z.array(timeEntrySchema),
  })
  .meta({ id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;

/** The `details` of a `shift_overlap` error: the cleaner and their other shift. */
export const shiftOverlapDetailsSchema = z.object({
  memberId: idSchema,
  memberName: z.string(),
  shiftId: idSchema,
  siteName: z.string(),
  start: timestampSchema,
  end: timestampSchema,
});
export type ShiftOverlapDetails = z.infer<typeof shiftOverlapDetailsSchema>;
