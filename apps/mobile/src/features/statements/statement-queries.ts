import type { UseQueryResult } from "@tanstack/react-query";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type { Statement } from "@tidyshift/domain/schemas/statements";
import { useCompanyQuery } from "../../api/company-queries";
import { useShareDocument } from "../../api/useShareDocument";
import type { DocumentSharing } from "../reports/ExportAction";

function toMonthParam({ from }: DateRange): string {
  return from.slice(0, "YYYY-MM".length);
}

export function useStatement(
  id: string,
  range: DateRange,
): UseQueryResult<Statement> {
  const month = toMonthParam(range);
  return useCompanyQuery(["statement", id, month], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/clients/{id}/statement", {
      params: { path: { companyId, id }, query: { month } },
    }),
  );
}

export function useShareStatement(
  id: string,
  range: DateRange,
): DocumentSharing<DocumentFormat> {
  return useShareDocument(({ api, companyId }, format: DocumentFormat) =>
    api.GET("/v1/companies/{companyId}/clients/{id}/statement/export", {
      params: {
        path: { companyId, id },
        query: { month: toMonthParam(range), format },
      },
      parseAs: "arrayBuffer",
    }),
  );
}
