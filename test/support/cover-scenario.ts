import { offsetPosition } from "@tidyshift/fakes/positions";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  SITE_COORDINATES,
} from "./scenarios";
import { buildTimes } from "./schedule";
import { toBerlinInstant } from "./times";

/** At 09:24 on Wednesday 13 January, Ivan has one shift on each of the next three days. */
export async function createCoverScenario(server) {
  const {
    owner,
    client,
    site: gym,
    cleaner: ana,
  } = await createStaffedCompany(server, {
    site: { name: "Orbit Gym" },
    cleaner: { weeklyLimitSeconds: 30 * 3600 },
  });
  await owner.patch(`/v1/companies/${owner.companyId}`, {
    phone: "+385 1 555 0100",
  });
  const { lat, lng } = offsetPosition(SITE_COORDINATES, { northMeters: 2400 });
  const school = await createTestSite(owner, client, {
    name: "Iskra School",
    lat,
    lng,
  });
  const [ivan, petra, luka] = await Promise.all(
    ["Ivan Babić", "Petra Novak", "Luka Marić"].map((name) =>
      signInAsCleaner(server, owner, { name, weeklyLimitSeconds: 40 * 3600 }),
    ),
  );

  await completeShift(
    server,
    petra,
    await createTestShift(owner, gym, [petra], buildTimes("06:00", "14:00")),
  );
  const schoolShift = await createTestShift(
    owner,
    school,
    [ana],
    buildTimes("14:00", "20:00"),
  );
  const timeEntry = await ana.clockIn(schoolShift.id, {
    position: { lat, lng },
  });
  server.clock.setTime(schoolShift.end);
  await ana.clockOut(timeEntry.id, { position: { lat, lng } });
  for (const [cleaner, site, startTime, endTime, date] of [
    [petra, school, "06:00", "08:00", "2027-01-13"],
    [ana, gym, "07:00", "11:00", "2027-01-14"],
    [luka, school, "05:00", "08:00", "2027-01-15"],
    [petra, school, "09:00", "15:00", "2027-01-15"],
    [ana, school, "09:00", "15:00", "2027-01-15"],
    [ivan, school, "15:00", "18:00", "2027-01-14"],
  ]) {
    await createTestShift(
      owner,
      site,
      [cleaner],
      buildTimes(startTime, endTime, date),
    );
  }
  await createTestShift(owner, gym, [ivan], {
    ...buildTimes("09:00", "13:00", "2027-01-13"),
    recurrence: { weekdays: [3, 5], untilDate: "2027-06-30" },
  });
  server.clock.setTime(toBerlinInstant("09:24", "2027-01-13"));
  return { owner, ivan, luka };
}
