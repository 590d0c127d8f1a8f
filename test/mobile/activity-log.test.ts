import { screen, waitFor } from "@testing-library/react-native";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { createFormatters } from "@tidyshift/locales/formatters";
import { createI18n } from "@tidyshift/locales/translator";
import { describeChanges } from "@tidyshift/mobile/src/features/activity/describe-changes";
import { createTestServer } from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { createOpenEntry, runJobsAt } from "../support/time-entries";
import { TEST_TIMEZONE, toBerlinInstant } from "../support/times";

/** Ana clocked in on the test date, and the system closed her entry that evening. */
async function openActivityLog(localDate) {
  const server = await createTestServer();
  const { owner } = await createOpenEntry(server, {
    position: null,
    reason: "Basement",
  });
  await runJobsAt(server, "18:30");
  server.clock.setTime(toBerlinInstant("19:00", localDate));
  await openMoreMenuItem(server, owner, "Activity log");
}

async function expectOnlyEvents(...expectedSentences) {
  await waitFor(() =>
    expect(screen.getAllByText(/^(Marta|Ana|The system) [a-z]/).length).toBe(
      expectedSentences.length,
    ),
  );
  for (const sentence of expectedSentences) {
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  }
}

test("names the system as the actor of a scheduled job", async () => {
  await openActivityLog();

  expect(
    await screen.findByText("The system closed an entry that had no clock-out"),
  ).toBeOnTheScreen();
});

test("filters by person", async () => {
  await openActivityLog();

  await pressButton("Everyone");
  await pressControl("radio", "Ana Horvat");

  await expectOnlyEvents("Ana clocked in", "Ana joined the team");
});

test("filters by kind", async () => {
  await openActivityLog();

  await pressButton("Type");
  await pressControl("radio", "Sites");

  await expectOnlyEvents("Marta added a site");
});

test("opens the site of an event", async () => {
  await openActivityLog();

  await pressButton(/Marta added a site/);

  expect(await screen.findByDisplayValue("Lumen Offices")).toBeOnTheScreen();
});

test("finds an event by its reason", async () => {
  await openActivityLog();

  await pressButton("Search");
  await fillField("Search names and reasons", "basement");

  await expectOnlyEvents("Ana clocked in");
});

test("shows events older than 7 days once the period includes them", async () => {
  await openActivityLog("2027-01-25");
  await screen.findByText("No activity found");

  await pressButton("Last 7 days");
  await pressControl("radio", "This month");

  expect(
    await screen.findByRole("heading", { name: "Mon 11 Jan" }),
  ).toBeOnTheScreen();
});

test.each([
  ["financeAccess", false, true, ["Finance access", "Off", "On"]],
  ["pricePerVisit", null, "80.00", ["Price per visit", undefined, "€80.00"]],
  ["weeklyLimitSeconds", 144000, null, ["Weekly limit", "40\u00A0h", "None"]],
  [
    "maxTravelMinutes",
    0,
    90,
    ["Longest travel time", "0\u00A0min", "1\u00A0h 30\u00A0min"],
  ],
  ["cleaners", ["Ana", "Ivan"], [], ["Cleaners", "Ana and Ivan", "None"]],
  ["weekdays", ["1", "3"], ["7"], ["Days", "Mon and Wed", "Sun"]],
  ["role", "cleaner", "manager", ["Role", "Cleaner", "Manager"]],
  ["accessNotes", undefined, undefined, ["Access notes", undefined, "Changed"]],
  [
    "start",
    toBerlinInstant("23:30"),
    toBerlinInstant("00:30", "2027-01-12"),
    ["Start", "11 Jan 2027, 23:30", "12 Jan 2027, 00:30"],
  ],
])("words a change of %s", (field, before, after, expectedTexts) => {
  const { t } = createI18n("app", appMessages, "en");
  const formatters = createFormatters({
    language: "en",
    timezone: TEST_TIMEZONE,
    currency: "EUR",
  });

  const [change] = describeChanges(t, formatters, [{ field, before, after }]);

  expect([change.label, change.before, change.after]).toEqual(expectedTexts);
});
