import type { Street } from "./addresses.repository";

const FRENCH_STREET =
  /^(rue|avenue|boulevard|place|chemin|impasse|allée|route|quai|cours) /i;
const ENGLISH_STREET =
  / (street|st|road|rd|avenue|ave|lane|ln|drive|dr|way|close|court|ct|place|square|terrace|crescent|boulevard|blvd)( [nsew]{1,2})?$/i;

/** The data names no country, so the language of the street type decides whether the number comes first. */
export function formatAddressLabel(street: Street, houseNumber = ""): string {
  const isNumberFirst =
    FRENCH_STREET.test(street.name) || ENGLISH_STREET.test(street.name);
  const streetLine = isNumberFirst
    ? `${houseNumber} ${street.name}`
    : `${street.name} ${houseNumber}`;
  const cityLine = `${street.postcode} ${street.cityName}`;
  // Without a postcode, only the region distinguishes cities of the same name.
  const region = street.postcode === "" ? street.region : "";
  return [streetLine.trim(), cityLine.trim(), region]
    .filter((line) => line !== "")
    .join(", ");
}
