import { z } from "zod";
import { MAX_BREAKS_PER_ENTRY, MAX_REPORT_MONTHS } from "../limits";
import { hasNoDuplicates } from "../rules/aggregates";
import { addMonths } from "../rules/calendar";
import {
  idSchema,
  instantSchema,
  localDateSchema,
  longTextSchema,
  timestampSchema,
} from "./fields";
import { createPageSchema, searchQuerySchema } from "./pagination";
import { siteSummarySchema } from "./sites";
import { timeEntrySchema, timeEntryStatusSchema } from "./time-entries";
import { reportRule } from "./validation-rules";

const editReasonSchema = longTextSchema.min(1);

export const createTimeEntrySchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  memberId: idSchema,
  clockInAt: instantSchema,
  clockOutAt: instantSchema,
  editReason: editReasonSchema,
});
export type CreateTimeEntryInput = z.infer<typeof createTimeEntrySchema>;

export const correctTimeEntrySchema = z.object({
  clockInAt: instantSchema.optional(),
  clockOutAt: instantSchema.optional(),
  status: timeEntryStatusSchema.exclude(["pending"]).optional(),
  /** Replaces all breaks of the entry. */
  breaks: z
    .array(
      z.object({
        id: idSchema,
        startAt: instantSchema,
        endAt: instantSchema.nullable(),
      }),
    )
    .max(MAX_BREAKS_PER_ENTRY)
    .refine(
      (breaks) => hasNoDuplicates(breaks.map(({ id }) => id)),
      reportRule("duplicate_value"),
    )
    .optional(),
  editReason: editReasonSchema,
});
export type CorrectTimeEntryInput = z.infer<typeof correctTimeEntrySchema>;

export const attendanceQuerySchema = searchQuerySchema
  .extend({
    /** The local dates of the clock-in. Optional with `shiftId` or the filter `needs_review`. */
    from: localDateSchema.optional(),
    to: localDateSchema.optional(),
    /** `needs_review` ignores `from` and `to`. */
    filter: z.enum(["all", "flagged", "needs_review"]).default("all"),
    shiftId: idSchema.optional(),
    memberId: idSchema.optional(),
    siteId: idSchema.optional(),
  })
  .refine(
    ({ from, to, shiftId, filter }) =>
      from ?? (!to && (shiftId ?? filter === "needs_review")),
    reportRule("required", "from"),
  )
  .refine(({ from, to }) => !from || to, reportRule("required", "to"))
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    reportRule("end_before_start", "to"),
  )
  .refine(
    ({ from, to }) => !from || !to || to <= addMonths(from, MAX_REPORT_MONTHS),
    reportRule("range_too_long", "to"),
  );
export type AttendanceQuery = z.infer<typeof attendanceQuerySchema>;

const attendanceEntrySchema = timeEntrySchema
  .extend({
    memberName: z.string(),
    site: siteSummarySchema,
    shiftStart: timestampSchema,
    shiftEnd: timestampSchema,
    /** Without breaks, unless the company counts them as work. Null while the entry is open. */
    workedSeconds: z.int().nullable(),
  })
  .meta({ id: "AttendanceEntry" });
export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;

export const attendancePageSchema = createPageSchema(
  attendanceEntrySchema,
).extend({
  /** How many entries each value of `filter` lists. */
  counts: z.object({ all: z.int(), flagged: z.int(), needsReview: z.int() }),
});
export type AttendancePage = z.infer<typeof attendancePageSchema>;

const timeEntrySnapshotSchema = timeEntrySchema.pick({
  status: true,
  clockInAt: true,
  clockOutAt: true,
  breaks: true,
  breakSeconds: true,
});
export type TimeEntrySnapshot = z.infer<typeof timeEntrySnapshotSchema>;

export const timeEntryChangeSchema = z.object({
  id: z.string(),
  changedBy: idSchema,
  /** The first name only, if the caller is a cleaner. */
  changedByName: z.string(),
  changedAt: timestampSchema,
  reason: z.string(),
  /** Null for the creation of a manual entry. */
  before: timeEntrySnapshotSchema.nullable(),
  after: timeEntrySnapshotSchema,
});
export type TimeEntryChange = z.infer<typeof timeEntryChangeSchema>;

export const timeEntryDetailSchema = attendanceEntrySchema
  .extend({
    /** Every change by a manager, oldest first. */
    history: z.array(timeEntryChangeSchema),
  })
  .meta({ id: "TimeEntryDetail" });
export type TimeEntryDetail = z.infer<typeof timeEntryDetailSchema>;

/** The `details` of an `entry_overlap` error: the member's other entry. */
export const entryOverlapDetailsSchema = z.object({
  timeEntryId: idSchema,
  memberName: z.string(),
  siteName: z.string(),
  clockInAt: timestampSchema,
  clockOutAt: timestampSchema.nullable(),
});
export type EntryOverlapDetails = z.infer<typeof entryOverlapDetailsSchema>;
