import type { Position } from "@tidyshift/domain/schemas/fields";
import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from "@tidyshift/mobile/src/ports/location";
import type { Ports } from "@tidyshift/mobile/src/ports/ports";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";

export interface FakeLocation extends LocationProvider {
  access: ObservableValue<LocationAccess>;
  /** What the user chooses when the system's prompt appears. */
  promptAnswer: ObservableValue<LocationAccess>;
  /** Null means that there is no GPS signal. */
  position: ObservableValue<Position | null>;
}

export function createFakeLocation(clock: Ports["clock"]): FakeLocation {
  const access = createObservableValue<LocationAccess>("granted");
  const promptAnswer = createObservableValue<LocationAccess>("granted");
  const position = createObservableValue<Position | null>(null);

  function getCurrentFix(): LocationFix | null {
    const currentPosition = position.get();
    return (
      currentPosition && { position: currentPosition, measuredAt: clock.now() }
    );
  }

  return {
    access,
    promptAnswer,
    position,
    getAccess: () => Promise.resolve(access.get()),
    requestAccess() {
      if (access.get() === "undetermined" || access.get() === "denied") {
        access.set(promptAnswer.get());
      }
      return Promise.resolve(access.get());
    },
    getFix: () => Promise.resolve(getCurrentFix()),
    watchFixes: (onFix) =>
      position.subscribe(() => {
        const fix = getCurrentFix();
        if (fix) {
          onFix(fix);
        }
      }),
  };
}
