import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { Plan } from "@tidyshift/domain/schemas/plan";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import {
  useCompanyAction,
  useCompanyQuery,
  type CompanyAction,
} from "../../api/company-queries";
import { ACCOUNT_QUERY_KEY } from "../../auth/account-query";
import {
  useCompanySelection,
  useMembership,
} from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";

export function usePlan(): UseQueryResult<Plan> {
  const queryClient = useQueryClient();
  const { company } = useMembership();
  const planQuery = useCompanyQuery(["plan"], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/plan", {
      params: { path: { companyId } },
    }),
  );

  // Reading the plan can change its status, which the account holds too.
  const isAccountOutdated =
    planQuery.data !== undefined &&
    planQuery.data.status !== company.planStatus;
  useEffect(() => {
    if (isAccountOutdated) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  }, [isAccountOutdated, queryClient]);

  return planQuery;
}

export function useSendBillingLink(): CompanyAction {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const { account } = useCompanySelection();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/plan/billing-link", {
        params: { path: { companyId } },
      }),
    () => {
      haptics.play("success");
      toast.success(t("plan.linkSent", { email: account.email }));
    },
  );
}
