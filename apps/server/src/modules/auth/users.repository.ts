import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { User } from "../../http/context";

export function findUser(
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  return transaction
    .selectFrom("userAccount")
    .select(["id", "email", "language"])
    .where("id", "=", userId)
    .executeTakeFirst();
}

/** Until the transaction ends, none of the users can create or join a company. */
export async function lockUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction
    .selectFrom("userAccount")
    .select("id")
    .where(isAnyOf("id", userIds))
    .orderBy("id")
    .forUpdate()
    .execute();
}

/** Also deletes their sign-in codes, sessions, push devices and preferences, and unlinks their members and clients. */
export async function deleteUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction
    .with("deletedUser", (query) =>
      query
        .deleteFrom("userAccount")
        .where(isAnyOf("id", userIds))
        .returning("email"),
    )
    .deleteFrom("signInCode")
    .where("email", "in", (query) =>
      query.selectFrom("deletedUser").select("deletedUser.email"),
    )
    .execute();
}
