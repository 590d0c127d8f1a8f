import type { TimeEntry, TimeEntryFlag } from "../schemas/time-entries";

const UNVERIFIED_FLAGS: TimeEntryFlag[] = [
  "outside_fence",
  "no_location",
  "no_site_pin",
  "mock_location",
  "manual",
  "auto_closed",
];

type VerifiableEntry = Pick<TimeEntry, "status" | "flags" | "editedBy">;

function isEntryVerified({ flags, editedBy }: VerifiableEntry): boolean {
  return (
    editedBy === null && !flags.some((flag) => UNVERIFIED_FLAGS.includes(flag))
  );
}

/** Decides "Verified on site by GPS". Only accepted entries are part of a visit. */
export function isVisitVerified(timeEntries: VerifiableEntry[]): boolean {
  const acceptedEntries = timeEntries.filter(
    ({ status }) => status === "accepted",
  );
  return acceptedEntries.length > 0 && acceptedEntries.every(isEntryVerified);
}
