import type { Member } from "@tidyshift/domain/schemas/members";
import type { Site } from "@tidyshift/domain/schemas/sites";
import {
  getSearchOptions,
  useCompanyList,
  type ListQuery,
} from "../../api/company-queries";

export function useSiteOptions(search: string): ListQuery<Site> {
  return useCompanyList(
    ["siteOptions", search],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/sites", {
        params: {
          path: { companyId },
          query: { search, cursor, archived: "false" },
        },
      }),
    getSearchOptions(search),
  );
}

export function useMemberOptions(search: string): ListQuery<Member> {
  return useCompanyList(
    ["memberOptions", search],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/members", {
        params: {
          path: { companyId },
          query: { search, cursor, active: "true" },
        },
      }),
    getSearchOptions(search),
  );
}
