import { expect, test } from "vitest";
import { matchesConfirmation } from "./confirmation";

test.for([
  [" blistavo  D.O.O. ", "Blistavo d.o.o."],
  ["Marta’s Cleaning", "Marta's Cleaning"],
  ['"Cisto" - Zagreb', "„Čisto“ – Zagreb"],
] as const)("accepts %j for %j", ([typedText, expectedText]) => {
  expect(matchesConfirmation(typedText, expectedText)).toBe(true);
});

test.for(["", "Blistavo", "Blistavo d.d."])(
  "refuses %j for Blistavo d.o.o.",
  (typedText) => {
    expect(matchesConfirmation(typedText, "Blistavo d.o.o.")).toBe(false);
  },
);
