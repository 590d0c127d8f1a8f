import { screen } from "@testing-library/react-native";
import { createTestDamageReport } from "../support/damage-reports";
import { createTestServer, setAirplaneMode } from "../support/mobile/app";
import { pressButton } from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { waitForSharedFile } from "../support/mobile/reports";
import { createCurrentShift } from "../support/scenarios";

async function openDamageList({ status = "open", ...overrides } = {}) {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const report = await createTestDamageReport(
    server,
    cleaner,
    shift,
    overrides,
  );
  await owner.patch(`/damage-reports/${report.id}`, { status });
  return openMoreMenuItem(server, owner, "Damage reports");
}

test("lists a report with its site, time and position", async () => {
  await openDamageList();

  expect(
    await screen.findByRole("button", { name: /Cracked glass panel/ }),
  ).toHaveTextContent(/Lumen Offices · Today, 06:00.*52.5200, 13.4050/);
});

test("says that a report without a fix has no position", async () => {
  await openDamageList({ position: null });

  await pressButton(/Cracked glass panel/);

  await screen.findByText("Ana Horvat");
  expect(screen.getByText("No GPS position")).toBeOnTheScreen();
});

test("takes a resolved report off the open list", async () => {
  await openDamageList();
  await pressButton(/Cracked glass panel/);

  await pressButton("Mark as resolved");
  await screen.findByText("Resolved");
  await pressButton("Back");

  expect(await screen.findByText("No open damage")).toBeOnTheScreen();
});

test("reopens a resolved report", async () => {
  await openDamageList({ status: "resolved" });
  await pressButton("Resolved 1");
  await pressButton(/Cracked glass panel/);

  await pressButton("Reopen");

  expect(await screen.findByText("Open")).toBeOnTheScreen();
});

test("says that it is offline instead of listing open reports as resolved", async () => {
  const device = await openDamageList();
  await screen.findByText("Cracked glass panel");
  setAirplaneMode(device, true);

  await pressButton("Resolved 0");

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
  expect(screen.queryByText(/Only saved data/)).not.toBeOnTheScreen();
});

test("shares a report as a PDF", async () => {
  const device = await openDamageList();
  await pressButton(/Cracked glass panel/);

  await pressButton("Share as PDF");

  expect((await waitForSharedFile(device)).mimeType).toBe("application/pdf");
});
