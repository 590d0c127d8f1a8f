import * as Linking from "expo-linking";

export const nativeLinks: Links = {
  subscribe(onLink) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) {
      onLink(launchUrl);
    }
    const subscription = Linking.addEventListener("url", ({ url }) => onLink(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
};
