import { addDays } from "@tidyshift/domain/rules/calendar";
import {
  getClockOutDate,
  setClockInTime,
  type LocalEntryTimes,
} from "@tidyshift/domain/rules/local-entry-times";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateRow } from "../../ui/DateRow";
import { ListGroup } from "../../ui/ListGroup";
import { TimeField } from "../../ui/TimeField";
import { spacing } from "../../ui/tokens";
import { OptionalTimeField } from "./OptionalTimeField";

interface EntryTimesFieldProps {
  value: LocalEntryTimes;
  onChange: (times: LocalEntryTimes) => void;
  hasError: boolean;
  isOutlined?: boolean;
}

/** The clock-in and the clock-out with their dates. */
export function EntryTimesField({
  value,
  onChange,
  hasError,
  isOutlined,
}: EntryTimesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clockInDate, clockInTime, clockOutTime } = value;
  const clockOutDate = getClockOutDate(value);
  // Once shown the row stays, because only it can make an entry last 24 hours or more.
  const [hasClockOutDateRow, setHasClockOutDateRow] = useState(false);
  if (!hasClockOutDateRow && clockOutDate !== clockInDate) {
    setHasClockOutDateRow(true);
  }

  return (
    <>
      <View style={styles.times}>
        <TimeField
          label={t("attendance.clockIn")}
          value={clockInTime}
          hasError={hasError}
          onChange={(time) => onChange(setClockInTime(value, time))}
        />
        <OptionalTimeField
          label={t("attendance.clockOut")}
          addLabel={t("attendance.addClockOut")}
          note={
            clockOutDate === addDays(clockInDate, 1)
              ? t("shifts.nextDay")
              : undefined
          }
          value={clockOutTime}
          hasError={hasError}
          onChange={(time) =>
            onChange({ ...value, clockOutTime: time, clockOutDate: null })
          }
        />
      </View>
      <ListGroup isOutlined={isOutlined}>
        <DateRow
          label={t("attendance.date")}
          value={clockInDate}
          onChange={(date) =>
            onChange({ ...value, clockInDate: date, clockOutDate: null })
          }
        />
        {hasClockOutDateRow && (
          <DateRow
            label={t("attendance.endDate")}
            value={clockOutDate}
            onChange={(date) => onChange({ ...value, clockOutDate: date })}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: spacing.sm },
});
