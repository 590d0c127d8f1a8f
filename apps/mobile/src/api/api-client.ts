import createClient, { type Client } from "openapi-fetch";
import type { Http } from "../ports/http";
import type { Bytes } from "../ports/photos";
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

/** Like `readResponse`, for a request with `parseAs: "arrayBuffer"`. */
export async function readFileResponse(
  request: Promise<ApiResult<ArrayBuffer>>,
): Promise<Bytes> {
  const bytes = new Uint8Array(await readResponse(request));
  const { headers } = (await request).response;
  const expectedByteCount = Number(headers.get("content-length"));
  // On Android, Expo's fetch resolves with a partial body if the connection breaks during the download.
  if (!headers.has("content-encoding") && bytes.length < expectedByteCount) {
    throw new NetworkError(
      `The response body has ${bytes.length} of ${expectedByteCount} bytes`,
    );
  }
  return bytes;
}
