import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { createPlannedWeek } from "../support/planned-week";
import { createTestCompany, createTestShift } from "../support/scenarios";
import { buildTimes, insertAbsence } from "../support/schedule";

const SATURDAY_HEADER = /^\S+ 16\.? \S+$/;

async function openSchedule(phone, t, owner) {
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
}

test("schedule views", async ({ server, phone, t }) => {
  const { owner } = await createPlannedWeek(server);
  await openSchedule(phone, t, owner);
  await phone.waitForText("Sunita Rai");
  await phone.capture("schedule-week");

  await phone.press(t("schedule.day"), "radio");
  await phone.waitForText("Kula Lofts");
  await phone.capture("schedule-day");

  await phone.press(t("schedule.grouping.cleaner"));
  await phone.capture("schedule-grouping");
  await phone.press(t("schedule.grouping.site"), "radio");
  await phone.waitForText("Petra");
  await phone.capture("schedule-day-by-site");

  await phone.press(t("schedule.week"), "radio");
  await phone.waitForText("Ana +1");
  await phone.capture("schedule-week-by-site");

  await phone.setDeviceValue("isOnline", false);
  await phone.capture("schedule-saved-data");
});

test("week with shifts on all seven days", async ({ server, phone, t }) => {
  const { owner, cleaners, sites } = await createPlannedWeek(server);
  await createTestShift(owner, sites["Lipa Hotel"], [cleaners.Ivan], {
    ...buildTimes("22:00", "06:00", "2027-01-16", "2027-01-17"),
    recurrence: { weekdays: [6, 7], untilDate: "2027-01-31" },
  });
  const openShift = await createTestShift(
    owner,
    sites["Vita Clinic"],
    [cleaners.Ana],
    buildTimes("09:00", "11:00", "2027-01-16"),
  );
  await owner.patch(`/shifts/${openShift.id}`, { cleanerIds: [] });
  const canceledShift = await createTestShift(
    owner,
    sites["Kula Lofts"],
    [cleaners.Ana],
    buildTimes("12:00", "14:00", "2027-01-17"),
  );
  await owner.post(`/shifts/${canceledShift.id}/cancel`);
  await insertAbsence(server, cleaners.Luka, {
    fromDate: "2027-01-15",
    toDate: "2027-01-17",
  });
  await openSchedule(phone, t, owner);
  await phone.waitForText("Ana Horvat");
  await phone.capture("schedule-seven-days");

  await phone.press(SATURDAY_HEADER);
  await phone.waitForText("Vita Clinic");
  await phone.capture("schedule-day-unassigned");
});

test("empty schedule", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await openSchedule(phone, t, owner);
  await phone.waitForText(t("schedule.emptyTitle"));
  await phone.capture("schedule-empty");

  await phone.press(t("common.search"));
  await phone.fill(t("schedule.search.cleaner"), "Zora");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("schedule-no-results");
});

test("schedule without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "schedule",
      url: /\/schedule\//,
      openScreen: () => openSchedule(phone, t, owner),
    },
  );
});
