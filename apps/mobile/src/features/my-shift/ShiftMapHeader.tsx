import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import NavigationIcon from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import type { SiteMapProps } from "../../ports/site-map";
import { IconButton } from "../../ui/IconButton";
import { radii, spacing } from "../../ui/tokens";
import { useOpenUrl } from "../../ui/useOpenUrl";

/** How far the panel below the map overlaps it. */
export const MAP_OVERLAP = radii.xxl;

interface ShiftMapHeaderProps extends Pick<
  SiteMapProps,
  "position" | "markerNames"
> {
  site: SiteSummary;
  style: StyleProp<ViewStyle>;
}

function getDirectionsUrl(site: SiteSummary): string {
  const pin = toCoordinates(site);
  const destination = encodeURIComponent(
    pin ? `${pin.lat},${pin.lng}` : site.address,
  );
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}

/** The site's map under the status bar, with the back and directions buttons. */
export function ShiftMapHeader({
  site,
  style,
  ...mapProps
}: ShiftMapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { SiteMap } = usePorts();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  return (
    <View style={style}>
      <SiteMap
        pin={toCoordinates(site)}
        geofenceMeters={site.geofenceMeters}
        insets={{ top: insets.top, bottom: MAP_OVERLAP + spacing.md }}
        {...mapProps}
      />
      <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t("common.back")}
          variant="floating"
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon={NavigationIcon}
          label={t("myShift.directions")}
          variant="floating"
          onPress={() => openUrl(getDirectionsUrl(site))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
