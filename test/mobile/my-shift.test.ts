import { act, screen, waitFor } from "@testing-library/react-native";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { Platform } from "react-native";
import {
  createTestServer,
  openApp,
  resumeApp,
  setAirplaneMode,
  waitForSavedText,
} from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
  openShiftDetail,
  takePhoto,
} from "../support/mobile/cleaner";
import {
  fillField,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { createCurrentShift } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

describe("My Schedule", () => {
  test("disables Clock in until 30 minutes before the start", async () => {
    await openCleanerSchedule({ shift: { start: toBerlinInstant("07:00") } });

    expect(
      screen.getByRole("button", { name: "Clock in from 06:30" }),
    ).toBeDisabled();
  });

  test("offers Clock out at 00:10 for yesterday's 22:00 shift", async () => {
    const server = await createTestServer();
    const { cleaner, shift } = await createCurrentShift(server, {
      shift: { start: toBerlinInstant("22:00"), end: toBerlinInstant("23:30") },
    });
    server.clock.setTime(shift.start);
    await cleaner.clockIn(shift.id);
    server.clock.setTime(toBerlinInstant("00:10", "2027-01-12"));

    await openApp(server, cleaner);

    expect(
      await screen.findByRole("button", { name: "Clock out" }),
    ).toBeOnTheScreen();
  });

  test("names the company's time zone when the phone is in another", async () => {
    const server = await createTestServer();
    const { cleaner } = await createCurrentShift(server);

    await openApp(server, cleaner, {
      deviceLocale: { timezone: "Europe/London" },
    });

    expect(await screen.findByText("06:00–08:00")).toBeOnTheScreen();
    expect(screen.getByText(/time zone, Europe\/Berlin/)).toBeOnTheScreen();
  });

  test("shows a running shift on the other tabs", async () => {
    const { cleaner, shift } = await openCleanerSchedule();
    await cleaner.clockIn(shift.id);
    await refreshScreen();

    await pressControl("tab", "Settings");

    expect(
      await screen.findByRole("button", { name: /Lumen Offices/ }),
    ).toHaveTextContent(/0:00:00/);
  });

  test("dials the company's number", async () => {
    const { owner, device } = await openCleanerSchedule();
    await owner.patch("", { phone: "030 901820" });
    await refreshScreen();

    await pressButton("Call office");

    expect(device.links.openedUrl.get()).toBe("tel:+4930901820");
  });

  test("opens directions in the platform's maps app", async () => {
    const { device } = await openCleanerSchedule();
    await openShiftDetail();

    await pressButton("Directions");

    expect(device.links.openedUrl.get()).toBe(
      Platform.select({
        ios: "https://maps.apple.com/?daddr=52.52%2C13.405",
        android: "geo:0,0?q=52.52%2C13.405",
      }),
    );
  });
});

describe("location", () => {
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
});

describe("a refused clock-in", () => {
  test("stops the timer and says why", async () => {
    const { owner, shift } = await openCleanerSchedule();
    await owner.patch(`/shifts/${shift.id}`, {
      start: toBerlinInstant("07:00"),
    });

    await pressButton("Clock in");

    expect(
      await screen.findByText(
        /^Not accepted: Clock-in. You can clock in from 30 minutes/,
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
  });

  test("asks for a reason and keeps the original time when the pin has moved", async () => {
    const scenario = await openCleanerSchedule();
    await scenario.owner.patch(`/sites/${scenario.site.id}`, {
      lat: 52.6,
      lng: 13.405,
    });
    await pressButton("Clock in");

    await pressControl("radio", "GPS is wrong");
    scenario.server.clock.advanceSeconds(90);
    await pressButton("Clock in anyway");

    await expectServerShift(scenario, {
      ownTimeEntries: [
        { clockInAt: toBerlinInstant("06:00"), reason: "GPS is wrong" },
      ],
    });
  });
});

describe("during a shift", () => {
  test("shows the time worked after clocking out", async () => {
    const scenario = await openCleanerSchedule();
    await pressButton("Clock in");
    await expectServerShift(scenario, { status: "in_progress" });
    scenario.server.clock.setTime(toBerlinInstant("08:04"));

    await pressButton("Clock out");

    expect(await screen.findByText("Verified on site")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 h 04 min")).toBeOnTheScreen();
  });

  test("requires a photo for a damage report", async () => {
    await openCleanerSchedule();
    await pressButton("Clock in");
    await pressButton("Report damage");
    await fillField("What is damaged?", "Cracked glass");

    await pressButton("Send report");

    expect(
      await screen.findByText("Take at least one photo."),
    ).toBeOnTheScreen();
  });

  test("takes at most 3 photos for a damage report", async () => {
    await openCleanerSchedule();
    await pressButton("Clock in");
    await pressButton("Report damage");

    await takePhoto();
    await takePhoto();
    await takePhoto();

    expect(screen.getByText("3 of 3")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: "Take photo" }),
    ).not.toBeOnTheScreen();
  });

  test("links to the system settings when the camera is blocked", async () => {
    const { device } = await openCleanerSchedule();
    device.camera.access.set("blocked");
    await pressButton("Clock in");
    await pressButton("Report damage");
    await pressButton("Take photo");

    await pressButton("Open phone settings");

    await waitFor(() =>
      expect(device.links.openedUrl.get()).toBe("app-settings:"),
    );
  });
});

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
