import { toLocalTime } from "@tidyshift/domain/rules/calendar";
import { useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { TimeField } from "../../ui/TimeField";
import { useDisclosure } from "../../ui/useDisclosure";

interface OptionalTimeFieldProps extends Omit<
  ComponentProps<typeof TimeField>,
  "value"
> {
  value: string | null;
  addLabel: string;
}

/** A TimeField for an end time. While `value` is null, it is a button that opens the picker at the current time. */
export function OptionalTimeField({
  value,
  addLabel,
  ...props
}: OptionalTimeFieldProps): ReactNode {
  const { DateTimePicker, clock } = usePorts();
  const { timezone } = useMembership().company;
  const [initialTime] = useState(() => toLocalTime(clock.now(), timezone));
  const picker = useDisclosure();

  if (value !== null) {
    return <TimeField value={value} {...props} />;
  }
  return (
    <>
      <Button
        label={addLabel}
        variant="neutral"
        size="small"
        onPress={picker.open}
        style={styles.button}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="time"
          title={props.label}
          value={initialTime}
          onChange={props.onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 60 },
});
