import { randomUUID } from "node:crypto";
import {
  addDays,
  toInstant,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import {
  listOccurrenceDates,
  replaceWeekday,
} from "@tidyshift/domain/rules/recurrence";
import { toShiftInterval } from "@tidyshift/domain/rules/shift-times";
import type {
  RecurrenceInput,
  RecurrenceRule,
} from "@tidyshift/domain/schemas/recurrence";
import {
  hasEffect,
  planCancellation,
  planNewShift,
  planShiftUpdate,
  type ShiftChange,
} from "./planned-shift";
import {
  listFutureOccurrences,
  type Occurrence,
  type Series,
} from "./schedule-lock";
import { applyShiftEdit, type ShiftEdit } from "./shift-edit";
import {
  requireOccurrenceDates,
  requireValidUntilDate,
  toSeriesTimes,
} from "./shift-validation";

/** `interval` holds the new times of the chosen occurrence. */
export type SeriesEdit = ShiftEdit & Partial<RecurrenceInput>;

interface SeriesEditRequest {
  series: Series;
  edit: SeriesEdit;
  timezone: string;
  now: Date;
  deactivatedMemberIds: string[];
}

interface DatePlan {
  rule: RecurrenceRule;
  /** True if the edit moves the chosen occurrence to another day. */
  isDateChanged: boolean;
  /** Each of these dates gets an occurrence unless it has one. */
  requiredDates: string[];
  isDateRemoved: (date: string) => boolean;
}

function planDates({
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
    rule.startDate = isDateChanged ? newDate : chosen.occurrenceDate;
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

function planOccurrenceEdit(
  { edit, timezone }: SeriesEditRequest,
  { rule, isDateChanged, isDateRemoved }: DatePlan,
  occurrence: Occurrence,
): ShiftChange {
  if (isDateRemoved(occurrence.occurrenceDate)) {
    return planCancellation(occurrence, "rule_change");
  }
  if (edit.interval === undefined) {
    return planShiftUpdate(occurrence, applyShiftEdit(occurrence, edit));
  }
  // An occurrence that was moved to another day stays there, unless this edit changes the day.
  const date = isDateChanged
    ? occurrence.occurrenceDate
    : toLocalDate(occurrence.start, timezone);
  const interval = toShiftInterval({ ...rule, date }, timezone);
  return planShiftUpdate(
    occurrence,
    applyShiftEdit(occurrence, { ...edit, interval }),
  );
}

/** A new occurrence takes the site and cleaners of the last regular one before it, unless the edit names them. */
function planNewOccurrence(
  { series, edit, timezone, deactivatedMemberIds }: SeriesEditRequest,
  rule: RecurrenceRule,
  date: string,
): ShiftChange {
  const { chosen, occurrences } = series;
  const template =
    occurrences.findLast(
      ({ occurrenceDate, isIndividuallyEdited, isCanceled }) =>
        !isIndividuallyEdited &&
        !isCanceled &&
        (occurrenceDate < date || occurrenceDate <= chosen.occurrenceDate),
    ) ?? chosen;
  return planNewShift({
    id: randomUUID(),
    site: edit.site ?? template.site,
    cleanerIds:
      edit.cleanerIds ??
      template.cleanerIds.filter((id) => !deactivatedMemberIds.includes(id)),
    recurrenceId: series.id,
    occurrenceDate: date,
    ...toShiftInterval({ ...rule, date }, timezone),
  });
}

/** Plans an edit of the chosen occurrence and all that follow it. */
export function planSeriesEdit(request: SeriesEditRequest): {
  rule: RecurrenceRule;
  updates: ShiftChange[];
  creations: ShiftChange[];
  skippedCount: number;
} {
  const { series } = request;
  const datePlan = planDates(request);

  const updates: ShiftChange[] = [];
  let skippedCount = 0;
  for (const occurrence of listFutureOccurrences(series)) {
    const change = planOccurrenceEdit(request, datePlan, occurrence);
    const isProtected =
      occurrence.isStarted ||
      occurrence.isCanceled ||
      (occurrence.isIndividuallyEdited && occurrence.id !== series.chosen.id);
    if (!isProtected) {
      updates.push(change);
    } else if (hasEffect(change)) {
      skippedCount += 1;
    }
  }

  const existingDates = new Set(
    series.occurrences.map(({ occurrenceDate }) => occurrenceDate),
  );
  const creations = datePlan.requiredDates
    .filter((date) => !existingDates.has(date))
    .map((date) => planNewOccurrence(request, datePlan.rule, date));
  return { rule: datePlan.rule, updates, creations, skippedCount };
}
