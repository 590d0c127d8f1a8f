import { act, fireEvent, screen } from "@testing-library/react-native";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { createTestAbsence } from "../support/absences";
import {
  createTestServer,
  createTestDevice,
  launchApp,
  resumeApp,
} from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
  openShiftDetail,
} from "../support/mobile/cleaner";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { completeShift, createCurrentShift } from "../support/scenarios";

test("asks for the permission at the first clock-in", async () => {
  const scenario = await openCleanerSchedule({
    locationAccess: "undetermined",
  });

  await pressButton("Clock in");

  await expectServerShift(scenario, {
    ownTimeEntries: [{ clockInDistanceMeters: 60 }],
  });
});

test.each([
  ["denied", "Allow location"],
  ["blocked", "Open phone settings"],
])(
  "disables Clock in while the permission is %s and offers %s",
  async (locationAccess, expectedAction) => {
    await openCleanerSchedule({ locationAccess });

    await openShiftDetail();

    expect(
      await screen.findByRole("button", { name: expectedAction }),
    ).toBeEnabled();
    expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
  },
);

test.each([
  ["approximate", "Use precise location"],
  ["services_off", "Location services are off"],
])(
  "explains %s and still allows a clock-in",
  async (locationAccess, expectedTitle) => {
    await openCleanerSchedule({ locationAccess });

    await pressButton("Clock in");

    expect(
      await screen.findByRole("heading", { name: expectedTitle }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Clock in without location" }),
    ).toBeEnabled();
  },
);

test("checks the permission again on return from the system settings", async () => {
  const { device } = await openCleanerSchedule({ locationAccess: "blocked" });
  await openShiftDetail();
  await pressButton("Open phone settings");

  device.location.access.set("granted");
  resumeApp();

  expect(await screen.findByText("Inside the site area")).toBeOnTheScreen();
});

test("clocks in with a reason and no position when there is no GPS fix", async () => {
  const scenario = await openCleanerSchedule({ distanceMeters: null });
  await pressButton("Clock in");

  await pressControl("radio", "GPS is wrong");
  await pressButton("Clock in anyway");

  await expectServerShift(scenario, {
    ownTimeEntries: [
      { clockInLat: null, flags: ["outside_fence", "no_location"] },
    ],
  });
});

test("does not use a fix that is older than 2 minutes", async () => {
  const { server, device } = await openCleanerSchedule();
  await screen.findByText("60 m away");
  device.location.position.set(null);
  server.clock.advanceSeconds(121);

  await pressButton("Clock in");

  expect(await screen.findByText("We can’t locate you")).toBeOnTheScreen();
});

test.each([
  [249, "Clock out"],
  [251, "Clock in anyway"],
])(
  "answers Clock in %i m from the site at the accuracy 800 with %s",
  async (northMeters, expectedButton) => {
    const { device, site } = await openCleanerSchedule();
    act(() =>
      device.location.position.set(
        offsetPosition(site, { northMeters, accuracyMeters: 800 }),
      ),
    );

    await pressButton("Clock in");

    expect(
      await screen.findByRole("button", { name: expectedButton }),
    ).toBeOnTheScreen();
  },
);

test("uses a fix that is exactly 2 minutes old", async () => {
  const scenario = await openCleanerSchedule();
  await screen.findByText("60 m away");
  scenario.device.location.position.set(null);
  scenario.server.clock.advanceSeconds(120);

  await pressButton("Clock in");

  await expectServerShift(scenario, {
    ownTimeEntries: [{ clockInDistanceMeters: 60 }],
  });
});

test("says that a mock location will be flagged", async () => {
  const { device, site } = await openCleanerSchedule();
  act(() =>
    device.location.position.set({
      ...offsetPosition(site, {}),
      mocked: true,
    }),
  );

  await openShiftDetail();

  expect(
    await screen.findByText("This phone is using a simulated location"),
  ).toBeOnTheScreen();
});

test("clocks in once when a second Clock in button is pressed during the wait for a fix", async () => {
  const scenario = await openCleanerSchedule({ distanceMeters: null });
  const { server, device, site } = scenario;
  let resolveFix;
  jest.spyOn(device.location, "getFix").mockReturnValue(
    new Promise((resolve) => {
      resolveFix = resolve;
    }),
  );
  await pressButton("Clock in");
  await openShiftDetail();
  await screen.findByText("Instructions");

  fireEvent.press(screen.getByRole("button", { name: "Clock in" }));
  resolveFix({
    position: offsetPosition(site, {}),
    measuredAt: server.clock.now(),
  });
  await pressButton("Start a break");

  await expectServerShift(scenario, {
    ownTimeEntries: [{ status: "accepted", breaks: [{ endAt: null }] }],
  });
});

describe("with location services off", () => {
  /** `changeShift` runs before the app opens. */
  async function openChangedShift(changeShift) {
    const server = await createTestServer();
    const scenario = await createCurrentShift(server);
    await changeShift({ server, ...scenario });
    const device = await createTestDevice(server, scenario.cleaner);
    device.location.access.set("services_off");
    launchApp(device);
    await openShiftDetail();
  }

  function openFinishedShift() {
    return openChangedShift(({ server, cleaner, shift }) =>
      completeShift(server, cleaner, shift),
    );
  }

  test("offers Report damage on a finished shift", async () => {
    await openFinishedShift();

    expect(
      await screen.findByRole("button", { name: /Report damage/ }),
    ).toBeOnTheScreen();
  });

  test("explains the setting at Clock in again", async () => {
    await openFinishedShift();

    await pressButton("Clock in again");

    expect(
      await screen.findByRole("heading", { name: "Location services are off" }),
    ).toBeOnTheScreen();
  });

  test("shows the notice of an absence", async () => {
    await openChangedShift(({ owner, cleaner }) =>
      createTestAbsence(owner, cleaner),
    );

    expect(
      await screen.findByText("You’re down as away on this day"),
    ).toBeOnTheScreen();
  });
});
