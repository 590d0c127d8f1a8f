import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { ToastClearance } from "./ToastClearance";
import { FLOATING_SHADOW, radii, spacing } from "./tokens";
import { useBottomInset } from "./useBottomInset";

/** The bottom padding that lets a list's last row scroll clear of the Fab. */
export const FAB_CLEARANCE = 88;

/** The screen's add action, floating at the bottom right. */
export function Fab({
  label,
  onPress,
  isLabelVisible = true,
}: {
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
}): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.fab, { bottom }, pressed && pressedStyle]}
    >
      <ToastClearance bottom={bottom} />
      <Icon icon={PlusIcon} size={24} color="onPrimary" />
      {isLabelVisible && (
        <Text variant="headline" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fab: {
    position: "absolute",
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  label: { paddingRight: spacing.xs },
}));
