import { addFakeBilling, setPlanStatus } from "../support/billing";
import { test as baseTest } from "../support/browser/browser-test";
import { stallRequests } from "../support/browser/stalled-requests";
import { createCurrentShift, signInAsCleaner } from "../support/scenarios";
import { startTestServer } from "../support/test-server";
import { toBerlinInstant } from "../support/times";

const test = baseTest.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl, addFakeBilling);
    await use(server);
    await server.close();
  },
});

test("plan and deletion", async ({ server, phone, t }) => {
  const { owner } = await createCurrentShift(server, {
    company: { ownerEmail: "marta@blistavo.example" },
  });
  await phone.open(owner);
  await phone.press(t("tabs.more"), "tab");
  await phone.press(t("tabs.settings"));

  await phone.press(t("deletion.company.title"));
  await phone.waitForText(t("deletion.company.retention"));
  await phone.capture("delete-company");
  await phone.press(t("common.close"));
  await phone.capture("settings-plan");

  await phone.press(t("deletion.account.title"));
  await phone.waitForText(t("deletion.lastOwner.title"));
  await phone.capture("delete-account-last-owner");
  await phone.press(t("common.close"));

  await signInAsCleaner(server, owner, { role: "owner" });
  await phone.press(t("deletion.account.title"));
  await phone.press(t("deletion.account.submit"));
  await phone.waitForText(t("errors.confirmation_mismatch"));
  await phone.capture("delete-account");
  await phone.press(t("common.close"));

  await phone.press(t("plan.billing"));
  await phone.waitForText(t("plan.included"));
  await phone.capture("plan-trial");

  // Each later time makes the app refetch.
  for (const [index, status] of ["active", "canceled", "past_due"].entries()) {
    await setPlanStatus(server, owner, status);
    await phone.setTime(toBerlinInstant(`06:0${2 * index + 2}`));
    await phone.waitForText(t(`plan.status.${status}`));
    await phone.capture(`plan-${status}`);
  }

  server.billing.isAvailable = false;
  await phone.setTime(toBerlinInstant("06:08"));
  await phone.waitForText(t("errors.billing_unavailable"));
  await phone.capture("plan-unavailable");

  await phone.restartApp();
  await phone.waitForText(t("plan.view"));
  await phone.capture("dashboard-past-due");
});

test("plan without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createCurrentShift(server);
  const abortRequests = await stallRequests(page, "**/plan");
  await phone.open(owner);
  await phone.press(t("tabs.more"), "tab");
  await phone.press(t("tabs.settings"));
  await phone.press(t("plan.billing"));
  await page.getByRole("progressbar").waitFor();
  await phone.capture("plan-loading", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("common.loadErrorTitle"));
  await phone.capture("plan-error");
});

test("new shift after the plan has ended", async ({ server, phone, t }) => {
  const { owner } = await createCurrentShift(server);
  await setPlanStatus(server, owner, "canceled");
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("shifts.newTitle"));
  await phone.waitForText(t("errors.plan_canceled"));
  await phone.capture("shift-form-plan-ended");
});
