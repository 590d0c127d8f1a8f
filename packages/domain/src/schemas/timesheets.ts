import { z } from "zod";
import { absenceKindSchema } from "./absences";
import { timeEntryChangeSchema } from "./attendance";
import { idSchema, localDateSchema, timestampSchema } from "./fields";
import { searchQuerySchema } from "./pagination";
import { documentFormatSchema, reportRangeSchema } from "./reports";
import { timeEntrySchema } from "./time-entries";

export const timesheetListQuerySchema = reportRangeSchema.safeExtend(
  searchQuerySchema.shape,
);
export type TimesheetListQuery = z.infer<typeof timesheetListQuerySchema>;

export const timesheetExportQuerySchema = reportRangeSchema.safeExtend({
  format: documentFormatSchema,
});

const timesheetTotalsSchema = z.object({
  /** Without breaks, unless the company counts them as work. Never includes travel. */
  workedSeconds: z.int(),
  breakSeconds: z.int(),
  travelSeconds: z.int(),
  /** Night and Sunday time are parts of `workedSeconds`, and may overlap each other. */
  nightSeconds: z.int(),
  sundaySeconds: z.int(),
});
export type TimesheetTotals = z.infer<typeof timesheetTotalsSchema>;

const timesheetEntrySchema = timeEntrySchema
  .pick({
    id: true,
    shiftId: true,
    status: true,
    flags: true,
    needsReview: true,
    clockInAt: true,
    clockOutAt: true,
    breaks: true,
  })
  .extend({
    siteId: idSchema,
    siteName: z.string(),
    isManual: z.boolean(),
    /** A manager changed its times, breaks or status after it was created. */
    isCorrected: z.boolean(),
    /** Every change by a manager, with its reason, oldest first. */
    history: z.array(timeEntryChangeSchema),
  })
  .meta({ id: "TimesheetEntry" });
export type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;

/** The part of a closed, accepted entry that lies on one local date. Its travel is the way to it. */
const timesheetSegmentSchema = timesheetTotalsSchema.extend({
  start: timestampSchema,
  end: timestampSchema,
  entry: timesheetEntrySchema,
});

const timesheetDaySchema = timesheetTotalsSchema.extend({
  date: localDateSchema,
  /** Both are null on a day of absence without work. */
  start: timestampSchema.nullable(),
  end: timestampSchema.nullable(),
  absenceKind: absenceKindSchema.nullable(),
  segments: z.array(timesheetSegmentSchema),
});
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

const timesheetPeriodSchema = timesheetTotalsSchema.extend({
  from: localDateSchema,
  to: localDateSchema,
});
export type TimesheetPeriod = z.infer<typeof timesheetPeriodSchema>;

export const timesheetSummarySchema = z
  .object({
    memberId: idSchema,
    memberName: z.string(),
    active: z.boolean(),
    totals: timesheetTotalsSchema,
    workedDayCount: z.int(),
    /** Calendar days, weekends included. */
    absenceDayCount: z.int(),
    awaitingReviewCount: z.int(),
  })
  .meta({ id: "TimesheetSummary" });
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;

export const timesheetSchema = timesheetSummarySchema
  .extend({
    /** Pending entries, which are not counted, and flagged accepted ones, which are. */
    entriesAwaitingReview: z.array(timesheetEntrySchema),
    /** The running entry. It is counted from its clock-out. */
    openEntry: timesheetEntrySchema.nullable(),
    /** Oldest first. Only the dates with work or an absence, and only the weeks and months with such a date. */
    days: z.array(timesheetDaySchema),
    weeks: z.array(timesheetPeriodSchema),
    months: z.array(timesheetPeriodSchema),
    voidedEntries: z.array(timesheetEntrySchema),
  })
  .meta({ id: "Timesheet" });
export type Timesheet = z.infer<typeof timesheetSchema>;
