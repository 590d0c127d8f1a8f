import { createTestDamageReport } from "../support/damage-reports";
import { readSignInCode } from "../support/emails";
import {
  createTestServer,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import { openCleanerSchedule } from "../support/mobile/cleaner";
import {
  expectCroatianScreen,
  listUntranslatedTexts,
  switchToCroatian,
  t,
  visitScreen,
  visitTab,
} from "../support/mobile/croatian";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { createVisitedCompany } from "../support/mobile/reports";
import {
  createTestMember,
  createTestShift,
  signIn,
} from "../support/scenarios";
import { removeSitePin } from "../support/site-pins";
import { toBerlinInstant } from "../support/times";

const AFTERNOON_TIMES = {
  start: toBerlinInstant("14:00"),
  end: toBerlinInstant("16:00"),
};

async function createCompanyWithDamage() {
  const scenario = await createVisitedCompany();
  const { server, cleaner, shift } = scenario;
  await createTestDamageReport(server, cleaner, shift, {
    description: "Napuklo staklo",
  });
  return scenario;
}

async function openOwnerSettings(createRecords) {
  const scenario = await createCompanyWithDamage();
  await createRecords?.(scenario);
  await openApp(scenario.server, scenario.owner);
  await pressButton("Settings");
  await switchToCroatian();
}

async function openOwnerTab(tabName, expectedText, createRecords) {
  await openOwnerSettings(createRecords);
  await pressButton(t("common.back"));
  await visitTab(tabName, expectedText);
}

async function openCleanerApp(options) {
  const { device } = await openCleanerSchedule(options);
  await pressControl("tab", "Settings");
  await switchToCroatian();
  await visitTab(t("tabs.schedule"), t("mySchedule.upcoming"));
  return device;
}

function createAfternoonShift({ owner, site, cleaner }) {
  return createTestShift(owner, site, [cleaner], AFTERNOON_TIMES);
}

async function createOwnAndUnassignedShifts({ owner, site }) {
  const formerMember = await createTestMember(owner, { name: "Luka Marić" });
  await createTestShift(owner, site, [owner], AFTERNOON_TIMES);
  await createTestShift(owner, site, [formerMember], {
    ...AFTERNOON_TIMES,
    recurrence: { weekdays: [1, 2, 3, 4, 5], untilDate: "2027-01-15" },
  });
  await owner.delete(`/members/${formerMember.id}`);
}

test("detects English messages and dates before the switch", async () => {
  await openCleanerSchedule();

  expect(listUntranslatedTexts()).toEqual(
    expect.arrayContaining([
      "Clock in",
      "2\u00A0h this week",
      expect.stringContaining("January"),
    ]),
  );
});

describe("an owner sees no English", () => {
  test("in the settings", async () => {
    await openOwnerSettings();

    await visitScreen("Marta Kovač", t("settings.firstNameHint"));
    await pressButton(t("common.close"));
    await visitScreen(t("settings.companyDetails"), t("settings.country"));
    await pressButton(t("common.close"));
    await visitScreen(t("deletion.company.title"), t("deletion.company.data"));
    await pressButton(t("common.close"));
    await visitScreen(
      t("deletion.account.title"),
      t("deletion.lastOwner.title"),
    );
    await pressButton(t("common.close"));
    await visitScreen(t("plan.billing"), t("plan.included"));
  });

  test("in the import", async () => {
    await openOwnerSettings(({ server, site }) => removeSitePin(server, site));

    await visitScreen(t("settings.import"), t("import.title"));
    await visitScreen(/1 objekt bez oznake/, t("import.pinsTitle"));
    await pressButton(t("common.back"));
    await visitScreen(/Tjedne smjene/, t("import.shareTemplate"));
  });

  test("on the dashboard and its lists", async () => {
    await openOwnerTab(
      t("tabs.today"),
      t("dashboard.needsAttention"),
      createOwnAndUnassignedShifts,
    );

    await visitScreen(t("dashboard.kinds.unassignedShifts"), /Sutra/);
    await pressButton(t("common.back"));
    await visitScreen(/Prikaži sve \(3\)/, t("dashboard.todayShifts"));
    await pressButton(t("common.back"));
    await visitScreen(t("mySchedule.title"), t("mySchedule.upcoming"));
  });

  test("in the schedule and a shift", async () => {
    await openOwnerTab(t("tabs.schedule"), "Ana Horvat");

    await visitScreen(/^Lumen Offices, Ana/, t("shifts.sharePdf"));
    await pressButton(t("common.back"));
    await pressControl("radio", t("schedule.day"));
    await expectCroatianScreen("Lumen Offices");
    await visitScreen(t("shifts.newTitle"), t("shifts.create"));
  });

  test("in sites, clients and the team", async () => {
    await openOwnerTab(t("tabs.sites"), "Lumen Offices");

    await visitScreen("Lumen Offices", t("sites.map.drag"));
    await pressButton(t("common.close"));
    await pressControl("radio", t("tabs.clients"));
    await expectCroatianScreen(t("clients.portalChip"));
    await visitScreen("Lumen d.o.o.", t("clients.portalHint"));
    await pressButton(t("common.close"));
    await visitTab(t("tabs.team"), "Ana Horvat");
    await visitScreen("Ana Horvat", t("team.deactivate"));
  });

  test("in absences, cover and closures", async () => {
    await openOwnerTab(t("tabs.more"), t("more.reports"), createAfternoonShift);

    await visitScreen(t("closures.title"), t("closures.intro"));
    await pressButton(t("common.close"));
    await pressControl("tab", t("tabs.team"));
    await pressButton(/Ana Horvat/);
    await visitScreen(t("absences.record"), t("absences.save"));
    await visitScreen(t("absences.save"), t("cover.title"));
  });

  test("in attendance and damage reports", async () => {
    await openOwnerTab(t("tabs.more"), t("more.reports"));

    await visitScreen(t("more.attendance"), "Ana Horvat");
    await visitScreen("Ana Horvat", t("attendance.location"));
    await pressButton(t("common.back"));
    await visitScreen(t("attendance.add"), t("attendance.saveEntry"));
    await pressButton(t("common.close"));
    await pressButton(t("common.back"));
    await visitScreen(t("more.damageReports"), "Napuklo staklo");
    await visitScreen("Napuklo staklo", t("damage.reportedBy"));
  });

  test("in the reports", async () => {
    await openOwnerTab(t("tabs.more"), t("more.reports"));

    await visitScreen(t("more.analytics"), t("analytics.tables.sites"));
    await pressButton(t("common.back"));
    await visitScreen(t("more.activityLog"), /prijavljena šteta/);
    await pressButton(t("common.back"));
    await visitScreen(t("more.statements"), t("statements.introMessage"));
    await visitScreen("Lumen d.o.o.", t("statements.footnote"));
    await pressButton(t("common.back"));
    await visitScreen(t("more.timesheets"), "Ana Horvat");
    await visitScreen("Ana Horvat", t("reports.hoursWorked"));
  });
});

describe("a cleaner sees no English", () => {
  test("from clock-in to their hours", async () => {
    await openCleanerApp();

    await visitScreen(/Lumen Offices/, t("myShift.insideArea"));
    await visitScreen(t("myShift.clockIn"), t("myShift.startBreak"));
    await visitScreen(t("reportDamage.title"), t("reportDamage.severity"));
    await pressButton(t("common.close"));
    await visitScreen(t("myShift.clockOut"), t("shiftFinished.verified"));
    await pressButton(t("shiftFinished.backToSchedule"));
    await visitTab(t("tabs.hours"), t("reports.hoursWorked"));
  });

  test("in the sick report and the account deletion", async () => {
    await openCleanerApp();

    await visitScreen(t("absences.sick.report"), t("absences.sick.send"));
    await pressButton(t("common.close"));
    await pressControl("tab", t("tabs.settings"));
    await visitScreen(t("deletion.account.title"), t("deletion.consequences"));
  });

  test("outside the geofence and offline", async () => {
    const device = await openCleanerApp({ distanceMeters: 2000 });
    await visitScreen(/Lumen Offices/, t("myShift.outsideArea"));
    setAirplaneMode(device, true);

    await visitScreen(t("myShift.clockIn"), t("clockInReason.outside.message"));
    await pressControl("radio", t("clockInReason.kinds.keys"));
    await visitScreen(t("clockInReason.confirm"), t("sync.tryNow"));
    await pressButton(t("common.back"));
    await visitScreen(t("sync.waitingCount", { count: 1 }), t("sync.title"));
  });
});

test("a client sees no English in the portal", async () => {
  const { server, client } = await createCompanyWithDamage();
  await openApp(server, await signIn(server, client.contactEmail));
  await pressControl("tab", "Settings");
  await switchToCroatian();

  await visitTab(t("tabs.sites"), /Radnička/);
  await visitTab(t("tabs.damage"), "Napuklo staklo");
  await visitTab(t("tabs.visits"), /Očišćeno/);
  await visitScreen(/Očišćeno/, t("portal.visit.verified"));
  await visitScreen("Napuklo staklo", t("damage.severityLabel"));
});

test("a new user with a Croatian phone sees no English while signing up", async () => {
  const email = "marta@blistavo.example";
  const server = await createTestServer();
  await openApp(server, undefined, {
    deviceLocale: { languageTags: ["hr-HR"] },
  });

  await expectCroatianScreen(t("auth.signInTitle"));
  await fillField(t("auth.emailLabel"), email);
  await visitScreen(t("auth.sendCode"), t("auth.codeTitle"));
  await fillField(t("auth.codeLabel"), readSignInCode(server, email));
  await expectCroatianScreen(t("company.createTitle"));
  await visitScreen(t("auth.haveInviteCode"), t("auth.inviteHint"));
});
