/** The first word, or the second in the form "Horvat, Ana". */
export function getDefaultFirstName(name: string): string {
  return (
    name
      .trim()
      .replace(/^[^\s,]+,\s*(?=\S)/, "")
      .split(/\s+/)[0] ?? ""
  );
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ""}`.toUpperCase();
}

/**
 * Normalization takes quadratic time in a run of combining marks, which is minutes for 1 MB.
 * No language has more than 30 in a row, so a `text` that does is returned as it is.
 */
export function normalizeUnicode(text: string, form: "NFC" | "NFD"): string {
  return /\p{M}{31}/u.test(text) ? text : text.normalize(form);
}

/** Lower-cases `text` and removes its diacritics, for comparisons that ignore both. */
export function normalizeSearchText(text: string): string {
  return normalizeUnicode(text.toLowerCase(), "NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/đ/g, "d")
    .replace(/ß/g, "ss")
    .trim();
}
