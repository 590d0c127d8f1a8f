import { screen, waitFor } from "@testing-library/react-native";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { createCurrentShift, SITE_COORDINATES } from "../scenarios";
import {
  createTestDevice,
  createTestServer,
  launchApp,
  setAirplaneMode,
  waitForSavedText,
} from "./app";
import { pressButton } from "./interactions";

/** Opens My Schedule for a cleaner whose shift starts now. A null `distanceMeters` means no GPS signal. */
export async function openCleanerSchedule({
  distanceMeters = 60,
  locationAccess = "granted",
  clockErrorSeconds = 0,
  ...overrides
} = {}) {
  const server = await createTestServer();
  const scenario = await createCurrentShift(server, overrides);
  const device = await createTestDevice(server, scenario.cleaner, {
    clock: { now: () => addSeconds(server.clock.now(), clockErrorSeconds) },
  });
  device.location.access.set(locationAccess);
  device.location.position.set(
    distanceMeters === null
      ? null
      : offsetPosition(SITE_COORDINATES, { northMeters: distanceMeters }),
  );
  launchApp(device);
  await screen.findByText("Lumen Offices");
  return { server, device, ...scenario };
}

export async function clockInOffline(overrides) {
  const scenario = await openCleanerSchedule(overrides);
  await waitForSavedText(scenario.device, "Lumen Offices");
  setAirplaneMode(scenario.device, true);
  await pressButton("Clock in");
  await screen.findByText("No connection. Keep working.");
  return scenario;
}

export function openShiftDetail() {
  return pressButton(/Lumen Offices/);
}

export async function takePhoto() {
  await pressButton("Take photo");
  await pressButton("Shutter");
  await pressButton("Use photo");
}

/** Waits until the server's copy of the shift, as the cleaner sees it, matches `expected`. */
export function expectServerShift({ cleaner, shift }, expected) {
  return waitFor(async () =>
    expect(await cleaner.get(`/shifts/${shift.id}`)).toMatchObject(expected),
  );
}
