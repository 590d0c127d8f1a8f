import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { z } from "zod";
import {
  createApiClient,
  readResponse,
  TRANSFER_TIMEOUT_MILLISECONDS,
  type ApiClient,
} from "../api/api-client";
import { hasErrorCode, NetworkError } from "../api/api-error";
import type { Fetch } from "../ports/http";
import type { Ports } from "../ports/ports";
import { revokeSession } from "./session-revocation";
import { saveTokens, type TokenStoragePorts } from "./token-storage";

const MAX_RESEND_DELAY_SECONDS = 10;

/** One sign-in of one user. Requests made through it are never sent as anyone else. */
export interface Session {
  userId: string;
  /** Distinguishes two sign-ins of the same user. */
  sessionId: string;
  apiUrl: string;
  api: ApiClient;
  /** Like `api`, with a timeout that suits photos and exports. */
  transferApi: ApiClient;
  /** Adds the access token, and refreshes it when it has expired. */
  fetch: Fetch;
  isActive: () => boolean;
  /** Stops all requests and asks the server to revoke the session. */
  end: () => void;
}

function readClaims(accessToken: string): { sub: string; sid: string } {
  const base64Payload = (accessToken.split(".")[1] ?? "")
    .replace(/-/g, "+")
    .replace(/_/g, "/");
  const paddedPayload = base64Payload.padEnd(
    Math.ceil(base64Payload.length / 4) * 4,
    "=",
  );
  return z
    .object({ sub: z.string(), sid: z.string() })
    .parse(JSON.parse(atob(paddedPayload)));
}

/** Calls `onExpired` only when the server rejects the refresh token, never because it is unreachable. */
export function createSession(
  ports: TokenStoragePorts & Pick<Ports, "http" | "clock">,
  initialTokens: Tokens,
  onExpired: (session: Session) => void,
): Session {
  const { http } = ports;
  const anonymousApi = createApiClient(http);
  let tokens = initialTokens;
  let isActive = true;
  let runningRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const newTokens = await readResponse(
        anonymousApi.POST("/v1/auth/refresh", {
          body: { refreshToken: tokens.refreshToken },
        }),
      );
      // Saving comes before use: once the new token is used, the server no longer accepts the saved one.
      if (isActive) {
        await saveTokens(ports, newTokens);
        tokens = newTokens;
      }
    } catch (error) {
      if (isActive && hasErrorCode(error, "invalid_refresh_token")) {
        isActive = false;
        onExpired(session);
      }
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  const sendWithToken: Fetch = (url, init) => {
    if (!isActive) {
      return Promise.reject(new NetworkError("The session has ended"));
    }
    return http.fetch(url, {
      ...init,
      headers: {
        ...init?.headers,
        authorization: `Bearer ${tokens.accessToken}`,
      },
    });
  };

  const fetchWithRefresh: Fetch = async (url, init) => {
    const startedAt = ports.clock.now();
    const usedTokens = tokens;
    const response = await sendWithToken(url, init);
    if (response.status !== 401) {
      return response;
    }
    if (usedTokens === tokens) {
      runningRefresh ??= refreshTokens();
      await runningRefresh;
    }
    // The app may have been suspended meanwhile, and the server would take a stale clock event for a live one.
    if (
      getSecondsBetween(startedAt, ports.clock.now()) > MAX_RESEND_DELAY_SECONDS
    ) {
      throw new NetworkError("The request expired during the token refresh");
    }
    return sendWithToken(url, init);
  };

  const authorizedHttp = { apiUrl: http.apiUrl, fetch: fetchWithRefresh };
  const claims = readClaims(initialTokens.accessToken);
  const session: Session = {
    userId: claims.sub,
    sessionId: claims.sid,
    ...authorizedHttp,
    api: createApiClient(authorizedHttp),
    transferApi: createApiClient(authorizedHttp, TRANSFER_TIMEOUT_MILLISECONDS),
    isActive: () => isActive,
    end() {
      isActive = false;
      revokeSession(ports, tokens.refreshToken);
    },
  };
  return session;
}
