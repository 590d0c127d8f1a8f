import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { AddressSuggestion } from "@tidyshift/domain/schemas/geocoding";
import type { Database } from "../../db/database";
import { formatAddressLabel } from "./address-label";
import { MAX_SITE_RADIUS_METERS, selectHouses } from "./address-match";
import type { AddressQuery } from "./address-query";
import {
  listCities,
  listHouses,
  listStreetsByName,
  searchStreetsInCities,
  type City,
  type House,
  type Street,
  type StreetSearch,
} from "./addresses.repository";
import { listCityKeys, listPostcodeKeys } from "./text/localities";
import { buildStreetKeys } from "./text/street-names";
import { excludeUnits } from "./text/units";
import {
  buildKey,
  excludeSpans,
  isNumeric,
  listSpans,
  type Word,
} from "./text/words";

const MAX_SUGGESTION_COUNT = 5;
/** "bb" (bez broja) and "s/n" (sin número) stand for a missing house number. */
const NO_NUMBER_KEYS = ["bb", "sn"];

function listNameKeys(words: Word[]): string[] {
  return listSpans(words)
    .filter((span) => !span.words.every(isNumeric))
    .map((span) => buildStreetKeys(span.words).nameKey);
}

/** Searches for the words that remain without the locality, the units and the numbers. */
function buildStreetSearch(query: AddressQuery, city: City): StreetSearch {
  const ignoredKeys = [
    ...listCityKeys(city.name),
    ...[city.district, city.region].map(buildKey),
    ...NO_NUMBER_KEYS,
  ];
  // An earlier occurrence of the city's name is part of the street's name.
  const ignoredSpans = ignoredKeys.flatMap(
    (key) => query.spans.findLast((span) => span.key === key) ?? [],
  );
  const words = excludeSpans(query.words, [
    ...ignoredSpans,
    ...query.countrySpans,
  ]);
  const streetWords = excludeUnits(words).filter((word) => !isNumeric(word));
  return {
    cityId: city.id,
    searchText: buildStreetKeys(streetWords).searchText,
    nameKeys: listNameKeys(words),
  };
}

async function searchStreets(
  database: Database,
  query: AddressQuery,
): Promise<Street[]> {
  const cities = await listCities(database, query);
  // An empty search text has no trigrams, so it would scan the whole index.
  const searches = cities
    .map((city) => buildStreetSearch(query, city))
    .filter(({ searchText }) => searchText !== "");
  const streets = await searchStreetsInCities(
    database,
    query,
    searches,
    MAX_SUGGESTION_COUNT,
  );
  if (streets.length > 0) {
    return streets;
  }
  const nameKeys = listNameKeys(query.words);
  return listStreetsByName(database, query, nameKeys, MAX_SUGGESTION_COUNT);
}

/** The keys of the number beside the street's name or, if the name is misspelt, of the first number. */
function findTypedNumberKeys(query: AddressQuery, street: Street): string[] {
  const postcodeKeys = listPostcodeKeys(street.postcode);
  const interpretations = query.interpretations.filter(
    ({ houseNumber }) =>
      !houseNumber.keys.some((key) => postcodeKeys.includes(key)),
  );
  const interpretation =
    interpretations.find(
      ({ streetKeys }) => streetKeys.nameKey === street.nameKey,
    ) ?? interpretations[0];
  return interpretation?.houseNumber.keys ?? [];
}

function parseNumberValue(numberKey: string): number {
  return Number(/\d+/.exec(numberKey)?.[0] ?? 0);
}

function sortByProximity(houses: House[], numberValue: number): House[] {
  function calculateDifference({ numberKey }: House): number {
    return Math.abs(parseNumberValue(numberKey) - numberValue);
  }
  return houses.toSorted(
    (first, second) => calculateDifference(first) - calculateDifference(second),
  );
}

/** Suggests the typed house, or else the nearest number. With no typed number, suggests the street's middle. */
function buildSuggestions(
  street: Street,
  houses: House[],
  numberKeys: string[],
): AddressSuggestion[] {
  const [typedKey] = numberKeys;
  if (typedKey === undefined) {
    const middle = sortByProximity(houses, 0)[Math.floor(houses.length / 2)];
    const label = formatAddressLabel(street);
    return middle ? [{ label, lat: middle.lat, lng: middle.lng }] : [];
  }

  const nearestKeys = sortByProximity(houses, parseNumberValue(typedKey)).map(
    ({ numberKey }) => numberKey,
  );
  return selectHouses(houses, [...numberKeys, ...nearestKeys]).map(
    ({ number, lat, lng }) => ({
      label: formatAddressLabel(street, number),
      lat,
      lng,
    }),
  );
}

function isSameSite(
  first: AddressSuggestion,
  second: AddressSuggestion,
): boolean {
  return (
    first.label === second.label &&
    calculateDistanceMeters(first, second) <= MAX_SITE_RADIUS_METERS
  );
}

/** Best first. A label always describes the suggested position, not the typed text. */
export async function listSuggestions(
  database: Database,
  query: AddressQuery,
): Promise<AddressSuggestion[]> {
  const streets = await searchStreets(database, query);
  const houses = await listHouses(
    database,
    streets.map(({ id }) => id),
  );
  const suggestions = streets.flatMap((street) =>
    buildSuggestions(
      street,
      houses.filter(({ streetId }) => streetId === street.id),
      findTypedNumberKeys(query, street),
    ),
  );
  return suggestions
    .filter(
      (suggestion) =>
        suggestions.find((other) => isSameSite(suggestion, other)) ===
        suggestion,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
