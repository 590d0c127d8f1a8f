import { act, screen } from "@testing-library/react-native";
import {
  createTestServer,
  openApp,
  waitForSavedText,
} from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import {
  completeShift,
  createCurrentShift,
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
  signIn,
} from "../support/scenarios";
import { buildTimes, insertAbsence } from "../support/schedule";
import { createOpenEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

const REFRESH_INTERVAL_MILLISECONDS = 30_000;
const CLOCK_IN_WITHOUT_POSITION = { position: null, reason: "No signal" };

afterEach(() => jest.restoreAllMocks());

async function createCompanyWithSite(server) {
  const { owner } = await createTestCompany(server);
  const site = await createTestSite(owner, await createTestClient(owner));
  return { owner, site };
}

test("moves the set-up on to the team once there is a site", async () => {
  const server = await createTestServer();
  const { owner } = await createCompanyWithSite(server);

  await openApp(server, owner);

  expect(await screen.findByText("Invite your team")).toBeOnTheScreen();
  expect(screen.getByText("2 of 4")).toBeOnTheScreen();
});

test("ends the set-up of a sole trader with the first shift", async () => {
  const server = await createTestServer();
  const { owner, site } = await createCompanyWithSite(server);
  await createTestShift(owner, site, [owner]);

  await openApp(server, owner);

  expect(
    await screen.findByRole("button", { name: "My schedule" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Get set up")).not.toBeOnTheScreen();
});

test("starts the first shift at the company's only site", async () => {
  const server = await createTestServer();
  const { owner } = await createCompanyWithSite(server);
  const device = await openApp(server, owner);
  await waitForSavedText(device, "Lumen Offices");

  await pressButton(/Schedule the first shift/);

  expect(await screen.findByRole("button", { name: "Site" })).toHaveTextContent(
    /Lumen Offices/,
  );
});

test("shows no totals on a day without shifts", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server, {
    shift: buildTimes("06:00", "08:00", "2027-01-12"),
  });

  await openApp(server, owner);

  await screen.findByText("No shifts today");
  expect(screen.queryByText("Shifts done")).not.toBeOnTheScreen();
});

test("says that the revenue omits a shift without a price", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);

  await openApp(server, owner);

  expect(await screen.findByText("1 shift has no price")).toBeOnTheScreen();
});

test("shows a clock-in when the refresh interval elapses", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await openApp(server, owner);
  await screen.findByText("1 to go");
  await cleaner.clockIn(shift.id);

  const [runInterval] = setIntervalSpy.mock.calls.findLast(
    ([, delay]) => delay === REFRESH_INTERVAL_MILLISECONDS,
  );
  act(() => runInterval());

  expect(await screen.findByText("1 on site")).toBeOnTheScreen();
});

test("calls a late cleaner", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server, {
    cleaner: { phone: "+385 91 555 0143" },
  });
  server.clock.setTime(toBerlinInstant("06:20"));
  const device = await openApp(server, owner);
  await screen.findByText("Lumen Offices · due 20 min ago");

  await pressButton("Call");

  expect(device.links.openedUrl.get()).toBe("tel:+385915550143");
});

test("offers a late owner the clock", async () => {
  const server = await createTestServer();
  const { owner, site } = await createCompanyWithSite(server);
  await createTestShift(owner, site, [owner]);
  server.clock.setTime(toBerlinInstant("06:20"));
  await openApp(server, owner);
  await screen.findByText("You haven’t clocked in");

  await pressButton("Clock in");

  expect(await screen.findByText("60 m away")).toBeOnTheScreen();
});

test("offers to add the time entry of a missed shift", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("08:20"));

  await openApp(server, owner);

  expect(
    await screen.findByRole("button", { name: "Add a time entry" }),
  ).toBeOnTheScreen();
});

test("marks the shift of an absent cleaner as away in today's list", async () => {
  const server = await createTestServer();
  const { owner, cleaner } = await createCurrentShift(server);
  await insertAbsence(server, cleaner);

  await openApp(server, owner);

  expect(await screen.findByText("Away")).toBeOnTheScreen();
});

test("lists the shift of an absent cleaner", async () => {
  const server = await createTestServer();
  const { owner, cleaner } = await createCurrentShift(server);
  await insertAbsence(server, cleaner);

  await openApp(server, owner);

  expect(await screen.findByText("Ana is away")).toBeOnTheScreen();
});

test("lists a low rating with its comment", async () => {
  const server = await createTestServer();
  const { owner, client, cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  const contact = await signIn(server, client.contactEmail);
  await contact.put(`/portal/visits/${shift.id}/rating`, {
    stars: 2,
    comment: "Bins were full",
  });

  await openApp(server, owner);

  expect(
    await screen.findByRole("button", { name: "“Bins were full”" }),
  ).toHaveTextContent(/2 stars/);
});

test("opens all unassigned shifts from their collapsed row", async () => {
  const server = await createTestServer();
  const { owner, cleaner } = await createCurrentShift(server, {
    shift: {
      ...buildTimes("07:00", "08:00"),
      recurrence: { weekdays: [1, 2, 3, 4, 5, 6], untilDate: "2027-01-16" },
    },
  });
  await owner.delete(`/members/${cleaner.memberId}`);
  await openApp(server, owner);

  await pressButton("Unassigned shifts");

  await screen.findByText("Tomorrow, 07:00");
  expect(screen.getAllByText("Unassigned")).toHaveLength(6);
});

test("counts the entries to review on the More tab", async () => {
  const server = await createTestServer();
  const { owner } = await createOpenEntry(server, CLOCK_IN_WITHOUT_POSITION);
  await openApp(server, owner);

  await pressControl("tab", "More");

  expect(await screen.findByText("1 to review")).toBeOnTheScreen();
});
