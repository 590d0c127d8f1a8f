import { screen } from "@testing-library/react-native";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import { pressButton } from "../support/mobile/interactions";

test("a clock-in 60 m from a site with a 150 m geofence starts the timer and the shift", async () => {
  const scenario = await openCleanerSchedule({
    distanceMeters: 60,
    site: { geofenceMeters: 150 },
  });

  await pressButton("Clock in");

  await expectServerShift(scenario, {
    status: "in_progress",
    ownTimeEntries: [{ outsideFence: false, clockInDistanceMeters: 60 }],
  });
  scenario.server.clock.advanceSeconds(65);
  expect(await screen.findByText("0:01:05")).toBeOnTheScreen();
});
