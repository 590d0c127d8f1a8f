import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/support/browser/find-chromium.ts";

// With PREVIEW_PORT set, the tests use the preview that is already running on that port.
const previewPort = Number(process.env.PREVIEW_PORT ?? 8093);

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  "en-430": { viewport: { width: 430, height: 932 } },
  "de-320": { locale: "de-DE", viewport: { width: 320, height: 640 } },
  "hr-320": { locale: "hr-HR", viewport: { width: 320, height: 640 } },
} as const;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  globalSetup: [
    "./test/support/create-template-database.ts",
    "./test/support/browser/load-preview-bundle.ts",
  ],
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Zagreb",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: "test/screenshots",
      testMatch: "*.screens.ts",
      use: { deviceScaleFactor: 1.5, ...use },
    })),
  ],
  webServer: {
    command: `npm start -- --port ${previewPort}`,
    cwd: "dev/preview",
    port: previewPort,
    timeout: 120_000,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    env: {
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
    },
  },
});
