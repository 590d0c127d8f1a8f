import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Analytics } from "@tidyshift/domain/schemas/analytics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ListGroup } from "../../ui/ListGroup";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useToday } from "../../ui/useNow";
import type { ChartPoint } from "./chart/chart-geometry";
import { LineChart } from "./chart/LineChart";
import { useFormatHours } from "./useFormatHours";

type Bucket = Analytics["series"][number];

/** Shows revenue. It shows hours if the user has no finance access or no visit has a price. */
export function TrendCard({
  analytics: { totals, series, bucketUnit },
}: {
  analytics: Analytics;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatLocalDate, formatShortMoney } =
    useFormatters();
  const formatHours = useFormatHours();
  const today = useToday();
  const totalRevenue = totals.revenue ?? undefined;
  const isRevenue = totalRevenue !== undefined;
  const title = t(isRevenue ? "analytics.revenue" : "reports.hoursWorked");

  function readValue({
    revenue,
    workedSeconds,
  }: Bucket): Pick<ChartPoint, "value" | "valueLabel"> {
    if (!isRevenue) {
      return {
        value: workedSeconds / HOUR_SECONDS,
        valueLabel: formatHours(workedSeconds),
      };
    }
    return typeof revenue === "string"
      ? { value: Number(revenue), valueLabel: formatShortMoney(revenue) }
      : { value: null, valueLabel: t("reports.noPrice") };
  }

  // The axis spans the whole range, but the curve ends today: a future date has no value, rather than 0.
  const points = series
    .filter(({ from, workedSeconds }) => from <= today || workedSeconds > 0)
    .map((bucket) => ({
      ...readValue(bucket),
      periodLabel:
        bucketUnit === "day"
          ? formatLocalDate(bucket.from, "short")
          : formatDateRange(bucket),
    }));

  return (
    <ListGroup>
      <View style={styles.card}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <Text role="heading" variant="title1" isTabular>
            {isRevenue
              ? formatShortMoney(totalRevenue)
              : formatHours(totals.workedSeconds)}
          </Text>
        </View>
        <LineChart
          label={title}
          points={points}
          axisLabels={series.map(({ from }) =>
            formatLocalDate(
              from,
              bucketUnit === "month" ? "dayMonthYear" : "dayMonth",
            ),
          )}
          formatTick={(tick) =>
            isRevenue
              ? formatShortMoney(String(tick))
              : formatHours(tick * HOUR_SECONDS)
          }
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.md },
});
