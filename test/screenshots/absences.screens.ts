import { createTestAbsence } from "../support/absences";
import { test } from "../support/browser/browser-test";
import { createCoverScenario } from "../support/cover-scenario";

test("absence form", async ({ server, phone, t }) => {
  const { owner, ivan } = await createCoverScenario(server);
  await createTestAbsence(owner, ivan, {
    from: "2027-01-15",
    to: "2027-01-17",
  });
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("schedule.menu"));
  await phone.capture("schedule-menu");

  await phone.press(t("absences.record"));
  await phone.press(t("absences.save"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("absence-form-errors");

  await phone.press(t("absences.member"));
  await phone.waitForText("Marta Kovač");
  await phone.capture("absence-form-members");

  await phone.press("Ivan Babić", "radio");
  await phone.press(t("absences.dayCount", { count: 3 }), "radio");
  await phone.press(t("absences.save"));
  await phone.waitForText(t("errors.absence_overlap"));
  await phone.capture("absence-form-overlap");

  await phone.press(t("common.close"));
  await phone.press(t("common.discard"));
  await phone.press(t("shifts.absence.sick"));
  await phone.waitForText(t("absences.remove"));
  await phone.capture("absence-edit");

  await phone.press(t("absences.remove"));
  await phone.capture("absence-remove");
});

test("sick report", async ({ server, phone, t }) => {
  const { luka } = await createCoverScenario(server);
  await phone.open(luka);
  await phone.press(t("absences.sick.report"));
  await phone.press(t("absences.dayCount", { count: 2 }), "radio");
  await phone.capture("sick-report");

  await phone.setDeviceValue("isOnline", false);
  await phone.press(t("absences.sick.send"));
  await phone.waitForText(t("errors.network"));
  await phone.capture("sick-report-offline");

  await phone.setDeviceValue("isOnline", true);
  await phone.press(t("absences.sick.send"));
  await phone.waitForText(t("absences.title"));
  await phone.capture("sick-report-sent");
});
