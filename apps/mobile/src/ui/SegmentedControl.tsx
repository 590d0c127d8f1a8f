import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";
import { useSelectionHaptic } from "./useSelectionHaptic";

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.segment,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      <Text
        variant="label"
        color={isSelected ? "textPrimary" : "textSecondary"}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    // Takes the definite height of a TabHeader's action.
    alignSelf: "stretch",
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: "0 1px 3px rgba(19, 33, 30, 0.16)",
  },
}));
