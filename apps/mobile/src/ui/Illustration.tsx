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

export type IllustrationName = keyof typeof SOURCES;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const isCompact = useIsShortWindow();
  return (
    <Image
      source={SOURCES[name]}
      accessible={false}
      style={[styles.image, isCompact && styles.compact]}
    />
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: "center", width: 240, height: 168 },
  compact: { width: 160, height: 112 },
});
