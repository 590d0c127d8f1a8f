import {
  countDays,
  listDates,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import { capitalizeText, formatDuration } from "@tidyshift/locales/formatters";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { DayLabel, useDayLabelWidth } from "../../ui/DayLabel";
import { Icon } from "../../ui/Icon";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { ShiftStatusChip } from "../shifts/ShiftStatusChip";
import { getOwnStatus } from "./own-schedule";
import type { OwnScheduleRow } from "./schedule-rows";

const TIME_RANGE_WIDTH = 108;

type ShiftRow = Extract<OwnScheduleRow, { kind: "shift" }>;

export function OwnScheduleRowView({
  row,
  now,
}: {
  row: OwnScheduleRow;
  now: Date;
}): ReactNode {
  return row.kind === "shift" ? (
    <OwnShiftRow row={row} now={now} />
  ) : (
    <FreeDaysRow range={row.range} />
  );
}

function OwnShiftRow({
  row: { shift, absence, date, isFirstOfDay },
  now,
}: {
  row: ShiftRow;
  now: Date;
}): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const { formatTimeRange } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <PressableRow
      style={styles.shiftRow}
      onPress={() => navigation.navigate("MyShift", { shiftId: shift.id })}
    >
      <DayLabel
        date={isFirstOfDay ? date : undefined}
        isToday={date === toLocalDate(now, timezone)}
      />
      <View style={styles.content}>
        <View
          style={[styles.titles, { flexBasis: TIME_RANGE_WIDTH * fontScale }]}
        >
          <Text variant="headline" isTabular>
            {formatTimeRange(shift.start, shift.end)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {shift.site.name}
          </Text>
        </View>
        <StatusOrDuration shift={shift} absence={absence} now={now} />
      </View>
      <Chevron />
    </PressableRow>
  );
}

function StatusOrDuration({
  shift,
  absence,
  now,
}: Pick<ShiftRow, "shift" | "absence"> & { now: Date }): ReactNode {
  const { t } = useTranslation();
  const status = getOwnStatus(shift, now);
  if (absence) {
    return (
      <StatusChip
        label={t(`shifts.absence.${absence.kind}`)}
        icon={CalendarOffIcon}
        tone="neutral"
      />
    );
  }
  if (status !== "scheduled") {
    return <ShiftStatusChip status={status} />;
  }
  return (
    <Text variant="bodySmall" color="textSecondary">
      {formatDuration(getSecondsBetween(shift.start, shift.end))}
    </Text>
  );
}

function FreeDaysRow({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const dayLabelWidth = useDayLabelWidth();
  const { formatLocalDate, formatDateRange, formatList } = useFormatters();
  const days =
    countDays(range) <= 2
      ? formatList(
          listDates(range).map((date) => formatLocalDate(date, "weekdayDay")),
        )
      : formatDateRange(range);
  return (
    <PressableRow style={styles.freeDaysRow}>
      <View style={[styles.freeDaysIcon, { width: dayLabelWidth }]}>
        <Icon icon={CoffeeIcon} size={16} />
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {capitalizeText(days)} · {t("mySchedule.noShifts")}
      </Text>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  shiftRow: { paddingVertical: 6 },
  // A status that does not fit beside the times wraps below them.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  freeDaysRow: { minHeight: 40 },
  freeDaysIcon: { alignItems: "center" },
});
