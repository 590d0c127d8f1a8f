import { expect, test } from "vitest";
import { createFormatters, formatDuration } from "./formatters";

function createBerlinFormatters(options) {
  return createFormatters({
    language: "en",
    timezone: "Europe/Berlin",
    currency: "EUR",
    ...options,
  });
}

test.for([
  [0, "0\u00A0min"],
  [3599, "1\u00A0h"],
  [11_040, "3\u00A0h 04\u00A0min"],
])("formats %i seconds as %s", ([durationSeconds, expected]) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test("formats a time in the company's time zone", () => {
  expect(createBerlinFormatters().formatTime("2027-01-10T23:05:00Z")).toBe(
    "00:05",
  );
});

test("follows a phone's 12-hour setting", () => {
  expect(
    createBerlinFormatters({
      locale: "en-US",
      uses24HourClock: false,
    }).formatLocalTime("14:30"),
  ).toMatch(/^2:30\sPM$/);
});

test.for([
  ["en", 60, "60\u00A0m"],
  ["en", 2000, "2.0\u00A0km"],
  ["de", 2000, "2,0\u00A0km"],
])(
  "formats a distance in %s: %i m is %s",
  ([language, distanceMeters, expected]) => {
    expect(
      createBerlinFormatters({ language }).formatDistance(distanceMeters),
    ).toBe(expected);
  },
);

test.for([
  [["Ana"], "Ana"],
  [["Ana", "Ivan", "Luka"], "Ana, Ivan i Luka"],
])("joins %j in Croatian", ([names, expected]) => {
  expect(createBerlinFormatters({ language: "hr" }).formatList(names)).toBe(
    expected,
  );
});
