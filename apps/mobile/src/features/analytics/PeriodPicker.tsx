import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { DateRangeSheet } from "../../ui/DateRangeSheet";
import { PeriodStepper } from "../../ui/PeriodStepper";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import {
  getAdjacentPeriod,
  getPresetPeriod,
  PERIOD_KINDS,
  type AnalyticsPeriod,
} from "./periods";

export function PeriodPicker({
  period,
  onChange,
}: {
  period: AnalyticsPeriod;
  onChange: (period: AnalyticsPeriod) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatLocalDate } = useFormatters();
  const today = useToday();
  const rangeSheet = useDisclosure();
  const { kind, range } = period;

  function formatLabel(): string {
    if (kind === "month") {
      return capitalizeText(formatLocalDate(range.from, "monthYear"));
    }
    if (kind === "twelveWeeks" && range.to.startsWith(today.slice(0, 4))) {
      return `${formatLocalDate(range.from, "dayMonth")} – ${formatLocalDate(range.to, "dayMonth")}`;
    }
    // formatDateRange names the years only if they differ.
    const year = range.from.slice(0, 4);
    const isWithinOtherYear =
      range.to.startsWith(year) && !today.startsWith(year);
    return isWithinOtherYear
      ? `${formatDateRange(range)} ${year}`
      : formatDateRange(range);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.presets}>
        <SegmentedControl
          options={PERIOD_KINDS.map((value) => ({
            value,
            label: t(`analytics.periods.${value}`),
          }))}
          value={kind}
          onChange={(newKind) =>
            newKind === "custom"
              ? rangeSheet.open()
              : onChange(getPresetPeriod(newKind, today))
          }
        />
      </View>
      <PeriodStepper
        label={formatLabel()}
        onStep={(step) => onChange(getAdjacentPeriod(period, step))}
        onPressLabel={kind === "custom" ? rangeSheet.open : undefined}
      />
      {rangeSheet.isOpen && (
        <DateRangeSheet
          initialRange={range}
          onChange={(newRange) => onChange({ kind: "custom", range: newRange })}
          onClose={rangeSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.sm },
  presets: { paddingHorizontal: spacing.sm },
});
