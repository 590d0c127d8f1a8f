import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type {
  Company,
  UpdateCompanyInput,
} from "@tidyshift/domain/schemas/companies";
import type {
  Profile,
  UpdateProfileInput,
} from "@tidyshift/domain/schemas/members";
import { useCompanyMutation, useCompanyQuery } from "../../api/company-queries";

export function useProfile(): UseQueryResult<Profile> {
  return useCompanyQuery(["profile"], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/profile", {
      params: { path: { companyId } },
    }),
  );
}

export function useUpdateProfile(): UseMutationResult<
  Profile,
  Error,
  UpdateProfileInput
> {
  return useCompanyMutation(({ api, companyId }, body: UpdateProfileInput) =>
    api.PATCH("/v1/companies/{companyId}/profile", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useCompanyDetails(): UseQueryResult<Company> {
  return useCompanyQuery(["details"], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}", { params: { path: { companyId } } }),
  );
}

export function useUpdateCompany(): UseMutationResult<
  Company,
  Error,
  UpdateCompanyInput
> {
  return useCompanyMutation(({ api, companyId }, body: UpdateCompanyInput) =>
    api.PATCH("/v1/companies/{companyId}", {
      params: { path: { companyId } },
      body,
    }),
  );
}
