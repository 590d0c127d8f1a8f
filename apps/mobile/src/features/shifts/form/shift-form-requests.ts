import { getIsoWeekday, toLocalDate } from "@tidyshift/domain/rules/calendar";
import type {
  CreateShiftInput,
  UpdateShiftInput,
} from "@tidyshift/domain/schemas/shifts";
import { pickChangedValues } from "../../../forms/changed-values";
import { toShiftTimestamps } from "../local-times";
import {
  hasCustomWeekdays,
  isRepeatRuleEdited,
  type ShiftFormValues,
} from "./shift-form-values";

function listCleanerIds({ cleaners }: ShiftFormValues): string[] {
  return cleaners.map(({ id }) => id).sort();
}

export function buildShiftInput(
  values: ShiftFormValues,
  timezone: string,
): Omit<CreateShiftInput, "id"> {
  const { site, isRepeating, weekdays, intervalWeeks, untilDate } = values;
  if (site === null) {
    throw new Error("values.site must not be null after validation");
  }

  return {
    siteId: site.id,
    cleanerIds: listCleanerIds(values),
    ...toShiftTimestamps(values, timezone),
    recurrence: isRepeating
      ? { weekdays, intervalWeeks, untilDate }
      : undefined,
  };
}

/** The repeat rule whose only occurrence is on the date of `start`. */
export function buildSingleDateRule(
  start: string,
  timezone: string,
): CreateShiftInput["recurrence"] {
  const date = toLocalDate(start, timezone);
  return { weekdays: [getIsoWeekday(date)], intervalWeeks: 1, untilDate: date };
}

/** Sends only what was edited, because "all future" applies each key to every occurrence. */
export function buildShiftChanges(
  initial: ShiftFormValues,
  values: ShiftFormValues,
  timezone: string,
): UpdateShiftInput {
  const { recurrence, ...input } = buildShiftInput(values, timezone);
  const isStartEdited =
    values.date !== initial.date || values.startTime !== initial.startTime;
  const changes = pickChangedValues(input, {
    siteId: input.siteId !== initial.site?.id,
    cleanerIds: input.cleanerIds.join() !== listCleanerIds(initial).join(),
    start: isStartEdited,
    end: isStartEdited || values.endTime !== initial.endTime,
  });
  if (recurrence === undefined || !isRepeatRuleEdited(initial, values)) {
    return changes;
  }
  if (!initial.isRepeating) {
    return { ...changes, recurrence };
  }

  return {
    ...changes,
    recurrence: pickChangedValues(recurrence, {
      weekdays: hasCustomWeekdays(initial, values),
      intervalWeeks: values.intervalWeeks !== initial.intervalWeeks,
      untilDate: values.untilDate !== initial.untilDate,
    }),
  };
}
