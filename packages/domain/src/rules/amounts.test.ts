import { expect, test } from "vitest";
import { calculateMargin, sumAmounts } from "./amounts";

test.for([
  { amounts: ["0.10", "0.20"], expectedSum: "0.30" },
  { amounts: ["80", "0.5"], expectedSum: "80.50" },
  { amounts: ["99999999999999.99", "0.02"], expectedSum: "100000000000000.01" },
  { amounts: ["80.00", null], expectedSum: "80.00" },
  { amounts: [null], expectedSum: null },
  { amounts: [], expectedSum: "0.00" },
])("sums $amounts to $expectedSum", ({ amounts, expectedSum }) => {
  expect(sumAmounts(amounts)).toBe(expectedSum);
});

test("keeps the sign of a margin between -1 and 0", () => {
  expect(calculateMargin("10.00", "10.05")).toBe("-0.05");
});

test("has no margin when the revenue is unknown", () => {
  expect(calculateMargin(null, "30.00")).toBeNull();
});
