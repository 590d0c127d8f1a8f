import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { createThemedStyles } from "./theme";
import { ToastClearance } from "./ToastClearance";
import { spacing } from "./tokens";
import { useBottomInset } from "./useBottomInset";

/** Holds a screen's main action below the scrolling body, and above the keyboard while that is open. */
export function StickyFooter({
  variant = "surface",
  children,
}: {
  variant?: "surface" | "plain";
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = Math.max(spacing.md, bottomInset + spacing.xs);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.plain, styles[variant], { paddingBottom }]}>
        <ToastClearance />
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  surface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
