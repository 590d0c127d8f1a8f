import { MAX_ENTRY_HOURS, MAX_SHIFT_HOURS } from "../limits";

/**
 * The rules that zod has no issue code for, with the API's message for each.
 * Schemas name a rule instead of a message, so that the app can translate it.
 */
export const VALIDATION_RULE_MESSAGES = {
  required: "is required",
  invalid_character: "must not contain NUL or an unpaired surrogate",
  invalid_phone: "must be a valid phone number",
  invalid_amount:
    'must be a non-negative decimal string with at most 2 decimals, such as "80.00"',
  ambiguous_amount:
    "has a separator that could be a decimal mark or a group separator",
  invalid_timezone: "must be an IANA time zone name",
  invalid_cursor: "must be the nextCursor of a previous page",
  year_out_of_range: "must be in the years 2000 to 2099",
  end_not_after_start: "must be after the start",
  end_before_start: "must not be before the start",
  shift_too_long: `must be at most ${MAX_SHIFT_HOURS} hours after the start`,
  entry_too_long: `must be at most ${MAX_ENTRY_HOURS} hours after the clock-in`,
  range_too_long: "must be at most 2 years after the start",
  no_occurrence: "must include at least one date with a chosen weekday",
  in_future: "must not be in the future",
  break_outside_entry: "must lie between the clock-in and the clock-out",
  breaks_overlap: "must not overlap another break",
  duplicate_value: "must not contain duplicates",
} as const;

export type ValidationRule = keyof typeof VALIDATION_RULE_MESSAGES;

export function isValidationRule(value: unknown): value is ValidationRule {
  return (
    typeof value === "string" && Object.hasOwn(VALIDATION_RULE_MESSAGES, value)
  );
}

/** Builds the options of `refine`. Pass `fieldName` when refining an object, to attach the issue to that field. */
export function reportRule(
  rule: ValidationRule,
  fieldName?: string,
): { params: { rule: ValidationRule }; path: string[] } {
  return { params: { rule }, path: fieldName === undefined ? [] : [fieldName] };
}
