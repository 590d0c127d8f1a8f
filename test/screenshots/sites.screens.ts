import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createListedSites } from "../support/browser/site-scenarios";
import { createTestCompany } from "../support/scenarios";

test("site list", async ({ server, phone, t }) => {
  await phone.open(await createListedSites(server));
  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText("Iskra School");
  await phone.capture("sites");

  await phone.fill(t("sites.search"), "Zoo");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("sites-no-results");

  await phone.press(t("common.clearSearch"));
  await phone.waitForText("Iskra School");
  await phone.setDeviceValue("isOnline", false);
  await phone.waitForText(t("common.offlineNotice"));
  await phone.capture("sites-saved-copy");
});

test("empty site list", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "sites",
      url: /\/sites\?/,
      openScreen: () => phone.press(t("tabs.sites"), "tab"),
    },
  );

  await page.unrouteAll();
  await phone.setDeviceValue("isOnline", true);
  await phone.waitForText(t("sites.emptyTitle"));
  await phone.capture("sites-empty");
});
