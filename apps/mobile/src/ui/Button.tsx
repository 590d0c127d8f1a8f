import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { Icon } from "./Icon";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radii, spacing, tones } from "./tokens";

const VARIANTS = {
  primary: { fill: "primary", content: "onPrimary" },
  neutral: { fill: "surfaceMuted", content: "textPrimary" },
  text: { fill: "transparent", content: "primary" },
  danger: { fill: "dangerSubtle", content: "danger" },
  accent: { fill: "accent", content: "onAccent" },
  inverse: { fill: "inverseSurface", content: "onInverse" },
  onBrand: { fill: "brandSurfaceRaised", content: "onBrand" },
} as const;

const SIZES = {
  small: {
    minHeight: 48,
    borderRadius: radii.md,
    textVariant: "label",
    iconSize: 18,
  },
  regular: {
    minHeight: 56,
    borderRadius: radii.lg,
    textVariant: "headline",
    iconSize: 20,
  },
  large: {
    minHeight: 64,
    borderRadius: radii.xl,
    textVariant: "title2",
    iconSize: 22,
  },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button without changing its look. */
  isInputIgnored?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  isInputIgnored = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { minHeight, borderRadius, textVariant, iconSize } = SIZES[size];
  const disabledTone = variant === "accent" ? tones.onBrand : tones.neutral;
  const { fill, content } = isDisabled ? disabledTone : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isInputIgnored}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { minHeight, borderRadius, backgroundColor: colors[fill] },
        pressed && pressedStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          size={iconSize}
          color={content}
          isFilled={isIconFilled}
        />
      )}
      <Text variant={textVariant} color={content} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
