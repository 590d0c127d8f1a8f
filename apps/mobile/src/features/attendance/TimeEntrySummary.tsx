import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { TimeEntryBreak } from "@tidyshift/domain/schemas/time-entries";
import { formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

const MISSING_VALUE = "–";

/** The recorded times and breaks. */
export function TimeEntrySummary({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const { clockInAt, clockOutAt, workedSeconds } = entry;

  function formatDateIfNotShiftDate(instant: string): string | undefined {
    const date = formatDate(instant, "dayMonthYear");
    return date === formatDate(entry.shiftStart, "dayMonthYear")
      ? undefined
      : date;
  }

  return (
    <ListGroup>
      <View style={styles.figures}>
        <Figure
          label={t("attendance.clockIn")}
          value={formatTime(clockInAt)}
          note={formatDateIfNotShiftDate(clockInAt)}
        />

        <Figure
          label={t("attendance.clockOut")}
          value={clockOutAt === null ? MISSING_VALUE : formatTime(clockOutAt)}
          note={
            clockOutAt === null
              ? t("attendance.notYet")
              : formatDateIfNotShiftDate(clockOutAt)
          }
        />

        <Figure
          label={t("attendance.worked")}
          value={
            workedSeconds === null
              ? MISSING_VALUE
              : formatDuration(workedSeconds)
          }
        />
      </View>
      {entry.breaks.map((entryBreak) => (
        <BreakRow key={entryBreak.id} entryBreak={entryBreak} />
      ))}
    </ListGroup>
  );
}

function Figure({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <Text variant="title2" align="center" isTabular>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      )}
    </View>
  );
}

function BreakRow({
  entryBreak: { startAt, endAt },
}: {
  entryBreak: TimeEntryBreak;
}): ReactNode {
  const { t } = useTranslation();
  const formatTimeSpan = useFormatTimeSpan();

  return (
    <ListRow
      icon={CoffeeIcon}
      title={`${t("attendance.break")} ${formatTimeSpan(startAt, endAt)}`}
      value={
        endAt === null
          ? undefined
          : formatDuration(getSecondsBetween(startAt, endAt))
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    paddingVertical: spacing.lg,
  },
  // The negative margin hides the divider of each line's first figure outside the group.
  figure: {
    flexGrow: 1,
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
