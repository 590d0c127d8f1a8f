import type { AutoClose } from "@tidyshift/domain/rules/auto-close";
import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import { updateFlags } from "@tidyshift/domain/rules/time-entry-flags";
import type { CompanyContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { updateTimeEntryRow } from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";
import type { LockedEntry } from "../time-entries/time-entry-lock";

export async function closeEntryAutomatically(
  context: CompanyContext,
  { timeEntry, shift, memberName }: LockedEntry,
  { clockOutAt, dueAt }: AutoClose,
): Promise<void> {
  await updateTimeEntryRow(context.transaction, timeEntry.id, {
    clockOutAt,
    clockOutSource: "auto_close",
    autoCloseDueAt: dueAt,
    breakSeconds: sumBreakSeconds({ ...timeEntry, clockOutAt }),
    flags: updateFlags(timeEntry.flags, { auto_closed: true }),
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
