import { getIsoWeekday } from "@tidyshift/domain/rules/calendar";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { pressedStyle } from "../../../ui/motion";
import { createThemedStyles } from "../../../ui/theme";
import { radii } from "../../../ui/tokens";
import { useToday } from "../../../ui/useNow";
import { useFormatWeekday } from "../../shifts/useFormatWeekday";
import { GridText } from "../GridText";
import type { WeekLayout } from "./week-layout";

export function WeekHeader({
  layout,
  onOpenDay,
}: {
  layout: WeekLayout;
  onOpenDay: (date: string) => void;
}): ReactNode {
  const styles = useStyles();
  const { formatLocalDate } = useFormatters();
  const formatWeekday = useFormatWeekday();
  const today = useToday();

  return (
    <View style={styles.header}>
      {layout.columns.map(({ date, width, isCollapsed }) => (
        <Pressable
          key={date}
          role="button"
          aria-label={formatLocalDate(date, "long")}
          onPress={() => onOpenDay(date)}
          style={({ pressed }) => [
            styles.column,
            { width },
            !isCollapsed && styles.paddedColumn,
            pressed && pressedStyle,
          ]}
        >
          <View style={[styles.day, date === today && styles.today]}>
            <GridText color={date === today ? "onInverse" : "textSecondary"}>
              {formatWeekday(getIsoWeekday(date))}
            </GridText>
            <GridText
              variant="label"
              color={date === today ? "onInverse" : "textPrimary"}
              style={styles.dayNumber}
            >
              {Number(date.slice(-2))}
            </GridText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    justifyContent: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: { paddingVertical: 6 },
  paddedColumn: { paddingHorizontal: 2 },
  day: {
    alignItems: "center",
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.inverseSurface },
  dayNumber: { lineHeight: 17 },
}));
