import type { DeviceLocale } from "@tidyshift/mobile/src/ports/device-locale";
import type { Http } from "@tidyshift/mobile/src/ports/http";
import type { Ports } from "@tidyshift/mobile/src/ports/ports";
import type { KeyValueStorage } from "@tidyshift/mobile/src/ports/storage";
import { createFakeLinks, type FakeLinks } from "./fake-links";
import { createFakeLocation, type FakeLocation } from "./fake-location";
import { createFakeSecureStorage, createFakeStorage } from "./fake-storage";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeSiteMap } from "./FakeSiteMap";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";

/** Stand-ins for every port of the app, with the controls that tests and the dev panel use. */
export interface FakeDevice extends Ports {
  /** False is airplane mode: requests fail and the app is told that it is offline. */
  isOnline: ObservableValue<boolean>;
  location: FakeLocation;
  links: FakeLinks;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  documents: FakeDocuments;
}

interface FakeDeviceOptions {
  http: Http;
  clock?: Ports["clock"];
  storage?: KeyValueStorage;
  deviceLocale?: Partial<DeviceLocale>;
  loadSamplePhoto?: LoadSamplePhoto;
}

export function createFakeDevice({
  http,
  clock = { now: () => new Date() },
  storage = createFakeStorage(),
  deviceLocale,
  loadSamplePhoto = loadPlainPhoto,
}: FakeDeviceOptions): FakeDevice {
  const isOnline = createObservableValue(true);
  return {
    isOnline,
    http: {
      apiUrl: http.apiUrl,
      fetch: (url, init) =>
        isOnline.get()
          ? http.fetch(url, init)
          : Promise.reject(new TypeError("Network request failed")),
    },
    clock,
    generateId: () => crypto.randomUUID(),
    storage,
    secureStorage: createFakeSecureStorage(storage),
    connectivity: { subscribe: isOnline.subscribe },
    getDeviceLocale: () => ({
      languageTags: ["en-GB"],
      country: "HR",
      currency: "EUR",
      timezone: "Europe/Zagreb",
      uses24HourClock: true,
      ...deviceLocale,
    }),
    links: createFakeLinks(),
    haptics: { play: () => undefined },
    location: createFakeLocation(clock),
    camera: createFakeCamera(loadSamplePhoto),
    photoLibrary: createFakePhotoLibrary(loadSamplePhoto),
    queuedPhotos: createFakePhotoDirectory(storage, "files.queuedPhotos"),
    cachedPhotos: createFakePhotoDirectory(createFakeStorage(), "files.cachedPhotos"),
    documents: createFakeDocuments(),
    SiteMap: FakeSiteMap,
    DateTimePicker: FakeDateTimePicker,
  };
}
