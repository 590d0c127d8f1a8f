import { expect } from "@playwright/test";
import { test } from "../support/browser/browser-test";
import { createCurrentShift } from "../support/scenarios";

test("a clock-in made offline is sent after the page is loaded again", async ({
  page,
  phone,
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await phone.open(cleaner);
  await phone.waitForText("60 m away");
  await phone.setDeviceValue("isOnline", false);
  await phone.press("Clock in");
  await phone.waitForText("No connection. Keep working.");

  await page.reload();

  await phone.waitForText("Everything is sent");
  expect(await cleaner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "in_progress",
    ownTimeEntries: [{ offlineQueued: true }],
  });
});
