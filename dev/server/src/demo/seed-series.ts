import { randomUUID } from "node:crypto";
import { addDays, toInstant } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import type { CreateShiftInput } from "@tidyshift/domain/schemas/shifts";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { createShift } from "@tidyshift/server/modules/shifts/create-shifts.service";
import { DEMO_MEMBERS, type DemoMember } from "./demo-people";
import { DEMO_SITES, type DemoSite } from "./demo-sites";
import {
  getRecordId,
  getRequestContext,
  type SeedContext,
} from "./seed-context";
import { DEMO_TIMEZONE } from "./seed-directory";

export interface DemoShift extends Interval {
  id: string;
  site: DemoSite;
  cleaners: [DemoMember, ...DemoMember[]];
}

interface DemoSeries extends Pick<DemoShift, "site" | "cleaners"> {
  weekdays: number[];
  startTime: string;
  endTime: string;
  /** Limits the history, so that revenue grows as contracts begin. */
  maxPastDays?: number;
  futureDays?: number;
}

const DEFAULT_FUTURE_DAYS = 56;
const WORKDAYS = [1, 2, 3, 4, 5];

const { ana, ivan, luka, petra, sunita } = DEMO_MEMBERS;
const { iskra, kula, lipa, lumen, orbit, sava, vita } = DEMO_SITES;

const DEMO_SERIES: DemoSeries[] = [
  {
    site: lipa,
    cleaners: [petra],
    weekdays: WORKDAYS,
    startTime: "05:00",
    endTime: "09:00",
  },
  {
    site: sava,
    cleaners: [luka],
    weekdays: WORKDAYS,
    startTime: "06:00",
    endTime: "08:00",
  },
  {
    site: lumen,
    cleaners: [ana, sunita],
    weekdays: WORKDAYS,
    startTime: "08:00",
    endTime: "11:00",
  },
  {
    site: orbit,
    cleaners: [ivan],
    weekdays: [1, 3, 5],
    startTime: "09:00",
    endTime: "13:00",
  },
  {
    site: orbit,
    cleaners: [petra],
    weekdays: [2, 4],
    startTime: "12:00",
    endTime: "16:00",
    maxPastDays: 77,
  },
  {
    site: kula,
    cleaners: [sunita],
    weekdays: WORKDAYS,
    startTime: "12:00",
    endTime: "15:00",
    maxPastDays: 63,
  },
  {
    site: vita,
    cleaners: [ana],
    weekdays: [1, 3, 5],
    startTime: "14:00",
    endTime: "16:00",
    maxPastDays: 28,
    futureDays: 14,
  },
  {
    site: iskra,
    cleaners: [luka],
    weekdays: [1, 3, 5],
    startTime: "15:00",
    endTime: "18:00",
    maxPastDays: 42,
  },
  {
    site: iskra,
    cleaners: [ivan],
    weekdays: [2, 4],
    startTime: "15:00",
    endTime: "18:00",
    maxPastDays: 42,
  },
];

export function toShiftInput(
  seed: SeedContext,
  { id, site, cleaners, start, end }: DemoShift,
): CreateShiftInput {
  return {
    id,
    siteId: getRecordId(seed, site),
    cleanerIds: cleaners.map((cleaner) => getRecordId(seed, cleaner)),
    start: start.toISOString(),
    end: end.toISOString(),
  };
}

/** Creates every weekly series and returns their occurrences. */
export async function seedSeries(
  seed: SeedContext,
  today: string,
  historyDays: number,
): Promise<DemoShift[]> {
  const context = getRequestContext(seed, DEMO_USERS.owner.email);
  const shifts: DemoShift[] = [];

  for (const series of DEMO_SERIES) {
    const {
      site,
      cleaners,
      weekdays,
      maxPastDays = historyDays,
      futureDays = DEFAULT_FUTURE_DAYS,
    } = series;
    const startDate = addDays(today, -Math.min(historyDays, maxPastDays));
    const start = toInstant(startDate, series.startTime, DEMO_TIMEZONE);
    const end = toInstant(startDate, series.endTime, DEMO_TIMEZONE);
    const { recurrenceId } = await createShift(context, {
      ...toShiftInput(seed, { id: randomUUID(), site, cleaners, start, end }),
      recurrence: { weekdays, untilDate: addDays(today, futureDays) },
    });
    const occurrences = await seed.transaction
      .selectFrom("shift")
      .select(["id", "startAt as start", "endAt as end"])
      .where("recurrenceId", "=", recurrenceId)
      .execute();
    shifts.push(
      ...occurrences.map((occurrence) => ({ ...occurrence, site, cleaners })),
    );
  }
  return shifts;
}
