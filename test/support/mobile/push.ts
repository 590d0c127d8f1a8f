import { act, waitFor } from "@testing-library/react-native";
import { listPushMessages } from "../push";
import { createTestDevice, launchApp } from "./app";

export const PUSH_TOKEN = "ExponentPushToken[test-phone]";

/** Waits until the server holds exactly `expectedTokens`. */
export async function waitForPushTokens(server, expectedTokens) {
  await waitFor(async () => {
    const rows = await server.database
      .selectFrom("pushDevice")
      .select("pushToken")
      .execute();
    expect(rows.map(({ pushToken }) => pushToken)).toEqual(expectedTokens);
  });
}

/** Launches the app on a phone that has PUSH_TOKEN, and waits until it is registered. */
export async function openAppWithPush(server, user) {
  const device = await createTestDevice(server, user);
  device.push.token.set(PUSH_TOKEN);
  launchApp(device);
  await waitForPushTokens(server, [PUSH_TOKEN]);
  return device;
}

export async function tapLastPush(server, device) {
  const messages = await listPushMessages(server, PUSH_TOKEN);
  act(() => device.push.tapMessage(messages.at(-1).data));
}
