import type { Insertable, Selectable, Updateable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { AuthSession } from "../../db/schema.generated";
import type { User } from "../../http/context";

export async function insertSession(
  transaction: Transaction,
  session: Insertable<AuthSession>,
): Promise<string> {
  const { id } = await transaction
    .insertInto("authSession")
    .values(session)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export function lockSession(
  transaction: Transaction,
  familyKeyHash: string,
): Promise<Selectable<AuthSession> | undefined> {
  return transaction
    .selectFrom("authSession")
    .selectAll()
    .where("familyKeyHash", "=", familyKeyHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSession(
  transaction: Transaction,
  sessionId: string,
  changes: Updateable<AuthSession>,
): Promise<void> {
  await transaction
    .updateTable("authSession")
    .set(changes)
    .where("id", "=", sessionId)
    .execute();
}

export async function deleteSession(
  database: Database,
  familyKeyHash: string,
): Promise<void> {
  await database
    .deleteFrom("authSession")
    .where("familyKeyHash", "=", familyKeyHash)
    .execute();
}

export async function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom("authSession")
    .where("expiresAt", "<=", now)
    .execute();
}

export function findSessionUser(
  transaction: Transaction,
  sessionId: string,
): Promise<User | undefined> {
  return transaction
    .selectFrom("authSession")
    .innerJoin("userAccount", "userAccount.id", "authSession.userId")
    .select(["userAccount.id", "userAccount.email", "userAccount.language"])
    .where("authSession.id", "=", sessionId)
    .executeTakeFirst();
}
