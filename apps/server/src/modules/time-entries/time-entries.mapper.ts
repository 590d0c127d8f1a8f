import { clipBreaks } from "@tidyshift/domain/rules/breaks";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import type { TimeEntryRow } from "./time-entries.repository";

export function toTimeEntry(row: TimeEntryRow): TimeEntry {
  return {
    id: row.id,
    shiftId: row.shiftId,
    memberId: row.memberId,
    status: row.status,
    flags: row.flags,
    clockInAt: row.clockInAt.toISOString(),
    clockInLat: row.clockInLat,
    clockInLng: row.clockInLng,
    clockInAccuracyM: row.clockInAccuracyM,
    clockInDistanceMeters: row.clockInDistanceMeters,
    reason: row.reason,
    clockOutAt: row.clockOutAt?.toISOString() ?? null,
    clockOutLat: row.clockOutLat,
    clockOutLng: row.clockOutLng,
    clockOutDistanceMeters: row.clockOutDistanceMeters,
    proposedClockOutAt: row.proposedClockOutAt?.toISOString() ?? null,
    finishNote: row.finishNote,
    outsideFence: row.outsideFence,
    offlineQueued: row.offlineQueued,
    editedBy: row.editedBy,
    editReason: row.editReason,
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
    needsReview: row.needsReview,
    breaks: clipBreaks(row),
    breakSeconds: row.breakSeconds,
  };
}
