import type { CreateSessionInput } from "@tidyshift/domain/schemas/auth";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/api-error";
import { findUserByEmail } from "../account/account.repository";
import { redeemSignInCode } from "../auth/sign-in-codes.service";
import { deleteAccount } from "./delete-account.service";

/** Deletes the account of whoever can read the mail of `input.email`. Returns false if the address has none. */
export async function deleteAccountWithCode(
  { database, authKeys, clock }: Dependencies,
  input: CreateSessionInput,
): Promise<boolean> {
  const now = clock.now();
  const signInCode = await database
    .transaction()
    .execute((transaction) =>
      redeemSignInCode(transaction, authKeys, input, now),
    );
  if (signInCode instanceof ApiError) {
    throw signInCode;
  }

  const user = await findUserByEmail(database, input.email);
  if (user === undefined) {
    return false;
  }
  await database
    .transaction()
    .execute((transaction) =>
      deleteAccount({ transaction, now, user }, input.email),
    );
  return true;
}
