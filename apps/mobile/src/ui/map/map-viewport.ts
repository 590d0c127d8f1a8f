import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type { SiteMapProps } from "../../ports/site-map";

const MIN_RADIUS_METERS = 150;
const MARGIN_FACTOR = 1.2;

// Without any known point the map shows central Europe.
const DEFAULT_VIEWPORT: MapViewport = {
  center: { lat: 47, lng: 10 },
  radiusMeters: 1_000_000,
};

/** The circle that the map must show whole. */
export interface MapViewport {
  center: Coordinates;
  radiusMeters: number;
}

export function getMidpoint(
  first: Coordinates,
  second: Coordinates,
): Coordinates {
  return {
    lat: (first.lat + second.lat) / 2,
    lng: (first.lng + second.lng) / 2,
  };
}

export function getMapViewport({
  pin,
  geofenceMeters,
  position,
}: Pick<SiteMapProps, "pin" | "geofenceMeters" | "position">): MapViewport {
  const siteRadiusMeters = Math.max(geofenceMeters, MIN_RADIUS_METERS);
  const distanceMeters =
    pin && position ? calculateDistanceMeters(pin, position) : 0;
  if (pin && position && distanceMeters > siteRadiusMeters) {
    return {
      center: getMidpoint(pin, position),
      radiusMeters: (distanceMeters * 0.65 + siteRadiusMeters) * MARGIN_FACTOR,
    };
  }
  const center = pin ?? position;
  return center
    ? { center, radiusMeters: siteRadiusMeters * MARGIN_FACTOR }
    : DEFAULT_VIEWPORT;
}
