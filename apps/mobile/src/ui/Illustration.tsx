import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import cameraDenied from "../../assets/illustrations/camera-denied.png";
import emptyDamage from "../../assets/illustrations/empty-damage.png";
import emptySchedule from "../../assets/illustrations/empty-schedule.png";
import emptySites from "../../assets/illustrations/empty-sites.png";
import emptyTeam from "../../assets/illustrations/empty-team.png";
import loadError from "../../assets/illustrations/load-error.png";
import locationDenied from "../../assets/illustrations/location-denied.png";
import noResults from "../../assets/illustrations/no-results.png";
import offline from "../../assets/illustrations/offline.png";
import shiftFinished from "../../assets/illustrations/shift-finished.png";
import { useIsShortWindow } from "./useIsShortWindow";

// Each PNG is an export of the SVG file beside it, at 3.5 times its size.
const SOURCES = {
  cameraDenied,
  emptyDamage,
  emptySchedule,
  emptySites,
  emptyTeam,
  loadError,
  locationDenied,
  noResults,
  offline,
  shiftFinished,
};

const FULL_SIZE = { width: 240, height: 168 };
const COMPACT_SIZE = { width: 160, height: 112 };

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  /** Takes only the free height of a growing parent, up to its full size. */
  isFlexible?: boolean;
}

export function Illustration({
  name,
  isFlexible = false,
}: IllustrationProps): ReactNode {
  const { width, height } = useIsShortWindow() ? COMPACT_SIZE : FULL_SIZE;
  return (
    <Image
      source={SOURCES[name]}
      contentFit="contain"
      accessible={false}
      style={[
        styles.image,
        { width, height, maxHeight: height },
        isFlexible && styles.flexible,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: "center" },
  flexible: { height: 48, flexGrow: 1 },
});
