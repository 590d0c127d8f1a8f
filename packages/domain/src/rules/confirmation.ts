import { normalizeSearchText } from "./names";

function normalizeConfirmation(text: string): string {
  return normalizeSearchText(text)
    .replace(/[‘’‚“”„«»"]/g, "'")
    .replace(/[–—]/g, "-")
    .replace(/\s+/g, " ");
}

/** Ignores what keyboards vary: letter case, diacritics, spacing, and the style of quotes and dashes. */
export function matchesConfirmation(
  typedText: string,
  expectedText: string,
): boolean {
  return (
    normalizeConfirmation(typedText) === normalizeConfirmation(expectedText)
  );
}
