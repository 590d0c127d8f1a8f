import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { Icon } from "./Icon";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";
import { useSelectionHaptic } from "./useSelectionHaptic";

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  const color = isSelected ? "onInverse" : "textPrimary";
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}

/** A row of FilterChips that scrolls sideways when they do not fit. */
export function FilterRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.inverseSurface,
    backgroundColor: colors.inverseSurface,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
