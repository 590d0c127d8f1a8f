import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { MemberActor } from "../../http/context";
import {
  toProofOfService,
  toShiftRating,
} from "../proof-of-service/proof-of-service-columns";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import type { TimeEntryRow } from "../time-entries/time-entries.repository";
import { toShiftCleaners } from "./shift-cleaners";
import type { ShiftDetailRow } from "./shifts.repository";

/** `ownTimeEntries` may also hold the actor's entries of other shifts. */
export function toShift(
  row: ShiftDetailRow,
  actor: MemberActor,
  ownTimeEntries: TimeEntryRow[],
  now: Date,
): Shift {
  return {
    id: row.id,
    siteId: row.siteId,
    site: row.site,
    cleanerIds: row.cleaners.map(({ id }) => id),
    cleaners:
      actor.role === "cleaner"
        ? row.cleaners.map(({ id, firstName }) => ({ id, firstName }))
        : toShiftCleaners(row, now),
    start: row.startAt.toISOString(),
    end: row.endAt.toISOString(),
    recurrenceId: row.recurrenceId,
    recurrence: row.recurrence,
    status: row.status,
    completedAt: row.completedAt?.toISOString() ?? null,
    finishNote: row.finishNote,
    ...toProofOfService(row.proofOfService),
    rating:
      actor.role === "cleaner" ? undefined : toShiftRating(row.proofOfService),
    finishNotice: row.finishNotice,
    ownTimeEntries: ownTimeEntries
      .filter(({ shiftId }) => shiftId === row.id)
      .map(toTimeEntry),
  };
}
