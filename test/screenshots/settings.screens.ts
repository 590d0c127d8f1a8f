import { test } from "../support/browser/browser-test";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
} from "../support/scenarios";

test("owner's settings", async ({ server, page, phone, t }) => {
  const ownerEmail = "marta@blistavo.example";
  await createTestCompany(server, { ownerEmail, name: "Sjaj d.o.o." });
  server.clock.advanceSeconds(60);
  const { owner } = await createTestCompany(server, { ownerEmail });
  await phone.open(owner);
  await phone.waitForText(t("dashboard.setup.site.title"));
  await phone.press(t("tabs.settings"));
  await phone.waitForText(t("settings.companyDetails"));
  await phone.capture("settings");

  await phone.press(t("settings.switchCompany"));
  await phone.capture("settings-switch-company");

  await phone.press("Blistavo", "radio");
  await phone.press(t("settings.companyDetails"));
  await phone.waitForText(t("settings.country"));
  await phone.capture("company-form");

  await page.getByText(t("settings.nightHoursHint")).scrollIntoViewIfNeeded();
  await phone.capture("company-form-working-time");

  await phone.press(t("company.currency"));
  await phone.press("GBP", "radio");
  await phone.press(t("common.saveChanges"));
  await phone.waitForText(t("settings.warningTitle"));
  await phone.capture("company-form-warning");

  await phone.restartApp();
  await phone.press(t("tabs.settings"));
  await phone.press(t("settings.createCompany"));
  await phone.capture("settings-new-company");
});

test("cleaner's settings", async ({ server, phone, t }) => {
  const { cleaner } = await createStaffedCompany(server, {
    cleaner: { email: "ana@blistavo.example", phone: "+385915550143" },
  });
  await phone.open(cleaner);
  await phone.press(t("tabs.settings"), "tab");
  await phone.waitForText(t("common.language"));
  await phone.capture("settings-cleaner");

  await phone.press("Ana Horvat");
  await phone.waitForText(t("settings.firstNameHint"));
  await phone.capture("profile-form");

  await phone.fill(t("settings.firstName"), "");
  await phone.press(t("common.saveChanges"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("profile-form-errors");

  await phone.fill(t("settings.firstName"), "Anica");
  await phone.press(t("common.saveChanges"));
  await phone.waitForText(t("common.changesSaved"));
  await phone.capture("settings-saved");

  await phone.press(t("common.signOut"));
  await phone.capture("sign-out");
});

test("notification states", async ({ server, page, phone, t }) => {
  const { cleaner } = await createCurrentShift(server);
  await page.route("**/notification-preferences", (route) => route.abort());
  await phone.open(cleaner, { "push.access": "undetermined" });
  await phone.press("Lumen Offices");
  await phone.press(t("common.back"));
  await phone.waitForText(t("notifications.prompt.title"));
  await phone.capture("notifications-prompt");

  await phone.press(t("notifications.prompt.decline"));
  await phone.press(t("tabs.settings"), "tab");
  await phone.waitForText(t("common.loadErrorTitle"));
  await phone.capture("settings-notifications-off");
});
