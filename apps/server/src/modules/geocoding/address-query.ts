import { findHouseNumber, type TypedHouseNumber } from "./text/house-numbers";
import { buildStreetKeys, type StreetKeys } from "./text/street-names";
import {
  isNumeric,
  listSpans,
  normalizeAddressText,
  splitWords,
  type Span,
  type Word,
} from "./text/words";

/** Bounds the number of keys in a lookup. */
const MAX_WORD_COUNT = 40;

/** A span of the text that could be the street, because a house number is beside it. */
export interface Interpretation {
  span: Span;
  streetKeys: StreetKeys;
  houseNumber: TypedHouseNumber;
}

export interface AddressQuery {
  words: Word[];
  /** Any of them could be the city or the postcode. */
  spans: Span[];
  /** The spans that end the text and name a country. */
  countrySpans: Span[];
  interpretations: Interpretation[];
}

/**
 * Without commas, the text alone does not tell where the street ends and the city starts.
 * The query therefore lists every possibility, and the address data selects among them.
 */
export function parseAddressQuery(
  address: string,
  countryKeys: Set<string>,
): AddressQuery {
  const text = normalizeAddressText(address);
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  const spans = listSpans(words).filter(({ key }) => key !== "");
  return {
    words,
    spans,
    countrySpans: spans.filter(
      ({ key, end }) => end === words.at(-1)?.end && countryKeys.has(key),
    ),
    interpretations: spans
      .filter((span) => !span.words.every(isNumeric))
      .flatMap((span) => {
        const houseNumber = findHouseNumber(text, span);
        return houseNumber
          ? [{ span, streetKeys: buildStreetKeys(span.words), houseNumber }]
          : [];
      }),
  };
}
