import { expect, test } from "vitest";
import { findEntryTimesIssue } from "./entry-times";

const NOW = new Date("2027-01-11T12:00:00Z");

function toUtcInstant(time) {
  return time ? `2027-01-11T${time}:00Z` : null;
}

/** Each range is "HH:mm-HH:mm", or "HH:mm-" without an end. */
function buildEntry(entryRange, breakRanges) {
  const [clockInAt, clockOutAt] = entryRange.split("-").map(toUtcInstant);
  const breaks = breakRanges.map((range) => {
    const [startAt, endAt] = range.split("-").map(toUtcInstant);
    return { id: range, startAt, endAt };
  });
  return { clockInAt, clockOutAt, breaks };
}

test.for([
  ["06:00-06:00", []],
  ["06:00-12:05", []],
  ["06:00-08:00", ["06:00-07:00", "07:00-08:00"]],
  ["06:00-", ["07:00-07:15", "11:00-"]],
])("accepts the entry %s with breaks %j", ([entryRange, breakRanges]) => {
  expect(
    findEntryTimesIssue(buildEntry(entryRange, breakRanges), NOW),
  ).toBeNull();
});

test.for([
  ["12:06-", [], "clockInAt", "in_future"],
  ["06:00-12:06", [], "clockOutAt", "in_future"],
  ["06:00-08:00", ["07:00-07:00"], "breaks", "end_not_after_start"],
  ["06:00-08:00", ["05:59-07:00"], "breaks", "break_outside_entry"],
  ["06:00-08:00", ["07:00-"], "breaks", "break_outside_entry"],
  ["06:00-08:00", ["07:00-07:30", "07:29-07:40"], "breaks", "breaks_overlap"],
  ["06:00-", ["07:00-", "07:30-07:40"], "breaks", "breaks_overlap"],
  ["06:00-", ["13:00-"], "breaks", "in_future"],
])(
  "refuses the entry %s with breaks %j at %s for %s",
  ([entryRange, breakRanges, field, rule]) => {
    expect(
      findEntryTimesIssue(buildEntry(entryRange, breakRanges), NOW),
    ).toEqual({ field, rule });
  },
);

test("refuses an entry of over 36 hours", () => {
  const entry = {
    clockInAt: "2027-01-09T23:59:59Z",
    clockOutAt: NOW,
    breaks: [],
  };

  expect(findEntryTimesIssue(entry, NOW)).toEqual({
    field: "clockOutAt",
    rule: "entry_too_long",
  });
});
