import {
  damageSeveritySchema,
  type DamageReport,
} from "@tidyshift/domain/schemas/damage-reports";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { OptionTileGroup } from "../../ui/OptionTile";
import { Text } from "../../ui/Text";
import { createThemedStyles, useColors } from "../../ui/theme";
import { radii, spacing, tones } from "../../ui/tokens";
import { useSelectionHaptic } from "../../ui/useSelectionHaptic";
import { SeverityBars } from "../damage/SeverityBars";
import { SEVERITY_TONES } from "../damage/SeverityChip";

type Severity = DamageReport["severity"];

export function SeverityPicker({
  value,
  onChange,
}: {
  value: Severity;
  onChange: (severity: Severity) => void;
}): ReactNode {
  return (
    <OptionTileGroup>
      {damageSeveritySchema.options.map((severity) => (
        <SeverityTile
          key={severity}
          severity={severity}
          isSelected={severity === value}
          onPress={() => onChange(severity)}
        />
      ))}
    </OptionTileGroup>
  );
}

function SeverityTile({
  severity,
  isSelected,
  onPress,
}: {
  severity: Severity;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  const { fill, content } = tones[SEVERITY_TONES[severity]];
  const color = isSelected ? content : "textPrimary";

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.tile,
        isSelected && {
          borderWidth: 2,
          borderColor: colors[content],
          backgroundColor: colors[fill],
        },
        pressed && pressedStyle,
      ]}
    >
      <SeverityBars severity={severity} color={color} size={20} />
      <Text variant="label" color={color} align="center">
        {t(`damage.severity.${severity}`)}
      </Text>
      {isSelected && (
        <View style={styles.check}>
          <Icon icon={CheckIcon} size={16} color={content} strokeWidth={2.4} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  check: { position: "absolute", top: 6, right: 6 },
}));
