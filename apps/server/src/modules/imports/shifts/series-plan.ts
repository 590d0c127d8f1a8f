import {
  addDays,
  addMonths,
  toInstant,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import {
  findUntilDateViolation,
  listOccurrenceDates,
  type RecurrencePattern,
} from "@tidyshift/domain/rules/recurrence";
import { toShiftInterval } from "@tidyshift/domain/rules/shift-times";
import type { ImportField } from "@tidyshift/domain/schemas/imports";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import { randomUUID } from "node:crypto";
import type { RequestContext } from "../../../http/context";
import { planNewSeries } from "../../shifts/create-shifts.service";
import { hasEffect, type ShiftChange } from "../../shifts/planned-shift";
import { lockShiftScope, type Series } from "../../shifts/schedule-lock";
import { planSeriesUpdate } from "../../shifts/series.service";
import { listChangedFields } from "../import-plan";
import type { ExistingSeries } from "./series-import.repository";
import type { SeriesInput } from "./series-inputs";

/** The length of a series whose row has no Until date. */
const DEFAULT_SERIES_MONTHS = 12;

export interface SeriesPlan {
  input: SeriesInput;
  rule: RecurrenceRule;
  changes: ShiftChange[];
  changedFields: ImportField[];
  /** Set if the row creates a series. */
  newRecurrence?: RecurrenceRule & { id: string };
  /** Set if the row changes a series. */
  updatedSeries?: Series;
}

/** A From date in the past is usually the start of the contract. Shifts since then would all count as missed. */
function getFirstDate(
  { company, now }: RequestContext,
  { fromDate, startTime }: SeriesInput,
): string {
  const today = toLocalDate(now, company.timezone);
  const firstUpcomingDate =
    toInstant(today, startTime, company.timezone) >= now
      ? today
      : addDays(today, 1);
  return fromDate !== undefined && fromDate > firstUpcomingDate
    ? fromDate
    : firstUpcomingDate;
}

/** Continues after `endedSeries`, so that its canceled occurrences are not created again. */
function buildPattern(
  context: RequestContext,
  input: SeriesInput,
  endedSeries: ExistingSeries | undefined,
): RecurrencePattern {
  const firstDate = getFirstDate(context, input);
  const startDate =
    endedSeries && endedSeries.rule.untilDate >= firstDate
      ? addDays(endedSeries.rule.untilDate, 1)
      : firstDate;
  const { weekdays, untilDate = addMonths(startDate, DEFAULT_SERIES_MONTHS) } =
    input;
  return { startDate, untilDate, weekdays, intervalWeeks: 1 };
}

function planCreation(
  { company }: RequestContext,
  input: SeriesInput,
  pattern: RecurrencePattern,
): SeriesPlan | undefined {
  const { row, site, cleaners = [], startTime, endTime } = input;
  if (endTime === undefined) {
    row.reportError("end", "required");
    return undefined;
  }
  const rule = { ...pattern, startTime, endTime };
  const { recurrence, changes } = planNewSeries(
    { id: randomUUID(), site, cleanerIds: cleaners.map(({ id }) => id) },
    rule,
    company.timezone,
  );
  return { input, rule, changes, changedFields: [], newRecurrence: recurrence };
}

function planNoChange(
  input: SeriesInput,
  { rule }: ExistingSeries,
): SeriesPlan {
  return { input, rule, changes: [], changedFields: [] };
}

/** Edits "all future" occurrences, from the next one. */
async function planUpdate(
  context: RequestContext,
  input: SeriesInput,
  existing: ExistingSeries,
): Promise<SeriesPlan | undefined> {
  const cleanerIds = input.cleaners?.map(({ id }) => id).sort();
  const changedFields = listChangedFields([
    ["cleaners", existing.cleanerIds.toSorted(), cleanerIds],
    ["end", existing.rule.endTime, input.endTime],
    ["until", existing.rule.untilDate, input.untilDate],
  ]);
  if (changedFields.length === 0) {
    return planNoChange(input, existing);
  }

  const { series } = await lockShiftScope(
    context,
    existing.shiftId,
    "future",
    cleanerIds,
  );
  if (series === null) {
    throw new Error(`Shift ${existing.shiftId} has no recurrence`);
  }
  const { startTime, endTime = series.rule.endTime, untilDate } = input;
  const date = series.chosen.occurrenceDate;
  const violation = untilDate && findUntilDateViolation(date, untilDate);
  if (violation) {
    input.row.reportError(
      "until",
      violation === "range_too_long" ? violation : "no_occurrence",
    );
    return undefined;
  }

  const { rule, changes } = await planSeriesUpdate(context, series, {
    cleanerIds: changedFields.includes("cleaners") ? cleanerIds : undefined,
    interval: changedFields.includes("end")
      ? toShiftInterval({ date, startTime, endTime }, context.company.timezone)
      : undefined,
    untilDate,
  });
  return {
    input,
    rule,
    changes: changes.filter(hasEffect),
    changedFields,
    updatedSeries: series,
  };
}

/** `matches` have the row's site, weekdays and start. Returns undefined after reporting an error. */
export async function planSeries(
  context: RequestContext,
  input: SeriesInput,
  matches: ExistingSeries[],
): Promise<SeriesPlan | undefined> {
  const [existing, otherMatch] = matches;
  if (otherMatch?.isUpcoming) {
    input.row.reportError("site", "ambiguous_series");
    return undefined;
  }
  if (existing?.isUpcoming) {
    return planUpdate(context, input, existing);
  }

  const pattern = buildPattern(context, input, existing);
  if (
    findUntilDateViolation(pattern.startDate, pattern.untilDate) ===
    "range_too_long"
  ) {
    input.row.reportError("until", "range_too_long");
    return undefined;
  }
  if (listOccurrenceDates(pattern).length > 0) {
    return planCreation(context, input, pattern);
  }
  if (existing) {
    return planNoChange(input, existing);
  }
  input.row.reportError("until", "no_occurrence");
  return undefined;
}
