import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { MemberActor } from "../../http/context";
import { toTimeEntry } from "../time-entries/time-entries.mapper";
import type { TimeEntryRow } from "../time-entries/time-entries.repository";
import type { ShiftDetailRow } from "./shifts.repository";

/** `ownTimeEntries` may also hold the actor's entries of other shifts. */
export function toShift(
  row: ShiftDetailRow,
  actor: MemberActor,
  ownTimeEntries: TimeEntryRow[],
): Shift {
  return {
    id: row.id,
    siteId: row.siteId,
    site: row.site,
    cleanerIds: row.cleaners.map(({ id }) => id),
    cleaners: row.cleaners.map(({ id, firstName, name }) =>
      actor.role === "cleaner" ? { id, firstName } : { id, firstName, name },
    ),
    start: row.startAt.toISOString(),
    end: row.endAt.toISOString(),
    recurrenceId: row.recurrenceId,
    status: row.status,
    completedAt: row.completedAt?.toISOString() ?? null,
    finishNote: row.finishNote,
    finishNotice: row.finishNotice,
    ownTimeEntries: ownTimeEntries
      .filter(({ shiftId }) => shiftId === row.id)
      .map(toTimeEntry),
  };
}
