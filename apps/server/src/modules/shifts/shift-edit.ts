import type { Interval } from "@tidyshift/domain/rules/instants";
import type { PlannedShift, PlannedSite } from "./planned-shift";

/** An undefined key leaves that part of a shift unchanged. */
export interface ShiftEdit {
  site?: PlannedSite;
  cleanerIds?: string[];
  interval?: Interval;
}

export function applyShiftEdit(
  shift: PlannedShift,
  { site = shift.site, cleanerIds = shift.cleanerIds, interval }: ShiftEdit,
): PlannedShift {
  return {
    ...shift,
    ...interval,
    // A shift that stays at its site stays with its client, even if the site has since changed hands.
    site: site.id === shift.site.id ? shift.site : site,
    cleanerIds,
  };
}
