import type { AddressQuery, Interpretation } from "./address-query";
import type { Street } from "./addresses.repository";
import { listCityKeys, listPostcodeKeys } from "./text/localities";
import { excludeUnits } from "./text/units";
import {
  buildKey,
  excludeSpans,
  isNumeric,
  type Span,
  type Word,
} from "./text/words";

interface SurroundingWords {
  /** In the segments before the one where street and number start: a city, or a business name. */
  prefixWords: Word[];
  otherWords: Word[];
  /** Those of `otherWords` that could continue the street's name, as "Alte" does in "Alte Poststraße". */
  adjacentWords: Word[];
}

function getSurroundingWords(
  { words }: AddressQuery,
  { span, houseNumber }: Interpretation,
): SurroundingWords {
  const start = Math.min(span.start, houseNumber.start);
  const end = Math.max(span.end, houseNumber.end);
  const wordsBefore = words.filter((word) => word.end <= start);
  const wordsAfter = words.filter((word) => word.start >= end);
  const firstSegmentIndex = words[wordsBefore.length]?.segmentIndex;
  const streetSegmentIndex = span.words[0]?.segmentIndex;

  const leadingWords = wordsBefore.filter(
    ({ segmentIndex }) => segmentIndex === firstSegmentIndex,
  );
  const trailingWords = wordsAfter.filter(
    ({ segmentIndex }) =>
      houseNumber.isLeading && segmentIndex === streetSegmentIndex,
  );
  return {
    prefixWords: wordsBefore.filter((word) => !leadingWords.includes(word)),
    otherWords: [...leadingWords, ...wordsAfter],
    adjacentWords: [...leadingWords, ...trailingWords.slice(0, 1)],
  };
}

/**
 * True if the words around the street and number name the city or postcode of `street`, and nothing
 * that could be another locality. With `ignorePrefix`, the segments before the street are not read.
 */
export function matchesLocality(
  query: AddressQuery,
  interpretation: Interpretation,
  street: Street,
  { ignorePrefix }: { ignorePrefix: boolean },
): boolean {
  const { prefixWords, otherWords, adjacentWords } = getSurroundingWords(
    query,
    interpretation,
  );
  const words = ignorePrefix ? otherWords : [...prefixWords, ...otherWords];

  function findSpans(keys: string[]): Span[] {
    return query.spans.filter(
      (span) =>
        keys.includes(span.key) &&
        span.words.every((word) => words.includes(word)),
    );
  }

  const citySpans = findSpans(listCityKeys(street.cityName));
  const postcodeSpans = findSpans(listPostcodeKeys(street.postcode));
  const unknownWords = excludeUnits(
    excludeSpans(words, [
      ...citySpans,
      ...postcodeSpans,
      ...findSpans([street.district, street.region].map(buildKey)),
      ...query.countrySpans,
    ]),
  );
  const hasCity = citySpans.length > 0;
  const hasPostcode = postcodeSpans.length > 0;

  if (hasPostcode && (hasCity || street.cityName === "")) {
    // The locality is certain, so an unknown word is a neighbourhood, a province or a note.
    return !unknownWords.some((word) => adjacentWords.includes(word));
  }
  if (street.postcode === "") {
    // A typed postcode cannot disagree with data that has none.
    return hasCity && unknownWords.every(isNumeric);
  }
  return (hasCity || hasPostcode) && unknownWords.length === 0;
}
