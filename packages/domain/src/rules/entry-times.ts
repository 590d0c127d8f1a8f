import { MAX_ENTRY_HOURS } from "../limits";
import { instantSchema } from "../schemas/fields";
import type { TimeEntryBreak } from "../schemas/time-entries";
import type { ValidationRule } from "../schemas/validation-rules";
import { MAX_CLOCK_SKEW_SECONDS } from "./event-time";
import { getSecondsBetween, HOUR_SECONDS, type Instant } from "./instants";

export interface EntryTimes {
  clockInAt: Instant;
  clockOutAt: Instant | null;
  /** Sorted by `startAt`. */
  breaks: TimeEntryBreak[];
}

interface EntryTimesIssue {
  field: keyof EntryTimes;
  rule: ValidationRule;
}

/** True if an entry that starts at `clockInAt` can contain `instant`. */
export function fitsMaxEntryDuration(
  clockInAt: Instant,
  instant: Instant,
): boolean {
  const elapsedSeconds = getSecondsBetween(clockInAt, instant);
  return (
    elapsedSeconds >= 0 && elapsedSeconds <= MAX_ENTRY_HOURS * HOUR_SECONDS
  );
}

function isBefore(first: Instant, second: Instant): boolean {
  return getSecondsBetween(first, second) > 0;
}

function isInFuture(instant: Instant, now: Date): boolean {
  return getSecondsBetween(now, instant) > MAX_CLOCK_SKEW_SECONDS;
}

function validateClockIn(
  { clockInAt }: EntryTimes,
  now: Date,
): ValidationRule | null {
  if (!instantSchema.safeParse(new Date(clockInAt).toISOString()).success) {
    return "year_out_of_range";
  }
  return isInFuture(clockInAt, now) ? "in_future" : null;
}

function validateClockOut(
  { clockInAt, clockOutAt }: EntryTimes,
  now: Date,
): ValidationRule | null {
  if (clockOutAt === null) {
    return null;
  }
  if (isBefore(clockOutAt, clockInAt)) {
    return "end_before_start";
  }
  if (!fitsMaxEntryDuration(clockInAt, clockOutAt)) {
    return "entry_too_long";
  }
  return isInFuture(clockOutAt, now) ? "in_future" : null;
}

function validateBreaks(
  { clockInAt, clockOutAt, breaks }: EntryTimes,
  now: Date,
): ValidationRule | null {
  for (const [index, { startAt, endAt }] of breaks.entries()) {
    if (endAt !== null && !isBefore(startAt, endAt)) {
      return "end_not_after_start";
    }
    const endsAfterEntry =
      clockOutAt !== null && (endAt === null || isBefore(clockOutAt, endAt));
    if (isBefore(startAt, clockInAt) || endsAfterEntry) {
      return "break_outside_entry";
    }
    if (isInFuture(endAt ?? startAt, now)) {
      return "in_future";
    }
    const nextBreak = breaks[index + 1];
    if (nextBreak && (endAt === null || isBefore(nextBreak.startAt, endAt))) {
      return "breaks_overlap";
    }
  }
  return null;
}

/** Validates the times that a manager enters or approves. Returns the first issue. */
export function findEntryTimesIssue(
  entry: EntryTimes,
  now: Date,
): EntryTimesIssue | null {
  const clockInRule = validateClockIn(entry, now);
  if (clockInRule) {
    return { field: "clockInAt", rule: clockInRule };
  }
  const clockOutRule = validateClockOut(entry, now);
  if (clockOutRule) {
    return { field: "clockOutAt", rule: clockOutRule };
  }
  const breaksRule = validateBreaks(entry, now);
  return breaksRule && { field: "breaks", rule: breaksRule };
}
