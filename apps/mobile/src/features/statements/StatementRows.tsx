import type {
  StatementSite,
  StatementVisit,
} from "@tidyshift/domain/schemas/statements";
import { formatDuration } from "@tidyshift/locales/formatters";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { DayLabel } from "../../ui/DayLabel";
import { Icon } from "../../ui/Icon";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import type { TextVariant } from "../../ui/tokens";

interface StatementSiteRowProps {
  site: StatementSite;
  isExpanded: boolean;
  onPress: () => void;
}

export function StatementSiteRow({
  site: { name, totals },
  isExpanded,
  onPress,
}: StatementSiteRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableRow
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.siteRow}
    >
      <View style={styles.content}>
        <Text variant="headline">{name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {`${t("reports.visitCount", { count: totals.visitCount })} · ${formatDuration(totals.durationSeconds)}`}
        </Text>
      </View>
      <Amount amount={totals.amount} variant="label" />
      <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={16} />
    </PressableRow>
  );
}

export function StatementVisitRow({
  visit,
}: {
  visit: StatementVisit;
}): ReactNode {
  const navigation = useStackNavigation();
  const { formatTimeRange } = useFormatters();
  return (
    <PressableRow
      onPress={() =>
        navigation.push("ShiftOverview", { shiftId: visit.shiftId })
      }
    >
      <DayLabel date={visit.date} />
      <View style={styles.content}>
        <Text variant="label" isTabular>
          {formatTimeRange(visit.arrivedAt, visit.finishedAt)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatDuration(visit.durationSeconds)}
        </Text>
      </View>
      <Amount amount={visit.amount} variant="bodySmall" />
      <Icon icon={ChevronRightIcon} size={16} />
    </PressableRow>
  );
}

/** `amount` is undefined without finance access, and null without a price. */
function Amount({
  amount,
  variant,
}: {
  amount: string | null | undefined;
  variant: TextVariant;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (amount === undefined) {
    return null;
  }
  return amount === null ? (
    <Text
      variant="caption"
      color="warning"
      align="right"
      style={styles.missingPrice}
    >
      {t("reports.noPrice")}
    </Text>
  ) : (
    <Text variant={variant} isTabular>
      {formatMoney(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  siteRow: { minHeight: 64 },
  content: { flex: 1 },
  missingPrice: { maxWidth: "28%" },
});
