import type { UseQueryResult } from "@tanstack/react-query";
import type { Dashboard } from "@tidyshift/domain/schemas/dashboard";
import { useCompanyQuery } from "../../api/company-queries";

export function useDashboard(): UseQueryResult<Dashboard> {
  return useCompanyQuery(["dashboard"], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/dashboard", {
      params: { path: { companyId } },
    }),
  );
}
