import type { Coordinates } from "@tidyshift/domain/schemas/fields";

/** The map fills its parent. */
export interface SiteMapProps {
  /** Null until the site's pin is placed. */
  pin: Coordinates | null;
  geofenceMeters: number;
  /** A person's position, drawn as a dot. */
  position?: Coordinates | null;
  /** Labels a dotted line from `position` to `pin`. */
  distanceLabel?: string;
  /** Shown below the ends of that line, in place of `distanceLabel`, which they would overlap. */
  markerNames?: { pin: string; position: string };
  /** Makes the map interactive: the user can pan it, drag the pin and tap to move it. */
  onMovePin?: (pin: Coordinates) => void;
  /** The heights that other views cover. */
  insets?: { top: number; bottom: number };
}
