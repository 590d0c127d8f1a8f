import { lockKey } from "../../db/locks";
import { ApiError } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { findEmailUsage } from "./company-access.repository";

/** Within one company an address belongs to one member, or is the portal contact of any number of clients. */
export async function requireEmailAvailable(
  { transaction, company }: CompanyContext,
  email: string,
  usage: "member" | "portalContact",
): Promise<void> {
  await lockKey(transaction, `email:${company.id}:${email}`);
  const { isMember, isPortalContact } = await findEmailUsage(
    transaction,
    email,
  );
  if (isMember || (isPortalContact && usage === "member")) {
    throw new ApiError(
      "email_in_use",
      `${email} already belongs to a ${isMember ? "member" : "portal contact"} of this company`,
    );
  }
}
