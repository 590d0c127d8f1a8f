import { expect, test } from "vitest";
import { formatPhone, parsePhone } from "./phone";

test.for([
  "091 555 0142",
  "091/555-0142",
  "+385 91 555 0142",
  "00385915550142",
])("reads %j in Croatia as E.164", (text) => {
  expect(parsePhone(text, "HR")).toBe("+385915550142");
});

test("refuses a national number without a country", () => {
  expect(parsePhone("091 555 0142", null)).toBeNull();
});

test("formats a number in international groups", () => {
  expect(formatPhone("+385915550142")).toBe("+385 91 555 0142");
});
