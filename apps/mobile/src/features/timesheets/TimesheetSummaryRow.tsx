import type { TimesheetSummary } from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/Avatar";
import { PressableRow } from "../../ui/PressableRow";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { RowTitle } from "../attendance/RowTitle";
import { describeDayCounts } from "./timesheet-text";

export function TimesheetSummaryRow({
  summary,
  onPress,
}: {
  summary: TimesheetSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { memberName, totals, awaitingReviewCount } = summary;

  return (
    <PressableRow onPress={onPress} style={styles.row}>
      <Avatar name={memberName} />
      <View style={styles.content}>
        <RowTitle title={memberName} variant="headline">
          <Text variant="bodySmall" isTabular>
            {formatDuration(totals.workedSeconds)}
          </Text>
        </RowTitle>
        <Text variant="bodySmall" color="textSecondary">
          {describeDayCounts(t, summary)}
        </Text>
        {awaitingReviewCount > 0 && (
          <View style={styles.chip}>
            <StatusChip
              label={t("more.reviewCount", { count: awaitingReviewCount })}
              icon={FlagIcon}
              tone="warning"
            />
          </View>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  content: { flex: 1 },
  chip: { flexDirection: "row", marginTop: spacing.xs },
});
