import { test } from "../support/browser/browser-test";
import {
  createCleanerWeek,
  takePhoto,
  WEDNESDAY,
} from "../support/browser/cleaner-week";
import { toBerlinInstant } from "../support/times";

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

  await phone.press(t("myShift.accessAndInstructions"));
  await phone.capture("my-shift-instructions");
  await phone.press(t("photos.photoNumber", { number: 1, total: 3 }));
  await phone.capture("photo-viewer");
  await phone.press(t("common.close"));
  await phone.press(t("common.close"));

  await phone.press(t("myShift.finishNoteAndPhotos"));
  await takePhoto(phone, t);
  await phone.fill(t("myShift.finishNote"), "We’re out of hand soap.");
  await phone.capture("my-shift-finish-note");
  await phone.press(t("common.done"));

  await phone.press(t("reportDamage.title"));
  await phone.press(t("reportDamage.send"));
  await phone.waitForText(t("reportDamage.photoRequired"));
  await phone.capture("report-damage-errors");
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
  await phone.waitForText(t("myShift.endBreak"));
  await phone.capture("my-shift-break");
  await phone.setTime(toBerlinInstant("09:56", WEDNESDAY));
  await phone.press(t("myShift.endBreak"));
  await phone.waitForText(t("myShift.startBreak"));
  await phone.setTime(toBerlinInstant("11:02", WEDNESDAY));
  await phone.press(t("myShift.clockOut"));
  await phone.waitForText(t("shiftFinished.notifyingClient"));
  await server.runJobs();
  await phone.waitForText(t("shiftFinished.clientNotified"));
  await phone.capture("my-shift-finished");

  await phone.press(t("shiftFinished.backToSchedule"));
  await phone.press(t("shiftStatus.completed"));
  await phone.waitForText(t("myShift.seeSummary"));
  await phone.capture("my-shift-completed");
});

test("a forgotten clock-out", async ({ server, page, phone, t }) => {
  const { cleaner, shifts } = await createCleanerWeek(server);
  await cleaner.clockIn(shifts[0].id);
  server.clock.setTime(toBerlinInstant("13:55", WEDNESDAY));
  await phone.open(cleaner);
  await phone.waitForText(t("myShift.clockOut"));
  await phone.capture("my-schedule-running");

  await page.getByRole("button", { name: "Vita Clinic" }).first().click();
  await phone.waitForText(t("myShift.stillRunningMessage"));
  await phone.capture("my-shift-still-running");

  await phone.press(t("myShift.openRunningShift"));
  await phone.waitForText(t("myShift.plannedEnd"));
  await phone.capture("my-shift-overdue");
});
