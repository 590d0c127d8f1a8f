import type { DayRevenue } from "@tidyshift/domain/schemas/dashboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { pressedStyle } from "../../ui/motion";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { tileStyles } from "./tile-styles";

export function RevenueTile({
  revenue: { completed, planned, missingPriceCount },
}: {
  revenue: DayRevenue;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatShortMoney } = useFormatters();

  return (
    <Pressable
      role="button"
      accessibilityHint={t("more.analytics")}
      onPress={() => navigation.navigate("Analytics")}
      style={({ pressed }) => [
        tileStyles.revenue,
        styles.tile,
        pressed && pressedStyle,
      ]}
    >
      <View>
        <Text variant="caption" color="textSecondary">
          {t("dashboard.revenue")}
        </Text>
        <Text variant="title1" isTabular>
          {formatShortMoney(completed)}
        </Text>
      </View>
      <ProgressBar
        fraction={Number(planned) > 0 ? Number(completed) / Number(planned) : 0}
      />
      <View style={styles.footnotes}>
        <Text variant="caption" color="textSecondary">
          {t("dashboard.plannedRevenue", { amount: formatShortMoney(planned) })}
        </Text>
        {missingPriceCount > 0 && (
          <Text variant="caption" color="warning">
            {t("dashboard.missingPrices", { count: missingPriceCount })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { backgroundColor: colors.surface },
  footnotes: { gap: 2, marginTop: spacing.xs },
}));
