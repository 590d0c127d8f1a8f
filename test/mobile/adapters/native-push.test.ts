import { nativePush } from "@tidyshift/mobile/src/adapters/native-push";
import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig = { extra: { eas: { projectId: "project-id" } } };
});

test.each([
  [
    { status: "undetermined", granted: false, canAskAgain: true },
    "undetermined",
  ],
  [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
])("maps the permission %j to %s", async (permission, expectedAccess) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativePush.getAccess()).toBe(expectedAccess);
});

test("has created the channel, on Android only, when it prompts", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    );
    return { granted: true };
  });

  await nativePush.requestAccess();

  expect(channelIds).toEqual(Platform.OS === "android" ? ["default"] : []);
});

test("gets the token of the configured project", async () => {
  Notifications.getExpoPushTokenAsync.mockResolvedValue({
    type: "expo",
    data: "ExponentPushToken[abc]",
  });

  expect(await nativePush.getToken()).toBe("ExponentPushToken[abc]");
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({
    projectId: "project-id",
  });
});

test("has no token in a build without a project id", async () => {
  Constants.expoConfig = { extra: { eas: {} } };

  expect(await nativePush.getToken()).toBeNull();
});

test("rejects when the push service is unreachable", async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue({
    code: "ERR_NOTIFICATIONS_NETWORK_ERROR",
  });

  await expect(nativePush.getToken()).rejects.toMatchObject({
    code: "ERR_NOTIFICATIONS_NETWORK_ERROR",
  });
});

test("does not report a repeated device token as a change", () => {
  const onTokenChange = jest.fn();
  nativePush.subscribe({ onTokenChange });
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  for (const data of ["first", "first", "second"]) {
    emitToken({ type: Platform.OS, data });
  }

  expect(onTokenChange).toHaveBeenCalledTimes(2);
});

test("shows a message in the foreground while subscribed", async () => {
  nativePush.subscribe({});

  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("shows no message in the foreground after unsubscribing", () => {
  const unsubscribe = nativePush.subscribe({});

  unsubscribe();

  expect(Notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
});

test.each([
  [
    {
      notification: {
        request: { content: { data: { kind: "shift_assigned" } } },
      },
    },
    { kind: "shift_assigned" },
  ],
  [null, undefined],
])(
  "reads the tapped data from the last response %j",
  (response, expectedData) => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    expect(nativePush.getTappedData()).toEqual(expectedData);
  },
);

test("removes the delivered messages even if unregistering fails", async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue({
    code: "E_UNREGISTER_FOR_NOTIFICATIONS_FAILED",
  });

  await nativePush.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
