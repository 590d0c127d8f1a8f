import { createApiClient, readResponse } from "../api/api-client";
import type { Ports } from "../ports/ports";

const PENDING_REVOCATION_KEY = "pendingRevocation";
const RETRY_INTERVAL_MILLISECONDS = 30_000;

type RevocationPorts = Pick<Ports, "secureStorage" | "http">;

async function sendPendingRevocation({
  secureStorage,
  http,
}: RevocationPorts): Promise<void> {
  const refreshToken = await secureStorage.getItem(PENDING_REVOCATION_KEY);
  if (refreshToken !== null) {
    await readResponse(
      createApiClient(http).POST("/v1/auth/sign-out", {
        body: { refreshToken },
      }),
    );
    await secureStorage.removeItem(PENDING_REVOCATION_KEY);
  }
}

/**
 * The server sends a session's push messages until the session is revoked, so the revocation is kept until
 * the server confirms it. One entry suffices: a later sign-in needs the server and takes over the push token.
 */
export function revokeSession(
  ports: RevocationPorts,
  refreshToken: string,
): void {
  ports.secureStorage
    .setItem(PENDING_REVOCATION_KEY, refreshToken)
    .then(() => sendPendingRevocation(ports))
    .catch(() => undefined);
}

/** Repeats an unconfirmed revocation now, on each change of connectivity and at intervals. Returns a function that stops. */
export function startRevocationRetries(
  ports: RevocationPorts & Pick<Ports, "connectivity">,
): () => void {
  function retryRevocation(): void {
    sendPendingRevocation(ports).catch(() => undefined);
  }

  const timer = setInterval(retryRevocation, RETRY_INTERVAL_MILLISECONDS);
  const unsubscribe = ports.connectivity.subscribe(retryRevocation);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
