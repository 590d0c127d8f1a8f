import { z } from "zod";
import { MAX_SERIES_MONTHS } from "../limits";
import { addMonths, type DateRange } from "../rules/calendar";
import { dateRangeSchema, idSchema, localDateSchema } from "./fields";
import { pageQuerySchema } from "./pagination";
import { reportRule } from "./validation-rules";

/** A shift that is running overnight started yesterday, so a cleaner's sick report may too. */
export const MAX_SICK_REPORT_BACKDATING_DAYS = 1;

export const absenceKindSchema = z.enum(["sick", "vacation", "other"]);
export type AbsenceKind = z.infer<typeof absenceKindSchema>;

export function isWithinMaxAbsenceLength({ from, to }: DateRange): boolean {
  return to < addMonths(from, MAX_SERIES_MONTHS);
}

export const createAbsenceSchema = dateRangeSchema
  .safeExtend({ id: idSchema, memberId: idSchema, kind: absenceKindSchema })
  .refine(isWithinMaxAbsenceLength, reportRule("range_too_long", "to"));
export type CreateAbsenceInput = z.infer<typeof createAbsenceSchema>;

export const updateAbsenceSchema = z
  .object({
    from: localDateSchema,
    to: localDateSchema,
    kind: absenceKindSchema,
  })
  .partial();
export type UpdateAbsenceInput = z.infer<typeof updateAbsenceSchema>;

export const absenceQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  /** Omits the absences that end before this date. */
  from: localDateSchema.optional(),
});
export type AbsenceQuery = z.infer<typeof absenceQuerySchema>;

export const absenceSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    kind: absenceKindSchema,
    from: z.iso.date(),
    to: z.iso.date(),
    /** The member's shifts within the absence that are not over, canceled or clocked in to. */
    uncoveredShiftCount: z.int(),
  })
  .meta({ id: "Absence" });
export type Absence = z.infer<typeof absenceSchema>;
