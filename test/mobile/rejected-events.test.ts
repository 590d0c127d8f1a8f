import { screen } from "@testing-library/react-native";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import { pressButton } from "../support/mobile/interactions";
import { toBerlinInstant } from "../support/times";

/** The shift has moved to 07:00 without the phone's knowledge, so the server refuses the clock-in at 06:00. */
async function openRejectedClockIn() {
  const scenario = await openCleanerSchedule();
  await scenario.owner.patch(`/shifts/${scenario.shift.id}`, {
    start: toBerlinInstant("07:00"),
  });
  await pressButton("Clock in");
  await pressButton("See why");
  await screen.findByRole("button", { name: "Send again" });
  return scenario;
}

test("lists a rejected clock-in with its time and cause", async () => {
  await openRejectedClockIn();

  expect(screen.getByText("06:00 · Lumen Offices")).toBeOnTheScreen();
  expect(
    screen.getByText(/^You can clock in from 30 minutes/),
  ).toBeOnTheScreen();
});

test("sends a rejected clock-in again with its original time", async () => {
  const scenario = await openRejectedClockIn();
  const { server, owner, shift } = scenario;
  await owner.patch(`/shifts/${shift.id}`, { start: shift.start });
  server.clock.setTime(toBerlinInstant("06:10"));

  await pressButton("Send again");

  await expectServerShift(scenario, {
    ownTimeEntries: [{ clockInAt: toBerlinInstant("06:00") }],
  });
});

test("removes a rejected clock-in after a confirmation", async () => {
  await openRejectedClockIn();
  await pressButton("Remove");

  await pressButton("Remove for good");

  expect(
    await screen.findByText("Nothing is waiting on this phone."),
  ).toBeOnTheScreen();
});
