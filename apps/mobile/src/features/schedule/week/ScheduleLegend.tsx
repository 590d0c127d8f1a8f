import type { LucideIcon } from "lucide-react-native";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import MoonIcon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { spacing, tones, type ColorName } from "../../../ui/tokens";
import { SHIFT_STATUS_STYLES } from "../../shifts/ShiftStatusChip";

const LEGEND_STATUSES = [
  "completed",
  "in_progress",
  "late",
  "missed",
  "canceled",
] as const;

export function ScheduleLegend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      {LEGEND_STATUSES.map((status) => {
        const { icon, tone } = SHIFT_STATUS_STYLES[status];
        const color =
          tone === "active" ? tones.active.fill : tones[tone].content;
        return (
          <LegendItem
            key={status}
            icon={icon}
            color={color}
            label={t(`shiftStatus.${status}`)}
          />
        );
      })}
      <LegendItem icon={CalendarOffIcon} label={t("shifts.absence.other")} />
      <LegendItem icon={MoonIcon} label={t("schedule.overnight")} />
      <LegendItem label={t("shiftStatus.scheduled")} />
    </View>
  );
}

function LegendItem({
  icon,
  color = "textSecondary",
  label,
}: {
  icon?: LucideIcon;
  color?: ColorName;
  label: string;
}): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.item}>
      {icon ? (
        <Icon icon={icon} size={12} strokeWidth={2.4} color={color} />
      ) : (
        <View style={styles.swatch} />
      )}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: 3,
    backgroundColor: colors.surfaceMuted,
  },
}));
