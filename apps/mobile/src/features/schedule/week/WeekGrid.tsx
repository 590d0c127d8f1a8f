import { FlashList } from "@shopify/flash-list";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { ListQuery } from "../../../api/company-queries";
import { FAB_CLEARANCE } from "../../../ui/Fab";
import { loadNextPage, NextPageStatus } from "../../../ui/PagedList";
import { useRefreshControl } from "../../../ui/useRefreshControl";
import { useScheduleSummary } from "../schedule-queries";
import type { ScheduleRow } from "../schedule-rows";
import { ScheduleLegend } from "./ScheduleLegend";
import { calculateWeekLayout } from "./week-layout";
import { WeekHeader } from "./WeekHeader";
import { WeekRow } from "./WeekRow";

interface WeekGridProps {
  range: DateRange;
  rows: ScheduleRow[];
  query: ListQuery<unknown>;
  onOpenDay: (date: string) => void;
}

export function WeekGrid({
  range,
  rows,
  query,
  onOpenDay,
}: WeekGridProps): ReactNode {
  const refreshControl = useRefreshControl();
  const { width } = useWindowDimensions();
  const summary = useScheduleSummary(range).data;
  const layout = calculateWeekLayout(range, width, rows, summary);

  return (
    <>
      <WeekHeader layout={layout} onOpenDay={onOpenDay} />
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <WeekRow row={item} layout={layout} onOpenDay={onOpenDay} />
        )}
        ListFooterComponent={
          query.hasNextPage ? (
            <NextPageStatus query={query} />
          ) : (
            <ScheduleLegend />
          )
        }
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
});
