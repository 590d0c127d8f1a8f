import { matchesConfirmation } from "@tidyshift/domain/rules/confirmation";
import { ApiError } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { updateCompanyRow } from "../companies/companies.repository";

/** Ends all access. `purgeDeletedCompany` then removes the data, the activity log included, so no event is recorded. */
export async function deleteCompany(
  { transaction, actor, company, now }: RequestContext,
  confirmationName: string,
): Promise<void> {
  requireRole(actor, ["owner"]);
  if (!matchesConfirmation(confirmationName, company.name)) {
    throw new ApiError(
      "confirmation_mismatch",
      "confirmationName must be the company's name",
    );
  }
  await updateCompanyRow(transaction, company.id, {
    deletedAt: now,
    purgeDueAt: now,
  });
}
