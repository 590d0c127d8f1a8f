import type { ActivityDetails } from "@tidyshift/domain/schemas/activity-details";
import type { ShiftRow } from "../shifts/shifts.repository";

/** The activity details that identify a time entry. */
export function describeTimeEntry(
  memberName: string,
  shift: ShiftRow,
): ActivityDetails {
  return {
    name: memberName,
    siteName: shift.site.name,
    shiftStart: shift.startAt.toISOString(),
  };
}
