import { FlashList } from "@shopify/flash-list";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { ListQuery } from "../api/company-queries";
import { Button } from "./Button";
import { NoSearchResults } from "./EmptyState";
import { FAB_CLEARANCE } from "./Fab";
import { ListGroupCell, type SeparatorInset } from "./ListGroup";
import { QueryView } from "./QueryView";
import { ScreenBody } from "./ScreenBody";
import { SectionHeader } from "./SectionHeader";
import { useColors } from "./theme";
import { spacing } from "./tokens";
import { useBottomInset } from "./useBottomInset";
import { useRefreshControl } from "./useRefreshControl";

export interface ListSection {
  title: string;
  detail?: string;
}

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same title form one group under that title. */
  getSection?: (item: Item) => ListSection;
  inset?: SeparatorInset;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown when there are no items and `search` is empty. */
  empty: ReactNode;
  errorTitle?: string;
  search?: string;
  hasFab?: boolean;
  isInSheet?: boolean;
}

/** A virtualized list of a paged query, with its loading, error, offline, empty and no-results states. */
export function PagedList<Item extends { id: string }>(
  props: PagedListProps<Item>,
): ReactNode {
  return (
    <QueryView query={props.query} errorTitle={props.errorTitle}>
      {({ items }) => <LoadedList {...props} items={items} />}
    </QueryView>
  );
}

function LoadedList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  getSection,
  inset,
  header,
  empty,
  search = "",
  hasFab = false,
  isInSheet = false,
}: PagedListProps<Item> & { items: Item[] }): ReactNode {
  const refreshControl = useRefreshControl();
  const paddingBottom =
    useBottomInset() + (hasFab ? FAB_CLEARANCE : spacing.lg);

  function isSameSection(item: Item, neighbor: Item | undefined): boolean {
    return (
      neighbor !== undefined &&
      getSection?.(item).title === getSection?.(neighbor).title
    );
  }

  function renderItem({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    const isFirst = !isSameSection(item, items[index - 1]);
    return (
      <View>
        {isFirst && getSection && (
          <View
            style={[
              styles.sectionHeader,
              index > 0 && styles.laterSectionHeader,
            ]}
          >
            <SectionHeader {...getSection(item)} />
          </View>
        )}
        <ListGroupCell
          isFirst={isFirst}
          isLast={!isSameSection(item, items[index + 1])}
          inset={inset}
        >
          {renderRow(item)}
        </ListGroupCell>
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScreenBody isRefreshable={!isInSheet}>
        {header}
        {search === "" ? empty : <NoSearchResults search={search} />}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={isInSheet ? undefined : refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: spacing.sm,
        paddingHorizontal: isInSheet ? 0 : spacing.lg,
        paddingBottom,
      }}
    />
  );
}

export function loadNextPage(query: ListQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void fetchNextPageAfterRefetch(query);
  }
}

/** By default `fetchNextPage` cancels a running refetch, which leaves the loaded pages outdated. */
async function fetchNextPageAfterRefetch(
  query: ListQuery<unknown>,
): Promise<void> {
  const options = { cancelRefetch: false };
  const result = await query.fetchNextPage(options);
  // During a refetch, the call only waits for it and adds no page.
  if (
    !result.isError &&
    result.data?.items.length === query.data?.items.length
  ) {
    await query.fetchNextPage(options);
  }
}

export function NextPageStatus({
  query,
}: {
  query: ListQuery<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} style={styles.footer} />;
  }
  return (
    query.isFetchNextPageError && (
      <Button
        label={t("common.loadMore")}
        variant="text"
        icon={RefreshCwIcon}
        onPress={() => loadNextPage(query)}
      />
    )
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  sectionHeader: { paddingBottom: spacing.md },
  laterSectionHeader: { paddingTop: spacing.md },
  footer: { padding: spacing.lg },
});
