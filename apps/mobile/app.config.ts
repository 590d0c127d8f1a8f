import type { ExpoConfig } from "expo/config";
import englishPermissions from "../../packages/locales/messages/native/en/permissions.json";

// Expo evaluates this file without a bundler, so it cannot import the TypeScript of the workspace packages.
const LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "hr", "sl"];
const PERMISSION_TEXTS = englishPermissions.ios;
const APPLICATION_ID = "app.tidyshift.mobile";

const environment = process.env as Record<string, string | undefined>;
const appLinkHost = environment.APP_LINK_HOST;

const config: ExpoConfig = {
  name: "Tidyshift",
  slug: "tidyshift",
  scheme: "tidyshift",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: "#0A6B5B",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      `../../packages/locales/messages/native/${language}/permissions.json`,
    ]),
  ),
  extra: { eas: { projectId: environment.EXPO_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    // The path of the Firebase project's google-services.json. Without it Android gets no push token.
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0A6B5B",
    },
    // The saved data includes sites' access notes.
    allowBackup: false,
    intentFilters: appLinkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: {
              scheme: "https",
              host: appLinkHost,
              pathPrefix: "/invite/",
            },
          },
        ]
      : undefined,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/logo-mark.png",
        imageWidth: 160,
        backgroundColor: "#07423A",
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: "./assets/logo-mark.png", color: "#0A6B5B" },
    ],
    // Google Maps crashes without a key. With an invalid one it only leaves the map blank.
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY ?? "unset" },
    ],
  ],
};

export default config;
