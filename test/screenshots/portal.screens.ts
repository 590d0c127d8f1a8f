import { test } from "../support/browser/browser-test";
import { createTestDamageReport } from "../support/damage-reports";
import { uploadDrawing } from "../support/drawings";
import { addFinishPhoto, tickItem } from "../support/portal";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
  createTestSite,
  signIn,
  signInAsCleaner,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

const WEDNESDAY = "2027-01-13";
const CHECKLIST = [
  "Kitchen and dishwasher",
  "Meeting rooms",
  "Washrooms",
  "Desks and bins",
  "Vacuum and mop floors",
];

async function addLastVisit(server, { owner, site, cleaner }) {
  const teammate = await signInAsCleaner(server, owner, { name: "Sunita Rai" });
  const shift = await createTestShift(
    owner,
    site,
    [cleaner, teammate],
    buildTimes("08:00", "11:02", WEDNESDAY),
  );
  const teammateEntry = await teammate.clockIn(shift.id);
  await completeShift(server, cleaner, shift);
  await teammate.clockOut(teammateEntry.id);
  for (const label of CHECKLIST) {
    await tickItem(server, cleaner, shift, label);
  }
  for (const name of ["room-office", "room-kitchen", "room-washroom"]) {
    await addFinishPhoto(server, cleaner, shift, {
      photoId: await uploadDrawing(cleaner, name),
    });
  }
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [
      await uploadDrawing(cleaner, "damage-glass"),
      await uploadDrawing(cleaner, "damage-glass-detail"),
    ],
    occurredAt: toBerlinInstant("08:47", WEDNESDAY),
  });
}

async function createClientWeek(server) {
  const scenario = await createStaffedCompany(server, {
    site: { checklist: CHECKLIST },
  });
  const { owner, client, site, cleaner } = scenario;
  await owner.patch("", { phone: "+385 1 5550 142" });
  const depot = await createTestSite(owner, client, {
    name: "Sava Depot",
    address: "Slavonska avenija 26, Zagreb",
  });
  const depotCleaner = await signInAsCleaner(server, owner, {
    name: "Luka Marić",
  });
  for (const date of ["2027-01-11", "2027-01-12", WEDNESDAY]) {
    await completeShift(
      server,
      depotCleaner,
      await createTestShift(
        owner,
        depot,
        [depotCleaner],
        buildTimes("06:00", "08:00", date),
      ),
    );
    if (date !== WEDNESDAY) {
      await completeShift(
        server,
        cleaner,
        await createTestShift(
          owner,
          site,
          [cleaner],
          buildTimes("08:00", "11:00", date),
        ),
      );
    }
  }
  await addLastVisit(server, scenario);
  await createTestShift(
    owner,
    depot,
    [depotCleaner],
    buildTimes("06:00", "08:00", "2027-01-14"),
  );
  return signIn(server, client.contactEmail);
}

test("portal", async ({ server, phone, t }) => {
  await phone.open(await createClientWeek(server), {
    "push.access": "undetermined",
  });
  await phone.waitForText(t("portal.visits.thisWeek"));
  await phone.capture("portal-visits");

  await phone.press("Sunita");
  await phone.waitForText(t("portal.visit.verified"));
  await phone.capture("portal-visit");

  await phone.press("Cracked glass panel");
  await phone.waitForText(t("damage.severityLabel"));
  await phone.capture("portal-damage-report");
  await phone.press(t("common.back"));
  await phone.press(t("common.back"));
  await phone.waitForText(t("notifications.prompt.title"));
  await phone.capture("push-prompt");
  await phone.press(t("notifications.prompt.decline"));

  await phone.press(t("tabs.damage"), "tab");
  await phone.waitForText("Cracked glass panel");
  await phone.capture("portal-damage-reports");

  await phone.press(t("tabs.sites"), "tab");
  await phone.waitForText("Slavonska");
  await phone.capture("portal-sites");

  await phone.press("Radnička");
  await phone.waitForText(t("portal.visits.count", { count: 2 }));
  await phone.capture("portal-visits-filtered");
  await phone.press(/^Lumen Offices$/);
  await phone.capture("portal-site-filter");
  await phone.press(t("portal.sites.showAll"));

  await phone.press("Sunita");
  await phone.press(t("portal.rating.stars", { count: 4 }), "radio");
  await phone.fill(t("portal.rating.comment"), "Spotless kitchen, thank you.");
  await phone.capture("portal-rating");
  await phone.press(t("portal.rating.send"));
  await phone.waitForText(t("portal.rating.edit"));
  await phone.capture("portal-visit-rated");
});

test("empty portal", async ({ server, phone, t }) => {
  const { client } = await createCurrentShift(server);
  await phone.open(await signIn(server, client.contactEmail), {
    "push.access": "blocked",
  });
  await phone.waitForText(t("portal.visits.emptyTitle"));
  await phone.capture("portal-visits-empty");

  await phone.press(t("tabs.damage"), "tab");
  await phone.waitForText(t("portal.damage.emptyTitle"));
  await phone.capture("portal-damage-reports-empty");

  await phone.press(t("tabs.settings"), "tab");
  await phone.waitForText(t("notifications.offTitle"));
  await phone.capture("portal-settings-push-off");
});
