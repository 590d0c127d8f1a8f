import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { SiteAnalytics } from "@tidyshift/domain/schemas/analytics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "../../ui/BottomSheet";
import { Separator } from "../../ui/ListGroup";
import { PagedList } from "../../ui/PagedList";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/tokens";
import { useSiteAnalytics } from "./analytics-queries";
import type { SiteSorting } from "./site-order";
import { SiteFiguresRow } from "./SiteFiguresRow";
import { SiteTableHeader } from "./SiteTableHeader";
import type { SiteColumns } from "./useSiteColumns";

interface SiteListSheetProps {
  range: DateRange;
  layout: SiteColumns;
  sorting: SiteSorting;
  onSelect: (site: SiteAnalytics) => void;
  onClose: () => void;
  /** A sheet on top of this one. */
  children: ReactNode;
}

/** Every site with work in `range`, with search and paging. */
export function SiteListSheet({
  range,
  layout,
  sorting,
  onSelect,
  onClose,
  children,
}: SiteListSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const sitesQuery = useSiteAnalytics(range, sorting.order, search);

  return (
    <BottomSheet
      title={t("analytics.tables.sites")}
      size="full"
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField placeholder={t("common.search")} onSearch={setSearch} />
      </View>
      <SiteTableHeader layout={layout} sorting={sorting} />
      <Separator />
      <View
        style={[styles.list, sitesQuery.isPlaceholderData && styles.outdated]}
      >
        {/* The key scrolls a new order back to its start. */}
        <PagedList
          key={sorting.order}
          query={sitesQuery}
          search={search}
          renderRow={(site) => (
            <SiteFiguresRow
              figures={site}
              layout={layout}
              onPress={() => onSelect(site)}
            />
          )}
          empty={null}
          isInSheet
        />
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  outdated: { opacity: 0.5 },
  search: { paddingHorizontal: spacing.lg },
});
