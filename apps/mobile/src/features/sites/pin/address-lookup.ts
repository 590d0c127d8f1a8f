import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type {
  AddressSuggestion,
  GeocodeResult,
} from "@tidyshift/domain/schemas/geocoding";
import { readResponse } from "../../../api/api-client";
import type { CompanyApi } from "../../../api/company-queries";

/** What the user is told when a lookup does not settle the pin. */
export type LookupNotice =
  | { kind: "failed" | "notFound" }
  | { kind: "suggestions"; suggestions: AddressSuggestion[] }
  | { kind: "distantMatch"; match: Coordinates; distanceMeters: number };

/** Resolves to null if the request fails. */
export function geocodeAddress(
  { api, companyId }: CompanyApi,
  address: string,
): Promise<GeocodeResult | null> {
  return readResponse(
    api.GET("/v1/companies/{companyId}/geocode", {
      params: { path: { companyId }, query: { address } },
    }),
  ).catch(() => null);
}

export function getLookupNotice(
  result: GeocodeResult | null,
  { pin, geofenceMeters }: { pin: Coordinates | null; geofenceMeters: number },
): LookupNotice | null {
  if (result === null) {
    return { kind: "failed" };
  }
  const { match, suggestions } = result;
  if (match === null) {
    return suggestions.length > 0
      ? { kind: "suggestions", suggestions }
      : { kind: "notFound" };
  }
  const distanceMeters = pin ? calculateDistanceMeters(pin, match) : 0;
  return distanceMeters > geofenceMeters
    ? { kind: "distantMatch", match, distanceMeters }
    : null;
}
