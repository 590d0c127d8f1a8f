import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { AuthKeys } from "./auth-keys";
import { signToken, verifyToken, type TokenKind } from "./signed-token";

const ACCESS_TOKEN: TokenKind = {
  audience: "tidyshift-api",
  lifetimeSeconds: 15 * MINUTE_SECONDS,
};

/** The token identifies the user and carries no permissions. */
export interface AccessClaims {
  userId: string;
  sessionId: string;
}

export function signAccessToken(
  authKeys: AuthKeys,
  { userId, sessionId }: AccessClaims,
  now: Date,
): Promise<string> {
  return signToken(
    authKeys,
    ACCESS_TOKEN,
    { sub: userId, sid: sessionId },
    now,
  );
}

/** Returns null if `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  authKeys: AuthKeys,
  accessToken: string,
  now: Date,
): Promise<AccessClaims | null> {
  const claims = await verifyToken<"sub" | "sid">(
    authKeys,
    ACCESS_TOKEN,
    accessToken,
    now,
  );
  return claims && { userId: claims.sub, sessionId: claims.sid };
}
