import { z } from "zod";
import { MAX_INTERVAL_WEEKS } from "../limits";
import { hasNoDuplicates } from "../rules/aggregates";
import { localDateSchema, localTimeSchema } from "./fields";
import { reportRule } from "./validation-rules";

const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .refine(hasNoDuplicates, reportRule("duplicate_value"))
  .overwrite((weekdays) => [...weekdays].sort());

export const recurrenceInputSchema = z.object({
  weekdays: weekdaysSchema,
  untilDate: localDateSchema,
  intervalWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS).optional(),
});
export type RecurrenceInput = z.infer<typeof recurrenceInputSchema>;

export const extendSeriesSchema = recurrenceInputSchema.pick({
  untilDate: true,
});

/** The current rule of a series. Occurrences before `startDate` followed an earlier one. */
export const recurrenceRuleSchema = z
  .object({
    weekdays: z.array(z.int()),
    intervalWeeks: z.int(),
    startDate: z.iso.date(),
    untilDate: z.iso.date(),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
  })
  .meta({ id: "RecurrenceRule" });
export type RecurrenceRule = z.infer<typeof recurrenceRuleSchema>;
