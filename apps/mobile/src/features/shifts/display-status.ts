import type { Shift, ShiftStatus } from "@tidyshift/domain/schemas/shifts";

export type DisplayStatus = ShiftStatus | "late";

/** A shift that nobody has started shows as late as soon as one of its cleaners is. */
export function getDisplayStatus({
  status,
  cleaners,
}: Pick<Shift, "status" | "cleaners">): DisplayStatus {
  const hasLateCleaner = cleaners.some(({ state }) => state === "late");
  return status === "scheduled" && hasLateCleaner ? "late" : status;
}
