import { test as baseTest, expect } from "@playwright/test";
import {
  copyDatabase,
  dropDatabase,
} from "@tidyshift/dev-server/database-admin";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { createI18n } from "@tidyshift/locales/translator";
import { SITE_COORDINATES } from "../scenarios";
import { createSessionTokens } from "../sessions";
import { startTestServer } from "../test-server";

function createPhone(page, server, testInfo) {
  const pendingRequests = new Set();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
  // The app does not read the body of a 401, so Chromium may never report that request as finished.
  page.on("response", (response) => {
    if (response.status() === 401) {
      pendingRequests.delete(response.request());
    }
  });

  /** Sets a value of the fake device, such as "isOnline" or "location.access". */
  async function setDeviceValue(path, value) {
    await page.evaluate(
      ([keys, newValue]) =>
        keys
          .reduce((parent, key) => parent[key], window.phone.device)
          .set(newValue),
      [path.split("."), value],
    );
  }

  return {
    setDeviceValue,
    /** Opens the app without the dev panel, at the server's time and 60 m from the test site, signed in as `user` if given. */
    async open(user, deviceValues = {}) {
      await page.clock.setSystemTime(server.clock.now());
      await page.goto(`/?phone&api=${server.url}`);
      await page.waitForFunction(() => window.phone);
      const position = offsetPosition(SITE_COORDINATES, {
        northMeters: -36,
        eastMeters: -48,
      });
      for (const [path, value] of Object.entries({
        "location.position": position,
        ...deviceValues,
      })) {
        await setDeviceValue(path, value);
      }
      await page.evaluate(
        (tokens) => window.phone.switchUser(tokens),
        user ? await createSessionTokens(server, user.email) : null,
      );
    },
    async setTime(instant) {
      server.clock.setTime(instant);
      await page.clock.setSystemTime(server.clock.now());
      await page.evaluate(() => window.phone.resumeApp());
    },
    restartApp: () => page.evaluate(() => window.phone.restartApp()),
    /** Presses the frontmost control whose name contains `name`. */
    press: (name, role = "button") =>
      page.getByRole(role, { name }).last().click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) =>
      expect(
        page.getByText(text).filter({ visible: true }).first(),
      ).toBeVisible(),
    /** Writes screenshots/<variant>/<name>.png once the requests have finished, unless `isLoading`. */
    async capture(name, { isLoading = false } = {}) {
      if (!isLoading) {
        await expect
          .poll(() => [...pendingRequests].map((request) => request.url()))
          .toEqual([]);
      }
      await page.evaluate(() =>
        Promise.allSettled(
          [...document.images]
            .filter((image) => image.checkVisibility())
            .map((image) => image.decode()),
        ),
      );
      await page.evaluate(
        () =>
          new Promise((resolve) =>
            requestAnimationFrame(() =>
              requestIdleCallback(resolve, { timeout: 500 }),
            ),
          ),
      );
      await page.screenshot({
        path: `screenshots/${testInfo.project.name.replace("screenshots-", "")}/${name}.png`,
        animations: "disabled",
      });
    },
  };
}

/** Each test gets its own server on an empty database, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
  databaseUrl: [
    async ({}, use) => {
      const databaseUrl = await copyDatabase(process.env.TEMPLATE_DATABASE_URL);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: "worker" },
  ],
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl);
    await use(server);
    await server.close();
  },
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
  phone: ({ page, server }, use, testInfo) =>
    use(createPhone(page, server, testInfo)),
  t: ({ locale }, use) =>
    use(createI18n("app", appMessages, locale.slice(0, 2)).t),
});
