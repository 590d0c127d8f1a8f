import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/FormattersProvider";
import { Text } from "./Text";
import { useTextScale } from "./useTextScale";

const DAY_LABEL_WIDTH = 40;

/** The width of a DayLabel, which grows with its text. */
export function useDayLabelWidth(): number {
  return DAY_LABEL_WIDTH * useTextScale();
}

/** The weekday, or "Today", above the day of the month, at the start of a row. Without `date` it only keeps the space. */
export function DayLabel({
  date,
  isToday = false,
}: {
  date: string | undefined;
  isToday?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const minWidth = useDayLabelWidth();
  return (
    <View style={[styles.label, { minWidth }]}>
      {date !== undefined && (
        <>
          <Text
            variant={isToday ? "captionStrong" : "caption"}
            color={isToday ? "primary" : "textSecondary"}
          >
            {isToday
              ? t("common.todayShort")
              : capitalizeText(formatLocalDate(date, "weekday"))}
          </Text>
          <Text
            variant="title2"
            color={isToday ? "primary" : "textPrimary"}
            isTabular
            style={styles.day}
          >
            {Number(date.slice(-2))}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: "center" },
  day: { lineHeight: 24 },
});
