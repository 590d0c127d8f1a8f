import type { ReactNode } from "react";
import {
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { createThemedStyles } from "./theme";
import { spacing } from "./tokens";

interface PressableRowProps extends Pick<
  PressableProps,
  "role" | "aria-label" | "aria-checked" | "disabled"
> {
  /** Without it the row is static. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padding, layout and pressed state that all list rows share. */
export function PressableRow({
  onPress,
  style,
  children,
  ...props
}: PressableRowProps): ReactNode {
  const styles = useStyles();
  if (onPress === undefined) {
    return <View style={[styles.row, style]}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, style]}
      {...props}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
