import { readFile } from "node:fs/promises";
import { randomUUID } from "node:crypto";
import {
  createStaffedCompany,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../scenarios";
import { toBerlinInstant } from "../times";

export const WEDNESDAY = "2027-01-13";

async function uploadDrawing(owner, name) {
  const { id } = await owner.put(
    `/photos/${randomUUID()}`,
    await readFile(`dev/fakes/assets/${name}.jpg`),
    { contentType: "image/jpeg" },
  );
  return id;
}

/** Ana's shifts from Wednesday to Monday. The server's clock stands 4 minutes before the first. */
export async function createCleanerWeek(server) {
  const { owner, cleaner, client, site } = await createStaffedCompany(server);
  await owner.patch("", { phone: "+385 1 5550 142" });
  await owner.patch(`/sites/${site.id}`, {
    accessNotes:
      "Side door by the garage, code 4719. Supplies are in room 3.04.",
    instructions: "Start with the kitchen. Don’t move papers on the desks.",
    checklist: [
      "Kitchen and dishwasher",
      "Meeting rooms",
      "Washrooms",
      "Desks and bins",
      "Vacuum and mop floors",
    ],
    photoIds: await Promise.all(
      ["room-kitchen", "room-office", "room-supplies"].map((name) =>
        uploadDrawing(owner, name),
      ),
    ),
  });
  const clinic = await createTestSite(owner, client, {
    name: "Vita Clinic",
    photoIds: [await uploadDrawing(owner, "site-clinic")],
  });
  const teammate = await createTestMember(owner, { name: "Sunita Rai" });
  const shifts = [];
  for (const date of [WEDNESDAY, "2027-01-14", "2027-01-15", "2027-01-18"]) {
    shifts.push(
      await createTestShift(owner, site, [cleaner, teammate], {
        start: toBerlinInstant("08:00", date),
        end: toBerlinInstant("11:00", date),
      }),
    );
  }
  for (const date of [WEDNESDAY, "2027-01-15"]) {
    await createTestShift(owner, clinic, [cleaner], {
      start: toBerlinInstant("14:00", date),
      end: toBerlinInstant("16:00", date),
    });
  }
  server.clock.setTime(toBerlinInstant("07:56", WEDNESDAY));
  return { owner, cleaner, teammate, site, shifts };
}

export async function takePhoto(phone, t) {
  await phone.press(t("camera.takePhoto"));
  await phone.press(t("camera.shutter"));
  await phone.press(t("camera.usePhoto"));
}
