import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ListQuery } from "../api/company-queries";
import { BottomSheet } from "./BottomSheet";
import { PagedList } from "./PagedList";
import { SearchField } from "./SearchField";
import { spacing } from "./tokens";

interface RecordPickerSheetProps<Item> {
  title: string;
  query: ListQuery<Item>;
  search: string;
  onSearch: (search: string) => void;
  /** Usually a CheckRow. */
  renderRow: (item: Item) => ReactNode;
  /** Shown when there are no records at all. */
  empty: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet for choosing among the server's records, with search and paging. */
export function RecordPickerSheet<Item extends { id: string }>({
  title,
  query,
  search,
  onSearch,
  renderRow,
  empty,
  footer,
  onClose,
}: RecordPickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} size="full" footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchField placeholder={t("common.search")} onSearch={onSearch} />
      </View>
      <PagedList
        query={query}
        search={search}
        renderRow={renderRow}
        empty={empty}
        isInSheet
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
