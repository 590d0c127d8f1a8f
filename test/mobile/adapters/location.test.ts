import { focusManager } from "@tanstack/react-query";
import { nativeLocation } from "@tidyshift/mobile/src/adapters/native-location";
import { getCurrentPosition } from "@tidyshift/mobile/src/features/location/current-position";
import * as Location from "expo-location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };
const PHONE_WITHOUT_FIX = {
  clock: { now: () => new Date() },
  location: { getFix: () => new Promise(() => undefined) },
};

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test.each([
  ["granted", { ...GRANTED, ios: { accuracy: "full" } }, true],
  ["approximate", { ...GRANTED, ios: { accuracy: "reduced" } }, true],
  ["approximate", { ...GRANTED, android: { accuracy: "coarse" } }, true],
  ["undetermined", { ...DENIED, status: "undetermined" }, true],
  ["denied", DENIED, true],
  ["blocked", { ...DENIED, canAskAgain: false }, true],
  ["services_off", DENIED, false],
])(
  "reports %s for the permission %j",
  async (expectedAccess, permission, areServicesEnabled) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

    expect(await nativeLocation.getAccess()).toBe(expectedAccess);
  },
);

test("keeps a fix's accuracy, mock flag and time", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 45.8, longitude: 16, accuracy: null },
    timestamp: 1000,
    mocked: true,
  });

  expect(await nativeLocation.getFix()).toEqual({
    position: { lat: 45.8, lng: 16, accuracyMeters: null, mocked: true },
    measuredAt: new Date(1000),
  });
});

test("reports no fix when the phone gives up", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error("Current location is unavailable"),
  );

  expect(await nativeLocation.getFix()).toBeNull();
});

test("removes a watch that is stopped before it has started", async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  nativeLocation.watchFixes(jest.fn())();

  await new Promise(setImmediate);
  expect(subscription.remove).toHaveBeenCalled();
});

test("stops waiting for a fix after 10 seconds", async () => {
  jest.useFakeTimers();
  const position = getCurrentPosition(PHONE_WITHOUT_FIX);

  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});

test("stops waiting for a fix when the app goes to the background", async () => {
  jest.useFakeTimers();
  const position = getCurrentPosition(PHONE_WITHOUT_FIX);

  focusManager.setFocused(false);

  expect(await position).toBeNull();
});
