import { offsetPosition } from "@tidyshift/fakes/positions";
import { readFile } from "node:fs/promises";
import { buildBreak, syncBreak } from "../support/breaks";
import { test } from "../support/browser/browser-test";
import { createTestDamageReport } from "../support/damage-reports";
import { uploadTestPhoto } from "../support/photos";
import {
  completeShift,
  createCurrentShift,
  createTestShift,
  createTestSite,
  signInAsCleaner,
  SITE_COORDINATES,
} from "../support/scenarios";
import {
  buildQueuedEvent,
  runJobsAt,
  syncOfflineEntry,
} from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

/** Entries that are outside the geofence (Ana), late (Ivan), auto-closed (Luka), dated 1970 (Petra) and unflagged (Sunita). */
async function createReviewScenario(server) {
  const {
    owner,
    client,
    site,
    cleaner: ana,
    shift,
  } = await createCurrentShift(server);
  const crew = await Promise.all(
    ["Ivan Babić", "Luka Marić", "Petra Novak", "Sunita Rai"].map((name) =>
      signInAsCleaner(server, owner, { name }),
    ),
  );
  const [ivan, luka, petra, sunita] = crew;
  const school = await createTestSite(owner, client, { name: "Iskra School" });
  const schoolShift = await createTestShift(owner, school, crew);

  const lukaEntry = await luka.clockIn(schoolShift.id);
  await completeShift(server, sunita, schoolShift);
  await completeShift(server, ivan, schoolShift, {
    clockInAt: toBerlinInstant("06:22"),
    clockOutAt: toBerlinInstant("08:10"),
  });
  const anaEntry = await ana.clockIn(shift.id, {
    ...buildQueuedEvent(server, toBerlinInstant("06:05")),
    position: offsetPosition(SITE_COORDINATES, {
      northMeters: -600,
      eastMeters: -1900,
    }),
    reason: "Collecting the new key from the office.",
  });
  await syncBreak(server, ana, anaEntry, buildBreak("07:00", "07:15"));
  await ana.clockOut(anaEntry.id, {
    finishNote: "Paper towels are running low.",
  });
  await syncOfflineEntry(server, petra, schoolShift, {
    clockInAt: toBerlinInstant("23:00", "1970-01-01"),
    clockOutAt: toBerlinInstant("01:00", "1970-01-02"),
  });
  await runJobsAt(server, "18:30");
  await luka.clockOut(lukaEntry.id);
  server.clock.setTime(toBerlinInstant("09:24", "2027-01-12"));
  await owner.patch(`/sites/${site.id}`, {
    geofenceMeters: 200,
    accessNotes: "Key box",
  });
  return owner;
}

async function openMenuItem(phone, t, label) {
  await phone.press(t("tabs.more"), "tab");
  await phone.press(label);
}

test("attendance and activity log", async ({ server, phone, t }) => {
  await phone.open(await createReviewScenario(server));
  await openMenuItem(phone, t, t("more.attendance"));
  await phone.waitForText("Sunita Rai");
  await phone.capture("attendance");

  await phone.press("Ana Horvat");
  await phone.waitForText(t("attendance.location"));
  await phone.capture("time-entry-outside-area");

  await phone.press(t("attendance.void"));
  await phone.press(t("attendance.setStatus.voided.confirm"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("time-entry-void");

  await phone.press(t("common.close"));
  await phone.press(t("common.back"));
  await phone.press("Luka Marić");
  await phone.waitForText(t("attendance.proposal.title"));
  await phone.capture("time-entry-auto-closed");

  await phone.press(t("attendance.correct"));
  await phone.press(`${t("attendance.clockOut")} 08:00`);
  await phone.fill("HH:mm", "08:20");
  await phone.press(t("common.done"));
  await phone.press(t("attendance.reasons.forgotClockOut"), "radio");
  await phone.fill(
    t("attendance.reason"),
    "Confirmed by the school’s caretaker.",
  );
  await phone.capture("time-correction");

  await phone.press(t("attendance.saveCorrection"));
  await phone.waitForText(t("activity.actions.time_entry.corrected"));
  await phone.capture("time-entry-corrected");

  await phone.press(t("common.back"));
  await phone.press(t("common.back"));
  await phone.press(t("more.activityLog"));
  await phone.waitForText(t("activity.actions.site.updated"));
  await phone.capture("activity-log");

  await phone.press(t("common.search"));
  await phone.fill(t("activity.searchPlaceholder"), "window");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("activity-log-no-results");
});

test("pending and new entry", async ({ server, phone, t }) => {
  await phone.open(await createReviewScenario(server));
  await openMenuItem(phone, t, t("more.attendance"));
  await phone.press(t("filters.periods.last7Days"));
  await phone.press(t("filters.periods.lastWeek"), "radio");
  await phone.waitForText(t("attendance.empty.all.title"));
  await phone.capture("attendance-empty");

  await phone.press(t("attendance.reviewNow"));
  await phone.press("Petra Novak");
  await phone.waitForText(t("attendance.pendingHint"));
  await phone.capture("time-entry-pending");

  await phone.press(t("attendance.approve"));
  await phone.press(t("attendance.addBreak"));
  await phone.capture("time-correction-wrong-date");

  await phone.press(t("common.close"));
  await phone.press(t("common.discard"));
  await phone.press(t("common.back"));
  await phone.press(t("attendance.add"));
  await phone.press(t("attendance.shift"));
  await phone.press(t("period.previous"));
  await phone.waitForText("Lumen Offices");
  await phone.capture("time-entry-shift-picker");

  await phone.press("Lumen Offices", "radio");
  await phone.press(t("attendance.reasons.noPhone"), "radio");
  await phone.press(t("attendance.saveEntry"));
  await phone.waitForText(t("errors.entry_overlap"));
  await phone.capture("time-entry-form-overlap");
});

test("damage reports", async ({ server, phone, t }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const [tapPhotoId, ...glassPhotoIds] = await Promise.all(
    ["room-washroom", "damage-glass", "damage-glass-detail"].map(async (name) =>
      uploadTestPhoto(cleaner, {
        bytes: await readFile(`dev/fakes/assets/${name}.jpg`),
        contentType: "image/jpeg",
      }),
    ),
  );
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: [tapPhotoId],
    description: "Leaking tap in the washroom on the third floor",
    severity: "high",
    position: null,
  });
  server.clock.setTime(toBerlinInstant("07:47"));
  await createTestDamageReport(server, cleaner, shift, {
    photoIds: glassPhotoIds,
  });
  await phone.open(owner);
  await openMenuItem(phone, t, t("more.damageReports"));
  await phone.waitForText(t("attendance.flags.no_location"));
  await phone.capture("damage-reports");

  await phone.press("Cracked glass panel");
  await phone.waitForText(t("damage.reportedBy"));
  await phone.capture("damage-report");

  await phone.press(t("common.back"));
  await phone.press(t("damage.filters.resolved"));
  await phone.waitForText(t("damage.empty.resolved.title"));
  await phone.capture("damage-reports-empty");
});
