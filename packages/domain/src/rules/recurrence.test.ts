import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { addDays, listDates } from "./calendar";
import {
  createIntervalResolver,
  findUntilDateViolation,
  listOccurrenceDates,
} from "./recurrence";
import { toShiftInterval } from "./shift-times";

const SEED = 20270111;
const MINUTE_MILLISECONDS = 60_000;

// Each date has a change of offset in its zone, including changes at midnight and by half an hour.
const TRANSITIONS = [
  ["Europe/Berlin", "2027-03-28"],
  ["Europe/Berlin", "2027-10-31"],
  ["Europe/Lisbon", "2027-03-28"],
  ["Atlantic/Azores", "2027-03-28"],
  ["Atlantic/Azores", "2027-10-31"],
  ["America/New_York", "2027-03-14"],
  ["America/New_York", "2027-11-07"],
  ["America/Santiago", "2027-04-04"],
  ["America/Santiago", "2027-09-05"],
  ["Australia/Lord_Howe", "2027-04-04"],
  ["Australia/Lord_Howe", "2027-10-03"],
];

// Half of the values are up to 04:00, when offsets change.
const quarterHourArbitrary = fc.oneof(fc.nat(16), fc.nat(95));

const patternArbitrary = fc
  .record({
    dayOffset: fc.nat(2000),
    dayCount: fc.nat(400),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalWeeks: fc.integer({ min: 1, max: 8 }),
  })
  .map(({ dayOffset, dayCount, ...fields }) => ({
    ...fields,
    startDate: addDays("2026-01-01", dayOffset),
    untilDate: addDays("2026-01-01", dayOffset + dayCount),
  }));

function getWeekStart(date) {
  return DateTime.fromISO(date, { zone: "utc" }).startOf("week");
}

/** Reads a zone's wall time through Intl, as milliseconds of the same wall time in UTC. */
function createWallClockReader(timeZone) {
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return (instant) =>
    Date.parse(`${format.format(instant).replace(" ", "T")}Z`);
}

function formatMinuteOfDay(minute) {
  return new Date(minute * MINUTE_MILLISECONDS).toISOString().slice(11, 16);
}

test("counts 21 Tuesdays and Thursdays from 14 January to 25 March inclusive", () => {
  const dates = listOccurrenceDates({
    startDate: "2027-01-14",
    untilDate: "2027-03-25",
    weekdays: [2, 4],
    intervalWeeks: 1,
  });

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    21,
    "2027-01-14",
    "2027-03-25",
  ]);
});

test("counts the interval from the ISO week of the start across a 53-week year", () => {
  const dates = listOccurrenceDates({
    startDate: "2026-12-23",
    untilDate: "2027-01-20",
    weekdays: [1, 7],
    intervalWeeks: 2,
  });

  expect(dates).toEqual([
    "2026-12-27",
    "2027-01-04",
    "2027-01-10",
    "2027-01-18",
  ]);
});

test.for([
  ["2027-01-10", "end_before_start"],
  ["2027-01-11", null],
  ["2029-01-11", null],
  ["2029-01-12", "range_too_long"],
])(
  "a series from 2027-01-11 until %s violates %s",
  ([untilDate, expectedRule]) => {
    expect(findUntilDateViolation("2027-01-11", untilDate)).toBe(expectedRule);
  },
);

test("lists exactly the dates that have a chosen weekday in a chosen week", () => {
  const property = fc.property(patternArbitrary, (pattern) => {
    const firstMonday = getWeekStart(pattern.startDate);
    const expectedDates = listDates({
      from: pattern.startDate,
      to: pattern.untilDate,
    }).filter(
      (date) =>
        pattern.weekdays.includes(new Date(date).getUTCDay() || 7) &&
        getWeekStart(date).diff(firstMonday).as("weeks") %
          pattern.intervalWeeks ===
          0,
    );

    expect(listOccurrenceDates(pattern)).toEqual(expectedDates);
  });

  fc.assert(property, { seed: SEED });
});

test("keeps the wall times of a daily series across a change of offset, or the duration if the start is skipped", () => {
  const property = fc.property(
    fc.constantFrom(...TRANSITIONS),
    quarterHourArbitrary.map((index) => index * 15),
    quarterHourArbitrary.map((index) => (index + 1) * 15),
    ([timezone, transitionDate], startMinute, durationMinutes) => {
      const readWallClock = createWallClockReader(timezone);
      const startTime = formatMinuteOfDay(startMinute);
      const endTime = formatMinuteOfDay(startMinute + durationMinutes);
      const duration = durationMinutes * MINUTE_MILLISECONDS;
      const [offsetBefore, offsetAfter] = [-2, 2]
        .map((dayCount) => new Date(addDays(transitionDate, dayCount)))
        .map((instant) => readWallClock(instant) - instant);
      const findFirstInstant = (wallTime) =>
        [wallTime - offsetBefore, wallTime - offsetAfter].find(
          (instant) => readWallClock(instant) === wallTime,
        );
      const dates = listOccurrenceDates({
        startDate: addDays(transitionDate, -2),
        untilDate: addDays(transitionDate, 1),
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        intervalWeeks: 1,
      });

      expect(offsetAfter).not.toBe(offsetBefore);
      for (const date of dates) {
        const wallStart = Date.parse(`${date}T${startTime}Z`);
        const exactStart = findFirstInstant(wallStart);
        const exactEnd = exactStart && findFirstInstant(wallStart + duration);
        expect(toShiftInterval({ date, startTime, endTime }, timezone)).toEqual(
          {
            start: new Date(exactStart ?? wallStart - offsetBefore),
            end: new Date(exactEnd ?? wallStart + duration - offsetBefore),
          },
        );
      }
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test("resolves the dates of a series to the same instants as converting each one", () => {
  const timeArbitrary = quarterHourArbitrary.map((index) =>
    formatMinuteOfDay(index * 15),
  );
  const property = fc.property(
    fc.constantFrom(...TRANSITIONS),
    fc.record({ startTime: timeArbitrary, endTime: timeArbitrary }),
    ([timezone, transitionDate], times) => {
      const dates = listDates({
        from: addDays(transitionDate, -20),
        to: addDays(transitionDate, 20),
      });

      expect(dates.map(createIntervalResolver(times, timezone))).toEqual(
        dates.map((date) => toShiftInterval({ date, ...times }, timezone)),
      );
    },
  );

  fc.assert(property, { seed: SEED });
});
