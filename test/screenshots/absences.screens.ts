import { offsetPosition } from "@tidyshift/fakes/positions";
import { createTestAbsence } from "../support/absences";
import { test } from "../support/browser/browser-test";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  SITE_COORDINATES,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

/** At 09:24 on Wednesday 13 January, Ivan has one shift on each of the next three days. */
async function createCoverScenario(server) {
  const {
    owner,
    client,
    site: gym,
    cleaner: ana,
  } = await createStaffedCompany(server, {
    site: { name: "Orbit Gym" },
    cleaner: { weeklyLimitSeconds: 30 * 3600 },
  });
  await owner.patch(`/v1/companies/${owner.companyId}`, {
    phone: "+385 1 555 0100",
  });
  const { lat, lng } = offsetPosition(SITE_COORDINATES, { northMeters: 2400 });
  const school = await createTestSite(owner, client, {
    name: "Iskra School",
    lat,
    lng,
  });
  const [ivan, petra, luka] = await Promise.all(
    ["Ivan Babić", "Petra Novak", "Luka Marić"].map((name) =>
      signInAsCleaner(server, owner, { name, weeklyLimitSeconds: 40 * 3600 }),
    ),
  );

  await completeShift(
    server,
    petra,
    await createTestShift(owner, gym, [petra], buildTimes("06:00", "14:00")),
  );
  const schoolShift = await createTestShift(
    owner,
    school,
    [ana],
    buildTimes("14:00", "20:00"),
  );
  const timeEntry = await ana.clockIn(schoolShift.id, {
    position: { lat, lng },
  });
  server.clock.setTime(schoolShift.end);
  await ana.clockOut(timeEntry.id, { position: { lat, lng } });
  for (const [cleaner, site, startTime, endTime, date] of [
    [petra, school, "06:00", "08:00", "2027-01-13"],
    [ana, gym, "07:00", "11:00", "2027-01-14"],
    [luka, school, "05:00", "08:00", "2027-01-15"],
    [petra, school, "09:00", "15:00", "2027-01-15"],
    [ana, school, "09:00", "15:00", "2027-01-15"],
    [ivan, school, "15:00", "18:00", "2027-01-14"],
  ]) {
    await createTestShift(
      owner,
      site,
      [cleaner],
      buildTimes(startTime, endTime, date),
    );
  }
  await createTestShift(owner, gym, [ivan], {
    ...buildTimes("09:00", "13:00", "2027-01-13"),
    recurrence: { weekdays: [3, 5], untilDate: "2027-06-30" },
  });
  server.clock.setTime(toBerlinInstant("09:24", "2027-01-13"));
  return { owner, ivan, luka };
}

test("absence and cover", async ({ server, phone, t }) => {
  const { owner, luka } = await createCoverScenario(server);
  await phone.open(owner);
  await phone.press(t("tabs.team"), "tab");
  await phone.press("Ivan Babić");
  await phone.press(t("cover.handOver"));
  await phone.waitForText("Orbit Gym");
  await phone.capture("cover-handover");

  await phone.press(t("common.close"));
  await phone.press(t("absences.record"));
  await phone.press(t("absences.dayCount", { count: 3 }), "radio");
  await phone.capture("absence-form");

  await phone.press(t("absences.save"));
  await phone.waitForText("Orbit Gym");
  await phone.capture("cover");

  await phone.press("Petra Novak");
  await phone.waitForText(t("cover.someoneElse"));
  await phone.capture("cover-candidates");

  await phone.press("Ana Horvat", "radio");
  await phone.waitForText(t("cover.chosen"));
  await createTestAbsence(luka, luka, { from: "2027-01-15", to: "2027-01-15" });
  await phone.press(t("cover.apply", { count: 3 }));
  await phone.press(t("cover.cancelShift"), "radio");
  await phone.capture("cover-schedule-changed");

  await phone.press(t("absences.edit"));
  await phone.waitForText(t("absences.remove"));
  await phone.capture("absence-edit");

  await phone.press(t("cover.title"));
  await phone.press(t("cover.apply", { count: 3 }));
  await phone.waitForText(t("shifts.result.updated", { count: 3 }));
  await phone.capture("cover-applied");
});

test("closure", async ({ server, phone, t }) => {
  const { owner } = await createCoverScenario(server);
  await phone.open(owner);
  await phone.press(t("tabs.schedule"), "tab");
  await phone.press(t("schedule.menu"));
  await phone.press(t("closures.title"));
  await phone.press(t("common.choose"));
  await phone.press("Iskra School", "checkbox");
  await phone.capture("closure-sites");

  await phone.press(t("common.done"));
  await phone.press(t("absences.dayCount", { count: 7 }), "radio");
  await phone.waitForText(t("closures.affected", { count: 4 }));
  await phone.capture("closure-form");
});

test("sick report", async ({ server, phone, t }) => {
  const { luka } = await createCoverScenario(server);
  await phone.open(luka);
  await phone.press(t("absences.sick.report"));
  await phone.press(t("absences.dayCount", { count: 2 }), "radio");
  await phone.capture("sick-report");

  await phone.press(t("absences.sick.send"));
  await phone.waitForText(t("absences.title"));
  await phone.capture("sick-report-sent");
});
