import { screen } from "@testing-library/react-native";
import { setAirplaneMode, waitForSavedText } from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import { pressButton } from "../support/mobile/interactions";
import { toBerlinInstant } from "../support/times";

describe.each([
  ["slow", -27 * 60],
  ["fast", 27 * 60],
])(
  "on a phone whose clock is 27 minutes %s",
  (_direction, clockErrorSeconds) => {
    test("enables Clock in 10 minutes before the start", async () => {
      await openCleanerSchedule({
        clockErrorSeconds,
        shift: { start: toBerlinInstant("06:10") },
      });

      expect(screen.getByText("Next shift · in 10 min")).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
    });

    test("shows the elapsed time of a clock-in that was sent at once", async () => {
      const scenario = await openCleanerSchedule({ clockErrorSeconds });
      await pressButton("Clock in");
      await waitForSavedText(scenario.device, "in_progress");

      scenario.server.clock.advanceSeconds(600);

      expect(await screen.findByText("0:10:00")).toBeOnTheScreen();
    });

    test("shows the elapsed time of a clock-in that was made offline and sent later", async () => {
      const { server, device } = await openCleanerSchedule({
        clockErrorSeconds,
      });
      setAirplaneMode(device, true);
      await pressButton("Clock in");
      await screen.findByText("No connection. Keep working.");
      setAirplaneMode(device, false);
      await screen.findByText("Everything is sent");

      server.clock.advanceSeconds(600);

      expect(await screen.findByText("0:10:00")).toBeOnTheScreen();
    });

    test("records every minute between a live clock-in and an offline clock-out", async () => {
      const scenario = await openCleanerSchedule({ clockErrorSeconds });
      await pressButton("Clock in");
      await waitForSavedText(scenario.device, "in_progress");
      setAirplaneMode(scenario.device, true);
      scenario.server.clock.setTime(toBerlinInstant("08:00"));
      await pressButton("Clock out");
      await screen.findByText("Saved on this phone");

      setAirplaneMode(scenario.device, false);

      await expectServerShift(scenario, {
        ownTimeEntries: [
          {
            clockInAt: toBerlinInstant("06:00"),
            clockOutAt: toBerlinInstant("08:00"),
          },
        ],
      });
    });
  },
);
