import {
  deriveCleanerState,
  type CleanerAttendance,
} from "@tidyshift/domain/rules/cleaner-state";
import type { ShiftCleaner } from "@tidyshift/domain/schemas/shifts";
import { sql, type RawBuilder } from "kysely";
import { isAssigneeAbsent, selectAssigneeAttendance } from "./shift-conditions";

export interface ShiftCleanerRow extends CleanerAttendance {
  id: string;
  name: string;
  firstName: string;
}

interface StaffedShiftRow {
  startAt: Date;
  endAt: Date;
  isCanceled: boolean;
  cleaners: ShiftCleanerRow[];
}

/** Builds a subquery for the members who are assigned to the row named `shift`. */
export function selectShiftCleaners(): RawBuilder<ShiftCleanerRow[]> {
  return sql`(
    SELECT coalesce(
      json_agg(
        json_build_object(
          'id', member.id, 'name', member.name, 'firstName', member.first_name,
          'hasEntry', has_entry, 'hasOpenEntry', has_open_entry, 'isAbsent', ${isAssigneeAbsent()}
        )
        ORDER BY member.sort_name
      ),
      '[]'
    )
    FROM shift_assignment
    JOIN member ON member.id = shift_assignment.member_id
    CROSS JOIN LATERAL ${selectAssigneeAttendance()} AS attendance
    WHERE shift_assignment.shift_id = shift.id AND shift_assignment.unassigned_at IS NULL
  )`;
}

/** The view of an owner or manager. */
export function toShiftCleaners(
  { startAt, endAt, isCanceled, cleaners }: StaffedShiftRow,
  now: Date,
): ShiftCleaner[] {
  const shift = { start: startAt, end: endAt, isCanceled };
  return cleaners.map((cleaner) => ({
    id: cleaner.id,
    firstName: cleaner.firstName,
    name: cleaner.name,
    state: deriveCleanerState(shift, cleaner, now),
  }));
}
