import type { Insertable, Selectable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { PushTicket } from "../../db/schema.generated";
import type { ClaimOptions } from "./notifications.repository";

export type PushTicketRow = Selectable<PushTicket>;

export async function insertPushTickets(
  transaction: Transaction,
  tickets: Insertable<PushTicket>[],
): Promise<void> {
  await transaction.insertInto("pushTicket").values(tickets).execute();
}

export function claimDuePushTickets(
  database: Database,
  { now, claimedUntil, limit }: ClaimOptions,
): Promise<PushTicketRow[]> {
  return database
    .with("due", (query) =>
      query
        .selectFrom("pushTicket")
        .select("id")
        .where("nextCheckAt", "<=", now)
        .orderBy("nextCheckAt")
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable("pushTicket")
    .from("due")
    .set({ nextCheckAt: claimedUntil })
    .whereRef("pushTicket.id", "=", "due.id")
    .returningAll("pushTicket")
    .execute();
}

export async function deletePushTicket(
  transaction: Transaction,
  ticketId: string,
): Promise<void> {
  await transaction
    .deleteFrom("pushTicket")
    .where("id", "=", ticketId)
    .execute();
}

export async function hasPushTickets(
  transaction: Transaction,
  notificationId: string,
): Promise<boolean> {
  const ticket = await transaction
    .selectFrom("pushTicket")
    .select("id")
    .where("notificationId", "=", notificationId)
    .executeTakeFirst();
  return ticket !== undefined;
}

export async function deletePushTicketsBefore(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom("pushTicket")
    .where("createdAt", "<", createdBefore)
    .execute();
}
