/** Everything that an entry point hands to the app. */
export interface Ports {
  http: Http;
  clock: { now: () => Date };
  generateId: () => string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  getDeviceLocale: () => DeviceLocale;
  links: Links;
  haptics: Haptics;
  location: LocationProvider;
  SiteMap: ComponentType<SiteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, "App");
}
