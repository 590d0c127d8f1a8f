import type { DayProgress } from "@tidyshift/domain/schemas/dashboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { BrandPanel } from "../../ui/BrandPanel";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { SHIFT_STATUS_STYLES } from "../shifts/ShiftStatusChip";
import { ProgressSegments } from "./ProgressSegments";
import { tileStyles } from "./tile-styles";

// Longer numbers do not fit beside the revenue tile.
const MIN_FULL_WIDTH_SHIFT_COUNT = 100;

export function ProgressTile({
  progress,
}: {
  progress: DayProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <BrandPanel
      style={[
        tileStyles.progress,
        progress.totalCount >= MIN_FULL_WIDTH_SHIFT_COUNT && styles.fullWidth,
      ]}
    >
      <View accessible>
        <Text variant="caption" color="onBrandSecondary">
          {t("dashboard.shiftsDone")}
        </Text>
        <Text variant="title1" color="onBrand" isTabular>
          {formatNumber(progress.completedCount)}
          <Text color="onBrandSecondary">{` ${t("dashboard.ofTotal", { total: formatNumber(progress.totalCount) })}`}</Text>
        </Text>
      </View>
      <ProgressSegments progress={progress} />
      <ProgressLegend progress={progress} />
    </BrandPanel>
  );
}

function ProgressLegend({ progress }: { progress: DayProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { inProgressCount, lateCount, missedCount, scheduledCount } = progress;
  const entries = [
    { status: "in_progress", count: inProgressCount, color: "accent" },
    { status: "late", count: lateCount, color: "warningFill" },
    { status: "missed", count: missedCount, color: "warningFill" },
  ] as const;
  const visibleEntries = entries.filter(({ count }) => count > 0);

  return (
    <View style={styles.legend}>
      {visibleEntries.map(({ status, count, color }) => (
        <View key={status} style={styles.legendEntry}>
          <Icon
            icon={SHIFT_STATUS_STYLES[status].icon}
            size={12}
            color={color}
            strokeWidth={2.4}
          />
          <Text variant="caption" color={color}>
            {t(`dashboard.legend.${status}`, {
              count,
              total: formatNumber(count),
            })}
          </Text>
        </View>
      ))}
      {visibleEntries.length === 0 && (
        <Text variant="caption" color="onBrandSecondary">
          {scheduledCount > 0
            ? t("dashboard.legend.remaining", {
                total: formatNumber(scheduledCount),
              })
            : t("dashboard.legend.noneRemaining")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { flexBasis: "100%" },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: spacing.xs,
  },
  legendEntry: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
  },
});
