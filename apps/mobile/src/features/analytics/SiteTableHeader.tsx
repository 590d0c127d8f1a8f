import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OptionSheet } from "../../ui/OptionSheet";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import type { SiteSorting } from "./site-order";
import { SiteColumnTitles } from "./SiteFiguresRow";
import type { SiteColumns } from "./useSiteColumns";

interface SiteTableHeaderProps {
  title?: string;
  layout: SiteColumns;
  sorting: SiteSorting;
}

export function SiteTableHeader({
  title,
  layout,
  sorting: { order, availableOrders, setOrder },
}: SiteTableHeaderProps): ReactNode {
  const { t } = useTranslation();
  const orderSheet = useDisclosure();

  return (
    <View>
      <View style={styles.titleLine}>
        {title !== undefined && (
          <Text role="heading" variant="label">
            {title}
          </Text>
        )}
        <TextLink
          label={t(`analytics.orders.${order}`)}
          icon={ArrowUpDownIcon}
          onPress={orderSheet.open}
        />
      </View>
      <View style={styles.columnTitles}>
        <SiteColumnTitles layout={layout} />
      </View>
      {orderSheet.isOpen && (
        <OptionSheet
          title={t("analytics.sortSites")}
          options={availableOrders.map((value) => ({
            value,
            label: t(`analytics.orders.${value}`),
          }))}
          value={order}
          onChange={setOrder}
          onClose={orderSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  columnTitles: {
    flexDirection: "row",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
