import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import { createIntervalResolver } from "@tidyshift/domain/rules/recurrence";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import {
  generateShiftId,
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
import {
  planDates,
  type DatePlan,
  type SeriesEditRequest,
} from "./series-dates";
import { applyShiftEdit } from "./shift-edit";

/** A started shift from which a series is made takes the edit as a single shift would, whatever the weekdays. */
function isStartedOrigin(series: Series, occurrence: Occurrence): boolean {
  return series.isNew && occurrence.isStarted;
}

function planOccurrenceEdit(
  { series, edit, timezone }: SeriesEditRequest,
  { isDateChanged, isDateRemoved }: DatePlan,
  resolveInterval: (date: string) => Interval,
  occurrence: Occurrence,
): ShiftChange {
  if (isStartedOrigin(series, occurrence)) {
    return planShiftUpdate(occurrence, applyShiftEdit(occurrence, edit));
  }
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
  const interval = resolveInterval(date);
  return planShiftUpdate(
    occurrence,
    applyShiftEdit(occurrence, { ...edit, interval }),
  );
}

/** A new occurrence takes the site and cleaners of the last regular one before it, unless the edit names them. */
function planNewOccurrence(
  { series, edit, deactivatedMemberIds }: SeriesEditRequest,
  resolveInterval: (date: string) => Interval,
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
    id: generateShiftId(),
    site: edit.site ?? template.site,
    cleanerIds:
      edit.cleanerIds ??
      template.cleanerIds.filter((id) => !deactivatedMemberIds.includes(id)),
    recurrenceId: series.id,
    occurrenceDate: date,
    ...resolveInterval(date),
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
  const resolveInterval = createIntervalResolver(
    datePlan.rule,
    request.timezone,
  );

  const updates: ShiftChange[] = [];
  let skippedCount = 0;
  for (const occurrence of listFutureOccurrences(series)) {
    const change = planOccurrenceEdit(
      request,
      datePlan,
      resolveInterval,
      occurrence,
    );
    const isProtected =
      (occurrence.isStarted && !isStartedOrigin(series, occurrence)) ||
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
    .map((date) => planNewOccurrence(request, resolveInterval, date));
  return { rule: datePlan.rule, updates, creations, skippedCount };
}
