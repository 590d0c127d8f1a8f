import { createTestAbsence } from "../support/absences";
import { test } from "../support/browser/browser-test";
import { stallRequests } from "../support/browser/stalled-requests";
import { createCoverScenario } from "../support/cover-scenario";
import { toBerlinInstant } from "../support/times";

test("cover for an absence", async ({ server, phone, t }) => {
  const { owner, luka } = await createCoverScenario(server);
  await phone.open(owner);
  await phone.press(t("tabs.team"), "tab");
  await phone.press("Ivan Babić");
  await phone.press(t("cover.handOver"));
  await phone.waitForText(t("cover.change"));
  await phone.capture("cover-handover");

  await phone.press(t("common.close"));
  await phone.press(t("absences.record"));
  await phone.press(t("absences.dayCount", { count: 3 }), "radio");
  await phone.capture("absence-form");

  await phone.press(t("absences.save"));
  await phone.waitForText(t("cover.change"));
  await phone.capture("cover");

  await phone.press("Petra Novak");
  await phone.waitForText(t("cover.someoneElse"));
  await phone.capture("cover-candidates");

  await phone.press("Ana Horvat", "radio");
  await phone.waitForText(t("cover.chosen"));
  await createTestAbsence(luka, luka, { from: "2027-01-15", to: "2027-01-15" });
  await phone.press(t("cover.apply", { count: 3 }));
  await phone.waitForText(t("cover.changedTitle"));
  await phone.capture("cover-schedule-changed");

  await phone.press(t("cover.cancelShift"), "radio");
  await phone.capture("cover-no-candidate");

  await phone.press(t("cover.apply", { count: 3 }));
  await phone.waitForText(t("shifts.result.updated", { count: 3 }));
  await phone.capture("cover-applied");
});

test("cover for a late cleaner", async ({ server, page, phone, t }) => {
  const { owner, ivan } = await createCoverScenario(server);
  await phone.open(owner);
  const abortRequests = await stallRequests(page, /\/substitutions\/preview/);
  await phone.press(t("cover.title"));
  await phone.capture("cover-loading", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("common.loadErrorTitle"));
  await phone.capture("cover-error");

  await page.unrouteAll();
  await phone.press(t("common.retry"));
  await phone.waitForText(t("cover.change"));
  await phone.setDeviceValue("isOnline", false);
  await phone.capture("cover-offline");

  await phone.setDeviceValue("isOnline", true);
  const { shiftId } = (
    await owner.get("/dashboard")
  ).attention.lateCleaners.items.find(
    ({ cleaner }) => cleaner.id === ivan.memberId,
  );
  await ivan.clockIn(shiftId);
  await phone.setTime(toBerlinInstant("09:30", "2027-01-13"));
  await phone.waitForText(t("cover.emptyTitle"));
  await phone.capture("cover-empty");
});
