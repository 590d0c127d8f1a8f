// A refresh token is "<familyKey>.<secret>". The family key is random and constant for a session,
// so any outdated token of the session is recognized without storing every token.
import { randomBytes } from "node:crypto";
import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Tokens } from "@tidyshift/domain/schemas/auth";
import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/api-error";
import { signAccessToken } from "./access-token";
import { hashSecret, type AuthKeys } from "./auth-keys";
import {
  deleteSession,
  insertSession,
  lockSession,
  updateSession,
} from "./sessions.repository";

const SESSION_IDLE_LIFETIME_SECONDS = 90 * DAY_SECONDS;

function generateRandomToken(): string {
  return randomBytes(24).toString("base64url");
}

function getFamilyKey(refreshToken: string): string {
  return refreshToken.replace(/\..*$/, "");
}

export async function startSession(
  transaction: Transaction,
  authKeys: AuthKeys,
  userId: string,
  now: Date,
): Promise<Tokens> {
  const familyKey = generateRandomToken();
  const refreshToken = `${familyKey}.${generateRandomToken()}`;
  const sessionId = await insertSession(transaction, {
    userId,
    familyKeyHash: hashSecret(authKeys, familyKey),
    currentTokenHash: hashSecret(authKeys, refreshToken),
    createdAt: now,
    expiresAt: addSeconds(now, SESSION_IDLE_LIFETIME_SECONDS),
  });
  return {
    accessToken: await signAccessToken(authKeys, { userId, sessionId }, now),
    refreshToken,
  };
}

/** Returns null instead of throwing, so that the revocation of a family commits. */
async function rotateRefreshToken(
  transaction: Transaction,
  authKeys: AuthKeys,
  presentedToken: string,
  now: Date,
): Promise<Tokens | null> {
  const familyKey = getFamilyKey(presentedToken);
  const session = await lockSession(
    transaction,
    hashSecret(authKeys, familyKey),
  );
  if (session === undefined) {
    return null;
  }

  // The previous token is valid until its successor is used, because the response with the successor may have been lost.
  const presentedHash = hashSecret(authKeys, presentedToken);
  const isCurrentOrPrevious = [
    session.currentTokenHash,
    session.previousTokenHash,
  ].includes(presentedHash);
  if (!isCurrentOrPrevious || session.expiresAt <= now) {
    await deleteSession(transaction, session.familyKeyHash);
    return null;
  }

  const refreshToken = `${familyKey}.${generateRandomToken()}`;
  await updateSession(transaction, session.id, {
    previousTokenHash: presentedHash,
    currentTokenHash: hashSecret(authKeys, refreshToken),
    expiresAt: addSeconds(now, SESSION_IDLE_LIFETIME_SECONDS),
  });
  return {
    accessToken: await signAccessToken(
      authKeys,
      { userId: session.userId, sessionId: session.id },
      now,
    ),
    refreshToken,
  };
}

export async function refreshSession(
  { database, authKeys, clock }: Dependencies,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = await database
    .transaction()
    .execute((transaction) =>
      rotateRefreshToken(transaction, authKeys, refreshToken, clock.now()),
    );
  if (tokens === null) {
    throw new ApiError(
      "invalid_refresh_token",
      "refreshToken is unknown, expired or revoked",
    );
  }
  return tokens;
}

export async function revokeSession(
  { database, authKeys }: Dependencies,
  refreshToken: string,
): Promise<void> {
  await deleteSession(
    database,
    hashSecret(authKeys, getFamilyKey(refreshToken)),
  );
}
