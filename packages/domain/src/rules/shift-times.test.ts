import { expect, test } from "vitest";
import { getSecondsBetween } from "./instants";
import { toShiftInterval } from "./shift-times";

const TIMEZONE = "Europe/Berlin";

test.for([
  { date: "2027-01-11", expectedHours: 8 },
  { date: "2027-03-27", expectedHours: 7 },
  { date: "2027-10-30", expectedHours: 9 },
])(
  "22:00–06:00 from $date lasts $expectedHours hours",
  ({ date, expectedHours }) => {
    const { start, end } = toShiftInterval(
      { date, startTime: "22:00", endTime: "06:00" },
      TIMEZONE,
    );

    expect(getSecondsBetween(start, end)).toBe(expectedHours * 3600);
  },
);

test("moves a skipped start forward and keeps the duration", () => {
  const interval = toShiftInterval(
    { date: "2027-03-28", startTime: "02:30", endTime: "03:15" },
    TIMEZONE,
  );

  expect(interval).toEqual({
    start: new Date("2027-03-28T03:30+02:00"),
    end: new Date("2027-03-28T04:15+02:00"),
  });
});

test("takes the first occurrence of a repeated start", () => {
  const { start } = toShiftInterval(
    { date: "2027-10-31", startTime: "02:30", endTime: "05:00" },
    TIMEZONE,
  );

  expect(start).toEqual(new Date("2027-10-31T02:30+02:00"));
});
