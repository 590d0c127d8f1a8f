import type { Language } from "@tidyshift/domain/languages";
import { sql, type Insertable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { SharedLink } from "../../db/schema.generated";

export type SharedLinkTarget = { shiftId: string } | { damageReportId: string };

export interface SharedLinkRow {
  companyId: string;
  clientId: string;
  target: SharedLinkTarget;
  expiresAt: Date;
  language: Language;
}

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

export async function upsertSharedLink(
  transaction: Transaction,
  sharedLink: Insertable<SharedLink>,
): Promise<void> {
  await transaction
    .insertInto("sharedLink")
    .values(sharedLink)
    .onConflict((conflict) =>
      conflict
        .column("tokenHash")
        .doUpdateSet({ expiresAt: sharedLink.expiresAt }),
    )
    .execute();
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

/** Takes the unscoped connection, because the link is what identifies the company. */
export function findLiveSharedLink(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<SharedLinkRow | undefined> {
  return database
    .selectFrom("sharedLink")
    .innerJoin("client", "client.id", "sharedLink.clientId")
    .select([
      "sharedLink.companyId",
      "sharedLink.clientId",
      "sharedLink.expiresAt",
      "client.language",
    ])
    .select(
      sql<SharedLinkTarget>`json_strip_nulls(json_build_object('shiftId', shift_id, 'damageReportId', damage_report_id))`.as(
        "target",
      ),
    )
    .where("sharedLink.tokenHash", "=", tokenHash)
    .where("sharedLink.expiresAt", ">", now)
    .executeTakeFirst();
}
