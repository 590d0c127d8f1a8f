import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type {
  PortalDamageReport,
  PortalDamageReportQuery,
  PortalSite,
  PortalVisitDetail,
  PortalVisitPage,
} from "@tidyshift/domain/schemas/portal";
import type { RateVisitInput } from "@tidyshift/domain/schemas/proof-of-service";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type PagedQuery,
} from "../../api/company-queries";
import { useShareDocument } from "../../api/useShareDocument";
import { useLanguage } from "../../i18n/language";

export function usePortalSites(search: string): PagedQuery<Page<PortalSite>> {
  return useCompanyList(
    ["portalSites", search],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/portal/sites", {
        params: { path: { companyId }, query: { search, cursor } },
      }),
    getSearchOptions(search),
  );
}

export function usePortalVisits(
  siteId: string | undefined,
): PagedQuery<PortalVisitPage> {
  return useCompanyList(
    ["portalVisits", siteId],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/portal/visits", {
        params: { path: { companyId }, query: { siteId, cursor } },
      }),
  );
}

export function usePortalVisit(id: string): UseQueryResult<PortalVisitDetail> {
  return useCompanyQuery(["portalVisit", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/portal/visits/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export function useRateVisit(
  id: string,
): UseMutationResult<unknown, Error, RateVisitInput> {
  return useCompanyMutation(({ api, companyId }, body: RateVisitInput) =>
    api.PUT("/v1/companies/{companyId}/portal/visits/{id}/rating", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}

export function usePortalDamageReports(
  filter: Pick<PortalDamageReportQuery, "siteId" | "status">,
): PagedQuery<Page<PortalDamageReport>> {
  return useCompanyList(
    ["portalDamageReports", filter],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/portal/damage-reports", {
        params: { path: { companyId }, query: { ...filter, cursor } },
      }),
  );
}

export function usePortalDamageReport(
  id: string,
): UseQueryResult<PortalDamageReport> {
  return useCompanyQuery(["portalDamageReport", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/portal/damage-reports/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export type PdfCollection = "visits" | "damage-reports";

/** Shares the PDF of a record in the app's language. Owners and managers get the same file as the client. */
export function useSharePortalPdf(
  collection: PdfCollection,
  id: string,
): { share: () => void; isPending: boolean } {
  const { language } = useLanguage();
  return useShareDocument(({ api, companyId }) =>
    api.GET(`/v1/companies/{companyId}/portal/${collection}/{id}/pdf`, {
      params: { path: { companyId, id }, query: { language } },
      parseAs: "arrayBuffer",
    }),
  );
}
