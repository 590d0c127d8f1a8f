import { readFile } from "node:fs/promises";
import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createTestDamageReport } from "../support/damage-reports";
import { uploadTestPhoto } from "../support/photos";
import { createPlannedWeek } from "../support/planned-week";
import { addFinishPhoto, tickItem } from "../support/portal";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
  signIn,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

async function openShift(phone, t, owner, blockName) {
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(blockName);
}

async function uploadDrawing(user, name) {
  return uploadTestPhoto(user, {
    bytes: await readFile(`dev/fakes/assets/${name}.jpg`),
    contentType: "image/jpeg",
  });
}

test("shift actions", async ({ server, phone, t }) => {
  const { owner } = await createPlannedWeek(server);
  await openShift(phone, t, owner, /^Iskra School, Luka/);
  await phone.waitForText(t("shifts.move"));
  await phone.capture("shift-overview");

  await phone.press(t("shifts.move"));
  await phone.press("07:00", "radio");
  await phone.capture("shift-move");
  await phone.press(t("shifts.scope.single"));
  await phone.waitForText(t("shifts.overlap.title", { name: "Luka Marić" }));
  await phone.capture("shift-move-overlap");
  await phone.press(t("common.close"));

  await phone.press(t("shifts.reassign"));
  await phone.press("Ivan Babić", "radio");
  await phone.capture("shift-reassign");
  await phone.press(t("common.close"));

  await phone.press(t("shifts.cancel"));
  await phone.capture("shift-cancel");
  await phone.press(t("shifts.scope.future"));
  await phone.waitForText(t("shifts.restore"));
  await phone.capture("shift-canceled");

  await phone.press(t("shifts.restore"));
  await phone.capture("shift-restore");
});

test("shifts that lack a cleaner", async ({ server, phone, t }) => {
  const { owner, site, cleaner, shift } = await createCurrentShift(server);
  const lateCleaner = await createTestMember(owner, {
    name: "Aleksandra Kovačević-Horvat",
    phone: "+385 91 555 0143",
  });
  await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: [cleaner.memberId, lateCleaner.id],
  });
  const nightShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("22:00", "05:00", "2027-01-12", "2027-01-13"),
  );
  await owner.patch(`/shifts/${nightShift.id}`, { cleanerIds: [] });
  await cleaner.clockIn(shift.id);
  server.clock.setTime(toBerlinInstant("06:25"));
  await openShift(phone, t, owner, /^Lumen Offices, Ana/);
  await phone.waitForText(t("shifts.addEntry"));
  await phone.capture("shift-late-crew");

  await phone.press(t("common.back"));
  await phone.press(/^Lumen Offices, .*22:00/);
  await phone.waitForText(t("shifts.unassignedHint"));
  await phone.capture("shift-unassigned");

  await phone.setDeviceValue("isOnline", false);
  await phone.capture("shift-saved-data");
});

test("completed shift", async ({ server, phone, page, t }) => {
  const { owner, client, cleaner, shift } = await createCurrentShift(server, {
    site: { checklist: ["Kitchen and dishwasher", "Washrooms"] },
  });
  const timeEntry = await cleaner.clockIn(shift.id);
  await tickItem(server, cleaner, shift, "Washrooms");
  await addFinishPhoto(server, cleaner, shift, {
    photoId: await uploadDrawing(cleaner, "room-washroom"),
  });
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [await uploadDrawing(cleaner, "damage-glass")],
  });
  server.clock.setTime(shift.end);
  await cleaner.clockOut(timeEntry.id, {
    finishNote: "The kitchen was locked. We’re low on paper towels.",
  });
  const contact = await signIn(server, client.contactEmail);
  await contact.put(`/portal/visits/${shift.id}/rating`, {
    stars: 2,
    comment: "The kitchen wasn’t done.",
  });
  await openShift(phone, t, owner, /^Lumen Offices, Ana/);
  await phone.waitForText(t("shifts.rating"));
  await phone.capture("shift-completed");
  await page
    .getByRole("button", { name: t("shifts.sharePdf") })
    .scrollIntoViewIfNeeded();
  await phone.capture("shift-completed-report");
});

test("shift without a response", async ({ server, page, phone, t }) => {
  const { owner, shift } = await createCurrentShift(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "shift",
      url: `**/shifts/${shift.id}`,
      openScreen: () => openShift(phone, t, owner, /^Lumen Offices, Ana/),
    },
  );
});
