import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type { SiteMapProps } from "@tidyshift/mobile/src/ports/site-map";
import {
  getMapViewport,
  getMidpoint,
} from "@tidyshift/mobile/src/ui/map/map-viewport";
import {
  DistanceLabel,
  MAP_PIN_SIZE,
  MARKER_NAME_SIZE,
  MarkerName,
  POSITION_DOT_SIZE,
  PositionDot,
  SitePin,
} from "@tidyshift/mobile/src/ui/map/MapMarkers";
import { useColors, useIsDarkTheme } from "@tidyshift/mobile/src/ui/theme";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import { Circle, Line, Svg } from "react-native-svg";
import mapBackground from "../../assets/map-background.png";
import { DEMO_ADDRESSES } from "../demo-addresses";
import { measureOffset, offsetPosition } from "../positions";

const LABEL_BOX = { width: 160, height: 28 };
const NAME_ANCHOR = {
  x: MARKER_NAME_SIZE.width / 2,
  y: MARKER_NAME_SIZE.height / 2,
};

interface Point {
  x: number;
  y: number;
}

/** Draws the pin, geofence and position to scale on a picture of a fictional town. */
export function FakeSiteMap(props: SiteMapProps): ReactNode {
  const {
    pin,
    geofenceMeters,
    position,
    distanceLabel,
    markerNames,
    onMovePin,
    insets = { top: 0, bottom: 0 },
  } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const [{ width, height }, setSize] = useState({ width: 358, height: 200 });

  const { center, radiusMeters } = getMapViewport(
    pin || position ? props : { ...props, position: DEMO_ADDRESSES.lumen },
  );
  const visibleHeight = Math.max(1, height - insets.top - insets.bottom);
  const pointsPerMeter = Math.min(width, visibleHeight) / (2 * radiusMeters);
  const origin = { x: width / 2, y: insets.top + visibleHeight / 2 };

  function toPoint(coordinates: Coordinates): Point {
    const { northMeters, eastMeters } = measureOffset(center, coordinates);
    return {
      x: origin.x + eastMeters * pointsPerMeter,
      y: origin.y - northMeters * pointsPerMeter,
    };
  }

  function getMarkerStyle(coordinates: Coordinates, anchor: Point): ViewStyle {
    const { x, y } = toPoint(coordinates);
    return {
      position: "absolute",
      left: x - anchor.x,
      top: y - anchor.y,
      width: 2 * anchor.x,
      alignItems: "center",
    };
  }

  function movePin({
    nativeEvent: { locationX, locationY },
  }: GestureResponderEvent): void {
    const { lat, lng } = offsetPosition(center, {
      eastMeters: (locationX - origin.x) / pointsPerMeter,
      northMeters: (origin.y - locationY) / pointsPerMeter,
    });
    onMovePin?.({ lat, lng });
  }

  const hasDistanceLine =
    pin && position && (distanceLabel ?? markerNames) !== undefined;
  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Image
        source={mapBackground}
        accessible={false}
        style={[styles.map, isDarkTheme && styles.dimmed]}
      />
      <Svg width={width} height={height} style={styles.map}>
        {pin && (
          <Circle
            cx={toPoint(pin).x}
            cy={toPoint(pin).y}
            r={geofenceMeters * pointsPerMeter}
            fill={colors.geofenceFill}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        )}
        {hasDistanceLine && (
          <Line
            x1={toPoint(pin).x}
            y1={toPoint(pin).y}
            x2={toPoint(position).x}
            y2={toPoint(position).y}
            stroke={colors.textPrimary}
            strokeWidth={2}
            strokeDasharray="0.1 6"
            strokeLinecap="round"
          />
        )}
      </Svg>
      {pin && position && markerNames && (
        <>
          <View style={getMarkerStyle(pin, NAME_ANCHOR)}>
            <MarkerName text={markerNames.pin} />
          </View>
          <View style={getMarkerStyle(position, NAME_ANCHOR)}>
            <MarkerName text={markerNames.position} />
          </View>
        </>
      )}
      {position && (
        <View
          style={getMarkerStyle(position, {
            x: POSITION_DOT_SIZE / 2,
            y: POSITION_DOT_SIZE / 2,
          })}
        >
          <PositionDot />
        </View>
      )}
      {pin && (
        <View
          style={getMarkerStyle(pin, {
            x: MAP_PIN_SIZE.width / 2,
            y: MAP_PIN_SIZE.height,
          })}
        >
          <SitePin />
        </View>
      )}
      {hasDistanceLine && distanceLabel !== undefined && (
        <View
          style={getMarkerStyle(getMidpoint(pin, position), {
            x: LABEL_BOX.width / 2,
            y: LABEL_BOX.height / 2,
          })}
        >
          <DistanceLabel text={distanceLabel} />
        </View>
      )}
      <View
        aria-label={t("common.map")}
        style={styles.map}
        onStartShouldSetResponder={() => onMovePin !== undefined}
        onResponderRelease={movePin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0, overflow: "hidden" },
  dimmed: { opacity: 0.16 },
});
