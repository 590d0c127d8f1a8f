import { readFile } from "node:fs/promises";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { test } from "../support/browser/browser-test";
import { uploadTestPhoto } from "../support/photos";
import {
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
} from "../support/scenarios";
import { removeSitePin } from "../support/site-pins";

const LISTED_SITES = [
  ["Iskra School", DEMO_ADDRESSES.iskra, "75.00", "site-school"],
  ["Kula Lofts", DEMO_ADDRESSES.kula, "70.00", "site-lofts"],
  ["Lipa Hotel", DEMO_ADDRESSES.lipa, "100.00", "site-hotel"],
  ["Sava Depot", DEMO_ADDRESSES.sava, "52.50", "site-depot"],
];

function uploadDrawings(owner, names) {
  return Promise.all(
    names.map(async (name) =>
      uploadTestPhoto(owner, {
        bytes: await readFile(`dev/fakes/assets/${name}.jpg`),
        contentType: "image/jpeg",
      }),
    ),
  );
}

async function createSites(server) {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);
  for (const [
    name,
    { label, lat, lng },
    pricePerVisit,
    drawing,
  ] of LISTED_SITES) {
    await createTestSite(owner, client, {
      name,
      address: label,
      lat,
      lng,
      pricePerVisit,
      photoIds: await uploadDrawings(owner, [drawing]),
    });
  }
  const site = await createTestSite(owner, client, {
    instructions:
      "Start with the kitchen. Leave papers on the desks as they are.",
    photoIds: await uploadDrawings(owner, [
      "site-offices",
      "room-kitchen",
      "room-supplies",
    ]),
    accessNotes: "Side door, 4719",
    checklist: ["Empty the bins", "Vacuum the offices", "Mop the kitchen"],
    pricePerVisit: "130.00",
  });
  await owner.patch(`/sites/${site.id}`, {
    pricePerVisit: "140.00",
    priceEffectiveFrom: "2027-01-01",
  });
  await createTestShift(owner, site, [owner]);
  await removeSitePin(
    server,
    await createTestSite(owner, client, {
      name: "Orbit Gym",
      address: DEMO_ADDRESSES.orbit.label,
    }),
  );
  return owner;
}

test("new site", async ({ server, phone, page, t }) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner, {
    "location.access": "blocked",
    "photoLibrary.access": "denied",
  });
  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText(t("sites.emptyTitle"));
  await phone.capture("sites-empty");

  await phone.press(t("sites.add"));
  await phone.press(t("sites.save"));
  await phone.waitForText(t("sites.pinRequired"));
  await phone.capture("site-form-errors");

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
  await test.expect(slider).toHaveAttribute("aria-valuetext", "500 m");
  await phone.capture("site-map");
  await phone.press(t("common.done"));

  await phone.press(t("sites.instructions"));
  await phone.press(t("sites.photos.add"));
  await phone.waitForText(t("sites.photos.deniedTitle"));
  await phone.capture("site-photos-denied");
});

test("existing site", async ({ server, phone, t }) => {
  await phone.open(await createSites(server));
  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText("Iskra School");
  await phone.capture("sites");

  await phone.press(DEMO_ADDRESSES.lumen.label);
  await phone.waitForText(t("sites.map.drag"));
  await phone.capture("site-form");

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
  await phone.press(t("rates.apply"));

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
