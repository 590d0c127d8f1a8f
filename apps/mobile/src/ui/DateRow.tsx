import type { ReactNode } from "react";
import { useFormatters } from "../i18n/FormattersProvider";
import { usePorts } from "../ports/ports";
import { ValueRow } from "./FieldRow";
import { useDisclosure } from "./useDisclosure";

interface DateRowProps {
  label: string;
  /** "YYYY-MM-DD" */
  value: string;
  onChange: (localDate: string) => void;
  error?: string;
}

/** A FieldRow that opens the phone's date picker. */
export function DateRow({
  label,
  value,
  onChange,
  error,
}: DateRowProps): ReactNode {
  const { DateTimePicker } = usePorts();
  const { formatLocalDate } = useFormatters();
  const picker = useDisclosure();
  return (
    <>
      <ValueRow
        label={label}
        value={formatLocalDate(value, "medium")}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
