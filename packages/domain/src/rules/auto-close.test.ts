import { expect, test } from "vitest";
import { planAutoClose } from "./auto-close";

function toUtcDate(time) {
  return new Date(`2027-01-11T${time}:00Z`);
}

test.for([
  { clockIn: "06:00", shiftEnd: "08:00", due: "18:00", clockOut: "08:00" },
  { clockIn: "08:20", shiftEnd: "08:00", due: "20:20", clockOut: "08:20" },
  { clockIn: "06:00", shiftEnd: "22:00", due: "22:00", clockOut: "22:00" },
])(
  "an entry from $clockIn in a shift until $shiftEnd is due at $due and ends at $clockOut",
  ({ clockIn, shiftEnd, due, clockOut }) => {
    expect(planAutoClose(toUtcDate(clockIn), toUtcDate(shiftEnd))).toEqual({
      dueAt: toUtcDate(due),
      clockOutAt: toUtcDate(clockOut),
    });
  },
);
