import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";
import { ElapsedTime } from "../my-shift/ElapsedTime";
import { findRunningBreak, findRunningShift } from "./own-schedule";
import { useOwnSchedule } from "./useOwnSchedule";

/** Sits above the tab bar while the user is clocked in. */
export function RunningShiftBar(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const schedule = useOwnSchedule().data;
  const running = schedule && findRunningShift(schedule);
  if (!running) {
    return null;
  }

  const { shift, timeEntry } = running;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("MyShift", { shiftId: shift.id })}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <Icon
        icon={findRunningBreak(timeEntry) ? CoffeeIcon : CircleDotIcon}
        size={18}
        color="accent"
      />
      <Text
        variant="label"
        color="onBrand"
        numberOfLines={1}
        style={styles.siteName}
      >
        {shift.site.name}
      </Text>
      <ElapsedTime timeEntry={timeEntry} variant="headline" />
      <Icon icon={ChevronRightIcon} size={16} color="accent" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.brandSurface,
  },
  pressed: { backgroundColor: colors.brandSurfaceRaised },
  siteName: { flex: 1 },
}));
