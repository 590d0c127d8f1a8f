import { expect, test } from "vitest";
import { deriveCleanerState } from "./cleaner-state";

function toInstant(time) {
  return new Date(`2027-01-11T${time}Z`);
}

test.for([
  { time: "06:15:00", expectedState: "scheduled" },
  { time: "06:15:01", expectedState: "late" },
  { time: "08:00:00", expectedState: "missed" },
  { time: "07:00:00", isAbsent: true, expectedState: "absent" },
  { time: "07:00:00", isCanceled: true, expectedState: "canceled" },
  {
    time: "09:00:00",
    hasEntry: true,
    hasOpenEntry: true,
    expectedState: "on_site",
  },
  { time: "07:00:00", hasEntry: true, isAbsent: true, expectedState: "done" },
])(
  "a cleaner of a 06:00–08:00 shift is $expectedState at $time",
  ({ time, isCanceled, expectedState, ...attendance }) => {
    const shift = {
      start: toInstant("06:00"),
      end: toInstant("08:00"),
      isCanceled,
    };

    expect(deriveCleanerState(shift, attendance, toInstant(time))).toBe(
      expectedState,
    );
  },
);
