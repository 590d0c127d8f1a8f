import type { AutoClose } from "@tidyshift/domain/rules/auto-close";
import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import {
  selectFlags,
  updateFlags,
} from "@tidyshift/domain/rules/time-entry-flags";
import type { CompanyContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { updateTimeEntryRow } from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";
import type { LockedEntry } from "../time-entries/time-entry-lock";
import { hasOverlapUntil } from "./entry-overlap";

export async function closeEntryAutomatically(
  context: CompanyContext,
  { timeEntry, shift, memberName }: LockedEntry,
  { clockOutAt, dueAt }: AutoClose,
): Promise<void> {
  const { transaction } = context;
  const isOverlapping = await hasOverlapUntil(
    transaction,
    timeEntry,
    clockOutAt,
  );
  const newFlags = selectFlags({
    schedule_conflict: isOverlapping,
    auto_closed: true,
  });

  await updateTimeEntryRow(transaction, timeEntry.id, {
    status: isOverlapping ? "pending" : timeEntry.status,
    clockOutAt,
    clockOutSource: "auto_close",
    autoCloseDueAt: dueAt,
    breakSeconds: sumBreakSeconds({ ...timeEntry, clockOutAt }),
    flags: updateFlags([...timeEntry.flags, ...newFlags], {}),
    reviewedAt: null,
  });
  await recordActivityEvent(
    { ...context, actor: null },
    {
      action: "time_entry.auto_closed",
      entityId: timeEntry.id,
      details: describeTimeEntry(memberName, shift),
    },
  );
  await recomputeShiftStatus(context, shift);
}
