import { LANGUAGES, type Language } from "@tidyshift/domain/languages";
import { MAX_NAME_LENGTH } from "@tidyshift/domain/limits";
import { isDeepStrictEqual } from "node:util";
import { mapInBatches } from "../../../batches";
import type { SourceCell } from "../file/source-sheet";
import type { CellParser } from "./cell-parser";
import { toMatchKey } from "./text-cells";
import { WEEKDAY_GROUPS, WEEKDAY_VOCABULARIES } from "./weekday-vocabulary";

const RANGE_MARK = /[\p{Pd}−…>→~]+|\.{2,}/gu;

/** The sorted ISO weekdays, unless an abbreviation fits several. */
type Reading = number[] | "ambiguous";

/** Returns the ISO weekday's digit, "*" if several fit, "-" for a range, "" for an ignored word and "?" for an unknown one. */
function toSymbol(token: string, language: Language): string {
  const { names, aliases, rangeWords, ignoredWords } =
    WEEKDAY_VOCABULARIES[language];
  if (token === "-" || rangeWords.includes(token)) {
    return "-";
  }
  if (ignoredWords.includes(token)) {
    return "";
  }
  if (/^[1-7]$/.test(token) && language !== "pt") {
    return token;
  }
  const weekdays = names.flatMap((name, index) =>
    name.startsWith(token) ? index + 1 : [],
  );
  const weekday = weekdays.length > 1 ? "*" : (weekdays[0] ?? "?");
  return String(aliases?.get(token) ?? weekday);
}

/** A range may wrap around the end of the week: 6 to 1 is "671". */
function expandRange(first: number, last: number): string {
  const dayCount = ((last - first + 7) % 7) + 1;
  return Array.from(
    { length: dayCount },
    (_, index) => ((first - 1 + index) % 7) + 1,
  ).join("");
}

/** Returns undefined if `text` is not a list of weekdays in `language`. */
function parseInLanguage(
  text: string,
  language: Language,
): Reading | undefined {
  const tokens =
    text
      .replace(RANGE_MARK, "-")
      .replace(/[- ]feiras?/g, "")
      .match(/\p{L}+|\d+|-/gu) ?? [];
  const symbols = tokens.map((token) => toSymbol(token, language)).join("");
  // A number before a name, as in "1. Montag", means a week of the month.
  const hasOrdinal =
    language !== "pt" && /\d/.test(text) && /\p{L}/u.test(text);
  if (hasOrdinal || !/^[\d*](-?[\d*])*$/.test(symbols)) {
    return undefined;
  }
  if (symbols.includes("*")) {
    return "ambiguous";
  }
  const digits = symbols
    // "Mon-Wed-Fri" is a list.
    .replace(/\d(-\d){2,}/g, (list) => list.replaceAll("-", ""))
    .replace(/(\d)-(\d)/g, (_, first, last) =>
      expandRange(Number(first), Number(last)),
    );
  return [...new Set(digits)].map(Number).sort();
}

function listReadings(
  cell: SourceCell,
): { language: Language; weekdays: Reading }[] {
  const text = toMatchKey(String(cell));
  if (text.length > MAX_NAME_LENGTH) {
    return [];
  }
  const group = WEEKDAY_GROUPS.find(({ pattern }) => pattern.test(text));
  return LANGUAGES.flatMap((language) => {
    const weekdays = group?.weekdays ?? parseInLanguage(text, language);
    return weekdays ? { language, weekdays } : [];
  });
}

/**
 * Some abbreviations differ by language: "Do" is Thursday in German and Sunday in Spanish.
 * The language that fits most of `columnCells` decides, and among equals `userLanguage`.
 */
export async function createWeekdayParser(
  columnCells: SourceCell[],
  userLanguage: Language,
): Promise<CellParser<number[]>> {
  const scores = new Map<Language, number>([[userLanguage, 0.5]]);
  const columnReadings = await mapInBatches(
    [...new Set(columnCells)],
    listReadings,
  );
  for (const { language } of columnReadings.flat()) {
    scores.set(language, (scores.get(language) ?? 0) + 1);
  }

  return (cell) => {
    const [best, ...others] = listReadings(cell)
      .map(({ language, weekdays }) => ({
        weekdays,
        score: scores.get(language) ?? 0,
      }))
      .sort((first, second) => second.score - first.score);
    if (best === undefined) {
      return { code: "invalid_weekdays" };
    }
    const isAmbiguous = others.some(
      ({ score, weekdays }) =>
        score === best.score && !isDeepStrictEqual(weekdays, best.weekdays),
    );
    return isAmbiguous || best.weekdays === "ambiguous"
      ? { code: "ambiguous_weekdays" }
      : { value: best.weekdays };
  };
}
