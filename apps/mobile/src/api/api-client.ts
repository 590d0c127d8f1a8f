import createClient, { type Client } from "openapi-fetch";
import type { Http } from "../ports/http";
import { ApiError, NetworkError } from "./api-error";
import type { paths } from "./schema.generated";

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;
export const TRANSFER_TIMEOUT_MILLISECONDS = 120_000;

export type ApiClient = Client<paths>;

/** What every method of ApiClient resolves to. */
export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApiClient(
  { apiUrl, fetch }: Http,
  timeoutMilliseconds = REQUEST_TIMEOUT_MILLISECONDS,
): ApiClient {
  // React Native's Request has no body stream for Expo's fetch to read, so the body is passed as text.
  async function sendRequest(request: Request): Promise<Response> {
    const body = await request.text();
    return fetch(request.url, {
      method: request.method,
      signal: AbortSignal.timeout(timeoutMilliseconds),
      ...(body !== "" && {
        body,
        headers: { "content-type": "application/json" },
      }),
    });
  }
  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** Rethrows an ApiError, such as that of a failed token refresh, and turns anything else into a NetworkError. */
export function rejectAsRequestError(cause: unknown): never {
  throw cause instanceof ApiError
    ? cause
    : new NetworkError("The request got no complete response", { cause });
}

/** Resolves to the response's data, or rejects with an ApiError or a NetworkError. */
export async function readResponse<Data>(
  request: Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await request.catch(rejectAsRequestError);
  if (!response.ok) {
    throw new ApiError(response.status, error);
  }
  return data as Data;
}
