import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { createThemedStyles } from "../../ui/theme";
import { radii } from "../../ui/tokens";
import type { ScheduleRow } from "./schedule-rows";

interface EmptySlotProps {
  row: ScheduleRow;
  date: string;
  startTime?: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Starts a shift for the row's cleaner or site. A row that can take no new shift has no slots. */
export function EmptySlot({
  row,
  date,
  startTime,
  style,
  children,
}: EmptySlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatLocalDate, formatLocalTime } = useFormatters();
  if (row.newShiftParams === undefined) {
    return null;
  }

  const day = formatLocalDate(date, "short");
  return (
    <Pressable
      role="button"
      aria-label={t("schedule.addShift", {
        name: row.name,
        time:
          startTime === undefined
            ? day
            : `${day}, ${formatLocalTime(startTime)}`,
      })}
      onPress={() =>
        navigation.navigate("ShiftForm", {
          ...row.newShiftParams,
          date,
          startTime,
        })
      }
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { borderRadius: radii.sm, backgroundColor: colors.primarySubtle },
}));
