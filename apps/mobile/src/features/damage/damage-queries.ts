import type { UseQueryResult } from "@tanstack/react-query";
import type {
  DamageReport,
  DamageReportPage,
  DamageStatus,
} from "@tidyshift/domain/schemas/damage-reports";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import {
  useCompanyAction,
  useCompanyList,
  useCompanyQuery,
  type CompanyAction,
  type PagedQuery,
} from "../../api/company-queries";

export function useDamageReports(
  status: DamageStatus,
  siteId: string | undefined,
): PagedQuery<DamageReportPage> {
  return useCompanyList(
    ["damageReports", status, siteId],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/damage-reports", {
        params: { path: { companyId }, query: { status, siteId, cursor } },
      }),
    { keepsPreviousData: true },
  );
}

export function useDamageReport(id: string): UseQueryResult<DamageReport> {
  return useCompanyQuery(["damageReport", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/damage-reports/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export function useSetDamageStatus(id: string): CompanyAction<DamageStatus> {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }, status: DamageStatus) =>
      api.PATCH("/v1/companies/{companyId}/damage-reports/{id}", {
        params: { path: { companyId, id } },
        body: { status },
      }),
    ({ status }) => toast.success(t(`damage.statusSaved.${status}`)),
  );
}
