import { expect, test } from "vitest";
import { LANGUAGES } from "../languages";
import { parseTypedAmount } from "./money";

test.for([
  ["80,50", "de-DE", "80.50"],
  ["80.50", "de-DE", "80.50"],
  ["80,5", "en-GB", "80.50"],
  ["80", "en-GB", "80.00"],
  ["0", "en-GB", "0.00"],
  ["080", "en-GB", "80.00"],
  [".5", "en-GB", "0.50"],
  ["80,", "de-DE", "80.00"],
  ["80,-", "de-DE", "80.00"],
  [" €80.50 ", "en-GB", "80.50"],
  ["80,50 EUR", "de-DE", "80.50"],
  ["1.250", "de-DE", "1250.00"],
  ["1.250", "es-ES", "1250.00"],
  ["1,250", "en-GB", "1250.00"],
  ["1,250.75", "de-DE", "1250.75"],
  ["1 250,75", "fr-FR", "1250.75"],
  ["CHF 1’250.75", "de-CH", "1250.75"],
  ["9999999999.99", "en-GB", "9999999999.99"],
] as const)("reads %j in %s as %s", ([text, locale, expectedAmount]) => {
  expect(parseTypedAmount(text, locale)).toEqual({ amount: expectedAmount });
});

test.for(LANGUAGES)("reads back an amount formatted in %s", (language) => {
  const text = new Intl.NumberFormat(language, {
    style: "currency",
    currency: "EUR",
  }).format(1234567.5);

  expect(parseTypedAmount(text, language)).toEqual({ amount: "1234567.50" });
});

test.for([
  ["1,250", "de-DE"],
  ["1.250", "en-GB"],
  ["1.250", "fr-FR"],
  ["1.250.00", "de-DE"],
] as const)("reports %j in %s as ambiguous", ([text, locale]) => {
  expect(parseTypedAmount(text, locale)).toEqual({ rule: "ambiguous_amount" });
});

test.for([
  "",
  ",",
  "€",
  "-80",
  "80k",
  "1e3",
  "80 50",
  "8€0",
  "0.125",
  "1.2.3",
  "80,5055",
  "10000000000",
])("reports %j as invalid", (text) => {
  expect(parseTypedAmount(text, "de-DE")).toEqual({ rule: "invalid_amount" });
});
