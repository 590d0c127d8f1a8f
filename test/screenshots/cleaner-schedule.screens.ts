import { createTestAbsence } from "../support/absences";
import { test } from "../support/browser/browser-test";
import { createCleanerWeek, WEDNESDAY } from "../support/browser/cleaner-week";
import { stallRequests } from "../support/browser/stalled-requests";
import { createStaffedCompany } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

const SHIFT_LIST_URL = /\/shifts\?/;

test("empty schedule", async ({ server, phone, t }) => {
  await phone.open((await createStaffedCompany(server)).cleaner);
  await phone.waitForText(t("mySchedule.emptyTitle"));
  await phone.capture("my-schedule-empty");
});

test("schedule without a response", async ({ server, page, phone, t }) => {
  const { cleaner } = await createStaffedCompany(server);
  const abortRequests = await stallRequests(page, SHIFT_LIST_URL);
  await phone.open(cleaner);
  await phone.waitForText(t("mySchedule.title"));
  await phone.capture("my-schedule-loading", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("mySchedule.loadError"));
  await phone.capture("my-schedule-error");
});

test("missed, canceled, excused and reassigned shifts", async ({
  server,
  page,
  phone,
  t,
}) => {
  const { owner, cleaner, teammate, shifts } = await createCleanerWeek(server);
  await owner.post(`/shifts/${shifts[1].id}/cancel`);
  await createTestAbsence(owner, cleaner, {
    from: "2027-01-15",
    to: "2027-01-15",
  });
  server.clock.setTime(toBerlinInstant("11:30", WEDNESDAY));
  await phone.open(cleaner);
  await phone.waitForText(t("shiftStatus.missed"));
  await phone.capture("my-schedule-statuses");

  await page.getByText(t("absences.sick.report")).scrollIntoViewIfNeeded();
  await phone.capture("my-schedule-end");

  for (const status of ["missed", "canceled"]) {
    await phone.press(t(`shiftStatus.${status}`));
    await phone.waitForText(t(`myShift.${status}Title`));
    await phone.capture(`my-shift-${status}`);
    await phone.press(t("common.back"));
  }

  await page
    .getByText(t("shifts.absence.sick"), { exact: true })
    .first()
    .click();
  await phone.waitForText(t("myShift.absentTitle"));
  await phone.capture("my-shift-absent");
  await phone.press(t("common.back"));

  await phone.press("Lumen Offices");
  await page
    .getByText(t("absences.sick.report"))
    .last()
    .scrollIntoViewIfNeeded();
  await phone.capture("my-shift-later");

  await owner.patch(`/shifts/${shifts[3].id}`, { cleanerIds: [teammate.id] });
  await phone.setTime(toBerlinInstant("11:32", WEDNESDAY));
  await phone.waitForText(t("myShift.removedTitle"));
  await phone.capture("my-shift-removed");
});
