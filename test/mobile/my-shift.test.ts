import { screen } from "@testing-library/react-native";
import {
  createTestServer,
  restartApp,
  resumeApp,
  waitForSavedText,
} from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
  openShiftDetail,
} from "../support/mobile/cleaner";
import {
  fillField,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { openAppWithPush, tapLastPush } from "../support/mobile/push";
import { createOpenEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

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

  test("does not ask for its reason again after a later clock-in", async () => {
    const scenario = await openCleanerSchedule();
    const { owner, site, cleaner, shift, device } = scenario;
    await owner.patch(`/sites/${site.id}`, { lat: 52.6, lng: 13.405 });
    await pressButton("Clock in");
    await screen.findByText("Clock in anyway");
    await pressButton("Back");
    await cleaner.clockIn(shift.id, { reason: "Getting keys" });
    await refreshScreen();
    await waitForSavedText(device, "Getting keys");

    restartApp(device);
    await openShiftDetail();

    expect(
      await screen.findByRole("button", { name: "Start a break" }),
    ).toBeOnTheScreen();
  });
});

test("shows the time worked after clocking out", async () => {
  const scenario = await openCleanerSchedule();
  await pressButton("Clock in");
  await expectServerShift(scenario, { status: "in_progress" });
  scenario.server.clock.setTime(toBerlinInstant("08:04"));

  await pressButton("Clock out");

  expect(await screen.findByText("Verified on site")).toBeOnTheScreen();
  expect(screen.getByLabelText("2 h 04 min")).toBeOnTheScreen();
});

test("names the end as the planned end once it has passed", async () => {
  const { server } = await openCleanerSchedule();
  await pressButton("Clock in");
  await screen.findByText("Ends 08:00");

  server.clock.setTime(toBerlinInstant("08:20"));
  resumeApp();

  expect(await screen.findByText("Planned end 08:00")).toBeOnTheScreen();
});

test("keeps a finish note that was written in a second screen of the shift", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createOpenEntry(server);
  const device = await openAppWithPush(server, cleaner);
  await pressButton(/On site since/);
  await owner.patch(`/shifts/${shift.id}`, { end: toBerlinInstant("09:00") });
  await tapLastPush(server, device);
  await pressButton("Finish note and photos");
  await fillField("Finish note", "Out of soap");
  await pressButton("Done");

  await pressButton("Back");
  await pressButton("Finish note and photos");

  expect(screen.getByLabelText("Finish note")).toHaveDisplayValue(
    "Out of soap",
  );
});

describe("a break", () => {
  async function startBreak() {
    const scenario = await openCleanerSchedule();
    await pressButton("Clock in");
    await pressButton("Start a break");
    await expectServerShift(scenario, {
      ownTimeEntries: [{ breaks: [{ endAt: null }] }],
    });
    return scenario;
  }

  test("can be ended from My Schedule", async () => {
    const scenario = await startBreak();
    await pressButton("Back");
    scenario.server.clock.advanceSeconds(900);

    await pressButton("End break");

    await expectServerShift(scenario, {
      ownTimeEntries: [{ breakSeconds: 900 }],
    });
  });

  test("is listed after clocking out", async () => {
    const scenario = await startBreak();
    scenario.server.clock.advanceSeconds(900);
    await pressButton("End break");
    await expectServerShift(scenario, {
      ownTimeEntries: [{ breakSeconds: 900 }],
    });
    scenario.server.clock.setTime(toBerlinInstant("08:00"));

    await pressButton("Clock out");

    await screen.findByText("Breaks");
    expect(screen.getByText("15 min")).toBeOnTheScreen();
  });
});
