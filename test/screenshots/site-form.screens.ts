import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createListedSites } from "../support/browser/site-scenarios";
import { stallRequests } from "../support/browser/stalled-requests";
import { createStaffedCompany, createTestCompany } from "../support/scenarios";

test("new site", async ({ server, phone, page, t }) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner, {
    "location.access": "blocked",
    "photoLibrary.access": "denied",
  });
  await phone.press(t("tabs.sites"), "tab");
  await phone.press(t("sites.add"));
  await phone.waitForText(t("sites.map.tap"));
  await phone.capture("site-form-new");

  await phone.press(t("sites.save"));
  await phone.waitForText(t("sites.pinRequired"));
  await phone.capture("site-form-errors");

  await phone.press(t("clients.add"));
  await phone.fill(t("clients.name"), "Hotel Lipa d.d.");
  await phone.fill(t("common.email"), "recepcija@lipa.example");
  await phone.capture("site-new-client");
  await phone.press(t("clients.save"));

  await phone.fill(t("sites.name"), "Lipa Hotel");
  await phone.fill(t("sites.address"), "Ilica");
  await phone.waitForText(DEMO_ADDRESSES.lipa.label);
  await phone.capture("site-form-suggestions");

  await phone.fill(t("sites.address"), "Lipova 3");
  await phone.waitForText(t("sites.lookup.notFound"));
  await phone.press(t("sites.map.useMyPosition"));
  await phone.waitForText(t("sites.position.denied"));
  await phone.capture("site-form-not-found");

  await phone.press(t("sites.map.expand"));
  await page.getByLabel(t("common.map"), { exact: true }).last().click();
  const slider = page.getByRole("slider").last();
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(
    page.viewportSize().width - 1,
    (await slider.boundingBox()).y + 24,
    { steps: 8 },
  );
  await page.mouse.up();
  await test.expect(slider).toHaveAttribute("aria-valuetext", "500\u00A0m");
  await phone.capture("site-map");
  await phone.press(t("common.done"));

  await phone.press(t("sites.instructions"));
  await phone.press(t("sites.photos.add"));
  await phone.waitForText(t("sites.photos.deniedTitle"));
  await phone.capture("site-photos-denied");
  await phone.press(t("common.done"));

  await phone.press(t("sites.price"));
  await phone.fill(t("rates.amount", { currency: "EUR" }), "1.2.3");
  await phone.press(t("period.apply"));
  await phone.waitForText(t("validation.invalid_amount"));
  await phone.capture("site-price-error");
});

test("existing site", async ({ server, phone, t }) => {
  await phone.open(await createListedSites(server));
  await phone.press(t("tabs.sites"), "tab");
  await phone.press(DEMO_ADDRESSES.lumen.label);
  await phone.waitForText(t("sites.map.drag"));
  await phone.capture("site-form");

  await phone.press("Lumen d.o.o.");
  await phone.waitForText("office@lumen.example");
  await phone.capture("site-client-picker");
  await phone.press("Lumen d.o.o.", "radio");

  for (const [title, name] of [
    [t("sites.instructions"), "site-instructions"],
    [t("sites.accessNotes"), "site-access-notes"],
  ]) {
    await phone.press(title);
    await phone.capture(name);
    await phone.press(t("common.done"));
  }

  await phone.press(t("sites.price"));
  await phone.capture("site-price");
  await phone.fill(t("rates.amount", { currency: "EUR" }), "145");
  await phone.press(t("period.apply"));
  await phone.capture("site-form-details");

  await phone.press(t("sites.checklist.title"));
  await phone.capture("site-checklist");
  await phone.press(t("sites.checklist.reorder"));
  await phone.capture("site-checklist-reorder");
  await phone.press(t("common.done"));

  await phone.fill(t("sites.address"), DEMO_ADDRESSES.vita.label);
  await phone.waitForText(t("sites.lookup.pinKept"));
  await phone.capture("site-form-distant-address");

  await phone.press(t("sites.archive"));
  await phone.capture("site-archive");
  await phone.press(t("sites.archiveConfirm"));
  await phone.waitForText(t("sites.archivedTitle"));
  await phone.capture("site-form-archived");

  await phone.press(t("common.close"));
  await phone.press(t("common.discard"));
  await phone.press(t("sites.archivedFilter"));
  await phone.capture("sites-archived");
});

test("site form without a response", async ({ server, page, phone, t }) => {
  const { owner, site } = await createStaffedCompany(server);
  await phone.open(owner);
  await phone.press(t("tabs.sites"), "tab");
  await captureLoadStates(
    { page, phone, t },
    {
      name: "site-form",
      url: `**/sites/${site.id}`,
      openScreen: () => phone.press(site.address),
    },
  );
});

test("saving a site without a response", async ({ server, page, phone, t }) => {
  const { owner, site } = await createStaffedCompany(server);
  await phone.open(owner);
  await phone.press(t("tabs.sites"), "tab");
  await phone.press(site.address);
  await phone.waitForText(t("sites.map.drag"));
  await page.route(/\/geocode\?/, (route) => route.abort());
  await phone.fill(t("sites.address"), DEMO_ADDRESSES.vita.label);
  await phone.waitForText(t("sites.lookup.failed"));
  await phone.capture("site-form-lookup-failed");

  const abortRequests = await stallRequests(page, `**/sites/${site.id}`);
  await phone.press(t("sites.save"));
  await phone.capture("site-form-saving", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("common.retry"));
  await phone.capture("site-form-save-failed");
});
