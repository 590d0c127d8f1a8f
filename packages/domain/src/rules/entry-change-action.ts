import type { ActivityAction } from "../schemas/activity-details";
import type { TimeEntrySnapshot } from "../schemas/attendance";

/** Names a manager's change to an entry. `before` is null for a new entry. */
export function getEntryChangeAction(
  before: TimeEntrySnapshot | null,
  after: TimeEntrySnapshot,
): ActivityAction {
  if (before === null) {
    return "time_entry.created";
  }
  if (before.status === after.status) {
    return "time_entry.corrected";
  }
  return after.status === "voided"
    ? "time_entry.voided"
    : "time_entry.approved";
}
