import { createTestDamageReport } from "../damage-reports";
import { uploadDrawing } from "../drawings";
import { addFinishPhoto, tickItem } from "../portal";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  createTestSite,
  signIn,
  signInAsCleaner,
} from "../scenarios";
import { buildTimes } from "../schedule";
import { toBerlinInstant } from "../times";

const WEDNESDAY = "2027-01-13";
const CHECKLIST = [
  "Kitchen and dishwasher",
  "Meeting rooms",
  "Washrooms",
  "Desks and bins",
  "Vacuum and mop floors",
];

async function addLastVisit(server, { owner, site, cleaner }) {
  const teammate = await signInAsCleaner(server, owner, { name: "Sunita Rai" });
  const shift = await createTestShift(
    owner,
    site,
    [cleaner, teammate],
    buildTimes("08:00", "11:02", WEDNESDAY),
  );
  const teammateEntry = await teammate.clockIn(shift.id);
  await completeShift(server, cleaner, shift);
  await teammate.clockOut(teammateEntry.id);
  for (const label of CHECKLIST) {
    await tickItem(server, cleaner, shift, label);
  }
  for (const name of ["room-office", "room-kitchen", "room-washroom"]) {
    await addFinishPhoto(server, cleaner, shift, {
      photoId: await uploadDrawing(cleaner, name),
    });
  }
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [
      await uploadDrawing(cleaner, "damage-glass"),
      await uploadDrawing(cleaner, "damage-glass-detail"),
    ],
    occurredAt: toBerlinInstant("08:47", WEDNESDAY),
  });
}

/** Returns the signed-in contact of a client with two sites and six visits up to Wednesday. */
export async function createClientWeek(server) {
  const scenario = await createStaffedCompany(server, {
    site: { checklist: CHECKLIST },
  });
  const { owner, client, site, cleaner } = scenario;
  await owner.patch("", { phone: "+385 1 5550 142" });
  const depot = await createTestSite(owner, client, {
    name: "Sava Depot",
    address: "Slavonska avenija 26, Zagreb",
  });
  const depotCleaner = await signInAsCleaner(server, owner, {
    name: "Luka Marić",
  });
  for (const date of ["2027-01-11", "2027-01-12", WEDNESDAY]) {
    await completeShift(
      server,
      depotCleaner,
      await createTestShift(
        owner,
        depot,
        [depotCleaner],
        buildTimes("06:00", "08:00", date),
      ),
    );
    if (date !== WEDNESDAY) {
      await completeShift(
        server,
        cleaner,
        await createTestShift(
          owner,
          site,
          [cleaner],
          buildTimes("08:00", "11:00", date),
        ),
      );
    }
  }
  await addLastVisit(server, scenario);
  await createTestShift(
    owner,
    depot,
    [depotCleaner],
    buildTimes("06:00", "08:00", "2027-01-14"),
  );
  return signIn(server, client.contactEmail);
}
