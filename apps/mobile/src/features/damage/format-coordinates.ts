import type { Coordinates } from "@tidyshift/domain/schemas/fields";

const COORDINATE_FRACTION_DIGITS = 4;

/** "45.8031, 16.0052". The decimal mark is a point in every language, as maps apps expect. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_FRACTION_DIGITS)}, ${lng.toFixed(COORDINATE_FRACTION_DIGITS)}`;
}
