import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Dashboard } from "@tidyshift/domain/schemas/dashboard";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type ListQuery,
} from "../../api/company-queries";
import type { ShiftMutation } from "../shifts/shift-queries";

const REFRESH_INTERVAL_MILLISECONDS = 30_000;

/** Screens stay mounted behind others, so only the one in front polls. */
function useRefetchInterval(): number | false {
  return useIsFocused() && REFRESH_INTERVAL_MILLISECONDS;
}

/** `attentionLimit` is the number of items to fetch of each kind. */
export function useDashboard(
  attentionLimit?: number,
): UseQueryResult<Dashboard> {
  return useCompanyQuery(
    ["dashboard", attentionLimit],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/dashboard", {
        params: { path: { companyId }, query: { attentionLimit } },
      }),
    { refetchInterval: useRefetchInterval() },
  );
}

export function useDayShifts(date: string): ListQuery<Shift> {
  return useCompanyList(
    ["dayShifts", date],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/shifts", {
        params: {
          path: { companyId },
          query: { from: date, to: date, cursor },
        },
      }),
    { refetchInterval: useRefetchInterval() },
  );
}

export function useExtendSeries(
  id: string,
): ShiftMutation<{ untilDate: string }> {
  return useCompanyMutation(({ api, companyId }, body: { untilDate: string }) =>
    api.POST("/v1/companies/{companyId}/shifts/{id}/extend", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}
