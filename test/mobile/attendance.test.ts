import { screen } from "@testing-library/react-native";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { createTestServer } from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
  signInAsCleaner,
  SITE_COORDINATES,
} from "../support/scenarios";
import {
  createClosedEntry,
  createManualEntry,
  createOpenEntry,
  runJobsAt,
  syncOfflineEntry,
} from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

const DISTANT_CLOCK_IN = {
  position: offsetPosition(SITE_COORDINATES, { northMeters: 2000 }),
  reason: "Collecting keys",
};

async function openAttendance(createScenario) {
  const server = await createTestServer();
  const scenario = await createScenario(server);
  const device = await openMoreMenuItem(server, scenario.owner, "Attendance");
  return { ...scenario, device };
}

async function listEntries({ owner, shift }) {
  return (await owner.get(`/time-entries?shiftId=${shift.id}`)).items;
}

async function createMonthOldPendingEntry(server) {
  const scenario = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("09:00", "2027-02-08"));
  await syncOfflineEntry(server, scenario.cleaner, scenario.shift);
  return scenario;
}

async function createEntriesOfTwoCleaners(server) {
  const scenario = await createClosedEntry(server);
  const member = await createTestMember(scenario.owner, { name: "Ivan Babić" });
  await createManualEntry(scenario.owner, scenario.shift, {
    memberId: member.id,
  });
  return scenario;
}

async function createMissedShift(server) {
  const scenario = await createCurrentShift(server);
  await runJobsAt(server, "12:00");
  return scenario;
}

async function fillNewEntry() {
  await pressButton("Add entry");
  await pressButton(/^Shift/);
  await pressControl("radio", /Lumen Offices/);
  await pressControl("radio", "No phone");
}

describe("list", () => {
  test("shows the distance and the reason of a clock-in outside the geofence", async () => {
    await openAttendance((server) => createOpenEntry(server, DISTANT_CLOCK_IN));

    expect(
      await screen.findByRole("button", { name: /Ana Horvat/ }),
    ).toHaveTextContent(/Outside area · 2.0 km.*Collecting keys/);
  });

  test("leads to an entry that needs review outside the period", async () => {
    await openAttendance(createMonthOldPendingEntry);
    await screen.findByText("1 entry outside this period needs review");

    await pressButton("Review now");

    expect(
      await screen.findByRole("button", { name: /Ana Horvat/ }),
    ).toHaveTextContent(/Awaiting approval/);
  });

  test("lists the entries of the chosen period", async () => {
    await openAttendance(createMonthOldPendingEntry);

    await pressButton("Last 7 days");
    await pressControl("radio", "Last month");

    expect(await screen.findByText("Ana Horvat")).toBeOnTheScreen();
  });

  test("finds a member's entries by a search without accents", async () => {
    await openAttendance(createEntriesOfTwoCleaners);

    await pressButton("Search");
    await fillField("Search by person or site", "babic");

    await screen.findByText("All 1");
    expect(screen.getByText("Ivan Babić")).toBeOnTheScreen();
  });
});

describe("review", () => {
  test("marks a flagged entry reviewed in one tap", async () => {
    const scenario = await openAttendance((server) =>
      createOpenEntry(server, DISTANT_CLOCK_IN),
    );
    await pressButton(/Ana Horvat/);

    await pressButton("Mark reviewed");

    await screen.findByText("Reviewed");
    expect(await listEntries(scenario)).toMatchObject([{ needsReview: false }]);
  });

  test("opens the next entry to review after a review", async () => {
    await openAttendance(async (server) => {
      const scenario = await createOpenEntry(server, DISTANT_CLOCK_IN);
      const { owner, site } = scenario;
      const ivan = await signInAsCleaner(server, owner, { name: "Ivan Babić" });
      const shift = await createTestShift(owner, site, [ivan]);
      await ivan.clockIn(shift.id, DISTANT_CLOCK_IN);
      return scenario;
    });
    await pressButton(/Ana Horvat/);
    await pressButton("Mark reviewed");

    await pressButton("Review next");

    await screen.findByRole("button", { name: "Mark reviewed" });
    expect(screen.getByText("Ivan Babić")).toBeOnTheScreen();
  });

  test("returns to the list after the last entry to review", async () => {
    await openAttendance((server) => createOpenEntry(server, DISTANT_CLOCK_IN));
    await pressButton(/Ana Horvat/);
    await pressButton("Mark reviewed");

    await pressButton("Done");

    expect(await screen.findByText("Flagged and reviewed")).toBeOnTheScreen();
  });

  test("accepts the phone's clock-out of an auto-closed entry in one tap", async () => {
    const scenario = await openAttendance(async (server) => {
      const openEntry = await createOpenEntry(server);
      await runJobsAt(server, "18:30");
      await openEntry.cleaner.clockOut(openEntry.timeEntry.id);
      return openEntry;
    });
    await pressButton(/Ana Horvat/);

    await pressButton("Use this time");

    await screen.findByText("Correction saved");
    expect(await listEntries(scenario)).toMatchObject([
      { clockOutAt: toBerlinInstant("18:30") },
    ]);
  });

  test("approves a pending entry with a reason", async () => {
    const scenario = await openAttendance(createMonthOldPendingEntry);
    await pressControl("radio", /To review/);
    await pressButton(/Ana Horvat/);

    await pressButton("Approve");
    await pressControl("radio", "No signal");
    await pressButton("Approve entry");

    await screen.findByText("Entry approved");
    expect(await listEntries(scenario)).toMatchObject([
      { status: "accepted", editReason: "No signal" },
    ]);
  });

  test("voids an entry with a reason", async () => {
    const scenario = await openAttendance(createClosedEntry);
    await pressButton(/Ana Horvat/);

    await pressButton("Void this entry");
    await fillField("Reason", "Training day");
    await pressButton("Void entry");

    await screen.findByText("Entry voided");
    expect(await listEntries(scenario)).toMatchObject([
      { status: "voided", editReason: "Training day" },
    ]);
  });
});

describe("new entry", () => {
  test("takes the cleaner and the times from the chosen shift", async () => {
    const scenario = await openAttendance(createMissedShift);
    await fillNewEntry();

    await pressButton("Save entry");

    await screen.findByText("Added by hand");
    expect(await listEntries(scenario)).toMatchObject([
      {
        memberId: scenario.cleaner.memberId,
        clockInAt: scenario.shift.start,
        clockOutAt: scenario.shift.end,
      },
    ]);
  });

  test("offers a new shift on a day without one", async () => {
    await openAttendance(createMissedShift);
    await pressButton("Add entry");
    await pressButton(/^Shift/);
    await pressButton("Previous period");

    await pressButton("New shift");

    expect(
      await screen.findByRole("button", { name: /^Date/ }),
    ).toHaveTextContent(/10 Jan/);
  });

  test("stores one entry with the latest times after a lost response", async () => {
    const scenario = await openAttendance(createMissedShift);
    await fillNewEntry();
    scenario.device.isResponseLost.set(true);
    await pressButton("Save entry");
    await screen.findByText(/No answer from the server/);
    scenario.device.isResponseLost.set(false);

    await pickDateOrTime(/Clock out/, "08:30");
    await pressButton("Save entry");

    await screen.findByText("Added by hand");
    expect(await listEntries(scenario)).toMatchObject([
      { clockOutAt: toBerlinInstant("08:30") },
    ]);
  });
});
