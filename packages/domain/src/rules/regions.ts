import { getAllTimezones, getTimezone } from "countries-and-timezones";
import { IANAZone } from "luxon";

/** Returns the ISO 3166 code of the main country of `timezone`, or null for a zone such as UTC. */
export function findTimezoneCountry(timezone: string): string | null {
  return getTimezone(timezone)?.countries[0] ?? null;
}

/** Lists the zones named after a city that this runtime knows. Aliases count, because Europe/Zagreb is one. */
export function listTimezones(): string[] {
  return Object.keys(getAllTimezones({ deprecated: true }))
    .filter(
      (timezone) =>
        /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(
          timezone,
        ) && IANAZone.create(timezone).isValid,
    )
    .sort();
}

export function formatTimezoneName(timezone: string): string {
  return timezone.replaceAll("_", " ");
}
