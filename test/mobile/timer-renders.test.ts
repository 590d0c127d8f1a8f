import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestServer,
  createTestDevice,
  launchApp,
  setAirplaneMode,
  waitForSavedText,
} from "../support/mobile/app";
import { openShiftDetail } from "../support/mobile/cleaner";
import { createOpenEntry } from "../support/time-entries";

/** Offline, so that no response renders anything during the tick. */
async function openRunningShiftOffline() {
  const server = await createTestServer();
  const { cleaner } = await createOpenEntry(server);
  const device = await createTestDevice(server, cleaner);
  launchApp(device);
  await waitForSavedText(device, "in_progress");
  setAirplaneMode(device, true);
  await openShiftDetail();
  await screen.findByRole("button", { name: "Clock out", disabled: false });
  return server;
}

function listNativeElements() {
  return screen.root.findAll(({ type }) => typeof type === "string");
}

// An element gets a new props object exactly when the component that returns it renders.
test("renders only the timers when a second passes", async () => {
  const server = await openRunningShiftOffline();
  const previousProps = new Set(listNativeElements().map(({ props }) => props));

  server.clock.advanceSeconds(1);
  await waitFor(() =>
    expect(
      screen.queryAllByText("0:00:00", { includeHiddenElements: true }).length,
    ).toBe(0),
  );

  const renderedRoles = listNativeElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.role);
  expect(new Set(renderedRoles)).toEqual(new Set(["timer"]));
});
