import {
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
  signInAsCleaner,
} from "./scenarios";
import { buildTimes, listShifts } from "./schedule";
import { toBerlinInstant } from "./times";

const WEEKLY_HOURS = {
  "Ana Horvat": 30,
  "Ivan Babić": 20,
  "Luka Marić": 40,
  "Petra Novak": 40,
  "Sunita Rai": 40,
};

const SERIES = [
  ["Lumen Offices", ["Ana", "Sunita"], "08:00", "11:00", [1, 2, 3, 4, 5]],
  ["Vita Clinic", ["Ana"], "14:00", "16:00", [1, 3, 5]],
  ["Orbit Gym", ["Ivan"], "09:00", "13:00", [1, 3, 5]],
  ["Sava Depot", ["Luka"], "06:00", "08:00", [1, 2, 3, 4, 5]],
  ["Iskra School", ["Luka"], "15:00", "18:00", [1, 3, 5]],
  ["Lipa Hotel", ["Petra"], "05:00", "09:00", [1, 2, 3, 4, 5]],
  ["Kula Lofts", ["Sunita"], "12:00", "15:00", [1, 2, 3, 4, 5]],
];

/** Five cleaners and seven sites on Wednesday 13 January at 09:20. Ivan is late; everyone else has clocked as planned. */
export async function createPlannedWeek(server) {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, { portalEnabled: false });
  const cleaners = {};
  const sites = {};
  for (const [name, hours] of Object.entries(WEEKLY_HOURS)) {
    cleaners[name.split(" ")[0]] = await signInAsCleaner(server, owner, {
      name,
      weeklyLimitSeconds: hours * 3600,
    });
  }
  for (const [name, firstNames, startTime, endTime, weekdays] of SERIES) {
    sites[name] = await createTestSite(owner, client, { name });
    await createTestShift(
      owner,
      sites[name],
      firstNames.map((firstName) => cleaners[firstName]),
      {
        ...buildTimes(startTime, endTime),
        recurrence: { weekdays, untilDate: "2027-03-31" },
      },
    );
  }

  const now = toBerlinInstant("09:20", "2027-01-13");
  const lateStart = toBerlinInstant("09:00", "2027-01-13");
  const startedShifts = (await listShifts(owner)).filter(
    ({ start }) => start < lateStart,
  );
  for (const shift of startedShifts) {
    for (const { firstName } of shift.cleaners) {
      server.clock.setTime(shift.start);
      const timeEntry = await cleaners[firstName].clockIn(shift.id);
      if (shift.end <= now) {
        server.clock.setTime(shift.end);
        await cleaners[firstName].clockOut(timeEntry.id);
      }
    }
  }
  server.clock.setTime(now);
  return { owner, cleaners, sites };
}
