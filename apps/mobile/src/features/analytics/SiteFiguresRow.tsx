import { formatDuration } from "@tidyshift/locales/formatters";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import TrendingDownIcon from "lucide-react-native/icons/trending-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DetailLine } from "../../ui/DetailLine";
import { PressableRow } from "../../ui/PressableRow";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import {
  hasMissingRates,
  type SiteColumns,
  type SiteFigures,
} from "./useSiteColumns";

const MIN_NAME_WIDTH = 100;

export function SiteColumnTitles({
  layout: { columns, columnWidth },
}: {
  layout: SiteColumns;
}): ReactNode {
  return (
    <View aria-hidden style={styles.cells}>
      {columns.map(({ title }) => (
        <Text
          key={title}
          variant="caption"
          color="textSecondary"
          align="right"
          style={{ width: columnWidth }}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

interface SiteFiguresRowProps {
  figures: SiteFigures;
  layout: SiteColumns;
  onPress: () => void;
}

export function SiteFiguresRow({
  figures,
  layout: { columns, columnWidth, hasAmounts },
  onPress,
}: SiteFiguresRowProps): ReactNode {
  const { t } = useTranslation();
  const {
    averageDurationSeconds = null,
    averagePlannedSeconds = null,
    isLossMaking = false,
  } = figures;
  // Without amounts, the visits have a column of their own.
  const details: string[] = hasAmounts
    ? [t("reports.visitCount", { count: figures.visitCount })]
    : [];
  if (averageDurationSeconds !== null && averagePlannedSeconds !== null) {
    details.push(
      t("analytics.averageValue", {
        duration: formatDuration(averageDurationSeconds),
      }),
      t("analytics.plannedValue", {
        duration: formatDuration(averagePlannedSeconds),
      }),
    );
  }

  return (
    <PressableRow onPress={onPress}>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="label" style={styles.name}>
            {figures.name}
          </Text>
          <View style={styles.cells}>
            {columns.map(({ title, formatValue, getColor }) => (
              <Text
                key={title}
                aria-label={`${title}: ${formatValue(figures)}`}
                variant={getColor ? "label" : "bodySmall"}
                color={getColor?.(figures)}
                align="right"
                isTabular
                style={{ minWidth: columnWidth }}
              >
                {formatValue(figures)}
              </Text>
            ))}
          </View>
        </View>
        <DetailLine parts={details} variant="caption" />
        {(isLossMaking || hasMissingRates(figures)) && (
          <SiteChips figures={figures} />
        )}
      </View>
    </PressableRow>
  );
}

function SiteChips({
  figures: { isLossMaking, unpricedVisitCount = 0, uncostedSeconds = 0 },
}: {
  figures: SiteFigures;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {isLossMaking && (
        <StatusChip
          label={t("analytics.lossMaking")}
          icon={TrendingDownIcon}
          tone="danger"
        />
      )}
      {unpricedVisitCount > 0 && (
        <StatusChip
          label={t("reports.noPrice")}
          icon={CircleAlertIcon}
          tone="warning"
        />
      )}
      {uncostedSeconds > 0 && (
        <StatusChip
          label={t("analytics.noHourlyCost")}
          icon={CircleAlertIcon}
          tone="warning"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2 },
  // Figures that do not fit beside the name wrap below it and stay in their columns.
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  cells: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    marginLeft: "auto",
  },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginVertical: 2,
  },
});
