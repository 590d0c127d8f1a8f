import { toLocalDate, toLocalTime } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import {
  findUntilDateViolation,
  listOccurrenceDates,
  type RecurrencePattern,
} from "@tidyshift/domain/rules/recurrence";
import {
  isOvernight,
  type LocalShiftTimes,
} from "@tidyshift/domain/rules/shift-times";
import {
  isEndAfterStart,
  isWithinMaxDuration,
  type UpdateShiftInput,
} from "@tidyshift/domain/schemas/shifts";
import type { Transaction } from "../../db/database";
import {
  ApiError,
  createFieldError,
  requireRecord,
} from "../../http/api-error";
import type { PlannedSite } from "./planned-shift";
import { listPlannedSites } from "./planned-shifts.repository";

/**
 * Refuses an archived site, and returns a lookup that refuses an unknown one. Call this after `lockSchedule`,
 * so that no site is archived or given to another client meanwhile.
 */
export async function requireSchedulableSites(
  transaction: Transaction,
  siteIds: string[],
): Promise<(siteId: string) => PlannedSite> {
  const rows = await listPlannedSites(transaction, [...new Set(siteIds)]);
  const sitesById = new Map<string, PlannedSite>();
  for (const { archived, ...site } of rows) {
    if (archived) {
      throw new ApiError("site_archived", `Site ${site.id} is archived`);
    }
    sitesById.set(site.id, site);
  }
  return (siteId) => requireRecord(sitesById.get(siteId), "site", siteId);
}

/** Returns undefined if `input` has neither `start` nor `end`. */
export function resolveEditedInterval(
  shift: Interval,
  input: UpdateShiftInput,
): Interval | undefined {
  if (input.start === undefined && input.end === undefined) {
    return undefined;
  }
  const interval = {
    start: new Date(input.start ?? shift.start),
    end: new Date(input.end ?? shift.end),
  };
  if (!isEndAfterStart(interval)) {
    throw createFieldError("end", "end_not_after_start");
  }
  if (!isWithinMaxDuration(interval)) {
    throw createFieldError("end", "shift_too_long");
  }
  return interval;
}

/** Refuses an interval that wall times cannot express: under a minute or over 24 hours on the clock. */
export function toSeriesTimes(
  { start, end }: Interval,
  timezone: string,
): LocalShiftTimes {
  const times = {
    date: toLocalDate(start, timezone),
    startTime: toLocalTime(start, timezone),
    endTime: toLocalTime(end, timezone),
  };
  const endsOnLaterDate = toLocalDate(end, timezone) > times.date;
  if (endsOnLaterDate !== isOvernight(times)) {
    throw createFieldError(
      "end",
      endsOnLaterDate ? "shift_too_long" : "end_not_after_start",
    );
  }
  return times;
}

export function requireValidUntilDate(
  startDate: string,
  untilDate: string,
): void {
  const violation = findUntilDateViolation(startDate, untilDate);
  if (violation !== null) {
    throw createFieldError("recurrence.untilDate", violation);
  }
}

export function requireOccurrenceDates(pattern: RecurrencePattern): string[] {
  requireValidUntilDate(pattern.startDate, pattern.untilDate);
  const dates = listOccurrenceDates(pattern);
  if (dates.length === 0) {
    throw createFieldError("recurrence.untilDate", "no_occurrence");
  }
  return dates;
}
