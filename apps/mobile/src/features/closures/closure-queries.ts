import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import {
  closureSchema,
  type ApplyClosureInput,
  type Closure,
  type ClosureCounts,
} from "@tidyshift/domain/schemas/closures";
import { useCompanyMutation, useCompanyQuery } from "../../api/company-queries";

/** Stays without data while `closure` is incomplete. */
export function useClosurePreview(
  closure: Closure,
): UseQueryResult<ClosureCounts> {
  return useCompanyQuery(
    ["closurePreview", closure],
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/closures/preview", {
        params: { path: { companyId } },
        body: closure,
      }),
    { enabled: closureSchema.safeParse(closure).success, persistence: "never" },
  );
}

export function useApplyClosure(): UseMutationResult<
  ClosureCounts,
  Error,
  ApplyClosureInput
> {
  return useCompanyMutation(({ api, companyId }, body: ApplyClosureInput) =>
    api.POST("/v1/companies/{companyId}/closures", {
      params: { path: { companyId } },
      body,
    }),
  );
}
