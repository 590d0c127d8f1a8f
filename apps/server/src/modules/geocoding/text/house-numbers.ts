import { UNIT_WORDS } from "./vocabulary";
import { normalizeAddressText, type Span } from "./words";

// The patterns apply to normalized text.
const WORD_END = String.raw`(?![a-z\d°'])`;
/** "12", "12a", "12 a" or "12 bis", but not the ordinals "3°" and "3rd". */
const SIMPLE_NUMBER = String.raw`\d+(?: ?(?:bis|ter|quater|[a-z]))?${WORD_END}`;
/** Also "12-14", "12/1", "12/a", "12/3/14" and "12/iii". */
const NUMBER = String.raw`${SIMPLE_NUMBER}(?: ?[/-] ?(?:\d{1,3}[a-z]?|[ivx]+|[a-z])${WORD_END})*`;
const NUMBER_SIGN = String.raw`(?:#|(?:n|no|nr|nro|num|numero|br|broj|kbr|st|hausnummer)[.°]?) ?`;

/** A floor that starts like a house number: "3. stock" or "3e etage". */
const ORDINAL_FLOOR = String.raw`\d+(?:\. ?(?:stock|og|obergeschoss|etage|kat|nad)|e etage)`;

const TRAILING_NUMBER = new RegExp(
  String.raw`^[ .,)-]*(?:${NUMBER_SIGN})?(?!${ORDINAL_FLOOR})(${NUMBER})`,
);
const LEADING_NUMBER = new RegExp(
  String.raw`(?<=^|[ ,])(?:${NUMBER_SIGN})?(${NUMBER})[ ,]*$`,
);

const RANGE_END = / ?- ?\d.*/;
/** After the street, a slash can also start a floor or door. Before it, "3/12" is unit 3 of house 12. */
const RANGE_END_OR_UNIT = / ?(?:[/-] ?\d|\/ ?[ivx]+$).*/;

export interface TypedHouseNumber {
  /** In order of preference: "12/1" is that house if it exists, and otherwise a unit of house 12. */
  keys: string[];
  /** Offsets in the normalized text, including the separator from the street. */
  start: number;
  end: number;
  isLeading: boolean;
  isCommaSeparated: boolean;
}

/** Keeps a separator only between digits, so "12 A" equals "12/a" and "12/1" differs from "121". */
function buildNumberKey(normalizedNumber: string): string {
  return normalizedNumber
    .replace(/(?<!\d)0+(?=\d)/g, "")
    .replace(/[^\p{L}\d]+/gu, "/")
    .replace(/(?<!\d)\/|\/(?!\d)/g, "");
}

function buildNumberKeys(normalizedNumbers: string[]): string[] {
  return [...new Set(normalizedNumbers.map(buildNumberKey))];
}

/** A list or range in the data, such as "3;5" or "12-14", is also found by each number that it names. */
export function listStoredNumberKeys(houseNumber: string): string[] {
  const text = normalizeAddressText(houseNumber);
  const parts = text.split(/[,&+-]/).filter((part) => /\d/.test(part));
  return buildNumberKeys([text, ...parts]);
}

function findTrailingNumber(
  text: string,
  street: Span,
): TypedHouseNumber | null {
  const match = TRAILING_NUMBER.exec(text.slice(street.end));
  if (!match) {
    return null;
  }
  const [matchedText, number = ""] = match;
  return {
    keys: buildNumberKeys([number, number.replace(RANGE_END_OR_UNIT, "")]),
    start: street.end,
    end: street.end + matchedText.length,
    isLeading: false,
    isCommaSeparated: matchedText.includes(","),
  };
}

function findLeadingNumber(
  text: string,
  street: Span,
): TypedHouseNumber | null {
  const match = LEADING_NUMBER.exec(text.slice(0, street.start));
  if (!match) {
    return null;
  }
  const [matchedText, number = ""] = match;
  const isCommaSeparated = matchedText.includes(",");
  const previousWord = /([a-z]+)[ .]*$/.exec(text.slice(0, match.index))?.[1];
  // The number belongs to the previous word in "Studio 54, Ilica" and "Local 3 Calle Mayor".
  if (previousWord && (isCommaSeparated || UNIT_WORDS.has(previousWord))) {
    return null;
  }
  return {
    keys: buildNumberKeys([number, number.replace(RANGE_END, "")]),
    start: match.index,
    end: street.start,
    isLeading: true,
    isCommaSeparated,
  };
}

/** Finds the number beside `street`. With one on each side, as in "12 rue Haute 3e étage", the second is a unit. */
export function findHouseNumber(
  normalizedText: string,
  street: Span,
): TypedHouseNumber | null {
  const numbers = [
    findLeadingNumber(normalizedText, street),
    findTrailingNumber(normalizedText, street),
  ].filter((number) => number !== null);
  return (
    numbers.find(({ isCommaSeparated }) => !isCommaSeparated) ??
    numbers[0] ??
    null
  );
}
