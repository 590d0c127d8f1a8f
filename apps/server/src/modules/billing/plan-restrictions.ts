import { ApiError } from "../../http/api-error";
import type { CompanyRow } from "../companies/companies.repository";

/** Creating shifts is the only operation that a plan's status restricts. */
export function requireUncanceledPlan(company: CompanyRow): void {
  if (company.planStatus === "canceled") {
    throw new ApiError(
      "plan_canceled",
      `Company ${company.id} cannot create shifts while its planStatus is canceled`,
    );
  }
}
