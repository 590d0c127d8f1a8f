import {
  EARTH_RADIUS_METERS,
  toRadians,
} from "@tidyshift/domain/rules/geofence";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import MapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from "react-native-maps";
import type { SiteMapProps } from "../ports/site-map";
import {
  getMapViewport,
  getMidpoint,
  type MapViewport,
} from "../ui/map/map-viewport";
import {
  DistanceLabel,
  MAP_PIN_SIZE,
  MarkerName,
  PositionDot,
  SitePin,
} from "../ui/map/MapMarkers";
import { useColors, useIsDarkTheme } from "../ui/theme";

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ center, radiusMeters }: MapViewport): Region {
  const latitudeDelta = Math.min(90, (2 * radiusMeters) / METERS_PER_DEGREE);
  return {
    ...toLatLng(center),
    latitudeDelta,
    longitudeDelta: Math.min(
      180,
      latitudeDelta / Math.cos(toRadians(center.lat)),
    ),
  };
}

export function NativeSiteMap(props: SiteMapProps): ReactNode {
  const {
    pin,
    geofenceMeters,
    position,
    distanceLabel,
    markerNames,
    onMovePin,
    insets,
  } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const mapRef = useRef<MapView>(null);
  const placedPinRef = useRef<Coordinates | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const viewport = getMapViewport(props);
  const {
    center: { lat, lng },
    radiusMeters,
  } = viewport;
  const isInteractive = onMovePin !== undefined;

  useEffect(() => {
    // The user has panned and zoomed to where they placed the pin, so the map stays there.
    const isPlacedByUser =
      placedPinRef.current?.lat === lat && placedPinRef.current.lng === lng;
    placedPinRef.current = null;
    if (isMapReady && !isPlacedByUser) {
      mapRef.current?.animateToRegion(
        toRegion({ center: { lat, lng }, radiusMeters }),
      );
    }
  }, [isMapReady, lat, lng, radiusMeters]);

  function movePin({
    nativeEvent,
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void {
    const { latitude, longitude } = nativeEvent.coordinate;
    placedPinRef.current = { lat: latitude, lng: longitude };
    onMovePin?.(placedPinRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t("common.map")}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(viewport)}
      // Google Maps throws if its padding is set before it is ready.
      mapPadding={
        isMapReady && insets ? { ...insets, left: 0, right: 0 } : undefined
      }
      userInterfaceStyle={isDarkTheme ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={movePin}
      onPoiClick={movePin}
    >
      {pin && (
        <Circle
          center={toLatLng(pin)}
          radius={geofenceMeters}
          fillColor={colors.geofenceFill}
          strokeColor={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {pin && position && (distanceLabel ?? markerNames) !== undefined && (
        <Polyline
          coordinates={[toLatLng(position), toLatLng(pin)]}
          strokeColor={colors.textPrimary}
          strokeWidth={2}
          lineDashPattern={[2, 6]}
        />
      )}
      {pin && position && distanceLabel !== undefined && (
        <Marker
          coordinate={toLatLng(getMidpoint(position, pin))}
          anchor={CENTER_ANCHOR}
        >
          <DistanceLabel text={distanceLabel} />
        </Marker>
      )}
      {pin && position && markerNames && (
        <>
          <Marker coordinate={toLatLng(pin)} anchor={CENTER_ANCHOR}>
            <MarkerName text={markerNames.pin} />
          </Marker>
          <Marker coordinate={toLatLng(position)} anchor={CENTER_ANCHOR}>
            <MarkerName text={markerNames.position} />
          </Marker>
        </>
      )}
      {position && (
        <Marker coordinate={toLatLng(position)} anchor={CENTER_ANCHOR}>
          <PositionDot />
        </Marker>
      )}
      {pin && (
        // Google Maps anchors a marker at its bottom; Apple Maps centers it unless it is offset.
        <Marker
          coordinate={toLatLng(pin)}
          centerOffset={{ x: 0, y: -MAP_PIN_SIZE.height / 2 }}
          draggable={isInteractive}
          onDragEnd={movePin}
        >
          <SitePin />
        </Marker>
      )}
    </MapView>
  );
}
