import type { Position } from "../schemas/fields";

const MAX_ACCURACY_METERS = 1_000_000;

/** Returns null if the accuracy is unknown, which phones also report as a negative or a huge number. */
export function getAccuracyMeters(position: Position | null): number | null {
  const accuracyMeters = position?.accuracyMeters ?? -1;
  return accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS
    ? accuracyMeters
    : null;
}
