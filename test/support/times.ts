import { DateTime } from "luxon";

export const TEST_TIMEZONE = "Europe/Berlin";

/** A Monday. */
export const TEST_DATE = "2027-01-11";

/** Converts a Berlin wall time such as "06:00" or "05:29:59" to the API's ISO form. */
export function toBerlinInstant(localTime, localDate = TEST_DATE) {
  return DateTime.fromISO(`${localDate}T${localTime}`, { zone: TEST_TIMEZONE })
    .toJSDate()
    .toISOString();
}
