import { addSeconds, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { errors, jwtVerify, SignJWT } from "jose";
import type { AuthKeys } from "./auth-keys";

const ALGORITHM = "HS256";
const AUDIENCE = "tidyshift-api";
const LIFETIME_SECONDS = 15 * MINUTE_SECONDS;

/** The token identifies the user and carries no permissions. */
export interface AccessClaims {
  userId: string;
  sessionId: string;
}

export function signAccessToken(
  { signingKey }: AuthKeys,
  claims: AccessClaims,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(claims.userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, LIFETIME_SECONDS))
    .sign(signingKey);
}

/** Returns null if `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  { signingKey }: AuthKeys,
  accessToken: string,
  now: Date,
): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      signingKey,
      {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        currentDate: now,
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
