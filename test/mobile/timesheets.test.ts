import { screen, waitFor } from "@testing-library/react-native";
import { buildBreak } from "../support/breaks";
import {
  createTestServer,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import {
  createVisitedCompany,
  waitForSharedFile,
} from "../support/mobile/reports";
import { recordVisit } from "../support/reports";
import { insertAbsence } from "../support/schedule";
import {
  createCurrentShift,
  createTestShift,
  createTestSite,
  signInAsManager,
} from "../support/scenarios";
import {
  correctEntry,
  createManualEntry,
  syncOfflineEntry,
} from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

async function openTimesheet({ server, owner }, user = owner) {
  const device = await openMoreMenuItem(server, user, "Timesheets");
  await pressButton(/Ana Horvat/);
  await screen.findByText("Hours worked");
  return device;
}

async function openHours({ server, cleaner }) {
  const device = await openApp(server, cleaner);
  await pressControl("tab", "Hours");
  return device;
}

function createNoonShift({ owner, site, cleaner }) {
  return createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("12:00"),
    end: toBerlinInstant("13:00"),
  });
}

describe("team", () => {
  test("finds a member's monthly hours by search", async () => {
    const { server, owner } = await createVisitedCompany();
    await openMoreMenuItem(server, owner, "Timesheets");
    await screen.findByText("0 days worked");

    await fillField("Search", "horvat");

    await waitFor(() =>
      expect(screen.queryByText("Marta Kovač")).not.toBeOnTheScreen(),
    );
    expect(
      screen.getByRole("button", { name: /Ana Horvat/ }),
    ).toHaveTextContent(/2 h.*1 day worked/);
  });

  test("shares the selected month of the whole team as XLSX", async () => {
    const { server, owner } = await createVisitedCompany();
    const device = await openMoreMenuItem(server, owner, "Timesheets");
    await pressButton("Previous period");

    await pressButton("Export");
    await pressButton(/XLSX/);

    expect((await waitForSharedFile(device)).name).toMatch(/2026-12.*\.xlsx$/);
  });
});

describe("one member", () => {
  test("shows a day's start, end, breaks and travel", async () => {
    const scenario = await createVisitedCompany();
    const { server, owner, client, timeEntry } = scenario;
    await correctEntry(owner, timeEntry, {
      breaks: [buildBreak("07:00", "07:15")],
    });
    const site = await createTestSite(owner, client, { name: "Orbit Gym" });
    await recordVisit(
      server,
      { ...scenario, site },
      { startTime: "08:30", endTime: "10:00" },
    );

    await openTimesheet(scenario);

    expect(
      await screen.findByText("06:00–10:00 · Breaks 15 min · Travel 30 min"),
    ).toBeOnTheScreen();
  });

  test("splits a Sunday night between two weeks", async () => {
    const scenario = await createVisitedCompany();
    await recordVisit(scenario.server, scenario, {
      date: "2027-01-17",
      endDate: "2027-01-18",
      startTime: "21:00",
      endTime: "02:00",
    });

    await openTimesheet(scenario);

    expect(await screen.findByText("18–24 Jan")).toBeOnTheScreen();
    expect(screen.getByText("5 h")).toBeOnTheScreen();
    expect(screen.getByLabelText("Night: 4 h")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunday: 3 h")).toBeOnTheScreen();
  });

  test("lists an entry awaiting approval first, as not counted", async () => {
    const scenario = await createVisitedCompany();
    const shift = await createNoonShift(scenario);
    scenario.server.clock.setTime(toBerlinInstant("12:00", "2027-01-14"));
    await syncOfflineEntry(scenario.server, scenario.cleaner, shift);

    await openTimesheet(scenario);

    await screen.findByText("06:00–08:00");
    expect(
      screen.getAllByRole("button", { name: /Lumen Offices/ })[0],
    ).toHaveTextContent(/12:00–13:00 · Not counted.*Awaiting approval/);
  });

  test("marks a manual entry with its reason", async () => {
    const scenario = await createVisitedCompany();
    const shift = await createNoonShift(scenario);
    scenario.server.clock.setTime(toBerlinInstant("14:00"));
    await createManualEntry(scenario.owner, shift);

    await openTimesheet(scenario);

    expect(
      await screen.findByRole("button", { name: /12:00–13:00/ }),
    ).toHaveTextContent(/Added by hand“No phone” · Marta Kovač/);
  });

  test("starts a new entry for the member", async () => {
    await openTimesheet(await createVisitedCompany());

    await pressButton("Add entry");

    expect(
      await screen.findByRole("button", { name: /^Person/ }),
    ).toHaveTextContent(/Ana Horvat/);
  });

  test("lists each day of an absence", async () => {
    const scenario = await createVisitedCompany();
    await insertAbsence(scenario.server, scenario.cleaner, {
      fromDate: "2027-01-12",
      toDate: "2027-01-13",
    });

    await openTimesheet(scenario);

    expect(await screen.findAllByText("Sick")).toHaveLength(2);
  });

  test("shows a manager without finance access no amount, here or in the team list", async () => {
    const scenario = await createVisitedCompany();

    await openTimesheet(
      scenario,
      await signInAsManager(scenario.server, scenario.owner),
    );

    await screen.findByText("06:00–08:00");
    expect(
      screen.queryAllByText(/€/, { includeHiddenElements: true }),
    ).toHaveLength(0);
  });
});

describe("the cleaner's Hours tab", () => {
  test("shows a correction with its reason", async () => {
    const scenario = await createVisitedCompany();
    await correctEntry(scenario.owner, scenario.timeEntry, {
      clockOutAt: toBerlinInstant("07:30"),
    });

    await openHours(scenario);

    expect(
      await screen.findByRole("button", { name: /06:00–07:30/ }),
    ).toHaveTextContent(
      /1 h 30 min.*Edited“Confirmed by the caretaker” · Marta/,
    );
  });

  test("opens a corrected entry read-only, with its history", async () => {
    const scenario = await createVisitedCompany();
    await correctEntry(scenario.owner, scenario.timeEntry, {
      clockOutAt: toBerlinInstant("07:30"),
    });
    await openHours(scenario);

    await pressButton(/06:00–07:30/);

    expect(
      await screen.findByText("Marta corrected a time entry"),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Reason: Confirmed by the caretaker"),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Correct time|Void this entry/ }),
    ).not.toBeOnTheScreen();
  });

  test("shares their own timesheet as PDF", async () => {
    const device = await openHours(await createVisitedCompany());

    await pressButton("Export");
    await pressButton(/PDF/);

    expect((await waitForSharedFile(device)).name).toMatch(/Ana-Horvat\.pdf$/);
  });

  async function openHoursAfterOfflineClockIn() {
    const server = await createTestServer();
    const { cleaner } = await createCurrentShift(server);
    const device = await openApp(server, cleaner);
    await screen.findByRole("button", { name: "Clock in" });
    setAirplaneMode(device, true);
    await pressButton("Clock in");
    await pressButton("Back");
    await pressControl("tab", "Hours");
    return device;
  }

  test("lists a waiting clock-in while offline with no saved timesheet", async () => {
    await openHoursAfterOfflineClockIn();

    expect(await screen.findByText("1 waiting to sync")).toBeOnTheScreen();
    expect(screen.getByText(/will load as soon as/)).toBeOnTheScreen();
  });

  test("shows the running entry once its clock-in has synced", async () => {
    const device = await openHoursAfterOfflineClockIn();

    setAirplaneMode(device, false);

    expect(
      await screen.findByText("since 06:00 · Counted after clock-out"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("1 waiting to sync")).not.toBeOnTheScreen();
  });
});
