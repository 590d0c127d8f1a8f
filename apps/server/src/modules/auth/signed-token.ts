import { addSeconds } from "@tidyshift/domain/rules/instants";
import { errors, jwtVerify, SignJWT } from "jose";
import type { AuthKeys } from "./auth-keys";

const ALGORITHM = "HS256";

/** A token of one kind is never accepted as another, because their audiences differ. */
export interface TokenKind {
  audience: string;
  lifetimeSeconds: number;
}

export function signToken(
  { signingKey }: AuthKeys,
  kind: TokenKind,
  claims: Record<string, string>,
  now: Date,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(kind.audience)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, kind.lifetimeSeconds))
    .sign(signingKey);
}

/** Returns null if `token` is malformed, forged, expired or of another kind. */
export async function verifyToken<ClaimName extends string>(
  { signingKey }: AuthKeys,
  kind: TokenKind,
  token: string,
  now: Date,
): Promise<Record<ClaimName, string> | null> {
  try {
    const { payload } = await jwtVerify<Record<ClaimName, string>>(
      token,
      signingKey,
      {
        algorithms: [ALGORITHM],
        audience: kind.audience,
        currentDate: now,
      },
    );
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
