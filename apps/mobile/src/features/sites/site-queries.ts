import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import type {
  CreateSiteInput,
  Site,
  UpdateSiteInput,
} from "@tidyshift/domain/schemas/sites";
import {
  getSearchOptions,
  useCompanyAction,
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type CompanyAction,
  type PagedQuery,
} from "../../api/company-queries";

export function useSites(
  search: string,
  {
    isArchived = false,
    clientId,
  }: { isArchived?: boolean; clientId?: string } = {},
): PagedQuery<CountedPage<Site>> {
  return useCompanyList(
    ["sites", search, isArchived, clientId],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/sites", {
        params: {
          path: { companyId },
          query: { search, cursor, clientId, archived: String(isArchived) },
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

export function useCreateSite(): UseMutationResult<
  Site,
  Error,
  CreateSiteInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateSiteInput) =>
    api.POST("/v1/companies/{companyId}/sites", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useUpdateSite(
  id: string,
): UseMutationResult<Site, Error, UpdateSiteInput> {
  return useCompanyMutation(({ api, companyId }, body: UpdateSiteInput) =>
    api.PATCH("/v1/companies/{companyId}/sites/{id}", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}

export function useArchiveSite(
  id: string,
  onArchived: () => void,
): CompanyAction {
  return useCompanyAction(
    ({ api, companyId }) =>
      api.DELETE("/v1/companies/{companyId}/sites/{id}", {
        params: { path: { companyId, id } },
      }),
    onArchived,
  );
}

export function useRestoreSite(
  id: string,
): UseMutationResult<Site, Error, void> {
  return useCompanyMutation(({ api, companyId }) =>
    api.POST("/v1/companies/{companyId}/sites/{id}/restore", {
      params: { path: { companyId, id } },
    }),
  );
}
