import { LANGUAGES } from "@tidyshift/domain/languages";
import { buildKey } from "./words";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Names that Intl.DisplayNames lacks. */
const OTHER_COUNTRY_NAMES = [
  "England",
  "Great Britain",
  "Northern Ireland",
  "Republika Hrvatska",
  "Republika Slovenija",
  "Scotland",
  "UK",
  "United States of America",
  "USA",
  "Wales",
];

/** The keys of every country's name in each supported language. Codes are omitted: "IL" and "CA" are also regions. */
export function buildCountryKeys(): Set<string> {
  const letters = Array.from(ALPHABET);
  const codes = letters.flatMap((first) =>
    letters.map((second) => first + second),
  );
  const names = LANGUAGES.flatMap((language) => {
    const displayNames = new Intl.DisplayNames(language, {
      type: "region",
      fallback: "none",
    });
    return codes.flatMap((code) => displayNames.of(code) ?? []);
  });
  return new Set([...names, ...OTHER_COUNTRY_NAMES].map(buildKey));
}
