import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { Links } from "../ports/links";

export const nativeLinks: Links = {
  subscribe(onLink) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) {
      onLink(launchUrl);
    }
    const subscription = Linking.addEventListener("url", ({ url }) =>
      onLink(url),
    );
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
  openLocationSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
