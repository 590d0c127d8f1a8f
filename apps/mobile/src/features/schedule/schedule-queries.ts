import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "@tidyshift/domain/limits";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  ScheduleBlock,
  ScheduleSummary,
} from "@tidyshift/domain/schemas/schedule";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyQuery,
  type ListQuery,
} from "../../api/company-queries";
import {
  toCleanerRow,
  toSiteRow,
  toUnassignedRow,
  type ScheduleGrouping,
  type ScheduleRow,
} from "./schedule-rows";

const REFETCH_MILLISECONDS = 60_000;

interface ScheduleFilter extends DateRange {
  search: string;
}

interface ScheduleRows {
  /** Undefined until the first page has loaded. */
  rows: ScheduleRow[] | undefined;
  /** The paged query of the cleaners or sites. */
  query: ListQuery<unknown>;
}

function useListOptions(search: string): ReturnType<typeof getSearchOptions> {
  return {
    ...getSearchOptions(search),
    refetchInterval: useIsFocused() && REFETCH_MILLISECONDS,
  };
}

/** They all share one row, so this loads every page. */
function useUnassignedBlocks(
  filter: ScheduleFilter,
): ScheduleBlock[] | undefined {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    useCompanyList(
      ["schedule", "unassigned", filter],
      ({ api, companyId }, cursor) =>
        api.GET("/v1/companies/{companyId}/schedule/unassigned", {
          params: {
            path: { companyId },
            query: { ...filter, cursor, limit: MAX_PAGE_SIZE },
          },
        }),
      useListOptions(filter.search),
    );

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return data?.items;
}

export function useScheduleRows(
  grouping: ScheduleGrouping,
  filter: ScheduleFilter,
): ScheduleRows {
  const { t } = useTranslation();
  const options = useListOptions(filter.search);
  const unassignedBlocks = useUnassignedBlocks(filter);
  const cleanersQuery = useCompanyList(
    ["schedule", "cleaners", filter],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/schedule/cleaners", {
        params: { path: { companyId }, query: { ...filter, cursor } },
      }),
    { ...options, enabled: grouping === "cleaner" },
  );
  const sitesQuery = useCompanyList(
    ["schedule", "sites", filter],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/schedule/sites", {
        params: { path: { companyId }, query: { ...filter, cursor } },
      }),
    { ...options, enabled: grouping === "site" },
  );

  const rows = useMemo(() => {
    const pagedRows =
      grouping === "cleaner"
        ? cleanersQuery.data?.items.map(toCleanerRow)
        : sitesQuery.data?.items.map(toSiteRow);
    return pagedRows && unassignedBlocks?.length
      ? [
          toUnassignedRow(t("shifts.unassigned"), unassignedBlocks),
          ...pagedRows,
        ]
      : pagedRows;
  }, [grouping, cleanersQuery.data, sitesQuery.data, unassignedBlocks, t]);

  return { rows, query: grouping === "cleaner" ? cleanersQuery : sitesQuery };
}

export function useScheduleSummary(
  range: DateRange,
): UseQueryResult<ScheduleSummary> {
  return useCompanyQuery(["schedule", "summary", range], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/schedule/summary", {
      params: { path: { companyId }, query: range },
    }),
  );
}
