import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";
import { useSelectionHaptic } from "./useSelectionHaptic";

interface OptionTileProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. Put the tiles in an OptionTileGroup. */
export function OptionTile({
  label,
  icon,
  isSelected,
  onPress,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      <Icon icon={icon} color={isSelected ? "primary" : "textSecondary"} />
      <Text
        variant="label"
        color={isSelected ? "primary" : "textPrimary"}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && (
        <Icon icon={CheckIcon} size={16} color="primary" strokeWidth={2.4} />
      )}
    </Pressable>
  );
}

export function OptionTileGroup({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  label: { flex: 1 },
}));
