import { createHash } from "node:crypto";
import type {
  AddressCity,
  AddressCityKey,
  AddressHouse,
  AddressStreet,
} from "../../../db/schema.generated";
import { listStoredNumberKeys } from "../text/house-numbers";
import { listCityKeys, listPostcodeKeys } from "../text/localities";
import { parseStreetName } from "../text/street-names";
import { buildKey } from "../text/words";
import type { AddressRecord } from "./address-record";

export interface AddressRows {
  cities: AddressCity[];
  cityKeys: AddressCityKey[];
  streets: AddressStreet[];
  houses: Omit<AddressHouse, "importId">[];
}

/** Equal values give the same UUID in every batch and import, so no id has to be looked up. */
function deriveId(...values: string[]): string {
  const hash = createHash("sha256").update(values.join("\n"));
  return hash.digest("hex").slice(0, 32);
}

/** Returns the city's id. */
function addCity(rows: AddressRows, record: AddressRecord): string {
  const { city: name, district, region, postcode } = record;
  const cityId = deriveId(
    ...[name || postcode, district, region].map(buildKey),
  );
  rows.cities.push({ id: cityId, name, district, region });
  for (const key of [...listCityKeys(name), ...listPostcodeKeys(postcode)]) {
    rows.cityKeys.push({ key, cityId });
  }
  return cityId;
}

/** Returns the street's id. */
function addStreet(
  rows: AddressRows,
  { street: name, postcode }: AddressRecord,
  cityId: string,
): string {
  const { fullKey, nameKey, searchText } = parseStreetName(name);
  const id = deriveId(cityId, fullKey, buildKey(postcode));
  rows.streets.push({ id, cityId, name, postcode, nameKey, searchText });
  return id;
}

/** The result can repeat a row, for example a city once per postcode. */
export function buildAddressRows(records: AddressRecord[]): AddressRows {
  const rows: AddressRows = {
    cities: [],
    cityKeys: [],
    streets: [],
    houses: [],
  };
  const cityIds = new Map<string, string>();
  const streetIds = new Map<string, string>();

  for (const record of records) {
    const { number, street, postcode, city, district, region, lat, lng } =
      record;
    const cityText = [postcode, city, district, region].join("\n");
    const cityId = cityIds.get(cityText) ?? addCity(rows, record);
    cityIds.set(cityText, cityId);

    const streetText = `${street}\n${cityText}`;
    const streetId =
      streetIds.get(streetText) ?? addStreet(rows, record, cityId);
    streetIds.set(streetText, streetId);

    for (const numberKey of listStoredNumberKeys(number)) {
      rows.houses.push({ streetId, number, numberKey, lat, lng });
    }
  }
  return rows;
}
