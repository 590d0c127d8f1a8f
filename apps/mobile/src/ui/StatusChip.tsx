import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radii, spacing, tones, type Tone } from "./tokens";

export function StatusChip({
  label,
  icon,
  tone,
}: {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}): ReactNode {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={14} strokeWidth={2.4} color={content} />
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
