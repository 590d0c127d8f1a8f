import { expect, test } from "vitest";
import { getDamageBody, getDamageTitle } from "./damage-title";

test.for([
  ["Cracked glass panel. Meeting room 2.", "Cracked glass panel"],
  ["Cracked glass panel.", "Cracked glass panel"],
  ["Leaking tap\r\nKitchen. First floor", "Leaking tap"],
  ["Water everywhere! please call", "Water everywhere!"],
  ["Scratch of approx. 2.5 cm. Left door", "Scratch of approx. 2.5 cm"],
  ["Kratzer im 2. Stock. Schon vorher da", "Kratzer im 2. Stock"],
  ["Flecken, z. B. Kaffee. Im Flur", "Flecken, z. B. Kaffee"],
  ["Napuklo staklo. Četvrti kat", "Napuklo staklo"],
  ["...", "..."],
])("the title of %j is %j", ([description, expectedTitle]) => {
  expect(getDamageTitle(description)).toBe(expectedTitle);
});

test("shortens a long title without splitting a surrogate pair", () => {
  expect(getDamageTitle("🪟".repeat(100))).toBe(`${"🪟".repeat(79)}…`);
});

test("the body is the text after the first sentence", () => {
  expect(getDamageBody("Cracked glass panel. Meeting room 2.")).toBe(
    "Meeting room 2.",
  );
});

test("the body is the whole description when the title is shortened", () => {
  const description = "x".repeat(100);

  expect(getDamageBody(description)).toBe(description);
});
