import { MAX_REPORT_MONTHS } from "@tidyshift/domain/limits";
import { addMonths, type DateRange } from "@tidyshift/domain/rules/calendar";
import type { ValidationRule } from "@tidyshift/domain/schemas/validation-rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DateRow } from "./DateRow";
import { ListGroup } from "./ListGroup";

interface DateRangeSheetProps {
  initialRange: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

function findBrokenRule({ from, to }: DateRange): ValidationRule | undefined {
  if (to < from) {
    return "end_before_start";
  }
  return to >= addMonths(from, MAX_REPORT_MONTHS)
    ? "range_too_long"
    : undefined;
}

/** Picks a custom period. */
export function DateRangeSheet({
  initialRange,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const brokenRule = findBrokenRule(range);

  function applyRange(): void {
    onClose();
    onChange(range);
  }

  return (
    <BottomSheet
      title={t("period.custom")}
      onClose={onClose}
      footer={
        <Button
          label={t("period.apply")}
          isDisabled={brokenRule !== undefined}
          onPress={applyRange}
        />
      }
    >
      <ListGroup isOutlined>
        <DateRow
          label={t("period.from")}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
        />
        <DateRow
          label={t("period.to")}
          value={range.to}
          error={brokenRule && t(`validation.${brokenRule}`)}
          onChange={(to) => setRange({ ...range, to })}
        />
      </ListGroup>
    </BottomSheet>
  );
}
