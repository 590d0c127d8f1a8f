import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestDamageReport } from "../support/damage-reports";
import { listFinishEmails } from "../support/emails";
import {
  createTestDevice,
  createTestServer,
  launchApp,
  openApp,
  restartApp,
  resumeApp,
  setAirplaneMode,
} from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import {
  openAppWithPush,
  PUSH_TOKEN,
  waitForPushTokens,
} from "../support/mobile/push";
import { createCompletedVisit } from "../support/portal";

async function openPortalWithPush() {
  const server = await createTestServer();
  const scenario = await createCompletedVisit(server);
  return {
    ...scenario,
    server,
    device: await openAppWithPush(server, scenario.contact),
  };
}

async function openPortalWithAccess(access) {
  const server = await createTestServer();
  const { contact } = await createCompletedVisit(server);
  const device = await createTestDevice(server, contact);
  device.push.access.set(access);
  device.push.token.set(PUSH_TOKEN);
  launchApp(device);
  return { server, device };
}

async function openAndCloseVisit() {
  await pressButton(/Cleaned today/);
  await screen.findByText("Verified on site by GPS");
  await pressButton("Back");
}

async function signOut() {
  await pressControl("tab", "Settings");
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByText("Sign in or get started");
}

describe("push token", () => {
  test("is replaced when it changes", async () => {
    const { server, device } = await openPortalWithPush();

    act(() => device.push.token.set("ExponentPushToken[rotated]"));

    await waitForPushTokens(server, ["ExponentPushToken[rotated]"]);
  });

  test("is registered after the push service failed once", async () => {
    const { server, device } = await openPortalWithAccess("granted");

    const getToken = jest
      .spyOn(device.push, "getToken")
      .mockRejectedValueOnce(new Error("Network request failed"));

    await waitForPushTokens(server, [PUSH_TOKEN]);
    expect(getToken).toHaveBeenCalledTimes(2);
  });

  test("is removed with the permission, so that a notice goes by email", async () => {
    const { server, device, client } = await openPortalWithPush();

    device.push.access.set("blocked");
    resumeApp();

    await waitForPushTokens(server, []);
    expect(await listFinishEmails(server, client)).toHaveLength(1);
  });

  test("is removed from the server and the system at sign-out", async () => {
    const { server, device } = await openPortalWithPush();
    const unregister = jest.spyOn(device.push, "unregister");

    await signOut();

    await waitForPushTokens(server, []);
    expect(unregister).toHaveBeenCalled();
  });

  test("is removed on reconnection after an offline sign-out and a restart", async () => {
    const { server, device } = await openPortalWithPush();
    setAirplaneMode(device, true);
    await signOut();
    restartApp(device);
    await screen.findByText("Sign in or get started");

    setAirplaneMode(device, false);

    await waitForPushTokens(server, []);
  });
});

test("refreshes the screen when a message arrives", async () => {
  const { server, device, cleaner, shift } = await openPortalWithPush();
  await screen.findByText("Cleaned today at 08:00");
  await createTestDamageReport(server, cleaner, shift);

  act(() => device.push.receiveMessage());

  expect(await screen.findByText(/1 damage report/)).toBeOnTheScreen();
});

describe("permission prompt", () => {
  test("does not appear at sign-in", async () => {
    const { device } = await openPortalWithAccess("undetermined");

    await screen.findByText("Cleaned today at 08:00");

    expect(screen.queryByText("Stay up to date")).not.toBeOnTheScreen();
    expect(device.push.access.get()).toBe("undetermined");
  });

  test("registers the phone when accepted after a visit", async () => {
    const { server } = await openPortalWithAccess("undetermined");
    await openAndCloseVisit();

    await pressButton("Turn on notifications");

    await waitForPushTokens(server, [PUSH_TOKEN]);
  });

  test("does not appear again once declined", async () => {
    const { device } = await openPortalWithAccess("undetermined");
    await openAndCloseVisit();
    await pressButton("Not now");

    restartApp(device);
    await openAndCloseVisit();

    expect(screen.queryByText("Stay up to date")).not.toBeOnTheScreen();
  });
});

describe("settings", () => {
  test("link to the phone's settings while the permission is blocked", async () => {
    const { device } = await openPortalWithAccess("blocked");
    await pressControl("tab", "Settings");

    await pressButton("Open phone settings");

    expect(device.links.openedUrl.get()).toBe("app-settings:");
  });

  test("save a client's switch among the client preferences", async () => {
    const { contact } = await openPortalWithPush();
    await pressControl("tab", "Settings");

    await pressControl("switch", "Damage reports");

    await waitFor(async () =>
      expect(
        await contact.get("/v1/me/notification-preferences"),
      ).toMatchObject({
        client: { damage_reported: false },
        member: { damage_reported: true },
      }),
    );
  });

  test("turn a switch back when saving fails", async () => {
    const { device } = await openPortalWithPush();
    await pressControl("tab", "Settings");
    await screen.findByRole("switch", { name: "Damage reports" });
    setAirplaneMode(device, true);

    await pressControl("switch", "Damage reports");

    await screen.findByText(/No answer from the server/);
    expect(
      await screen.findByRole("switch", {
        name: "Damage reports",
        checked: true,
      }),
    ).toBeOnTheScreen();
  });

  test("offer a cleaner only the kinds about their shifts", async () => {
    const server = await createTestServer();
    await openApp(server, (await createCompletedVisit(server)).cleaner);

    await pressControl("tab", "Settings");

    expect(
      await screen.findByRole("switch", { name: "My new shifts" }),
    ).toBeChecked();
    expect(screen.queryByText("Late clock-ins")).not.toBeOnTheScreen();
  });
});
