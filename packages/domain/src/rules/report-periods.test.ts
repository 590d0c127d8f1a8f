import { expect, test } from "vitest";
import { selectBucketUnit, splitRange } from "./report-periods";

test.for([
  ["2027-01-31", "day"],
  ["2027-02-01", "week"],
  ["2027-07-01", "week"],
  ["2027-07-02", "month"],
])("charts 1 January to %s by %s", ([to, expectedUnit]) => {
  expect(selectBucketUnit({ from: "2027-01-01", to })).toBe(expectedUnit);
});

test("clips the first and the last week to the range", () => {
  expect(splitRange({ from: "2027-01-01", to: "2027-01-12" }, "week")).toEqual([
    { from: "2027-01-01", to: "2027-01-03" },
    { from: "2027-01-04", to: "2027-01-10" },
    { from: "2027-01-11", to: "2027-01-12" },
  ]);
});

test("ends a leap February on the 29th", () => {
  expect(splitRange({ from: "2028-02-10", to: "2028-03-01" }, "month")).toEqual(
    [
      { from: "2028-02-10", to: "2028-02-29" },
      { from: "2028-03-01", to: "2028-03-01" },
    ],
  );
});
