import { createTestShift } from "./scenarios";
import { toBerlinInstant } from "./times";

/** Gives the cleaner of a staffed company a shift from 06:00 to 08:00 on `localDate`. */
export function createShiftOn(localDate, { owner, site, cleaner }) {
  return createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("06:00", localDate),
    end: toBerlinInstant("08:00", localDate),
  });
}
