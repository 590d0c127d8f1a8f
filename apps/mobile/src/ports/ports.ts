import { createContext, type ComponentType } from "react";
import { useRequiredContext } from "../useRequiredContext";
import type { DateTimePickerProps } from "./date-time-picker";
import type { DeviceLocale } from "./device-locale";
import type { Documents } from "./documents";
import type { Haptics } from "./haptics";
import type { Connectivity, Http } from "./http";
import type { LineGraphProps } from "./line-graph";
import type { Links } from "./links";
import type { LocationProvider } from "./location";
import type { Camera, PhotoDirectory, PhotoLibrary } from "./photos";
import type { Push } from "./push";
import type { SiteMapProps } from "./site-map";
import type { KeyValueStorage, SecureStorage } from "./storage";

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
  camera: Camera;
  photoLibrary: PhotoLibrary;
  /** Photos that the server does not have yet. They are never deleted by the system. */
  queuedPhotos: PhotoDirectory;
  /** Copies of photos, which can be deleted at any time. */
  cachedPhotos: PhotoDirectory;
  documents: Documents;
  push: Push;
  LineGraph: ComponentType<LineGraphProps>;
  SiteMap: ComponentType<SiteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, "App");
}
