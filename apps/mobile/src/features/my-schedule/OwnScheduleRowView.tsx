import {
  countDays,
  listDates,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import { capitalizeText, formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { DayLabel } from "../../ui/DayLabel";
import { Icon } from "../../ui/Icon";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { ShiftStatusChip } from "../shifts/ShiftStatusChip";
import { getOwnStatus } from "./own-schedule";
import type { OwnScheduleRow } from "./schedule-rows";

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
  row: { shift, date, isFirstOfDay },
  now,
}: {
  row: Extract<OwnScheduleRow, { kind: "shift" }>;
  now: Date;
}): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const { formatTimeRange } = useFormatters();
  const status = getOwnStatus(shift, now);
  return (
    <PressableRow
      style={styles.shiftRow}
      onPress={() => navigation.navigate("MyShift", { shiftId: shift.id })}
    >
      <DayLabel
        date={isFirstOfDay ? date : undefined}
        isToday={date === toLocalDate(now, timezone)}
      />
      <View style={styles.titles}>
        <Text variant="headline" isTabular>
          {formatTimeRange(shift.start, shift.end)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {shift.site.name}
        </Text>
      </View>
      {status === "scheduled" ? (
        <Text variant="bodySmall" color="textSecondary">
          {formatDuration(getSecondsBetween(shift.start, shift.end))}
        </Text>
      ) : (
        <ShiftStatusChip status={status} />
      )}
      <Chevron />
    </PressableRow>
  );
}

function FreeDaysRow({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatDateRange, formatList } = useFormatters();
  const days =
    countDays(range) <= 2
      ? formatList(
          listDates(range).map((date) => formatLocalDate(date, "weekdayDay")),
        )
      : formatDateRange(range);
  return (
    <PressableRow style={styles.freeDaysRow}>
      <View style={styles.freeDaysIcon}>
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
  titles: { flex: 1 },
  freeDaysRow: { minHeight: 40 },
  freeDaysIcon: { width: 40, alignItems: "center" },
});
