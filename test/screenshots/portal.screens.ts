import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createClientWeek } from "../support/browser/portal-scenarios";
import { createCompletedVisit } from "../support/portal";
import {
  createCurrentShift,
  createTestClient,
  createTestSite,
  signIn,
} from "../support/scenarios";

test("portal", async ({ server, phone, t }) => {
  await phone.open(await createClientWeek(server), {
    "push.access": "undetermined",
  });
  await phone.waitForText(t("portal.visits.thisWeek"));
  await phone.capture("portal-visits");

  await phone.press("Sunita");
  await phone.waitForText(t("portal.visit.verified"));
  await phone.capture("portal-visit");

  await phone.press("Cracked glass panel");
  await phone.waitForText(t("damage.severityLabel"));
  await phone.capture("portal-damage-report");
  await phone.press(t("common.back"));
  await phone.press(t("common.back"));
  await phone.waitForText(t("notifications.prompt.title"));
  await phone.capture("push-prompt");
  await phone.press(t("notifications.prompt.decline"));

  await phone.press(t("tabs.damage"), "tab");
  await phone.waitForText("Cracked glass panel");
  await phone.capture("portal-damage-reports");
  await phone.press(t("damage.status.resolved"));
  await phone.waitForText(t("portal.damage.noMatchTitle"));
  await phone.capture("portal-damage-reports-no-results");

  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText("Slavonska");
  await phone.capture("portal-sites");

  await phone.press("Radnička");
  await phone.waitForText(t("reports.visitCount", { count: 2 }));
  await phone.capture("portal-visits-filtered");
  await phone.press(/^Lumen Offices$/);
  await phone.capture("portal-site-filter");
  await phone.press(t("portal.sites.all"), "radio");

  await phone.press("Sunita");
  await phone.press(t("portal.rating.stars", { count: 4 }), "radio");
  await phone.fill(t("portal.rating.comment"), "Spotless kitchen, thank you.");
  await phone.capture("portal-rating");
  await phone.press(t("portal.rating.send"));
  await phone.waitForText(t("portal.rating.edit"));
  await phone.capture("portal-visit-rated");
});

test("empty portal", async ({ server, phone, t }) => {
  const { client } = await createCurrentShift(server);
  await phone.open(await signIn(server, client.contactEmail), {
    "push.access": "blocked",
  });
  await phone.waitForText(t("portal.visits.emptyTitle"));
  await phone.capture("portal-visits-empty");

  await phone.press(t("tabs.damage"), "tab");
  await phone.waitForText(t("portal.damage.emptyTitle"));
  await phone.capture("portal-damage-reports-empty");

  await phone.press(t("tabs.settings"), "tab");
  await phone.waitForText(t("notifications.offTitle"));
  await phone.capture("portal-settings-push-off");
});

test("contact of two clients", async ({ server, phone, t }) => {
  const { owner, client, cleaner, shift } = await createCurrentShift(server);
  const otherClient = await createTestClient(owner, {
    name: "Poliklinika Vita",
    contactEmail: client.contactEmail,
  });
  await createTestSite(owner, otherClient, {
    name: "Vita Clinic",
    address: "Maksimirska cesta 41, Zagreb",
  });
  await cleaner.clockIn(shift.id);
  await phone.open(await signIn(server, client.contactEmail));
  await phone.waitForText(t("portal.visits.inProgress"));
  await phone.capture("portal-visits-in-progress");

  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText("Vita Clinic");
  await phone.capture("portal-sites-two-clients");
});

test("visits without a response", async ({ server, page, phone, t }) => {
  const { contact } = await createCompletedVisit(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "portal-visits",
      url: "**/portal/visits*",
      openScreen: () => phone.open(contact),
    },
  );
});

test("visit without a response", async ({ server, page, phone, t }) => {
  const { contact, site } = await createCompletedVisit(server);
  await phone.open(contact);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "portal-visit",
      url: "**/portal/visits/*",
      openScreen: () => phone.press(site.name),
    },
  );

  await page.unrouteAll();
  await phone.setDeviceValue("isOnline", true);
  await phone.waitForText(t("portal.visit.verified"));
  await phone.capture("portal-visit-times-only");
});
