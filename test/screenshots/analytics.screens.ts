import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReportScenario } from "../support/browser/report-scenarios";
import { createRatedCompany, recordVisit } from "../support/reports";
import { createTestCompany, signInAsManager } from "../support/scenarios";

// The preview bundles the chart on its first use.
const CHART_BUNDLE_TIMEOUT_MILLISECONDS = 120_000;

/** The curve is drawn on a canvas, which has nothing to wait for but its pixels. */
async function waitForCurve(page) {
  await page.waitForFunction(
    () => {
      const canvas = document.querySelector("canvas");
      return canvas && canvas.toDataURL() !== canvas.cloneNode().toDataURL();
    },
    undefined,
    { timeout: CHART_BUNDLE_TIMEOUT_MILLISECONDS },
  );
}

async function closeSheet(page, phone, t) {
  await phone.press(t("common.close"));
  await page
    .getByRole("button", { name: t("common.close") })
    .waitFor({ state: "detached" });
}

test("analytics", async ({ server, page, phone, t }) => {
  test.slow();
  const scenario = await createReportScenario(server);
  await openMoreMenuItem({ phone, t }, scenario.owner, "analytics");
  await waitForCurve(page);
  await phone.capture("analytics-missing-rates");

  await phone.press(t("period.next"));
  await phone.waitForText(t("analytics.emptyTitle"));
  await phone.capture("analytics-empty");

  await phone.press(t("analytics.periods.custom"), "radio");
  await phone.capture("analytics-custom-period");
  await closeSheet(page, phone, t);

  await phone.press(t("analytics.periods.twelveWeeks"), "radio");
  await waitForCurve(page);
  const { x, y, width } = await page.getByRole("slider").boundingBox();
  await page.mouse.move(x + width * 0.3, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.7, y + 60, { steps: 5 });
  await phone.capture("analytics");
  await page.mouse.up();

  await phone.press(t("reports.export"));
  await phone.capture("analytics-export");
  await closeSheet(page, phone, t);

  await phone.press(t("analytics.showAllMembers"));
  await phone.waitForText("Petra Novak");
  await phone.capture("analytics-employees");
  await closeSheet(page, phone, t);

  await phone.press(t("analytics.orders.highestRevenue"));
  await phone.press(t("analytics.orders.lowestMargin"), "radio");
  await page
    .getByText(t("analytics.showAllMembers"))
    .evaluate((element) => element.scrollIntoView());
  await phone.capture("analytics-sites");

  await phone.press(t("analytics.showAllSites"));
  await phone.capture("analytics-all-sites");
  await phone.press("Orbit Gym");
  await phone.capture("analytics-site");
});

test("analytics without finance access", async ({ server, page, phone, t }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);
  await recordVisit(server, scenario, { date: "2027-01-14", endTime: "09:30" });
  await openMoreMenuItem(
    { phone, t },
    await signInAsManager(server, scenario.owner),
    "analytics",
  );
  await waitForCurve(page);
  await page.getByRole("slider").click();
  await phone.capture("analytics-no-finance");

  await phone.press("Lumen Offices");
  await phone.capture("analytics-site-no-finance");
});

test("analytics without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "analytics",
      url: /analytics\?/,
      openScreen: () => openMoreMenuItem({ phone, t }, owner, "analytics"),
    },
  );
});
