import type { Rate } from "@tidyshift/domain/schemas/rates";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ListGroup } from "../../ui/ListGroup";
import { PressableRow } from "../../ui/PressableRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useToday } from "../../ui/useNow";

/** `history` is ordered newest first. */
export function RateHistory({ history }: { history: Rate[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatLocalDate } = useFormatters();
  const today = useToday();
  const currentRate = history.find(
    ({ effectiveFrom }) => effectiveFrom === null || effectiveFrom <= today,
  );

  return (
    <>
      <SectionHeader variant="label" title={t("rates.history")} />
      <ListGroup isOutlined>
        {history.map((rate) => (
          <PressableRow key={rate.effectiveFrom ?? "first"}>
            <View style={styles.period}>
              <Text>
                {rate.effectiveFrom === null
                  ? t("rates.fromStart")
                  : t("rates.fromDate", {
                      date: formatLocalDate(rate.effectiveFrom, "dayMonthYear"),
                    })}
              </Text>
              {rate === currentRate && (
                <StatusChip
                  label={t("rates.current")}
                  icon={CheckIcon}
                  tone="success"
                />
              )}
            </View>
            <Text variant="headline" isTabular>
              {rate.amount === null
                ? t("rates.notSet")
                : formatMoney(rate.amount)}
            </Text>
          </PressableRow>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  period: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
