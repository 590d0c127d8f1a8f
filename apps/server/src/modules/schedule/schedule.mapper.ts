import type {
  ScheduleBlock,
  ScheduleMember,
  ShiftReference,
} from "@tidyshift/domain/schemas/schedule";
import { toShiftCleaners } from "../shifts/shift-cleaners";
import type { ScheduleMemberRow } from "./schedule-rows.repository";
import type { BlockRow } from "./schedule.repository";

export type ShiftReferenceRow = Pick<
  BlockRow,
  "id" | "siteName" | "startAt" | "endAt"
>;

export function toShiftReference(row: ShiftReferenceRow): ShiftReference {
  return {
    shiftId: row.id,
    siteName: row.siteName,
    start: row.startAt.toISOString(),
    end: row.endAt.toISOString(),
  };
}

export function toScheduleBlock(row: BlockRow, now: Date): ScheduleBlock {
  return {
    ...toShiftReference(row),
    siteId: row.siteId,
    date: row.date,
    status: row.status,
    recurrenceId: row.recurrenceId,
    cleaners: toShiftCleaners(row, now),
  };
}

export function toScheduleMember(row: ScheduleMemberRow): ScheduleMember {
  return {
    id: row.id,
    name: row.name,
    firstName: row.firstName,
    weeklyLimitSeconds: row.weeklyLimitSeconds,
    absences: row.absences,
  };
}
