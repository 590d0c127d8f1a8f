import type { Shift, ShiftStatus } from "@tidyshift/domain/schemas/shifts";

/** A shift that nobody has started shows as late as soon as one of its cleaners is. */
export function getDisplayStatus({
  status,
  cleaners,
}: Pick<Shift, "status" | "cleaners">): ShiftStatus | "late" {
  const hasLateCleaner = cleaners.some(({ state }) => state === "late");
  return status === "scheduled" && hasLateCleaner ? "late" : status;
}

/** A pending time entry also starts a shift, and shows only in its cleaner's state. */
export function isShiftStarted({ status, cleaners }: Shift): boolean {
  return (
    status === "in_progress" ||
    status === "completed" ||
    cleaners.some(hasClockedIn)
  );
}

function hasClockedIn({ state }: Shift["cleaners"][number]): boolean {
  return state === "on_site" || state === "done";
}
