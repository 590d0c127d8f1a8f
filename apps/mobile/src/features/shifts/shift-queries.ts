import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type {
  AvailabilityQuery,
  MemberAvailability,
} from "@tidyshift/domain/schemas/schedule";
import type {
  ChangedShift,
  CreateShiftInput,
  Shift,
  ShiftScope,
  UpdateShiftInput,
} from "@tidyshift/domain/schemas/shifts";
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type ListQuery,
} from "../../api/company-queries";

export interface ScopedRequest {
  scope: ShiftScope;
}

export type ShiftMutation<Variables = ScopedRequest> = UseMutationResult<
  ChangedShift,
  Error,
  Variables
>;

type UpdateRequest = ScopedRequest & UpdateShiftInput;

export function useShift(
  id: string,
  refetchInterval?: number,
): UseQueryResult<Shift> {
  return useCompanyQuery(
    ["shift", id],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/shifts/{id}", {
        params: { path: { companyId, id } },
      }),
    { refetchInterval },
  );
}

export function useMemberAvailability(
  interval: Pick<AvailabilityQuery, "start" | "end" | "excludeShiftId">,
  search: string,
): ListQuery<MemberAvailability> {
  return useCompanyList(
    ["availability", interval, search],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/schedule/availability", {
        params: { path: { companyId }, query: { ...interval, search, cursor } },
      }),
    { keepsPreviousData: true, persistence: "never" },
  );
}

export function useCreateShift(): UseMutationResult<
  Shift,
  Error,
  CreateShiftInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateShiftInput) =>
    api.POST("/v1/companies/{companyId}/shifts", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useUpdateShift(id: string): ShiftMutation<UpdateRequest> {
  return useCompanyMutation(
    ({ api, companyId }, { scope, ...body }: UpdateRequest) =>
      api.PATCH("/v1/companies/{companyId}/shifts/{id}", {
        params: { path: { companyId, id }, query: { scope } },
        body,
      }),
  );
}
