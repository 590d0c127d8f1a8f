import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type {
  CreateMemberInput,
  Member,
  UpdateMemberInput,
} from "@tidyshift/domain/schemas/members";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import {
  getSearchOptions,
  useCompanyAction,
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type CompanyAction,
  type PagedQuery,
} from "../../api/company-queries";

export function useMembers(
  search: string,
  { isActive = true } = {},
): PagedQuery<CountedPage<Member>> {
  return useCompanyList(
    ["members", search, isActive],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/members", {
        params: {
          path: { companyId },
          query: { search, cursor, active: String(isActive) },
        },
      }),
    getSearchOptions(search),
  );
}

export function useMember(id: string): UseQueryResult<Member> {
  return useCompanyQuery(["member", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/members/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export function useCreateMember(): UseMutationResult<
  Member,
  Error,
  CreateMemberInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateMemberInput) =>
    api.POST("/v1/companies/{companyId}/members", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useUpdateMember(
  id: string,
): UseMutationResult<Member, Error, UpdateMemberInput> {
  return useCompanyMutation(({ api, companyId }, body: UpdateMemberInput) =>
    api.PATCH("/v1/companies/{companyId}/members/{id}", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}

export function useDeactivateMember(
  id: string,
  onDeactivated: () => void,
): CompanyAction {
  return useCompanyAction(
    ({ api, companyId }) =>
      api.DELETE("/v1/companies/{companyId}/members/{id}", {
        params: { path: { companyId, id } },
      }),
    onDeactivated,
  );
}

export function useReactivateMember(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/members/{id}/reactivate", {
        params: { path: { companyId, id } },
      }),
    () => toast.success(t("team.reactivated")),
  );
}

export function useSendMemberInvite(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/members/{id}/invite", {
        params: { path: { companyId, id } },
      }),
    ({ email }) => toast.success(t("invites.sent", { email })),
  );
}
