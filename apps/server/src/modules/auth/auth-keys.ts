import { createHmac, hkdfSync, subtle, type webcrypto } from "node:crypto";

export interface AuthKeys {
  signingKey: webcrypto.CryptoKey;
  hashingKey: Buffer;
  sharedLinkKey: Buffer;
}

function deriveKeyBytes(authSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", authSecret, "", purpose, 32));
}

export async function deriveAuthKeys(authSecret: string): Promise<AuthKeys> {
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  return {
    signingKey: await subtle.importKey(
      "raw",
      deriveKeyBytes(authSecret, "signing"),
      algorithm,
      false,
      ["sign", "verify"],
    ),
    hashingKey: deriveKeyBytes(authSecret, "hashing"),
    sharedLinkKey: deriveKeyBytes(authSecret, "shared-link"),
  };
}

/** The hash is keyed, so that a copy of the database is not enough to find a 6-digit code by trial. */
export function hashSecret({ hashingKey }: AuthKeys, secret: string): string {
  return createHmac("sha256", hashingKey).update(secret).digest("base64url");
}
