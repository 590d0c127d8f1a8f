import { readFile } from "node:fs/promises";
import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createTestDamageReport } from "../support/damage-reports";
import { uploadTestPhoto } from "../support/photos";
import { createCurrentShift, createTestCompany } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

test("damage reports", async ({ server, page, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const [tapPhotoId, ...glassPhotoIds] = await Promise.all(
    ["room-washroom", "damage-glass", "damage-glass-detail"].map(async (name) =>
      uploadTestPhoto(cleaner, {
        bytes: await readFile(`dev/fakes/assets/${name}.jpg`),
        contentType: "image/jpeg",
      }),
    ),
  );
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [tapPhotoId],
    description: "Leaking tap in the washroom on the third floor",
    severity: "high",
    position: null,
  });
  server.clock.setTime(toBerlinInstant("07:47"));
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: glassPhotoIds,
  });
  await openMoreMenuItem({ phone, t }, owner, "damageReports");
  await phone.waitForText(t("attendance.flags.no_location"));
  await phone.capture("damage-reports");

  await phone.press(t("damage.filters.resolved"));
  await phone.waitForText(t("damage.empty.resolved.title"));
  await phone.capture("damage-reports-empty");

  await phone.press(t("damage.filters.open"));
  await phone.press("Cracked glass panel");
  await phone.waitForText(t("damage.reportedBy"));
  await phone.capture("damage-report");

  await phone.press(t("damage.resolve"));
  await phone.waitForText(t("damage.reopen"));
  await page.getByText(t("attendance.viewShift")).scrollIntoViewIfNeeded();
  await phone.capture("damage-report-resolved");
});

test("damage report without a response", async ({ server, page, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await createTestDamageReport(server, cleaner, shift);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "damage-report",
      url: /damage-reports\//,
      openScreen: async () => {
        await openMoreMenuItem({ phone, t }, owner, "damageReports");
        await phone.press("Cracked glass panel");
      },
    },
  );
});

test("damage reports without a response", async ({
  server,
  page,
  phone,
  t,
}) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "damage-reports",
      url: /damage-reports\?/,
      openScreen: () => openMoreMenuItem({ phone, t }, owner, "damageReports"),
    },
  );
});

test("damage report without access", async ({ server, page, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await createTestDamageReport(server, cleaner, shift);
  await openMoreMenuItem({ phone, t }, owner, "damageReports");
  await page.route(/damage-reports\//, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 403,
      json: { code: "forbidden", message: "role must be owner or manager" },
    }),
  );
  await phone.press("Cracked glass panel");
  await phone.waitForText(t("errors.forbidden"));
  await phone.capture("damage-report-no-access");
});
