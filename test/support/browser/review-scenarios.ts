import { offsetPosition } from "@tidyshift/fakes/positions";
import { buildBreak, syncBreak } from "../breaks";
import {
  completeShift,
  createCurrentShift,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  SITE_COORDINATES,
} from "../scenarios";
import { buildQueuedEvent, runJobsAt, syncOfflineEntry } from "../time-entries";
import { toBerlinInstant } from "../times";

/** Entries that are outside the geofence (Ana), late (Ivan), auto-closed (Luka), dated 1970 (Petra) and unflagged (Sunita). */
export async function createReviewScenario(server) {
  const {
    owner,
    client,
    site,
    cleaner: ana,
    shift,
  } = await createCurrentShift(server);
  const crew = await Promise.all(
    ["Ivan Babić", "Luka Marić", "Petra Novak", "Sunita Rai"].map((name) =>
      signInAsCleaner(server, owner, { name }),
    ),
  );
  const [ivan, luka, petra, sunita] = crew;
  const school = await createTestSite(owner, client, { name: "Iskra School" });
  const schoolShift = await createTestShift(owner, school, crew);

  const lukaEntry = await luka.clockIn(schoolShift.id);
  await completeShift(server, sunita, schoolShift);
  await completeShift(server, ivan, schoolShift, {
    clockInAt: toBerlinInstant("06:22"),
    clockOutAt: toBerlinInstant("08:10"),
  });
  const anaEntry = await ana.clockIn(shift.id, {
    ...buildQueuedEvent(server, toBerlinInstant("06:05")),
    position: offsetPosition(SITE_COORDINATES, {
      northMeters: -600,
      eastMeters: -1900,
    }),
    reason: "Collecting the new key from the office.",
  });
  await syncBreak(server, ana, anaEntry, buildBreak("07:00", "07:15"));
  await ana.clockOut(anaEntry.id, {
    finishNote: "Paper towels are running low.",
  });
  await syncOfflineEntry(server, petra, schoolShift, {
    clockInAt: toBerlinInstant("23:00", "1970-01-01"),
    clockOutAt: toBerlinInstant("01:00", "1970-01-02"),
  });
  await runJobsAt(server, "18:30");
  await luka.clockOut(lukaEntry.id);
  server.clock.setTime(toBerlinInstant("09:24", "2027-01-12"));
  await owner.patch(`/sites/${site.id}`, {
    geofenceMeters: 200,
    accessNotes: "Key box",
  });
  return { owner, site, lukaEntry };
}
