import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { usePorts } from "../../ports/ports";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { MAP_PIN_SIZE } from "../../ui/map/MapMarkers";
import { SectionHeader } from "../../ui/SectionHeader";
import { formatCoordinates } from "../damage/format-coordinates";

/** Where the member clocked in and out. */
export function TimeEntryLocation({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { SiteMap } = usePorts();
  const { formatDistance } = useFormatters();
  const {
    site,
    clockInDistanceMeters,
    clockInAccuracyM,
    clockOutDistanceMeters,
  } = entry;
  const position = toCoordinates({
    lat: entry.clockInLat,
    lng: entry.clockInLng,
  });
  const accuracy =
    clockInAccuracyM === null ? "" : ` (±${formatDistance(clockInAccuracyM)})`;

  function describeDistance(distanceMeters: number): string {
    return t("attendance.distanceFromSite", {
      distance: formatDistance(distanceMeters),
    });
  }

  if (position === null && clockOutDistanceMeters === null) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("attendance.location")} />
      <ListGroup>
        {position !== null && (
          <>
            <ValueRow
              label={t("attendance.clockIn")}
              value={
                (clockInDistanceMeters === null
                  ? formatCoordinates(position)
                  : describeDistance(clockInDistanceMeters)) + accuracy
              }
            />
            <View style={styles.map}>
              <SiteMap
                pin={toCoordinates(site)}
                geofenceMeters={site.geofenceMeters}
                position={position}
                distanceLabel={
                  entry.outsideFence && clockInDistanceMeters !== null
                    ? formatDistance(clockInDistanceMeters)
                    : undefined
                }
                insets={{ top: MAP_PIN_SIZE.height / 2, bottom: 0 }}
              />
            </View>
          </>
        )}
        {clockOutDistanceMeters !== null && (
          <ValueRow
            label={t("attendance.clockOut")}
            value={describeDistance(clockOutDistanceMeters)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
});
