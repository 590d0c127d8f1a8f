import { addDays } from "@tidyshift/domain/rules/calendar";
import { buildBreak } from "../breaks";
import { createRatedCompany, recordVisit } from "../reports";
import { insertAbsence } from "../schedule";
import {
  completeShift,
  createTestShift,
  createTestSite,
  signInAsCleaner,
} from "../scenarios";
import { correctEntry } from "../time-entries";
import { toBerlinInstant } from "../times";

const SITE_PRICES = {
  "Lipa Hotel": "240.00",
  "Vita Clinic": "165.50",
  "Iskra School": "210.00",
  "Orbit Gym": "25.00",
  "Kula Lofts": "120.00",
  "Sava Depot": "140.00",
  "Poslovni centar Zelena avenija": "185.00",
  "Maksimir Library": "95.00",
  "Jarun Marina": "130.00",
  "Dolac Pharmacy": "70.00",
};

/** Twelve weeks of visits at eleven sites, up to 10 January. */
async function createHistory(server) {
  server.clock.setTime(toBerlinInstant("05:00", "2026-10-19"));
  const scenario = await createRatedCompany(server);
  const { owner, client } = scenario;
  const sites = [scenario.site];
  const cleaners = [scenario.cleaner];
  for (const [name, pricePerVisit] of Object.entries(SITE_PRICES)) {
    sites.push(await createTestSite(owner, client, { name, pricePerVisit }));
  }
  for (const name of [
    "Petra Novak",
    "Sunita Rai",
    "Ivan Babić",
    "Luka Marić",
  ]) {
    cleaners.push(
      await signInAsCleaner(server, owner, { name, hourlyCost: "14.25" }),
    );
  }
  for (let index = 0; index < 36; index++) {
    await recordVisit(
      server,
      {
        owner,
        site: sites[index % sites.length],
        cleaner: cleaners[index % cleaners.length],
      },
      {
        date: addDays("2026-10-19", Math.floor((index * 7) / 3)),
        endTime: ["08:00", "10:00", "09:30", "08:20", "07:45"][index % 5],
      },
    );
  }
  return { ...scenario, sites };
}

/** On 11 to 13 January Ana has a corrected entry, a visit without a price, a sick day and a late clock-in. */
async function recordCurrentWeek(server, scenario) {
  const { owner, client, cleaner } = scenario;
  const { timeEntry } = await recordVisit(server, scenario, {
    startTime: "05:00",
  });
  await correctEntry(owner, timeEntry, {
    breaks: [buildBreak("07:00", "07:15")],
  });
  const site = await createTestSite(owner, client, { name: "Bura Studio" });
  await recordVisit(
    server,
    { ...scenario, site },
    { startTime: "08:25", endTime: "10:40" },
  );
  await insertAbsence(server, cleaner, {
    fromDate: "2027-01-12",
    toDate: "2027-01-12",
  });
  const shift = await createTestShift(owner, scenario.sites[4], [cleaner], {
    start: toBerlinInstant("14:00", "2027-01-13"),
    end: toBerlinInstant("17:00", "2027-01-13"),
  });
  await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("14:22", "2027-01-13"),
  });
}

export async function createReportScenario(server) {
  const scenario = await createHistory(server);
  await recordCurrentWeek(server, scenario);
  return scenario;
}
