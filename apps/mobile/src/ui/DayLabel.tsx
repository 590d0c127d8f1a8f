import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/FormattersProvider";
import { Text } from "./Text";

const DAY_LABEL_WIDTH = 40;

/** The weekday above the day of the month, at the start of a row. Without `date` it only keeps the space. */
export function DayLabel({
  date,
  isToday = false,
}: {
  date: string | undefined;
  isToday?: boolean;
}): ReactNode {
  const { formatLocalDate } = useFormatters();
  return (
    <View style={styles.label}>
      {date !== undefined && (
        <>
          <Text
            variant={isToday ? "captionStrong" : "caption"}
            color={isToday ? "primary" : "textSecondary"}
          >
            {capitalizeText(formatLocalDate(date, "weekday"))}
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
  label: { minWidth: DAY_LABEL_WIDTH, alignItems: "center" },
  day: { lineHeight: 24 },
});
