import { screen } from "@testing-library/react-native";
import { setAirplaneMode } from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import { pressButton } from "../support/mobile/interactions";
import { toBerlinInstant } from "../support/times";

test("a clock-in in airplane mode is queued and later synced with its original time", async () => {
  const scenario = await openCleanerSchedule();
  setAirplaneMode(scenario.device, true);
  await pressButton("Clock in");
  await screen.findByText("No connection. Keep working.");
  expect(screen.getByText("1 waiting to sync")).toBeOnTheScreen();

  scenario.server.clock.setTime(toBerlinInstant("07:30"));
  setAirplaneMode(scenario.device, false);

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  await expectServerShift(scenario, {
    ownTimeEntries: [
      { clockInAt: toBerlinInstant("06:00"), offlineQueued: true },
    ],
  });
});
