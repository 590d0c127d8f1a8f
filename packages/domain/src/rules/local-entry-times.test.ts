import { expect, test } from "vitest";
import {
  setClockInTime,
  toEntryTimestamps,
  toLocalEntryTimes,
} from "./local-entry-times";

const TIMEZONE = "Europe/Berlin";

function toUtc(berlinWinterTime) {
  return new Date(`${berlinWinterTime}+01:00`).toISOString();
}

function buildEntry(clockIn, clockOut, breakTimes = []) {
  return {
    clockInAt: toUtc(clockIn),
    clockOutAt: clockOut && toUtc(clockOut),
    breaks: breakTimes.map(([start, end], index) => ({
      id: String(index),
      startAt: toUtc(start),
      endAt: end && toUtc(end),
    })),
  };
}

function editEntry(entry, changes) {
  return toEntryTimestamps(
    { ...toLocalEntryTimes(entry, TIMEZONE), ...changes },
    TIMEZONE,
    entry,
  );
}

test.for([
  [
    "an open entry with a running break",
    buildEntry("2027-01-11T06:00:41", null, [["2027-01-11T07:00:09", null]]),
  ],
  [
    "an entry that ends in the repeated hour",
    buildEntry("2027-10-30T21:00:00", "2027-10-31T02:30:00"),
  ],
  [
    "an entry with a break on its second day",
    buildEntry("2027-01-11T06:00:00", "2027-01-12T09:00:00", [
      ["2027-01-12T07:00:00", "2027-01-12T07:30:00"],
    ]),
  ],
])("leaves %s unchanged without an edit", ([, entry]) => {
  expect(editEntry(entry, {})).toEqual(entry);
});

test("keeps the seconds of the clock-in when the clock-out changes", () => {
  const entry = buildEntry("2027-01-11T06:00:41", "2027-01-11T08:00:17");

  expect(editEntry(entry, { clockOutTime: "08:20" })).toEqual(
    buildEntry("2027-01-11T06:00:41", "2027-01-11T08:20:00"),
  );
});

test("puts a clock-out time before the clock-in time on the next day", () => {
  const entry = buildEntry("2027-01-11T22:00:00", "2027-01-11T23:30:00");

  expect(editEntry(entry, { clockOutTime: "00:15" }).clockOutAt).toBe(
    toUtc("2027-01-12T00:15:00"),
  );
});

test("moves the clock-out and the breaks with the date", () => {
  const entry = buildEntry("1970-01-01T22:00:41", "1970-01-02T02:00:17", [
    ["1970-01-02T00:10:05", "1970-01-02T00:40:06"],
  ]);

  expect(editEntry(entry, { clockInDate: "2027-01-11" })).toEqual(
    buildEntry("2027-01-11T22:00:41", "2027-01-12T02:00:17", [
      ["2027-01-12T00:10:05", "2027-01-12T00:40:06"],
    ]),
  );
});

test("ends a running break at a new clock-out", () => {
  const entry = buildEntry("2027-01-11T06:00:00", null, [
    ["2027-01-11T07:00:00", null],
  ]);

  expect(editEntry(entry, { clockOutTime: "07:30" }).breaks[0].endAt).toBe(
    toUtc("2027-01-11T07:30:00"),
  );
});

test.for([
  ["00:05", "23:55", "2027-01-10"],
  ["23:55", "00:05", "2027-01-12"],
  ["06:00", "19:00", "2027-01-11"],
])(
  "dates a clock-in moved from %s on 11 January to %s as %s",
  ([previousTime, newTime, expectedDate]) => {
    const times = toLocalEntryTimes(
      buildEntry(`2027-01-11T${previousTime}:00`, null),
      TIMEZONE,
    );

    expect(setClockInTime(times, newTime).clockInDate).toBe(expectedDate);
  },
);
