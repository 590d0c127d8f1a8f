import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createTestAbsence } from "../support/absences";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  openCleanerSchedule,
  openShiftDetail,
} from "../support/mobile/cleaner";
import {
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
} from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

test("disables Clock in until 30 minutes before the start", async () => {
  await openCleanerSchedule({ shift: { start: toBerlinInstant("07:00") } });

  expect(
    screen.getByRole("button", { name: "Clock in from 06:30" }),
  ).toBeDisabled();
});

test("shows no Clock in button for tomorrow's shift", async () => {
  await openCleanerSchedule({
    shift: {
      start: toBerlinInstant("06:00", "2027-01-12"),
      end: toBerlinInstant("08:00", "2027-01-12"),
    },
  });

  expect(
    screen.queryByRole("button", { name: /^Clock in/ }),
  ).not.toBeOnTheScreen();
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

describe("on a day of absence", () => {
  async function openScheduleOfSickCleaner() {
    const server = await createTestServer();
    const { owner, site, cleaner } = await createCurrentShift(server);
    await createTestShift(owner, site, [cleaner], {
      start: toBerlinInstant("09:00", "2027-01-12"),
      end: toBerlinInstant("12:00", "2027-01-12"),
    });
    await createTestAbsence(owner, cleaner);
    await openApp(server, cleaner);
  }

  test("features the first shift after the absence", async () => {
    await openScheduleOfSickCleaner();

    expect(await screen.findByText("Next shift · Tomorrow")).toBeOnTheScreen();
  });

  test("leaves the day's shift out of the week's total", async () => {
    await openScheduleOfSickCleaner();

    expect(await screen.findByText("3 h this week")).toBeOnTheScreen();
  });

  test("says in the day's shift that the cleaner need not go", async () => {
    await openScheduleOfSickCleaner();

    await pressButton(/06:00–08:00/);

    expect(
      await screen.findByText("You’re down as away on this day"),
    ).toBeOnTheScreen();
  });
});

test("reports sick for the day of the open shift", async () => {
  const { owner } = await openCleanerSchedule({
    shift: {
      start: toBerlinInstant("06:00", "2027-01-13"),
      end: toBerlinInstant("08:00", "2027-01-13"),
    },
  });
  await openShiftDetail();
  await screen.findByText("Instructions");

  await pressButton("Report sick");
  await pressButton("Send sick report");

  await screen.findByText("Sick report sent. Get well soon.");
  expect((await owner.get("/absences")).items).toMatchObject([
    { from: "2027-01-13" },
  ]);
});

test("says that the open shift has gone to someone else", async () => {
  const { owner, shift } = await openCleanerSchedule();
  await openShiftDetail();
  const substitute = await createTestMember(owner, { name: "Petra Novak" });
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [substitute.id] });

  await refreshScreen();

  expect(
    await screen.findByText("This shift is no longer on your schedule"),
  ).toBeOnTheScreen();
});
