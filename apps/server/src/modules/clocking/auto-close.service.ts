import type { AutoClose } from "@tidyshift/domain/rules/auto-close";
import { updateFlags } from "@tidyshift/domain/rules/time-entry-flags";
import type { CompanyContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import type { ShiftRow } from "../shifts/shifts.repository";
import {
  updateTimeEntryRow,
  type TimeEntryRow,
} from "../time-entries/time-entries.repository";
import { describeTimeEntry } from "../time-entries/time-entry-activity";

interface OpenEntry {
  timeEntry: TimeEntryRow;
  shift: ShiftRow;
  memberName: string;
}

/** The entry's member and shift must be locked. */
export async function closeEntryAutomatically(
  context: CompanyContext,
  { timeEntry, shift, memberName }: OpenEntry,
  autoClose: AutoClose,
): Promise<void> {
  await updateTimeEntryRow(context.transaction, timeEntry.id, {
    clockOutAt: autoClose.clockOutAt,
    clockOutSource: "auto_close",
    autoCloseDueAt: autoClose.dueAt,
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
