import { useIsFocused } from "@react-navigation/native";
import type { Position } from "@tidyshift/domain/schemas/fields";
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useIsInForeground } from "../../api/device-state";
import type { LocationAccess, LocationFix } from "../../ports/location";
import { usePorts } from "../../ports/ports";
import { useRequiredContext } from "../../useRequiredContext";
import { getCurrentPosition, getFreshPosition } from "./current-position";

interface DeviceLocation {
  /** Undefined until the first check has finished. */
  access: LocationAccess | undefined;
  requestAccess: () => Promise<LocationAccess>;
  /** Uses the last watched fix if it is fresh. Resolves to null at once without access. */
  getPosition: () => Promise<Position | null>;
  recordFix: (fix: LocationFix) => void;
}

const DeviceLocationContext = createContext<DeviceLocation | null>(null);

export function DeviceLocationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const ports = usePorts();
  const isInForeground = useIsInForeground();
  const [access, setAccess] = useState<LocationAccess>();
  const lastFixRef = useRef<LocationFix | null>(null);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isInForeground) {
      void ports.location.getAccess().then(setAccess);
    }
  }, [isInForeground, ports]);

  const deviceLocation = useMemo<DeviceLocation>(
    () => ({
      access,
      async requestAccess() {
        const newAccess = await ports.location.requestAccess();
        setAccess(newAccess);
        return newAccess;
      },
      async getPosition() {
        const currentAccess = await ports.location.getAccess();
        setAccess(currentAccess);
        return currentAccess === "granted"
          ? (getFreshPosition(lastFixRef.current, ports.clock.now()) ??
              getCurrentPosition(ports))
          : null;
      },
      recordFix(fix) {
        lastFixRef.current = fix;
      },
    }),
    [access, ports],
  );
  return (
    <DeviceLocationContext value={deviceLocation}>
      {children}
    </DeviceLocationContext>
  );
}

export function useDeviceLocation(): DeviceLocation {
  return useRequiredContext(DeviceLocationContext, "DeviceLocationProvider");
}

/** Follows the phone's position, but only while the calling screen is in front and the app is in the foreground. */
export function useWatchedPosition(isEnabled: boolean): Position | null {
  const { location } = usePorts();
  const { access, recordFix } = useDeviceLocation();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [position, setPosition] = useState<Position | null>(null);
  const isWatching =
    isEnabled && access === "granted" && isScreenFocused && isInForeground;

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    const stopWatching = location.watchFixes((fix) => {
      recordFix(fix);
      setPosition(fix.position);
    });
    return () => {
      stopWatching();
      setPosition(null);
    };
  }, [isWatching, location, recordFix]);

  return position;
}
