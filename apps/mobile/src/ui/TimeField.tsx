import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useFormatters } from "../i18n/FormattersProvider";
import { usePorts } from "../ports/ports";
import { getFieldOutline } from "./field-outline";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { useColors } from "./theme";
import { useDisclosure } from "./useDisclosure";

interface TimeFieldProps {
  label: string;
  /** "HH:mm" */
  value: string;
  onChange: (localTime: string) => void;
  /** Shown after the label, such as "next day". */
  note?: string;
  hasError?: boolean;
}

/** Opens the phone's time picker. */
export function TimeField({
  label,
  value,
  onChange,
  note,
  hasError = false,
}: TimeFieldProps): ReactNode {
  const { DateTimePicker } = usePorts();
  const colors = useColors();
  const { formatLocalTime } = useFormatters();
  const picker = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        onPress={picker.open}
        style={({ pressed }) => [
          styles.field,
          getFieldOutline(colors, { isFocused: picker.isOpen, hasError }),
          pressed && pressedStyle,
        ]}
      >
        <Text variant="caption" color={hasError ? "danger" : "textSecondary"}>
          {note === undefined ? label : `${label} · ${note}`}
        </Text>
        <Text variant="title2" isTabular>
          {formatLocalTime(value)}
        </Text>
      </Pressable>
      {picker.isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 60, justifyContent: "center" },
});
