import { randomUUID } from "expo-crypto";
import type { Ports } from "../ports/ports";
import { nativeCamera } from "./native-camera";
import { nativeConnectivity } from "./native-connectivity";
import { getNativeDeviceLocale } from "./native-device-locale";
import { nativeDocuments } from "./native-documents";
import { nativeFetch } from "./native-fetch";
import { nativeHaptics } from "./native-haptics";
import { nativeLinks } from "./native-links";
import { nativeLocation } from "./native-location";
import { createNativePhotoDirectory } from "./native-photo-directory";
import { nativePhotoLibrary } from "./native-photo-library";
import { nativePush } from "./native-push";
import { nativeSecureStorage, nativeStorage } from "./native-storage";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { NativeLineGraph } from "./NativeLineGraph";
import { NativeSiteMap } from "./NativeSiteMap";

export function createNativePorts(apiUrl: string): Ports {
  return {
    http: {
      apiUrl: apiUrl.replace(/\/+$/, ""),
      fetch: nativeFetch,
    },
    clock: { now: () => new Date() },
    generateId: randomUUID,
    storage: nativeStorage,
    secureStorage: nativeSecureStorage,
    connectivity: nativeConnectivity,
    getDeviceLocale: getNativeDeviceLocale,
    links: nativeLinks,
    haptics: nativeHaptics,
    location: nativeLocation,
    camera: nativeCamera,
    photoLibrary: nativePhotoLibrary,
    queuedPhotos: createNativePhotoDirectory("document", "queued-photos"),
    cachedPhotos: createNativePhotoDirectory("cache", "photos"),
    documents: nativeDocuments,
    push: nativePush,
    LineGraph: NativeLineGraph,
    SiteMap: NativeSiteMap,
    DateTimePicker: NativeDateTimePicker,
  };
}
