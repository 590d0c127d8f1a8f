import type { Insertable } from "kysely";
import type { Transaction } from "../../db/database";
import type { SharedLink } from "../../db/schema.generated";

/**
 * Returns false unless `contactEmail` has portal access for the client. The lock makes a concurrent
 * revocation wait, so that it also deletes the link that this transaction inserts.
 */
export async function lockPortalContact(
  transaction: Transaction,
  clientId: string,
  contactEmail: string,
): Promise<boolean> {
  const client = await transaction
    .selectFrom("client")
    .select("id")
    .where("id", "=", clientId)
    .where("contactEmail", "=", contactEmail)
    .where("portalEnabled", "=", true)
    .forShare()
    .executeTakeFirst();
  return client !== undefined;
}

export async function insertSharedLink(
  transaction: Transaction,
  sharedLink: Insertable<SharedLink>,
): Promise<void> {
  await transaction.insertInto("sharedLink").values(sharedLink).execute();
}

export async function deleteExpiredSharedLinks(
  transaction: Transaction,
  clientId: string,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom("sharedLink")
    .where("clientId", "=", clientId)
    .where("expiresAt", "<=", now)
    .execute();
}
