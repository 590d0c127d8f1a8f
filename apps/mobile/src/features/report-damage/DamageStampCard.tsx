import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { Position } from "@tidyshift/domain/schemas/fields";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import CalendarIcon from "lucide-react-native/icons/calendar";
import LocateFixedIcon from "lucide-react-native/icons/locate-fixed";
import LocateOffIcon from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { usePorts } from "../../ports/ports";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { MAP_PIN_SIZE } from "../../ui/map/MapMarkers";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { radii, spacing } from "../../ui/tokens";
import { CLOCK_UPDATE_SECONDS, useNow } from "../../ui/useNow";
import { formatCoordinates } from "../damage/format-coordinates";

/** The site, time and position that the report gets without the user's input. */
export function DamageStampCard({
  site,
  position,
}: {
  site: SiteSummary;
  position: Position | null;
}): ReactNode {
  const { t } = useTranslation();
  const { SiteMap } = usePorts();
  const { formatDate, formatTime, formatDistance } = useFormatters();
  const now = useNow(CLOCK_UPDATE_SECONDS);
  const accuracy =
    position?.accuracyMeters && position.accuracyMeters > 0
      ? ` · ±${formatDistance(position.accuracyMeters)}`
      : "";

  return (
    <ListGroup>
      <PressableRow style={styles.card}>
        <View style={styles.map}>
          <SiteMap
            pin={position ?? toCoordinates(site)}
            geofenceMeters={0}
            insets={{ top: MAP_PIN_SIZE.height, bottom: 0 }}
          />
        </View>
        <View style={styles.facts}>
          <Text variant="headline">{site.name}</Text>
          <IconText
            icon={CalendarIcon}
          >{`${formatDate(now, "medium")}, ${formatTime(now)}`}</IconText>
          <IconText icon={position ? LocateFixedIcon : LocateOffIcon}>
            {position
              ? `${formatCoordinates(position)}${accuracy}`
              : t("reportDamage.noPosition")}
          </IconText>
        </View>
      </PressableRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  map: { width: 80, height: 80, borderRadius: radii.md, overflow: "hidden" },
  facts: { flex: 1, gap: spacing.xs },
});
