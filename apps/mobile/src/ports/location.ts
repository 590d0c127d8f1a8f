import type { Position } from "@tidyshift/domain/schemas/fields";
import type { PermissionState } from "./permission-state";

export type LocationAccess = PermissionState | "approximate" | "services_off";

export interface LocationFix {
  position: Position;
  measuredAt: Date;
}

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's prompt if it still can be shown. */
  requestAccess: () => Promise<LocationAccess>;
  /** Resolves to null if the system reports an error. It may never settle, so the caller sets a timeout. */
  getFix: () => Promise<LocationFix | null>;
  /** Returns a function that stops the updates. */
  watchFixes: (onFix: (fix: LocationFix) => void) => () => void;
}
