const MAX_TITLE_LENGTH = 80;

/** Matches the text before the full stop of an ordinal ("2. Stock") or a short abbreviation ("z. B.", "Dr."). */
const ORDINAL_OR_ABBREVIATION = /(^|[\s.])(\d{1,2}|[A-Za-z]|[A-Z][a-z])$/;

function isSentenceEnd(
  textBefore: string,
  punctuation: string,
  nextCharacter: string,
): boolean {
  if (punctuation !== "." || nextCharacter === "") {
    return true;
  }
  const isUpperCase = nextCharacter !== nextCharacter.toLowerCase();
  return isUpperCase && !ORDINAL_OR_ABBREVIATION.test(textBefore);
}

/** The sentence includes its punctuation. A line break also ends it. */
function getFirstSentence(text: string): string {
  const [firstLine = ""] = text.split("\n");
  for (const match of firstLine.matchAll(/([.!?])(?=\s+(\S?))/g)) {
    const [, punctuation = "", nextCharacter = ""] = match;
    const textBefore = firstLine.slice(0, match.index);
    if (isSentenceEnd(textBefore, punctuation, nextCharacter)) {
      return textBefore + punctuation;
    }
  }
  return firstLine;
}

/** Returns the first sentence of a trimmed `description`, without its full stop and shortened if it is long. */
export function getDamageTitle(description: string): string {
  const sentence = getFirstSentence(description)
    .trim()
    .replace(/([^.])\.$/, "$1");
  const characters = Array.from(sentence);
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters
        .slice(0, MAX_TITLE_LENGTH - 1)
        .join("")
        .trimEnd()}…`
    : sentence;
}

/** Returns the text to show below the title: the rest of `description`, or all of it if the title is shortened. */
export function getDamageBody(description: string): string {
  return description.startsWith(getDamageTitle(description))
    ? description.slice(getFirstSentence(description).length).trim()
    : description;
}
