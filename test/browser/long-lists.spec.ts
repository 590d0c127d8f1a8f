import { expect } from "@playwright/test";
import { test } from "../support/browser/browser-test";
import {
  copyRow,
  countMountedRows,
  lengthenResponses,
} from "../support/browser/long-lists";
import { createTestDamageReport } from "../support/damage-reports";
import {
  completeShift,
  createCurrentShift,
  createTestMember,
  createTestShift,
  createTestSite,
  signIn,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";

const MAX_MOUNTED_ROW_COUNT = 60;

const SITES = ["tabs.sites", "tab"];
const SCHEDULE = ["tabs.schedule", "tab"];
const MORE = ["tabs.more", "tab"];
const TEAM = ["tabs.team", "tab"];

// A step is the message key of a control, or its name, and its role.
const LISTS = [
  { name: "today's shifts", url: /\/shifts\?/, steps: [[/^See all/]] },
  {
    name: "needs attention",
    url: /\/dashboard\?attentionLimit=200/,
    keyPath: "attention.unassignedShifts.items",
    steps: [["dashboard.kinds.unassignedShifts"]],
  },
  { name: "week by cleaner", url: /\/schedule\/cleaners/, steps: [SCHEDULE] },
  {
    name: "week by site",
    url: /\/schedule\/sites/,
    steps: [
      SCHEDULE,
      ["schedule.grouping.cleaner"],
      ["schedule.grouping.site", "radio"],
    ],
  },
  {
    name: "day timeline",
    url: /\/schedule\/cleaners/,
    steps: [SCHEDULE, ["schedule.day", "radio"]],
  },
  {
    name: "site picker",
    url: /\/sites(\?|$)/,
    steps: [SCHEDULE, ["shifts.newTitle"], ["shifts.site"]],
  },
  {
    name: "cleaner picker",
    url: /\/schedule\/availability/,
    steps: [SCHEDULE, ["shifts.newTitle"], ["shifts.cleaners"]],
  },
  {
    name: "closure's sites",
    url: /\/sites(\?|$)/,
    steps: [MORE, ["closures.title"], ["common.choose"]],
  },
  { name: "sites", url: /\/sites(\?|$)/, steps: [SITES] },
  {
    name: "clients",
    url: /\/clients(\?|$)/,
    steps: [SITES, ["tabs.clients", "radio"]],
  },
  { name: "team", url: /\/members(\?|$)/, steps: [TEAM] },
  {
    name: "cover proposal",
    url: /\/substitutions\/preview/,
    steps: [TEAM, [/Ana Horvat/], ["cover.handOver"]],
  },
  {
    name: "attendance",
    url: /\/time-entries\?/,
    steps: [MORE, ["more.attendance"]],
  },
  {
    name: "shift picker",
    url: /\/shifts\?/,
    steps: [
      MORE,
      ["more.attendance"],
      ["attendance.add"],
      ["attendance.shift"],
    ],
  },
  {
    name: "damage reports",
    url: /\/damage-reports\?/,
    steps: [MORE, ["more.damageReports"]],
  },
  {
    name: "activity log",
    url: /\/activity-events/,
    steps: [MORE, ["more.activityLog"]],
  },
  {
    name: "member picker",
    url: /\/members(\?|$)/,
    steps: [MORE, ["more.attendance"], ["filters.everyone"]],
  },
  {
    name: "analytics by employee",
    url: /\/analytics\/members/,
    steps: [MORE, ["more.analytics"], ["analytics.showAllMembers"]],
  },
  {
    name: "analytics by site",
    url: /\/analytics\/sites/,
    steps: [MORE, ["more.analytics"], ["analytics.showAllSites"]],
  },
  {
    name: "timesheets",
    url: /\/timesheets\?/,
    steps: [MORE, ["more.timesheets"]],
  },
  {
    name: "client picker",
    url: /\/clients(\?|$)/,
    steps: [SITES, ["sites.add"], [/^Client/]],
  },
  {
    name: "statement's clients",
    url: /\/clients(\?|$)/,
    steps: [MORE, ["more.statements"]],
  },
  {
    name: "statement",
    url: /\/statement\?/,
    keyPath: "sites",
    steps: [MORE, ["more.statements"], [/Lumen/]],
  },
  { name: "own schedule", role: "cleaner", url: /\/shifts\?/, steps: [] },
  {
    name: "portal visits",
    role: "contact",
    url: /\/portal\/visits/,
    steps: [],
  },
  {
    name: "portal damage",
    role: "contact",
    url: /\/portal\/damage-reports/,
    steps: [["tabs.damage", "tab"]],
  },
  {
    name: "portal sites",
    role: "contact",
    url: /\/portal\/sites/,
    steps: [SITES],
  },
  {
    name: "portal site filter",
    role: "contact",
    url: /\/portal\/sites/,
    steps: [["portal.sites.all"]],
  },
];

/** A company with at least one row in each of LISTS. */
async function createListedRecords(server) {
  const { owner, client, site, cleaner, shift } =
    await createCurrentShift(server);
  await createTestSite(owner, client, { name: "Vita Clinic" });
  await createTestShift(owner, site, [cleaner], buildTimes("14:00", "16:00"));
  await completeShift(server, cleaner, shift);
  await createTestDamageReport(server, cleaner, shift);
  const leaver = await createTestMember(owner, { name: "Luka Marić" });
  await createTestShift(owner, site, [leaver], {
    ...buildTimes("18:00", "20:00"),
    recurrence: { weekdays: [1, 2, 3], untilDate: "2027-01-13" },
  });
  await owner.delete(`/members/${leaver.id}`);
  return { owner, cleaner, contact: await signIn(server, client.contactEmail) };
}

test.describe.configure({ mode: "parallel" });
test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

for (const { name, role = "owner", url, keyPath, steps } of LISTS) {
  test(`${name}: 3,000 rows cost only what is near the screen`, async ({
    server,
    page,
    phone,
    t,
  }) => {
    const users = await createListedRecords(server);
    const rowRequestUrls = await lengthenResponses(page, url, keyPath);
    await phone.open(users[role]);

    for (const [label, controlRole] of steps) {
      await phone.press(
        label instanceof RegExp ? label : t(label),
        controlRole,
      );
    }

    expect(await countMountedRows(page)).toBeLessThanOrEqual(
      MAX_MOUNTED_ROW_COUNT,
    );
    expect(rowRequestUrls).toEqual([]);
  });
}

test("import preview: 3,000 rows mount only what is near the screen", async ({
  server,
  page,
  phone,
  t,
}) => {
  await phone.open((await createCurrentShift(server)).owner);
  await phone.press(t("tabs.more"), "tab");
  await phone.press(t("tabs.settings"));
  await phone.press(t("settings.import"));
  await phone.press(t("import.kinds.members.title"));
  const lines = copyRow({ id: "" }).map(
    ({ id }) => `Ana Horvat,${id}@example.com`,
  );

  const fileChooser = page.waitForEvent("filechooser");
  await phone.press(t("import.chooseFile"));
  await (
    await fileChooser
  ).setFiles({
    name: "team.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["Name,Email", ...lines].join("\n")),
  });

  expect(await countMountedRows(page)).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test("outbox: 3,000 events mount only what is near the screen", async ({
  server,
  page,
  phone,
  t,
}) => {
  await phone.open(
    (await createCurrentShift(server, { site: { checklist: ["Kitchen"] } }))
      .cleaner,
  );
  await phone.press(t("myShift.clockIn"));
  await phone.waitForText(t("myShift.startBreak"));
  await phone.setDeviceValue("isOnline", false);
  await phone.press("Kitchen", "checkbox");
  await phone.waitForText(t("sync.tryNow"));
  const [key, savedOutbox] = await page.evaluate(() =>
    Object.entries(localStorage).find(([name]) => name.startsWith("outbox.")),
  );
  const outbox = JSON.parse(savedOutbox);
  const mutation = outbox.clientState.mutations.at(-1);
  outbox.clientState.mutations = copyRow(mutation.state.variables).map(
    (variables) => ({ ...mutation, state: { ...mutation.state, variables } }),
  );
  await page.evaluate(
    (item) => localStorage.setItem(...item),
    [key, JSON.stringify(outbox)],
  );

  await phone.restartApp();
  await phone.press(/waiting to sync/);

  expect(await countMountedRows(page)).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
});
