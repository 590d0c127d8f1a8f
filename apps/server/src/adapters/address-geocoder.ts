import { checkConnection, type Database } from "../db/database";
import type { Geocoder } from "../ports/geocoder";

export function createAddressGeocoder(database: Database): Geocoder {
  return {
    async geocode() {
      await checkConnection(database);
      return { match: null, suggestions: [] };
    },
  };
}
