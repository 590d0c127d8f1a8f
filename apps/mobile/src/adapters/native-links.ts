import * as Linking from "expo-linking";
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
};
