const HOUR_UNIT_SUFFIX = /\s*h$/i;
const DECIMAL_HOURS = /^\d+([.,]\d{0,2})?$/;
const HOURS_AND_MINUTES = /^(\d+)\s*[:h]\s*([0-5]\d)$/i;

/** Reads "37.5", "37,5", "37:30" or "37h30" as 37.5. Returns NaN for any other kind of text. */
export function parseTypedHours(text: string): number {
  const numberText = text.trim().replace(HOUR_UNIT_SUFFIX, "");
  if (DECIMAL_HOURS.test(numberText)) {
    return Number(numberText.replace(",", "."));
  }
  const match = HOURS_AND_MINUTES.exec(numberText);
  return match ? Number(match[1]) + Number(match[2]) / 60 : NaN;
}
