import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type { AddressQuery, Interpretation } from "./address-query";
import type { Candidate, House } from "./addresses.repository";
import { matchesLocality } from "./locality-match";
import { parseStreetName, type StreetKeys } from "./text/street-names";

/** Positions within this distance of their centre are entrances of one site. */
export const MAX_SITE_RADIUS_METERS = 100;

/** Best first. */
const NAME_AGREEMENTS = ["exact", "same_type", "type_omitted"] as const;
type NameAgreement = (typeof NAME_AGREEMENTS)[number];

interface StreetMatch {
  agreement: NameAgreement;
  typeKey: string;
  houses: House[];
}

function compareStreetNames(
  typed: StreetKeys,
  stored: StreetKeys,
): NameAgreement | null {
  if (typed.nameKey !== stored.nameKey) {
    return null;
  }
  if (typed.fullKey === stored.fullKey) {
    return "exact";
  }
  if (typed.typeKey === stored.typeKey) {
    return "same_type";
  }
  return typed.typeKey === "" || stored.typeKey === "" ? "type_omitted" : null;
}

/** Returns the houses that have the first of `numberKeys` that any house has. */
export function selectHouses(houses: House[], numberKeys: string[]): House[] {
  const existingKey = numberKeys.find((key) =>
    houses.some(({ numberKey }) => numberKey === key),
  );
  return houses.filter(({ numberKey }) => numberKey === existingKey);
}

function isInTypedLocality(
  query: AddressQuery,
  interpretation: Interpretation,
  candidate: Candidate,
  agreement: NameAgreement,
): boolean {
  // Without its first segment, "Calle Nueva, 5, San Roque" would read as number 5 of Calle San Roque.
  const canIgnorePrefix =
    agreement !== "type_omitted" || !interpretation.houseNumber.isLeading;
  return (
    matchesLocality(query, interpretation, candidate, {
      ignorePrefix: false,
    }) ||
    (canIgnorePrefix &&
      matchesLocality(query, interpretation, candidate, { ignorePrefix: true }))
  );
}

function listStreetMatches(
  query: AddressQuery,
  candidate: Candidate,
): StreetMatch[] {
  const storedKeys = parseStreetName(candidate.name);
  return query.interpretations.flatMap((interpretation) => {
    const { streetKeys, houseNumber } = interpretation;
    const agreement = compareStreetNames(streetKeys, storedKeys);
    if (
      !agreement ||
      !isInTypedLocality(query, interpretation, candidate, agreement)
    ) {
      return [];
    }
    const houses = selectHouses(candidate.houses, houseNumber.keys);
    return [{ agreement, typeKey: storedKeys.typeKey, houses }];
  });
}

function calculateCenter(positions: Coordinates[]): Coordinates {
  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
  };
}

/** Returns a position only if locality, street and house number agree with `query` at exactly one site. */
export function findSureMatch(
  query: AddressQuery,
  candidates: Candidate[],
): Coordinates | null {
  const matches = candidates.flatMap((candidate) =>
    listStreetMatches(query, candidate),
  );
  const bestAgreement = NAME_AGREEMENTS.find((agreement) =>
    matches.some((match) => match.agreement === agreement),
  );
  const bestMatches = matches.filter(
    ({ agreement }) => agreement === bestAgreement,
  );

  // "Savska 26" is ambiguous where both Savska cesta and Savska ulica exist.
  const typeKeys = new Set(bestMatches.map(({ typeKey }) => typeKey));
  const houses = bestMatches.flatMap((match) => match.houses);
  if (typeKeys.size > 1 || houses.length === 0) {
    return null;
  }

  const center = calculateCenter(houses);
  const isOneSite = houses.every(
    (house) => calculateDistanceMeters(center, house) <= MAX_SITE_RADIUS_METERS,
  );
  return isOneSite ? center : null;
}
