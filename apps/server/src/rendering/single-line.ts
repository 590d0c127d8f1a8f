/** Keeps no-break spaces, which French punctuation needs. */
export function toSingleLine(text: string): string {
  return text.replace(/[ \t\r\n]+/g, " ");
}
