import type {
  CountedPage,
  SearchQuery,
} from "@tidyshift/domain/schemas/pagination";
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import type { Transaction } from "../../db/database";
import { fetchCountedPage, sortByName } from "../../db/pagination";
import type { Client, DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import { selectInvitedAt } from "../invites/invites.repository";

export interface ClientRow extends Selectable<Client> {
  /** Unarchived sites only. */
  siteCount: number;
  invitedAt: Date | null;
}

function selectClients(
  transaction: Transaction,
): SelectQueryBuilder<DB, "client", ClientRow> {
  return transaction
    .selectFrom("client")
    .selectAll("client")
    .select(
      sql<number>`(SELECT count(*)::integer FROM site WHERE client_id = client.id AND NOT archived)`.as(
        "siteCount",
      ),
    )
    .select(selectInvitedAt("client").as("invitedAt"))
    .where("client.deletedAt", "is", null);
}

export function findClient(
  transaction: Transaction,
  clientId: string,
): Promise<ClientRow | undefined> {
  return selectClients(transaction)
    .where("client.id", "=", clientId)
    .executeTakeFirst();
}

export function findClientPage(
  transaction: Transaction,
  query: SearchQuery,
): Promise<CountedPage<ClientRow>> {
  const matchingClients = selectClients(transaction).where(
    matchSearchText(["client.sortName", "client.contactEmail"], query.search),
  );
  return fetchCountedPage(matchingClients, sortByName("client"), query);
}

/** Finds the contact who has joined for any client under `contactEmail`. */
export function findJoinedContact(
  transaction: Transaction,
  contactEmail: string,
): Promise<Pick<ClientRow, "portalUserId" | "language"> | undefined> {
  return transaction
    .selectFrom("client")
    .select(["portalUserId", "language"])
    .where("contactEmail", "=", contactEmail)
    .where("portalUserId", "is not", null)
    .executeTakeFirst();
}

/**
 * Serializes the deletion of a client with the writes that give it a site.
 * The lock is its own statement, so that `siteCount` reflects the transaction that held it before.
 */
export async function lockClient(
  transaction: Transaction,
  clientId: string,
): Promise<ClientRow | undefined> {
  await transaction
    .selectFrom("client")
    .select("id")
    .where("id", "=", clientId)
    .forNoKeyUpdate()
    .execute();
  return findClient(transaction, clientId);
}

export async function insertClient(
  transaction: Transaction,
  client: Insertable<Client>,
): Promise<void> {
  await transaction.insertInto("client").values(client).execute();
}

export function updateClientRow(
  transaction: Transaction,
  clientId: string,
  changes: Updateable<Client>,
): Promise<Selectable<Client>> {
  return transaction
    .updateTable("client")
    .set(changes)
    .where("id", "=", clientId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
