import { addDays } from "@tidyshift/domain/rules/calendar";
import { buildBreak } from "../support/breaks";
import { test } from "../support/browser/browser-test";
import {
  createRatedCompany,
  insertAbsence,
  recordVisit,
} from "../support/reports";
import {
  completeShift,
  createCurrentShift,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  signInAsManager,
} from "../support/scenarios";
import { correctEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

// The preview bundles the chart on its first use.
const CHART_BUNDLE_TIMEOUT_MILLISECONDS = 120_000;

const SITE_PRICES = {
  "Lipa Hotel": "240.00",
  "Vita Clinic": "165.50",
  "Iskra School": "210.00",
  "Orbit Gym": "25.00",
  "Kula Lofts": "120.00",
  "Sava Depot": "140.00",
  "Poslovni centar Zelena avenija": "185.00",
  "Maksimir Library": "95.00",
  "Jarun Marina": "130.00",
  "Dolac Pharmacy": "70.00",
};

/** Twelve weeks of visits at eleven sites, up to 10 January. */
async function createHistory(server) {
  server.clock.setTime(toBerlinInstant("05:00", "2026-10-19"));
  const scenario = await createRatedCompany(server);
  const { owner, client } = scenario;
  const sites = [scenario.site];
  const cleaners = [scenario.cleaner];
  for (const [name, pricePerVisit] of Object.entries(SITE_PRICES)) {
    sites.push(await createTestSite(owner, client, { name, pricePerVisit }));
  }
  for (const name of [
    "Petra Novak",
    "Sunita Rai",
    "Ivan Babić",
    "Luka Marić",
  ]) {
    cleaners.push(
      await signInAsCleaner(server, owner, { name, hourlyCost: "14.25" }),
    );
  }
  for (let index = 0; index < 36; index++) {
    await recordVisit(
      server,
      {
        owner,
        site: sites[index % sites.length],
        cleaner: cleaners[index % cleaners.length],
      },
      {
        date: addDays("2026-10-19", Math.floor((index * 7) / 3)),
        endTime: ["08:00", "10:00", "09:30", "08:20", "07:45"][index % 5],
      },
    );
  }
  return { ...scenario, sites };
}

/** On 11 to 13 January Ana has a corrected entry, a visit without a price, a sick day and a late clock-in. */
async function recordCurrentWeek(server, scenario) {
  const { owner, client, cleaner } = scenario;
  const { timeEntry } = await recordVisit(server, scenario, {
    startTime: "05:00",
  });
  await correctEntry(owner, timeEntry, {
    breaks: [buildBreak("07:00", "07:15")],
  });
  const site = await createTestSite(owner, client, { name: "Bura Studio" });
  await recordVisit(
    server,
    { ...scenario, site },
    { startTime: "08:25", endTime: "10:40" },
  );
  await insertAbsence(server, cleaner, {
    fromDate: "2027-01-12",
    toDate: "2027-01-12",
  });
  const shift = await createTestShift(owner, scenario.sites[4], [cleaner], {
    start: toBerlinInstant("14:00", "2027-01-13"),
    end: toBerlinInstant("17:00", "2027-01-13"),
  });
  await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("14:22", "2027-01-13"),
  });
}

async function openReport(phone, t, user, name) {
  await phone.open(user);
  await phone.press(t("tabs.more"), "tab");
  await phone.press(t(`more.${name}`));
}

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
  const scenario = await createHistory(server);
  await recordCurrentWeek(server, scenario);
  await openReport(phone, t, scenario.owner, "analytics");
  await waitForCurve(page);
  await phone.capture("analytics-missing-rates");

  await phone.press(t("period.next"));
  await phone.waitForText(t("analytics.emptyTitle"));
  await phone.capture("analytics-empty");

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
  await openReport(
    phone,
    t,
    await signInAsManager(server, scenario.owner),
    "analytics",
  );
  await waitForCurve(page);
  await page.getByRole("slider").click();
  await phone.capture("analytics-no-finance");
});

test("timesheets and statement", async ({ server, page, phone, t }) => {
  test.slow();
  const scenario = await createHistory(server);
  await recordCurrentWeek(server, scenario);
  await openReport(phone, t, scenario.owner, "statements");
  await phone.capture("statement-no-client");
  await phone.press(t("statements.chooseClient"));
  await phone.press("Lumen d.o.o.", "radio");
  await phone.press("Lipa Hotel");
  await phone.capture("statement");
  await phone.press(t("common.back"));

  await phone.press(t("more.timesheets"));
  await phone.waitForText("Petra Novak");
  await phone.capture("timesheets");
  await phone.press("Ana Horvat");
  await phone.waitForText(t("timesheets.awaitingReview"));
  await phone.capture("timesheet");
  await page
    .getByText(t("timesheets.rules.breaksIncluded"))
    .scrollIntoViewIfNeeded();
  await phone.capture("timesheet-days");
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
