import { addEventListener } from "@react-native-community/netinfo";
import { nativeConnectivity } from "@tidyshift/mobile/src/adapters/native-connectivity";
import { getNativeDeviceLocale } from "@tidyshift/mobile/src/adapters/native-device-locale";
import { nativeHaptics } from "@tidyshift/mobile/src/adapters/native-haptics";
import { nativeLinks } from "@tidyshift/mobile/src/adapters/native-links";
import { nativeSecureStorage } from "@tidyshift/mobile/src/adapters/native-storage";
import { notificationAsync } from "expo-haptics";
import { setItemAsync } from "expo-secure-store";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
}));
jest.mock("expo-sqlite/kv-store", () => ({}));
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn().mockRejectedValue(new Error("No vibrator")),
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => "tidyshift://invite/CODE",
  addEventListener: jest.fn(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "de-CH", regionCode: "CH", currencyCode: "CHF" },
    { languageTag: "en-US" },
  ],
  getCalendars: () => [{ timeZone: "Europe/Zurich", uses24hourClock: null }],
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as online: %s", (isConnected, expected) => {
  const onChange = jest.fn();
  addEventListener.mockImplementation((listener) => listener({ isConnected }));

  nativeConnectivity.subscribe(onChange);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test("takes the region from the phone's first locale", () => {
  expect(getNativeDeviceLocale()).toEqual({
    languageTags: ["de-CH", "en-US"],
    country: "CH",
    currency: "CHF",
    timezone: "Europe/Zurich",
    uses24HourClock: true,
  });
});

test("keeps tokens out of backups that move to another phone", async () => {
  await nativeSecureStorage.setItem("tokens", "value");

  expect(setItemAsync).toHaveBeenCalledWith("tokens", "value", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test("plays a haptic without failing on a phone that has none", () => {
  nativeHaptics.play("warning");

  expect(notificationAsync).toHaveBeenCalledWith("warning");
});

test("reports the link that launched the app", () => {
  const onLink = jest.fn();

  nativeLinks.subscribe(onLink);

  expect(onLink).toHaveBeenCalledWith("tidyshift://invite/CODE");
});
