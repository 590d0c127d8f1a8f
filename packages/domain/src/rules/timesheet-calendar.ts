import {
  listDates,
  getIsoWeekday,
  toInstant,
  addDays,
  type DateRange,
} from "./calendar";
import {
  addSeconds,
  DAY_SECONDS,
  getSecondsBetween,
  type Interval,
} from "./instants";
import { splitRange } from "./report-periods";

export interface TimesheetSettings {
  timezone: string;
  breaksCountAsWork: boolean;
  nightStartTime: string;
  nightEndTime: string;
  maxTravelMinutes: number;
}

export interface CalendarDay extends Interval {
  date: string;
  isSunday: boolean;
  nightIntervals: Interval[];
}

export interface TimesheetCalendar {
  settings: TimesheetSettings;
  days: CalendarDay[];
  weeks: DateRange[];
  months: DateRange[];
}

const SUNDAY_ISO_WEEKDAY = 7;

function buildCalendarDay(
  date: string,
  start: Date,
  { timezone, nightStartTime, nightEndTime }: TimesheetSettings,
): CalendarDay {
  const end = toInstant(addDays(date, 1), "00:00", timezone);

  // A time zone lookup is slow, and only a day with a daylight saving change needs one.
  function resolveLocalTime(localTime: string): Date {
    return getSecondsBetween(start, end) === DAY_SECONDS
      ? addSeconds(start, getSecondsBetween(date, `${date}T${localTime}Z`))
      : toInstant(date, localTime, timezone);
  }

  const nightStart = resolveLocalTime(nightStartTime);
  const nightEnd = resolveLocalTime(nightEndTime);
  const nightIntervals =
    nightStartTime < nightEndTime
      ? [{ start: nightStart, end: nightEnd }]
      : [
          { start, end: nightEnd },
          { start: nightStart, end },
        ];
  return {
    date,
    start,
    end,
    isSunday: getIsoWeekday(date) === SUNDAY_ISO_WEEKDAY,
    nightIntervals,
  };
}

/** Does all time zone conversion for `range` once, so that a whole team's timesheets share it. */
export function buildTimesheetCalendar(
  range: DateRange,
  settings: TimesheetSettings,
): TimesheetCalendar {
  const days: CalendarDay[] = [];
  for (const date of listDates(range)) {
    const start =
      days.at(-1)?.end ?? toInstant(date, "00:00", settings.timezone);
    days.push(buildCalendarDay(date, start, settings));
  }
  return {
    settings,
    days,
    weeks: splitRange(range, "week"),
    months: splitRange(range, "month"),
  };
}
