export function getDefaultFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? "";
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ""}`.toUpperCase();
}

/** Lower-cases `text` and removes its diacritics, for comparisons that ignore both. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/đ/g, "d")
    .replace(/ß/g, "ss")
    .trim();
}
