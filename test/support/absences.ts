import { randomUUID } from "node:crypto";
import { offsetPosition } from "@tidyshift/fakes/positions";
import {
  createStaffedCompany,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  SITE_COORDINATES,
} from "./scenarios";
import { buildTimes, listShifts } from "./schedule";
import { TEST_DATE, toBerlinInstant } from "./times";

/** Sick on the test date unless overridden. `member` is a signed-in user or a member. */
export function createTestAbsence(user, member, overrides) {
  return user.post("/absences", {
    id: randomUUID(),
    memberId: member.memberId ?? member.id,
    kind: "sick",
    from: TEST_DATE,
    to: TEST_DATE,
    ...overrides,
  });
}

/** A staffed company at 05:30, with a second signed-in cleaner, Petra Novak, who has no shifts. */
export async function createCompanyWithSubstitute(server) {
  server.clock.setTime(toBerlinInstant("05:30"));
  const scenario = await createStaffedCompany(server);
  const substitute = await signInAsCleaner(server, scenario.owner, {
    name: "Petra Novak",
  });
  return { ...scenario, substitute };
}

/** Gives the cleaner four shifts a day from Monday to Friday: 12 in the first three days. */
export async function createFourDailySeries({ owner, site, cleaner }) {
  for (const times of [
    buildTimes("06:00", "08:00"),
    buildTimes("09:00", "11:00"),
    buildTimes("12:00", "14:00"),
    buildTimes("15:00", "17:00"),
  ]) {
    await createTestShift(owner, site, [cleaner], {
      ...times,
      recurrence: { weekdays: [1, 2, 3, 4, 5], untilDate: "2027-01-15" },
    });
  }
}

/** The `cleanerIds` of each shift, by start. */
export async function listShiftCleanerIds(owner) {
  return (await listShifts(owner)).map(({ cleanerIds }) => cleanerIds);
}

/** Applies the proposal for `source` unchanged. */
export async function applyProposal(owner, source) {
  const { items, revision } = await owner.post("/substitutions/preview", {
    source,
  });
  return owner.post("/substitutions", { source, items, revision });
}

export async function proposeForAbsence({ owner, cleaner }, overrides) {
  const absence = await createTestAbsence(owner, cleaner, overrides);
  return owner.get(`/absences/${absence.id}/substitutions`);
}

export function createSiteToTheNorth({ owner, client }, northMeters) {
  const { lat, lng } = offsetPosition(SITE_COORDINATES, { northMeters });
  return createTestSite(owner, client, { name: "Vita Clinic", lat, lng });
}

/** Ana works 09:00–11:00. Petra works until 08:30 at a site `northMeters` away. */
export async function createNeighboringShifts(server, northMeters) {
  const scenario = await createCompanyWithSubstitute(server);
  const { owner, site, cleaner, substitute } = scenario;
  const otherSite = await createSiteToTheNorth(scenario, northMeters);
  await createTestShift(
    owner,
    otherSite,
    [substitute],
    buildTimes("07:30", "08:30"),
  );
  const shift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("09:00", "11:00"),
  );
  return { ...scenario, shift };
}
