import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestDevice,
  createTestServer,
  launchApp,
  openApp,
  restartApp,
  waitForSavedText,
} from "../support/mobile/app";
import { pressButton } from "../support/mobile/interactions";
import { createTestCompany } from "../support/scenarios";

async function createOwnerDevice(options) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  return {
    server,
    owner,
    device: await createTestDevice(server, owner, options),
  };
}

function withUnreachableServer(device) {
  return {
    ...device,
    http: {
      ...device.http,
      fetch: () => Promise.reject(new TypeError("Network request failed")),
    },
  };
}

function findOwnerTab() {
  return screen.findByRole("tab", { name: "Team" });
}

test("refreshes an expired access token", async () => {
  const { server, device } = await createOwnerDevice();
  server.clock.advanceSeconds(3600);

  launchApp(device);

  expect(await findOwnerTab()).toBeOnTheScreen();
});

test("returns to Sign in when the refresh token has expired", async () => {
  const { server, device } = await createOwnerDevice();
  server.clock.advanceSeconds(91 * 24 * 3600);

  launchApp(device);

  expect(await screen.findByText("Sign in or get started")).toBeOnTheScreen();
});

test("keeps the cached sign-in while the server is unreachable", async () => {
  const { device } = await createOwnerDevice();
  launchApp(device);
  await waitForSavedText(device, "Blistavo");

  restartApp(withUnreachableServer(device));

  expect(
    await screen.findByText("Can't reach sign-in, retry"),
  ).toBeOnTheScreen();
  expect(await findOwnerTab()).toBeOnTheScreen();
});

test("offers a retry when the server is unreachable and nothing is cached", async () => {
  const { device } = await createOwnerDevice();

  launchApp(withUnreachableServer(device));

  expect(
    await screen.findByText("Can't reach sign-in, retry"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("ignores tokens that outlived an uninstall", async () => {
  const { device } = await createOwnerDevice();
  device.storage.removeItem("hasSignedIn");

  launchApp(device);

  expect(await screen.findByText("Sign in or get started")).toBeOnTheScreen();
});

test("stays signed in after a keychain read fails once", async () => {
  const { device } = await createOwnerDevice();
  jest
    .spyOn(device.secureStorage, "getItem")
    .mockRejectedValueOnce(new Error("The keychain is locked"));
  launchApp(device);

  await pressButton("Try again");

  expect(await findOwnerTab()).toBeOnTheScreen();
});

test("tells the server the app's language", async () => {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);

  await openApp(server, owner, { deviceLocale: { languageTags: ["de-AT"] } });

  await waitFor(async () =>
    expect(await owner.get("/v1/me")).toMatchObject({ language: "de" }),
  );
});
