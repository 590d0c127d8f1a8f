import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReviewScenario } from "../support/browser/review-scenarios";
import { createClosedEntry } from "../support/time-entries";

test("flagged entries", async ({ server, page, phone, t }) => {
  const { owner } = await createReviewScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "attendance");
  await phone.press("Ana Horvat");
  await phone.waitForText(t("attendance.location"));
  await phone.capture("time-entry-outside-area");

  await phone.press(t("attendance.markReviewed"));
  await phone.waitForText(t("attendance.markedReviewed"));
  await page.getByText(t("attendance.void")).scrollIntoViewIfNeeded();
  await phone.capture("time-entry-reviewed");

  await phone.press(t("attendance.void"));
  await phone.press(t("attendance.setStatus.voided.confirm"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("time-entry-void");

  await phone.press(t("attendance.reasons.duplicate"), "radio");
  await phone.press(t("attendance.setStatus.voided.confirm"));
  await page.getByText(t("attendance.voidedHint")).scrollIntoViewIfNeeded();
  await phone.capture("time-entry-voided");

  await phone.press(t("attendance.approve"));
  await phone.capture("time-entry-approve");
});

test("time correction", async ({ server, page, phone, t }) => {
  const { owner } = await createReviewScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "attendance");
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

  const heldRoute = new Promise((resolve) =>
    page.route(/time-entries\//, resolve, { times: 1 }),
  );
  await phone.press(t("attendance.saveCorrection"));
  await phone.capture("time-correction-saving", { isLoading: true });

  await (await heldRoute).continue();
  await phone.waitForText(t("activity.actions.time_entry.corrected"));
  await phone.capture("time-entry-corrected");
});

test("pending entry", async ({ server, phone, t }) => {
  const { owner } = await createReviewScenario(server);
  await openMoreMenuItem({ phone, t }, owner, "attendance");
  await phone.press(t("attendance.reviewNow"));
  await phone.waitForText("Petra Novak");
  await phone.capture("attendance-to-review");

  await phone.press("Petra Novak");
  await phone.waitForText(t("attendance.pendingHint"));
  await phone.capture("time-entry-pending");

  await phone.press(t("attendance.approve"));
  await phone.press(t("attendance.addBreak"));
  await phone.capture("time-correction-wrong-date");
});

test("time entry without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createClosedEntry(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "time-entry",
      url: /time-entries\//,
      openScreen: async () => {
        await openMoreMenuItem({ phone, t }, owner, "attendance");
        await phone.press("Ana Horvat");
      },
    },
  );
});
