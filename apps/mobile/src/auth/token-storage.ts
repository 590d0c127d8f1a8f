import { tokensSchema, type Tokens } from "@tidyshift/domain/schemas/auth";
import type { Ports } from "../ports/ports";

const TOKENS_KEY = "tokens";
const INSTALL_MARKER_KEY = "hasSignedIn";

export type TokenStoragePorts = Pick<Ports, "storage" | "secureStorage">;

/** Rejects if the keychain cannot be read, which must not be taken for being signed out. */
export async function loadTokens({
  storage,
  secureStorage,
}: TokenStoragePorts): Promise<Tokens | null> {
  // The iOS keychain outlives an uninstall, and ordinary storage does not.
  if (storage.getItem(INSTALL_MARKER_KEY) === null) {
    await secureStorage.removeItem(TOKENS_KEY);
    return null;
  }
  const savedTokens = await secureStorage.getItem(TOKENS_KEY);
  return savedTokens === null
    ? null
    : tokensSchema.parse(JSON.parse(savedTokens));
}

export async function saveTokens(
  { storage, secureStorage }: TokenStoragePorts,
  tokens: Tokens,
): Promise<void> {
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  if (storage.getItem(INSTALL_MARKER_KEY) === null) {
    storage.setItem(INSTALL_MARKER_KEY, "true");
  }
}

export function removeTokens({
  secureStorage,
}: TokenStoragePorts): Promise<void> {
  return secureStorage.removeItem(TOKENS_KEY);
}
