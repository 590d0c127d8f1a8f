import { test } from "../support/browser/browser-test";
import {
  createCleanerWeek,
  takePhoto,
  WEDNESDAY,
} from "../support/browser/cleaner-week";
import { toBerlinInstant } from "../support/times";

test("a shift without a connection", async ({ server, page, phone, t }) => {
  await phone.open((await createCleanerWeek(server)).cleaner);
  await phone.waitForText("60 m");
  await phone.setDeviceValue("isOnline", false);
  await phone.press(t("myShift.clockIn"));
  await phone.press("Kitchen", "checkbox");
  await phone.setTime(toBerlinInstant("08:33", WEDNESDAY));
  await phone.capture("my-shift-offline");

  await phone.press(t("reportDamage.title"));
  await takePhoto(phone, t);
  await phone.fill(t("reportDamage.description"), "Cracked glass panel.");
  await phone.press(t("reportDamage.send"));
  await page
    .getByText(t("sync.waitingCount", { count: 3 }))
    .last()
    .waitFor();
  await page
    .getByText(t("sync.events.damageReport"), { exact: true })
    .scrollIntoViewIfNeeded();
  await phone.capture("my-shift-waiting");

  await phone.setTime(toBerlinInstant("11:02", WEDNESDAY));
  await phone.press(t("myShift.clockOut"));
  await phone.waitForText(t("shiftFinished.savedOnPhone"));
  await phone.capture("my-shift-finished-offline");

  await phone.press(t("shiftFinished.backToSchedule"));
  await phone.capture("my-schedule-offline");

  await phone.press(t("tabs.settings"), "tab");
  await phone.capture("settings-offline");
  await phone.press(t("common.signOut"));
  await phone.capture("sign-out-waiting");
  await phone.press(t("sync.staySignedIn"));

  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("sync.waitingCount", { count: 4 }));
  await phone.capture("sync-waiting");

  await phone.setDeviceValue("isOnline", true);
  await phone.waitForText(t("sync.allSentMessage"));
  await phone.capture("sync-empty");
});

test("a clock-in that waits for approval", async ({ server, phone, t }) => {
  const { owner, cleaner, shifts } = await createCleanerWeek(server);
  await phone.open(cleaner);
  await phone.waitForText("60 m");
  await phone.setDeviceValue("isOnline", false);
  await owner.post(`/shifts/${shifts[0].id}/cancel`);
  await phone.press(t("myShift.clockIn"));
  await phone.waitForText(t("sync.offlineTitle"));
  await phone.setDeviceValue("isOnline", true);
  await phone.waitForText(t("myShift.pendingTitle"));
  await phone.capture("my-shift-pending");
});

test("a rejected clock-in", async ({ server, phone, t }) => {
  const { owner, cleaner, shifts } = await createCleanerWeek(server);
  await phone.open(cleaner);
  await phone.waitForText("60 m");
  await owner.patch(`/shifts/${shifts[0].id}`, {
    start: toBerlinInstant("10:00", WEDNESDAY),
  });
  await phone.press(t("myShift.clockIn"));
  await phone.waitForText(t("errors.outside_clock_in_window"));
  await phone.capture("my-shift-rejected");

  await phone.press(t("sync.seeWhy"));
  await phone.capture("sync-rejected");

  await phone.press(t("sync.remove"));
  await phone.capture("sync-remove");
});
