import { readFile } from "node:fs/promises";
import { test } from "../support/browser/browser-test";
import { createTestDamageReport } from "../support/damage-reports";
import { uploadTestPhoto } from "../support/photos";
import { createPlannedWeek } from "../support/planned-week";
import { addFinishPhoto, tickItem } from "../support/portal";
import {
  createCurrentShift,
  createTestCompany,
  createTestShift,
  signIn,
} from "../support/scenarios";
import { buildTimes, insertAbsence } from "../support/schedule";

const SATURDAY_HEADER = /^\S+ 16\.? \S+$/;

async function openSchedule(phone, t, owner) {
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
}

async function uploadDrawing(user, name) {
  return uploadTestPhoto(user, {
    bytes: await readFile(`dev/fakes/assets/${name}.jpg`),
    contentType: "image/jpeg",
  });
}

test("schedule views and shift actions", async ({ server, phone, t }) => {
  const { owner } = await createPlannedWeek(server);
  await openSchedule(phone, t, owner);
  await phone.waitForText("Sunita Rai");
  await phone.capture("schedule-week");

  await phone.press(t("schedule.day"), "radio");
  await phone.waitForText("Kula Lofts");
  await phone.capture("schedule-day");

  await phone.press(t("schedule.grouping.cleaner"));
  await phone.press(t("schedule.grouping.site"), "radio");
  await phone.waitForText("Petra");
  await phone.capture("schedule-day-by-site");

  await phone.press(t("schedule.week"), "radio");
  await phone.waitForText("Ana +1");
  await phone.capture("schedule-week-by-site");

  await phone.press(/^Iskra School, Luka/);
  await phone.waitForText(t("shifts.move"));
  await phone.capture("shift-overview");

  await phone.press(t("shifts.move"));
  await phone.press("07:00", "radio");
  await phone.capture("shift-move");
  await phone.press(t("shifts.scope.single"));
  await phone.waitForText(t("shifts.overlap.title", { name: "Luka Marić" }));
  await phone.capture("shift-move-overlap");
  await phone.press(t("common.close"));

  await phone.press(t("shifts.reassign"));
  await phone.press("Ivan Babić", "radio");
  await phone.capture("shift-reassign");
  await phone.press(t("common.close"));

  await phone.press(t("shifts.cancel"));
  await phone.capture("shift-cancel");
  await phone.press(t("shifts.scope.future"));
  await phone.waitForText(t("shifts.restore"));
  await phone.capture("shift-canceled");
});

test("full week and shift form", async ({ server, phone, t }) => {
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

  await phone.press(t("period.previous"));
  await phone.press(t("period.previous"));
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
});

test("completed shift", async ({ server, phone, page, t }) => {
  const { owner, client, cleaner, shift } = await createCurrentShift(server, {
    site: { checklist: ["Kitchen and dishwasher", "Washrooms"] },
  });
  const timeEntry = await cleaner.clockIn(shift.id);
  await tickItem(server, cleaner, shift, "Washrooms");
  await addFinishPhoto(server, cleaner, shift, {
    photoId: await uploadDrawing(cleaner, "room-washroom"),
  });
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [await uploadDrawing(cleaner, "damage-glass")],
  });
  server.clock.setTime(shift.end);
  await cleaner.clockOut(timeEntry.id, {
    finishNote: "The kitchen was locked. We’re low on paper towels.",
  });
  const contact = await signIn(server, client.contactEmail);
  await contact.put(`/portal/visits/${shift.id}/rating`, {
    stars: 2,
    comment: "The kitchen wasn’t done.",
  });
  await openSchedule(phone, t, owner);

  await phone.press(/^Lumen Offices, Ana/);
  await phone.waitForText(t("shifts.rating"));
  await phone.capture("shift-completed");
  await page
    .getByRole("button", { name: t("shifts.sharePdf") })
    .scrollIntoViewIfNeeded();
  await phone.capture("shift-completed-report");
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
