import type { AbsenceKind } from "../schemas/absences";
import type { TimesheetTotals } from "../schemas/timesheets";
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
  const totals = {
    workedSeconds: 0,
    breakSeconds: 0,
    travelSeconds: 0,
    nightSeconds: 0,
    sundaySeconds: 0,
  };
  for (const row of rows) {
    totals.workedSeconds += row.workedSeconds;
    totals.breakSeconds += row.breakSeconds;
    totals.travelSeconds += row.travelSeconds;
    totals.nightSeconds += row.nightSeconds;
    totals.sundaySeconds += row.sundaySeconds;
  }
  return totals;
}

function clampInterval({ start, end }: Interval, bounds: Interval): Interval {
  return {
    start: start.getTime() > bounds.start.getTime() ? start : bounds.start,
    end: end.getTime() < bounds.end.getTime() ? end : bounds.end,
  };
}

/** An interval that ends before it starts, as `clampInterval` returns for disjoint ones, counts as 0. */
function getLengthSeconds({ start, end }: Interval): number {
  return Math.max(0, getSecondsBetween(start, end));
}

function sumBreakSeconds(entry: WorkedEntry, interval: Interval): number {
  let seconds = 0;
  for (const entryBreak of entry.breaks) {
    seconds += getLengthSeconds(clampInterval(entryBreak, interval));
  }
  return seconds;
}

/** `interval` must lie within `entry`. */
function getWorkedSeconds(
  entry: WorkedEntry,
  interval: Interval,
  { breaksCountAsWork }: TimesheetSettings,
): number {
  const deductedSeconds = breaksCountAsWork
    ? 0
    : sumBreakSeconds(entry, interval);
  return getLengthSeconds(interval) - deductedSeconds;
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
  const gapSeconds = getLengthSeconds({
    start: previousEntry.end,
    end: entry.start,
  });
  return gapSeconds <= maxTravelMinutes * MINUTE_SECONDS ? gapSeconds : 0;
}

function calculateSegment<Entry extends WorkedEntry>(
  entry: Entry,
  previousEntry: Entry | undefined,
  day: CalendarDay,
  settings: TimesheetSettings,
): WorkSegment<Entry> {
  const interval = clampInterval(entry, day);
  const workedSeconds = getWorkedSeconds(entry, interval, settings);
  let nightSeconds = 0;
  for (const night of day.nightIntervals) {
    nightSeconds += getWorkedSeconds(
      entry,
      clampInterval(interval, night),
      settings,
    );
  }
  const isArrivalDay = entry.start.getTime() >= day.start.getTime();
  return {
    entry,
    start: interval.start,
    end: interval.end,
    workedSeconds,
    breakSeconds: sumBreakSeconds(entry, interval),
    travelSeconds: isArrivalDay
      ? calculateTravelSeconds(previousEntry, entry, settings)
      : 0,
    nightSeconds,
    sundaySeconds: day.isSunday ? workedSeconds : 0,
  };
}

/** `entries` must be ordered by start, so that no day before an entry's first one is visited again. */
function splitEntriesByDay<Entry extends WorkedEntry>(
  { days, settings }: TimesheetCalendar,
  entries: Entry[],
): { day: CalendarDay; segments: WorkSegment<Entry>[] }[] {
  const groups = days.map((day) => ({
    day,
    segments: [] as WorkSegment<Entry>[],
  }));
  let firstDayIndex = 0;
  entries.forEach((entry, entryIndex) => {
    while (
      (days[firstDayIndex]?.end.getTime() ?? Infinity) <= entry.start.getTime()
    ) {
      firstDayIndex += 1;
    }
    for (let dayIndex = firstDayIndex; ; dayIndex += 1) {
      const group = groups[dayIndex];
      if (!group || !isOnDay(entry, group.day)) {
        break;
      }
      group.segments.push(
        calculateSegment(entry, entries[entryIndex - 1], group.day, settings),
      );
    }
  });
  return groups;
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
  const days = splitEntriesByDay(calendar, entries).flatMap(
    ({ day, segments }) => {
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
    },
  );

  return {
    days,
    weeks: sumPeriods(calendar.weeks, days),
    months: sumPeriods(calendar.months, days),
    totals: sumTimesheetTotals(days),
  };
}
