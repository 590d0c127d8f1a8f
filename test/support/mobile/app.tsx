import { focusManager } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { createFakeDevice } from "@tidyshift/fakes/mobile/fake-device";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { App } from "@tidyshift/mobile/src/App";
import { saveTokens } from "@tidyshift/mobile/src/auth/token-storage";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { toast } from "sonner-native";
import { SITE_COORDINATES } from "../scenarios";
import { createSessionTokens } from "../sessions";

const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const runningServers = [];

afterEach(async () => {
  toast.dismiss();
  await Promise.all(runningServers.splice(0).map((server) => server.close()));
});

/** Starts the real server on an empty database for the current test. */
export async function createTestServer(overrideDependencies) {
  const server = await globalThis.startTestServer(overrideDependencies);
  runningServers.push(server);
  return server;
}

/** A fake phone 60 m from the test site, on the server's clock. It is signed in as `user`, if given. */
export async function createTestDevice(server, user, options) {
  const device = createFakeDevice({
    http: { apiUrl: server.url, fetch: server.fetch },
    clock: server.clock,
    ...options,
  });
  device.location.position.set(
    offsetPosition(SITE_COORDINATES, { northMeters: 60 }),
  );
  if (user) {
    await saveTokens(device, await createSessionTokens(server, user.email));
  }
  return device;
}

export function launchApp(device) {
  render(
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <App ports={device} />
    </SafeAreaInsetsContext>,
  );
}

/** Launches the whole app on a new fake phone and returns the phone. */
export async function openApp(server, user, options) {
  const device = await createTestDevice(server, user, options);
  launchApp(device);
  return device;
}

/** Only what the app has written to the phone's storage survives. */
export function restartApp(device) {
  screen.unmount();
  launchApp(device);
}

/** Sends the app to the background and back. */
export function resumeApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

export function setAirplaneMode(device, isEnabled) {
  act(() => device.isOnline.set(!isEnabled));
}

/** The read cache is saved up to a second after a response. */
export async function waitForSavedText(device, text) {
  await waitFor(() =>
    expect([...device.storage.items.values()].join()).toContain(text),
  );
}
