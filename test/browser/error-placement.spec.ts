import { expect } from "@playwright/test";
import { test } from "../support/browser/browser-test";
import { createTestCompany } from "../support/scenarios";

test.use({ viewport: { width: 320, height: 640 } });

async function openNewSiteForm(server, phone) {
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await phone.press("Sites", "tab");
  await phone.press("Add site");
  await phone.fill("Site name", "Lumen Offices");
}

test("scrolls to an error below the visible part of a form", async ({
  server,
  phone,
  page,
}) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await phone.press("More", "tab");
  await phone.press("Settings");
  await phone.press("Delete company");

  await phone.press("Delete company");

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("scrolls back to the first error when a form is submitted again", async ({
  server,
  phone,
  page,
}) => {
  await openNewSiteForm(server, phone);
  await phone.fill("Address", "Alexanderplatz 1, Berlin");
  await phone.press("Save site");
  const firstError = page.getByRole("alert").first();
  await expect(firstError).toBeInViewport();
  await page
    .getByText("Checklist")
    .evaluate((element) => element.scrollIntoView());
  await expect(firstError).not.toBeInViewport();

  await phone.press("Save site");

  await expect(firstError).toBeInViewport({ ratio: 1 });
});

test("shows the retry toast above the sign-in buttons", async ({
  phone,
  page,
}) => {
  await phone.open(null, { isOnline: false });
  await phone.fill("Work email", "ana@blistavo.example");

  await phone.press("Send code");

  const button = await page
    .getByRole("button", { name: "Send code" })
    .boundingBox();
  await expect
    .poll(async () => {
      const retry = await page.getByText("Try again").boundingBox();
      return retry.y + retry.height;
    })
    .toBeLessThan(button.y);
});
