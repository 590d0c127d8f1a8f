import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/tokens";
import { useSelectionHaptic } from "../../ui/useSelectionHaptic";

const MAX_TILE_FONT_SCALE = 1.2;

interface ChoiceTileProps {
  role: "radio" | "checkbox";
  label: string;
  /** Shown above the label. */
  caption?: string;
  isChecked: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A weekday, date or time in a row of them. */
export function ChoiceTile({
  role,
  label,
  caption,
  isChecked,
  onPress,
  style,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  const color = isChecked ? "onPrimary" : "textSecondary";

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      hitSlop={spacing.xs / 2}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.tile,
        isChecked && styles.checked,
        pressed && pressedStyle,
        style,
      ]}
    >
      {caption !== undefined && (
        <Text
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  checked: { backgroundColor: colors.primary },
}));
