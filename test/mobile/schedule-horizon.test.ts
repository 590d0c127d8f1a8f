import { screen } from "@testing-library/react-native";
import {
  createTestServer,
  openApp,
  restartApp,
  setAirplaneMode,
  waitForSavedText,
} from "../support/mobile/app";
import { pressButton } from "../support/mobile/interactions";
import {
  createStaffedCompany,
  createTestShift,
  createTestSite,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";

/** The cleaner works at Lumen Offices in 14 days, and at Vita Clinic in 15. */
async function openScheduleWithDistantShifts() {
  const server = await createTestServer();
  const { owner, client, site, cleaner } = await createStaffedCompany(server, {
    site: { instructions: "Start with the kitchen." },
  });
  const laterSite = await createTestSite(owner, client, {
    name: "Vita Clinic",
  });
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("06:00", "08:00", "2027-01-25"),
  );
  await createTestShift(
    owner,
    laterSite,
    [cleaner],
    buildTimes("06:00", "08:00", "2027-01-26"),
  );
  return openApp(server, cleaner);
}

test("lists a cleaner's shift in 14 days and not one in 15", async () => {
  await openScheduleWithDistantShifts();

  expect(await screen.findByText("Lumen Offices")).toBeOnTheScreen();
  expect(screen.queryByText("Vita Clinic")).not.toBeOnTheScreen();
});

test("shows the instructions of a shift in 14 days after a cold start offline", async () => {
  const device = await openScheduleWithDistantShifts();
  await waitForSavedText(device, "Start with the kitchen.");
  setAirplaneMode(device, true);

  restartApp(device);
  await pressButton(/Lumen Offices/);

  expect(await screen.findByText("Start with the kitchen.")).toBeOnTheScreen();
});
