import type { UseQueryResult } from "@tanstack/react-query";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import type { Site } from "@tidyshift/domain/schemas/sites";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyQuery,
  type PagedQuery,
} from "../../api/company-queries";

export function useSites(
  search: string,
  { isArchived = false } = {},
): PagedQuery<CountedPage<Site>> {
  return useCompanyList(
    ["sites", search, isArchived],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/sites", {
        params: {
          path: { companyId },
          query: { search, cursor, archived: String(isArchived) },
        },
      }),
    getSearchOptions(search),
  );
}

export function useSite(id: string): UseQueryResult<Site> {
  return useCompanyQuery(["site", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/sites/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}
