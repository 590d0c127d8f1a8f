import { DEFAULT_LANGUAGE, type Language } from "@tidyshift/domain/languages";
import type {
  AcceptedInvite,
  CreateSessionInput,
  Tokens,
} from "@tidyshift/domain/schemas/auth";
import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/api-error";
import { findOrCreateUser } from "../account/account.repository";
import {
  findLiveInvite,
  lockInvitesOfEmail,
  type InviteRow,
} from "../invites/invites.repository";
import { joinCompany } from "../invites/join-company.service";
import { hashSecret } from "./auth-keys";
import { startSession } from "./sessions.service";
import { redeemSignInCode } from "./sign-in-codes.service";

interface VerifiedEmail {
  email: string;
  /** Applies to a new user only. */
  language: Language | null;
  invites: InviteRow[];
}

/** The caller has verified that the user controls the address, so every invite to it takes effect. */
async function signInVerifiedEmail(
  transaction: Transaction,
  { authKeys, clock }: Dependencies,
  { email, language, invites }: VerifiedEmail,
): Promise<Tokens> {
  const now = clock.now();
  const user = await findOrCreateUser(transaction, {
    email,
    language: language ?? invites[0]?.language ?? DEFAULT_LANGUAGE,
    createdAt: now,
  });
  const tokens = await startSession(transaction, authKeys, user.id, now);
  // Joining comes last, because it leaves the transaction in a company's scope.
  for (const invite of invites) {
    await joinCompany({ transaction, now, user }, invite);
  }
  return tokens;
}

export async function signInWithCode(
  dependencies: Dependencies,
  input: CreateSessionInput,
): Promise<Tokens> {
  const { database, authKeys, clock } = dependencies;
  const result = await database.transaction().execute(async (transaction) => {
    const signInCode = await redeemSignInCode(
      transaction,
      authKeys,
      input,
      clock.now(),
    );
    if (signInCode instanceof ApiError) {
      return signInCode;
    }
    const invites = await lockInvitesOfEmail(transaction, input.email);
    return signInVerifiedEmail(transaction, dependencies, {
      email: input.email,
      language: signInCode.language,
      invites,
    });
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}

export function signInWithInvite(
  dependencies: Dependencies,
  inviteCode: string,
): Promise<AcceptedInvite> {
  const { database, authKeys, clock } = dependencies;
  return database.transaction().execute(async (transaction) => {
    const invite = await findLiveInvite(
      transaction,
      hashSecret(authKeys, inviteCode),
      clock.now(),
    );
    // A concurrent request may redeem the invite between the lookup and the lock.
    const invites = invite
      ? await lockInvitesOfEmail(transaction, invite.email)
      : [];
    if (invite === undefined || !invites.some(({ id }) => id === invite.id)) {
      throw new ApiError(
        "invalid_invite",
        "inviteCode is unknown, expired or already used",
      );
    }
    const tokens = await signInVerifiedEmail(transaction, dependencies, {
      email: invite.email,
      language: invite.language,
      invites,
    });
    return { ...tokens, companyId: invite.companyId };
  });
}
