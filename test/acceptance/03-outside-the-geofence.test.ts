import { screen } from "@testing-library/react-native";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";

test("a clock-in 2 km from the site requires a reason", async () => {
  await openCleanerSchedule({ distanceMeters: 2000 });
  await pressButton("Clock in");

  await pressButton("Clock in anyway");

  expect(screen.getByText("You’re 2.0 km away")).toBeOnTheScreen();
  expect(
    await screen.findByText("Choose a reason or write your own."),
  ).toBeOnTheScreen();
});

test("a clock-in 2 km from the site is saved with its reason and flagged", async () => {
  const scenario = await openCleanerSchedule({ distanceMeters: 2000 });
  await pressButton("Clock in");

  await pressControl("radio", "Getting keys");
  await fillField("Add a few words", "From the office");
  await pressButton("Clock in anyway");

  await expectServerShift(scenario, {
    ownTimeEntries: [
      { outsideFence: true, reason: "Getting keys. From the office" },
    ],
  });
  expect(
    await screen.findByRole("button", { name: "Clock out" }),
  ).toBeOnTheScreen();
});
