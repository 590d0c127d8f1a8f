import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../ui/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { useRefreshControl } from "../../ui/useRefreshControl";

interface ReportListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
}

/** The virtualized, refreshable body of a report that is loaded whole. */
export function ReportList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
}: ReportListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
