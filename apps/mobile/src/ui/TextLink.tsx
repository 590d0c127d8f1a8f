import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing, typography, type ColorName } from "./tokens";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Shown after the label. */
  icon?: LucideIcon;
}

/** An action that takes only the space of its text. Negative margins keep its touch target 48 points high. */
export function TextLink({
  label,
  onPress,
  color = "primary",
  icon,
}: TextLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size={16} color={color} />}
    </Pressable>
  );
}

const VERTICAL_PADDING = (MIN_TOUCH_SIZE - typography.label.lineHeight) / 2;

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  pressed: { opacity: 0.6 },
});
