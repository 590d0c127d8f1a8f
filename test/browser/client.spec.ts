import { expect } from "@playwright/test";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { test } from "../support/browser/browser-test";
import { createTestDamageReport } from "../support/damage-reports";
import { createCompletedVisit } from "../support/portal";

test("a client opens a visit, rates it and downloads its damage report", async ({
  server,
  phone,
  page,
}) => {
  const { owner, cleaner, contact, shift } = await createCompletedVisit(server);
  await createTestDamageReport(server, cleaner, shift);
  await phone.open(contact);

  await phone.press("Cleaned today at 08:00");
  await phone.waitForText("Verified on site by GPS");
  await phone.press("4 stars", "radio");
  await phone.fill("Comment", "Spotless kitchen.");
  await phone.press("Send rating");
  await phone.waitForText("Thank you for your rating");
  expect((await owner.get(`/shifts/${shift.id}`)).rating).toMatchObject({
    stars: 4,
    comment: "Spotless kitchen.",
  });

  await phone.press("Cracked glass panel");
  await phone.waitForText("52.5200, 13.4050");
  const download = page.waitForEvent("download");
  await phone.press("Share as PDF");
  expect((await download).suggestedFilename()).toMatch(
    /^Damage-report.*\.pdf$/,
  );
});

test("a finish notice in the dev panel opens its visit on the phone", async ({
  server,
  page,
}) => {
  const { name, email } = DEMO_USERS.client;
  await createCompletedVisit(server, { client: { contactEmail: email } });
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto(`/?api=${server.url}`);
  await page.getByRole("button", { name }).click();
  await expect
    .poll(() => server.database.selectFrom("pushDevice").selectAll().execute())
    .toHaveLength(1);
  await server.runJobs();

  await page.getByRole("button", { name: "Cleaning finished" }).click();

  await expect(
    page
      .getByTitle("Phone", { exact: true })
      .contentFrame()
      .getByText("Verified on site by GPS"),
  ).toBeVisible();
});
