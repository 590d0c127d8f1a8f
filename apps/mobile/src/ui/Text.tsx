import type { ReactNode } from "react";
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native";
import { useColors } from "./theme";
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from "./tokens";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives all digits one width, for times, timers and money. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "textPrimary",
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

/** Emphasizes part of a Text and inherits its size. */
export function Strong({
  color = "textPrimary",
  children,
}: {
  color?: ColorName;
  children?: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <NativeText style={[styles.strong, { color: colors[color] }]}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
  strong: { fontFamily: fontFamilies.semibold },
});
