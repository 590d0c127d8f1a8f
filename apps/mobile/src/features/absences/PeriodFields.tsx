import {
  addDays,
  countDays,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateRow } from "../../ui/DateRow";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { spacing } from "../../ui/tokens";
import { ChoiceTile } from "../shifts/ChoiceTile";

const PRESET_DAY_COUNTS = [1, 2, 3, 7];

interface PeriodFieldsProps {
  range: DateRange;
  /** Shown at the last day, unless that lies before the first. */
  error?: string;
  onChange: (range: DateRange) => void;
}

/** The first and last day of a period, with its common lengths one tap away, as children of a ScreenBody. */
export function PeriodFields({
  range: { from, to },
  error,
  onChange,
}: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("absences.duration")} variant="label" />
      <View role="radiogroup" style={styles.presets}>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <ChoiceTile
            key={dayCount}
            role="radio"
            label={t("absences.dayCount", { count: dayCount })}
            isChecked={countDays({ from, to }) === dayCount}
            onPress={() => onChange({ from, to: addDays(from, dayCount - 1) })}
            style={styles.preset}
          />
        ))}
      </View>
      <ListGroup>
        <DateRow
          label={t("period.from")}
          value={from}
          onChange={(date) =>
            onChange({ from: date, to: date > to ? date : to })
          }
        />
        <DateRow
          label={t("period.to")}
          value={to}
          error={to < from ? t("validation.end_before_start") : error}
          onChange={(date) => onChange({ from, to: date })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", gap: spacing.sm },
  preset: { flex: 1 },
});
