import type {
  ActivityAction,
  ChangedValue,
  FieldChange,
} from "@tidyshift/domain/schemas/activity-details";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { CompanyContext } from "../../http/context";
import {
  listChanges,
  recordActivityEvent,
} from "../activity/activity-events.service";
import { lockMembers, type MemberRow } from "../members/members.repository";
import type { PlannedShift, ShiftChange } from "./planned-shift";

const SHIFT_FIELDS = ["site", "start", "end", "cleaners"] as const;

function toLoggedValues(
  shift: PlannedShift,
  members: MemberRow[],
): Record<(typeof SHIFT_FIELDS)[number], ChangedValue> {
  return {
    site: shift.site.name,
    start: shift.start.toISOString(),
    end: shift.end.toISOString(),
    cleaners: members
      .filter(({ id }) => shift.cleanerIds.includes(id))
      .map(({ name }) => name)
      .sort(),
  };
}

async function listFieldChanges(
  { transaction }: CompanyContext,
  { before, after }: ShiftChange,
): Promise<FieldChange[]> {
  if (before === null) {
    return [];
  }
  const members = await lockMembers(transaction, [
    ...before.cleanerIds,
    ...after.cleanerIds,
  ]);
  return listChanges(
    toLoggedValues(before, members),
    toLoggedValues(after, members),
    SHIFT_FIELDS,
  );
}

export function listRuleChanges(
  before: RecurrenceRule,
  after: RecurrenceRule,
): FieldChange[] {
  return listChanges(
    { ...before, weekdays: before.weekdays.map(String) },
    { ...after, weekdays: after.weekdays.map(String) },
    ["weekdays", "intervalWeeks", "untilDate"],
  );
}

/** Records one event for the whole operation, about its first shift. Without `changes` it records nothing. */
export async function recordShiftActivity(
  context: CompanyContext,
  action: ActivityAction,
  changes: ShiftChange[],
  ruleChanges: FieldChange[] = [],
): Promise<void> {
  const [firstChange] = changes;
  if (firstChange === undefined) {
    return;
  }
  const shift = firstChange.after;
  const fieldChanges = [
    ...(await listFieldChanges(context, firstChange)),
    ...ruleChanges,
  ];
  await recordActivityEvent(context, {
    action,
    entityId: shift.id,
    details: {
      siteName: shift.site.name,
      shiftStart: shift.start.toISOString(),
      recordCount: changes.length > 1 ? changes.length : undefined,
      changes: fieldChanges.length > 0 ? fieldChanges : undefined,
    },
  });
}
