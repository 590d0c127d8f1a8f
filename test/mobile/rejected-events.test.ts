import { screen, waitFor } from "@testing-library/react-native";
import {
  expectServerShift,
  openCleanerSchedule,
} from "../support/mobile/cleaner";
import {
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import {
  createTestCompany,
  createTestMember,
  signIn,
} from "../support/scenarios";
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

describe("a clock-in that lacks a reason", () => {
  /** The pin has moved without the phone's knowledge. The cleaner leaves the reason screen and returns to the schedule. */
  async function declineReason() {
    const scenario = await openCleanerSchedule();
    await scenario.owner.patch(`/sites/${scenario.site.id}`, {
      lat: 52.6,
      lng: 13.405,
    });
    await pressButton("Clock in");
    await screen.findByText("Clock in anyway");
    await pressButton("Back");
    await pressButton("Back");
    scenario.server.clock.setTime(toBerlinInstant("06:10"));
    return scenario;
  }

  function expectOriginalClockIn(owner) {
    return waitFor(async () =>
      expect(
        (await owner.get("/time-entries?from=2027-01-11&to=2027-01-11")).items,
      ).toMatchObject([
        { clockInAt: toBerlinInstant("06:00"), outsideFence: true },
      ]),
    );
  }

  test("asks for the reason when it is sent again", async () => {
    await declineReason();
    await pressButton("See why");

    await pressButton("Send again");

    expect(await screen.findByText("Clock in anyway")).toBeOnTheScreen();
  });

  test("is sent again while another company is open", async () => {
    const { server, owner, cleaner } = await declineReason();
    const otherCompany = await createTestCompany(server, {
      name: "Bistro d.o.o.",
    });
    await createTestMember(otherCompany.owner, { email: cleaner.email });
    await signIn(server, cleaner.email);
    await pressControl("tab", "Settings");
    await refreshScreen();
    await pressButton("Switch company");
    await pressControl("radio", "Bistro d.o.o.");
    await pressButton("See why");

    await pressButton("Send again");

    await expectOriginalClockIn(owner);
  });

  test("is sent again after the cleaner was taken off the shift", async () => {
    const { owner, shift } = await declineReason();
    await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });
    await refreshScreen();
    await waitFor(() =>
      expect(screen.queryAllByText("Lumen Offices").length).toBe(0),
    );
    await pressButton("See why");

    await pressButton("Send again");

    await expectOriginalClockIn(owner);
  });
});
