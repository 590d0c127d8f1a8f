import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReportScenario } from "../support/browser/report-scenarios";
import { recordVisit } from "../support/reports";
import { createCurrentShift, createTestCompany } from "../support/scenarios";

test("timesheets", async ({ server, page, phone, t }) => {
  test.slow();
  const { owner } = await createReportScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "timesheets");
  await phone.waitForText("Petra Novak");
  await phone.capture("timesheets");

  await phone.press("Ana Horvat");
  await phone.waitForText(t("timesheets.awaitingReview"));
  await phone.capture("timesheet");

  await page
    .getByText(t("timesheets.rules.breaksIncluded"))
    .scrollIntoViewIfNeeded();
  await phone.capture("timesheet-days");

  await phone.press(t("period.next"));
  await phone.waitForText(t("timesheets.emptyTitle"));
  await phone.capture("timesheet-empty");

  await phone.press(t("reports.export"));
  await phone.capture("timesheet-export");
});

test("own hours", async ({ server, phone, t }) => {
  const scenario = await createCurrentShift(server);
  await recordVisit(server, scenario, { startTime: "03:00", endTime: "05:45" });
  await phone.open(scenario.cleaner);
  await phone.press(t("tabs.hours"), "tab");
  await phone.waitForText(t("reports.hoursWorked"));
  await phone.capture("hours");

  await phone.setDeviceValue("isOnline", false);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("myShift.clockIn"));
  await phone.press(t("common.back"));
  await phone.press(t("tabs.hours"), "tab");
  await phone.waitForText(t("sync.tryNow"));
  await phone.capture("hours-waiting");

  await phone.press(t("period.previous"));
  await phone.waitForText(t("common.offlineMessage"));
  await phone.capture("hours-offline");
});

test("timesheet without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "timesheet",
      url: /timesheets\//,
      openScreen: async () => {
        await openMoreMenuItem({ phone, t }, owner, "timesheets");
        await phone.press("Marta Kovač");
      },
    },
  );
});
