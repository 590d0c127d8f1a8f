import type { ViewStyle } from "react-native";
import { radii, spacing, type Colors } from "./tokens";

/** The frame of a text or time field. The padding offsets the border, so the content does not move on focus. */
export function getFieldOutline(
  colors: Colors,
  { isFocused, hasError }: { isFocused: boolean; hasError: boolean },
): ViewStyle {
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validColor = isFocused ? colors.primary : colors.borderStrong;
  return {
    borderWidth,
    borderColor: hasError ? colors.danger : validColor,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.lg - borderWidth,
    paddingVertical: spacing.xs - borderWidth,
  };
}
