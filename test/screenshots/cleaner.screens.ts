import { readFile } from "node:fs/promises";
import { randomUUID } from "node:crypto";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { test } from "../support/browser/browser-test";
import {
  createStaffedCompany,
  createTestMember,
  createTestShift,
  createTestSite,
  SITE_COORDINATES,
} from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

const WEDNESDAY = "2027-01-13";

async function uploadDrawing(owner, name) {
  const { id } = await owner.put(
    `/photos/${randomUUID()}`,
    await readFile(`dev/fakes/assets/${name}.jpg`),
    { contentType: "image/jpeg" },
  );
  return id;
}

async function createCleanerWeek(server) {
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
  return { owner, cleaner, shift: shifts[0] };
}

async function takePhoto(phone, t) {
  await phone.press(t("camera.takePhoto"));
  await phone.press(t("camera.shutter"));
  await phone.press(t("camera.usePhoto"));
}

test("working a shift", async ({ server, phone, t }) => {
  await phone.open((await createCleanerWeek(server)).cleaner);
  await phone.waitForText("60 m");
  await phone.capture("my-schedule");

  await phone.press(t("mySchedule.nextShift"));
  await phone.waitForText(t("myShift.insideArea"));
  await phone.capture("my-shift-planned");

  await phone.press(t("myShift.clockIn"));
  for (const label of ["Kitchen", "Meeting rooms", "Washrooms"]) {
    await phone.press(label, "checkbox");
  }
  await phone.setTime(toBerlinInstant("09:40", WEDNESDAY));
  await phone.waitForText(/^1:4\d:\d\d$/);
  await phone.capture("my-shift-running");

  await phone.press(t("myShift.finishNoteAndPhotos"));
  await takePhoto(phone, t);
  await phone.fill(t("myShift.finishNote"), "We’re out of hand soap.");
  await phone.capture("my-shift-finish-note");
  await phone.press(t("common.done"));

  await phone.press(t("reportDamage.title"));
  await takePhoto(phone, t);
  await phone.press(t("camera.takePhoto"));
  await phone.capture("camera");
  await phone.press(t("camera.shutter"));
  await phone.waitForText(t("camera.retake"));
  await phone.capture("camera-review");
  await phone.press(t("camera.usePhoto"));
  await phone.fill(
    t("reportDamage.description"),
    "Cracked glass panel. Meeting room 2, already like this when we arrived.",
  );
  await phone.capture("report-damage");
  await phone.press(t("reportDamage.send"));

  await phone.press(t("myShift.startBreak"));
  await phone.press(t("myShift.endBreak"));
  await phone.setTime(toBerlinInstant("11:02", WEDNESDAY));
  await phone.press(t("myShift.clockOut"));
  await phone.waitForText(t("shiftFinished.notifyingClient"));
  await server.runJobs();
  await phone.waitForText(t("shiftFinished.clientNotified"));
  await phone.capture("my-shift-finished");
});

test("location and connection problems", async ({ server, phone, t }) => {
  const { owner, cleaner, shift } = await createCleanerWeek(server);
  await phone.open(cleaner, {
    "location.position": offsetPosition(SITE_COORDINATES, {
      northMeters: -900,
      eastMeters: -1786,
    }),
    "camera.access": "blocked",
  });
  await phone.press(t("mySchedule.nextShift"));
  for (const access of ["denied", "blocked", "approximate", "services_off"]) {
    await phone.setDeviceValue("location.access", access);
    await phone.setTime(toBerlinInstant("07:58", WEDNESDAY));
    await phone.waitForText(t(`location.${access}.title`));
    await phone.capture(`location-${access}`);
  }

  await phone.setDeviceValue("location.access", "granted");
  await phone.setDeviceValue("isOnline", false);
  await phone.setTime(toBerlinInstant("07:58", WEDNESDAY));
  await phone.waitForText(t("myShift.outsideArea"));
  await phone.press(t("myShift.clockIn"));
  await phone.press(t("clockInReason.kinds.keys"), "radio");
  await phone.capture("clock-in-reason");

  await phone.press(t("clockInReason.confirm"));
  await phone.waitForText(t("sync.tryNow"));
  await phone.capture("my-shift-offline");

  await phone.press(t("reportDamage.title"));
  await phone.press(t("camera.takePhoto"));
  await phone.waitForText(t("camera.blockedMessage"));
  await phone.capture("camera-denied");

  await owner.post(`/shifts/${shift.id}/cancel`);
  await phone.setDeviceValue("isOnline", true);
  await phone.restartApp();
  await phone.waitForText(t("myShift.clockOut"));
  await phone.capture("my-schedule-running");
});

test("rejected clock-in", async ({ server, phone, t }) => {
  const { owner, cleaner, shift } = await createCleanerWeek(server);
  await phone.open(cleaner);
  await phone.waitForText("60 m");
  await owner.patch(`/shifts/${shift.id}`, {
    start: toBerlinInstant("10:00", WEDNESDAY),
  });
  await phone.press(t("myShift.clockIn"));
  await phone.waitForText(t("errors.outside_clock_in_window"));
  await phone.press(t("common.back"));
  await phone.press(t("sync.seeWhy"));
  await phone.capture("sync-rejected");
});

test("empty schedule", async ({ server, phone, t }) => {
  await phone.open((await createStaffedCompany(server)).cleaner);
  await phone.waitForText(t("mySchedule.emptyTitle"));
  await phone.capture("my-schedule-empty");
});
