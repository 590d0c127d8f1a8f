import { createTestShift } from "./scenarios";
import { buildTimes } from "./schedule";

/** Gives the cleaner of a staffed company a shift from 06:00 to 08:00 on `localDate`. */
export function createShiftOn(localDate, { owner, site, cleaner }) {
  const times = buildTimes("06:00", "08:00", localDate);
  return createTestShift(owner, site, [cleaner], times);
}
