import type { Coordinates, Position } from "../schemas/fields";
import { getAccuracyMeters } from "./accuracy";

export const EARTH_RADIUS_METERS = 6_371_000;
const MAX_ACCURACY_ALLOWANCE_METERS = 100;

export interface GeofencedSite {
  lat: number | null;
  lng: number | null;
  geofenceMeters: number;
}

export type GeofenceResult =
  | { outcome: "inside" | "outside"; distanceMeters: number }
  | { outcome: "no_location" | "no_site_pin"; distanceMeters: null };

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function toCoordinates({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function evaluateGeofence(
  site: GeofencedSite,
  position: Position | null,
): GeofenceResult {
  const pin = toCoordinates(site);
  if (pin === null) {
    return { outcome: "no_site_pin", distanceMeters: null };
  }
  if (position === null) {
    return { outcome: "no_location", distanceMeters: null };
  }

  const accuracyMeters = getAccuracyMeters(position) ?? 0;
  const allowedMeters =
    site.geofenceMeters +
    Math.min(accuracyMeters, MAX_ACCURACY_ALLOWANCE_METERS);
  const distanceMeters = calculateDistanceMeters(pin, position);
  return {
    outcome: distanceMeters <= allowedMeters ? "inside" : "outside",
    distanceMeters: Math.round(distanceMeters),
  };
}

/** True if the position is outside the geofence or unknown. A clock-in then requires a reason. */
export function isOutsideFence({ outcome }: GeofenceResult): boolean {
  return outcome === "outside" || outcome === "no_location";
}
