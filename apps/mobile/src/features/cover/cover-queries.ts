import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type {
  AppliedSubstitutions,
  ApplySubstitutionsInput,
  SubstitutionChoice,
  SubstitutionProposal,
  SubstitutionSource,
} from "@tidyshift/domain/schemas/substitutions";
import { useCompanyMutation, useCompanyQuery } from "../../api/company-queries";

export function useProposal(
  source: SubstitutionSource,
  items: SubstitutionChoice[],
): UseQueryResult<SubstitutionProposal> {
  return useCompanyQuery(
    ["substitutions", source, items],
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/substitutions/preview", {
        params: { path: { companyId } },
        body: { source, items },
      }),
    { keepsPreviousData: true, persistence: "never" },
  );
}

export function useApplySubstitutions(): UseMutationResult<
  AppliedSubstitutions,
  Error,
  ApplySubstitutionsInput
> {
  return useCompanyMutation(
    ({ api, companyId }, body: ApplySubstitutionsInput) =>
      api.POST("/v1/companies/{companyId}/substitutions", {
        params: { path: { companyId } },
        body,
      }),
  );
}
