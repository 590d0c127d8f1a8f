import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createDemoCompany } from "../support/demo-company";
import {
  createCurrentShift,
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
  signIn,
  signInAsManager,
} from "../support/scenarios";
import { buildTimes, insertAbsence } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

const DEMO_DATE = "2027-01-13";
const DASHBOARD_URL = /\/dashboard(\?|$)/;

const LARGE_COMPANY_TOTALS = {
  progress: {
    totalCount: 3000,
    completedCount: 1840,
    inProgressCount: 412,
    lateCount: 9,
    missedCount: 3,
    scheduledCount: 736,
  },
  revenue: {
    completed: "147215.50",
    planned: "240180.00",
    missingPriceCount: 12,
  },
  overnightShiftCount: 14,
};

test("dashboard of a new company", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await phone.waitForText(t("dashboard.setup.site.title"));
  await phone.capture("dashboard-setup");

  const site = await createTestSite(owner, await createTestClient(owner));
  await phone.setTime(toBerlinInstant("06:01"));
  await phone.waitForText(t("dashboard.setup.team.title"));
  await phone.capture("dashboard-setup-team");

  await createTestShift(
    owner,
    site,
    [owner],
    buildTimes("06:00", "08:00", "2027-01-12"),
  );
  await phone.setTime(toBerlinInstant("06:02"));
  await phone.waitForText(t("dashboard.noShiftsTitle"));
  await phone.capture("dashboard-no-shifts");
});

test("dashboard without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "dashboard",
      url: DASHBOARD_URL,
      openScreen: () => phone.open(owner),
    },
  );
});

test("dashboard of a manager who cleans", async ({ server, phone, t }) => {
  const { owner, site, cleaner, shift } = await createCurrentShift(server);
  const manager = await signInAsManager(server, owner);
  await createTestShift(owner, site, [manager], buildTimes("06:15", "09:00"));
  await cleaner.clockIn(shift.id);
  await phone.open(manager);
  await phone.waitForText(t("mySchedule.title"));
  await phone.capture("dashboard-without-finance");

  await phone.setDeviceValue("isOnline", false);
  await phone.waitForText(t("common.offlineNotice"));
  await phone.capture("dashboard-saved-data");

  await phone.setDeviceValue("isOnline", true);
  await phone.setTime(toBerlinInstant("06:35"));
  await phone.waitForText(t("dashboard.selfNotClockedIn"));
  await phone.capture("dashboard-own-shift-late");

  await phone.press(t("dashboard.selfNotClockedIn"));
  await phone.waitForText(t("shifts.own.title"));
  await phone.capture("shift-own");
});

test("dashboard of the demo company", async ({ server, page, phone, t }) => {
  await createDemoCompany(server, toBerlinInstant("09:20", DEMO_DATE));
  const owner = await signIn(server, DEMO_USERS.owner.email);
  await phone.open(owner);
  await phone.waitForText(t("dashboard.needsAttention"));
  await phone.capture("dashboard");

  await phone.press(t("dashboard.extend"));
  await phone.waitForText(t("dashboard.extendSheet.title"));
  await phone.capture("dashboard-extend-series");

  await phone.press(t("common.close"));
  await phone.press(t("dashboard.seeAll", { total: 7 }));
  await phone.capture("today-shifts");

  await phone.press(t("common.back"));
  await phone.press(t("tabs.more"), "tab");
  await phone.waitForText(t("more.activityLog"));
  await phone.capture("more");

  await insertAbsence(server, await signIn(server, "sunita@blistavo.example"), {
    fromDate: DEMO_DATE,
    toDate: DEMO_DATE,
  });
  const { memberId } = await signIn(server, "luka@blistavo.example");
  await owner.delete(`/members/${memberId}`);
  const { attention, shifts } = await owner.get("/dashboard");
  await owner.post(
    `/time-entries/${attention.entriesToReview.items[0].id}/review`,
  );
  const contact = await signIn(server, DEMO_USERS.client.email);
  await contact.put(`/portal/visits/${shifts.items[0].id}/rating`, {
    stars: 2,
    comment: "The bins in the break room were still full.",
  });
  await page.route(DASHBOARD_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...LARGE_COMPANY_TOTALS },
    });
  });
  await phone.press(t("tabs.today"), "tab");
  await phone.setTime(toBerlinInstant("09:25", DEMO_DATE));
  await phone.waitForText(t("dashboard.kinds.unassignedShifts"));
  await page.getByText(t("dashboard.shiftsDone")).scrollIntoViewIfNeeded();
  await phone.capture("dashboard-large-company");

  await page
    .getByText(t("dashboard.overnightTitle"))
    .evaluate((element) => element.scrollIntoView(false));
  await phone.capture("dashboard-attention");

  await phone.press(t("dashboard.kinds.unassignedShifts"));
  await phone.waitForText(t("common.tomorrow"));
  await phone.capture("attention-list");
});

test("extension that overlaps a shift", async ({ server, phone, t }) => {
  const { owner, site, cleaner } = await createCurrentShift(server, {
    shift: { recurrence: { weekdays: [1], untilDate: "2027-01-18" } },
  });
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("07:00", "09:00", "2027-03-01"),
  );
  await phone.open(owner);
  await phone.press(t("dashboard.extend"));
  await phone.press(t("dashboard.extendSheet.confirm"));
  await phone.waitForText(t("shifts.overlap.title", { name: "Ana Horvat" }));
  await phone.capture("dashboard-extend-overlap");
});

test("attention list after its last item", async ({ server, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    shift: {
      ...buildTimes("06:00", "08:00", "2027-01-12"),
      recurrence: { weekdays: [2, 3, 4], untilDate: "2027-01-14" },
    },
  });
  await owner.delete(`/members/${cleaner.memberId}`);
  await phone.open(owner);
  await phone.press(t("dashboard.kinds.unassignedShifts"));
  await phone.waitForText(t("common.tomorrow"));
  await owner.post(`/shifts/${shift.id}/cancel?scope=future`);
  await phone.setTime(toBerlinInstant("06:05"));
  await phone.waitForText(t("dashboard.allHandledTitle"));
  await phone.capture("attention-list-empty");
});
