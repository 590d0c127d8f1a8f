import type { Plan } from "@tidyshift/domain/schemas/plan";
import type { CompanyRow } from "../companies/companies.repository";

function getPlanEnd(company: CompanyRow): Date | null {
  if (company.planRenewsAt !== null || company.planStatus === "active") {
    return company.planEndsAt;
  }
  return company.planEndsAt ?? company.trialEndsAt;
}

export function toPlan(
  company: CompanyRow,
  billingState: Plan["billingState"],
): Plan {
  return {
    status: company.planStatus,
    renewsAt: company.planRenewsAt?.toISOString() ?? null,
    endsAt: getPlanEnd(company)?.toISOString() ?? null,
    billingState,
  };
}
