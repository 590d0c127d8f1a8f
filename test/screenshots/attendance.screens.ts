import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReviewScenario } from "../support/browser/review-scenarios";
import { createTestCompany } from "../support/scenarios";

test("attendance list", async ({ server, phone, t }) => {
  const { owner } = await createReviewScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "attendance");
  await phone.waitForText("Sunita Rai");
  await phone.capture("attendance");

  await phone.press(t("filters.everyone"));
  await phone.press("Ivan Babić", "radio");
  await phone.setDeviceValue("isOnline", false);
  await phone.capture("attendance-filtered-offline");

  await phone.setDeviceValue("isOnline", true);
  await phone.press(t("filters.periods.last7Days"));
  await phone.capture("attendance-periods");

  await phone.press(t("filters.periods.lastWeek"), "radio");
  await phone.waitForText(t("attendance.empty.all.title"));
  await phone.capture("attendance-empty");

  await phone.press(t("common.search"));
  await phone.fill(t("attendance.searchPlaceholder"), "Zoran");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("attendance-no-results");
});

test("new time entry", async ({ server, phone, t }) => {
  const { owner } = await createReviewScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "attendance");
  await phone.press(t("attendance.add"));
  await phone.press(t("attendance.saveEntry"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("time-entry-form-errors");

  await phone.press(t("attendance.shift"));
  await phone.waitForText(t("attendance.noShiftsTitle"));
  await phone.capture("time-entry-shift-picker-empty");

  await phone.press(t("period.previous"));
  await phone.waitForText("Lumen Offices");
  await phone.capture("time-entry-shift-picker");

  await phone.press("Lumen Offices", "radio");
  await phone.press(t("attendance.reasons.noPhone"), "radio");
  await phone.press(t("attendance.saveEntry"));
  await phone.waitForText(t("errors.entry_overlap"));
  await phone.capture("time-entry-form-overlap");
});

test("attendance without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "attendance",
      url: /time-entries\?/,
      openScreen: () => openMoreMenuItem({ phone, t }, owner, "attendance"),
    },
  );
});
