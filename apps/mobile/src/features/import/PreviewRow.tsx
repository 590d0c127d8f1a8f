import type { ImportRow } from "@tidyshift/domain/schemas/imports";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CheckIcon from "lucide-react-native/icons/check";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlusIcon from "lucide-react-native/icons/plus";
import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { IconText } from "../../ui/IconText";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useFormatWeekday } from "../shifts/useFormatWeekday";

const ACTION_CHIPS = {
  create: { labelKey: "import.createdCount", icon: PlusIcon, tone: "success" },
  update: {
    labelKey: "import.updatedCount",
    icon: PencilIcon,
    tone: "warning",
  },
  unchanged: {
    labelKey: "import.unchangedCount",
    icon: CheckIcon,
    tone: "neutral",
  },
} as const;

function RecurrenceSummary({ rule }: { rule: RecurrenceRule }): ReactNode {
  const { formatLocalTime, formatDateRange } = useFormatters();
  const formatWeekday = useFormatWeekday();
  const weekdays = rule.weekdays.map(formatWeekday).join(", ");

  return (
    <>
      <IconText
        icon={RepeatIcon}
      >{`${weekdays} · ${formatLocalTime(rule.startTime)}–${formatLocalTime(rule.endTime)}`}</IconText>
      <IconText icon={CalendarIcon}>
        {formatDateRange({ from: rule.startDate, to: rule.untilDate })}
      </IconText>
    </>
  );
}

export function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const { labelKey, icon, tone } = ACTION_CHIPS[row.action];
  const details = row.role
    ? [t(`team.roles.${row.role}`), ...row.details]
    : row.details;

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="headline" style={styles.name}>
          {row.name}
        </Text>
        <StatusChip label={t(labelKey)} icon={icon} tone={tone} />
      </View>
      {details.length > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {details.join(" · ")}
        </Text>
      )}
      {row.recurrence && <RecurrenceSummary rule={row.recurrence} />}
      {row.changedFields.length > 0 && (
        <IconText icon={PencilIcon}>
          {row.changedFields
            .map((field) => t(`import.fields.${field}`))
            .join(", ")}
        </IconText>
      )}
      {row.needsPin && (
        <IconText icon={MapPinOffIcon} color="warning">
          {t("sites.noPin")}
        </IconText>
      )}
      {row.keepsPreviousPin && (
        <IconText icon={MapPinIcon} color="warning">
          {t("import.keepsPreviousPin")}
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  name: { flex: 1 },
});
