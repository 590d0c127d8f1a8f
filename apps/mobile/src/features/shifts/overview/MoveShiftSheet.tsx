import {
  addDays,
  getIsoWeekday,
  listDates,
} from "@tidyshift/domain/rules/calendar";
import { DAY_SECONDS, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { LocalShiftTimes } from "@tidyshift/domain/rules/shift-times";
import { capitalizeText } from "@tidyshift/locales/formatters";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import {
  addToLocalTime,
  moveStartTime,
  toLocalShiftTimes,
  toShiftTimestamps,
} from "../local-times";
import { OverlapBanner } from "../OverlapBanner";
import { listShiftScopes, ScopeButtons } from "../ScopeButtons";
import { useUpdateShift } from "../shift-queries";
import { useFormatWeekday } from "../useFormatWeekday";
import { ChoiceStrip } from "./ChoiceStrip";
import { useShiftChange, type ShiftSheetProps } from "./useShiftChange";

// Other dates and times are set in the shift form.
const OFFERED_DAYS_BEFORE = 14;
const OFFERED_DAYS_AFTER = 28;
const TIME_STEP_SECONDS = 30 * MINUTE_SECONDS;

function listStartTimes(extraTimes: string[]): string[] {
  const steps = Array.from(
    { length: DAY_SECONDS / TIME_STEP_SECONDS },
    (_, index) => addToLocalTime("00:00", index * TIME_STEP_SECONDS),
  );
  return [...new Set([...steps, ...extraTimes])].sort();
}

export function MoveShiftSheet(props: ShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shift, onClose } = props;
  const { timezone } = useMembership().company;
  const { formatLocalDate, formatLocalTime, formatTimeRange } = useFormatters();
  const formatWeekday = useFormatWeekday();
  const savedTimes = toLocalShiftTimes(shift, timezone);
  const [times, setTimes] = useState(savedTimes);
  const change = useShiftChange(useUpdateShift(shift.id), "updated", props);
  const { start, end } = toShiftTimestamps(times, timezone);
  const dates = listDates({
    from: addDays(savedTimes.date, -OFFERED_DAYS_BEFORE),
    to: addDays(savedTimes.date, OFFERED_DAYS_AFTER),
  });

  function changeTimes(changes: Partial<LocalShiftTimes>): void {
    change.clearFailure();
    setTimes({ ...times, ...changes });
  }

  return (
    <BottomSheet
      title={t("shifts.moveTitle")}
      onClose={onClose}
      footer={
        <>
          {change.overlap && (
            <OverlapBanner
              overlap={change.overlap}
              requestedDate={
                change.refusedScope === "single" ? times.date : undefined
              }
              onMove={changeTimes}
            />
          )}
          <ScopeButtons
            scopes={listShiftScopes(shift, times.date)}
            label={t("shifts.moveTitle")}
            isDisabled={
              times.date === savedTimes.date &&
              times.startTime === savedTimes.startTime
            }
            pendingScope={change.pendingScope}
            refusedScope={change.refusedScope}
            onSelect={(scope) => change.applyChange({ scope, start, end })}
          />
        </>
      }
    >
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="headline">
          {capitalizeText(formatLocalDate(times.date, "long"))}
        </Text>
        <Text variant="headline" color="primary" isTabular>
          {formatTimeRange(start, end)}
        </Text>
      </View>
      <ChoiceStrip
        title={t("shifts.date")}
        options={dates.map((date) => ({
          value: date,
          caption: formatWeekday(getIsoWeekday(date)),
          label: formatLocalDate(date, "dayMonth"),
        }))}
        value={times.date}
        onChange={(date) => changeTimes({ date })}
      />
      <ChoiceStrip
        title={t("shifts.start")}
        options={listStartTimes([savedTimes.startTime, times.startTime]).map(
          (time) => ({ value: time, label: formatLocalTime(time) }),
        )}
        value={times.startTime}
        onChange={(startTime) => changeTimes(moveStartTime(times, startTime))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
