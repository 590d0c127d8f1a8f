// Builders for the tests of analytics, timesheets and statements.
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
} from "./scenarios";
import { toBerlinInstant } from "./times";

export const JANUARY = "from=2027-01-01&to=2027-01-31";

/** A staffed company whose site has the price 80 and whose cleaner has the hourly cost 15. */
export function createRatedCompany(server, overrides = {}) {
  return createStaffedCompany(server, {
    ...overrides,
    site: { pricePerVisit: "80.00", ...overrides.site },
    cleaner: { hourlyCost: "15.00", ...overrides.cleaner },
  });
}

/** Creates a shift, by default from 06:00 to 08:00, and clocks each cleaner in and out on time. */
export async function recordVisit(
  server,
  { owner, site, cleaner, cleaners = [cleaner] },
  { date, endDate = date, startTime = "06:00", endTime = "08:00" } = {},
) {
  const shift = await createTestShift(owner, site, cleaners, {
    start: toBerlinInstant(startTime, date),
    end: toBerlinInstant(endTime, endDate),
  });
  const timeEntries = [];
  for (const crewMember of cleaners) {
    timeEntries.push(await completeShift(server, crewMember, shift));
  }
  return { shift, timeEntry: timeEntries[0] };
}
