import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { createThemedStyles } from "./theme";
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  type ColorName,
} from "./tokens";

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "muted" | "floating";
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "textPrimary",
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.plain,
        styles[variant],
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  pressed: { opacity: 0.6 },
}));
