import {
  listDates,
  getIsoWeekday,
  toInstant,
  toInterval,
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
  range: DateRange;
  interval: Interval;
  days: CalendarDay[];
  weeks: DateRange[];
  months: DateRange[];
}

const SUNDAY_ISO_WEEKDAY = 7;

function buildCalendarDay(
  date: string,
  { start, end }: Interval,
  { timezone, nightStartTime, nightEndTime }: TimesheetSettings,
): CalendarDay {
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
  const interval = toInterval(range, settings.timezone);
  const dates = listDates(range);
  const days: CalendarDay[] = [];
  for (const [index, date] of dates.entries()) {
    const nextDate = dates[index + 1];
    const start = days.at(-1)?.end ?? interval.start;
    const end = nextDate
      ? toInstant(nextDate, "00:00", settings.timezone)
      : interval.end;
    days.push(buildCalendarDay(date, { start, end }, settings));
  }
  return {
    settings,
    range,
    interval,
    days,
    weeks: splitRange(range, "week"),
    months: splitRange(range, "month"),
  };
}
