import type { UseQueryResult } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "@tidyshift/domain/limits";
import type { AttendancePage } from "@tidyshift/domain/schemas/attendance";
import type { DamageReportPage } from "@tidyshift/domain/schemas/damage-reports";
import {
  useCompanyAction,
  useCompanyMutation,
  useCompanyQuery,
  type CompanyAction,
} from "../../../api/company-queries";
import type { ScopedRequest, ShiftMutation } from "../shift-queries";

export const OVERVIEW_REFETCH_MILLISECONDS = 30_000;

export function useShiftTimeEntries(
  shiftId: string,
): UseQueryResult<AttendancePage> {
  return useCompanyQuery(
    ["shiftTimeEntries", shiftId],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/time-entries", {
        params: {
          path: { companyId },
          query: { shiftId, limit: MAX_PAGE_SIZE },
        },
      }),
    { refetchInterval: OVERVIEW_REFETCH_MILLISECONDS },
  );
}

export function useShiftDamageReports(
  shiftId: string,
): UseQueryResult<DamageReportPage> {
  return useCompanyQuery(
    ["shiftOverviewDamage", shiftId],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/damage-reports", {
        params: {
          path: { companyId },
          query: { shiftId, limit: MAX_PAGE_SIZE },
        },
      }),
    { refetchInterval: OVERVIEW_REFETCH_MILLISECONDS },
  );
}

export function useCancelShift(id: string): ShiftMutation {
  return useCompanyMutation(({ api, companyId }, query: ScopedRequest) =>
    api.POST("/v1/companies/{companyId}/shifts/{id}/cancel", {
      params: { path: { companyId, id }, query },
    }),
  );
}

export function useRestoreShift(id: string): ShiftMutation {
  return useCompanyMutation(({ api, companyId }, query: ScopedRequest) =>
    api.POST("/v1/companies/{companyId}/shifts/{id}/restore", {
      params: { path: { companyId, id }, query },
    }),
  );
}

export function useAcknowledgeRating(id: string): CompanyAction {
  return useCompanyAction(({ api, companyId }) =>
    api.POST("/v1/companies/{companyId}/shifts/{id}/rating/acknowledge", {
      params: { path: { companyId, id } },
    }),
  );
}
