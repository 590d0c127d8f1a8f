import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { ChangedShift } from "@tidyshift/domain/schemas/shifts";
import type { Transaction } from "../../db/database";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { lockMembers } from "../members/members.repository";
import {
  planNewShift,
  planShiftUpdate,
  type ShiftChange,
} from "./planned-shift";
import { updateRecurrenceRow } from "./recurrences.repository";
import { lockShiftScope, type Series } from "./schedule-lock";
import type { SeriesEdit } from "./series-dates";
import { planSeriesEdit } from "./series-edit";
import { listRuleChanges, recordShiftActivity } from "./shift-activity";
import { applyShiftChanges } from "./shift-changes.service";
import { requireSchedulableSites } from "./shift-validation";
import { getShift } from "./shifts.service";

async function listDeactivatedMemberIds(
  transaction: Transaction,
  { occurrences }: Series,
): Promise<string[]> {
  const memberIds = new Set(
    occurrences.flatMap(({ cleanerIds }) => cleanerIds),
  );
  const members = await lockMembers(transaction, [...memberIds]);
  return members
    .filter(({ deactivatedAt }) => deactivatedAt !== null)
    .map(({ id }) => id);
}

/** The occurrence that a new one copies may predate its site's archiving or change of client. */
async function refreshSites(
  transaction: Transaction,
  creations: ShiftChange[],
): Promise<ShiftChange[]> {
  const getSite = await requireSchedulableSites(
    transaction,
    creations.map(({ after }) => after.site.id),
  );
  return creations.map(({ after }) =>
    planNewShift({ ...after, site: getSite(after.site.id) }),
  );
}

/** A new `untilDate` replaces the end that a cancellation gave the series. */
async function saveRule(
  transaction: Transaction,
  series: Series,
  { untilDate, ...otherFields }: RecurrenceRule,
): Promise<void> {
  await updateRecurrenceRow(
    transaction,
    series.id,
    untilDate === series.rule.untilDate
      ? otherFields
      : { ...otherFields, untilDate, canceledFrom: null },
  );
}

/** Returns the chosen occurrence's id, or the first changed one's if the edit removed the chosen date. */
function getResultShiftId({ chosen }: Series, changes: ShiftChange[]): string {
  const shifts = changes.map(({ after }) => after);
  const isChosenRemoved = shifts.some(
    ({ id, isCanceled }) => id === chosen.id && isCanceled,
  );
  const replacement = shifts.find(({ isCanceled }) => !isCanceled);
  return isChosenRemoved && replacement ? replacement.id : chosen.id;
}

interface SeriesUpdate {
  rule: RecurrenceRule;
  changes: ShiftChange[];
}

type SeriesAction = "shift.updated" | "shift.series_extended";

export async function planSeriesUpdate(
  { transaction, company, now }: RequestContext,
  series: Series,
  edit: SeriesEdit,
): Promise<SeriesUpdate & { skippedCount: number }> {
  const { rule, updates, creations, skippedCount } = planSeriesEdit({
    series,
    edit,
    timezone: company.timezone,
    now,
    deactivatedMemberIds: await listDeactivatedMemberIds(transaction, series),
  });
  const changes = [...updates, ...(await refreshSites(transaction, creations))];
  return { rule, changes, skippedCount };
}

/** Saves the rule and records the activity event, once `changes` have been saved. */
export async function recordSeriesUpdate(
  context: RequestContext,
  series: Series,
  { rule, changes }: SeriesUpdate,
  action: SeriesAction,
): Promise<void> {
  const ruleChanges = listRuleChanges(series.rule, rule);
  if (changes.length > 0 || ruleChanges.length > 0) {
    await saveRule(context.transaction, series, rule);
    // A rule can change without any shift changing; the event is then about the chosen occurrence.
    const loggedChanges =
      changes.length > 0 ? changes : [planShiftUpdate(series.chosen, {})];
    await recordShiftActivity(context, action, loggedChanges, ruleChanges);
  }
}

export async function updateSeries(
  context: RequestContext,
  series: Series,
  edit: SeriesEdit,
  action: SeriesAction,
): Promise<ChangedShift> {
  const {
    rule,
    changes: plannedChanges,
    skippedCount,
  } = await planSeriesUpdate(context, series, edit);
  const changes = await applyShiftChanges(context, plannedChanges);
  await recordSeriesUpdate(context, series, { rule, changes }, action);

  return {
    ...(await getShift(context, getResultShiftId(series, changes))),
    changedCount: changes.length,
    skippedCount,
  };
}

/** Never shortens the series, so a repeated request has no effect. */
export async function extendSeries(
  context: RequestContext,
  shiftId: string,
  untilDate: string,
): Promise<ChangedShift> {
  requireRole(context.actor, MANAGING_ROLES);

  const { series } = await lockShiftScope(context, shiftId, "future");
  if (series === null) {
    throw new ApiError("not_a_series", `Shift ${shiftId} does not repeat`);
  }
  const edit = untilDate > series.rule.untilDate ? { untilDate } : {};
  return updateSeries(context, series, edit, "shift.series_extended");
}
