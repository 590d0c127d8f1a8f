import { test } from "../support/browser/browser-test";
import { createCoverScenario } from "../support/cover-scenario";

test("closure", async ({ server, page, phone, t }) => {
  const { owner } = await createCoverScenario(server);
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("schedule.menu"));
  await phone.press(t("closures.title"));
  await phone.capture("closure-new");

  await phone.press(t("common.choose"));
  await phone.press("Iskra School", "checkbox");
  await phone.capture("closure-sites");

  await phone.press(t("common.done"));
  await phone.press(t("absences.dayCount", { count: 7 }), "radio");
  await page
    .getByText(t("closures.affected", { count: 4 }))
    .scrollIntoViewIfNeeded();
  await phone.capture("closure-form");

  await phone.setDeviceValue("isOnline", false);
  await phone.press(t("absences.dayCount", { count: 3 }), "radio");
  await page.getByText(t("common.offlineTitle")).scrollIntoViewIfNeeded();
  await phone.capture("closure-offline");

  await phone.setDeviceValue("isOnline", true);
  await phone.press(t("closures.submitCount", { count: 4 }));
  await phone.waitForText(t("shifts.result.canceled", { count: 4 }));
  await phone.capture("closure-applied");
});
