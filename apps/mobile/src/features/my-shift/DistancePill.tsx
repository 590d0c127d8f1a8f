import type { GeofenceResult } from "@tidyshift/domain/rules/geofence";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import LocateIcon from "lucide-react-native/icons/locate";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { FLOATING_SHADOW, radii, spacing } from "../../ui/tokens";
import { useDeviceLocation } from "../location/DeviceLocationProvider";

/** Says where the user is relative to the geofence, or what keeps the app from knowing. */
export function DistancePill({
  geofence: { outcome, distanceMeters },
}: {
  geofence: GeofenceResult;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const { access, requestAccess } = useDeviceLocation();

  if (access === "undetermined") {
    return (
      <Pressable
        role="button"
        hitSlop={spacing.xs}
        onPress={() => void requestAccess()}
        style={({ pressed }) => [styles.pill, pressed && pressedStyle]}
      >
        <Icon icon={LocateIcon} color="primary" />
        <Text variant="label" color="primary">
          {t("location.allowToSeeDistance")}
        </Text>
      </Pressable>
    );
  }
  if (distanceMeters === null) {
    const missingPositionKey =
      access === "granted" ? "location.searching" : "location.unavailable";
    return (
      <View style={styles.pill}>
        <Icon icon={outcome === "no_site_pin" ? MapPinOffIcon : LocateIcon} />
        <Text variant="bodySmall" color="textSecondary">
          {t(
            outcome === "no_site_pin"
              ? "location.noSitePin"
              : missingPositionKey,
          )}
        </Text>
      </View>
    );
  }
  const isInside = outcome === "inside";
  return (
    <View accessible style={styles.pill}>
      <Icon
        icon={isInside ? CircleCheckIcon : MapPinOffIcon}
        color={isInside ? "primary" : "warning"}
      />
      <View style={styles.texts}>
        <Text variant="label">
          {t("myShift.distanceAway", {
            distance: formatDistance(distanceMeters),
          })}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(isInside ? "myShift.insideArea" : "myShift.outsideArea")}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  texts: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
  },
}));
