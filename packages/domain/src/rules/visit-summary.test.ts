import { expect, test } from "vitest";
import { summarizeVisit } from "./visit-summary";

const COMPLETED_AT = new Date("2027-01-11T08:00:00Z");

function buildEntry(memberId, clockInTime, clockOutTime) {
  return {
    memberId,
    firstName: "Ana",
    clockInAt: `2027-01-11T${clockInTime}:00Z`,
    clockOutAt: `2027-01-11T${clockOutTime}:00Z`,
  };
}

test("excludes the gap between a staggered crew from the duration", () => {
  const entries = [
    buildEntry("a", "06:00", "07:00"),
    buildEntry("b", "07:10", "08:00"),
  ];

  expect(summarizeVisit(entries, COMPLETED_AT)).toMatchObject({
    arrivedAt: "2027-01-11T06:00:00.000Z",
    finishedAt: "2027-01-11T08:00:00.000Z",
    durationSeconds: 110 * 60,
  });
});

test("names a member with two entries once", () => {
  const entries = [
    buildEntry("a", "06:00", "07:00"),
    buildEntry("a", "07:10", "08:00"),
  ];

  expect(summarizeVisit(entries, COMPLETED_AT).cleanerFirstNames).toEqual([
    "Ana",
  ]);
});

test("names both members who share a first name", () => {
  const entries = [
    buildEntry("a", "06:00", "08:00"),
    buildEntry("b", "06:00", "08:00"),
  ];

  expect(summarizeVisit(entries, COMPLETED_AT).cleanerFirstNames).toEqual([
    "Ana",
    "Ana",
  ]);
});
