import { OPTIONAL_STREET_TYPES, PARTICLES } from "./vocabulary";
import {
  foldDigraphs,
  joinKey,
  normalizeAddressText,
  splitWords,
  type Word,
} from "./words";

/** The examples are for "Avenida de Juan Carlos". */
export interface StreetKeys {
  /** Every word: "avdejuancarlos". */
  fullKey: string;
  /** Without the optional street type and the particles: "juancarlos". */
  nameKey: string;
  /** The optional street type, or an empty string: "av". */
  typeKey: string;
  /** The words of `nameKey`, for trigram search: "juan carlos". */
  searchText: string;
}

export function buildStreetKeys(words: Word[]): StreetKeys {
  const typeWord = [words[0], words.at(-1)].find(
    (word) => word && OPTIONAL_STREET_TYPES.has(word.shortForm),
  );
  const distinctiveWords = words.filter(
    (word) => word !== typeWord && !PARTICLES.has(word.text),
  );
  // A name such as "Avenue D" has no other words.
  const nameWords = distinctiveWords.length > 0 ? distinctiveWords : words;
  return {
    fullKey: joinKey(words),
    nameKey: joinKey(nameWords),
    typeKey: typeWord?.shortForm ?? "",
    searchText: foldDigraphs(
      nameWords.map(({ shortForm }) => shortForm).join(" "),
    ),
  };
}

export function parseStreetName(name: string): StreetKeys {
  return buildStreetKeys(splitWords(normalizeAddressText(name)));
}
