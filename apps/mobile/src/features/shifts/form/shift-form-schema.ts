import { MAX_CLEANERS_PER_SHIFT } from "@tidyshift/domain/limits";
import { findUntilDateViolation } from "@tidyshift/domain/rules/recurrence";
import { toShiftInterval } from "@tidyshift/domain/rules/shift-times";
import {
  localDateSchema,
  localTimeSchema,
} from "@tidyshift/domain/schemas/fields";
import { isWithinMaxDuration } from "@tidyshift/domain/schemas/shifts";
import {
  reportRule,
  type ValidationRule,
} from "@tidyshift/domain/schemas/validation-rules";
import { z } from "zod";
import {
  countPlannedShifts,
  isRepeatRuleEdited,
  type ShiftFormValues,
} from "./shift-form-values";

const valuesSchema = z.object({
  site: z.object({ id: z.string(), name: z.string() }).nullable(),
  cleaners: z
    .array(z.object({ id: z.string(), firstName: z.string() }))
    .max(MAX_CLEANERS_PER_SHIFT),
  date: localDateSchema,
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  isRepeating: z.boolean(),
  weekdays: z.array(z.int()),
  intervalWeeks: z.int(),
  untilDate: z.string(),
});

/** A saved shift may be left unassigned, and its repeat rule is checked only if it was edited. */
export function createShiftFormSchema(
  initial: ShiftFormValues,
  isNew: boolean,
  timezone: string,
): z.ZodType<ShiftFormValues, ShiftFormValues> {
  return valuesSchema.superRefine((values, context) => {
    function reportViolation(
      rule: ValidationRule,
      fieldName: keyof ShiftFormValues,
    ): void {
      context.addIssue({ code: "custom", ...reportRule(rule, fieldName) });
    }
    function reportEmptyList(fieldName: keyof ShiftFormValues): void {
      context.addIssue({
        code: "too_small",
        origin: "array",
        minimum: 1,
        path: [fieldName],
      });
    }

    if (values.site === null) {
      reportViolation("required", "site");
    }
    if (isNew && values.cleaners.length === 0) {
      reportEmptyList("cleaners");
    }
    if (!isWithinMaxDuration(toShiftInterval(values, timezone))) {
      reportViolation("shift_too_long", "endTime");
    }

    const hasNewRule =
      values.isRepeating && isRepeatRuleEdited(initial, values);
    if (hasNewRule && values.weekdays.length === 0) {
      reportEmptyList("weekdays");
    } else if (hasNewRule && countPlannedShifts(values) === 0) {
      reportViolation(
        findUntilDateViolation(values.date, values.untilDate) ??
          "no_occurrence",
        "untilDate",
      );
    }
  });
}
