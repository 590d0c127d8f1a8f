import {
  localDateSchema,
  localTimeSchema,
} from "@tidyshift/domain/schemas/fields";
import type { DateTimePickerProps } from "@tidyshift/mobile/src/ports/date-time-picker";
import { BottomSheet } from "@tidyshift/mobile/src/ui/BottomSheet";
import { Button } from "@tidyshift/mobile/src/ui/Button";
import { TextField } from "@tidyshift/mobile/src/ui/TextField";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

const FORMATS = {
  date: { label: "YYYY-MM-DD", schema: localDateSchema },
  time: { label: "HH:mm", schema: localTimeSchema },
};

/** Takes the value as typed text. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const { label, schema } = FORMATS[mode];

  function confirmValue(): void {
    onClose();
    onChange(text);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t("common.done")}
          isDisabled={!schema.safeParse(text).success}
          onPress={confirmValue}
        />
      }
    >
      <TextField label={label} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
