import type { LucideIcon } from "lucide-react-native";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import UserRoundPenIcon from "lucide-react-native/icons/user-round-pen";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../../ui/Button";
import { Icon } from "../../../ui/Icon";
import { pressedStyle } from "../../../ui/motion";
import { Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { isShiftStarted } from "../display-status";
import { CancelShiftSheet } from "./CancelShiftSheet";
import { MoveShiftSheet } from "./MoveShiftSheet";
import { ReassignShiftSheet } from "./ReassignShiftSheet";
import { RestoreShiftSheet } from "./RestoreShiftSheet";
import type { ShiftSheetProps } from "./useShiftChange";

const SHEETS = {
  move: MoveShiftSheet,
  reassign: ReassignShiftSheet,
  cancel: CancelShiftSheet,
  restore: RestoreShiftSheet,
};

export function ShiftActions({
  shift,
  onChanged,
}: Omit<ShiftSheetProps, "onClose">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const Sheet = sheetName && SHEETS[sheetName];
  const isCanceled = shift.status === "canceled";
  const cleanerCount = shift.cleaners.length;

  return (
    <>
      {isCanceled && (
        <Button
          label={t("shifts.restore")}
          icon={RotateCcwIcon}
          onPress={() => setSheetName("restore")}
        />
      )}
      {!isCanceled && !isShiftStarted(shift) && (
        <View style={styles.actions}>
          <ActionTile
            icon={CalendarClockIcon}
            label={t("shifts.move")}
            onPress={() => setSheetName("move")}
          />
          {/* In a crew, each cleaner's row has this action. */}
          {cleanerCount <= 1 && (
            <ActionTile
              icon={UserRoundPenIcon}
              label={t(
                cleanerCount === 0 ? "shifts.assign" : "shifts.reassign",
              )}
              onPress={() => setSheetName("reassign")}
            />
          )}
          <ActionTile
            icon={BanIcon}
            label={t("shifts.cancel")}
            isDestructive
            onPress={() => setSheetName("cancel")}
          />
        </View>
      )}
      {Sheet && (
        <Sheet
          shift={shift}
          onChanged={onChanged}
          onClose={() => setSheetName(undefined)}
        />
      )}
    </>
  );
}

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function ActionTile({
  icon,
  label,
  isDestructive = false,
  onPress,
}: ActionTileProps): ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && pressedStyle]}
    >
      <Icon
        icon={icon}
        size={22}
        color={isDestructive ? "danger" : "primary"}
      />
      <Text
        variant="label"
        color={isDestructive ? "danger" : "textPrimary"}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // Three tiles share a row equally, unless a label needs more than its third.
  tile: {
    flexGrow: 1,
    minWidth: "31%",
    minHeight: 72,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
