import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { radii, spacing, tones } from "../../ui/tokens";
import { SeverityBars } from "./SeverityBars";

export const SEVERITY_TONES = {
  low: "neutral",
  medium: "warning",
  high: "danger",
} as const;

export function SeverityChip({
  severity,
}: {
  severity: DamageReport["severity"];
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, content } = tones[SEVERITY_TONES[severity]];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <SeverityBars severity={severity} color={content} size={14} />
      <Text variant="captionStrong" color={content}>
        {t(`damage.severity.${severity}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
