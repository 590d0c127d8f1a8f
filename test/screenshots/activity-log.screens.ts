import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReviewScenario } from "../support/browser/review-scenarios";
import { createTestCompany } from "../support/scenarios";
import { correctEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

test("activity log", async ({ server, page, phone, t }) => {
  const { owner, site, lukaEntry } = await createReviewScenario(server);
  await owner.patch(`/sites/${site.id}`, { pricePerVisit: "88.00" });
  await correctEntry(owner, lukaEntry, {
    clockOutAt: toBerlinInstant("08:20"),
  });
  await openMoreMenuItem({ phone, t }, owner, "activityLog");
  await phone.waitForText(t("activity.actions.site.updated"));
  await phone.capture("activity-log");

  await page
    .getByRole("button", { name: t("activity.kind"), exact: true })
    .click();
  await phone.capture("activity-log-kinds");

  await phone.press(t("activity.kinds.time_entry"), "radio");
  await phone.capture("activity-log-filtered");

  await phone.press(t("filters.periods.last7Days"));
  await phone.press(t("filters.periods.lastMonth"), "radio");
  await phone.waitForText(t("activity.emptyTitle"));
  await phone.capture("activity-log-empty");

  await phone.press(t("common.search"));
  await phone.fill(t("activity.searchPlaceholder"), "window");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("activity-log-no-results");
});

test("activity log without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "activity-log",
      url: /activity-events/,
      openScreen: () => openMoreMenuItem({ phone, t }, owner, "activityLog"),
    },
  );
});
