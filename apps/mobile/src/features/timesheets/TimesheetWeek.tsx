import type {
  TimesheetDay,
  TimesheetPeriod,
} from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { DayLabel } from "../../ui/DayLabel";
import { ListGroup } from "../../ui/ListGroup";
import { PressableRow } from "../../ui/PressableRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useToday } from "../../ui/useNow";
import { describeWorkedTime } from "./timesheet-text";
import { TimesheetEntryRow } from "./TimesheetEntryRow";

export function TimesheetWeek({
  week,
  days,
}: {
  week: TimesheetPeriod;
  days: TimesheetDay[];
}): ReactNode {
  const { formatDateRange } = useFormatters();
  return (
    <View style={styles.week}>
      <SectionHeader title={formatDateRange(week)}>
        <Text variant="headline" isTabular>
          {formatDuration(week.workedSeconds)}
        </Text>
      </SectionHeader>
      <ListGroup>
        {days.map((day) => (
          <DayRows key={day.date} day={day} />
        ))}
      </ListGroup>
    </View>
  );
}

/** A day with one entry is one row. Any other day starts with a row of its own. */
function DayRows({ day }: { day: TimesheetDay }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const isToday = day.date === useToday();
  const hasSummary = day.segments.length > 1 || day.absenceKind !== null;

  return (
    <View>
      {hasSummary && (
        <PressableRow style={styles.summaryRow}>
          <DayLabel date={day.date} isToday={isToday} />
          <DaySummary day={day} />
        </PressableRow>
      )}
      {day.segments.map((segment) => (
        <TimesheetEntryRow
          key={segment.entry.id}
          entry={segment.entry}
          leading={
            <DayLabel
              date={hasSummary ? undefined : day.date}
              isToday={isToday}
            />
          }
          description={describeWorkedTime(
            t,
            formatTimeRange(segment.start, segment.end),
            segment,
          )}
          durationSeconds={segment.workedSeconds}
          isNested={hasSummary}
        />
      ))}
    </View>
  );
}

function DaySummary({ day }: { day: TimesheetDay }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { start, end, absenceKind } = day;

  return (
    <View accessible style={styles.summary}>
      {start !== null && end !== null && (
        <View>
          <View style={styles.totalLine}>
            <Text variant="label">{t("timesheets.dayTotal")}</Text>
            <Text variant="label" isTabular>
              {formatDuration(day.workedSeconds)}
            </Text>
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {describeWorkedTime(t, formatTimeRange(start, end), day)}
          </Text>
        </View>
      )}
      {absenceKind !== null && (
        <View style={styles.chip}>
          <StatusChip
            label={t(`shifts.absence.${absenceKind}`)}
            icon={CalendarOffIcon}
            tone="neutral"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md, paddingTop: spacing.md },
  summaryRow: { alignItems: "flex-start" },
  summary: { flex: 1, alignSelf: "center", gap: spacing.xs },
  // The padding aligns the total with the durations of the entries, which end in a chevron.
  totalLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingRight: spacing.xl,
  },
  chip: { flexDirection: "row" },
});
