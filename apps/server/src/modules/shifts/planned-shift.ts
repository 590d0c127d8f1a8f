import { isDeepStrictEqual } from "node:util";
import type { Interval } from "@tidyshift/domain/rules/instants";
import { v7 as generateUuidV7 } from "uuid";
import type { CancelCause } from "../../db/schema.generated";

export interface PlannedSite {
  id: string;
  name: string;
  /** The client whom the visit is for, who need not be the site's current one. */
  clientId: string;
}

/** The part of a shift that a schedule write reads and decides. */
export interface PlannedShift extends Interval {
  id: string;
  site: PlannedSite;
  cleanerIds: string[];
  recurrenceId: string | null;
  occurrenceDate: string | null;
  isIndividuallyEdited: boolean;
  isCanceled: boolean;
  cancelCause: CancelCause | null;
  /** True if the shift has an accepted or pending time entry. */
  isStarted: boolean;
}

export interface ShiftChange {
  /** Null for a new shift. */
  before: PlannedShift | null;
  after: PlannedShift;
}

type NewShiftFields = Pick<
  PlannedShift,
  "id" | "site" | "cleanerIds" | "start" | "end"
> &
  Partial<PlannedShift>;

/** The ids ascend, so a series fills a few pages of each index on the id instead of changing one page per shift. */
export function generateShiftId(): string {
  return generateUuidV7();
}

export function planNewShift(fields: NewShiftFields): ShiftChange {
  return {
    before: null,
    after: {
      recurrenceId: null,
      occurrenceDate: null,
      isIndividuallyEdited: false,
      isCanceled: false,
      cancelCause: null,
      isStarted: false,
      ...fields,
    },
  };
}

export function planShiftUpdate(
  shift: PlannedShift,
  fields: Partial<PlannedShift>,
): ShiftChange {
  return { before: shift, after: { ...shift, ...fields } };
}

export function planCancellation(
  shift: PlannedShift,
  cancelCause: CancelCause,
): ShiftChange {
  return planShiftUpdate(shift, { isCanceled: true, cancelCause });
}

export function listAddedCleanerIds({ before, after }: ShiftChange): string[] {
  return after.cleanerIds.filter((id) => !before?.cleanerIds.includes(id));
}

export function listRemovedCleanerIds({
  before,
  after,
}: ShiftChange): string[] {
  return (
    before?.cleanerIds.filter((id) => !after.cleanerIds.includes(id)) ?? []
  );
}

/** True if the site or the times of an existing shift change. */
export function isMove({ before, after }: ShiftChange): boolean {
  return (
    before !== null &&
    !isDeepStrictEqual(
      [before.site.id, before.start, before.end],
      [after.site.id, after.start, after.end],
    )
  );
}

export function hasEffect({ before, after }: ShiftChange): boolean {
  return (
    before === null ||
    !isDeepStrictEqual(
      { ...before, cleanerIds: new Set(before.cleanerIds) },
      { ...after, cleanerIds: new Set(after.cleanerIds) },
    )
  );
}
