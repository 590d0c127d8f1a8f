import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  Analytics,
  AnalyticsExportQuery,
  MemberAnalytics,
  SiteAnalytics,
} from "@tidyshift/domain/schemas/analytics";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyQuery,
  type PagedQuery,
} from "../../api/company-queries";
import { useShareDocument } from "../../api/useShareDocument";
import { useLanguage } from "../../i18n/language";
import type { QueryState } from "../../ui/QueryView";
import type { DocumentSharing } from "../reports/ExportAction";
import { addItemIds, type WithId } from "../reports/item-ids";
import { SITE_ORDER_PARAMS, type SiteOrder } from "./site-order";

export function useMemberAnalytics(
  range: DateRange,
  search: string,
): PagedQuery<Page<WithId<MemberAnalytics>>> {
  return useCompanyList(
    ["memberAnalytics", range, search],
    ({ api, companyId }, cursor) =>
      addItemIds<MemberAnalytics>(
        api.GET("/v1/companies/{companyId}/analytics/members", {
          params: { path: { companyId }, query: { ...range, search, cursor } },
        }),
        ({ memberId }) => memberId,
      ),
    getSearchOptions(search),
  );
}

export function useSiteAnalytics(
  range: DateRange,
  order: SiteOrder,
  search: string,
): PagedQuery<Page<WithId<SiteAnalytics>>> {
  return useCompanyList(
    ["siteAnalytics", range, order, search],
    ({ api, companyId }, cursor) =>
      addItemIds<SiteAnalytics>(
        api.GET("/v1/companies/{companyId}/analytics/sites", {
          params: {
            path: { companyId },
            query: { ...range, ...SITE_ORDER_PARAMS[order], search, cursor },
          },
        }),
        ({ siteId }) => siteId,
      ),
    getSearchOptions(search),
  );
}

interface AnalyticsOverview {
  analytics: Analytics;
  /** Both lists hold at least their first page. */
  members: MemberAnalytics[];
  sites: SiteAnalytics[];
}

/** Loads the three parts of the screen in parallel, with one loading and error state. */
export function useAnalyticsOverview(
  range: DateRange,
  order: SiteOrder,
): QueryState<AnalyticsOverview> & { isSorting: boolean } {
  const analyticsQuery = useCompanyQuery<Analytics>(
    ["analytics", range],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/analytics", {
        params: { path: { companyId }, query: range },
      }),
  );
  const membersQuery = useMemberAnalytics(range, "");
  const sitesQuery = useSiteAnalytics(range, order, "");
  const queries = [analyticsQuery, membersQuery, sitesQuery];
  const { error, errorUpdatedAt } =
    queries.find((query) => query.error !== null) ?? analyticsQuery;
  const analytics = analyticsQuery.data;
  const members = membersQuery.data?.items;
  const sites = sitesQuery.data?.items;

  return {
    data: analytics && members && sites && { analytics, members, sites },
    error,
    errorUpdatedAt,
    isPaused: queries.some((query) => query.isPaused),
    isSorting: sitesQuery.isPlaceholderData,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

type AnalyticsFile = Pick<AnalyticsExportQuery, "table" | "format">;

export function useShareAnalytics(
  range: DateRange,
): DocumentSharing<AnalyticsFile> {
  const { language } = useLanguage();
  return useShareDocument(({ api, companyId }, file: AnalyticsFile) =>
    api.GET("/v1/companies/{companyId}/analytics/export", {
      params: { path: { companyId }, query: { ...range, ...file, language } },
      parseAs: "arrayBuffer",
    }),
  );
}
