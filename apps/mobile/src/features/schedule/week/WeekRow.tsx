import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../../ui/Icon";
import { Strong, Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { spacing } from "../../../ui/tokens";
import { useFormatHourCount } from "../../shifts/useFormatHourCount";
import type { ScheduleRow } from "../schedule-rows";
import type { WeekLayout } from "./week-layout";
import { WeekCell } from "./WeekCell";

interface WeekRowProps {
  row: ScheduleRow;
  layout: WeekLayout;
  onOpenDay: (date: string) => void;
}

export function WeekRow({ row, layout, onOpenDay }: WeekRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="label"
          color={row.kind === "unassigned" ? "warning" : "textPrimary"}
          style={styles.name}
        >
          {row.name}
        </Text>
        <PlannedHours row={row} />
      </View>
      <View style={styles.cells}>
        {layout.columns.map((column) => (
          <WeekCell
            key={column.date}
            row={row}
            column={column}
            layout={layout}
            onOpenDay={onOpenDay}
          />
        ))}
      </View>
    </View>
  );
}

function PlannedHours({
  row: { plannedSeconds, weeklyLimitSeconds },
}: {
  row: ScheduleRow;
}): ReactNode {
  const { t } = useTranslation();
  const formatHours = useFormatHourCount();
  if (plannedSeconds === undefined) {
    return null;
  }

  const isOverLimit = plannedSeconds > (weeklyLimitSeconds ?? Infinity);

  return (
    <>
      {isOverLimit && (
        <Icon icon={TriangleAlertIcon} size={14} color="warning" />
      )}
      <Text variant="caption" color={isOverLimit ? "warning" : "textSecondary"}>
        <Strong color={isOverLimit ? "warning" : "textPrimary"}>
          {formatHours(plannedSeconds)}
        </Strong>{" "}
        {weeklyLimitSeconds
          ? t("schedule.ofLimit", { hours: formatHours(weeklyLimitSeconds) })
          : "h"}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 28,
    paddingTop: 2,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
  cells: { flexDirection: "row", justifyContent: "center" },
}));
