import type { GeocodeResult } from "@tidyshift/domain/schemas/geocoding";

export interface Geocoder {
  geocode: (address: string) => Promise<GeocodeResult>;
}
