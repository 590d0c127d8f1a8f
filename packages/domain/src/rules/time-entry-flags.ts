import { TIME_ENTRY_FLAGS, type TimeEntryFlag } from "../schemas/time-entries";

type FlagStates = Partial<Record<TimeEntryFlag, boolean>>;

export function selectFlags(states: FlagStates): TimeEntryFlag[] {
  return updateFlags([], states);
}

/** Sets or clears each flag named in `states` and keeps the others. The result has no duplicates. */
export function updateFlags(
  flags: TimeEntryFlag[],
  states: FlagStates,
): TimeEntryFlag[] {
  return TIME_ENTRY_FLAGS.filter(
    (flag) => states[flag] ?? flags.includes(flag),
  );
}
