import * as Location from "expo-location";
import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from "../ports/location";
import { toPermissionState } from "./permission-state";

const WATCH_INTERVAL_MILLISECONDS = 5000;

function toLocationFix({
  coords,
  timestamp,
  mocked,
}: Location.LocationObject): LocationFix {
  return {
    position: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
      mocked,
    },
    measuredAt: new Date(timestamp),
  };
}

async function toLocationAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // With location services off, iOS reports every app's permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) {
    return "services_off";
  }
  const isApproximate =
    permission.ios?.accuracy === "reduced" ||
    permission.android?.accuracy === "coarse";
  return permission.granted && isApproximate
    ? "approximate"
    : toPermissionState(permission);
}

export const nativeLocation: LocationProvider = {
  getAccess: async () =>
    toLocationAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () =>
    toLocationAccess(await Location.requestForegroundPermissionsAsync()),
  getFix: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toLocationFix, () => null),
  watchFixes(onFix) {
    const options = {
      accuracy: Location.Accuracy.High,
      timeInterval: WATCH_INTERVAL_MILLISECONDS,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    };
    // The watch fails if access was withdrawn since it was checked. The next check reports that.
    const subscription = Location.watchPositionAsync(options, (location) =>
      onFix(toLocationFix(location)),
    ).catch(() => null);
    return () =>
      void subscription.then((activeSubscription) =>
        activeSubscription?.remove(),
      );
  },
};
