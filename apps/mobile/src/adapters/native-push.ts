import { PUSH_CHANNEL_ID } from "@tidyshift/domain/schemas/notifications";
import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import type { Push } from "../ports/push";
import { toPermissionState } from "./permission-state";

const appConfigExtraSchema = z.object({
  eas: z.object({ projectId: z.string().min(1) }),
});

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent message.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android 13 prompts for the permission only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: "Tidyshift",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const nativePush: Push = {
  getAccess: async () =>
    toPermissionState(await Notifications.getPermissionsAsync()),

  async requestAccess() {
    await createAndroidChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    const projectId = appConfigExtraSchema.safeParse(
      Constants.expoConfig?.extra,
    ).data?.eas.projectId;
    if (projectId === undefined) {
      return null;
    }
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
  },

  subscribe({ onMessage, onTap, onTokenChange }) {
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
    let lastDeviceToken: unknown;
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onMessage),
      Notifications.addNotificationResponseReceivedListener(onTap),
      // The library also emits this event for each getToken, so reporting an unchanged token would loop.
      Notifications.addPushTokenListener((deviceToken) => {
        if (deviceToken.data !== lastDeviceToken) {
          lastDeviceToken = deviceToken.data;
          onTokenChange();
        }
      }),
    ];
    return () => {
      Notifications.setNotificationHandler(null);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  getTappedData: () =>
    Notifications.getLastNotificationResponse()?.notification.request.content
      .data,

  clearTappedData: Notifications.clearLastNotificationResponse,

  async unregister() {
    // Android rejects the unregistration while offline, and in a build without Firebase.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
