import type { UseQueryResult } from "@tanstack/react-query";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type {
  Timesheet,
  TimesheetSummary,
} from "@tidyshift/domain/schemas/timesheets";
import {
  getSearchOptions,
  useCompanyList,
  useCompanyQuery,
  type PagedQuery,
} from "../../api/company-queries";
import { useShareDocument } from "../../api/useShareDocument";
import type { DocumentSharing } from "../reports/ExportAction";
import { addItemIds, type WithId } from "../reports/item-ids";

export function useTimesheetSummaries(
  range: DateRange,
  search: string,
): PagedQuery<Page<WithId<TimesheetSummary>>> {
  return useCompanyList(
    ["timesheets", range, search],
    ({ api, companyId }, cursor) =>
      addItemIds<TimesheetSummary>(
        api.GET("/v1/companies/{companyId}/timesheets", {
          params: { path: { companyId }, query: { ...range, search, cursor } },
        }),
        ({ memberId }) => memberId,
      ),
    getSearchOptions(search),
  );
}

export function useTimesheet(
  memberId: string,
  range: DateRange,
): UseQueryResult<Timesheet> {
  return useCompanyQuery(["timesheet", memberId, range], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/timesheets/{memberId}", {
      params: { path: { companyId, memberId }, query: range },
    }),
  );
}

export function useShareTeamTimesheets(
  range: DateRange,
): DocumentSharing<DocumentFormat> {
  return useShareDocument(({ api, companyId }, format: DocumentFormat) =>
    api.GET("/v1/companies/{companyId}/timesheets/export", {
      params: { path: { companyId }, query: { ...range, format } },
      parseAs: "arrayBuffer",
    }),
  );
}

export function useShareTimesheet(
  memberId: string,
  range: DateRange,
): DocumentSharing<DocumentFormat> {
  return useShareDocument(({ api, companyId }, format: DocumentFormat) =>
    api.GET("/v1/companies/{companyId}/timesheets/{memberId}/export", {
      params: { path: { companyId, memberId }, query: { ...range, format } },
      parseAs: "arrayBuffer",
    }),
  );
}
