import { expect } from "@playwright/test";
import { test } from "../support/browser/browser-test";

test.use({ viewport: { width: 1100, height: 900 } });

test("a new company schedules a shift, its cleaner works it, and the client gets the email", async ({
  page,
  server,
}) => {
  const phone = page.frameLocator('iframe[title="Phone"]');
  const panel = page.getByRole("complementary");

  function pressButton(name) {
    return phone.getByRole("button", { name }).last().click();
  }

  function fillField(label, text) {
    return phone.getByLabel(label, { exact: true }).last().fill(text);
  }

  await page.clock.setSystemTime(server.clock.now());
  await page.goto(`/?api=${server.url}`);

  await test.step("sign up", async () => {
    await fillField("Work email", "nina@sjaj.example");
    await pressButton("Send code");
    await fillField(
      "6-digit code",
      await panel.getByText("is your Tidyshift code").innerText(),
    );
    await fillField("Company name", "Sjaj d.o.o.");
    await fillField("Your name", "Nina Perić");
    await pressButton("Create company");
  });

  await test.step("add a site and its client", async () => {
    await pressButton("Add site");
    await fillField("Site name", "Vita Clinic");
    await pressButton(/^Client/);
    await fillField("Client name", "Vita d.o.o.");
    await fillField("Email", "office@vita.example");
    await pressButton("Save client");
    await expect(
      phone.getByRole("button", { name: "Vita d.o.o." }),
    ).toBeVisible();
    await fillField("Address", "Maksimirska cesta 41, Zagreb");
    await pressButton("Save site");
  });

  await test.step("invite a cleaner", async () => {
    await pressButton("Invite your cleaners");
    await fillField("Name", "Ana Horvat");
    await fillField("Email", "ana@sjaj.example");
    await pressButton("Send invite");
  });

  await test.step("schedule a shift", async () => {
    await pressButton("Schedule the first shift");
    await pressButton(/^Site/);
    await phone.getByRole("radio", { name: "Vita Clinic" }).click();
    await pressButton(/^Start/);
    await fillField("HH:mm", "06:00");
    await pressButton("Done");
    await pressButton(/^Cleaners/);
    await phone.getByRole("checkbox", { name: "Ana Horvat" }).click();
    await pressButton("Done");
    await pressButton(/^Create/);
    await expect(phone.getByText("1 shift created")).toBeVisible();
  });

  await test.step("work the shift as the cleaner", async () => {
    await server.runJobs();
    await panel.getByText("Join Sjaj d.o.o.").click();
    await panel
      .getByRole("button", { name: "Open the link on the phone" })
      .click();
    await pressButton("Accept invite");
    await panel.getByRole("button", { name: "60 m away" }).click();
    await expect(phone.getByText("60 m away")).toBeVisible();
    await pressButton("Clock in");
    await pressButton("Clock out");
    await expect(phone.getByText("Notifying the client")).toBeVisible();
  });

  await server.runJobs();
  await expect(panel.getByText("Cleaning finished: Vita Clinic")).toContainText(
    "office@vita.example",
  );
});
