import { expect, test } from "vitest";
import { parseTypedHours } from "./typed-hours";

test.for(["37.5", "37,5", "37,50", "37:30", "37h30", " 37,5 h "])(
  "reads %j as 37.5 hours",
  (text) => {
    expect(parseTypedHours(text)).toBe(37.5);
  },
);

test.for(["", "-8", "1e2", "37:75", "37:5", "1.250", "full time"])(
  "returns NaN for %j",
  (text) => {
    expect(parseTypedHours(text)).toBeNaN();
  },
);
