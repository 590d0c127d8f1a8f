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
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { addToLocalTime, toLocalShiftTimes } from "../local-times";

const DEFAULT_START_TIME = "08:00";
const LAST_FULL_HOUR = "23:00";
const DEFAULT_DURATION_SECONDS = 2 * HOUR_SECONDS;
const DEFAULT_SERIES_MONTHS = 3;

export interface ShiftFormValues {
  site: { id: string; name: string } | null;
  cleaners: { id: string; firstName: string }[];
  date: string;
  startTime: string;
  endTime: string;
  isRepeating: boolean;
  weekdays: number[];
  intervalWeeks: number;
  untilDate: string;
}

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
    weekdays: recurrence?.weekdays ?? [getIsoWeekday(times.date)],
    intervalWeeks: recurrence?.intervalWeeks ?? 1,
    untilDate: recurrence?.untilDate ?? getDefaultUntilDate(times.date),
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
    values.isRepeating !== initial.isRepeating ||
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
