import { ORDINAL_SUFFIXES, UNIT_WORDS } from "./vocabulary";
import { isNumeric, type Word } from "./words";

/** A longer number is a postcode. */
const MAX_UNIT_DIGIT_COUNT = 3;
/** The length of a separator such as ". " or "° ". */
const MAX_SEPARATOR_LENGTH = 2;

function isUnitValue(word: Word, previousWord: Word): boolean {
  if (word.start - previousWord.end > MAX_SEPARATOR_LENGTH) {
    return false;
  }
  const isLetter = word.text.length === 1;
  if (UNIT_WORDS.has(previousWord.text)) {
    return isLetter;
  }
  return (
    isNumeric(previousWord) && (isLetter || ORDINAL_SUFFIXES.has(word.text))
  );
}

function isUnitPart(word: Word, previousWord?: Word, nextWord?: Word): boolean {
  if (isNumeric(word)) {
    return word.text.length <= MAX_UNIT_DIGIT_COUNT;
  }
  const isRomanFloor =
    /^[ivx]+$/.test(word.text) && UNIT_WORDS.has(nextWord?.text ?? "");
  return (
    UNIT_WORDS.has(word.text) ||
    isRomanFloor ||
    (previousWord !== undefined && isUnitValue(word, previousWord))
  );
}

/** Removes floors and doors such as "3° B", "2. OG links", "II. kat" and "3rd floor". */
export function excludeUnits(words: Word[]): Word[] {
  return words.filter(
    (word, index) => !isUnitPart(word, words[index - 1], words[index + 1]),
  );
}
