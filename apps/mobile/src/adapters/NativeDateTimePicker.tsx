import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import {
  toInstant,
  toLocalDate,
  toLocalTime,
} from "@tidyshift/domain/rules/calendar";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import type { DateTimePickerProps } from "../ports/date-time-picker";
import { usePorts } from "../ports/ports";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { useColors } from "../ui/theme";

// The values are wall times of the company's zone. Showing them in UTC keeps the phone's zone out of them.
const PICKER_TIMEZONE = "UTC";

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  return mode === "date"
    ? toInstant(value, "12:00", PICKER_TIMEZONE)
    : toInstant("2000-01-01", value, PICKER_TIMEZONE);
}

function confirmDate(
  { mode, onChange, onClose }: DateTimePickerProps,
  date: Date,
): void {
  onClose();
  onChange(
    mode === "date"
      ? toLocalDate(date, PICKER_TIMEZONE)
      : toLocalTime(date, PICKER_TIMEZONE),
  );
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { getDeviceLocale } = usePorts();

  // The declarative component reopens its dialog on every render, which discards the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toPickerDate(props),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, date) => confirmDate(props, date),
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(() => toPickerDate(props));
  const isDateMode = props.mode === "date";
  return (
    <BottomSheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <Button
          label={t("common.done")}
          onPress={() => confirmDate(props, date)}
        />
      }
    >
      <SystemDateTimePicker
        mode={props.mode}
        display={isDateMode ? "inline" : "spinner"}
        value={date}
        timeZoneName={PICKER_TIMEZONE}
        // A locale would override the phone's 12 or 24-hour setting, so only the calendar gets one.
        locale={isDateMode ? i18n.language : undefined}
        accentColor={colors.primary}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export const NativeDateTimePicker =
  Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
