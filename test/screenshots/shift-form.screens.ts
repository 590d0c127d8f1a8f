import { test } from "../support/browser/browser-test";
import { stallRequests } from "../support/browser/stalled-requests";
import { createPlannedWeek } from "../support/planned-week";
import { createCurrentShift, createTestCompany } from "../support/scenarios";

async function openSchedule(phone, t, owner) {
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
}

test("new shift", async ({ server, phone, t }) => {
  const { owner } = await createPlannedWeek(server);
  await openSchedule(phone, t, owner);
  await phone.press(t("schedule.day"), "radio");
  await phone.press(t("period.next"));
  await phone.press(t("shifts.newTitle"));
  await phone.press(t("shifts.create"));
  await phone.waitForText(t("validation.chooseOne"));
  await phone.capture("shift-form-errors");

  await phone.press(t("shifts.site"));
  await phone.waitForText("Radnička");
  await phone.capture("shift-form-sites");
  await phone.press("Kula Lofts", "radio");
  await phone.press(t("shifts.cleaners"));
  await phone.press("Ana Horvat", "checkbox");
  await phone.press("Luka Marić", "checkbox");
  await phone.capture("shift-form-cleaners");
  await phone.press(t("common.done"));
  await phone.press(t("shifts.repeat"), "switch");
  await phone.press(t("shifts.createMany", { count: 13 }));
  await phone.waitForText(t("shifts.overlap.title", { name: "Ana Horvat" }));
  await phone.capture("shift-form-overlap");

  await phone.press(t("shifts.frequency"));
  await phone.capture("shift-form-frequency");
});

test("new shift without a site", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await openSchedule(phone, t, owner);
  await phone.press(t("shifts.newTitle"));
  await phone.capture("shift-form");

  await phone.press(t("shifts.site"));
  await phone.waitForText(t("shifts.noSitesTitle"));
  await phone.capture("shift-form-no-sites");
});

test("edit of a series", async ({ server, page, phone, t }) => {
  const { owner } = await createCurrentShift(server, {
    shift: { recurrence: { weekdays: [1, 3, 5], untilDate: "2027-03-31" } },
  });
  await openSchedule(phone, t, owner);
  await phone.press(/^Lumen Offices, Ana/);
  await phone.press(t("shifts.editTitle"));
  await phone.press(t("shifts.chooseCleaners"));
  await phone.press("Marta Kovač", "checkbox");
  await phone.press(t("common.done"));
  await phone.capture("shift-edit");

  await phone.press(t("common.saveChanges"));
  await phone.capture("shift-edit-scope");

  const abortRequests = await stallRequests(page, /scope=future/);
  await phone.press(t("shifts.scope.future"));
  await phone.capture("shift-edit-saving", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("errors.network"));
  await phone.capture("shift-edit-failed");
});

test("edit of a started shift", async ({ server, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);
  await openSchedule(phone, t, owner);
  await phone.press(/^Lumen Offices, Ana/);
  await phone.press(t("shifts.editTitle"));
  await phone.waitForText(t("shifts.startedHint"));
  await phone.capture("shift-edit-started");
});
