import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type {
  Client,
  CreateClientInput,
  UpdateClientInput,
} from "@tidyshift/domain/schemas/clients";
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

export function useClients(search: string): PagedQuery<CountedPage<Client>> {
  return useCompanyList(
    ["clients", search],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/clients", {
        params: { path: { companyId }, query: { search, cursor } },
      }),
    getSearchOptions(search),
  );
}

export function useClient(id: string): UseQueryResult<Client> {
  return useCompanyQuery(["client", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/clients/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export function useCreateClient(): UseMutationResult<
  Client,
  Error,
  CreateClientInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateClientInput) =>
    api.POST("/v1/companies/{companyId}/clients", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useUpdateClient(
  id: string,
): UseMutationResult<Client, Error, UpdateClientInput> {
  return useCompanyMutation(({ api, companyId }, body: UpdateClientInput) =>
    api.PATCH("/v1/companies/{companyId}/clients/{id}", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}

export function useDeleteClient(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.DELETE("/v1/companies/{companyId}/clients/{id}", {
        params: { path: { companyId, id } },
      }),
    () => toast.success(t("clients.deleted")),
  );
}

export function useSendPortalInvite(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/clients/{id}/invite", {
        params: { path: { companyId, id } },
      }),
    ({ contactEmail }) =>
      toast.success(t("invites.sent", { email: contactEmail })),
  );
}
