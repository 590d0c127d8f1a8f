import { getTimezone } from "countries-and-timezones";

/** Returns the ISO 3166 code of the main country of `timezone`, or null for a zone such as UTC. */
export function findTimezoneCountry(timezone: string): string | null {
  return getTimezone(timezone)?.countries[0] ?? null;
}
