import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import { systemClock } from "@tidyshift/server/adapters/system-clock";
import { beforeAll, expect, onTestFinished, vi } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { listEmailsTo } from "../../support/emails";
import { startExpoPushServer } from "../../support/expo-push-server";
import { registerTestDevice } from "../../support/push";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { startSmtpInbox } from "../../support/smtp-inbox";
import { createTemporaryDirectory } from "../../support/temporary-directory";
import { findUnusedPort } from "../../support/unused-port";

const BUNDLE_PATH = "apps/server/dist/main.js";
const executeFile = promisify(execFile);

beforeAll(() => executeFile("npm", ["run", "build"]));

async function startProductionServer(databaseUrl, smtpInbox) {
  const { smtpUrl, receivedEmails } = smtpInbox ?? (await startSmtpInbox());
  const pushService = await startExpoPushServer();
  const port = await findUnusedPort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(process.execPath, [BUNDLE_PATH], {
    env: {
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: "s".repeat(32),
      PUBLIC_URL: url,
      SMTP_URL: smtpUrl,
      MAIL_FROM: "no-reply@example.com",
      PHOTO_DIRECTORY: await createTemporaryDirectory(),
      EXPO_PUSH_URL: pushService.baseUrl,
      PORT: port,
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(serverProcess, "exit");
  onTestFinished(async () => {
    serverProcess.kill("SIGTERM");
    await exited;
  });
  await vi.waitFor(() => fetch(`${url}/health`), { timeout: 30_000 });
  return {
    url,
    fetch,
    serverProcess,
    pushService,
    clock: systemClock,
    mailer: { sentEmails: receivedEmails },
  };
}

function createShiftStartingNow(server) {
  return createCurrentShift(server, {
    shift: {
      start: new Date().toISOString(),
      end: new Date(Date.now() + 3_600_000).toISOString(),
    },
  });
}

// If the killed process had claimed the notice, the next one waits 45 s for the claim to end.
test(
  "emails the client over SMTP when the server is killed after the clock-out",
  { timeout: 120_000 },
  async ({ databaseUrl }) => {
    const smtpInbox = await startSmtpInbox();
    const server = await startProductionServer(databaseUrl, smtpInbox);
    const { cleaner, client, shift } = await createShiftStartingNow(server);
    const timeEntry = await cleaner.clockIn(shift.id);
    await cleaner.clockOut(timeEntry.id);

    server.serverProcess.kill("SIGKILL");
    await startProductionServer(databaseUrl, smtpInbox);

    await expect
      .poll(
        () =>
          listEmailsTo(server, client.contactEmail).map(
            ({ subject }) => subject,
          ),
        { timeout: 60_000 },
      )
      .toContain("Cleaning finished: Lumen Offices");
  },
);

test("sends a push to EXPO_PUSH_URL for a damage report with a stored photo", async ({
  databaseUrl,
}) => {
  const server = await startProductionServer(databaseUrl);
  const { owner, cleaner, shift } = await createShiftStartingNow(server);
  const pushToken = await registerTestDevice(owner);

  const report = await createTestDamageReport(server, cleaner, shift);

  await expect
    .poll(() => server.pushService.requests, { timeout: 30_000 })
    .toMatchObject([
      { body: [{ to: pushToken, data: { damageReportId: report.id } }] },
    ]);
});

test("exits with status 0 on SIGTERM", async ({ databaseUrl }) => {
  const { serverProcess } = await startProductionServer(databaseUrl);

  serverProcess.kill("SIGTERM");

  expect(await once(serverProcess, "exit")).toEqual([0, null]);
});

test("stops at start-up and names a missing setting", async () => {
  await expect(
    executeFile(process.execPath, [BUNDLE_PATH], { env: {} }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("AUTH_SECRET is required"),
  });
});
