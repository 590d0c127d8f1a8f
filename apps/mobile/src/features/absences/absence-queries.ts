import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "@tidyshift/domain/limits";
import type {
  Absence,
  CreateAbsenceInput,
  UpdateAbsenceInput,
} from "@tidyshift/domain/schemas/absences";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import {
  useCompanyAction,
  useCompanyMutation,
  useCompanyQuery,
  type CompanyAction,
} from "../../api/company-queries";
import { useToday } from "../../ui/useNow";

/** The member's current and coming absences, by first day. */
export function useMemberAbsences(
  memberId: string | undefined,
): UseQueryResult<Page<Absence>> {
  const from = useToday();
  return useCompanyQuery(["absences", memberId, from], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/absences", {
      params: {
        path: { companyId },
        query: { memberId, from, limit: MAX_PAGE_SIZE },
      },
    }),
  );
}

export function useAbsence(id: string): UseQueryResult<Absence> {
  return useCompanyQuery(["absence", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/absences/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

export function useCreateAbsence(): UseMutationResult<
  Absence,
  Error,
  CreateAbsenceInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateAbsenceInput) =>
    api.POST("/v1/companies/{companyId}/absences", {
      params: { path: { companyId } },
      body,
    }),
  );
}

export function useUpdateAbsence(
  id: string,
): UseMutationResult<Absence, Error, UpdateAbsenceInput> {
  return useCompanyMutation(({ api, companyId }, body: UpdateAbsenceInput) =>
    api.PATCH("/v1/companies/{companyId}/absences/{id}", {
      params: { path: { companyId, id } },
      body,
    }),
  );
}

export function useDeleteAbsence(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.DELETE("/v1/companies/{companyId}/absences/{id}", {
        params: { path: { companyId, id } },
      }),
    () => toast.success(t("absences.removed")),
  );
}
