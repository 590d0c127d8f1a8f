import { lockKey } from "../../db/locks";
import { ApiError } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { findEmailUsage } from "./company-access.repository";

/** Serializes the company's writes that claim an address. A lock per address would overflow the lock table in an import. */
export function lockCompanyEmails({
  transaction,
  company,
}: CompanyContext): Promise<void> {
  return lockKey(transaction, `emails:${company.id}`);
}

/** Within one company an address belongs to one member, or is the portal contact of any number of clients. */
export async function requireEmailAvailable(
  context: CompanyContext,
  email: string,
  usage: "member" | "portalContact",
): Promise<void> {
  await lockCompanyEmails(context);
  const { isMember, isPortalContact } = await findEmailUsage(
    context.transaction,
    email,
  );
  if (isMember || (isPortalContact && usage === "member")) {
    throw new ApiError(
      "email_in_use",
      `${email} already belongs to a ${isMember ? "member" : "portal contact"} of this company`,
    );
  }
}
