import { getEntryChangeAction } from "@tidyshift/domain/rules/entry-change-action";
import type { TimeEntrySnapshot } from "@tidyshift/domain/schemas/attendance";
import type { CompanyContext } from "../../http/context";
import {
  listChanges,
  recordActivityEvent,
} from "../activity/activity-events.service";
import { toTimeEntrySnapshot } from "./attendance.mapper";
import { describeTimeEntry } from "./time-entry-activity";
import { insertTimeEntryChange } from "./time-entry-changes.repository";
import type { LockedEntry } from "./time-entry-lock";

interface ManagerChange {
  /** Null for a new entry. */
  before: TimeEntrySnapshot | null;
  changedBy: string;
  reason: string;
}

/** Adds a change to the entry's history and to the activity log. `timeEntry` holds the new values. */
export async function recordTimeEntryChange(
  context: CompanyContext,
  { timeEntry, shift, memberName }: LockedEntry,
  { before, changedBy, reason }: ManagerChange,
): Promise<void> {
  const after = toTimeEntrySnapshot(timeEntry);
  await insertTimeEntryChange(context.transaction, {
    timeEntryId: timeEntry.id,
    changedBy,
    changedAt: context.now,
    reason,
    previousStatus: before?.status,
    previousClockInAt: before?.clockInAt,
    previousClockOutAt: before?.clockOutAt,
    previousBreaks: JSON.stringify(before?.breaks ?? []),
    status: after.status,
    clockInAt: after.clockInAt,
    clockOutAt: after.clockOutAt,
    breaks: JSON.stringify(after.breaks),
  });

  const changes = listChanges(
    before ?? { ...after, clockInAt: null, clockOutAt: null },
    after,
    ["clockInAt", "clockOutAt", "status", "breakSeconds"],
  );
  await recordActivityEvent(context, {
    action: getEntryChangeAction(before, after),
    entityId: timeEntry.id,
    details: { ...describeTimeEntry(memberName, shift), changes, reason },
  });
}
