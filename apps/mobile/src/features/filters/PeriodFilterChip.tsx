import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { DateRangeSheet } from "../../ui/DateRangeSheet";
import { OptionSheet } from "../../ui/OptionSheet";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { PERIOD_PRESETS, resolvePeriod, type Period } from "./period";
import { PickerChip } from "./PickerChip";

export function PeriodFilterChip({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const customSheet = useDisclosure();
  const isPreset = typeof value === "string";
  const options = [
    ...PERIOD_PRESETS.map((preset) => ({
      value: preset,
      label: t(`filters.periods.${preset}`),
    })),
    { value: "custom" as const, label: t("period.custom") },
  ];

  return (
    <>
      <PickerChip
        label={
          isPreset ? t(`filters.periods.${value}`) : formatDateRange(value)
        }
        renderSheet={(onClose) => (
          <OptionSheet
            title={t("filters.period")}
            options={options}
            value={isPreset ? value : "custom"}
            onChange={(option) =>
              option === "custom" ? customSheet.open() : onChange(option)
            }
            onClose={onClose}
          />
        )}
      />
      {customSheet.isOpen && (
        <DateRangeSheet
          initialRange={resolvePeriod(value, today)}
          onChange={onChange}
          onClose={customSheet.close}
        />
      )}
    </>
  );
}
