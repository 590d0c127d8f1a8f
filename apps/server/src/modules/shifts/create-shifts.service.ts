import { createIntervalResolver } from "@tidyshift/domain/rules/recurrence";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { CreateShiftInput, Shift } from "@tidyshift/domain/schemas/shifts";
import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { CompanyContext, RequestContext } from "../../http/context";
import {
  generateShiftId,
  planNewShift,
  type PlannedShift,
  type PlannedSite,
  type ShiftChange,
} from "./planned-shift";
import { insertRecurrences } from "./recurrences.repository";
import { lockSchedule } from "./schedule-lock";
import { recordShiftActivity } from "./shift-activity";
import { applyShiftChanges } from "./shift-changes.service";
import {
  requireOccurrenceDates,
  requireSchedulableSites,
  toSeriesTimes,
} from "./shift-validation";
import { findShift } from "./shifts.repository";
import { getShift } from "./shifts.service";

interface CreationPlan {
  recurrence?: RecurrenceRule & { id: string };
  changes: ShiftChange[];
}

/** The first occurrence takes `id`. */
export function planNewSeries(
  { id, site, cleanerIds }: Pick<PlannedShift, "id" | "site" | "cleanerIds">,
  rule: RecurrenceRule,
  timezone: string,
): CreationPlan {
  const recurrence = { ...rule, id: randomUUID() };
  const resolveInterval = createIntervalResolver(rule, timezone);
  const changes = requireOccurrenceDates(rule).map((date, index) =>
    planNewShift({
      id: index === 0 ? id : generateShiftId(),
      site,
      cleanerIds,
      recurrenceId: recurrence.id,
      occurrenceDate: date,
      ...resolveInterval(date),
    }),
  );
  return { recurrence, changes };
}

function planCreation(
  input: CreateShiftInput,
  site: PlannedSite,
  timezone: string,
): CreationPlan {
  const { id, cleanerIds } = input;
  const interval = { start: new Date(input.start), end: new Date(input.end) };
  if (input.recurrence === undefined) {
    return { changes: [planNewShift({ id, site, cleanerIds, ...interval })] };
  }

  const { date: startDate, ...times } = toSeriesTimes(interval, timezone);
  const { weekdays, untilDate, intervalWeeks = 1 } = input.recurrence;
  return planNewSeries(
    { id, site, cleanerIds },
    { weekdays, intervalWeeks, startDate, untilDate, ...times },
    timezone,
  );
}

/** Creates any number of shifts and series as one operation. Returns the number of shifts. */
export async function createShifts(
  context: CompanyContext,
  inputs: CreateShiftInput[],
): Promise<number> {
  await lockSchedule(context);
  const getSite = await requireSchedulableSites(
    context.transaction,
    inputs.map(({ siteId }) => siteId),
  );
  const plans: CreationPlan[] = [];
  for (const input of inputs) {
    plans.push(
      planCreation(input, getSite(input.siteId), context.company.timezone),
    );
    // Time zone conversion is CPU-bound, so yield to other requests between series.
    await setImmediate();
  }

  await insertRecurrences(
    context.transaction,
    plans.flatMap(({ recurrence }) => recurrence ?? []),
  );
  const changes = await applyShiftChanges(
    context,
    plans.flatMap((plan) => plan.changes),
  );
  await recordShiftActivity(context, "shift.created", changes);
  return changes.length;
}

export async function createShift(
  context: RequestContext,
  input: CreateShiftInput,
): Promise<Shift> {
  requireRole(context.actor, MANAGING_ROLES);

  await lockSchedule(context);
  if (!(await findShift(context.transaction, input.id))) {
    await createShifts(context, [input]);
  }
  return getShift(context, input.id);
}
