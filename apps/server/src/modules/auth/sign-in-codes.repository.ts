import type { Insertable, Selectable, Updateable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { SignInCode } from "../../db/schema.generated";

export type SignInCodeRow = Selectable<SignInCode>;

/** Newest first. */
export function listSignInCodes(
  transaction: Transaction,
  email: string,
  createdAfter: Date,
): Promise<SignInCodeRow[]> {
  return transaction
    .selectFrom("signInCode")
    .selectAll()
    .where("email", "=", email)
    .where("createdAt", ">", createdAfter)
    .orderBy("id", "desc")
    .execute();
}

export async function insertSignInCode(
  transaction: Transaction,
  signInCode: Insertable<SignInCode>,
): Promise<string> {
  const { id } = await transaction
    .insertInto("signInCode")
    .values(signInCode)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateSignInCode(
  transaction: Transaction,
  signInCodeId: string,
  changes: Updateable<SignInCode>,
): Promise<void> {
  await transaction
    .updateTable("signInCode")
    .set(changes)
    .where("id", "=", signInCodeId)
    .execute();
}

/** A code with failed attempts stays, because they count toward the daily limit. */
export async function deleteUnattemptedSignInCode(
  database: Database,
  signInCodeId: string,
): Promise<void> {
  await database
    .deleteFrom("signInCode")
    .where("id", "=", signInCodeId)
    .where("failedAttemptCount", "=", 0)
    .execute();
}

export async function deleteSignInCodesBefore(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom("signInCode")
    .where("createdAt", "<=", createdBefore)
    .execute();
}
