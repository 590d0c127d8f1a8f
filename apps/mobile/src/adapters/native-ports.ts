import { randomUUID } from "expo-crypto";

export function createNativePorts(apiUrl: string): Ports {
  return {
    http: { apiUrl: apiUrl.replace(/\/+$/, ""), fetch: (url, init) => fetch(url, init) },
    clock: { now: () => new Date() },
    generateId: randomUUID,
    storage: nativeStorage,
    secureStorage: nativeSecureStorage,
    connectivity: nativeConnectivity,
    getDeviceLocale: getNativeDeviceLocale,
    links: nativeLinks,
    haptics: nativeHaptics,
    location: nativeLocation,
    SiteMap: NativeSiteMap,
    DateTimePicker: NativeDateTimePicker,
  };
}
