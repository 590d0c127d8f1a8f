import type { DeviceLocale } from "@tidyshift/mobile/src/ports/device-locale";
import type { Fetch, Http } from "@tidyshift/mobile/src/ports/http";
import type { Ports } from "@tidyshift/mobile/src/ports/ports";
import type { KeyValueStorage } from "@tidyshift/mobile/src/ports/storage";
import { createFakeCamera, type FakeCamera } from "./fake-camera";
import { createFakeDocuments, type FakeDocuments } from "./fake-documents";
import { createFakeLinks, type FakeLinks } from "./fake-links";
import { createFakeLocation, type FakeLocation } from "./fake-location";
import { createFakePhotoDirectory } from "./fake-photo-directory";
import {
  createFakePhotoLibrary,
  type FakePhotoLibrary,
} from "./fake-photo-library";
import { createFakePush, type FakePush } from "./fake-push";
import { createFakeSecureStorage, createFakeStorage } from "./fake-storage";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeLineGraph } from "./FakeLineGraph";
import { FakeSiteMap } from "./FakeSiteMap";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";
import { loadPlainPhoto, type LoadSamplePhoto } from "./sample-photos";

/** Stand-ins for every port of the app, with the controls that tests and the dev panel use. */
export interface FakeDevice extends Ports {
  /** False is airplane mode: requests fail and the app is told that it is offline. */
  isOnline: ObservableValue<boolean>;
  /** While true, requests reach the server but their responses do not reach the app. */
  isResponseLost: ObservableValue<boolean>;
  location: FakeLocation;
  links: FakeLinks;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  documents: FakeDocuments;
  push: FakePush;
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
  const isResponseLost = createObservableValue(false);

  const fetchOverFakeNetwork: Fetch = async (url, init) => {
    const response = isOnline.get() ? await http.fetch(url, init) : null;
    if (response === null || isResponseLost.get()) {
      throw new TypeError("Network request failed");
    }
    return response;
  };

  return {
    isOnline,
    isResponseLost,
    http: { apiUrl: http.apiUrl, fetch: fetchOverFakeNetwork },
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
    cachedPhotos: createFakePhotoDirectory(
      createFakeStorage(),
      "files.cachedPhotos",
    ),
    documents: createFakeDocuments(),
    push: createFakePush(),
    LineGraph: FakeLineGraph,
    SiteMap: FakeSiteMap,
    DateTimePicker: FakeDateTimePicker,
  };
}
