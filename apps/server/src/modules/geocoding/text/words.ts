import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import { SHORT_FORMS, SUFFIX_SHORT_FORMS } from "./vocabulary";

const MAX_SPAN_WORD_COUNT = 10;

/** A run of letters or of digits. `start` and `end` are offsets in the normalized text. */
export interface Word {
  text: string;
  shortForm: string;
  start: number;
  end: number;
  /** The number of commas before the word. */
  segmentIndex: number;
}

/** Consecutive words with no comma between them. */
export interface Span {
  words: Word[];
  key: string;
  start: number;
  end: number;
}

/** Also reduces line breaks to commas, dashes to "-", apostrophes to "'" and ordinal signs to "°". */
export function normalizeAddressText(text: string): string {
  const textWithOrdinals = text.replace(/(\d|\bn)\.?[ºª°]/gi, "$1°");
  return normalizeSearchText(
    textWithOrdinals.replace(/[’‘`´]/g, "'").normalize("NFKC"),
  )
    .replace(/\p{Cf}/gu, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/\p{Pd}/gu, "-")
    .replace(/\br\/c\b/g, "rc")
    .replace(/[\n\r;|]+/g, ",")
    .replace(/\s+/g, " ");
}

function getShortForm(word: string): string {
  const suffixRule = SUFFIX_SHORT_FORMS.find(([suffix]) => suffix.test(word));
  return suffixRule
    ? word.replace(...suffixRule)
    : (SHORT_FORMS.get(word) ?? word);
}

export function splitWords(normalizedText: string): Word[] {
  // The first alternative keeps Italian contractions such as "p.zza" and "c.so" in one word.
  const matches = normalizedText.matchAll(
    /\b[cplv]\.(?:z?za|z?le|so|go|lo)\b|\p{L}+|\d+/gu,
  );
  return Array.from(matches, ({ 0: matchedText, index: start }) => {
    const text = matchedText.replace(".", "");
    return {
      text,
      shortForm: getShortForm(text),
      start,
      end: start + matchedText.length,
      segmentIndex: normalizedText.slice(0, start).split(",").length - 1,
    };
  });
}

/** Makes "ae", "oe", "ue" and "dj" equal to ä, ö, ü and đ without their diacritics. */
export function foldDigraphs(text: string): string {
  return text.replace(/([aou])e+/g, "$1").replaceAll("dj", "d");
}

/** Omits leading zeros, which spreadsheets remove from postcodes. */
export function joinKey(words: Word[]): string {
  const joinedText = words.map(({ shortForm }) => shortForm).join("");
  return foldDigraphs(joinedText).replace(/^0+/, "");
}

/** Equal for spellings that differ in case, accents, spacing, punctuation or abbreviation. */
export function buildKey(text: string): string {
  return joinKey(splitWords(normalizeAddressText(text)));
}

export function listSpans(words: Word[]): Span[] {
  return words.flatMap((firstWord, firstIndex) => {
    const followingWords = words
      .slice(firstIndex, firstIndex + MAX_SPAN_WORD_COUNT)
      .filter(({ segmentIndex }) => segmentIndex === firstWord.segmentIndex);
    return followingWords.map((lastWord, lastIndex) => {
      const spanWords = followingWords.slice(0, lastIndex + 1);
      return {
        words: spanWords,
        key: joinKey(spanWords),
        start: firstWord.start,
        end: lastWord.end,
      };
    });
  });
}

export function excludeSpans(words: Word[], spans: Span[]): Word[] {
  return words.filter(
    (word) => !spans.some((span) => span.words.includes(word)),
  );
}

export function isNumeric({ text }: Word): boolean {
  return /^\d/.test(text);
}
