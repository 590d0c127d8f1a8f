import type { AbsenceKind } from "../schemas/absences";
import type { TimesheetTotals } from "../schemas/timesheets";
import { sumField } from "./aggregates";
import type { DateRange } from "./calendar";
import { getSecondsBetween, MINUTE_SECONDS, type Interval } from "./instants";
import { isDateInRange } from "./report-periods";
import type {
  CalendarDay,
  TimesheetCalendar,
  TimesheetSettings,
} from "./timesheet-calendar";

/** A closed, accepted time entry. */
export interface WorkedEntry extends Interval {
  siteId: string;
  breaks: Interval[];
}

/** The part of an entry that lies on one local date. */
interface WorkSegment<Entry> extends Interval, TimesheetTotals {
  entry: Entry;
}

export interface CalculatedDay<Entry> extends TimesheetTotals {
  date: string;
  absenceKind: AbsenceKind | null;
  segments: WorkSegment<Entry>[];
}

export interface CalculatedTimesheet<Entry> {
  /** Only the dates with work or an absence, and only the weeks and months with such a date. */
  days: CalculatedDay<Entry>[];
  weeks: (DateRange & TimesheetTotals)[];
  months: (DateRange & TimesheetTotals)[];
  totals: TimesheetTotals;
}

export function sumTimesheetTotals(rows: TimesheetTotals[]): TimesheetTotals {
  return {
    workedSeconds: sumField(rows, "workedSeconds"),
    breakSeconds: sumField(rows, "breakSeconds"),
    travelSeconds: sumField(rows, "travelSeconds"),
    nightSeconds: sumField(rows, "nightSeconds"),
    sundaySeconds: sumField(rows, "sundaySeconds"),
  };
}

function clampInterval({ start, end }: Interval, bounds: Interval): Interval {
  return {
    start: start.getTime() > bounds.start.getTime() ? start : bounds.start,
    end: end.getTime() < bounds.end.getTime() ? end : bounds.end,
  };
}

/** An interval that ends before it starts, as `clampInterval` returns for disjoint ones, counts as 0. */
function sumSeconds(intervals: Interval[]): number {
  return intervals.reduce(
    (sum, { start, end }) => sum + Math.max(0, getSecondsBetween(start, end)),
    0,
  );
}

function sumBreakSeconds(entry: WorkedEntry, intervals: Interval[]): number {
  return sumSeconds(
    intervals.flatMap((interval) =>
      entry.breaks.map((entryBreak) => clampInterval(entryBreak, interval)),
    ),
  );
}

/** An entry of 0 seconds lies on the day of its clock-in. */
function isOnDay(entry: Interval, day: Interval): boolean {
  const startTime = entry.start.getTime();
  return (
    startTime < day.end.getTime() &&
    (startTime >= day.start.getTime() ||
      entry.end.getTime() > day.start.getTime())
  );
}

function calculateTravelSeconds(
  previousEntry: WorkedEntry | undefined,
  entry: WorkedEntry,
  { maxTravelMinutes }: TimesheetSettings,
): number {
  if (!previousEntry || previousEntry.siteId === entry.siteId) {
    return 0;
  }
  const gapSeconds = sumSeconds([
    { start: previousEntry.end, end: entry.start },
  ]);
  return gapSeconds <= maxTravelMinutes * MINUTE_SECONDS ? gapSeconds : 0;
}

function calculateSegment<Entry extends WorkedEntry>(
  { entry, travelSeconds }: { entry: Entry; travelSeconds: number },
  day: CalendarDay,
  settings: TimesheetSettings,
): WorkSegment<Entry> {
  function sumWorkedSeconds(intervals: Interval[]): number {
    return (
      sumSeconds(intervals) -
      (settings.breaksCountAsWork ? 0 : sumBreakSeconds(entry, intervals))
    );
  }

  const interval = clampInterval(entry, day);
  const workedSeconds = sumWorkedSeconds([interval]);
  return {
    entry,
    start: interval.start,
    end: interval.end,
    workedSeconds,
    breakSeconds: sumBreakSeconds(entry, [interval]),
    // Travel belongs to the date of the arrival.
    travelSeconds: entry.start >= day.start ? travelSeconds : 0,
    nightSeconds: sumWorkedSeconds(
      day.nightIntervals.map((night) => clampInterval(interval, night)),
    ),
    sundaySeconds: day.isSunday ? workedSeconds : 0,
  };
}

function sumPeriods(
  periods: DateRange[],
  days: CalculatedDay<unknown>[],
): (DateRange & TimesheetTotals)[] {
  return periods.flatMap((period) => {
    const periodDays = days.filter(({ date }) => isDateInRange(date, period));
    return periodDays.length === 0
      ? []
      : { ...period, ...sumTimesheetTotals(periodDays) };
  });
}

/**
 * `entries` are one member's, ordered by start. To get the travel to the first one right, they must
 * include any entry that ended up to `maxTravelMinutes` before the calendar begins.
 */
export function calculateTimesheet<Entry extends WorkedEntry>(
  calendar: TimesheetCalendar,
  entries: Entry[],
  absences: (DateRange & { kind: AbsenceKind })[],
): CalculatedTimesheet<Entry> {
  const arrivals = entries.map((entry, index) => ({
    entry,
    travelSeconds: calculateTravelSeconds(
      entries[index - 1],
      entry,
      calendar.settings,
    ),
  }));
  const days = calendar.days.flatMap((day) => {
    const segments = arrivals
      .filter(({ entry }) => isOnDay(entry, day))
      .map((arrival) => calculateSegment(arrival, day, calendar.settings));
    const absence = absences.find((range) => isDateInRange(day.date, range));
    if (segments.length === 0 && !absence) {
      return [];
    }
    return {
      date: day.date,
      absenceKind: absence?.kind ?? null,
      segments,
      ...sumTimesheetTotals(segments),
    };
  });

  return {
    days,
    weeks: sumPeriods(calendar.weeks, days),
    months: sumPeriods(calendar.months, days),
    totals: sumTimesheetTotals(days),
  };
}
