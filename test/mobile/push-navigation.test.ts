import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestDamageReport } from "../support/damage-reports";
import { createTestServer, launchApp } from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openAppWithPush, tapLastPush } from "../support/mobile/push";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestShift,
  signIn,
  signInAsManager,
} from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

/** Opens the app in the user's own company, with a finish notice waiting from another company whose client they are. */
async function openAppWithNoticeFromOtherCompany() {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server, { name: "Alpha Cleaning" });
  const device = await openAppWithPush(server, owner);
  const { cleaner, shift } = await createCurrentShift(server, {
    client: { contactEmail: owner.email },
  });
  await signIn(server, owner.email);
  await completeShift(server, cleaner, shift);
  return { server, device };
}

test.each(["cleaner", "manager"])(
  "opens a %s's newly assigned shift",
  async (role) => {
    const server = await createTestServer();
    const { owner, cleaner, site } = await createStaffedCompany(server, {
      cleaner: { role },
      site: { instructions: "Start with the kitchen." },
    });
    const device = await openAppWithPush(server, cleaner);
    await createTestShift(owner, site, [cleaner]);

    await tapLastPush(server, device);

    expect(
      await screen.findByText("Start with the kitchen."),
    ).toBeOnTheScreen();
  },
);

test("opens a canceled shift", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await server.runJobs();
  const device = await openAppWithPush(server, cleaner);
  await owner.post(`/shifts/${shift.id}/cancel`);

  await tapLastPush(server, device);

  expect(await screen.findByText("This shift is cancelled")).toBeOnTheScreen();
});

test("opens the schedule for a shift that was taken from the cleaner", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await server.runJobs();
  const device = await openAppWithPush(server, cleaner);
  await pressControl("tab", "Settings");
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });

  await tapLastPush(server, device);

  expect(
    await screen.findByText("No shifts in the next 14 days"),
  ).toBeOnTheScreen();
});

test("opens a late shift's overview for a manager", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);
  const device = await openAppWithPush(
    server,
    await signInAsManager(server, owner),
  );
  server.clock.setTime(toBerlinInstant("06:16"));

  await tapLastPush(server, device);

  expect(
    await screen.findByRole("button", { name: "Cancel shift" }),
  ).toBeOnTheScreen();
});

test.each(["owner", "contact"])(
  "opens a damage report for the %s",
  async (userName) => {
    const server = await createTestServer();
    const { owner, cleaner, client, shift } = await createCurrentShift(server);
    const users = { owner, contact: await signIn(server, client.contactEmail) };
    const device = await openAppWithPush(server, users[userName]);
    await createTestDamageReport(server, cleaner, shift);

    await tapLastPush(server, device);

    expect(
      await screen.findByText(
        "Meeting room 2, already like this when we arrived.",
      ),
    ).toBeOnTheScreen();
  },
);

test("opens a visit of another company from a cold start", async () => {
  const { server, device } = await openAppWithNoticeFromOtherCompany();
  screen.unmount();

  await tapLastPush(server, device);
  launchApp(device);

  expect(await screen.findByText("Verified on site by GPS")).toBeOnTheScreen();
});

test("asks before a switch of company discards a form's edits", async () => {
  const { server, device } = await openAppWithNoticeFromOtherCompany();
  await pressControl("tab", "Sites");
  await pressControl("radio", "Clients");
  await pressButton("Add client");
  await fillField("Client name", "Vita d.o.o.");

  await tapLastPush(server, device);
  await pressButton("Discard");

  expect(await screen.findByText("Verified on site by GPS")).toBeOnTheScreen();
});

test.each([
  ["an invalid shiftId", { shiftId: "42" }],
  ["an unknown company", { companyId: randomUUID() }],
  ["a kind that is for another role", { kind: "late_clock_in" }],
])(
  "stays on the current screen for a message with %s",
  async (_description, overrides) => {
    const server = await createTestServer();
    const { cleaner, company, shift } = await createCurrentShift(server);
    const device = await openAppWithPush(server, cleaner);

    act(() =>
      device.push.tapMessage({
        kind: "shift_assigned",
        companyId: company.id,
        shiftId: shift.id,
        ...overrides,
      }),
    );

    expect(screen.getByRole("tab", { name: "Schedule" })).toBeSelected();
  },
);

describe("with a sheet open", () => {
  async function tapPushOverSheet() {
    const server = await createTestServer();
    const { owner, cleaner, site } = await createStaffedCompany(server);
    const device = await openAppWithPush(server, cleaner);
    await pressControl("tab", "Settings");
    await pressButton(/^Language/);
    await screen.findByText("Hrvatski");
    await createTestShift(owner, site, [cleaner]);
    await tapLastPush(server, device);
    await screen.findByRole("button", { name: "Directions" });
  }

  test("hides the sheet while the message's screen is open", async () => {
    await tapPushOverSheet();

    await waitFor(() =>
      expect(screen.queryAllByText("Hrvatski").length).toBe(0),
    );
  });

  test("shows the sheet again on return to its screen", async () => {
    await tapPushOverSheet();

    await pressButton("Back");

    expect(await screen.findByText("Hrvatski")).toBeOnTheScreen();
  });
});
