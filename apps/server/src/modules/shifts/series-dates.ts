import {
  addDays,
  getEnclosingRange,
  toInstant,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import {
  listOccurrenceDates,
  replaceWeekday,
} from "@tidyshift/domain/rules/recurrence";
import type {
  RecurrenceInput,
  RecurrenceRule,
} from "@tidyshift/domain/schemas/recurrence";
import type { Series } from "./schedule-lock";
import type { ShiftEdit } from "./shift-edit";
import {
  requireOccurrenceDates,
  requireValidUntilDate,
  toSeriesTimes,
} from "./shift-validation";

/** `interval` holds the new times of the chosen occurrence. */
export type SeriesEdit = ShiftEdit & Partial<RecurrenceInput>;

export interface SeriesEditRequest {
  series: Series;
  edit: SeriesEdit;
  timezone: string;
  now: Date;
  deactivatedMemberIds: string[];
}

export interface DatePlan {
  rule: RecurrenceRule;
  /** True if the edit moves the chosen occurrence to another day. */
  isDateChanged: boolean;
  /** Each of these dates gets an occurrence unless it has one. */
  requiredDates: string[];
  isDateRemoved: (date: string) => boolean;
}

/** Derives the new rule of a series, and the dates that it adds and removes. */
export function planDates({
  series,
  edit,
  timezone,
  now,
}: SeriesEditRequest): DatePlan {
  const { chosen } = series;
  const times = edit.interval && toSeriesTimes(edit.interval, timezone);
  const previousDate = toLocalDate(chosen.start, timezone);
  const newDate = times?.date ?? previousDate;
  const isDateChanged = newDate !== previousDate;
  const rule: RecurrenceRule = {
    startDate: series.rule.startDate,
    untilDate: edit.untilDate ?? series.rule.untilDate,
    intervalWeeks: edit.intervalWeeks ?? series.rule.intervalWeeks,
    weekdays:
      edit.weekdays ??
      (isDateChanged
        ? replaceWeekday(series.rule.weekdays, chosen.occurrenceDate, newDate)
        : series.rule.weekdays),
    startTime: times?.startTime ?? series.rule.startTime,
    endTime: times?.endTime ?? series.rule.endTime,
  };

  if (
    isDateChanged ||
    edit.weekdays !== undefined ||
    edit.intervalWeeks !== undefined
  ) {
    // A weekday that moves later in its week must not remove the other weekdays that it passes.
    const keepsStartDate =
      !isDateChanged ||
      (edit.weekdays === undefined &&
        isLaterInSameWeek(newDate, chosen.occurrenceDate));
    rule.startDate = keepsStartDate ? chosen.occurrenceDate : newDate;
    const requiredDates = requireOccurrenceDates(rule);
    return {
      rule,
      isDateChanged,
      requiredDates,
      isDateRemoved: (date) => !requiredDates.includes(date),
    };
  }
  if (rule.untilDate === series.rule.untilDate) {
    return {
      rule,
      isDateChanged,
      requiredDates: [],
      isDateRemoved: () => false,
    };
  }

  const today = toLocalDate(now, timezone);
  const firstUpcomingDate =
    toInstant(today, rule.startTime, timezone) >= now
      ? today
      : addDays(today, 1);
  // The length limit counts from today, so that a long-running series can be extended again.
  const isRunningToday =
    chosen.occurrenceDate < today && today <= rule.untilDate;
  requireValidUntilDate(
    isRunningToday ? today : chosen.occurrenceDate,
    rule.untilDate,
  );
  return {
    rule,
    isDateChanged,
    requiredDates: listOccurrenceDates(rule).filter(
      (date) => date > series.rule.untilDate && date >= firstUpcomingDate,
    ),
    isDateRemoved: (date) => date > rule.untilDate,
  };
}

function isLaterInSameWeek(date: string, referenceDate: string): boolean {
  return (
    date > referenceDate && date <= getEnclosingRange(referenceDate, "week").to
  );
}
