import { MAX_CLEANERS_PER_SHIFT } from "@tidyshift/domain/limits";
import {
  addMonths,
  getIsoWeekday,
  toLocalDate,
  toLocalTime,
} from "@tidyshift/domain/rules/calendar";
import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import {
  findUntilDateViolation,
  listOccurrenceDates,
  replaceWeekday,
} from "@tidyshift/domain/rules/recurrence";
import { toShiftInterval } from "@tidyshift/domain/rules/shift-times";
import {
  localDateSchema,
  localTimeSchema,
} from "@tidyshift/domain/schemas/fields";
import {
  isWithinMaxDuration,
  type Shift,
} from "@tidyshift/domain/schemas/shifts";
import {
  reportRule,
  type ValidationRule,
} from "@tidyshift/domain/schemas/validation-rules";
import { z } from "zod";
import { addToLocalTime, toLocalShiftTimes } from "../local-times";

const DEFAULT_START_TIME = "08:00";
const LAST_FULL_HOUR = "23:00";
const DEFAULT_DURATION_SECONDS = 2 * HOUR_SECONDS;
const DEFAULT_SERIES_MONTHS = 3;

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

export type ShiftFormValues = z.infer<typeof valuesSchema>;
export type ShiftPrefill = Partial<
  Pick<ShiftFormValues, "site" | "cleaners" | "date" | "startTime">
>;

export function getDefaultUntilDate(date: string): string {
  return addMonths(date, DEFAULT_SERIES_MONTHS);
}

function getNextFullHour(localTime: string): string {
  const fullHour = `${localTime.slice(0, 2)}:00`;
  return fullHour === LAST_FULL_HOUR
    ? fullHour
    : addToLocalTime(fullHour, HOUR_SECONDS);
}

export function buildNewShiftValues(
  prefill: ShiftPrefill,
  now: Date,
  timezone: string,
): ShiftFormValues {
  const today = toLocalDate(now, timezone);
  const { site = null, cleaners = [], date = today } = prefill;
  const startTime =
    prefill.startTime ??
    (date === today
      ? getNextFullHour(toLocalTime(now, timezone))
      : DEFAULT_START_TIME);

  return {
    site,
    cleaners,
    date,
    startTime,
    endTime: addToLocalTime(startTime, DEFAULT_DURATION_SECONDS),
    isRepeating: false,
    weekdays: [getIsoWeekday(date)],
    intervalWeeks: 1,
    untilDate: getDefaultUntilDate(date),
  };
}

export function buildSavedShiftValues(
  shift: Shift,
  timezone: string,
): ShiftFormValues {
  const { site, cleaners, recurrence } = shift;
  const times = toLocalShiftTimes(shift, timezone);

  return {
    site: { id: site.id, name: site.name },
    cleaners: cleaners.map(({ id, firstName }) => ({ id, firstName })),
    ...times,
    isRepeating: recurrence !== null,
    weekdays: recurrence?.weekdays ?? [],
    intervalWeeks: recurrence?.intervalWeeks ?? 1,
    untilDate: recurrence?.untilDate ?? times.date,
  };
}

/** The weekdays that follow from moving the shift to `date`, unless the user chooses others. */
export function getImpliedWeekdays(
  initial: ShiftFormValues,
  date: string,
): number[] {
  return date === initial.date
    ? initial.weekdays
    : replaceWeekday(initial.weekdays, initial.date, date);
}

export function hasCustomWeekdays(
  initial: ShiftFormValues,
  values: ShiftFormValues,
): boolean {
  return (
    values.weekdays.join() !== getImpliedWeekdays(initial, values.date).join()
  );
}

export function isRepeatRuleEdited(
  initial: ShiftFormValues,
  values: ShiftFormValues,
): boolean {
  return (
    hasCustomWeekdays(initial, values) ||
    values.intervalWeeks !== initial.intervalWeeks ||
    values.untilDate !== initial.untilDate
  );
}

/** Returns 0 while the repeat rule is invalid. */
export function countPlannedShifts(values: ShiftFormValues): number {
  if (!values.isRepeating) {
    return 1;
  }
  return findUntilDateViolation(values.date, values.untilDate) === null
    ? listOccurrenceDates({ ...values, startDate: values.date }).length
    : 0;
}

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
      values.isRepeating && (isNew || isRepeatRuleEdited(initial, values));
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
