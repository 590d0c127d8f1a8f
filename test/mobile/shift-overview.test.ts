import { screen, waitFor } from "@testing-library/react-native";
import { createTestDamageReport } from "../support/damage-reports";
import { createTestServer, setAirplaneMode } from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import {
  openSeriesShift,
  openSeriesShiftBeforeConflict,
  openShift,
} from "../support/mobile/shifts";
import { createCompletedVisit } from "../support/portal";
import {
  createCurrentShift,
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

test("restores all future shifts after canceling them", async () => {
  await openSeriesShift();
  await pressButton("Cancel shift");
  await pressButton("This and all future shifts");
  await pressButton("Restore shift");

  await pressButton("This and all future shifts");

  expect(await screen.findByText("4 shifts restored")).toBeOnTheScreen();
});

test("names the conflict that prevents a restore", async () => {
  await openSeriesShift(async ({ owner, site, cleaner, shiftsByDay }) => {
    await owner.post(`/shifts/${shiftsByDay[15].id}/cancel`);
    await createTestShift(
      owner,
      site,
      [cleaner],
      buildTimes("07:00", "09:00", "2027-02-15"),
    );
  });
  await pressButton("Restore shift");

  await pressButton("Only this shift");

  expect(
    await screen.findByText("Ana Horvat already has a shift"),
  ).toBeOnTheScreen();
});

test("shows the entry, finish note, damage and checklist of a completed shift", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    site: { checklist: ["Washrooms"] },
  });
  const timeEntry = await cleaner.clockIn(shift.id);
  await createTestDamageReport(server, cleaner, shift);
  server.clock.setTime(toBerlinInstant("07:58"));
  await cleaner.clockOut(timeEntry.id, { finishNote: "Low on paper towels" });

  await openShift(server, owner);

  expect(
    await screen.findByRole("button", { name: /06:00–07:58/ }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: /Cracked glass panel/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Low on paper towels")).toBeOnTheScreen();
  expect(screen.getByText("Washrooms")).toBeOnTheScreen();
});

test("acknowledges a low rating", async () => {
  const server = await createTestServer();
  const { owner, contact, shift } = await createCompletedVisit(server);
  await contact.put(`/portal/visits/${shift.id}/rating`, { stars: 2 });
  await openShift(server, owner);

  await pressButton("Mark as seen");

  expect(await screen.findByText("Seen")).toBeOnTheScreen();
});

test("shares a completed visit as PDF", async () => {
  const server = await createTestServer();
  const device = await openShift(
    server,
    (await createCompletedVisit(server)).owner,
  );

  await pressButton("Share visit as PDF");

  await waitFor(() =>
    expect(device.documents.sharedFile.get()).toMatchObject({
      mimeType: "application/pdf",
    }),
  );
});

test.each([
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[1, 3, 5], "Mon, Wed, Fri"],
])(
  "describes a series on weekdays %j as %s",
  async (weekdays, expectedText) => {
    const server = await createTestServer();
    const { owner } = await createCurrentShift(server, {
      shift: { recurrence: { weekdays, untilDate: "2027-01-31" } },
    });

    await openShift(server, owner);

    expect(
      await screen.findByText(
        `Every week · ${expectedText} · until 31 Jan 2027`,
      ),
    ).toBeOnTheScreen();
  },
);

test("calls a late cleaner", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server, {
    cleaner: { phone: "+385 91 555 0143" },
  });
  server.clock.setTime(toBerlinInstant("06:20"));
  const device = await openShift(server, owner);

  await pressButton("Call Ana");

  expect(device.links.openedUrl.get()).toBe("tel:+385915550143");
});

test("leads an owner from their own shift to the clock", async () => {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server, {
    ownerName: "Ana Horvat",
  });
  const site = await createTestSite(owner, await createTestClient(owner));
  await createTestShift(owner, site, [owner]);
  await openShift(server, owner);

  await pressButton(/You’re on this shift/);

  expect(
    await screen.findByRole("button", { name: "Clock in" }),
  ).toBeOnTheScreen();
});

test("still offers to move one shift after a later one of its series overlaps", async () => {
  await openSeriesShiftBeforeConflict();
  await pressButton("Move");
  await pressControl("radio", "08:00");

  await pressButton("This and all future shifts");

  await screen.findByText("Ana Horvat already has a shift");
  expect(screen.getByText("Only this shift")).toBeOnTheScreen();
  expect(
    screen.queryByText("This and all future shifts"),
  ).not.toBeOnTheScreen();
});

describe("the retry of a failed move", () => {
  async function failMove() {
    const { device } = await openSeriesShift();
    await pressButton("Move");
    await pressControl("radio", "08:00");
    setAirplaneMode(device, true);
    await pressButton("This and all future shifts");
    await screen.findByText("Try again");
    setAirplaneMode(device, false);
  }

  test("is withdrawn when another time is chosen", async () => {
    await failMove();

    await pressControl("radio", "09:00");

    await waitFor(
      () => expect(screen.queryAllByText("Try again").length).toBe(0),
      { timeout: 2000 },
    );
  });

  test("is withdrawn when another scope is saved", async () => {
    await failMove();

    await pressButton("Only this shift");

    await screen.findByText("1 shift changed");
    expect(screen.queryAllByText("Try again").length).toBe(0);
  });
});
