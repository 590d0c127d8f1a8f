import { MAX_IMPORT_SHIFTS } from "@tidyshift/domain/limits";
import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { ImportRow } from "@tidyshift/domain/schemas/imports";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import { setImmediate } from "node:timers/promises";
import { splitIntoBatches } from "../../../batches";
import type { RequestContext } from "../../../http/context";
import { insertRecurrences } from "../../shifts/recurrences.repository";
import { recordSeriesUpdate } from "../../shifts/series.service";
import { recordShiftActivity } from "../../shifts/shift-activity";
import { applyShiftChanges } from "../../shifts/shift-changes.service";
import { createFileError } from "../file/file-error";
import type { RowReader } from "../file/row-reader";
import {
  describeAction,
  rejectDuplicates,
  type ImportPlanner,
  type ParseOptions,
} from "../import-plan";
import { listExistingSeries } from "./series-import.repository";
import {
  readSeriesTimes,
  resolveSeriesInputs,
  type SeriesInput,
} from "./series-inputs";
import { reportOverlaps } from "./series-overlaps";
import { planSeries, type SeriesPlan } from "./series-plan";

function toSeriesKey(
  siteId: string,
  { weekdays, startTime }: Pick<RecurrenceRule, "weekdays" | "startTime">,
): string {
  return `${siteId} ${weekdays.join()} ${startTime}`;
}

async function planAllSeries(
  context: RequestContext,
  inputs: SeriesInput[],
): Promise<SeriesPlan[]> {
  const seriesByKey = groupBy(
    await listExistingSeries(context),
    ({ siteId, rule }) => toSeriesKey(siteId, rule),
  );
  const plans: SeriesPlan[] = [];
  let shiftCount = 0;

  for (const input of inputs) {
    const plan = await planSeries(
      context,
      input,
      seriesByKey.get(toSeriesKey(input.site.id, input)) ?? [],
    );
    if (plan) {
      plans.push(plan);
      shiftCount +=
        plan.changes.length * Math.max(input.cleaners?.length ?? 0, 1);
    }
    if (shiftCount > MAX_IMPORT_SHIFTS) {
      throw createFileError("too_many_shifts", input.row.rowNumber);
    }
    // Time zone conversion is CPU-bound, so yield to other requests between series.
    await setImmediate();
  }
  return plans;
}

/** Saves all changes in one step, so that two series can swap their cleaners and each cleaner gets one notice. */
async function saveSeries(
  context: RequestContext,
  plans: SeriesPlan[],
): Promise<void> {
  const { transaction } = context;
  const creations = plans.flatMap(({ newRecurrence, changes }) =>
    newRecurrence ? changes : [],
  );
  const updates = plans.flatMap(({ updatedSeries, changes }) =>
    updatedSeries ? changes : [],
  );

  for (const batch of splitIntoBatches(
    plans.flatMap(({ newRecurrence }) => newRecurrence ?? []),
  )) {
    await insertRecurrences(transaction, batch);
  }
  await applyShiftChanges(context, [...updates, ...creations]);

  await recordShiftActivity(context, "shift.created", creations);
  for (const { updatedSeries, rule, changes } of plans) {
    if (updatedSeries) {
      await recordSeriesUpdate(
        context,
        updatedSeries,
        { rule, changes },
        "shift.updated",
      );
    }
  }
}

function toPreviewRow({
  input,
  rule,
  newRecurrence,
  changedFields,
}: SeriesPlan): ImportRow {
  return {
    row: input.row.rowNumber,
    ...describeAction(newRecurrence !== undefined, changedFields),
    name: input.site.name,
    details: input.cleaners?.map(({ name }) => name) ?? [],
    recurrence: rule,
  };
}

export async function prepareShiftImport(
  rows: RowReader[],
  options: ParseOptions,
): Promise<ImportPlanner> {
  const seriesTimes = await readSeriesTimes(rows, options);

  return async (context) => {
    const inputs = rejectDuplicates(
      await resolveSeriesInputs(context, seriesTimes),
      "site",
      (input) => toSeriesKey(input.site.id, input),
    );
    const plans = await planAllSeries(context, inputs);
    await reportOverlaps(context, plans);
    return {
      rows: plans.map(toPreviewRow),
      save: () => saveSeries(context, plans),
    };
  };
}
