import type { UseQueryResult } from "@tanstack/react-query";
import type { Member } from "@tidyshift/domain/schemas/members";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyQuery,
  type PagedQuery,
} from "../../api/company-queries";

export function useMembers(
  search: string,
  { isActive = true } = {},
): PagedQuery<CountedPage<Member>> {
  return useCompanyList(
    ["members", search, isActive],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/members", {
        params: {
          path: { companyId },
          query: { search, cursor, active: String(isActive) },
        },
      }),
    getSearchOptions(search),
  );
}

export function useMember(id: string): UseQueryResult<Member> {
  return useCompanyQuery(["member", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/members/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}
