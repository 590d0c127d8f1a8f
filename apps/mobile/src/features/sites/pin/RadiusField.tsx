import {
  MAX_GEOFENCE_METERS,
  MIN_GEOFENCE_METERS,
} from "@tidyshift/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { Slider } from "../../../ui/Slider";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";

const RADIUS_STEP_METERS = 10;

export function RadiusField({
  value,
  onChange,
}: {
  value: number;
  onChange: (geofenceMeters: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.heading}>
        <Text style={styles.label}>{t("sites.radius")}</Text>
        <Text variant="headline" color="primary" isTabular>
          {formatDistance(value)}
        </Text>
      </View>
      <Slider
        label={t("sites.radius")}
        value={value}
        min={MIN_GEOFENCE_METERS}
        max={MAX_GEOFENCE_METERS}
        step={RADIUS_STEP_METERS}
        formatValue={formatDistance}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  heading: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
});
