import type { Account, Membership } from "@tidyshift/domain/schemas/account";
import { createContext } from "react";
import { useRequiredContext } from "../useRequiredContext";

export const SELECTED_COMPANY_KEY = "selectedCompanyId";

export interface CompanySelection {
  account: Account;
  membership: Membership;
  selectCompany: (companyId: string) => void;
}

export const CompanySelectionContext = createContext<CompanySelection | null>(
  null,
);

export function useCompanySelection(): CompanySelection {
  return useRequiredContext(CompanySelectionContext, "SignedInApp");
}

/** The user's role, permissions and company, for the company that the app is showing. */
export function useMembership(): Membership {
  return useCompanySelection().membership;
}
