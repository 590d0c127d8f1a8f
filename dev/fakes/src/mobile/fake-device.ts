/** Stand-ins for every port of the app, with the controls that tests and the dev panel use. */
export interface FakeDevice extends Ports {
  /** False is airplane mode: requests fail and the app is told that it is offline. */
  isOnline: ObservableValue<boolean>;
  location: FakeLocation;
  links: FakeLinks;
}

interface FakeDeviceOptions {
  http: Http;
  clock?: Ports["clock"];
  storage?: KeyValueStorage;
  deviceLocale?: Partial<DeviceLocale>;
}

export function createFakeDevice({ http, clock = { now: () => new Date() }, storage = createFakeStorage(), deviceLocale }: FakeDeviceOptions): FakeDevice {
  const isOnline = createObservableValue(true);
  return {
    isOnline,
    http: { apiUrl: http.apiUrl, fetch: (url, init) => (isOnline.get() ? http.fetch(url, init) : Promise.reject(new TypeError("Network request failed"))) },
    clock,
    generateId: () => crypto.randomUUID(),
    storage,
    secureStorage: createFakeSecureStorage(storage),
    connectivity: { subscribe: isOnline.subscribe },
    getDeviceLocale: () => ({ languageTags: ["en-GB"], country: "HR", currency: "EUR", timezone: "Europe/Zagreb", uses24HourClock: true, ...deviceLocale }),
    links: createFakeLinks(),
    haptics: { play: () => undefined },
    location: createFakeLocation(clock),
    SiteMap: FakeSiteMap,
    DateTimePicker: FakeDateTimePicker,
  };
}
