import type { Database } from "../db/database";
import { findSureMatch } from "../modules/geocoding/address-match";
import { parseAddressQuery } from "../modules/geocoding/address-query";
import { listSuggestions } from "../modules/geocoding/address-suggestions";
import { listCandidates } from "../modules/geocoding/addresses.repository";
import { buildCountryKeys } from "../modules/geocoding/text/country-names";
import type { Geocoder } from "../ports/geocoder";

/** Geocodes from the server's own address tables. A sure match takes one query. */
export function createAddressGeocoder(database: Database): Geocoder {
  const countryKeys = buildCountryKeys();
  return {
    async geocode(address) {
      const query = parseAddressQuery(address, countryKeys);
      const match = findSureMatch(query, await listCandidates(database, query));
      return {
        match,
        suggestions: match ? [] : await listSuggestions(database, query),
      };
    },
  };
}
